// Connects an import to the dive tables of the phone owner's log or of one incident.
import {
  EMPTY_REPORT,
  type ImportReport,
  type ImportTarget,
  mergeReports,
} from '@/src/diveImport/importReport';
import type { Dive } from '@/src/dives/dive';
import type { SqlConnection } from '@/src/services/DatabaseDriver';

import type { AppDatabase } from './AppDatabase';
import {
  deleteDives,
  type DiveDestination,
  insertDives,
  selectDiveTimeSpans,
} from './diveRepository';
import { isStorageFullError } from './isStorageFullError';

export function createImportTarget(
  database: AppDatabase,
  destination: DiveDestination,
): ImportTarget {
  return {
    isIncident: destination.incidentId !== null,
    async saveDives(dives) {
      try {
        const report = await database.write((connection) =>
          insertAndReport(connection, dives, destination),
        );
        return { report, failure: null };
      } catch (error) {
        return {
          report: EMPTY_REPORT,
          failure: isStorageFullError(error) ? 'storage_full' : 'save_failed',
        };
      }
    },
    removeDives(dives) {
      const diveIds = dives.map(({ id }) => id);
      return database.write((connection) => deleteDives(connection, diveIds));
    },
    listStoredDives: () =>
      database
        .read((connection) => selectDiveTimeSpans(connection, destination.incidentId))
        .catch(() => []),
  };
}

async function insertAndReport(
  connection: SqlConnection,
  dives: Dive[],
  destination: DiveDestination,
): Promise<ImportReport> {
  let report = EMPTY_REPORT;
  for (const dive of dives) {
    const { diveIds, conflicts } = await insertDives(connection, [dive], destination);
    report = mergeReports(report, {
      importedDives: diveIds.map((id) => ({ ...dive, id })),
      skippedDives: conflicts.map(({ reason }) => ({ reason, startAt: dive.startAt })),
    });
  }
  return report;
}
