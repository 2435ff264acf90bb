import { screen } from '@testing-library/react-native';

import { createTestDatabaseDriver } from '@/__tests__/support/createTestDatabaseDriver';
import { addNote, startIncident } from '@/__tests__/support/incidentSteps';
import { advanceTime, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { seedPlan } from '@/__tests__/support/seedPlan';
import { RETRY_INTERVAL_MS } from '@/src/storage/WriteQueue';

async function deleteAllData() {
  await openRoute('Settings');
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

async function listNonEmptyTables(connection) {
  const tables = await connection.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return connection.execute(
    tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name}`).join(' UNION '),
  );
}

describe('Delete all data', () => {
  it('deletes nothing when cancelled', async () => {
    const { connection } = await renderApp();
    await startIncident();
    await openRoute('Settings');
    await pressControl('Delete all data');
    await pressControl('Cancel');
    expect(await listNonEmptyTables(connection)).toContainEqual({ name: 'incidents' });
  });

  it('empties every table', async () => {
    const app = await renderApp();
    await seedPlan(app, { isActive: true });
    await startIncident();
    await addNote('Private');
    await deleteAllData();
    expect(await listNonEmptyTables(app.connection)).toEqual([]);
  });

  it('drops queued events', async () => {
    const app = await renderApp();
    await startIncident();
    await app.changeScenarios({ storage: 'full' });
    await addNote('Queued');
    await app.changeScenarios({ storage: 'works' });
    await deleteAllData();
    await advanceTime(RETRY_INTERVAL_MS);
    expect(await listNonEmptyTables(app.connection)).toEqual([]);
  });

  it('keeps queued events when the file cannot be deleted', async () => {
    const deleteFile = () => Promise.reject(new Error('EBUSY'));
    const app = await renderApp({ databaseDriver: { ...createTestDatabaseDriver(), deleteFile } });
    await app.changeScenarios({ storage: 'full' });
    await pressControl(/^Call local emergency/);
    await deleteAllData();
    await app.changeScenarios({ storage: 'works' });
    await pressControl('Retry saving');
    expect(await app.connection.execute('SELECT kind FROM events')).toEqual([{ kind: 'call' }]);
  });

  it('saves new entries afterwards', async () => {
    const { connection } = await renderApp();
    await deleteAllData();
    await pressControl(/^Call local emergency/);
    expect(await connection.execute('SELECT kind FROM events')).toEqual([{ kind: 'call' }]);
  });

  it('clears the cached files', async () => {
    const clearFileCache = jest.fn();
    await renderApp({ serviceOverrides: { clearFileCache } });
    await deleteAllData();
    expect(clearFileCache).toHaveBeenCalledTimes(1);
  });

  it('confirms the deletion', async () => {
    await renderApp();
    await deleteAllData();
    expect(screen.getByText('All data deleted.')).toBeVisible();
  });

  it('says so when it fails', async () => {
    const clearFileCache = jest.fn(() => {
      throw new Error('EBUSY');
    });
    await renderApp({ serviceOverrides: { clearFileCache } });
    await deleteAllData();
    expect(screen.getByText('Not everything was deleted')).toBeVisible();
  });
});

describe('About', () => {
  it('states that the app is not a medical device', async () => {
    await renderApp();
    await openRoute('About');
    expect(screen.getByText(/Not a medical device/)).toBeVisible();
  });

  it('credits the place names', async () => {
    await renderApp();
    await openRoute('About');
    await pressControl('Numbers and map data');
    expect(screen.getByText(/GeoNames.*CC BY 4\.0/)).toBeVisible();
  });
});
