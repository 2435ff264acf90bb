// Compresses a log as a Shearwater does; the inverse of src/shearwater/LogDecompressor.ts.
const LITERAL_FLAG = 0x100;
const MAX_ZERO_RUN = 0xff;
const END_CODE = 0;

export function compressLog(log: Uint8Array): Uint8Array {
  const codes: number[] = [];
  log.forEach((byte, index) => {
    const difference = index < 32 ? byte : byte ^ log[index - 32];
    if (difference !== 0) codes.push(LITERAL_FLAG | difference);
    else if (codes[codes.length - 1] < MAX_ZERO_RUN) codes[codes.length - 1] += 1;
    else codes.push(1);
  });
  // Eight 9-bit codes fill nine bytes.
  do codes.push(END_CODE);
  while (codes.length % 8 !== 0);

  const bits = codes.map((code) => code.toString(2).padStart(9, '0')).join('');
  return Uint8Array.from(bits.match(/.{8}/g) ?? [], (byteBits) => parseInt(byteBits, 2));
}
