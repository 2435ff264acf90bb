import fc from 'fast-check';

import { writeLegacyLog, writeNativeLog } from '@/__tests__/support/diveImport/binaryFixtures';
import {
  encodeContent,
  getRejectionReason,
  parseDives,
} from '@/__tests__/support/diveImport/parsing';
import { XML_BY_FORMAT } from '@/__tests__/support/diveImport/xmlFixtures';

const RUN_OPTIONS = { seed: 20270109, numRuns: 250 };
const XML_FILES = Object.entries(XML_BY_FORMAT);
const ALL_FILES = [
  ...XML_FILES,
  ['native log', writeNativeLog()],
  ['legacy log', writeLegacyLog()],
];
const EXTREME_VALUES = [
  '',
  '-1',
  '0',
  '1e308',
  '-1e308',
  '1e-320',
  '9'.repeat(400),
  'NaN',
  'Infinity',
  '1,2,3',
];

function isValidDive({ startAt, durationS, maxDepthM, gas, samples }) {
  const isValidSample = ({ tS, depthM, gasIdx, ppO2Bar = 1 }, index) =>
    [tS, depthM, ppO2Bar].every(Number.isFinite) &&
    tS > (samples[index - 1]?.tS ?? -1) &&
    depthM >= 0 &&
    depthM <= maxDepthM &&
    gasIdx < Math.max(1, gas.length);
  return (
    !Number.isNaN(Date.parse(startAt)) &&
    Number.isInteger(durationS) &&
    durationS > 0 &&
    maxDepthM <= 200 &&
    gas.every(({ o2, he }) => o2 > 0 && he >= 0 && o2 + he < 1.001) &&
    samples.length >= 2 &&
    samples.every(isValidSample)
  );
}

function expectValidDivesOrRejection(content) {
  const dives = getRejectionReason(content) ? [] : parseDives(content);
  expect(dives.filter((dive) => !isValidDive(dive))).toEqual([]);
}

it.each(ALL_FILES)('rejects %s when cut at any length', (_format, content) => {
  const bytes = encodeContent(content);
  const acceptedLengths = [...bytes.keys()].filter(
    (length) => !getRejectionReason(bytes.subarray(0, length)),
  );
  expect(acceptedLengths).toEqual([]);
});

it.each(ALL_FILES)(
  'gives valid dives or DiveFileError for %s with changed bytes',
  (_format, content) => {
    const change = fc.tuple(fc.nat(content.length - 1), fc.nat(255));
    const property = fc.property(fc.array(change, { minLength: 1, maxLength: 6 }), (changes) => {
      const bytes = encodeContent(content);
      for (const [offset, value] of changes) bytes[offset] = value;
      expectValidDivesOrRejection(bytes);
    });
    fc.assert(property, RUN_OPTIONS);
  },
);

it.each(ALL_FILES)(
  'gives valid dives or DiveFileError for %s with a range removed or repeated',
  (_format, content) => {
    const bytes = encodeContent(content);
    const property = fc.property(fc.nat(bytes.length), fc.nat(bytes.length), (end, start) =>
      expectValidDivesOrRejection([...bytes.subarray(0, end), ...bytes.subarray(start)]),
    );
    fc.assert(property, RUN_OPTIONS);
  },
);

it.each(XML_FILES)(
  'gives valid dives or DiveFileError for %s with any number made extreme',
  (_format, xml) => {
    for (const { 0: digits, index } of xml.matchAll(/\d+(\.\d+)?/g)) {
      for (const value of EXTREME_VALUES) {
        expectValidDivesOrRejection(xml.slice(0, index) + value + xml.slice(index + digits.length));
      }
    }
  },
);

it.each(XML_FILES)(
  'gives valid dives or DiveFileError for %s with markup inserted',
  (_format, xml) => {
    const markup = fc.constantFrom(
      '<',
      '>',
      '"',
      "'",
      '/',
      '<!--',
      '<![CDATA[',
      '<?',
      '<!DOCTYPE a>',
      '<1/>',
      '<a:b:c/>',
      '<dive/>',
      '<#text/>',
    );
    const property = fc.property(fc.nat(xml.length), markup, (index, insertion) =>
      expectValidDivesOrRejection(xml.slice(0, index) + insertion + xml.slice(index)),
    );
    fc.assert(property, RUN_OPTIONS);
  },
);
