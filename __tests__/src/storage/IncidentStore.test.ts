import { launchIncidentStore, waitForWrites } from '@/__tests__/support/launchIncidentStore';
import { createSampleIncident } from '@/dev/samples/sampleIncidents';
import { upsertEvent, upsertIncident } from '@/src/storage/incidentRepository';

function listEventTexts(incidents) {
  return incidents.map(({ events }) => events.map(({ text }) => text));
}

it.each(['call', 'cpr_start', 'doctor_said', 'neuro_step'])(
  'opens an incident with an unknown diver flag on a %s event',
  async (kind) => {
    const { store } = await launchIncidentStore();
    store.logEvent({ kind });
    expect(store.getOpenIncident()).toMatchObject({ diverInvolved: null, events: [{ kind }] });
  },
);

it('opens no incident on a passive event', async () => {
  const { store } = await launchIncidentStore();
  store.logEvent({ kind: 'card_step' });
  expect(store.getOpenIncident()).toBeNull();
});

it('stores what it holds in memory', async () => {
  const { store, readStoredIncidents } = await launchIncidentStore();
  store.updateIncident({
    diverInvolved: false,
    casualtyLabel: "O'Neill'); DROP TABLE events;--",
    details: { ageYears: 0 },
  });
  store.logEvent({ kind: 'call', refId: 'hotline' });
  store.logEvent({
    kind: 'neuro_step',
    neuroResult: { stepKey: 'eyes', result: 'abnormal', note: '左' },
  });
  store.closeIncident();
  expect(await readStoredIncidents()).toEqual(store.incidents.getState());
});

it('stores no event when its neuro result cannot be stored', async () => {
  const { store, executeSql } = await launchIncidentStore();
  store.logEvent({
    kind: 'neuro_step',
    neuroResult: { stepKey: 'eyes', result: 'invalid', note: null },
  });
  await waitForWrites();
  expect(await executeSql('SELECT id FROM events')).toEqual([]);
});

it('removes an undone event from the database', async () => {
  const { store, readStoredIncidents } = await launchIncidentStore();
  store.removeEvent(store.logEvent({ kind: 'treatment' }).id);
  expect(listEventTexts(await readStoredIncidents())).toEqual([[]]);
});

it('deletes the events of a deleted incident', async () => {
  const { store, executeSql } = await launchIncidentStore();
  store.logEvent({ kind: 'note' });
  store.deleteIncident(store.getOpenIncident().id);
  await waitForWrites();
  expect(await executeSql('SELECT id FROM events')).toEqual([]);
});

it('moves events after an idle gap to the new casualty', async () => {
  const { store, clock, readStoredIncidents } = await launchIncidentStore();
  store.logEvent({ kind: 'note', text: 'morning' });
  clock.minute = 300;
  store.logEvent({ kind: 'call', text: 'afternoon' });
  store.closeIncidentForNewCasualty();
  expect(listEventTexts(await readStoredIncidents())).toEqual([['morning'], ['afternoon']]);
});

describe('database constraints', () => {
  it('reject a second open incident', async () => {
    const { store, database } = await launchIncidentStore();
    store.updateIncident({});
    await expect(
      database.write((connection) => upsertIncident(connection, createSampleIncident())),
    ).rejects.toThrow('UNIQUE');
  });

  it('reject an event for a closed incident', async () => {
    const { store, database } = await launchIncidentStore();
    const { id } = store.updateIncident({});
    store.closeIncident();
    await waitForWrites();
    const [event] = createSampleIncident([[1, { kind: 'note' }]]).events;
    await expect(
      database.write((connection) => upsertEvent(connection, id, event)),
    ).rejects.toThrow('closed incident');
  });
});

describe('before the database has opened', () => {
  async function relaunchWithOpenIncident() {
    const { store, driver } = await launchIncidentStore();
    store.logEvent({ kind: 'note', text: 'stored' });
    await waitForWrites();
    return launchIncidentStore({ driver, shouldLoad: false });
  }

  it('adds an event to the stored open incident', async () => {
    const { store, readStoredIncidents } = await relaunchWithOpenIncident();
    store.logEvent({ kind: 'call', text: 'early' });
    await store.loadIncidents();
    expect(listEventTexts(await readStoredIncidents())).toEqual([['stored', 'early']]);
  });

  it.each([{ diverInvolved: true }, { casualtyLabel: 'Swimmer' }])(
    'closes the stored incident when the user has started another with %j',
    async (fields) => {
      const { store, readStoredIncidents } = await relaunchWithOpenIncident();
      store.updateIncident(fields);
      await store.loadIncidents();
      expect(await readStoredIncidents()).toMatchObject([
        { closedAt: expect.anything() },
        { closedAt: null, ...fields },
      ]);
    },
  );
});

describe('when SQLite reports a full database', () => {
  // A small row would still fit in an allocated page.
  const LARGE_TEXT = 'x'.repeat(20_000);

  async function logEventsOnFullDatabase() {
    const launch = await launchIncidentStore();
    await launch.executeSql('PRAGMA max_page_count = 1');
    launch.store.logEvent({ kind: 'note', text: LARGE_TEXT });
    launch.clock.minute = 1;
    launch.store.logEvent({ kind: 'note', text: 'second' });
    await waitForWrites();
    return launch;
  }

  it('counts every event behind the failed one as unsaved', async () => {
    const { store, writeQueue } = await logEventsOnFullDatabase();
    const expectedIds = store.getOpenIncident().events.map(({ id }) => id);
    expect(writeQueue.state.getState()).toEqual({
      failure: 'storageFull',
      unsavedEventIds: expectedIds,
    });
  });

  it('saves each event once, with its original time, after repeated retries', async () => {
    const { store, clock, writeQueue, executeSql, readStoredIncidents } =
      await logEventsOnFullDatabase();
    const expectedEvents = store.getOpenIncident().events;
    clock.minute = 30;
    await writeQueue.flush();
    await executeSql('PRAGMA max_page_count = 100000');
    await Promise.all([writeQueue.flush(), writeQueue.flush()]);
    expect((await readStoredIncidents())[0].events).toEqual(expectedEvents);
  });
});
