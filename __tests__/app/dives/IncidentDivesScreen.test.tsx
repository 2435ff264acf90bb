import { screen, waitFor } from '@testing-library/react-native';

import { createSquareDive } from '@/__tests__/support/diveFixtures';
import { pickTime, renderDiveLog, submitDiveForm } from '@/__tests__/support/diveScreens';
import { enterText, openRoute, openTab, pressControl } from '@/__tests__/support/renderApp';

const oldDive = createSquareDive(12, 50, { startAt: '2027-01-05T09:00:00' });
const yesterdayDive = createSquareDive(15, 45, { startAt: '2027-01-08T09:00:00' });
const todayDive = createSquareDive(18, 45, { startAt: '2027-01-09T12:00:00', source: 'file' });

async function openIncidentDives(logDives = [oldDive, yesterdayDive, todayDive]) {
  const app = await renderDiveLog(logDives);
  await openRoute('CallScript');
  await pressControl('Yes', 'radio');
  await pressControl(/^Their recent dives/);
  return app;
}

async function attachSuggestedDives() {
  await pressControl(/^Choose from this phone/);
  await pressControl(/^Attach \d dives?$/);
}

async function selectLastDive({ connection }) {
  const [row] = await connection.execute('SELECT details_json FROM incidents');
  return JSON.parse(row.details_json).lastDive;
}

it('suggests the dives of the last 48 hours', async () => {
  await openIncidentDives();
  await pressControl(/^Choose from this phone/);
  expect(screen.getByRole('checkbox', { name: /^Fri 8 Jan/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^Tue 5 Jan/ })).not.toBeChecked();
});

it('leaves the script unchanged until the surfacing time is confirmed', async () => {
  const app = await openIncidentDives();
  await attachSuggestedDives();
  await pressControl('Dismiss');
  expect(screen.getByText('Not in the call script yet')).toBeOnTheScreen();
  expect(await selectLastDive(app)).toBeUndefined();
});

it('fills the script with the last dive and the corrected surfacing time', async () => {
  await openIncidentDives();
  await attachSuggestedDives();
  await pickTime(/^Surfaced from the last dive, Sat 9 Jan 2027, 12:45/, '2027-01-09 13:45');
  await pressControl('Confirm time');
  await pressControl('Call script');
  expect(screen.getByText(/18 metres for 45 minutes/)).toBeOnTheScreen();
  expect(screen.getByText(/13:45/)).toBeOnTheScreen();
});

it('leaves the surfacing time missing when the user is not sure', async () => {
  const app = await openIncidentDives();
  await attachSuggestedDives();
  await pressControl('Not sure');
  expect(await selectLastDive(app)).toEqual({
    maxDepthM: 18,
    durationS: 2700,
    gasName: 'Air',
    attachedDive: expect.anything(),
  });
});

it('does not accept a surfacing time in the future', async () => {
  await openIncidentDives([{ ...todayDive, startAt: '2027-01-09T15:00:00' }]);
  await attachSuggestedDives();
  expect(await screen.findByRole('button', { name: 'Confirm time' })).toBeDisabled();
});

it('asks again after the last dive is edited', async () => {
  await openIncidentDives();
  await attachSuggestedDives();
  await pressControl('Confirm time');
  await pressControl(/^Sat 9 Jan, 12:00/);
  await pressControl('Edit dive');
  await pressControl('Nitrox', 'radio');
  await enterText('Oxygen', '32');
  await pressControl('Save dive');
  await pressControl('Back');
  expect(await screen.findByText('When did they surface?')).toBeOnTheScreen();
});

it('takes a deleted dive out of the script', async () => {
  const app = await openIncidentDives();
  await attachSuggestedDives();
  await pressControl('Confirm time');
  await pressControl(/^Sat 9 Jan, 12:00/);
  await pressControl('Delete dive');
  await pressControl('Delete');
  expect(await selectLastDive(app)).toBeUndefined();
});

it('keeps a hand-entered dive out of the owner’s log', async () => {
  const app = await openIncidentDives([]);
  await pressControl(/^Enter by hand/);
  await submitDiveForm({ depth: '30', minutes: '25' });
  await pressControl('Confirm time');
  await app.restartApp();
  await openTab('Dives');
  expect(screen.getByText('No dives yet')).toBeOnTheScreen();
});

it('lets a later dive be added before the surfacing time is confirmed', async () => {
  await openIncidentDives([yesterdayDive]);
  await attachSuggestedDives();
  await pressControl('Add a later dive first');
  await pressControl(/^Enter by hand/);
  await submitDiveForm({ depth: '30', minutes: '25' });
  expect(await screen.findByText(/^Last dive: Sat 9 Jan, 09:00/)).toBeOnTheScreen();
});

it('leads the DCS card with the symptoms warning', async () => {
  await openIncidentDives();
  await attachSuggestedDives();
  await pressControl('Confirm time');
  await pressControl(/^Sat 9 Jan, 12:00/);
  expect(await screen.findByText('Symptoms matter more than this number')).toBeOnTheScreen();
});

it('does not offer to change the dives of a closed incident', async () => {
  const app = await openIncidentDives();
  await attachSuggestedDives();
  const [{ id: incidentId }] = await app.connection.execute(
    'UPDATE incidents SET closed_at_ms = started_at_ms, closed_utc_offset_minutes = 120 RETURNING id',
  );
  await app.restartApp();
  await openRoute('IncidentDives', { incidentId });
  expect(screen.queryByRole('button', { name: 'Add dives' })).toBeNull();
  await pressControl(/^Sat 9 Jan, 12:00/);
  await screen.findByText('Tissues at surfacing');
  expect(screen.queryByRole('button', { name: /^(Edit|Delete) dive/ })).toBeNull();
});

it('puts the attached dives into the shared PDF', async () => {
  const { connection, services } = await openIncidentDives();
  await attachSuggestedDives();
  await pressControl('Confirm time');
  const [{ id: incidentId }] = await connection.execute('SELECT id FROM incidents');
  await openRoute('Report', { incidentId });
  await pressControl('Share PDF');
  await waitFor(() => expect(services.pdf.sharedDocuments).toHaveLength(1));
  expect(services.pdf.sharedDocuments[0].html.match(/Dive \d · [^<]+/g)).toEqual([
    'Dive 1 · 8 Jan 2027, 09:00 · Hand-entered',
    'Dive 2 · 9 Jan 2027, 12:00 · Recorded',
  ]);
});
