// Metronome stand-in for tests: a silent player whose position follows the monotonic clock.
import { createScenario, type Scenario } from '@/dev/scenario';
import type { MetronomeTrack } from '@/src/cpr/tracks';
import type { Metronome } from '@/src/services/Metronome';

/** While `interrupted`, as during a phone call on iOS, playback is paused and `play` rejects. */
const SOUND_STATES = ['works', 'interrupted'] as const;

interface FakeMetronome extends Metronome {
  scenarios: [Scenario<(typeof SOUND_STATES)[number]>];
  getTrackName: () => string | null;
  emitTrackEnd: () => void;
}

/** `latencyMs` is the delay before each `play` takes effect. A `speed` of 1 is exact. */
export function createFakeMetronome({ latencyMs = 0, speed = 1 } = {}): FakeMetronome {
  const soundState = createScenario('sound', SOUND_STATES);
  const trackEndListeners = new Set<() => void>();
  let playback: { track: MetronomeTrack; startPositionMs: number; startedAtMs: number } | null =
    null;

  function stop(): void {
    playback = null;
  }
  soundState.subscribe(stop);

  return {
    scenarios: [soundState],
    getTrackName: () => playback?.track.name ?? null,
    emitTrackEnd: () => trackEndListeners.forEach((listener) => listener()),
    preload: () => undefined,
    async play(track, positionMs) {
      if (soundState.getState() === 'interrupted') throw new Error('Simulated audio interruption');
      playback = { track, startPositionMs: positionMs, startedAtMs: performance.now() + latencyMs };
    },
    getPositionMs() {
      if (!playback) return null;
      const playedMs = Math.max(0, performance.now() - playback.startedAtMs) * speed;
      return (playback.startPositionMs + playedMs) % playback.track.durationMs;
    },
    stop,
    subscribeToTrackEnd(listener) {
      trackEndListeners.add(listener);
      return () => void trackEndListeners.delete(listener);
    },
  };
}
