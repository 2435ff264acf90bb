import { createFakeHaptics } from '@/dev/stand-ins/createFakeHaptics';
import { createFakeKeepAwake } from '@/dev/stand-ins/createFakeKeepAwake';
import { createFakeMetronome } from '@/dev/stand-ins/createFakeMetronome';
import { createFakeSpeech } from '@/dev/stand-ins/createFakeSpeech';
import { CprPrompter } from '@/src/cpr/CprPrompter';

const BEAT_INTERVAL_MS = 546;
const OPENING_BREATHS_DURATION_MS = 12_500;
const OPTIONS = {
  age: 'adult',
  mode: 'with_breaths',
  rate: null,
  isSoundOn: true,
  isTorchOn: false,
  isVibrationOn: true,
};

function startPrompter({ withOpeningBreaths = false } = {}) {
  const services = {
    clock: { getMonotonicMs: () => performance.now() },
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    metronome: createFakeMetronome(),
    speech: createFakeSpeech(),
  };
  const eventKinds = [];
  const prompter = new CprPrompter(services, ({ kind }) => eventKinds.push(kind));
  prompter.startSession(OPTIONS, withOpeningBreaths);
  return { ...services, prompter, eventKinds };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('continues from the opening breaths into compressions', () => {
  const { prompter } = startPrompter({ withOpeningBreaths: true });
  jest.advanceTimersByTime(OPENING_BREATHS_DURATION_MS);
  expect(prompter.beat.getState()).toMatchObject({ phase: 'compressions', count: 1 });
});

it('ignores a second start while it runs', () => {
  const { prompter, eventKinds } = startPrompter();
  prompter.startSession(OPTIONS, false);
  expect(eventKinds).toEqual(['cpr_start']);
});

it('keeps the screen on while it runs', () => {
  expect(startPrompter().keepAwake.isScreenKeptOn()).toBe(true);
});

it('releases its screen lock when it stops', () => {
  const { prompter, keepAwake } = startPrompter();
  prompter.stopSession();
  expect(keepAwake.isScreenKeptOn()).toBe(false);
});

it('speaks the breath cue', () => {
  const { speech } = startPrompter();
  jest.advanceTimersByTime(30 * BEAT_INTERVAL_MS);
  expect(speech.getCurrentText()).toBe('Give 2 breaths');
});

it('speaks the swap cue after 2 minutes', () => {
  const { speech } = startPrompter();
  jest.advanceTimersByTime(120_000 + BEAT_INTERVAL_MS);
  expect(speech.getCurrentText()).toBe('Swap rescuer if you can');
});

describe('recordShock', () => {
  it('restarts the count', () => {
    const { prompter } = startPrompter();
    jest.advanceTimersByTime(10 * BEAT_INTERVAL_MS);
    prompter.recordShock();
    expect(prompter.beat.getState().count).toBe(1);
  });

  it('logs one shock after a double tap', () => {
    const { prompter, eventKinds } = startPrompter();
    prompter.recordShock();
    prompter.recordShock();
    expect(eventKinds).toEqual(['cpr_start', 'shock']);
  });
});
