import {
  getRejectionReason,
  parseDives,
  parseFirstDive,
} from '@/__tests__/support/diveImport/parsing';
import { FIXTURE_DATE } from '@/__tests__/support/diveImport/createTestTarget';
import {
  writeSubsurface,
  writeSubsurfaceDive,
  writeSubsurfaceLog,
  writeSubsurfaceSamples,
  XML_BY_FORMAT,
} from '@/__tests__/support/diveImport/xmlFixtures';
import { createSampleTrip } from '@/dev/samples/dives/sampleDives';
import { writeUddf } from '@/dev/samples/dives/writeUddf';
import { parseDiveFile, parseDiveFileInSteps } from '@/src/diveImport/parseDiveFile';

const encodeUtf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe.each(Object.entries(XML_BY_FORMAT))('%s', (_format, xml) => {
  it('is detected by content, whatever the extension', () => {
    expect(parseFirstDive(xml, 'LOG.SWLOGDATA')).toMatchObject({
      startAt: '2026-03-14T09:30:00',
      durationS: 1800,
      maxDepthM: 18.5,
      mode: 'open_circuit',
    });
  });

  it.each([
    ['a UTF-8 byte-order mark', (text) => `\ufeff${text}`],
    ['UTF-16LE', encodeUtf16],
    ['UTF-16BE', (text) => encodeUtf16(text).swap16()],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['a decimal comma', (text) => text.replaceAll('18.5', '18,5')],
    ['blank lines around it', (text) => `\n\n${text}\n\n`],
  ])('gives the same dive with %s', (_variant, convert) => {
    expect(parseDives(convert(xml))).toEqual(parseDives(xml));
  });
});

describe('XML syntax', () => {
  it('ignores a dive inside a comment', () => {
    expect(
      parseDives(writeSubsurfaceLog(`<!-- ${writeSubsurfaceDive()} -->`, writeSubsurfaceDive())),
    ).toHaveLength(1);
  });

  it.each([
    ['tags inside CDATA', '<notes><![CDATA[</dive><!ENTITY]]></notes>'],
    ['">" inside an attribute', "<extradata value='depth > 30' />"],
    ['an unescaped ampersand', '<notes>Sam & Alex</notes>'],
  ])('accepts %s', (_case, events) => {
    expect(parseDives(writeSubsurface({ events }))).toEqual(parseDives(writeSubsurface()));
  });

  it('ignores namespace prefixes', () => {
    const prefixedXml = XML_BY_FORMAT.UDDF.replace(/<(\/?)(?=\w)/g, '<$1u:');
    expect(parseDives(prefixedXml)).toEqual(parseDives(XML_BY_FORMAT.UDDF));
  });
});

describe('a long dive', () => {
  const longDive = createSampleTrip(FIXTURE_DATE, 2)[2];

  it('is reassembled from its fragments without loss', () => {
    expect(parseDives(writeUddf([longDive]))).toEqual([longDive]);
  });

  it('reports progress at least every tenth of the file', () => {
    const fractions = [...parseDiveFileInSteps(writeUddf([longDive]), 'log.uddf')].flatMap(
      (step) => step.fraction ?? [],
    );
    const increments = [...fractions, 1].map(
      (fraction, index) => fraction - (fractions[index - 1] ?? 0),
    );
    expect(Math.max(...increments)).toBeLessThan(0.1);
  });
});

describe('rejection', () => {
  const writeDepths = (depthM) =>
    writeSubsurface({
      samples: writeSubsurfaceSamples([
        [0, 0],
        [10, depthM],
      ]),
    });

  it.each([
    ['empty', 'an empty file', ''],
    ['no_samples', 'a log without profiles', writeSubsurface({ samples: '' })],
    ['no_samples', 'a log without dives', writeSubsurfaceLog()],
    ['no_dates', 'a log without dates', writeSubsurface({ attributes: '' })],
    ['only_plans', 'a plan', writeSubsurface({ computer: "model='planned dive'" })],
    [
      'invalid_gas',
      'a mix over 100 %',
      writeSubsurface({ cylinders: "<cylinder o2='71%' he='40%'/>" }),
    ],
    [
      'too_long',
      'a dive of 50 hours',
      writeSubsurface({ attributes: "date='2026-03-14' duration='3000 min'" }),
    ],
    ['too_deep', 'a depth over 200 m', writeDepths(200.1)],
    ['truncated', 'half a file', writeSubsurface().slice(0, 200)],
    ['malformed', 'mismatched tags', writeSubsurface({ events: '<notes></buddy>' })],
    ['malformed', 'a reserved element name', writeSubsurface({ events: '<__proto__/>' })],
    ['malformed', 'over 1 MB of comments in a row', '<!-- -->'.repeat(130_000)],
    [
      'too_many_samples',
      'two million tags in a dive',
      writeSubsurface({ events: '<a/><b/>'.repeat(1_000_000) }),
    ],
    ['unknown_format', 'another root element', '<gpx></gpx>'],
    ['unknown_format', 'a known root with unknown children', '<dives><item/></dives>'],
    ['unknown_format', 'CSV', 'date,depth\n2026-03-14,<18'],
    ['database', 'SQLite', 'SQLite format 3\0'],
    ['archive', 'ZIP', 'PK\x03\x04'],
    ['entity_declaration', 'an entity', `<!DOCTYPE divelog [<!ENTITY a "b">]>${writeSubsurface()}`],
    [
      'excessive_nesting',
      '40 levels',
      writeSubsurface({ events: '<a>'.repeat(40) + '</a>'.repeat(40) }),
    ],
  ])('is %s for %s', (expectedReason, _case, content) => {
    expect(getRejectionReason(content)).toBe(expectedReason);
  });

  it('is too_large above 100 MB', () => {
    expect(() => parseDiveFile(new Uint8Array(100_000_001), 'log.xml').next()).toThrow(
      'exceeds 100 MB',
    );
  });

  it('is too_many_samples above 100,000', () => {
    expect(getRejectionReason(writeSubsurface({ samples: '<sample/>'.repeat(100_001) }))).toBe(
      'too_many_samples',
    );
  });

  it('does not apply at exactly 200 m', () => {
    expect(getRejectionReason(writeDepths(200))).toBeNull();
  });

  it('of a truncated log comes before its first dive', () => {
    const bytes = writeUddf(createSampleTrip(FIXTURE_DATE)).subarray(0, -100);
    expect(() => parseDiveFile(bytes, 'log.uddf').next()).toThrow('has no </uddf>');
  });
});
