// Maps a monotonic time to a beat. Nothing is counted, so a late timer cannot cause drift.

export type CprMode = 'with_breaths' | 'hands_only';

export type CprPhase = 'opening_breaths' | 'compressions' | 'breaths';

export interface CprRhythm {
  mode: CprMode;
  /** Compressions per minute. */
  rate: number;
  compressionCount: number;
  breathCount: number;
}

export interface CprTimeline {
  rhythm: CprRhythm;
  /** The number of breaths that precede `anchorMs`. */
  openingBreathCount: number;
  /** The monotonic time of the first compression of cycle `anchorCycleNumber`. */
  anchorMs: number;
  anchorCycleNumber: number;
}

/** One compression or one breath. */
export interface CprBeat {
  phase: CprPhase;
  /** From 1 to `totalCount`. */
  count: number;
  totalCount: number;
  cycleNumber: number;
  startMs: number;
  endMs: number;
}

const BREATH_PAUSE_MS = 5000;

function calculateBeatIntervalMs(rate: number): number {
  return 60_000 / rate;
}

function calculateBreathIntervalMs(rhythm: CprRhythm): number {
  return BREATH_PAUSE_MS / rhythm.breathCount;
}

function calculateCompressionsDurationMs(rhythm: CprRhythm): number {
  return rhythm.compressionCount * calculateBeatIntervalMs(rhythm.rate);
}

export function calculateCycleDurationMs(rhythm: CprRhythm): number {
  const pauseMs = rhythm.mode === 'with_breaths' ? BREATH_PAUSE_MS : 0;
  return calculateCompressionsDurationMs(rhythm) + pauseMs;
}

export function calculateOpeningStartMs(timeline: CprTimeline): number {
  const { anchorMs, openingBreathCount, rhythm } = timeline;
  return anchorMs - openingBreathCount * calculateBreathIntervalMs(rhythm);
}

export function createTimeline(
  rhythm: CprRhythm,
  openingBreathCount: number,
  nowMs: number,
): CprTimeline {
  const anchorMs = nowMs + openingBreathCount * calculateBreathIntervalMs(rhythm);
  return { rhythm, openingBreathCount, anchorMs, anchorCycleNumber: 1 };
}

function locateBeatInPhase(
  phaseStartMs: number,
  intervalMs: number,
  totalCount: number,
  nowMs: number,
): Omit<CprBeat, 'phase' | 'cycleNumber'> {
  const unboundedIndex = Math.floor((nowMs - phaseStartMs) / intervalMs);
  // Floating-point rounding can put nowMs just outside the phase.
  const beatIndex = Math.min(Math.max(unboundedIndex, 0), totalCount - 1);
  const startMs = phaseStartMs + beatIndex * intervalMs;
  return { count: beatIndex + 1, totalCount, startMs, endMs: startMs + intervalMs };
}

export function getBeatAt(timeline: CprTimeline, nowMs: number): CprBeat {
  const { rhythm, openingBreathCount, anchorMs, anchorCycleNumber } = timeline;
  const breathIntervalMs = calculateBreathIntervalMs(rhythm);

  if (openingBreathCount > 0 && nowMs < anchorMs) {
    const openingStartMs = calculateOpeningStartMs(timeline);
    const beat = locateBeatInPhase(openingStartMs, breathIntervalMs, openingBreathCount, nowMs);
    return { ...beat, phase: 'opening_breaths', cycleNumber: anchorCycleNumber };
  }

  const cycleDurationMs = calculateCycleDurationMs(rhythm);
  const cycleIndex = Math.max(0, Math.floor((nowMs - anchorMs) / cycleDurationMs));
  const cycleNumber = anchorCycleNumber + cycleIndex;
  const cycleStartMs = anchorMs + cycleIndex * cycleDurationMs;
  const pauseStartMs = cycleStartMs + calculateCompressionsDurationMs(rhythm);

  if (rhythm.mode === 'with_breaths' && nowMs >= pauseStartMs) {
    const beat = locateBeatInPhase(pauseStartMs, breathIntervalMs, rhythm.breathCount, nowMs);
    return { ...beat, phase: 'breaths', cycleNumber };
  }

  const beatIntervalMs = calculateBeatIntervalMs(rhythm.rate);
  const beat = locateBeatInPhase(cycleStartMs, beatIntervalMs, rhythm.compressionCount, nowMs);
  return { ...beat, phase: 'compressions', cycleNumber };
}

/** Starts a cycle at `nowMs`: after a shock, or to cut the breaths short. */
export function restartCompressions(timeline: CprTimeline, nowMs: number): CprTimeline {
  const { phase, cycleNumber } = getBeatAt(timeline, nowMs);
  const anchorCycleNumber = phase === 'opening_breaths' ? cycleNumber : cycleNumber + 1;
  return { rhythm: timeline.rhythm, openingBreathCount: 0, anchorMs: nowMs, anchorCycleNumber };
}

/** Applies `rhythm` from `nowMs` without losing the count. Hands-only ends any breaths at once. */
export function changeRhythm(timeline: CprTimeline, rhythm: CprRhythm, nowMs: number): CprTimeline {
  const beat = getBeatAt(timeline, nowMs);
  if (beat.phase !== 'compressions' && rhythm.mode === 'hands_only') {
    return { ...restartCompressions(timeline, nowMs), rhythm };
  }
  if (beat.phase === 'opening_breaths') return { ...timeline, rhythm };

  const elapsedBeatCount = beat.count - 1 + (nowMs - beat.startMs) / (beat.endMs - beat.startMs);
  const cycleOffsetMs =
    beat.phase === 'compressions'
      ? elapsedBeatCount * calculateBeatIntervalMs(rhythm.rate)
      : calculateCompressionsDurationMs(rhythm) +
        elapsedBeatCount * calculateBreathIntervalMs(rhythm);
  return {
    rhythm,
    openingBreathCount: 0,
    anchorMs: nowMs - cycleOffsetMs,
    anchorCycleNumber: beat.cycleNumber,
  };
}
