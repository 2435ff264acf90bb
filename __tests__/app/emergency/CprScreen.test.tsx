import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { BeatCounter } from '@/components/cpr/BeatCounter';

const BEAT_INTERVAL_MS = 546;
const COMPRESSIONS_DURATION_MS = 30 * BEAT_INTERVAL_MS;
const OPENING_BREATHS_DURATION_MS = 12_500;

function getCounter() {
  return within(screen.getByTestId('cpr-counter'));
}

async function openPrompter(params?, scenarios?) {
  const app = await renderApp({ scenarios });
  await openRoute('Cpr', params);
  return app;
}

/** Leaves the counter on the first compression, with the double-tap guard expired. */
async function startPrompter(scenarios?) {
  const app = await openPrompter(undefined, scenarios);
  await pressControl('Start CPR');
  await advanceTime(500);
  return app;
}

async function answerBreathingQuestion(answer) {
  await openRoute('NotResponding');
  await pressControl(answer);
  await advanceTime(500);
}

/** Moves the clock with no timer firing, as in the background, then runs timers for 1 s. */
async function skipMonotonicTime({ services }, durationMs) {
  services.clock.getMonotonicMs = () => performance.now() + durationMs;
  await advanceTime(1000);
}

async function stopPrompter() {
  await pressControl('Stop');
  await pressControl('Tap again to stop');
}

async function countEvents({ connection }, kind) {
  return (await connection.execute('SELECT id FROM events WHERE kind = ?', [kind])).length;
}

async function renderAppWithHandsOnlyDefault() {
  await renderApp();
  await openRoute('Settings');
  await pressControl('Hands-only', 'radio');
  await pressControl('Back');
}

describe('Not responding?', () => {
  it('starts with 5 breaths for someone from the water', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    expect(getCounter().getByText('5 breaths')).toBeOnTheScreen();
  });

  it('continues from the opening breaths into compressions', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    await advanceTime(OPENING_BREATHS_DURATION_MS);
    expect(getCounter().getByText('Push')).toBeOnTheScreen();
  });

  it('asks the age of someone from the water', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    expect(screen.getByRole('heading', { name: 'Adult, child or baby?' })).toBeOnTheScreen();
  });

  it('gives the breath cue for the age that was answered', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    await pressControl('Baby');
    expect(screen.getByText(/over their mouth and nose/)).toBeOnTheScreen();
  });

  it('skips the opening breaths on "Start compressions"', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    await pressControl('Start compressions');
    expect(getCounter().getByText('Push')).toBeOnTheScreen();
  });

  it('changes to hands-only for a rescuer who cannot give breaths', async () => {
    await renderApp();
    await answerBreathingQuestion('No: from the water, or a child');
    await pressControl('I can’t give breaths');
    expect(screen.getByRole('radio', { name: 'Hands-only' })).toBeChecked();
  });

  it('starts with compressions for an adult who collapsed', async () => {
    await renderApp();
    await answerBreathingQuestion('No: an adult collapsed');
    expect(getCounter().getByText('Push')).toBeOnTheScreen();
  });

  it('starts in 30:2 when the default is hands-only', async () => {
    await renderAppWithHandsOnlyDefault();
    await answerBreathingQuestion('No: an adult collapsed');
    expect(screen.getByRole('radio', { name: '30:2' })).toBeChecked();
  });

  it('opens the recovery position for someone who is breathing', async () => {
    await renderApp();
    await answerBreathingQuestion('Yes');
    expect(screen.getByRole('heading', { name: 'Recovery position' })).toBeOnTheScreen();
  });
});

describe('options', () => {
  it('starts with the mode chosen in Settings', async () => {
    await renderAppWithHandsOnlyDefault();
    await openRoute('Cpr');
    expect(screen.getByRole('radio', { name: 'Hands-only' })).toBeChecked();
  });

  it('overrides a hands-only default for a card that requires breaths', async () => {
    await renderAppWithHandsOnlyDefault();
    await openRoute('Cpr', { requiresBreaths: true });
    expect(screen.getByRole('radio', { name: '30:2' })).toBeChecked();
  });

  it('changes the depth cue with the age', async () => {
    await startPrompter();
    await pressControl('Baby', 'radio');
    expect(screen.getByText(/4 cm/)).toBeOnTheScreen();
  });

  it('offers opening breaths when a child is chosen', async () => {
    await openPrompter();
    await pressControl('Child', 'radio');
    expect(screen.getByRole('button', { name: 'Start with 5 breaths' })).toBeOnTheScreen();
  });

  it('plays the loop of the new rate after a change', async () => {
    const { services } = await startPrompter();
    await pressControl('Increase rate');
    expect(services.metronome.getTrackName()).toBe('cycle-115');
  });
});

