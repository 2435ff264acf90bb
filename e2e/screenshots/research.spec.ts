import { test } from '@playwright/test';

import {
  captureWithText,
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

test('download states', async ({ page }) => {
  await openResearch(page, 'slow');
  await captureWithText(page, 'research-absent', 'Take the research with you');

  await askQuestion(page, 'What causes an air embolism?');
  await captureWithText(page, 'research-download-needed', 'A download is needed');

  await pressControl(page, 'Clear search');
  await pressControl(page, 'Download the library');
  await captureWithText(page, 'research-downloading', /0\.[5-9] MB of/);

  await pressControl(page, 'Cancel the download');
  await changeScenario(page, 'research-download', 'captive-portal');
  await pressControl(page, 'Download the library');
  await captureWithText(page, 'research-failed', 'The download failed');
});

test('a build with no address', async ({ page }) => {
  await openResearch(page, 'no-address');
  await captureWithText(page, 'research-no-address', 'No library in this version');
});

test('questions and the list of papers', async ({ page }) => {
  await openResearch(page, 'ready');
  await pressControl(page, 'Download the library');
  await captureWithText(page, 'research-ready', 'Try asking');

  await pressControl(page, 'What are the symptoms of the bends?');
  await captureWithText(page, 'research-answer', 'from the papers');

  await askQuestion(page, 'oxygen for decompresion illness');
  await captureWithText(page, 'research-answer-corrected', 'from the papers');
  await captureWithText(page, 'research-answer-end', 'All first-aid cards');

  await askQuestion(page, 'Which gradient factors are safest?');
  await captureWithText(page, 'research-unanswered', "can't answer");

  await askQuestion(page, 'My legs are tingling after the dive');
  await captureWithText(page, 'research-personal-symptoms', 'Call for advice now');
  await askQuestion(page, 'How much ibuprofen for ear pain?');
  await captureWithText(page, 'research-personal-dose', 'Ask a doctor first');
  await askQuestion(page, 'Can I dive with asthma?');
  await captureWithText(page, 'research-personal-fitness', 'Ask a diving doctor');

  await pressControl(page, 'Papers and download');
  await captureWithText(page, 'research-papers', 'Ready offline');
  await changeScenario(page, 'research-download', 'storage-full');
  await pressControl(page, 'Update');
  await captureWithText(page, 'research-update-failed', 'The download failed');
  await pressControl(page, 'Remove the library');
  await captureWithText(page, 'research-remove', 'Remove the library?');
});

test('research while the database opens', async ({ page }) => {
  await openPreview(page, { storage: 'never-opens' });
  await openTab(page, 'Research');
  await captureWithText(page, 'research-loading', 'Opening the library');
});
