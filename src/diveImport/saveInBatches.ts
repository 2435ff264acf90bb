// Saves many dives in short transactions, so that an incident event never waits long behind one.
import { yieldToEventLoop } from '@/src/async/yieldToEventLoop';
import type { Dive } from '@/src/dives/dive';

import {
  EMPTY_REPORT,
  type ImportReport,
  type ImportTarget,
  mergeReports,
  type SaveFailure,
} from './importReport';

const MAX_BATCH_DIVE_COUNT = 20;
const MAX_BATCH_SAMPLE_COUNT = 5_000;

interface SaveOutcome {
  report: ImportReport;
  /** The dives that a failure or `signal` left untried. */
  unsavedDives: Dive[];
  failure: SaveFailure | null;
}

export async function saveInBatches(
  dives: Dive[],
  target: ImportTarget,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (savedCount: number) => void },
): Promise<SaveOutcome> {
  let report = EMPTY_REPORT;
  let unsavedDives = dives;
  while (unsavedDives.length > 0) {
    onProgress(dives.length - unsavedDives.length);
    await yieldToEventLoop();
    if (signal.aborted) break;

    const batch = takeBatch(unsavedDives);
    const { report: batchReport, failure } = await target.saveDives(batch);
    if (failure) return { report, unsavedDives, failure };
    report = mergeReports(report, batchReport);
    unsavedDives = unsavedDives.slice(batch.length);
  }
  return { report, unsavedDives, failure: null };
}

function takeBatch(dives: Dive[]): Dive[] {
  const batch: Dive[] = [];
  let sampleCount = 0;
  for (const dive of dives) {
    batch.push(dive);
    sampleCount += dive.samples.length;
    if (batch.length === MAX_BATCH_DIVE_COUNT || sampleCount >= MAX_BATCH_SAMPLE_COUNT) break;
  }
  return batch;
}
