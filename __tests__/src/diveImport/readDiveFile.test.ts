import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { XMLParser } from 'fast-xml-parser';

import { encodeContent } from '@/__tests__/support/diveImport/parsing';
import { writeSubsurface } from '@/__tests__/support/diveImport/xmlFixtures';
import { createFile } from '@/dev/samples/dives/sampleFiles';
import { readDiveFile } from '@/src/diveImport/readDiveFile';

jest.mock('@exodus/bytes/encoding-lite.js', () => ({ legacyHookDecode: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it('decodes the bytes in an event-loop turn of its own', async () => {
  const xml = writeSubsurface();
  const calls = [];
  const recordCall = (name, result) => () => {
    calls.push(name);
    return result;
  };
  const file = createFile('log.ssrf', encodeContent(xml));
  file.readBytes = recordCall('read', file.readBytes());
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback) => {
    calls.push('yield');
    setImmediate(callback);
  });
  legacyHookDecode.mockImplementation(recordCall('decode', xml));
  jest.spyOn(XMLParser.prototype, 'parse').mockImplementation(recordCall('parse', []));

  await readDiveFile(file, {
    signal: new AbortController().signal,
    getMonotonicMs: () => 0,
    onProgress: () => {},
  });
  expect(calls).toEqual(['read', 'yield', 'decode', 'yield', 'parse']);
});
