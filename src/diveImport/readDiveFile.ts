// Reads and parses one picked file without blocking the JavaScript thread.
import { yieldToEventLoop } from '@/src/async/yieldToEventLoop';
import type { PickedFile } from '@/src/services/FilePicker';

import { DiveFileError } from './DiveFileError';
import type { ImportReport } from './importReport';
import { assertFileSize } from './limits';
import type { ParsedDive, SkippedDive } from './normalizeDive';
import { parseDiveFileInSteps } from './parseDiveFile';

// A React Native timer fires on the next frame, so pausing after every step would waste most of the time.
const TIME_SLICE_MS = 40;

interface ReadOptions {
  signal: AbortSignal;
  getMonotonicMs: () => number;
  onProgress: (fraction: number, diveCount: number) => void;
}

interface FileContents {
  dives: ParsedDive[];
  /** The skipped dives, or the rejection of the file. */
  report: Partial<ImportReport>;
}

/** Returns no dives for a rejected file, or once `signal` aborts. */
export async function readDiveFile(file: PickedFile, options: ReadOptions): Promise<FileContents> {
  try {
    assertFileSize(file.sizeBytes);
    return await parseInTimeSlices(await file.readBytes(), file.name, options);
  } catch (error) {
    const reason = error instanceof DiveFileError ? error.reason : 'inaccessible';
    return { dives: [], report: { rejectedFiles: [{ name: file.name, reason }] } };
  }
}

async function parseInTimeSlices(
  bytes: Uint8Array,
  fileName: string,
  { signal, getMonotonicMs, onProgress }: ReadOptions,
): Promise<FileContents> {
  const dives: ParsedDive[] = [];
  const skippedDives: SkippedDive[] = [];
  let fraction = 0;
  // The first step decodes the whole file. A pause before and after gives it a turn of its own.
  await yieldToEventLoop();
  let sliceEndMs = -Infinity;
  for (const step of parseDiveFileInSteps(bytes, fileName)) {
    if (step.kind === 'dive') dives.push(step);
    else if (step.kind === 'skipped') skippedDives.push(step);
    else fraction = step.fraction;

    if (getMonotonicMs() >= sliceEndMs) {
      onProgress(fraction, dives.length);
      await yieldToEventLoop();
      sliceEndMs = getMonotonicMs() + TIME_SLICE_MS;
    }
    if (signal.aborted) return { dives: [], report: {} };
  }
  return { dives, report: { skippedDives } };
}
