// Plays the CPR sound files, one at a time. A looped track repeats without JavaScript.
import type { MetronomeTrack } from '@/src/cpr/tracks';

export interface Metronome {
  /** Prepares `track`, so that a later `play` starts at once. Never throws. */
  preload(track: MetronomeTrack): void;
  /** Plays `track` from `positionMs` in place of any other. Rejects if the system refuses. */
  play(track: MetronomeTrack, positionMs: number): Promise<void>;
  /** Returns null while no track is playing: stopped, still loading or interrupted. */
  getPositionMs(): number | null;
  stop(): void;
  /** Calls `listener` when a track that is not looped ends. Returns the unsubscribe function. */
  subscribeToTrackEnd(listener: () => void): () => void;
}
