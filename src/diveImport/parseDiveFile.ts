// Parses a dive file of any supported format, one dive at a time.
import { DiveFileError, type RejectionReason } from './DiveFileError';
import { normalizeDive, type ParsedDive, type SkippedDive, type SkipReason } from './normalizeDive';
import type { ParseProgress } from './rawDive';
import { readRawDives } from './readRawDives';

export { DiveFileError };

// The first entry that applies is the cause given for a file with no usable dive.
const REJECTIONS_BY_SKIP_REASON: [SkipReason, RejectionReason][] = [
  ['unreadable_date', 'no_dates'],
  ['invalid_gas', 'invalid_gas'],
  ['too_long', 'too_long'],
  ['planned', 'only_plans'],
];

/**
 * Yields the dives in file order. A rejected file throws DiveFileError, which can happen after some
 * dives, so store none before the end. `fileName` only helps to read a Shearwater date.
 */
export function* parseDiveFile(
  bytes: Uint8Array,
  fileName: string,
): Generator<ParsedDive | SkippedDive, void> {
  for (const step of parseDiveFileInSteps(bytes, fileName)) {
    if (step.kind !== 'progress') yield step;
  }
}

/** As parseDiveFile, but also yields progress at short intervals, even within a long dive. */
export function* parseDiveFileInSteps(
  bytes: Uint8Array,
  fileName: string,
): Generator<ParsedDive | SkippedDive | ParseProgress, void> {
  const skipReasons = new Set<SkipReason>();
  let hasDive = false;
  for (const rawStep of readRawDives(bytes, fileName)) {
    const step = 'kind' in rawStep ? rawStep : normalizeDive(rawStep);
    if (step.kind === 'dive') hasDive = true;
    if (step.kind === 'skipped') skipReasons.add(step.reason);
    yield step;
  }
  if (!hasDive) throw createNoDivesError(skipReasons);
}

function createNoDivesError(skipReasons: Set<SkipReason>): DiveFileError {
  const message = `The file has no usable dive; skipReasons=[${[...skipReasons].join(', ')}]`;
  const rejection = REJECTIONS_BY_SKIP_REASON.find(([skipReason]) => skipReasons.has(skipReason));
  return new DiveFileError(rejection?.[1] ?? 'no_samples', message);
}
