import {
  createRecordedDive,
  createSquareDive,
  scheduleAfter,
} from '@/__tests__/support/diveFixtures';
import { analyzeDiveSequence } from '@/src/decompression/analyzeDiveSequence';
import { formatDcsFigure } from '@/src/decompression/describeResult';
import { AIR } from '@/src/dives/dive';

import { analyzeReferenceCase } from './referenceCases';

const moderateDive = createSquareDive(15, 45);
const heliumDive = createSquareDive(20, 30, { gas: [{ o2: 0.21, he: 0.2 }] });

function analyzeLastDive(dives, gradientFactors = { gfLow: 30, gfHigh: 85 }) {
  return analyzeDiveSequence(dives, gradientFactors).at(-1);
}

function expectLogOdds({ dcsProb }, expectedLogOdds) {
  expect(Math.abs(Math.log(dcsProb / (1 - dcsProb)) - expectedLogOdds)).toBeLessThan(0.002);
}

function repeatDive(dive, diveCount, intervalH) {
  const dives = [dive];
  while (dives.length < diveCount) dives.push(scheduleAfter(dives.at(-1), intervalH, dive));
  return dives;
}

describe('worked dives', () => {
  it.each([
    ['10 m for 40 min', -11.382, [createSquareDive(10, 40)]],
    ['12 m for 50 min', -9.343, [createSquareDive(12, 50)]],
    [
      '18 m for 45 min on nitrox 32',
      -8.194,
      [createSquareDive(18, 45, { gas: [{ o2: 0.32, he: 0 }] })],
    ],
    ['15 m for 45 min', -7.353, [moderateDive]],
    ['15 m for 45 min, repeated after 1 h', -7.343, repeatDive(moderateDive, 2, 1)],
    ['15 m for 45 min, repeated after 4 h', -7.578, repeatDive(moderateDive, 2, 4)],
    ['30 m for 20 min', -3.644, [createSquareDive(30, 20)]],
  ])('gives %s the log odds %d', (_, expectedLogOdds, dives) => {
    expectLogOdds(analyzeLastDive(dives), expectedLogOdds);
  });

  it.each([
    ['multilevel-air-30m', -7.791],
    ['sawtooth-air-28m', -5.896],
    ['repetitive-air-1h-gap', -5.844],
    ['square-nitrox32-30m', -5.118],
    ['square-air-42m-staged', -5.085],
    ['square-air-18m', -4.997],
    ['air-45m-nitrox50-switch', -4.768],
  ])('gives the last dive of %s the log odds %d', (caseId, expectedLogOdds) => {
    expectLogOdds(analyzeReferenceCase(caseId).at(-1), expectedLogOdds);
  });
});

describe('inputs', () => {
  it('does not depend on the chosen gradient factors', () => {
    expect(analyzeLastDive([moderateDive], { gfLow: 10, gfHigh: 20 }).dcsProb).toBe(
      analyzeLastDive([moderateDive]).dcsProb,
    );
  });

  it('does not count a mix that was never breathed', () => {
    const dive = { ...moderateDive, gas: [AIR, { o2: 0.1, he: 0.7 }] };
    expectLogOdds(analyzeLastDive([dive]), -7.353);
  });

  it('counts a dive as the first again after a gap over 12 hours', () => {
    expectLogOdds(analyzeLastDive(repeatDive(moderateDive, 2, 13)), -7.353);
  });
});

describe('envelope', () => {
  const threeGasDive = createRecordedDive(
    [
      [0, 0],
      [60, 20],
      [1800, 20, { gasIdx: 1 }],
      [1860, 12, { gasIdx: 2 }],
      [1980, 0],
    ],
    { gas: [AIR, { o2: 0.32, he: 0 }, { o2: 0.5, he: 0 }] },
  );

  it.each([
    [['loading_too_low'], [createSquareDive(8, 40)]],
    [['loading_too_high'], [createSquareDive(25, 45)]],
    [['loading_too_high', 'too_deep', 'oxygen_too_high'], [createSquareDive(90, 20)]],
    [['too_shallow', 'loading_too_low'], [createSquareDive(4, 40)]],
    [['too_short'], [createSquareDive(25, 9)]],
    [['too_long'], [createSquareDive(10, 121)]],
    [['helium'], [heliumDive]],
    [['helium'], [heliumDive, scheduleAfter(heliumDive, 24, moderateDive)]],
    [['oxygen_too_low'], [{ ...moderateDive, gas: [{ o2: 0.19, he: 0 }] }]],
    [['oxygen_too_high'], [createSquareDive(33, 20, { gas: [{ o2: 0.4, he: 0 }] })]],
    [['too_many_gases'], [threeGasDive]],
    [['too_many_dives'], repeatDive(moderateDive, 7, 2)],
    [['interval_too_short'], repeatDive(moderateDive, 2, 0.1)],
    [
      ['log_truncated'],
      [
        createRecordedDive([
          [0, 0],
          [60, 15],
          [2400, 15],
        ]),
      ],
    ],
    [
      ['closed_circuit'],
      [
        createRecordedDive(
          [
            [0, 0],
            [60, 20],
            [2400, 20],
            [2550, 0],
          ].map((waypoint) => [...waypoint, { ppO2Bar: 1 }]),
          { mode: 'closed_circuit' },
        ),
      ],
    ],
  ])('gives no figure and the reasons %j', (outOfRangeReasons, dives) => {
    expect(analyzeLastDive(dives)).toMatchObject({
      dcsProb: null,
      inRange: false,
      outOfRangeReasons,
    });
  });

  it('admits oxygen at 6 m', () => {
    const dive = createRecordedDive(
      [
        [0, 0],
        [100, 30],
        [1500, 30],
        [1700, 6, { gasIdx: 1 }],
        [2000, 6, { gasIdx: 1 }],
        [2060, 0],
      ],
      { gas: [AIR, { o2: 1, he: 0 }] },
    );
    expect(analyzeLastDive([dive]).inRange).toBe(true);
  });
});

describe('formatDcsFigure', () => {
  it.each([
    [0.0255, 'about 1 in 40'],
    [0.00671, 'about 1 in 100'],
    [0.000276, 'about 1 in 4,000'],
    [0.0001, 'about 1 in 10,000'],
    [0.0000876, 'fewer than 1 in 10,000'],
  ])('formats %d as "%s"', (dcsProb, expectedText) => {
    expect(formatDcsFigure(dcsProb)).toBe(expectedText);
  });
});
