// What an import did with each dive and file, and the storage that it writes to.
import type { Dive, DiveTimeSpan } from '@/src/dives/dive';

import type { RejectionReason } from './DiveFileError';
import type { SkipReason } from './normalizeDive';

export type ImportSkipReason = SkipReason | 'duplicate' | 'overlap' | 'unreadable_log';

export type SaveFailure = 'storage_full' | 'save_failed';

export type ImportedDive = Dive & { id: string };

export interface ImportSkip {
  reason: ImportSkipReason;
  startAt: string | null;
}

export interface RejectedFile {
  name: string;
  reason: RejectionReason | 'inaccessible';
}

export interface ImportReport {
  importedDives: ImportedDive[];
  skippedDives: ImportSkip[];
  rejectedFiles: RejectedFile[];
}

/** The phone owner's log, or the dives of one incident. */
export interface ImportTarget {
  isIncident: boolean;
  /** One transaction, which skips duplicates and overlaps. On a failure the report is empty. */
  saveDives(dives: Dive[]): Promise<{ report: ImportReport; failure: SaveFailure | null }>;
  removeDives(dives: ImportedDive[]): Promise<void>;
  /** Empty if storage cannot be read; `saveDives` still skips duplicates. */
  listStoredDives(): Promise<DiveTimeSpan[]>;
}

export const EMPTY_REPORT: ImportReport = {
  importedDives: [],
  skippedDives: [],
  rejectedFiles: [],
};

export function mergeReports(report: ImportReport, addition: Partial<ImportReport>): ImportReport {
  return {
    importedDives: report.importedDives.concat(addition.importedDives ?? []),
    skippedDives: report.skippedDives.concat(addition.skippedDives ?? []),
    rejectedFiles: report.rejectedFiles.concat(addition.rejectedFiles ?? []),
  };
}
