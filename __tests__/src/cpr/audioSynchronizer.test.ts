import { selectScenarios } from '@/dev/scenario';
import { createFakeMetronome } from '@/dev/stand-ins/createFakeMetronome';
import { startAudioSynchronizer } from '@/src/cpr/audioSynchronizer';
import { createRhythm } from '@/src/cpr/rhythm';
import { createTimeline } from '@/src/cpr/timeline';
import { getPlaybackTarget } from '@/src/cpr/tracks';

function startSound({ openingBreathCount = 0, ...playerOptions } = {}) {
  const metronome = createFakeMetronome(playerOptions);
  jest.spyOn(metronome, 'play');
  const timeline = createTimeline(
    createRhythm('adult', 'with_breaths', 110),
    openingBreathCount,
    0,
  );
  const onFailureChange = jest.fn();
  const stopSound = startAudioSynchronizer(
    metronome,
    timeline,
    () => performance.now(),
    onFailureChange,
  );
  const getLagMs = () =>
    getPlaybackTarget(timeline, performance.now()).positionMs - metronome.getPositionMs();
  return { metronome, onFailureChange, stopSound, getLagMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('never seeks a player that keeps time', () => {
  const { metronome } = startSound({ latencyMs: 30 });
  jest.advanceTimersByTime(30 * 60_000);
  expect(metronome.play).toHaveBeenCalledTimes(1);
});

it.each([0.998, 1.002])('keeps a player of speed %f within 70 ms of the count', (speed) => {
  const { getLagMs } = startSound({ speed });
  jest.advanceTimersByTime(30 * 60_000);
  expect(Math.abs(getLagMs())).toBeLessThan(70);
});

it('cancels the latency of a slow player with two corrections', () => {
  const { metronome, getLagMs } = startSound({ latencyMs: 250 });
  jest.advanceTimersByTime(60_000);
  expect(getLagMs()).toBeCloseTo(0);
  expect(metronome.play).toHaveBeenCalledTimes(3);
});

it('changes from the opening breaths to the loop', () => {
  const { metronome } = startSound({ openingBreathCount: 5 });
  jest.advanceTimersByTime(12_800);
  expect(metronome.play.mock.calls.map(([track]) => track.name)).toEqual([
    'opening-breaths',
    'cycle-110',
  ]);
});

it('starts the loop after the opening breaths while timers are suspended', () => {
  const { metronome } = startSound({ openingBreathCount: 5 });
  jest.clearAllTimers();
  jest.advanceTimersByTime(12_850);

  metronome.emitTrackEnd();

  expect(metronome.getTrackName()).toBe('cycle-110');
});

it('reports a failure while the sound is interrupted', async () => {
  const { metronome, onFailureChange } = startSound();
  selectScenarios({ metronome }, { sound: 'interrupted' });
  await jest.advanceTimersByTimeAsync(2000);
  expect(onFailureChange).toHaveBeenLastCalledWith(true);
});

it('resumes in step with the count after an interruption', async () => {
  const { metronome, getLagMs } = startSound();
  selectScenarios({ metronome }, { sound: 'interrupted' });
  await jest.advanceTimersByTimeAsync(47_000);

  selectScenarios({ metronome }, { sound: 'works' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(getLagMs()).toBeCloseTo(0);
});

it('stays silent after it is stopped', () => {
  const { metronome, stopSound } = startSound();
  stopSound();
  jest.advanceTimersByTime(5000);
  expect(metronome.getTrackName()).toBeNull();
});
