import { startBeatScheduler } from '@/src/cpr/beatScheduler';
import { createTimeline } from '@/src/cpr/timeline';

const THIRTY_MINUTES_MS = 30 * 60_000;
const EVERY_RATE = Array.from({ length: 21 }, (_value, index) => 100 + index);

function recordBeats(mode, rate) {
  const timeline = createTimeline({ mode, rate, compressionCount: 30, breathCount: 2 }, 0, 0);
  const beats = [];
  const stopScheduler = startBeatScheduler(
    timeline,
    () => performance.now(),
    (beat) => beats.push({ ...beat, reportedAtMs: performance.now() }),
  );
  return { beats, stopScheduler };
}

/** Adds the values of `errorsMs`, in rotation, to the delay of each timer. */
function addTimerErrors(errorsMs) {
  const exactSetTimeout = setTimeout;
  let timerCount = 0;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs) => {
    return exactSetTimeout(callback, delayMs + errorsMs[timerCount++ % errorsMs.length]);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe.each([
  ['with_breaths', 5000],
  ['hands_only', 0],
])('in mode %s with every timer late', (mode, pauseMs) => {
  it.each(EVERY_RATE)('drifts under 10 ms in 30 minutes at rate %i', (rate) => {
    addTimerErrors([3, 8, 1, 6]);
    const { beats } = recordBeats(mode, rate);

    jest.advanceTimersByTime(THIRTY_MINUTES_MS);

    const driftsMs = beats
      .filter((beat) => beat.phase === 'compressions')
      .map((beat, index) => {
        const expectedMs = (index * 60_000) / rate + Math.floor(index / 30) * pauseMs;
        return Math.abs(beat.reportedAtMs - expectedMs);
      });
    expect(beats.at(-1).endMs).toBeGreaterThan(THIRTY_MINUTES_MS - 10);
    expect(Math.max(...driftsMs)).toBeLessThan(10);
  });
});

it('reports each beat once when timers fire early', () => {
  addTimerErrors([-2, 0]);
  const { beats } = recordBeats('with_breaths', 120);

  jest.advanceTimersByTime(1600);

  expect(beats.map((beat) => beat.count)).toEqual([1, 2, 3, 4]);
});

it('skips the beats that pass while timers are suspended', () => {
  addTimerErrors([62_000]);
  const { beats } = recordBeats('with_breaths', 120);

  jest.advanceTimersByTime(62_500);

  expect(beats).toMatchObject([{ count: 1 }, { count: 6, cycleNumber: 4 }]);
});

it('reports nothing after it is stopped', () => {
  const { beats, stopScheduler } = recordBeats('with_breaths', 120);

  stopScheduler();
  jest.advanceTimersByTime(5000);

  expect(beats).toHaveLength(1);
});
