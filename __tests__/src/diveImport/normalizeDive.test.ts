import { normalizeDive } from '@/src/diveImport/normalizeDive';
import { createRawDive } from '@/src/diveImport/rawDive';
import { AIR } from '@/src/dives/dive';

const NITROX = { o2: 0.5, he: 0 };
const TRIMIX = { o2: 0.18, he: 0.45 };

const createReading = (tS, value) => ({ tS, value });

function normalizeFields(fields) {
  const depthsM = [
    createReading(0, 0),
    createReading(100, 20),
    createReading(200, 10),
    createReading(300, 0),
  ];
  return normalizeDive(
    createRawDive({ startAt: '2026-03-14T09:30:00', statedDurationS: 280, depthsM, ...fields }),
  );
}

function listSampleValues(fields, key) {
  return normalizeFields(fields).dive.samples.map((sample) => sample[key]);
}

describe('samples', () => {
  it('are sorted by time', () => {
    expect(
      listSampleValues({ depthsM: [createReading(20, 5), createReading(10, 3)] }, 'tS'),
    ).toEqual([10, 20]);
  });

  it('keep the last of equal times', () => {
    expect(
      listSampleValues(
        { depthsM: [createReading(0, 1), createReading(10, 3), createReading(10, 4)] },
        'depthM',
      ),
    ).toEqual([1, 4]);
  });

  it('are dropped without a time or a depth', () => {
    const depthsM = [
      createReading(0, 1),
      createReading(null, 2),
      createReading(20, null),
      createReading(30, 4),
    ];
    expect(listSampleValues({ depthsM }, 'tS')).toEqual([0, 30]);
  });

  it('have negative depths clamped to 0', () => {
    expect(
      listSampleValues({ depthsM: [createReading(0, -0.2), createReading(10, 3)] }, 'depthM'),
    ).toEqual([0, 3]);
  });
});

describe('duration', () => {
  it('is the stated one', () => {
    expect(normalizeFields({}).dive.durationS).toBe(280);
  });

  it.each([null, 0])('is the last sample time when statedDurationS is %s', (statedDurationS) => {
    expect(normalizeFields({ statedDurationS }).dive.durationS).toBe(300);
  });
});

describe('gases', () => {
  it('start with a switch made within 30 s', () => {
    expect(normalizeFields({ gasSwitches: [createReading(30, TRIMIX)] }).dive.gas).toEqual([
      TRIMIX,
    ]);
  });

  it('start with the default when the first switch is later', () => {
    expect(normalizeFields({ gasSwitches: [createReading(31, TRIMIX)] }).dive.gas).toEqual([
      AIR,
      TRIMIX,
    ]);
  });

  it('take the last of several switches at one time', () => {
    expect(
      normalizeFields({ gasSwitches: [createReading(100, TRIMIX), createReading(100, NITROX)] })
        .dive.gas,
    ).toEqual([AIR, NITROX]);
  });

  it('reuse the index of a mix that is breathed again', () => {
    const gasSwitches = [createReading(100, NITROX), createReading(200, { ...AIR })];
    expect(listSampleValues({ gasSwitches }, 'gasIdx')).toEqual([0, 1, 0, 0]);
  });

  it('get an interpolated sample for a switch between two samples', () => {
    const { samples } = normalizeFields({ gasSwitches: [createReading(150, NITROX)] }).dive;
    expect(samples[2]).toEqual({ tS: 150, depthM: 15, gasIdx: 1 });
  });

  it.each(['freedive', 'gauge'])('are absent in %s mode', (defaultMode) => {
    expect(normalizeFields({ defaultMode }).dive.gas).toEqual([]);
  });
});

describe('closed circuit', () => {
  const loop = {
    defaultMode: 'closed_circuit',
    setpointsBar: [createReading(100, 0.7), createReading(200, 1.3)],
  };

  it('applies if any part of the dive is on the loop', () => {
    expect(normalizeFields({ modeChanges: [createReading(200, 'closed_circuit')] }).dive.mode).toBe(
      'closed_circuit',
    );
  });

  it('holds each setpoint until the next', () => {
    expect(listSampleValues(loop, 'ppO2Bar')).toEqual([0.7, 0.7, 1.3, 1.3]);
  });

  it('prefers the measured ppO2 to the setpoint', () => {
    expect(
      listSampleValues({ ...loop, measuredPpO2Bar: [createReading(0, 1.1)] }, 'ppO2Bar'),
    ).toEqual([1.1, 1.1, 1.1, 1.1]);
  });

  it('invents no ppO2 when none is logged', () => {
    expect(listSampleValues({ defaultMode: 'closed_circuit' }, 'ppO2Bar').filter(Boolean)).toEqual(
      [],
    );
  });

  it('marks the samples of a bailout', () => {
    const modeChanges = [createReading(100, 'open_circuit'), createReading(300, 'closed_circuit')];
    expect(listSampleValues({ ...loop, modeChanges }, 'isBailout')).toEqual([
      undefined,
      true,
      true,
      undefined,
    ]);
  });
});

it.each([
  ['no_profile', { depthsM: [createReading(0, 18)] }],
  ['no_profile', { depthsM: [createReading(0, 0), createReading(120, 0)] }],
  ['planned', { isPlanned: true }],
  ['unreadable_date', { startAt: null }],
  ['too_long', { statedDurationS: 49 * 3600 }],
  ['invalid_gas', { defaultGas: { o2: 0.6, he: 0.5 } }],
])('skips a dive as %s', (reason, fields) => {
  expect(normalizeFields(fields)).toMatchObject({ kind: 'skipped', reason });
});
