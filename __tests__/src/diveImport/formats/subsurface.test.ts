import { parseDives, parseFirstDive, parseItems } from '@/__tests__/support/diveImport/parsing';
import {
  writeSubsurface,
  writeSubsurfaceDive,
  writeSubsurfaceLog,
  writeSubsurfaceSamples,
} from '@/__tests__/support/diveImport/xmlFixtures';

const CYLINDERS =
  "<cylinder o2='100.0%' use='oxygen'/><cylinder o2='18.0%' he='45.0%' use='diluent'/>";
const SHALLOW_SAMPLES = writeSubsurfaceSamples([
  [0, 0],
  [10, 5],
]);
const parseSubsurface = (parts) => parseFirstDive(writeSubsurface(parts));

it('finds dives inside and outside trips', () => {
  expect(
    parseDives(writeSubsurfaceLog(`<trip>${writeSubsurfaceDive()}</trip>`, writeSubsurfaceDive())),
  ).toHaveLength(2);
});

it('reads version 1, whose samples are directly in the dive', () => {
  const xml = `<dives><program name='subsurface'/><dive date='2011-12-02'>${SHALLOW_SAMPLES}</dive></dives>`;
  expect(parseFirstDive(xml).maxDepthM).toBe(5);
});

it('uses the first computer that has a profile', () => {
  const computers = `<divecomputer/><divecomputer>${SHALLOW_SAMPLES}</divecomputer>`;
  const xml = writeSubsurface().replace('<divecomputer', `${computers}<divecomputer`);
  expect(parseFirstDive(xml).maxDepthM).toBe(5);
});

it.each([
  ['119:55 min', 7195],
  ['1:59:55', 7195],
  ['45 min', 2700],
])('reads the duration %s', (duration, expectedS) => {
  expect(
    parseSubsurface({ attributes: `date='2026-03-14' duration='${duration}'` }).durationS,
  ).toBe(expectedS);
});

it.each([
  ["cylinder='1' value='50'", { o2: 0.18, he: 0.45 }],
  ["cylinder='7' o2='80.0%' value='50'", { o2: 0.8, he: 0 }],
  ["value='1835026'", { o2: 0.18, he: 0.28 }],
])('reads the gas change %s', (attributes, expectedGas) => {
  const events = `<event time='20:00 min' name='gaschange' ${attributes}/>`;
  expect(parseSubsurface({ cylinders: CYLINDERS, events }).gas[1]).toEqual(expectedGas);
});

it.each([
  ['takes the helium from the one cylinder with that oxygen', CYLINDERS, 0.45],
  ['has no helium if two cylinders have that oxygen', `${CYLINDERS}<cylinder o2='18.0%'/>`, 0],
])('a gas change that gives only the oxygen %s', (_case, cylinders, expectedHe) => {
  const events = "<event time='20:00 min' name='gaschange' value='18'/>";
  expect(parseSubsurface({ cylinders, events }).gas[1]).toEqual({ o2: 0.18, he: expectedHe });
});

it('prefers the recorded profile to the plan of the same dive', () => {
  const plan = `<divecomputer model='planned dive'>${SHALLOW_SAMPLES}</divecomputer>`;
  const xml = writeSubsurface().replace('<divecomputer', `${plan}<divecomputer`);
  expect(parseFirstDive(xml).maxDepthM).toBe(18.5);
});

it('skips a planned dive', () => {
  const xml = writeSubsurfaceLog(
    writeSubsurfaceDive({ computer: "model='planned dive'" }),
    writeSubsurfaceDive(),
  );
  expect(parseItems(xml)[0]).toMatchObject({ kind: 'skipped', reason: 'planned' });
});

describe('a rebreather dive', () => {
  const rebreather = { computer: "dctype='CCR'", cylinders: CYLINDERS };
  const listBailoutTimes = (parts) =>
    parseSubsurface({ ...rebreather, ...parts })
      .samples.filter(({ isBailout }) => isBailout)
      .map(({ tS }) => tS);

  it('starts on the diluent', () => {
    expect(parseSubsurface(rebreather).gas).toEqual([{ o2: 0.18, he: 0.45 }]);
  });

  it.each([
    ['setpoints', "po2='0.7 bar'", "po2='1.3 bar'"],
    [
      'cells that are logged only on change',
      "sensor1='0.7 bar' sensor2='0.6 bar' sensor3='1.3 bar'",
      "sensor1='1.4 bar'",
    ],
    [
      'the computer’s voted value',
      "dc_supplied_ppo2='0.7 bar' sensor1='0.5 bar'",
      "dc_supplied_ppo2='1.3 bar'",
    ],
  ])('takes ppO2 from %s', (_source, first, second) => {
    const samples = `<sample time='0:00 min' depth='1 m' ${first}/><sample time='1:00 min' depth='9 m' ${second}/>`;
    expect(
      parseSubsurface({ ...rebreather, samples }).samples.map(({ ppO2Bar }) => ppO2Bar),
    ).toEqual([0.7, 1.3]);
  });

  it('takes a setpoint from an event', () => {
    const events = "<event name='SP change' value='1200'/>";
    expect(parseSubsurface({ ...rebreather, events }).samples[0].ppO2Bar).toBe(1.2);
  });

  it('is on bailout while an open-circuit cylinder is in use', () => {
    const cylinders = `${CYLINDERS}<cylinder o2='50.0%'/>`;
    const events = `<event time='2:00 min' name='gaschange' cylinder='2'/>
      <event time='20:00 min' name='gaschange' cylinder='1'/>`;
    expect(listBailoutTimes({ cylinders, events })).toEqual([120]);
  });

  it('stays on the loop at a gas change if no cylinder is marked as diluent', () => {
    const cylinders = "<cylinder/><cylinder o2='50.0%'/>";
    const events = "<event time='2:00 min' name='gaschange' cylinder='1'/>";
    expect(listBailoutTimes({ cylinders, events })).toEqual([]);
  });

  it('bails out at a mode change', () => {
    const events = "<event time='20:00 min' name='modechange' divemode='OC'/>";
    expect(listBailoutTimes({ events })).toEqual([1200, 1860]);
  });
});
