import fc from 'fast-check';

import { createSamplePack } from '@/dev/fixtures/createSamplePack';
import { openLibrary } from '@/src/research/openLibrary';

const packText = createSamplePack();
const pack = JSON.parse(packText);
const INVALID_PACK = expect.objectContaining({ reason: 'invalid_pack' });

it.each([
  ['an HTML page', '<html>Sign in</html>'],
  ['other JSON', '{"error":"Forbidden"}'],
  ['a pack with no search index', JSON.stringify({ ...pack, searchIndex: undefined })],
  [
    'a pack whose index is of other papers',
    JSON.stringify({ ...pack, papers: pack.papers.slice(1) }),
  ],
])('rejects %s', (_description, text) => {
  expect(() => openLibrary(text)).toThrow(INVALID_PACK);
});

it('rejects a pack that is cut off at any offset', () => {
  fc.assert(
    fc.property(fc.nat(packText.length - 1), (length) => {
      expect(() => openLibrary(packText.slice(0, length))).toThrow(INVALID_PACK);
    }),
    { seed: 7 },
  );
});

it('tells a pack of another format version from a damaged one', () => {
  const newerText = JSON.stringify({ format: pack.format, formatVersion: pack.formatVersion + 1 });
  expect(() => openLibrary(newerText)).toThrow(
    expect.objectContaining({ reason: 'unsupported_format' }),
  );
});
