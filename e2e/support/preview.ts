// Drives the browser preview.
import { test } from '@playwright/test';

export async function openPreview(page, scenarios = {}) {
  await page.goto(`/?${new URLSearchParams(scenarios)}`);
  await page.getByLabel('Emergency tab').waitFor({ timeout: 120_000 });
}

/** A string `name` must equal the whole accessibility label. */
export async function pressControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function enterText(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function openTab(page, title) {
  await page.getByLabel(`${title} tab`).click();
}

/** Call it on Home before any plan exists: the empty list shows that the database has opened. */
export async function waitForDatabase(page) {
  await openTab(page, 'Plans');
  await page.getByText('No plans yet').waitFor();
  await openTab(page, 'Emergency');
}

/** Switches a scenario while the app runs, through the dev panel. */
export async function changeScenario(page, key, option) {
  await pressControl(page, 'Scenarios');
  await pressControl(
    page.getByRole('radiogroup', { name: `Scenario ${key}`, exact: true }),
    option,
    'radio',
  );
  await pressControl(page, 'Scenarios');
}

/** Writes screenshots/all/<large|small|dark>/<name>.png. */
export async function captureScreen(page, name) {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || !image.checkVisibility() || image.loading === 'lazy',
    ),
  );
  await page.screenshot({
    path: `screenshots/all/${variant}/${name}.png`,
    style: '[data-testid="dev-control"], .__expo_fast_refresh { display: none !important; }',
  });
}

export async function scrollToText(page, text) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((element) => {
      element.style.scrollMarginTop = '24px';
      element.scrollIntoView();
    });
}

/** Captures the screen once `text` is in view. */
export async function captureWithText(page, name, text) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}
