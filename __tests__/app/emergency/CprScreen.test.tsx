import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  answerBreathingQuestion,
  getCounter,
  renderAppWithHandsOnlyDefault,
} from '@/__tests__/support/cprScreens';
import { closeIncident } from '@/__tests__/support/incidentSteps';
import { advanceTime, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { BeatCounter } from '@/components/cpr/BeatCounter';
import { IDLE_LIMIT_MS } from '@/src/incident/findIdleGap';
import { DOUBLE_TAP_WINDOW_MS } from '@/src/ui/tokens';

const BEAT_INTERVAL_MS = 546;
const COMPRESSIONS_DURATION_MS = 30 * BEAT_INTERVAL_MS;
const BREATH_PAUSE_MS = 5000;

async function openPrompter(params?, scenarios?) {
  const app = await renderApp({ scenarios });
  await openRoute('Cpr', params);
  return app;
}

/** Leaves the counter on the first compression, with the double-tap guard expired. */
async function startPrompter(scenarios?) {
  const app = await openPrompter(undefined, scenarios);
  await pressControl('Start CPR');
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
  return app;
}

/** Moves the clock with no timer firing, as in the background, then runs timers for 1 s. */
async function skipMonotonicTime({ services }, durationMs) {
  const { getMonotonicMs } = services.clock;
  services.clock.getMonotonicMs = () => getMonotonicMs() + durationMs;
  await advanceTime(1000);
}

async function stopPrompter() {
  await pressControl('Stop');
  await pressControl('Tap again to stop');
}

async function listEventKinds({ connection }, incidentStatus = 'open') {
  const rows = await connection.execute(
    'SELECT kind FROM events JOIN incidents ON incidents.id = incident_id WHERE status = ? ORDER BY sequence',
    [incidentStatus],
  );
  return rows.map(({ kind }) => kind);
}

it.each([
  ['NotResponding', 'What to say on the radio'],
  ['Cpr', 'Radio for help'],
])('opens the MAYDAY call from %s', async (routeName, linkName) => {
  await renderApp();
  await openRoute(routeName);
  await pressControl(linkName);
  expect(screen.getByText(/^MAYDAY, MAYDAY/)).toBeOnTheScreen();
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

describe('after Stop', () => {
  let app;

  beforeEach(async () => {
    app = await startPrompter();
    await stopPrompter();
  });

  it('ignores a third tap', async () => {
    await pressControl('Restart CPR');
    expect(await listEventKinds(app)).toEqual(['cpr_start', 'cpr_stop']);
  });

  it('restarts on "Restart CPR"', async () => {
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    await pressControl('Restart CPR');
    expect(getCounter().getByText('Push')).toBeOnTheScreen();
  });

  it('goes back to CPR from a shock', async () => {
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    await pressControl('Shock given');
    expect(await listEventKinds(app)).toEqual(['cpr_start', 'cpr_stop', 'shock', 'cpr_start']);
  });
});

describe('when the incident ends during a session', () => {
  it('logs the stop before the incident closes', async () => {
    const app = await startPrompter();
    await openRoute('Incident');
    await closeIncident();
    expect(await listEventKinds(app, 'closed')).toEqual(['cpr_start', 'cpr_stop']);
  });

  it('continues in the incident of a different person', async () => {
    const app = await startPrompter();
    await openRoute('StartIncident');
    await pressControl('Close it and start a new one');
    expect(await listEventKinds(app)).toEqual(['cpr_start']);
  });
});

describe('Shock given', () => {
  it('logs a shock', async () => {
    const app = await startPrompter();
    await pressControl('Shock given');
    expect(await listEventKinds(app)).toEqual(['cpr_start', 'shock']);
  });

  it('ignores the second half of a double tap on Start', async () => {
    const app = await openPrompter();
    await pressControl('Start CPR');
    await pressControl('Shock given');
    expect(await listEventKinds(app)).toEqual(['cpr_start']);
  });

  it('counts from 1 after an idle gap', async () => {
    const app = await startPrompter();
    await pressControl('Shock given');
    jest.setSystemTime(Date.now() + IDLE_LIMIT_MS);
    await app.restartApp();
    await answerBreathingQuestion('No: an adult collapsed');
    await pressControl('Shock given');
    expect(screen.getByText('Shock 1 logged at 16:32')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const app = await startPrompter();
    await pressControl('Shock given');
    await pressControl('Undo shock');
    expect(await listEventKinds(app)).toEqual(['cpr_start']);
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

  it('announces each phase, and no beat, to a screen reader', async () => {
    const app = await startPrompter();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await advanceTime(BEAT_INTERVAL_MS);
    await skipMonotonicTime(app, COMPRESSIONS_DURATION_MS);
    await skipMonotonicTime(app, BREATH_PAUSE_MS);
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
