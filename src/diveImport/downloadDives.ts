// Downloads dives from a connected computer and saves each one as soon as it is complete.
import {
  type DiveComputerErrorCode,
  getErrorCode,
  hasErrorCode,
} from '@/src/shearwater/DiveComputerError';
import type { ManifestEntry } from '@/src/shearwater/manifest';
import type { ShearwaterSession } from '@/src/shearwater/session';

import { DiveFileError } from './DiveFileError';
import {
  EMPTY_REPORT,
  type ImportReport,
  type ImportTarget,
  mergeReports,
  type SaveFailure,
} from './importReport';
import { parseDiveFile } from './parseDiveFile';

export interface DownloadOutcome {
  report: ImportReport;
  /** The chosen dives that were neither saved nor skipped. */
  missingEntries: ManifestEntry[];
  /** The last reason for a missing dive; null if none is missing. */
  failure: DiveComputerErrorCode | SaveFailure | null;
}

export async function downloadDives(
  session: ShearwaterSession,
  entries: ManifestEntry[],
  target: ImportTarget,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (entryIndex: number) => void },
): Promise<DownloadOutcome> {
  const missingEntries = new Set(entries);
  let report = EMPTY_REPORT;
  let failure: DownloadOutcome['failure'] = null;
  for (const [entryIndex, entry] of entries.entries()) {
    onProgress(entryIndex);
    try {
      const saveResult = await saveLog(await session.downloadLog(entry), entry, target);
      if (saveResult.failure) {
        failure = saveResult.failure;
        break;
      }
      report = mergeReports(report, saveResult.report);
      missingEntries.delete(entry);
    } catch (error) {
      failure = signal.aborted ? 'cancelled' : getErrorCode(error);
      // These two concern one dive. An old manifest entry can outlive its data, for example.
      if (!hasErrorCode(error, 'refused', 'invalid_response')) break;
    }
  }
  return { report, missingEntries: [...missingEntries], failure };
}

async function saveLog(
  log: Uint8Array,
  { startAt }: ManifestEntry,
  target: ImportTarget,
): ReturnType<ImportTarget['saveDives']> {
  try {
    const parsedDives = [...parseDiveFile(log, '')].filter((item) => item.kind === 'dive');
    return await target.saveDives(
      parsedDives.map(({ dive }) => ({ ...dive, source: 'bluetooth' })),
    );
  } catch (error) {
    if (!(error instanceof DiveFileError)) throw error;
    const reason = error.reason === 'no_samples' ? 'no_profile' : 'unreadable_log';
    return { report: { ...EMPTY_REPORT, skippedDives: [{ reason, startAt }] }, failure: null };
  }
}
