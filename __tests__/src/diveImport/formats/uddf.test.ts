import { parseFirstDive } from '@/__tests__/support/diveImport/parsing';
import { writeUddfDocument } from '@/__tests__/support/diveImport/xmlFixtures';

const TRIMIX = { o2: 0.18, he: 0.45 };
const parseUddf = (parts) => parseFirstDive(writeUddfDocument(parts));

it('keeps the mixes in order of use', () => {
  const dive = parseUddf({
    atStart: '<switchmix ref="bottom"/>',
    atDepth: '<switchmix ref="deco"/>',
  });
  expect(dive.gas).toEqual([TRIMIX, { o2: 0.5, he: 0 }]);
});

it('defaults to the first tank, not the first defined mix', () => {
  expect(
    parseUddf({ tanks: '<tankdata><link ref="d12"/><link ref="bottom"/></tankdata>' }).gas,
  ).toEqual([TRIMIX]);
});

it('reads mixes written in percent', () => {
  const mixes = '<mix id="tx"><o2>18</o2><he>45</he></mix>';
  expect(parseUddf({ mixes, atStart: '<switchmix ref="tx"/>' }).gas).toEqual([TRIMIX]);
});

it('finds gas definitions that follow the dives', () => {
  const xml = writeUddfDocument({ atStart: '<switchmix ref="bottom"/>' });
  const reorderedXml = xml.replace(
    /(<gasdefinitions>.*<\/gasdefinitions>)(.*<\/profiledata>)/s,
    '$2$1',
  );
  expect(parseFirstDive(reorderedXml).gas).toEqual([TRIMIX]);
});

it('reads the split date of version 2', () => {
  const header =
    '<date><year>2011</year><month>5</month><day>7</day></date><time><hour>9</hour><minute>1</minute></time>';
  expect(parseUddf({ header }).startAt).toBe('2011-05-07T09:01:00');
});

it.each([
  ['<divemode type="closedcircuit"/>', 'closed_circuit'],
  ['<divemode type="semiclosedcircuit"/>', 'semi_closed'],
  ['<divemode type="apnoe"/>', 'freedive'],
  ['<setpo2>130000</setpo2>', 'closed_circuit'],
  ['<setpo2>0</setpo2>', 'open_circuit'],
])('reads %s as %s', (atStart, expectedMode) => {
  expect(parseUddf({ atStart }).mode).toBe(expectedMode);
});

it('reads a rebreather apparatus as closed circuit', () => {
  const header = `<informationbeforedive>
    <datetime>2026-03-14T09:30:00</datetime><apparatus>rebreather</apparatus>
  </informationbeforedive>`;
  expect(parseUddf({ header }).mode).toBe('closed_circuit');
});

it.each([
  ['a setpoint in pascals', '<setpo2>130000</setpo2>'],
  ['a calculated value in bar', '<calculatedpo2>1.29999995</calculatedpo2>'],
  ['the median cell', '<ppo2>20000</ppo2><ppo2>131000</ppo2><ppo2>130000</ppo2>'],
])('takes ppO2 from %s', (_source, element) => {
  expect(
    parseUddf({ atStart: '<divemode type="closedcircuit"/>' + element }).samples[0].ppO2Bar,
  ).toBe(1.3);
});
