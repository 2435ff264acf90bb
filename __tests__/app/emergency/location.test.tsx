import { act, screen } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';

import { advanceTime, enterText, pressControl, renderApp } from '@/__tests__/support/renderApp';

async function openLocation(scenarios) {
  const app = await renderApp({ scenarios: { location: 'granted', ...scenarios } });
  await pressControl('Location');
  return app;
}

function selectLocationEvents({ connection }) {
  return connection.execute("SELECT text FROM events WHERE kind = 'location'");
}

describe('location screen', () => {
  it('gives the distance under the name of a nearby town', async () => {
    await openLocation({ position: 'near-town' });

    expect(screen.getByText('Hurghada')).toBeOnTheScreen();
    expect(screen.getByText('9 km east of Hurghada')).toBeOnTheScreen();
  });

  it('labels an old fix with its age', async () => {
    await openLocation({ position: 'old-fix' });

    expect(screen.getByText('25 minutes ago')).toBeOnTheScreen();
  });

  it('warns of an approximate fix', async () => {
    await openLocation({ position: 'approximate' });

    expect(screen.getByText('This position is rough')).toBeOnTheScreen();
  });

  it('enlarges the coordinates in large-text mode', async () => {
    await openLocation({});
    const getFontSize = () =>
      StyleSheet.flatten(screen.getByText('26° 18.600′ N').props.style).fontSize;
    const normalFontSize = getFontSize();

    await pressControl('Large text');

    expect(getFontSize()).toBeGreaterThan(1.5 * normalFontSize);
  });

  it('suggests typing when the search times out', async () => {
    await openLocation({ position: 'no-fix' });

    await advanceTime(20_000);

    expect(screen.getByText(/Still searching.*type where you are/)).toBeOnTheScreen();
  });

  it('shows a fix that arrives after the timeout', async () => {
    const app = await openLocation({ position: 'no-fix' });
    await advanceTime(20_000);

    await app.changeScenarios({ position: 'near-town' });

    expect(screen.getByText('Hurghada')).toBeOnTheScreen();
  });

  it('stores a typed description when permission is denied', async () => {
    const { connection } = await openLocation({ location: 'denied' });

    await pressControl('Type where you are');
    await enterText('Describe where you are', ' North mooring ');
    await pressControl('Save');

    expect(await connection.execute('SELECT location_text FROM incidents')).toEqual([
      { location_text: 'North mooring' },
    ]);
  });

  it('notices location being switched on while the app stays in front', async () => {
    const app = await openLocation({ location: 'switched-off', position: 'near-town' });
    await app.changeScenarios({ location: 'granted' });

    await advanceTime(5000);

    expect(await screen.findByText('Hurghada')).toBeOnTheScreen();
  });

  it('notices a permission granted in the system settings', async () => {
    AppState.addEventListener.mockClear();
    const app = await openLocation({ location: 'denied', position: 'near-town' });
    await app.changeScenarios({ location: 'granted' });

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByText('Hurghada')).toBeOnTheScreen();
  });
});

describe('position of an open incident', () => {
  it('is logged once, even across a restart', async () => {
    const app = await openLocation({ position: 'near-town' });
    await pressControl(/^Call local emergency/);

    await app.restartApp();

    expect(await selectLocationEvents(app)).toEqual([
      { text: '27° 15.600′ N, 33° 54.000′ E, 9 km east of Hurghada' },
    ]);
  });

  it('is logged again after a move', async () => {
    const app = await openLocation({ position: 'egypt' });
    await pressControl(/^Call local emergency/);

    await app.changeScenarios({ position: 'near-town' });

    expect(await selectLocationEvents(app)).toHaveLength(2);
  });
});
