// Renders the real App with the stand-ins, real SQLite and fake timers, and drives it as a user.
import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { createStandInServices } from '@/dev/createStandInServices';
import { selectScenarios } from '@/dev/scenario';

import { createTestDatabaseDriver } from './createTestDatabaseDriver';

/** 14:32 on the test clock. */
export const LAUNCH_TIME_MS = Date.parse('2027-01-09T14:32:00+02:00');

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this accessibility label or text, then lets pending work settle. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function openTab(title) {
  fireEvent.press(screen.getByLabelText(`${title} tab`));
  await advanceTime(0);
}

export async function openRoute(name, params?, options?) {
  act(() => navigationRef.navigate(name, params, options));
  await advanceTime(0);
}

export async function renderApp({
  scenarios = {},
  serviceOverrides = {},
  databaseDriver = createTestDatabaseDriver(),
} = {}) {
  const connection = await databaseDriver.openFile();
  jest.useFakeTimers({ now: LAUNCH_TIME_MS });

  const services = {
    ...createStandInServices({ databaseDriver, createUuid: randomUUID }),
    clock: {
      getTimestamp: () => ({ epochMs: Date.now(), utcOffsetMinutes: 120 }),
      getMonotonicMs: () => performance.now(),
    },
    ...serviceOverrides,
  };
  selectScenarios(services, scenarios);

  async function launchApp() {
    render(<App services={services} />);
    await advanceTime(0);
  }
  await launchApp();

  return {
    services,
    /** Reads or seeds the database file directly. */
    connection,
    async changeScenarios(selection) {
      act(() => selectScenarios(services, selection));
      await advanceTime(0);
    },
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
  };
}
