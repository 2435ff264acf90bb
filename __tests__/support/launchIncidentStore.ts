// Builds the storage stack on a database driver, as the app does at launch.
import { randomUUID } from 'node:crypto';

import { createSampleTime } from '@/dev/samples/sampleIncidents';
import { AppDatabase } from '@/src/storage/AppDatabase';
import { selectIncidents } from '@/src/storage/incidentRepository';
import { IncidentStore } from '@/src/storage/IncidentStore';
import { WriteQueue } from '@/src/storage/WriteQueue';

import { createTestDatabaseDriver } from './createTestDatabaseDriver';

export function waitForWrites() {
  return new Promise(setImmediate);
}

export async function launchIncidentStore({
  driver = createTestDatabaseDriver(),
  shouldLoad = true,
} = {}) {
  const clock = { minute: 0, getTimestamp: () => createSampleTime(clock.minute) };
  const database = new AppDatabase(driver);
  const writeQueue = new WriteQueue(database);
  const store = new IncidentStore(database, writeQueue, { clock, createUuid: randomUUID });
  if (shouldLoad) await store.loadIncidents();

  async function readStoredIncidents() {
    await waitForWrites();
    return database.read(selectIncidents);
  }
  const executeSql = (sql) => database.read((connection) => connection.execute(sql));
  return { driver, clock, database, writeQueue, store, readStoredIncidents, executeSql };
}
