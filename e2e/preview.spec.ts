// Tours the whole app in the browser preview, on real expo-sqlite.
import { expect, test } from '@playwright/test';

import { enterText, openPreview, openTab, pressControl, waitForDatabase } from './support/preview';

async function handleEmergency(page) {
  await pressControl(page, 'Use my location');
  await pressControl(page, /^Call local emergency, 123/);
  await pressControl(page, /^Not responding/);
  await pressControl(page, 'No: an adult collapsed');
  await pressControl(page, 'Back');
  await pressControl(page, 'Call script');
  await enterText(page, 'Doctor said', 'Give oxygen');
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');
}

async function visitEmergencyTools(page) {
  await pressControl(page, /^Open incident/);
  await pressControl(page, 'Start exam');
  await pressControl(page, 'Back');
  await pressControl(page, 'Report');
  await Promise.all([page.waitForEvent('popup'), pressControl(page, 'Share PDF')]);
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await pressControl(page, 'Location');
  await pressControl(page, 'Back');
  await pressControl(page, 'Settings');
  await pressControl(page, /^About/);
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
}

async function readCard(page) {
  await openTab(page, 'First aid');
  await pressControl(page, /^Unwell after a dive/);
  await pressControl(page, 'Back');
}

async function scanPlan(page) {
  await openTab(page, 'Plans');
  await pressControl(page, 'Scan sheet');
  await pressControl(page, 'Sheet', 'radio');
  await pressControl(page, 'Save plan');
  await pressControl(page, 'Use this plan');
  await pressControl(page, 'Back');
}

async function importDives(page) {
  await openTab(page, 'Dives');
  await pressControl(page, 'Add dives');
  await pressControl(page, /^Import a file/);
  await pressControl(page, 'Choose files');
  await expect(page.getByText(/\d+\simported/).first()).toBeVisible();
  await pressControl(page, 'Back');
}

async function askQuestion(page) {
  await openTab(page, 'Research');
  await pressControl(page, 'Download the library');
  await pressControl(page, 'What are the symptoms of the bends?');
  await expect(page.getByText('from the papers').last()).toBeVisible();
}

test('an emergency off Egypt is in the timeline after a restart', async ({ page }) => {
  await openPreview(page);
  await waitForDatabase(page);
  await handleEmergency(page);
  // This list is read after the last write has committed.
  await openTab(page, 'Dives');
  await page.getByText('No dives yet').waitFor();

  await openPreview(page);
  await pressControl(page, /^Open incident/);

  await expect(page.getByRole('listitem')).toContainText([
    'Give oxygen',
    'CPR prompter started',
    'Local emergency, 123',
  ]);
});

test.describe('a full tour', () => {
  const requestOrigins = new Set();
  const errorMessages = [];

  test.beforeAll(async ({ browser }) => {
    const page = await browser.newPage();
    page.context().on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && errorMessages.push(message.text()),
    );

    await openPreview(page);
    await handleEmergency(page);
    await visitEmergencyTools(page);
    await readCard(page);
    await scanPlan(page);
    await importDives(page);
    await askQuestion(page);
    await page.close();
  });

  test("requests only the app's own assets", ({ baseURL }) => {
    expect([...requestOrigins]).toEqual([baseURL]);
  });

  test('logs no error', () => {
    expect(errorMessages).toEqual([]);
  });
});
