import { createUnusableDatabaseFiles } from '@/__tests__/support/createUnusableDatabaseFiles';
import { createTestDatabaseDriver } from '@/__tests__/support/createTestDatabaseDriver';
import { launchIncidentStore, waitForWrites } from '@/__tests__/support/launchIncidentStore';
import { selectScenarios } from '@/dev/scenario';
import { addStorageFaults } from '@/dev/stand-ins/addStorageFaults';
import { delay } from '@/src/async/delay';
import { OPEN_TIMEOUT_MS } from '@/src/storage/openConnection';

async function logEventOnFile(fileKind) {
  const fileBytes = (await createUnusableDatabaseFiles())[fileKind];
  const launch = await launchIncidentStore({ driver: createTestDatabaseDriver(fileBytes.slice()) });
  launch.store.logEvent({ kind: 'note' });
  await waitForWrites();
  return { ...launch, fileBytes };
}

describe.each([
  ['notADatabase', 'unreadable'],
  ['damagedPages', 'unreadable'],
  ['failingMigration', 'unreadable'],
  ['newerVersion', 'newerVersion'],
])('with the file %s', (fileKind, expectedFailure) => {
  it(`reports ${expectedFailure}`, async () => {
    const { database } = await logEventOnFile(fileKind);
    expect(database.openFailure.getState()).toBe(expectedFailure);
  });

  it('keeps working in memory', async () => {
    const { readStoredIncidents } = await logEventOnFile(fileKind);
    expect(await readStoredIncidents()).toHaveLength(1);
  });

  it('starts with a usable file after all data is deleted', async () => {
    const { database, driver } = await logEventOnFile(fileKind);
    await database.deleteFile();
    const nextLaunch = await launchIncidentStore({ driver });
    expect(nextLaunch.database.openFailure.getState()).toBeNull();
  });
});

// sql.js cannot export a file that has no SQLite header, so notADatabase cannot be compared.
it.each(['damagedPages', 'failingMigration', 'newerVersion'])(
  'leaves the file %s untouched',
  async (fileKind) => {
    const { driver, fileBytes } = await logEventOnFile(fileKind);
    expect(Buffer.compare(await driver.exportFileBytes(), fileBytes)).toBe(0);
  },
);

it('leaves no deleted text in the file', async () => {
  const { store, database, driver } = await launchIncidentStore();
  store.logEvent({ kind: 'note', text: 'private note' });
  await waitForWrites();
  await database.deleteFile();
  expect(Buffer.from(await driver.exportFileBytes()).includes('private note')).toBe(false);
});

it('stores no event that is logged while the file is being deleted', async () => {
  const { store, database, driver } = await launchIncidentStore();
  store.updateIncident({ casualtyLabel: 'Private' });
  const deletion = database.deleteFile();
  store.logEvent({ kind: 'location' });
  await deletion;
  await waitForWrites();
  expect((await launchIncidentStore({ driver })).store.getOpenIncident()).toBeNull();
});

it('reports storageFull when the schema cannot be written', async () => {
  const driver = addStorageFaults(createTestDatabaseDriver());
  selectScenarios({ driver }, { storage: 'full' });
  const { database } = await launchIncidentStore({ driver });
  expect(database.openFailure.getState()).toBe('storageFull');
});

describe('with an open incident that cannot be read', () => {
  async function launchOnUnreadableIncident() {
    const { store, driver, executeSql } = await launchIncidentStore();
    store.updateIncident({});
    await waitForWrites();
    await executeSql("UPDATE incidents SET details_json = '{'");
    return launchIncidentStore({ driver });
  }

  it('reports unreadable', async () => {
    const { database } = await launchOnUnreadableIncident();
    expect(database.openFailure.getState()).toBe('unreadable');
  });

  it('keeps working in memory', async () => {
    const { store, readStoredIncidents } = await launchOnUnreadableIncident();
    store.logEvent({ kind: 'note' });
    expect(await readStoredIncidents()).toHaveLength(1);
  });
});

describe('with a file that opens after the timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('closes the late connection', async () => {
    const close = jest.fn();
    const openFile = () => delay(OPEN_TIMEOUT_MS + 1).then(() => ({ close }));
    const launch = launchIncidentStore({ driver: { ...createTestDatabaseDriver(), openFile } });
    await jest.advanceTimersByTimeAsync(OPEN_TIMEOUT_MS + 1);
    await launch;
    expect(close).toHaveBeenCalledTimes(1);
  });
});