describe('session', () => {
  it('ignores a second start while it runs', async () => {
    const app = await openPrompter();
    await pressControl('Start CPR');
    await openRoute('NotResponding');
    await pressControl('No: an adult collapsed');
    expect(await countEvents(app, 'cpr_start')).toBe(1);
  });

  it('shows the elapsed time and the cycle after a minute in the background', async () => {
    const app = await startPrompter();
    await skipMonotonicTime(app, 71_000);
    expect(screen.getByLabelText('Elapsed: 1:12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cycle: 4')).toBeOnTheScreen();
  });

  it('keeps counting in a banner on another screen', async () => {
    await startPrompter();
    await openRoute('CallScript');
    await advanceTime(6 * BEAT_INTERVAL_MS);
    expect(within(screen.getByTestId('cpr-banner')).getByText('7')).toBeOnTheScreen();
  });

  it('returns to the prompter from the banner', async () => {
    await startPrompter();
    await pressControl('Back');
    await pressControl('CPR is running. Open the prompter');
    expect(getCounter().getByText('Push')).toBeOnTheScreen();
  });

  it('keeps the beat after one tap on Stop', async () => {
    await startPrompter();
    await pressControl('Stop');
    await advanceTime(BEAT_INTERVAL_MS);
    expect(getCounter().getByText('2')).toBeOnTheScreen();
  });

  it('cancels a stop that is not confirmed', async () => {
    await startPrompter();
    await pressControl('Stop');
    await advanceTime(5000);
    expect(screen.queryByText('Tap again to stop')).toBeNull();
  });

  it('silences the metronome on the second tap on Stop', async () => {
    const { services } = await startPrompter();
    await stopPrompter();
    expect(services.metronome.getTrackName()).toBeNull();
  });

  it('keeps the screen on only while it runs', async () => {
    const { services } = await startPrompter();
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
    await stopPrompter();
    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
  });

  it('shows the swap cue after 2 minutes', async () => {
    const app = await startPrompter();
    await skipMonotonicTime(app, 120_000);
    expect(screen.getByText('Swap rescuer if you can')).toBeOnTheScreen();
  });

  it('re-renders only the counter on a beat', async () => {
    await startPrompter();
    // A component that renders gives each of its children a new props object.
    const listElements = (root) => root.findAll(() => true);
    const earlierProps = new Set(listElements(screen.UNSAFE_root).map(({ props }) => props));

    await advanceTime(100);

    const updatedElements = listElements(screen.UNSAFE_root).filter(
      ({ props }) => !earlierProps.has(props),
    );
    const counterElements = listElements(screen.UNSAFE_root.findByType(BeatCounter));
    expect(getCounter().getByText('2')).toBeOnTheScreen();
    expect(updatedElements.length).toBeGreaterThan(0);
    expect(updatedElements.every((element) => counterElements.includes(element))).toBe(true);
  });
});

describe('Shock given', () => {
  it('restarts the count', async () => {
    await startPrompter();
    await advanceTime(10 * BEAT_INTERVAL_MS);
    await pressControl('Shock given');
    expect(getCounter().getByText('1')).toBeOnTheScreen();
  });

  it('logs one shock after a double tap', async () => {
    const app = await startPrompter();
    await pressControl('Shock given');
    await pressControl('Shock given');
    expect(await countEvents(app, 'shock')).toBe(1);
  });

  it('ignores the second half of a double tap on Start', async () => {
    const app = await openPrompter();
    await pressControl('Start CPR');
    await pressControl('Shock given');
    expect(await countEvents(app, 'shock')).toBe(0);
  });

  it('can be undone', async () => {
    const app = await startPrompter();
    await pressControl('Shock given');
    await pressControl('Undo shock');
    expect(await countEvents(app, 'shock')).toBe(0);
  });
});

describe('outputs', () => {
  it('keeps the visual beat when the sound fails', async () => {
    await startPrompter({ sound: 'interrupted' });
    await advanceTime(4 * BEAT_INTERVAL_MS);
    expect(getCounter().getByText('5')).toBeOnTheScreen();
  });

  it('shows a warning for as long as the sound is interrupted', async () => {
    const app = await startPrompter({ sound: 'interrupted' });
    expect(screen.getByText('No sound: follow the count')).toBeOnTheScreen();
    await app.changeScenarios({ sound: 'works' });
    await advanceTime(3000);
    expect(screen.queryByText('No sound: follow the count')).toBeNull();
  });

  it('stops the metronome when the sound is turned off', async () => {
    const { services } = await startPrompter();
    await pressControl('Sound', 'switch');
    await advanceTime(3000);
    expect(services.metronome.getTrackName()).toBeNull();
  });

  it('stops vibrating when vibration is turned off', async () => {
    const { services } = await startPrompter();
    await pressControl('Vibrate', 'switch');
    await advanceTime(3000);
    expect(services.haptics.pulseTimesMs).toHaveLength(1);
  });

  it('speaks the breath cue', async () => {
    const { services } = await startPrompter();
    await advanceTime(COMPRESSIONS_DURATION_MS);
    expect(services.speech.getCurrentText()).toBe('Give 2 breaths');
  });

  it('announces each phase, and no beat, to a screen reader', async () => {
    await startPrompter();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await advanceTime(BEAT_INTERVAL_MS);
    await advanceTime(COMPRESSIONS_DURATION_MS);
    await advanceTime(5000);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Give 2 breaths'],
      ['Push'],
    ]);
  });

  it('asks for the camera only when the torch is turned on', async () => {
    const { services } = await renderApp();
    const requestPermission = jest.spyOn(services.torch, 'requestPermission');
    await answerBreathingQuestion('No: an adult collapsed');
    expect(requestPermission).not.toHaveBeenCalled();
    await pressControl('Torch', 'switch');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('flashes the torch on a beat', async () => {
    await startPrompter();
    await pressControl('Torch', 'switch');
    await advanceTime(100);
    expect(screen.getByTestId('torch-light')).toBeOnTheScreen();
    await advanceTime(200);
    expect(screen.queryByTestId('torch-light')).toBeNull();
  });

  it('offers the system settings when the camera is denied', async () => {
    await startPrompter({ torch: 'denied' });
    await pressControl('Torch', 'switch');
    expect(screen.getByRole('button', { name: 'Allow the camera in settings' })).toBeOnTheScreen();
  });

  it('hides the torch switch on a phone with no torch', async () => {
    await openPrompter(undefined, { torch: 'absent' });
    expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull();
  });
});
