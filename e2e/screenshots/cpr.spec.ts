import { test } from '@playwright/test';

import { captureScreen, openPreview, pressControl } from '@/e2e/support/preview';

test('from "Not responding?" to the end of CPR', async ({ page }) => {
  await page.clock.install();
  await openPreview(page, { torch: 'denied' });
  await pressControl(page, /^Not responding/);
  await captureScreen(page, 'cpr-not-responding');

  await pressControl(page, 'No: from the water, or a child');
  await page.clock.runFor(3000);
  await captureScreen(page, 'cpr-opening-breaths');

  await pressControl(page, 'Adult');
  await pressControl(page, 'Start compressions');
  await page.clock.fastForward(8000);
  await page.clock.runFor(1000);
  await captureScreen(page, 'cpr-compressions');

  await pressControl(page, 'Baby', 'radio');
  await pressControl(page, 'Shock given');
  await page.clock.fastForward(16_400);
  await captureScreen(page, 'cpr-breaths-after-shock');

  while (!(await page.getByText('Swap rescuer if you can').isVisible())) {
    await page.clock.fastForward(5000);
  }
  await captureScreen(page, 'cpr-swap');

  await pressControl(page, 'Torch', 'switch');
  await page.getByRole('switch', { name: 'Torch' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cpr-camera-denied');

  await pressControl(page, 'Back');
  await captureScreen(page, 'cpr-banner-home');
  await pressControl(page, 'Call script');
  await captureScreen(page, 'cpr-banner-script');

  await pressControl(page, /^CPR is running/);
  await pressControl(page, 'Stop');
  await captureScreen(page, 'cpr-confirm-stop');
  await page.clock.fastForward(5000);
  await page.getByRole('button', { name: 'Stop', exact: true }).dblclick();
  await page.clock.runFor(500);
  await captureScreen(page, 'cpr-stopped');
});

test('before the start, and with no sound', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = () => {
      throw new Error('Simulated audio interruption');
    };
  });
  await openPreview(page, { torch: 'absent' });
  await pressControl(page, 'CPR');
  await captureScreen(page, 'cpr-ready');

  await page.getByText('Sending for the AED').scrollIntoViewIfNeeded();
  await captureScreen(page, 'cpr-sources');

  await pressControl(page, 'Start CPR');
  await page.getByText('No sound: follow the count').waitFor();
  await captureScreen(page, 'cpr-no-sound');
});
