import { parseFirstDive, parseItems } from '@/__tests__/support/diveImport/parsing';
import { writeShearwaterXml } from '@/__tests__/support/diveImport/xmlFixtures';

const parseShearwater = (parts, fileName?) => parseFirstDive(writeShearwaterXml(parts), fileName);

it.each([
  ['milliseconds', [0, 10_000, 20_000]],
  ['seconds', [0, 10, 20]],
])('reads sample times in %s', (_unit, times) => {
  expect(parseShearwater({ times }).samples.map(({ tS }) => tS)).toEqual([0, 10, 20]);
});

it('converts feet to metres', () => {
  expect(
    parseShearwater({ header: '<imperialUnits>True</imperialUnits>', depths: [0, 100, 0] })
      .maxDepthM,
  ).toBe(30.48);
});

it('ignores a zero gas fraction', () => {
  expect(
    parseShearwater({ oxygenFractions: [0.319999993, 0, 0.5] }).gas.map(({ o2 }) => o2),
  ).toEqual([0.32, 0.5]);
});

it('keeps ppO2 only while on the loop', () => {
  const { samples } = parseShearwater({ circuits: ['CC/BO', 'OC/BO', 'CC/BO'] });
  expect(samples.map(({ ppO2Bar }) => ppO2Bar)).toEqual([1.3, undefined, 1.3]);
});

it('reads the pressures of a freedive as depths', () => {
  const dive = parseShearwater({
    header: '<startSurfacePressure>1010</startSurfacePressure>',
    depths: [1010, 2010, 1010],
    oxygenFractions: [0, 0, 0],
    circuits: ['CC/BO', 'CC/BO', 'CC/BO'],
  });
  expect(dive).toMatchObject({ mode: 'freedive', maxDepthM: 9.997 });
});

describe('the start date', () => {
  const ambiguous = { startDate: '4/6/2024 11:58:49 AM' };

  it.each([
    ['17/11/2025 11:18:46', '2025-11-17T11:18:46'],
    ['26/10/2026 3:03:23 PM', '2026-10-26T15:03:23'],
    ['4/6/2024 11:58:49 AM', '2024-04-06T11:58:49'],
    ['04.06.2024 11:58:49', '2024-06-04T11:58:49'],
    ['2024/06/04 11:58:49', '2024-06-04T11:58:49'],
    ['Sat Mar 5 10:15:00 2016', '2016-03-05T10:15:00'],
  ])('%s is %s', (startDate, expected) => {
    expect(parseShearwater({ startDate }).startAt).toBe(expected);
  });

  it('has an alternative when day and month could be swapped', () => {
    expect(parseItems(writeShearwaterXml(ambiguous))[0].alternativeStartAt).toBe(
      '2024-06-04T11:58:49',
    );
  });

  it('is settled by the default file name', () => {
    const [item] = parseItems(
      writeShearwaterXml(ambiguous),
      'Tern[C9526B13]#86 2024-6-4 11-58-49.xml',
    );
    expect(item).toMatchObject({
      dive: { startAt: '2024-06-04T11:58:49' },
      alternativeStartAt: undefined,
    });
  });
});
