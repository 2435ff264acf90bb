import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestDatabaseDriver } from '@/__tests__/support/createTestDatabaseDriver';
import { createUnusableDatabaseFiles } from '@/__tests__/support/createUnusableDatabaseFiles';
import { addNote, listTimelineEntries, startIncident } from '@/__tests__/support/incidentSteps';
import { advanceTime, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { OPEN_TIMEOUT_MS } from '@/src/storage/openConnection';
import { RETRY_INTERVAL_MS } from '@/src/storage/WriteQueue';

it('does not mark an entry as unsaved while its write is in progress', async () => {
  await renderApp();
  await startIncident();
  fireEvent.press(screen.getByRole('button', { name: 'Log oxygen start' }));
  const entriesDuringWrite = listTimelineEntries();
  await advanceTime(0);
  expect(entriesDuringWrite).toEqual(['14:32, Oxygen started']);
});

describe('with storage full', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await startIncident();
    await app.changeScenarios({ storage: 'full' });
    await addNote('First');
    jest.setSystemTime(Date.now() + 60_000);
    await addNote('Second');
  });

  it('counts the unsaved entries in a banner', () => {
    expect(screen.getByText('Phone storage is full. 2 entries not saved yet.')).toBeVisible();
  });

  it('announces the failure', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Phone storage is full. 2 entries not saved yet.',
    );
  });

  it('keeps the entries in the timeline, marked unsaved', () => {
    expect(listTimelineEntries()).toEqual([
      '14:33, Note, Second, Not saved yet',
      '14:32, Note, First, Not saved yet',
    ]);
  });

  it('still dials', async () => {
    await pressControl(/^Call local emergency/);
    expect(app.services.dialer.dialedNumbers).toEqual(['112']);
  });

  it('removes the banner after a successful Retry', async () => {
    await app.changeScenarios({ storage: 'works' });
    await pressControl('Retry saving');
    expect(screen.queryByText(/not saved yet/i)).toBeNull();
  });

  it('saves the entries by itself, with their original times, once there is space', async () => {
    await app.changeScenarios({ storage: 'works' });
    await advanceTime(RETRY_INTERVAL_MS);
    await app.restartApp();
    await openRoute('Incident');
    expect(listTimelineEntries()).toEqual(['14:33, Note, Second', '14:32, Note, First']);
  });
});

describe.each([
  ['notADatabase', /could not be opened/],
  ['failingMigration', /could not be opened/],
  ['newerVersion', /needs a newer Topside/],
])('with the database file %s', (fileKind, expectedMessage) => {
  beforeEach(async () => {
    const files = await createUnusableDatabaseFiles();
    await renderApp({ databaseDriver: createTestDatabaseDriver(files[fileKind]) });
  });

  it('says why saved data is unavailable', () => {
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('records a call in memory, marked unsaved', async () => {
    await pressControl(/^Call local emergency/);
    await openRoute('Incident');
    expect(listTimelineEntries()).toEqual([expect.stringMatching(/Dialler opened.*Not saved yet/)]);
  });
});

describe('with a database that never opens', () => {
  beforeEach(async () => {
    await renderApp({ scenarios: { storage: 'never-opens' } });
    await pressControl(/^Call local emergency/);
    await advanceTime(OPEN_TIMEOUT_MS);
  });

  it('says so after the timeout', () => {
    expect(screen.getByText(/could not be opened/)).toBeVisible();
  });

  it('keeps a call that was made while waiting', async () => {
    await openRoute('Incident');
    expect(listTimelineEntries()).toEqual([expect.stringContaining('Dialler opened')]);
  });
});
