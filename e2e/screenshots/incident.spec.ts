import { test } from '@playwright/test';

import {
  captureScreen,
  captureWithText,
  changeScenario,
  enterText,
  openPreview,
  openTab,
  pressControl,
  waitForDatabase,
} from '@/e2e/support/preview';

test('incident, report and history', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Use my location');
  await pressControl(page, 'Start incident');
  await captureScreen(page, 'incident-start');
  await pressControl(page, 'Yes', 'radio');
  await enterText(page, 'Name or description', 'Blue wetsuit');
  await pressControl(page, 'Start and see first aid');
  await openTab(page, 'Emergency');
  await pressControl(page, /^Start .*incident/);
  await captureScreen(page, 'incident-start-already-open');
  await pressControl(page, 'Continue this incident');
  await captureScreen(page, 'incident-new');

  await pressControl(page, /^Call local emergency/);
  await pressControl(page, 'Log oxygen start');
  await pressControl(page, 'Add note');
  await enterText(page, 'Note', 'Says the tingling is easing');
  await captureScreen(page, 'incident-note');
  await pressControl(page, 'Save note');
  await captureScreen(page, 'incident-filled');
  await pressControl(page, /^Edit casualty/);
  await captureScreen(page, 'incident-casualty');
  await pressControl(page, 'Done');

  await changeScenario(page, 'storage', 'full');
  await pressControl(page, /^Call dive hotline/);
  await page.getByText('Phone storage is full').waitFor();
  await captureScreen(page, 'incident-storage-full');
  await changeScenario(page, 'storage', 'works');
  await pressControl(page, 'Retry saving');
  await page.getByText('Phone storage is full').waitFor({ state: 'hidden' });

  await pressControl(page, 'Report');
  await captureScreen(page, 'report-open');
  await pressControl(page, /^Show the doctor/);
  await captureScreen(page, 'report-handover');
  await pressControl(page, 'Back');
  await changeScenario(page, 'pdf', 'fails');
  await pressControl(page, 'Share PDF');
  await page.getByText('Abnormal findings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-share-failed');
  await pressControl(page, 'Close incident');
  await captureScreen(page, 'report-close');
  await pressControl(page, 'Close it');
  await captureScreen(page, 'report-closed');
  await pressControl(page, 'Back');
  await pressControl(page, 'Settings');
  await pressControl(page, /^Past incidents/);
  await captureScreen(page, 'incident-history');
  await pressControl(page, /^Blue wetsuit/);
  await pressControl(page, 'Delete');
  await captureScreen(page, 'report-delete');
  await pressControl(page, 'Delete incident');
  await captureScreen(page, 'incident-history-empty');
});

test('a resuscitated diver, from the collapse to the handover', async ({ page }) => {
  await page.clock.install({ time: '2027-01-09T14:32:00+02:00' });
  await openPreview(page, { location: 'granted' });
  await pressControl(page, /^Not responding/);
  await pressControl(page, 'No: from the water, or a child');
  await pressControl(page, 'Adult');
  await page.clock.fastForward('01:00');

  await pressControl(page, /Radio for help/);
  await captureScreen(page, 'rescue-radio');
  await pressControl(page, /^CPR is running/);
  await pressControl(page, /^Send for the AED/);
  await captureScreen(page, 'rescue-aed');
  await pressControl(page, /^CPR is running/);
  await page.clock.fastForward('02:00');
  await pressControl(page, 'Shock given');
  await page.clock.fastForward('02:00');
  await page.getByRole('button', { name: 'Stop', exact: true }).dblclick();
  await pressControl(page, /^Open incident/);
  await pressControl(page, 'Log oxygen start');
  await pressControl(page, /^Edit casualty/);
  await pressControl(page, 'Yes', 'radio');
  await enterText(page, 'Name or description', 'Blue wetsuit');
  await pressControl(page, 'Done');

  await page.clock.fastForward('05:00');
  await pressControl(page, /^Call for help/);
  await pressControl(page, /^Say this on the call/);
  await pressControl(page, /Add your number/);
  await enterText(page, 'Your phone number', '+44 7700 900123');
  await pressControl(page, 'Save');
  await pressControl(page, /Add symptoms/);
  await pressControl(page, 'Weakness', 'checkbox');
  await pressControl(page, 'Save');
  await pressControl(page, /^It began/);
  await pressControl(page, '10 min ago');
  await pressControl(page, /Add depth and time/);
  await enterText(page, 'Deepest point', '28');
  await enterText(page, 'Time underwater', '46');
  await pressControl(page, 'Save');
  await pressControl(page, /Add gas/);
  await pressControl(page, 'Air', 'radio');
  await enterText(page, 'Doctor said', 'Keep on oxygen, head for port');
  await pressControl(page, 'Save');
  await pressControl(page, 'Back');

  await pressControl(page, 'Start exam');
  await pressControl(page, 'Test Strength');
  await pressControl(page, 'Abnormal');
  await pressControl(page, 'Left leg', 'checkbox');
  await pressControl(page, 'Save as abnormal');
  await pressControl(page, 'Back');
  await page.clock.fastForward('06:00');
  await captureScreen(page, 'rescue-incident');

  await pressControl(page, 'Report');
  await captureScreen(page, 'rescue-report');
  await page.getByText("Doctor's instructions").scrollIntoViewIfNeeded();
  await captureScreen(page, 'rescue-report-care');
  await pressControl(page, /^Show the doctor/);
  await captureScreen(page, 'rescue-handover');
  await page.getByText('Callback number').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'rescue-handover-casualty');
});

