// Action plans, scanning and "Before you leave".
import { test } from '@playwright/test';

import {
  captureScreen,
  captureWithText,
  changeScenario,
  enterText,
  openPreview,
  openTab,
  pressControl,
} from '@/e2e/support/preview';

test('scanning and using a plan', async ({ page }) => {
  await openPreview(page, { pdf: 'storage-full' });
  await openTab(page, 'Plans');
  await captureWithText(page, 'plans-empty', 'No plans yet');

  await pressControl(page, 'Scan sheet');
  await captureWithText(page, 'scan', 'Point at the sheet');
  await pressControl(page, 'Menu', 'radio');
  await captureScreen(page, 'scan-not-a-sheet');
  await pressControl(page, 'Newer', 'radio');
  await captureScreen(page, 'scan-newer-version');
  await pressControl(page, 'Damaged', 'radio');
  await captureScreen(page, 'scan-damaged');
  await pressControl(page, 'Camera fails', 'radio');
  await captureScreen(page, 'scan-unavailable');
  await pressControl(page, 'Try again');

  await pressControl(page, 'Own hotline', 'radio');
  await captureWithText(page, 'plan-review-differs', 'Check 1 number');
  await captureWithText(page, 'plan-review-number', 'Use +39');
  await pressControl(page, 'Back');
  await captureScreen(page, 'plan-discard');
  await pressControl(page, 'Discard');

  await pressControl(page, 'Scan sheet');
  await pressControl(page, 'Sheet', 'radio');
  await captureWithText(page, 'plan-review', 'Sheet scanned');
  await pressControl(page, 'Save plan');
  await page.getByRole('button', { name: 'Use this plan', disabled: false }).waitFor();
  await captureScreen(page, 'plan');
  await pressControl(page, 'Use this plan');
  await captureScreen(page, 'plan-in-use');
  await pressControl(page, 'Share PDF');
  await captureWithText(page, 'plan-pdf-failed', 'The PDF failed');
  await captureWithText(page, 'plan-end', 'Delete plan');
  await pressControl(page, 'Delete plan');
  await captureScreen(page, 'plan-delete');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Duplicate');
  await enterText(page, 'Plan name', 'Southern wrecks and offshore liveaboard');
  await enterText(page, 'Boat or site', 'MY Sea Serpent');
  await pressControl(page, 'Save plan');
  await page.getByText('Use this plan').waitFor();
  await pressControl(page, 'Back');
  await captureWithText(page, 'plans', 'Your plans');

  await pressControl(page, 'Scan sheet');
  await pressControl(page, 'Revised', 'radio');
  await captureWithText(page, 'plan-review-revised', 'You already have this plan');
  await pressControl(page, 'Replace mine');
  await page.getByText('In use on the call buttons').waitFor();
  await pressControl(page, 'Back');

  await pressControl(page, 'Scan sheet');
  await pressControl(page, 'Old hotline', 'radio');
  await captureWithText(page, 'plan-review-older', 'You have a newer version');
  await captureWithText(page, 'plan-review-excluded-hotline', 'Use +39');
});

test('a plan in the call bar and the radio call', async ({ page }) => {
  await openPreview(page, { location: 'granted' });
  await openTab(page, 'Plans');
  await pressControl(page, 'Scan sheet');
  await pressControl(page, 'Own hotline', 'radio');
  await pressControl(page, 'Save plan');
  await pressControl(page, 'Use this plan');
  await pressControl(page, 'Back');
  await openTab(page, 'Emergency');
  await captureScreen(page, 'home-plan');

  await changeScenario(page, 'position', 'australia');
  await captureScreen(page, 'home-plan-from-last-trip');
  await pressControl(page, 'Switch to Australia');
  await pressControl(page, 'No signal? Use the radio');
  await captureWithText(page, 'script-radio-plan-from-last-trip', 'stop using that plan');
  await pressControl(page, 'Back');
  await openTab(page, 'Plans');
  await captureScreen(page, 'plans-overridden');
  await pressControl(page, /^North reefs day boat/);
  await captureScreen(page, 'plan-overridden');
});

test('plan editor', async ({ page }) => {
  await openPreview(page, { camera: 'denied' });
  await openTab(page, 'Plans');
  await pressControl(page, 'Scan sheet');
  await captureWithText(page, 'scan-denied', 'Allow the camera');

  await pressControl(page, 'Type it in');
  await captureWithText(page, 'plan-editor', 'Where you dive');
  await enterText(page, 'Plan name', 'Southern wrecks and offshore reefs by liveaboard');
  await pressControl(page, 'Save plan');
  await captureWithText(page, 'plan-editor-errors', 'Shorten this');
  await pressControl(page, 'Region, Choose a region');
  await enterText(page, 'Search regions', 'au');
  await captureScreen(page, 'plan-region');
  await pressControl(page, 'Australia');

  await enterText(page, 'Plan name', 'House reef');
  await enterText(page, 'Boat or site', 'Navy pier');
  await changeScenario(page, 'storage', 'full');
  await pressControl(page, 'Save plan');
  await page.getByText('Plan not saved').waitFor();
  await captureWithText(page, 'plan-editor-storage-full', 'Evacuation route');
});

test('plans while the database opens', async ({ page }) => {
  await openPreview(page, { storage: 'never-opens' });
  await openTab(page, 'Plans');
  await captureScreen(page, 'plans-loading');
});

test('plans that cannot be read', async ({ page }) => {
  await openPreview(page, { storage: 'plans-unreadable' });
  await openTab(page, 'Plans');
  await captureWithText(page, 'plans-error', 'Your plans did not load');
});

test('before you leave', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Plans');
  await pressControl(page, /^Before you leave/);
  await captureWithText(page, 'before-you-leave', 'GPS position');

  await pressControl(page, 'Use my location');
  await pressControl(page, 'Scan sheet');
  await pressControl(page, 'Sheet', 'radio');
  await pressControl(page, 'Save plan');
  await pressControl(page, 'Use this plan');
  await pressControl(page, 'Back');
  await pressControl(page, 'Test sound');
  await pressControl(page, 'Test torch');
  await captureWithText(page, 'before-you-leave-testing', 'I heard it');
  await pressControl(page, 'I heard it');
  await pressControl(page, 'It is on');
  await captureWithText(page, 'before-you-leave-ready', 'GPS position');
});

test('before you leave, with permissions denied', async ({ page }) => {
  await openPreview(page, { location: 'denied', torch: 'denied' });
  await openTab(page, 'Plans');
  await pressControl(page, /^Before you leave/);
  await captureWithText(page, 'before-you-leave-location-denied', 'GPS position');
  await pressControl(page, 'Test torch');
  await captureWithText(page, 'before-you-leave-torch-denied', 'Open settings');
});
