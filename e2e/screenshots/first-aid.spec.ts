// Screenshots of the card list, search, overview, steps, references and sting chooser.
import { test } from '@playwright/test';

import {
  captureScreen,
  enterText,
  openPreview,
  openTab,
  pressControl,
  scrollToText,
} from '@/e2e/support/preview';

async function openStep(page, cardTitle, stepNumber) {
  await enterText(page, 'Search first aid', cardTitle);
  await pressControl(page, new RegExp(`^${cardTitle},`));
  await pressControl(page, new RegExp(`^Step ${stepNumber}:`));
}

async function closeCard(page) {
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'First aid');
});

test('list, search and sting chooser', async ({ page }) => {
  await captureScreen(page, 'cards-list');
  await scrollToText(page, 'Diving injuries');
  await captureScreen(page, 'cards-list-groups');
  await enterText(page, 'Search first aid', 'xylophone');
  await captureScreen(page, 'cards-search-empty');
  await enterText(page, 'Search first aid', 'jelly fish');
  await captureScreen(page, 'cards-search');
  await pressControl(page, /^Stung or bitten/);
  await captureScreen(page, 'cards-sting-animals');
  await pressControl(page, 'Only the signs', 'radio');
  await captureScreen(page, 'cards-sting-signs');
  await pressControl(page, /^Welts/);
  await captureScreen(page, 'cards-sting-tropics');
});

test('overview, steps and references', async ({ page }) => {
  await pressControl(page, /^Decompression illness,/);
  await captureScreen(page, 'card-overview');
  await scrollToText(page, 'What to do');
  await captureScreen(page, 'card-overview-steps');
  await pressControl(page, /^Step 2:/);
  await captureScreen(page, 'card-step-oxygen');
  await pressControl(page, 'Source: IFRC, 2025');
  await captureScreen(page, 'card-reference');
  await pressControl(page, 'Close');
  await scrollToText(page, 'Ask first for anyone');
  await captureScreen(page, 'card-step-notes');
  await pressControl(page, 'Unsourced');
  await captureScreen(page, 'card-reference-unsourced');
  await pressControl(page, 'Close');
  await pressControl(page, 'Oxygen started');
  await captureScreen(page, 'card-step-oxygen-running');
  await closeCard(page);

  await openStep(page, 'CPR for an adult', 5);
  await captureScreen(page, 'card-step');
  await pressControl(page, 'Done');
  await pressControl(page, 'Signs and all steps');
  await captureScreen(page, 'card-overview-done');
  await pressControl(page, /^Step 8:/);
  await pressControl(page, 'Done');
  await captureScreen(page, 'card-end');
});

test('treatments and countdowns', async ({ page }) => {
  await openStep(page, 'Burns', 2);
  await captureScreen(page, 'card-timer');
  await pressControl(page, 'Start 20-minute timer');
  await page.clock.setSystemTime(Date.now() + 7 * 60_000);
  await page.getByLabel(/^Burn cooling timer: 12:/).waitFor();
  await captureScreen(page, 'card-timer-running');
  await pressControl(page, 'Next');
  await pressControl(page, 'Previous step');
  await pressControl(page, 'Cancel timer');
  await closeCard(page);

  await openStep(page, 'Severe allergic reaction', 2);
  await pressControl(page, 'Adrenaline given');
  await captureScreen(page, 'card-treatment');
  await page.clock.setSystemTime(Date.now() + 13 * 60_000);
  await pressControl(page, 'Second-dose check timer: Time is up');
  await captureScreen(page, 'card-timer-ended');
});

test('steps with an active plan', async ({ page }) => {
  await openTab(page, 'Plans');
  await pressControl(page, 'Scan sheet');
  await pressControl(page, 'Sheet', 'radio');
  await pressControl(page, 'Save plan');
  await pressControl(page, 'Use this plan');
  await pressControl(page, 'Back');
  await openTab(page, 'First aid');
  await openStep(page, 'Severe bleeding', 1);
  await captureScreen(page, 'card-step-equipment');
  await scrollToText(page, 'Stop the engine');
  await captureScreen(page, 'card-step-note-picture');
  await closeCard(page);

  await openStep(page, 'Heart attack', 4);
  await captureScreen(page, 'card-step-warnings');
});

test('open incident and the longest steps', async ({ page }) => {
  await pressControl(page, /^Pulled from water/);
  await captureScreen(page, 'card-step-drowning');
  await pressControl(page, 'Start an incident to log steps');
  await pressControl(page, 'Back');
  await captureScreen(page, 'cards-list-incident');
  await pressControl(page, /^Unwell after a dive/);
  await captureScreen(page, 'card-step-two-links');
  await pressControl(page, 'Back');
  await openStep(page, 'Severe bleeding', 4);
  await captureScreen(page, 'card-step-tourniquet');
  await pressControl(page, 'Signs and all steps');
  await scrollToText(page, 'Step 4');
  await captureScreen(page, 'card-overview-critical-notes');
});

test('all sources', async ({ page }) => {
  await openTab(page, 'Emergency');
  await pressControl(page, 'Settings');
  await pressControl(page, /^About/);
  await pressControl(page, /^First-aid sources/);
  await captureScreen(page, 'cards-sources');
});
