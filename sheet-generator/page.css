/* The web page around the sheet. Colours and radii are custom properties set from the app's tokens. */
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  src: url('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

@media print {
  .introduction,
  form,
  aside > :not(.paper) {
    display: none;
  }
}

@media screen {
  html {
    scroll-padding: 48px 0 128px;
  }
  body {
    background:
      radial-gradient(circle at 92% 40px, var(--page-circle) 260px, transparent 261px),
      radial-gradient(circle at 0 760px, var(--page-circle) 200px, transparent 201px), var(--page);
    color: var(--text);
    font:
      500 1rem/1.45 Inter,
      sans-serif;
  }
  main {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 24px 48px;
    max-width: 640px;
    margin: auto;
    padding: 32px 16px 112px;
  }
  h1 {
    margin: 4px 0 8px;
    font-size: clamp(1.625rem, 8vw, 2.125rem);
    font-weight: 800;
    letter-spacing: -0.025em;
    line-height: 1.15;
  }
  .introduction p,
  .hint,
  .optional,
  .counter,
  .page-eyebrow {
    color: var(--secondary-text);
  }
  .page-eyebrow {
    font-size: 0.75rem;
    font-weight: 800;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  .hint,
  .field-heading,
  .message {
    font-size: 0.875rem;
  }

  form,
  .card {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
  }
  .card {
    padding: 20px;
    border: 1px solid var(--border);
    border-radius: var(--card-radius);
    background: var(--surface);
  }
  .card header {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  .card h2 {
    font-size: 1.125rem;
    font-weight: 800;
    letter-spacing: -0.015em;
  }
  .section-number {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: var(--icon-radius);
    background: var(--primary-tint);
    color: var(--primary-text);
    font-size: 1.25rem;
    font-weight: 800;
  }

  .field-heading {
    display: flex;
    gap: 8px;
    margin-bottom: 6px;
  }
  label {
    font-weight: 800;
  }
  .counter {
    margin-left: auto;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  input,
  select,
  textarea {
    display: block;
    width: 100%;
    min-height: 50px;
    padding: 12px 14px;
    border: 1px solid var(--control-border);
    border-radius: var(--icon-radius);
    background: var(--surface);
    color: inherit;
    font: inherit;
  }
  select {
    padding-right: 40px;
    background:
      linear-gradient(45deg, transparent 50%, currentColor 50%) right 22px center / 6px 6px
        no-repeat,
      linear-gradient(-45deg, transparent 50%, currentColor 50%) right 16px center / 6px 6px
        no-repeat,
      var(--surface);
    appearance: none;
  }
  textarea {
    resize: vertical;
  }
  ::placeholder {
    color: var(--secondary-text);
    opacity: 0.85;
  }
  :focus-visible {
    outline: 2px solid var(--primary-text);
    outline-offset: 1px;
  }
  [aria-invalid='true'] {
    border-color: var(--error-text);
    outline-color: var(--error-text);
  }
  .message {
    color: var(--warning-text);
  }
  .message:not(:empty) {
    margin-top: 6px;
  }
  .error {
    color: var(--error-text);
  }

  aside {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
  }
  .preview-heading {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .status {
    padding: 3px 12px;
    border: 1px solid;
    border-radius: var(--button-radius);
    background: var(--warning-tint);
    color: var(--warning-text);
    font-size: 0.8125rem;
    font-weight: 800;
  }
  .status.ready {
    background: var(--success-tint);
    color: var(--success-text);
  }
  .paper {
    position: relative;
    aspect-ratio: 148 / 210;
    overflow: hidden;
    border-radius: 6px;
    background: var(--paper);
    box-shadow:
      0 0 0 1px var(--border),
      0 16px 40px var(--shadow);
  }
  .paper .sheet {
    position: absolute;
    transform: scale(var(--preview-scale));
    transform-origin: top left;
  }

  .actions {
    position: fixed;
    inset: auto 0 0;
    display: flex;
    gap: 12px;
    padding: 12px 16px;
    border-top: 1px solid var(--border);
    background: var(--page);
  }
  button {
    min-height: 56px;
    padding: 0 20px;
    border: 1px solid var(--control-border);
    border-radius: var(--button-radius);
    background: var(--surface);
    color: inherit;
    font: inherit;
    font-weight: 800;
    cursor: pointer;
  }
  button[type='submit'] {
    flex: 1;
    border: 0;
    background: var(--primary-fill);
    color: var(--on-fill);
  }
  .drafts {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 20px;
  }
  #drafts {
    display: contents;
  }
  .drafts button,
  .suggestion {
    min-height: 48px;
    padding: 0 14px;
    border-radius: var(--icon-radius);
    font-size: 0.875rem;
    overflow-wrap: anywhere;
  }
  .drafts [aria-pressed='true'] {
    border-color: currentColor;
    background: var(--primary-tint);
    box-shadow: inset 0 0 0 1px;
    color: var(--primary-text);
  }
  #add-draft {
    border-style: dashed;
    background: none;
    color: var(--primary-text);
  }
  .suggestion {
    margin-top: 8px;
    color: var(--primary-text);
  }
  button:hover {
    opacity: 0.9;
  }
  button:active {
    opacity: 0.7;
  }
}

@media screen and (min-width: 900px) {
  /* The preview column is as wide as lets the whole sheet and its buttons fit the window's height. */
  main {
    grid-template-columns: minmax(0, 1fr) clamp(
        320px,
        (100vh - 220px) * 148 / 210,
        min(560px, 45vw)
      );
    max-width: 1160px;
    padding: 32px;
  }
  aside {
    position: sticky;
    top: 32px;
    grid-area: 1 / 2 / 3;
    align-self: start;
  }
  .actions {
    position: static;
    padding: 0;
    border: 0;
    background: none;
  }
}