test('a report with attached dives', async ({ page }) => {
  await page.clock.install({ time: '2027-01-09T14:32:00+02:00' });
  await openPreview(page, { 'sample-dives': 'added-at-launch' });
  await pressControl(page, 'Start incident');
  await pressControl(page, 'Start and see first aid');
  await openTab(page, 'Emergency');
  await pressControl(page, 'Open incident');
  await pressControl(page, /^The casualty's dives/);
  await pressControl(page, /^Choose from this phone/);
  await pressControl(page, /^Attach \d dives$/);
  await pressControl(page, 'Confirm time');
  await pressControl(page, 'Back');
  await pressControl(page, 'Report');
  await page.getByText('Dives attached').waitFor();
  await captureScreen(page, 'report-dives');
});

test('settings and About', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressControl(page, /^About/);
  await captureScreen(page, 'settings-about');
  await pressControl(page, /^Numbers and map data/);
  await captureScreen(page, 'settings-credits');
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await pressControl(page, /^Delete all data/);
  await captureScreen(page, 'settings-delete');
  await pressControl(page, 'Delete everything');
  await page.getByText('All data deleted.').waitFor();
  await captureScreen(page, 'settings-deleted');
});

test('unreadable database', async ({ page }) => {
  await openPreview(page, { storage: 'corrupt' });
  await page.getByText('could not be opened').waitFor();
  await captureScreen(page, 'storage-unreadable');
});

test('an idle incident', async ({ page }) => {
  await page.clock.install();
  await openPreview(page);
  // The database must be open before the clock jumps past its timeout.
  await waitForDatabase(page);
  await pressControl(page, /^Call local emergency/);
  await page.clock.fastForward('02:01:00');
  await captureWithText(page, 'incident-idle', 'Is this the same emergency?');
  await pressControl(page, /^Open incident/);
  await pressControl(page, 'No, close it');
  await captureWithText(page, 'incident-none', 'No incident is open');
});

test('the history while the database opens', async ({ page }) => {
  await openPreview(page, { storage: 'never-opens' });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Past incidents/);
  await captureWithText(page, 'incident-history-loading', 'Opening your records');
});

test('a screen that throws', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Settings');
  await page.evaluate(() => {
    // No scenario breaks a screen, so this fails a call that the history makes while rendering.
    const { reverse } = Array.prototype;
    // eslint-disable-next-line no-extend-native
    Array.prototype.reverse = function () {
      if (new Error().stack.includes('IncidentHistoryScreen'))
        throw new Error('Simulated render failure');
      return reverse.call(this);
    };
  });
  await pressControl(page, /^Past incidents/);
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important; }' });
  await captureWithText(page, 'screen-error', 'This screen stopped working');
});
