// Says which sound file should be playing at a monotonic time, and at what position.
import {
  calculateCycleDurationMs,
  calculateOpeningStartMs,
  type CprRhythm,
  type CprTimeline,
} from './timeline';

export interface MetronomeTrack {
  /** The name of a WAV file in assets/sounds, without the extension. */
  name: string;
  durationMs: number;
  isLooped: boolean;
}

/** Holds a whole number of beats at every rate that is a multiple of 5. */
const HANDS_ONLY_LOOP_MS = 12_000;

// The opening track includes the first compression's click, so that the loop takes over in the
// silence after that click. It ends later than the handover, in case it plays ahead of the clock.
const OPENING_HANDOVER_MS = 100;
const OPENING_TAIL_MS = 350;

export function getLoopTrack(rhythm: CprRhythm): MetronomeTrack {
  return rhythm.mode === 'hands_only'
    ? { name: `hands-only-${rhythm.rate}`, durationMs: HANDS_ONLY_LOOP_MS, isLooped: true }
    : {
        name: `cycle-${rhythm.rate}`,
        durationMs: calculateCycleDurationMs(rhythm),
        isLooped: true,
      };
}

export function getPlaybackTarget(
  timeline: CprTimeline,
  nowMs: number,
): { track: MetronomeTrack; positionMs: number } {
  if (timeline.openingBreathCount > 0 && nowMs < timeline.anchorMs + OPENING_HANDOVER_MS) {
    const openingStartMs = calculateOpeningStartMs(timeline);
    const durationMs = timeline.anchorMs - openingStartMs + OPENING_TAIL_MS;
    return {
      track: { name: 'opening-breaths', durationMs, isLooped: false },
      positionMs: nowMs - openingStartMs,
    };
  }
  const track = getLoopTrack(timeline.rhythm);
  return { track, positionMs: (nowMs - timeline.anchorMs) % track.durationMs };
}
