import {
  createRecordedDive,
  createSquareDive,
  scheduleAfter,
} from '@/__tests__/support/diveFixtures';
import { analyzeDiveSequence } from '@/src/decompression/analyzeDiveSequence';
import { summarizeCeiling } from '@/src/decompression/summarizeCeiling';

const SATURATION_BAR = 0.7509345;
const TRIMIX = { o2: 0.18, he: 0.45 };

function analyzeLastDive(...dives) {
  return analyzeDiveSequence(dives, { gfLow: 30, gfHigh: 85 }).at(-1);
}

/** Stays at depth until compartment 1 is saturated, then surfaces in no time. */
function createRebreatherDive(depthM, sampleFields, gas = TRIMIX) {
  return createRecordedDive(
    [
      [0, depthM, sampleFields],
      [10_800, depthM, sampleFields],
      [10_800, 0, sampleFields],
    ],
    { mode: 'closed_circuit', gas: [gas] },
  );
}

describe('surfacing', () => {
  const bottomWaypoints = [
    [0, 0],
    [60, 18],
    [1800, 18],
  ];
  const { tissuesAtSurface } = analyzeLastDive(createRecordedDive([...bottomWaypoints, [1920, 0]]));

  it('ignores the samples logged after surfacing', () => {
    const dive = createRecordedDive([...bottomWaypoints, [1920, 0.4], [2000, 0.8], [2500, 0]]);
    expect(analyzeLastDive(dive).tissuesAtSurface).toEqual(tissuesAtSurface);
  });

  it('appends an ascent at 9 m/min to a log that ends underwater', () => {
    expect(analyzeLastDive(createRecordedDive(bottomWaypoints)).tissuesAtSurface).toEqual(
      tissuesAtSurface,
    );
  });

  it('prepends a surface point to a log that starts late', () => {
    const dive = createRecordedDive([
      [60, 18],
      [1800, 18],
      [1920, 0],
    ]);
    expect(analyzeLastDive(dive).tissuesAtSurface).toEqual(tissuesAtSurface);
  });

  it('continues past a mid-dive visit to the surface', () => {
    const dive = createRecordedDive([
      [0, 0],
      [60, 10],
      [120, 0],
      [180, 10],
      [240, 0],
    ]);
    expect(analyzeLastDive(dive).ceilingSeries.at(-1).tS).toBe(240);
  });
});

describe('surface intervals', () => {
  const nightDive = createSquareDive(20, 40, { startAt: '2026-06-01T23:00:00' });

  it('carries loading across midnight', () => {
    const result = analyzeLastDive(nightDive, scheduleAfter(nightDive, 1, nightDive));
    expect(result.tissuesAtStart[8].n2).toBeGreaterThan(SATURATION_BAR + 0.1);
  });

  it('resets tissues after a gap over 48 hours', () => {
    const result = analyzeLastDive(nightDive, scheduleAfter(nightDive, 49, nightDive));
    expect(result).toEqual(analyzeLastDive(nightDive));
  });

  it('treats a negative gap as 0 and reports the overlap', () => {
    expect(analyzeLastDive(nightDive, scheduleAfter(nightDive, -0.1, nightDive))).toMatchObject({
      overlapsPreviousDive: true,
      tissuesAtStart: analyzeLastDive(nightDive).tissuesAtSurface,
    });
  });
});

describe('ceiling', () => {
  it('computes with gfLow = gfHigh when gfLow is the higher', () => {
    const dives = [createSquareDive(40, 25)];
    expect(analyzeDiveSequence(dives, { gfLow: 90, gfHigh: 70 })).toEqual(
      analyzeDiveSequence(dives, { gfLow: 70, gfHigh: 70 }),
    );
  });

  it.each([
    ['no_ceiling', createSquareDive(18, 45)],
    [
      'below_ceiling',
      createRecordedDive([
        [0, 0],
        [100, 30],
        [1500, 30],
        [1700, 9],
        [2100, 5],
        [3600, 3],
        [3660, 0],
      ]),
    ],
    ['above_ceiling', createSquareDive(30, 20)],
    ['beyond_model_limit', createSquareDive(25, 45)],
  ])('classifies a profile as %s', (expectedStatus, dive) => {
    expect(summarizeCeiling(analyzeLastDive(dive).ceilingSeries).status).toBe(expectedStatus);
  });
});

