// Keeps the natively looped sound in step with the timeline, and restarts it after an interruption.
import type { Metronome } from '@/src/services/Metronome';

import { startBeatScheduler } from './beatScheduler';
import type { CprTimeline } from './timeline';
import { getPlaybackTarget, type MetronomeTrack } from './tracks';

/** The position is checked this long after each beat, so that a seek falls between two clicks. */
const CHECK_DELAY_MS = 160;
const MAX_LAG_MS = 60;
/** A player needs time to load and seek. Until then its position means nothing. */
const SETTLING_TIME_MS = 1000;
const MAX_SEEK_LATENCY_MS = 500;

/** Positive when the sound is behind. Positions on either side of the loop point are close. */
function calculateLagMs(expectedMs: number, actualMs: number, durationMs: number): number {
  const differenceMs = expectedMs - actualMs;
  return differenceMs - Math.round(differenceMs / durationMs) * durationMs;
}

/** Starts the sound of `timeline`. The returned function stops it. */
export function startAudioSynchronizer(
  metronome: Metronome,
  timeline: CprTimeline,
  getNowMs: () => number,
  onFailureChange: (isFailing: boolean) => void,
): () => void {
  let requestedTrackName: string | null = null;
  let requestedAtMs = 0;
  let isAfterCorrection = false;
  let seekLatencyMs = 0;
  let isStopped = false;
  let checkTimer: ReturnType<typeof setTimeout>;

  function requestPlayback(track: MetronomeTrack, positionMs: number): void {
    requestedTrackName = track.name;
    requestedAtMs = getNowMs();
    isAfterCorrection = false;
    metronome.play(track, (positionMs + seekLatencyMs) % track.durationMs).catch(() => {
      if (!isStopped) onFailureChange(true);
    });
  }

  function synchronizePlayback(): void {
    const nowMs = getNowMs();
    const { track, positionMs } = getPlaybackTarget(timeline, nowMs);
    if (track.name !== requestedTrackName) return requestPlayback(track, positionMs);
    if (nowMs - requestedAtMs < SETTLING_TIME_MS) return;

    const actualPositionMs = metronome.getPositionMs();
    onFailureChange(actualPositionMs === null);
    if (actualPositionMs === null) return requestPlayback(track, positionMs);

    const lagMs = calculateLagMs(positionMs, actualPositionMs, track.durationMs);
    // The lag left by a correction is the player's seek latency, so the next aims that far ahead.
    // The lag after a start is no such measure, because it includes loading the file.
    if (isAfterCorrection) {
      seekLatencyMs = Math.min(Math.max(seekLatencyMs + lagMs, 0), MAX_SEEK_LATENCY_MS);
    }
    const needsCorrection = Math.abs(lagMs) > MAX_LAG_MS;
    if (needsCorrection) requestPlayback(track, positionMs);
    isAfterCorrection = needsCorrection;
  }

  synchronizePlayback();
  const stopScheduler = startBeatScheduler(timeline, getNowMs, () => {
    clearTimeout(checkTimer);
    checkTimer = setTimeout(synchronizePlayback, CHECK_DELAY_MS);
  });
  // Behind the dialler Android suspends timers but delivers events, so this starts the loop when
  // the opening breaths end.
  const unsubscribe = metronome.subscribeToTrackEnd(synchronizePlayback);

  return () => {
    isStopped = true;
    stopScheduler();
    clearTimeout(checkTimer);
    unsubscribe();
    metronome.stop();
    onFailureChange(false);
  };
}
