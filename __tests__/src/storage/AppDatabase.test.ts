import { createUnusableDatabaseFiles } from '@/__tests__/support/createUnusableDatabaseFiles';
import { createTestDatabaseDriver } from '@/__tests__/support/createTestDatabaseDriver';
import { launchIncidentStore, waitForWrites } from '@/__tests__/support/launchIncidentStore';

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
    await database.deleteAllData();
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
  await database.deleteAllData();
  expect(Buffer.from(await driver.exportFileBytes()).includes('private note')).toBe(false);
});

it('saves again after all data is deleted', async () => {
  const { store, database, driver } = await launchIncidentStore();
  await database.deleteAllData();
  store.logEvent({ kind: 'note' });
  await waitForWrites();
  expect((await launchIncidentStore({ driver })).store.getOpenIncident()).not.toBeNull();
});
