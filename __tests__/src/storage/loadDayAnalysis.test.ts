import { randomUUID } from 'node:crypto';

import { createTestDatabaseDriver } from '@/__tests__/support/createTestDatabaseDriver';
import {
  createRecordedDive,
  createSquareDive,
  scheduleAfter,
} from '@/__tests__/support/diveFixtures';
import { addStorageFaults } from '@/dev/stand-ins/addStorageFaults';
import { analyzeDiveSequence } from '@/src/decompression/analyzeDiveSequence';
import { summarizeCeiling } from '@/src/decompression/summarizeCeiling';
import { AppDatabase } from '@/src/storage/AppDatabase';
import { selectDayOfDive, updateDay } from '@/src/storage/diveDayRepository';
import { deleteDives, insertDives, saveDive } from '@/src/storage/diveRepository';
import { loadDayAnalysis } from '@/src/storage/loadDayAnalysis';

const OWNER_LOG = { incidentId: null, createUuid: randomUUID };
const nightDive = createSquareDive(30, 30, { startAt: '2026-06-01T22:00:00' });
const morningDive = scheduleAfter(nightDive, 8, nightDive);

let driver;
let database;

beforeEach(() => {
  driver = addStorageFaults(createTestDatabaseDriver());
  database = new AppDatabase(driver);
});

async function storeDives(...dives) {
  return (await database.write((connection) => insertDives(connection, dives, OWNER_LOG))).diveIds;
}

function loadDay(diveId) {
  return database.read((connection) => selectDayOfDive(connection, diveId));
}

async function changeDay(diveId, changes) {
  const day = await loadDay(diveId);
  await database.write((connection) => updateDay(connection, day.id, { ...day, ...changes }));
}

async function loadResult(diveId) {
  const { analyzedDives } = await loadDayAnalysis(database, await loadDay(diveId));
  return analyzedDives.find(({ dive }) => dive.id === diveId).result;
}

function calculateResult(dives, gradientFactors = { gfLow: 30, gfHigh: 85 }) {
  return analyzeDiveSequence(dives, gradientFactors).at(-1);
}

function createDailyDives(firstDive, dayCount) {
  const laterDives = Array.from({ length: dayCount - 1 }, (_, index) =>
    scheduleAfter(firstDive, 23 + 24 * index, nightDive),
  );
  return [firstDive, ...laterDives];
}

describe('earlier days', () => {
  it('carries loading from the previous day', async () => {
    const [, diveId] = await storeDives(nightDive, morningDive);
    expect(await loadResult(diveId)).toEqual(calculateResult([nightDive, morningDive]));
  });

  it('names no preceding dive after a gap over 48 hours', async () => {
    const [, diveId] = await storeDives(nightDive, scheduleAfter(nightDive, 49, nightDive));
    expect((await loadDayAnalysis(database, await loadDay(diveId))).precedingDive).toBeNull();
  });

  it('starts a fresh day from saturation', async () => {
    const [, diveId] = await storeDives(nightDive, morningDive);
    await changeDay(diveId, { startsFresh: true });
    expect(await loadResult(diveId)).toEqual(calculateResult([morningDive]));
  });

  it('starts the sequence of later days at a fresh day', async () => {
    const nextDayDive = scheduleAfter(morningDive, 20, nightDive);
    const [, freshDiveId, diveId] = await storeDives(nightDive, morningDive, nextDayDive);
    await changeDay(freshDiveId, { startsFresh: true });
    expect(await loadResult(diveId)).toEqual(calculateResult([morningDive, nextDayDive]));
  });

  it('agrees with the whole sequence after 45 days of diving', async () => {
    const dives = createDailyDives(nightDive, 45);
    const { tissuesAtStart } = await loadResult((await storeDives(...dives)).at(-1));
    expect(tissuesAtStart[15].n2).toBeCloseTo(calculateResult(dives).tissuesAtStart[15].n2, 6);
  });

  it('remembers helium from the start of a 45-day sequence', async () => {
    const dives = createDailyDives({ ...nightDive, gas: [{ o2: 0.21, he: 0.35 }] }, 45);
    const { outOfRangeReasons } = await loadResult((await storeDives(...dives)).at(-1));
    expect(outOfRangeReasons).toContain('helium');
  });
});

describe('cache', () => {
  let earlierDiveId;
  let diveId;

  beforeEach(async () => {
    [earlierDiveId, diveId] = await storeDives(nightDive, morningDive);
    await loadResult(diveId);
  });

  it('serves the stored result while the inputs are unchanged', async () => {
    await database.write((connection) =>
      connection.execute(
        "UPDATE dive_results SET result_json = json_set(result_json, '$.surfaceGf', 7)",
      ),
    );
    expect((await loadResult(diveId)).surfaceGf).toBe(7);
  });

  it('is invalidated by new gradient factors', async () => {
    const gradientFactors = { gfLow: 50, gfHigh: 70 };
    await changeDay(diveId, gradientFactors);
    expect(await loadResult(diveId)).toEqual(
      calculateResult([nightDive, morningDive], gradientFactors),
    );
  });

  it('is invalidated by an edit to an earlier dive', async () => {
    const editedDive = createSquareDive(40, 30, { startAt: nightDive.startAt });
    await database.write((connection) =>
      saveDive(connection, earlierDiveId, editedDive, OWNER_LOG),
    );
    expect(await loadResult(diveId)).toEqual(calculateResult([editedDive, morningDive]));
  });

  it('is invalidated by a new earlier dive', async () => {
    const afternoonDive = { ...nightDive, startAt: '2026-06-01T15:00:00' };
    await storeDives(afternoonDive);
    expect(await loadResult(diveId)).toEqual(
      calculateResult([afternoonDive, nightDive, morningDive]),
    );
  });

  it('is invalidated by the deletion of an earlier dive', async () => {
    await database.write((connection) => deleteDives(connection, [earlierDiveId]));
    expect(await loadResult(diveId)).toEqual(calculateResult([morningDive]));
  });
});

it('analyses a day when storage is too full to cache it', async () => {
  const [diveId] = await storeDives(nightDive);
  driver.scenarios[0].setState('full');
  expect(await loadResult(diveId)).toEqual(calculateResult([nightDive]));
});

describe('a dive of 10,000 samples', () => {
  const longDive = createRecordedDive(
    Array.from({ length: 10_000 }, (_, tS) => [tS, 20 * Math.sin((Math.PI * tS) / 10_000)]),
  );

  it('lets a timer run while it is analysed', async () => {
    const [diveId] = await storeDives(longDive);
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    await loadResult(diveId);
    expect(onTimeout).toHaveBeenCalled();
  });

  it('keeps its ceiling summary in a shorter series', async () => {
    const [diveId] = await storeDives(longDive);
    const { ceilingSeries } = await loadResult(diveId);
    expect(ceilingSeries.length).toBeLessThan(5000);
    expect(summarizeCeiling(ceilingSeries)).toEqual(
      summarizeCeiling(calculateResult([longDive]).ceilingSeries),
    );
  });
});
