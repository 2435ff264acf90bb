// An import target on real SQLite, and short dives to import into it.
import { randomUUID } from 'node:crypto';

import { createTestDatabaseDriver } from '@/__tests__/support/createTestDatabaseDriver';
import { createLongLog } from '@/dev/samples/dives/sampleDives';
import { AppDatabase } from '@/src/storage/AppDatabase';
import { createImportTarget } from '@/src/storage/createImportTarget';

export const FIXTURE_DATE = new Date(2027, 0, 9, 15);

export function createTestTarget() {
  const database = new AppDatabase(createTestDatabaseDriver());
  const target = createImportTarget(database, { incidentId: null, createUuid: randomUUID });
  const listStoredStarts = async () =>
    (await target.listStoredDives()).map(({ startAt }) => startAt);
  return { database, target, listStoredStarts };
}

/** Oldest first, with 40 samples each. */
export function createShortDives(diveCount) {
  return createLongLog(FIXTURE_DATE, diveCount).map((dive) => ({
    ...dive,
    samples: dive.samples.slice(0, 40),
  }));
}
