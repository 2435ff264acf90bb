import { test } from '@playwright/test';

import {
  captureScreen,
  changeScenario,
  openPreview,
  openTab,
  pressControl,
} from '@/e2e/support/preview';

// The import screens ignore a second press within 500 ms.
async function pressAfterPause(page, name) {
  await page.waitForTimeout(550);
  await pressControl(page, name);
}

async function openImport(page, optionName) {
  await pressAfterPause(page, 'Add dives');
  await pressControl(page, optionName);
}

async function captureState(page, expectedText, name) {
  await page
    .getByText(expectedText)
    .filter({ visible: true })
    .first()
    .waitFor({ timeout: 120_000 });
  await page
    .getByRole('button', { name: 'Undo import', disabled: true })
    .waitFor({ state: 'detached' });
  await captureScreen(page, name);
}

async function chooseFile(page, option, buttonName = 'Choose files') {
  await changeScenario(page, 'dive-file', option);
  await pressControl(page, buttonName);
}

async function listComputerDives(page) {
  await openImport(page, /^Read a dive computer/);
  await pressControl(page, 'Find the computer');
  await pressControl(page, /^Perdix 2/);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Dives');
});

test('file import', async ({ page }) => {
  await openImport(page, /^Import a file/);
  await captureState(page, 'Works with', 'import-file');
  await chooseFile(page, 'picker-fails');
  await captureState(page, 'Could not open the file', 'import-file-picker-failed');
  await chooseFile(page, '800-dives');
  await captureState(page, /\d\d+ dives found/, 'import-file-reading');
  await pressControl(page, 'Cancel');
  await captureState(page, 'Import cancelled', 'import-file-cancelled');
  await chooseFile(page, 'too-deep');
  await captureState(page, 'could not be read', 'import-file-rejected');
  await chooseFile(page, 'ambiguous-date', 'Choose another file');
  await captureState(page, 'Which day was this dive?', 'import-file-date');
  await pressControl(page, '4 Jun 2026');
  await pressAfterPause(page, 'Undo import');
  await captureState(page, 'Import undone', 'import-file-undone');
  await pressAfterPause(page, 'Done');

  await openImport(page, /^Import a file/);
  await changeScenario(page, 'storage', 'full');
  await chooseFile(page, 'with-skipped-dives');
  await captureState(page, 'storage is full', 'import-file-storage-full');
  await changeScenario(page, 'storage', 'works');
  await pressControl(page, 'Try again');
  await captureState(page, '8 imported', 'import-file-result');
  await pressAfterPause(page, 'Done');

  await openImport(page, /^Import a file/);
  await chooseFile(page, 'several-files');
  await captureState(page, '0 imported', 'import-file-nothing-new');
});

test('the casualty’s file', async ({ page }) => {
  await openTab(page, 'Emergency');
  await pressControl(page, 'Call script');
  await pressControl(page, 'Yes', 'radio');
  await pressControl(page, /^Their recent dives/);
  await pressControl(page, /^Import a file/);
  await pressControl(page, 'Choose files');
  await captureState(page, 'Import 5 dives', 'import-file-casualty');
});

test('Bluetooth import', async ({ page }) => {
  await changeScenario(page, 'dive-computer', 'drops-link');
  await openImport(page, /^Read a dive computer/);
  await captureState(page, 'Close other dive apps', 'import-bluetooth');
  await pressControl(page, 'Find the computer');
  await captureState(page, 'Perdix 3', 'import-bluetooth-devices');
  await pressControl(page, /^Perdix 2/);
  await page.getByRole('checkbox').nth(1).click();
  await captureState(page, 'Import 7 dives', 'import-bluetooth-selection');
  await pressControl(page, 'Import 7 dives');
  await captureState(page, /Fetching dive [23]/, 'import-bluetooth-progress');
  await captureState(page, '4 missing', 'import-bluetooth-dropped');
  await pressControl(page, 'Fetch 4 missing dives');
  await captureState(page, 'still to fetch', 'import-bluetooth-resume');
  await pressAfterPause(page, 'Find the computer');
  await pressControl(page, /^Perdix 3/);
  await captureState(page, 'Import 5 dives', 'import-bluetooth-partly-imported');
  await changeScenario(page, 'dive-computer', 'works');
  await pressControl(page, 'Back');
  await listComputerDives(page);
  await pressControl(page, 'Import 5 dives');
  await captureState(page, 'Import finished', 'import-bluetooth-result');
  await pressAfterPause(page, 'Done');
  await listComputerDives(page);
  await captureState(page, 'Nothing new', 'import-bluetooth-nothing-new');
});

test('Bluetooth problems', async ({ page }) => {
  await changeScenario(page, 'dive-computer', 'permission-denied');
  await openImport(page, /^Read a dive computer/);
  await pressControl(page, 'Find the computer');
  await captureState(page, 'Allow Bluetooth in settings', 'import-bluetooth-denied');
  await changeScenario(page, 'dive-computer', 'bluetooth-off');
  await pressAfterPause(page, 'Search again');
  await captureState(page, 'Bluetooth is off', 'import-bluetooth-off');
  await changeScenario(page, 'dive-computer', 'nothing-found');
  await pressAfterPause(page, 'Search again');
  await captureState(page, 'Looking for the computer', 'import-bluetooth-searching');
  await captureState(page, 'No computer found', 'import-bluetooth-nothing-found');
  await changeScenario(page, 'dive-computer', 'never-answers');
  await pressControl(page, 'Search again');
  await pressControl(page, /^Perdix 2/);
  await captureState(page, 'Connecting to Perdix 2', 'import-bluetooth-connecting');
  await captureState(page, 'did not answer', 'import-bluetooth-timeout');
  await changeScenario(page, 'dive-computer', 'no-dives');
  await pressControl(page, 'Search again');
  await pressControl(page, /^Perdix 2/);
  await captureState(page, 'No dives on this computer', 'import-bluetooth-no-dives');
});
