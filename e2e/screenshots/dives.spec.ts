import { expect, test } from '@playwright/test';

import {
  captureScreen,
  changeScenario,
  enterText,
  openPreview,
  openTab,
  pressControl,
  scrollToText,
} from '@/e2e/support/preview';

const SAMPLE_DIVES = { 'sample-dives': 'added-at-launch' };

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-09T14:32:00+02:00'));

async function pickTime(page, fieldName, text) {
  await pressControl(page, fieldName);
  await enterText(page, 'Picker value', text);
  await pressControl(page, 'Confirm picker');
}

async function fillDiveForm(page, { start, depth, minutes }) {
  await pickTime(page, /^Start, /, start);
  await enterText(page, 'Maximum depth', depth);
  await enterText(page, 'Dive time', minutes);
}

async function openDiveForm(page) {
  await pressControl(page, 'Add dives');
  await pressControl(page, /^Enter by hand/);
}

test('recorded dives', async ({ page }) => {
  await openPreview(page, SAMPLE_DIVES);
  await openTab(page, 'Dives');
  await page.getByText('10 dives').waitFor();
  await captureScreen(page, 'dives-days');

  await pressControl(page, /^Sat 9 Jan 2027/);
  await page.getByText('This day', { exact: true }).waitFor();
  await captureScreen(page, 'dives-day');
  await scrollToText(page, /^This day$/);
  await captureScreen(page, 'dives-day-settings');
  await pressControl(page, /^Gradient factors/);
  await enterText(page, 'GF low', '90');
  await pressControl(page, 'Save day');
  await captureScreen(page, 'dives-day-editor-invalid');
  await pressControl(page, 'Back');
  await pressControl(page, 'Discard');
  await pressControl(page, 'Delete day');
  await captureScreen(page, 'dives-day-delete');
  await pressControl(page, 'Cancel');

  await pressControl(page, /^Dive 2, /);
  await page.getByRole('slider').click();
  await expect(page.getByText(/^\d+:\d\d · .* · ceiling/)).toBeVisible();
  await captureScreen(page, 'dives-dive');
  await scrollToText(page, /^Tissues at surfacing$/);
  await captureScreen(page, 'dives-dive-tissues');
  await scrollToText(page, /^DCS in similar dives$/);
  await captureScreen(page, 'dives-dive-dcs');
  await pressControl(page, 'About this figure');
  await captureScreen(page, 'dives-dcs-about');
  await pressControl(page, 'Back');
  await pressControl(page, 'Edit dive');
  await page.getByLabel('Save dive').waitFor();
  await captureScreen(page, 'dives-edit-recorded');
  for (let depth = 0; depth < 3; depth++) await pressControl(page, 'Back');

  await pressControl(page, /^Thu 31 Dec 2026/);
  await pressControl(page, /^Dive 1, /);
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'dives-trimix');
  await scrollToText(page, /^Tissues at surfacing$/);
  await captureScreen(page, 'dives-trimix-tissues');
  for (let depth = 0; depth < 2; depth++) await pressControl(page, 'Back');

  await pressControl(page, /^Wed 23 Dec 2026/);
  await pressControl(page, /^Dive 1, /);
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'dives-gauge');
  await pressControl(page, 'Back');
  await pressControl(page, /^Dive 2, /);
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'dives-loading-incomplete');
});

test('a long log', async ({ page }) => {
  await openPreview(page, { 'dive-file': '800-dives' });
  await openTab(page, 'Dives');
  await pressControl(page, 'Add dives');
  await pressControl(page, /^Import a file/);
  await pressControl(page, 'Choose files');
  await page.getByRole('button', { name: 'Done' }).click({ timeout: 150_000 });
  await page.getByText('800 dives', { exact: true }).waitFor();
  await captureScreen(page, 'dives-long-log');
  await pressControl(page, 'Go to a month');
  await captureScreen(page, 'dives-months');
  await pressControl(page.getByRole('radiogroup', { name: '2025' }), 'Jan', 'radio');
  await pressControl(page, /^Thu 23 Jan 2025/);
  await pressControl(page, /^Gradient factors/);
  await enterText(page, 'GF low', '50');
  await enterText(page, 'GF high', '70');
  await enterText(page, 'Note', 'Rosalie Moller, stern and engine room, with Sam and Noor');
  await pressControl(page, 'Make these my usual factors', 'switch');
  await captureScreen(page, 'dives-day-editor');
  await pressControl(page, 'Save day');
  await page.getByText('Low 50, high 70').waitFor();
  await pressControl(page, 'Back');
  await captureScreen(page, 'dives-month');
});

test('manual entry and failures', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Dives');
  await page.getByText('No dives yet').waitFor();
  await captureScreen(page, 'dives-empty');
  await pressControl(page, 'Add dives');
  await captureScreen(page, 'dives-add');
  await pressControl(page, /^Enter by hand/);
  await captureScreen(page, 'dives-form');
  await pressControl(page, 'Trimix', 'radio');
  await pressControl(page, 'Save dive');
  await captureScreen(page, 'dives-form-invalid');

  await pressControl(page, 'Air', 'radio');
  await fillDiveForm(page, { start: '2027-01-09 09:00', depth: '90', minutes: '20' });
  await changeScenario(page, 'storage', 'full');
  await pressControl(page, 'Save dive');
  await page.getByText('Not saved', { exact: true }).waitFor();
  await captureScreen(page, 'dives-form-storage-full');
  await changeScenario(page, 'storage', 'works');
  await pressControl(page, 'Save dive');
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'dives-beyond-limit');
  await scrollToText(page, /^Tissues at surfacing$/);
  await captureScreen(page, 'dives-beyond-limit-tissues');

  await pressControl(page, 'Back');
  await openDiveForm(page);
  await fillDiveForm(page, { start: '2027-01-02 09:00', depth: '30', minutes: '20' });
  await pressControl(page, 'Save dive');
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'dives-above-ceiling');

  await changeScenario(page, 'storage', 'reads-fail');
  await pressControl(page, 'Back');
  await page.getByText('Dives could not be read').waitFor();
  await captureScreen(page, 'dives-error');
});

test('the casualty’s dives', async ({ page }) => {
  await openPreview(page, SAMPLE_DIVES);
  await pressControl(page, 'Call script');
  await pressControl(page, 'Yes', 'radio');
  await pressControl(page, /^Their recent dives/);
  await page.getByText('Choose from this phone').waitFor();
  await captureScreen(page, 'dives-incident-empty');
  await pressControl(page, /^Choose from this phone/);
  await page.getByText('Last 48 hours', { exact: true }).waitFor();
  await captureScreen(page, 'dives-incident-choose');
  await pressControl(page, /^Attach \d dives$/);
  await page.getByText('When did they surface?').waitFor();
  await captureScreen(page, 'dives-incident-surfacing');
  await pickTime(page, /^Surfaced from/, '2027-01-09 15:00');
  await captureScreen(page, 'dives-incident-surfacing-invalid');
  await pressControl(page, 'Dismiss');
  await captureScreen(page, 'dives-incident-unconfirmed');
  await pressControl(page, 'Confirm surfacing time');
  await pressControl(page, 'Confirm time');
  await captureScreen(page, 'dives-incident');
  await pressControl(page, /^Sat 9 Jan, 11:05/);
  await scrollToText(page, /^Tissues at surfacing$/);
  await captureScreen(page, 'dives-incident-dcs');
});

test('loading', async ({ page }) => {
  await openPreview(page, { storage: 'never-opens' });
  await openTab(page, 'Dives');
  await captureScreen(page, 'dives-loading');
});
