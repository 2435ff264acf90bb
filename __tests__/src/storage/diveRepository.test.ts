import { randomUUID } from 'node:crypto';

import { createTestDatabaseDriver } from '@/__tests__/support/createTestDatabaseDriver';
import {
  createRecordedDive,
  createSquareDive,
  scheduleAfter,
} from '@/__tests__/support/diveFixtures';
import { createIncident } from '@/src/incident/incident';
import { selectIncidentDays, selectLogPage, updateDay } from '@/src/storage/diveDayRepository';
import {
  deleteDives,
  insertDives,
  saveDive,
  selectDiveTimeSpans,
  selectDiveWithSamples,
} from '@/src/storage/diveRepository';
import { saveUsualGradientFactors } from '@/src/storage/gradientFactorRepository';
import { deleteIncidentRow, upsertIncident } from '@/src/storage/incidentRepository';
import { openConnection } from '@/src/storage/openConnection';

const OWNER_LOG = { incidentId: null, createUuid: randomUUID };
const INCIDENT = { incidentId: 'incident-1', createUuid: randomUUID };
const nightDive = createSquareDive(18, 45, { startAt: '2026-06-01T23:40:00' });

let connection;

beforeEach(async () => {
  connection = await openConnection(createTestDatabaseDriver(), jest.fn());
  await upsertIncident(
    connection,
    createIncident('incident-1', { epochMs: 0, utcOffsetMinutes: 0 }),
  );
});

async function selectLogDays() {
  return (await selectLogPage(connection, 10)).days;
}

it('groups dives by their own date, newest day first and earliest dive first', async () => {
  const dives = [3, 1].map((intervalH) => scheduleAfter(nightDive, intervalH, nightDive));
  await insertDives(connection, [...dives, nightDive], OWNER_LOG);
  expect(await selectLogDays()).toMatchObject([
    {
      date: '2026-06-02',
      dives: [{ startAt: '2026-06-02T01:25:00' }, { startAt: '2026-06-02T03:25:00' }],
    },
    { date: '2026-06-01', dives: [{ startAt: nightDive.startAt }] },
  ]);
});

it('counts the whole log when a page holds part of it', async () => {
  const dives = [1, 3, 30].map((intervalH) => scheduleAfter(nightDive, intervalH, nightDive));
  await insertDives(connection, dives, OWNER_LOG);
  expect(await selectLogPage(connection, 1)).toMatchObject({
    days: [{ date: '2026-06-03' }],
    totalDiveCount: 3,
  });
});

describe('a page of one month', () => {
  beforeEach(() =>
    insertDives(
      connection,
      [nightDive, { ...nightDive, startAt: '2026-07-01T09:00:00' }],
      OWNER_LOG,
    ),
  );

  it('has only the days of that month', async () => {
    expect((await selectLogPage(connection, 10, '2026-06')).days).toMatchObject([
      { date: '2026-06-01' },
    ]);
  });

  it('has the whole log when the month has no days', async () => {
    expect((await selectLogPage(connection, 10, '2026-05')).days).toHaveLength(2);
  });
});

describe('usual gradient factors', () => {
  const usualFactors = { gfLow: 50, gfHigh: 70 };

  it('apply to a day that is added later', async () => {
    await saveUsualGradientFactors(connection, usualFactors);
    await insertDives(connection, [nightDive], OWNER_LOG);
    expect(await selectLogDays()).toMatchObject([usualFactors]);
  });

  it('replace the previous usual factors of a stored day', async () => {
    await saveUsualGradientFactors(connection, { gfLow: 40, gfHigh: 80 });
    await insertDives(connection, [nightDive], OWNER_LOG);
    await saveUsualGradientFactors(connection, usualFactors);
    expect(await selectLogDays()).toMatchObject([usualFactors]);
  });

  it('leave a day that has its own factors unchanged', async () => {
    await insertDives(connection, [nightDive], OWNER_LOG);
    const [day] = await selectLogDays();
    await updateDay(connection, day.id, { ...day, gfHigh: 95 });
    await saveUsualGradientFactors(connection, usualFactors);
    expect(await selectLogDays()).toMatchObject([{ gfLow: 30, gfHigh: 95 }]);
  });

  it('do not apply to a casualty’s stored or later days', async () => {
    await insertDives(connection, [nightDive], INCIDENT);
    await saveUsualGradientFactors(connection, usualFactors);
    await insertDives(connection, [scheduleAfter(nightDive, 8, nightDive)], INCIDENT);
    expect(await selectIncidentDays(connection, 'incident-1')).toMatchObject([
      { gfHigh: 85 },
      { gfHigh: 85 },
    ]);
  });
});

