import { fromHex, toHex } from '@exodus/bytes/hex.js';
import fc from 'fast-check';

import { compressLog } from '@/dev/stand-ins/shearwater/compressLog';
import { LogDecompressor } from '@/src/shearwater/LogDecompressor';

function decompressBlock(block) {
  const decompressor = new LogDecompressor();
  decompressor.appendBlock(block);
  return decompressor.getBytes();
}

it('expands zero runs and XORs each record with the one before', () => {
  const padding = '00'.repeat(29);
  expect(toHex(decompressBlock(fromHex('808061e1f8d0740000')))).toBe(
    `01000f${padding}010015${padding}`,
  );
});

it('asks for more after a block without the end code', () => {
  expect(new LogDecompressor().appendBlock(fromHex('887fc030694554030a'))).toBe(false);
});

it('rejects a block that is not a multiple of 9 bytes', () => {
  expect(() => decompressBlock(new Uint8Array(10))).toThrow('blockSize=10');
});

it('restores any compressed log', () => {
  const property = fc.property(fc.uint8Array({ max: 2, maxLength: 600, size: 'max' }), (log) => {
    expect(decompressBlock(compressLog(log))).toEqual(log);
  });
  fc.assert(property, { seed: 9 });
});
