import { createRecordedDive, createSquareDive } from '@/__tests__/support/diveFixtures';
import { dayFormSchema } from '@/src/dives/dayForm';
import { createDiveFormSchema, createDiveFormValues } from '@/src/dives/diveForm';

function parseEntry({
  startAt = '2026-06-01T08:00:00',
  depth = '18',
  minutes = '45',
  unit = 'metres',
  ...gas
}) {
  return createDiveFormSchema(unit).safeParse({
    startAt,
    profile: { depth, minutes },
    gas: { kind: 'air', oxygen: '', helium: '', ...gas },
  });
}

function listErrors({ error }) {
  return error.issues.map(({ path, message }) => `${path.at(-1)}: ${message}`);
}

describe('new dive', () => {
  it('descends at 18 m/min and ascends at 9 m/min within the duration', () => {
    expect(parseEntry({}).data.samples.map(({ tS, depthM }) => [tS, depthM])).toEqual([
      [0, 0],
      [60, 18],
      [2580, 18],
      [2700, 0],
    ]);
  });

  it('accepts a decimal comma and surrounding spaces', () => {
    expect(parseEntry({ depth: ' 18,5 ', minutes: '40,5' }).data).toMatchObject({
      maxDepthM: 18.5,
      durationS: 2430,
    });
  });

  it('accepts a duration equal to descent plus ascent', () => {
    expect(parseEntry({ depth: '150', minutes: '25' }).success).toBe(true);
  });

  it.each([
    ['air', { o2: 0.21, he: 0 }],
    ['nitrox', { o2: 0.32, he: 0 }],
    ['trimix', { o2: 0.32, he: 0.2 }],
  ])('reads only the percentages that %s needs', (kind, expectedMix) => {
    expect(parseEntry({ kind, oxygen: '32', helium: '20' }).data.gas).toEqual([expectedMix]);
  });

  it.each([
    [{ startAt: '' }, 'startAt: Choose when the dive started.'],
    [{ depth: '' }, 'depth: Enter a depth from 1 to 150 m.'],
    [{ depth: '0.9' }, 'depth: Enter a depth from 1 to 150 m.'],
    [{ depth: '151' }, 'depth: Enter a depth from 1 to 150 m.'],
    [{ depth: '1,2,3' }, 'depth: Enter a depth from 1 to 150 m.'],
    [{ depth: '493', unit: 'feet' }, 'depth: Enter a depth from 4 to 492 ft.'],
    [{ minutes: '601' }, 'minutes: Enter a time from 1 to 600 minutes.'],
    [{ minutes: '1:05' }, 'minutes: Enter a time from 1 to 600 minutes.'],
    [
      { depth: '150', minutes: '24' },
      'minutes: That is too short for a dive this deep. Going down and up takes 25 minutes.',
    ],
    [{ kind: 'nitrox', oxygen: '0.32' }, 'oxygen: Enter a percentage from 21 to 100.'],
    [
      { kind: 'trimix', oxygen: '40', helium: '61' },
      'helium: Oxygen and helium add up to more than 100%.',
    ],
  ])('rejects %j', (entry, expectedError) => {
    expect(listErrors(parseEntry(entry))).toEqual([expectedError]);
  });
});

describe('stored dive', () => {
  const waypoints = [
    [0, 0],
    [600, 180],
    [1200, 0],
  ];

  it.each([
    ['hand-entered trimix', createSquareDive(40.5, 20, { gas: [{ o2: 0.21, he: 0.35 }] })],
    ['recorded', createRecordedDive(waypoints)],
    ['recorded hypoxic', createRecordedDive(waypoints, { gas: [{ o2: 0.18, he: 0 }] })],
    ['breath-hold', createRecordedDive(waypoints, { mode: 'freedive', gas: [] })],
  ])('saves an unedited %s dive unchanged', (_, dive) => {
    expect(
      createDiveFormSchema('metres', dive).parse(createDiveFormValues('metres', dive)),
    ).toEqual(dive);
  });
});

describe('day', () => {
  it.each([
    [{ gfLow: '9' }, 'gfLow: Enter a whole number from 10 to 100.'],
    [{ gfHigh: '101' }, 'gfHigh: Enter a whole number from 10 to 100.'],
    [{ gfHigh: '80.5' }, 'gfHigh: Enter a whole number from 10 to 100.'],
    [{ gfLow: '90' }, 'gfLow: GF low cannot be above GF high.'],
  ])('rejects %j', (changes, expectedError) => {
    expect(
      listErrors(dayFormSchema.safeParse({ gfLow: '30', gfHigh: '85', note: '', ...changes })),
    ).toEqual([expectedError]);
  });
});
