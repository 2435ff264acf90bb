// The dive centres' web page at phone and desktop widths.
import { test } from '@playwright/test';

import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { captureScreen, pressControl } from '@/e2e/support/preview';
import { buildPage, fillForm, PAGE_URL } from '@/e2e/support/sheetGenerator';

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
