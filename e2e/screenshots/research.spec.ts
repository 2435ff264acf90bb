import { test } from '@playwright/test';

import {
  captureScreen,
  changeScenario,
  enterText,
  openPreview,
  openTab,
  pressControl,
} from '@/e2e/support/preview';

async function openResearch(page, downloadBehaviour) {
  await openPreview(page, { 'research-download': downloadBehaviour });
  await openTab(page, 'Research');
}

async function askQuestion(page, question) {
  await enterText(page, 'Your question', question);
  await pressControl(page, 'Ask');
}

async function captureWithText(page, text, name) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, `research-${name}`);
}

test('download states', async ({ page }) => {
  await openResearch(page, 'slow');
  await captureWithText(page, 'Take the research with you', 'absent');

  await askQuestion(page, 'What causes an air embolism?');
  await captureWithText(page, 'A download is needed', 'download-needed');

  await pressControl(page, 'Clear search');
  await pressControl(page, 'Download the library');
  await captureWithText(page, /0\.[5-9] MB of/, 'downloading');

  await pressControl(page, 'Cancel the download');
  await changeScenario(page, 'research-download', 'captive-portal');
  await pressControl(page, 'Download the library');
  await captureWithText(page, 'The download failed', 'failed');
});

test('a build with no address', async ({ page }) => {
  await openResearch(page, 'no-address');
  await captureWithText(page, 'No library in this version', 'no-address');
});

test('questions and the list of papers', async ({ page }) => {
  await openResearch(page, 'ready');
  await pressControl(page, 'Download the library');
  await captureWithText(page, 'Try asking', 'ready');

  await pressControl(page, 'What are the symptoms of the bends?');
  await captureWithText(page, 'from the papers', 'answer');

  await askQuestion(page, 'oxygen for decompresion illness');
  await captureWithText(page, 'from the papers', 'answer-corrected');
  await captureWithText(page, 'All first-aid cards', 'answer-end');

  await askQuestion(page, 'Which gradient factors are safest?');
  await captureWithText(page, "can't answer", 'unanswered');

  await askQuestion(page, 'My legs are tingling after the dive');
  await captureWithText(page, 'Call for advice now', 'personal-symptoms');
  await askQuestion(page, 'How much ibuprofen for ear pain?');
  await captureWithText(page, 'Ask a doctor first', 'personal-dose');
  await askQuestion(page, 'Can I dive with asthma?');
  await captureWithText(page, 'Ask a diving doctor', 'personal-fitness');

  await pressControl(page, 'Papers and download');
  await captureWithText(page, 'Ready offline', 'papers');
  await changeScenario(page, 'research-download', 'storage-full');
  await pressControl(page, 'Update');
  await captureWithText(page, 'The download failed', 'update-failed');
  await pressControl(page, 'Remove the library');
  await captureWithText(page, 'Remove the library?', 'remove');
});