describe('closed circuit', () => {
  it('splits Pamb - 0.0627 - ppO2 in the N2:He ratio of the diluent', () => {
    const [tissue] = analyzeLastDive(createRebreatherDive(40, { ppO2Bar: 1.3 })).tissuesAtSurface;
    const inertBar = 5.01325 - 0.0627 - 1.3;
    expect(tissue.n2).toBeCloseTo((inertBar * 0.37) / 0.82, 6);
    expect(tissue.he).toBeCloseTo((inertBar * 0.45) / 0.82, 6);
  });

  it('inspires no inert gas when the setpoint exceeds the ambient pressure', () => {
    const [tissue] = analyzeLastDive(createRebreatherDive(2, { ppO2Bar: 1.3 })).tissuesAtSurface;
    expect(tissue.n2 + tissue.he).toBeCloseTo(0, 6);
  });

  it('takes the inert gas in an oxygen rebreather as nitrogen', () => {
    const dive = createRebreatherDive(5, { ppO2Bar: 1.2 }, { o2: 1, he: 0 });
    expect(analyzeLastDive(dive).tissuesAtSurface[0].n2).toBeCloseTo(1.51325 - 0.0627 - 1.2, 6);
  });

  it('loads a bailout as open circuit', () => {
    const dive = createRebreatherDive(40, { ppO2Bar: 1.3, isBailout: true });
    expect(analyzeLastDive(dive).tissuesAtSurface[0].he).toBeCloseTo((5.01325 - 0.0627) * 0.45, 6);
  });
});

describe('dives with no analysis', () => {
  const airDive = createSquareDive(18, 45);
  const gaugeDive = { ...airDive, mode: 'gauge' };

  it.each([
    ['gauge', 'gauge'],
    ['semi_closed', 'semi_closed'],
    ['closed_circuit', 'missing_ppo2'],
    ['freedive', 'freedive'],
  ])('gives a %s dive without ppO2 the reason %s and no tissues', (mode, noAnalysisReason) => {
    expect(analyzeLastDive({ ...airDive, mode })).toMatchObject({
      noAnalysisReason,
      tissuesAtSurface: null,
      dcsProb: null,
    });
  });

  it('does not step through a log with corrupt sample times', () => {
    const dive = createRecordedDive([
      [0, 10],
      [1e10, 10],
    ]);
    expect(analyzeLastDive(dive).noAnalysisReason).toBe('too_long');
  });

  it('withholds the DCS figure for 48 hours after a dive on unknown gas', () => {
    expect(analyzeLastDive(gaugeDive, scheduleAfter(gaugeDive, 48, airDive))).toMatchObject({
      isLoadingIncomplete: true,
      dcsProb: null,
    });
  });

  it('restores the DCS figure after 48 hours although diving continued', () => {
    const laterDives = [24, 49].map((intervalH) => scheduleAfter(gaugeDive, intervalH, airDive));
    expect(analyzeLastDive(gaugeDive, ...laterDives)).toMatchObject({
      isLoadingIncomplete: false,
      inRange: true,
    });
  });

  it('leaves the sequence unchanged by a freedive', () => {
    const freedive = scheduleAfter(airDive, 0.5, createSquareDive(5, 1, { mode: 'freedive' }));
    const secondDive = scheduleAfter(airDive, 1, airDive);
    expect(analyzeLastDive(airDive, freedive, secondDive)).toEqual(
      analyzeLastDive(airDive, secondDive),
    );
  });
});
