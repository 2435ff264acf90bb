import { fromHex, toHex } from '@exodus/bytes/hex.js';
import fc from 'fast-check';

import { encodePackets, extractPayload } from '@/src/shearwater/framing';
import { encodeSlip, SlipDecoder } from '@/src/shearwater/slip';

it.each([
  [1, '228010', '0100ff010400228010c0'],
  [2, '228010', 'ff01000003228010c0'],
  [1, '3510348030dbc0ffffff', '0100ff010b003510348030dbdddbdcffffffc0'],
])('encodes the variant %i request %s', (variant, payload, expectedPacket) => {
  expect(
    encodePackets([...fromHex(payload)], 'request', variant).map((packet) => toHex(packet)),
  ).toEqual([expectedPacket]);
});

it('numbers the packets of a long variant 1 request', () => {
  const packets = encodePackets(Array(20).fill(1), 'request', 1);
  expect(packets.map((packet) => toHex(packet.subarray(0, 2)))).toEqual(['0200', '0201']);
});

it.each([
  [1, '01ff03007700'],
  [2, '01ff0000027700'],
])('extracts the payload of a variant %i response', (variant, frame) => {
  expect(toHex(extractPayload(fromHex(frame), 'response', variant))).toBe('7700');
});

it.each([
  ['length', '01ff04007700'],
  ['direction', 'ff0103007700'],
  ['header size', '01ff'],
])('rejects a frame with the wrong %s', (_field, frame) => {
  expect(() => extractPayload(fromHex(frame), 'response', 1)).toThrow('does not match');
});

it('decodes any SLIP frame split at any offset', () => {
  const property = fc.property(
    fc.array(fc.constantFrom(0x00, 0xc0, 0xdb, 0xdc, 0xdd), { minLength: 1 }),
    fc.nat(20),
    (frame, offset) => {
      const stream = encodeSlip(frame);
      const decoder = new SlipDecoder();
      const frames = [stream.subarray(0, offset), stream.subarray(offset)].flatMap((chunk) =>
        decoder.decodeChunk(chunk),
      );
      expect(frames).toEqual([Uint8Array.from(frame)]);
    },
  );
  fc.assert(property, { seed: 1055 });
});

it('ignores empty SLIP frames', () => {
  expect(new SlipDecoder().decodeChunk(fromHex('c0c001c0'))).toEqual([Uint8Array.of(1)]);
});
