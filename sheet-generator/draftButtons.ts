// The row of buttons that switches between a centre's sheets.
import type { PlanDraft } from '@/src/plans/planForm';

import { getElement, showLiveText } from './formControls';

/** Keeps the existing buttons, because replacing one would drop its focus or a click in progress. */
export function showDraftButtons(
  drafts: PlanDraft[],
  selectedIndex: number,
  onSelect: (draftIndex: number) => void,
): void {
  const list = getElement('drafts');
  while (list.children.length > drafts.length) list.lastElementChild?.remove();
  drafts.forEach(({ siteOrVessel }, draftIndex) => {
    if (draftIndex === list.children.length) {
      list
        .appendChild(document.createElement('button'))
        .addEventListener('click', () => onSelect(draftIndex));
    }
    const button = list.children[draftIndex];
    showLiveText(button, siteOrVessel.trim() || `Sheet ${draftIndex + 1}`);
    button.setAttribute('aria-pressed', String(draftIndex === selectedIndex));
  });
}
