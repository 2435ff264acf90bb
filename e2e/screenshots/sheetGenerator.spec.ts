// The dive centres' web page at phone and desktop widths.
import { test } from '@playwright/test';

import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { captureScreen, pressControl } from '@/e2e/support/preview';
import { buildPage, fillForm, getField, PAGE_URL } from '@/e2e/support/sheetGenerator';

test.beforeAll(buildPage);

test('sheet generator', async ({ page }) => {
  await page.goto(PAGE_URL);
  await captureScreen(page, 'sheet-generator-empty');
  await pressControl(page, 'Print');
  await captureScreen(page, 'sheet-generator-errors');

  await fillForm(page, SAMPLE_PLAN);
  await page.evaluate(() => window.scrollTo(0, document.body.scrollHeight));
  await captureScreen(page, 'sheet-generator-preview');

  await page.setViewportSize({ width: 1280, height: 860 });
  await page.evaluate(() => window.scrollTo(0, 0));
  await captureScreen(page, 'sheet-generator-desktop');
});

test('sheet generator, with three boats', async ({ page }) => {
  await page.goto(PAGE_URL);
  await fillForm(page, SAMPLE_PLAN);
  for (const siteOrVessel of ['MY Sea Serpent', 'House reef jetty']) {
    await pressControl(page, /Add another boat/);
    await getField(page, 'siteOrVessel').fill(siteOrVessel);
  }
  await page.evaluate(() => window.scrollTo(0, 0));
  await captureScreen(page, 'sheet-generator-boats');

  await getField(page, 'hotlineNumber').fill('+39 06 4211 8685');
  await getField(page, 'hotlineNumber').press('Tab');
  await captureScreen(page, 'sheet-generator-excluded-hotline');
});
