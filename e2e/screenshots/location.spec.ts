// Home, the call bar, the region screens, the location readout and the call script.
import { test } from '@playwright/test';

import {
  captureScreen,
  changeScenario,
  enterText,
  openPreview,
  pressControl,
  scrollToText,
} from '@/e2e/support/preview';

test('home and numbers', async ({ page }) => {
  await openPreview(page, { dialer: 'fails' });
  await captureScreen(page, 'home-region-unknown');
  await pressControl(page, 'Use my location');
  await page.getByText('Egypt · from your location').waitFor();
  await captureScreen(page, 'home');

  for (const position of ['australia', 'micronesia', 'antarctica', 'near-border', 'maldives']) {
    await changeScenario(page, 'position', position);
    await captureScreen(page, `home-${position}`);
  }
  await pressControl(page, 'Other numbers');
  await captureScreen(page, 'numbers-other');

  await pressControl(page, 'Change region');
  await captureScreen(page, 'numbers-region-picker');
  await enterText(page, 'Search regions', 'Atlantis');
  await captureScreen(page, 'numbers-region-not-found');
  await enterText(page, 'Search regions', 'england');
  await pressControl(page, 'United Kingdom');
  await captureScreen(page, 'numbers-region-mismatch');

  await pressControl(page, 'Back');
  await pressControl(page, 'Switch to Maldives');
  await pressControl(page, /^Call dive hotline/);
  await captureScreen(page, 'home-dialler-failed');
  await pressControl(page, 'Hide number');
  await captureScreen(page, 'home-incident-open');
});

test('location readout', async ({ page }) => {
  await page.clock.install();
  await openPreview(page, { position: 'no-fix' });
  await pressControl(page, 'Location');
  await captureScreen(page, 'location-not-asked');
  await pressControl(page, 'Use my location');
  await captureScreen(page, 'location-searching');
  await page.clock.fastForward(21_000);
  await captureScreen(page, 'location-timed-out');

  for (const position of ['old-fix', 'approximate', 'near-town', 'near-border']) {
    await changeScenario(page, 'position', position);
    await captureScreen(page, `location-${position}`);
  }
  await changeScenario(page, 'position', 'australia');
  await pressControl(page, 'Large text');
  await captureScreen(page, 'location-large-text');
});

test('location denied', async ({ page }) => {
  await openPreview(page, { location: 'denied' });
  await pressControl(page, 'Call script');
  await captureScreen(page, 'script-empty');
  await pressControl(page, 'Back');
  await pressControl(page, 'Location');
  await captureScreen(page, 'location-denied');
  await pressControl(page, 'Type where you are');
  await enterText(page, 'Describe where you are', 'North mooring, Elphinstone Reef');
  await captureScreen(page, 'location-typing');
  await pressControl(page, 'Save');
  await captureScreen(page, 'location-typed');
});

test('location switched off', async ({ page }) => {
  await openPreview(page, { location: 'switched-off', dialer: 'fails' });
  await captureScreen(page, 'home-location-switched-off');
  await pressControl(page, 'Location');
  await captureScreen(page, 'location-switched-off');
  await pressControl(page, /^Call local emergency/);
  await captureScreen(page, 'numbers-dialler-failed');
});

test('call script', async ({ page }) => {
  await openPreview(page, { location: 'granted' });
  await pressControl(page, 'Call script');
  await pressControl(page, 'Yes', 'radio');

  await pressControl(page, /Add your number/);
  await enterText(page, 'Your phone number', '+44 7700 900123');
  await pressControl(page, 'Save');
  await pressControl(page, /Add symptoms/);
  await pressControl(page, 'Tingling', 'checkbox');
  await pressControl(page, 'Weakness', 'checkbox');
  await captureScreen(page, 'script-symptoms');
  await pressControl(page, 'Save');
  await pressControl(page, /^It began/);
  await captureScreen(page, 'script-onset');
  await pressControl(page, '30 min ago');
  await pressControl(page, /Add depth and time/);
  await captureScreen(page, 'script-dive');
  await enterText(page, 'Deepest point', '2800');
  await enterText(page, 'Time underwater', '46');
  await pressControl(page, 'Save');
  await captureScreen(page, 'script-dive-error');
  await enterText(page, 'Deepest point', '28,4');
  await pressControl(page, 'Save');
  await pressControl(page, /Add gas/);
  await captureScreen(page, 'script-gas');
  await pressControl(page, 'Air', 'radio');
  await scrollToText(page, 'They surfaced at');
  await captureScreen(page, 'script-middle');
  await scrollToText(page, 'Different person?');
  await captureScreen(page, 'script');

  await enterText(page, 'Doctor said', 'Keep on oxygen, head for port');
  await pressControl(page, 'Save');
  await scrollToText(page, 'Doctor said ·');
  await captureScreen(page, 'script-doctor-said');
  await scrollToText(page, 'how much oxygen');
  await captureScreen(page, 'script-hotline-advice');
  await pressControl(page, 'Different person?');
  await captureScreen(page, 'script-different-person');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Radio', 'radio');
  await captureScreen(page, 'script-radio');
  await pressControl(page, 'PAN-PAN', 'radio');
  await scrollToText(page, 'I need medical advice');
  await captureScreen(page, 'script-radio-pan-pan');
});
