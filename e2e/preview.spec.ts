import { expect, test } from '@playwright/test';

import { openPreview } from './support/preview';

test('the preview opens without an error', async ({ page }) => {
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errorMessages.push(message.text()));

  await openPreview(page);
  await page.waitForLoadState('networkidle');

  expect(errorMessages).toEqual([]);
});
