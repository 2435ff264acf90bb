// User steps around the incident screen that several tests share.
import { screen } from '@testing-library/react-native';

import { enterText, openRoute, pressControl } from './renderApp';

/** Ends on the incident screen. */
export async function startIncident(casualtyLabel = 'Blue wetsuit') {
  await openRoute('StartIncident');
  await pressControl('Yes', 'radio');
  await enterText('Name or description', casualtyLabel);
  await pressControl('Start and see first aid');
  await openRoute('Incident');
}

export async function addNote(text) {
  await pressControl('Add note');
  await enterText('Note', text);
  await pressControl('Save note');
}

export async function closeIncident() {
  await pressControl('Close incident');
  await pressControl('Close it');
}

/** The timeline on screen, newest first. */
export function listTimelineEntries() {
  return screen.queryAllByRole('listitem').map((entry) => entry.props.accessibilityLabel);
}

export function listCallButtons() {
  return screen.queryAllByLabelText(/^Call (local emergency|dive hotline), /);
}
