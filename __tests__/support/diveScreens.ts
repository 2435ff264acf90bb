// Drives the dive screens.
import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { insertDives } from '@/src/storage/diveRepository';

import { advanceTime, enterText, openTab, pressControl, renderApp } from './renderApp';

/** Launches the app with `dives` in the log, on the Dives tab. */
export async function renderDiveLog(dives = []) {
  const app = await renderApp();
  await insertDives(app.connection, dives, { incidentId: null, createUuid: randomUUID });
  await openTab('Dives');
  return app;
}

export async function openDive(dayName, diveNumber = 1) {
  await pressControl(new RegExp(`^${dayName}`));
  await pressControl(new RegExp(`^Dive ${diveNumber}, `));
  await screen.findByLabelText(/^Dive profile/);
}

export async function pickTime(fieldName, text) {
  await pressControl(fieldName);
  await enterText('Picker value', text);
  await pressControl('Confirm picker');
}

export async function openDiveForm() {
  await pressControl('Add dives');
  await pressControl(/^Enter by hand/);
}

export async function submitDiveForm({ start = '2027-01-09 09:00', depth, minutes }) {
  await pickTime(/^Start, /, start);
  await enterText('Maximum depth', depth);
  await enterText('Dive time', minutes);
  await pressControl('Save dive');
  await advanceTime(100);
}
