import { expect, test } from '@playwright/test';

import { captureScreen, openPreview, pressControl } from '@/e2e/support/preview';

async function captureSettledScreen(page, name) {
  await expect(page.getByRole('button', { disabled: true })).toHaveCount(0);
  await captureScreen(page, name);
}

test('an exam, then a repeat that finds a weak leg', async ({ page }) => {
  await page.clock.install();
  await openPreview(page);
  await pressControl(page, 'Neuro exam');
  await captureScreen(page, 'neuro-introduction');

  await pressControl(page, 'Start exam');
  for (let stepNumber = 1; stepNumber <= 11; stepNumber += 1) {
    await captureSettledScreen(page, `neuro-step-${String(stepNumber).padStart(2, '0')}`);
    await pressControl(page, stepNumber < 10 ? 'Normal' : 'Unsafe to stand');
  }
  await captureSettledScreen(page, 'neuro-summary');

  await page.clock.fastForward('30:00');
  await pressControl(page, /^Repeat Strength/);
  await captureSettledScreen(page, 'neuro-repeat');
  await page.getByRole('textbox', { name: 'Note' }).fill('Cannot lift it off the deck');
  await captureScreen(page, 'neuro-repeat-note');

  await pressControl(page, 'Abnormal');
  await pressControl(page, 'Left leg', 'checkbox');
  await captureScreen(page, 'neuro-abnormal');

  await pressControl(page, 'Save as abnormal');
  await captureSettledScreen(page, 'neuro-summary-abnormal');
  await page.getByText('Worse: was normal').scrollIntoViewIfNeeded();
  await captureScreen(page, 'neuro-summary-history');
});