it('returns the samples that it stored', async () => {
  const dive = createRecordedDive([
    [0, 0],
    [60.5, 20.12, { ppO2Bar: 1.3 }],
    [120, 0, { isBailout: true }],
  ]);
  await insertDives(connection, [dive], OWNER_LOG);
  const [day] = await selectLogDays();
  expect((await selectDiveWithSamples(connection, day.dives[0])).samples).toEqual(dive.samples);
});

it('skips an exact duplicate within one batch', async () => {
  expect(await insertDives(connection, [nightDive, nightDive], OWNER_LOG)).toMatchObject({
    diveIds: [expect.any(String)],
    conflicts: [{ reason: 'duplicate' }],
  });
});

it.each([
  ['starts during it, after midnight', '2026-06-02T00:10:00'],
  ['ends during it', '2026-06-01T23:00:00'],
])('skips a dive that overlaps a stored one and %s', async (_, startAt) => {
  const { conflicts } = await insertDives(
    connection,
    [nightDive, { ...nightDive, startAt }],
    OWNER_LOG,
  );
  expect(conflicts).toMatchObject([
    { reason: 'overlap', storedDive: { startAt: nightDive.startAt } },
  ]);
});

it('accepts a dive that starts as the previous one ends', async () => {
  const dives = [nightDive, scheduleAfter(nightDive, 0, nightDive)];
  expect((await insertDives(connection, dives, OWNER_LOG)).conflicts).toEqual([]);
});

it('moves an edited dive to its new date', async () => {
  await saveDive(connection, 'dive-1', nightDive, OWNER_LOG);
  await saveDive(connection, 'dive-1', { ...nightDive, startAt: '2026-06-02T00:05:00' }, OWNER_LOG);
  expect(await selectLogDays()).toMatchObject([{ date: '2026-06-02', dives: [{ id: 'dive-1' }] }]);
});

it('deletes a day with its last dive', async () => {
  const { diveIds } = await insertDives(connection, [nightDive], OWNER_LOG);
  await deleteDives(connection, diveIds);
  expect(await selectLogDays()).toEqual([]);
});

it('keeps an emptied day that has a note', async () => {
  const { diveIds } = await insertDives(connection, [nightDive], OWNER_LOG);
  const [day] = await selectLogDays();
  await updateDay(connection, day.id, { ...day, note: 'Strong current' });
  await deleteDives(connection, diveIds);
  expect(await selectLogDays()).toMatchObject([{ note: 'Strong current', dives: [] }]);
});

describe('dives attached to an incident', () => {
  it('stay out of the owner’s log', async () => {
    await insertDives(connection, [nightDive], INCIDENT);
    expect(await selectLogDays()).toEqual([]);
    expect(await selectDiveTimeSpans(connection, null)).toEqual([]);
  });

  it('do not conflict with the owner’s dive at the same time', async () => {
    await insertDives(connection, [nightDive], OWNER_LOG);
    await insertDives(connection, [nightDive], INCIDENT);
    expect(await selectIncidentDays(connection, 'incident-1')).toHaveLength(1);
  });

  it('are deleted with it', async () => {
    await insertDives(connection, [nightDive], INCIDENT);
    await deleteIncidentRow(connection, 'incident-1');
    expect(await connection.execute('SELECT * FROM dive_samples')).toEqual([]);
  });
});
