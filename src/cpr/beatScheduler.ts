// Reports each beat as it starts. Every delay is recalculated from the clock, never accumulated.
import { getBeatAt, type CprBeat, type CprTimeline } from './timeline';

/** Reports the current beat at once. Beats missed while timers are suspended are skipped. */
export function startBeatScheduler(
  timeline: CprTimeline,
  getNowMs: () => number,
  onBeat: (beat: CprBeat) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let reportedStartMs: number | null = null;

  function reportCurrentBeat(): void {
    const nowMs = getNowMs();
    const beat = getBeatAt(timeline, nowMs);
    timer = setTimeout(reportCurrentBeat, Math.max(1, Math.ceil(beat.endMs - nowMs)));
    // A timer that fires early finds the beat that was already reported.
    if (beat.startMs === reportedStartMs) return;
    reportedStartMs = beat.startMs;
    onBeat(beat);
  }

  reportCurrentBeat();
  return () => clearTimeout(timer);
}
