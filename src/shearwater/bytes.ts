// Byte helpers for Shearwater's logs and protocol, whose integers are unsigned and big-endian.

/** DataView has no accessor for the 3-byte integers that both use. */
export function readUint(bytes: Uint8Array, offset: number, size: number): number {
  let value = 0;
  for (let index = offset; index < offset + size; index += 1) value = value * 256 + bytes[index];
  return value;
}

export function encodeUint(value: number, size: number): number[] {
  return Array.from({ length: size }, (_, index) => (value >>> (8 * (size - 1 - index))) & 0xff);
}

export function hasPrefix(bytes: Uint8Array, prefix: readonly number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

export function isZeroFilled(bytes: Uint8Array): boolean {
  return bytes.every((byte) => byte === 0);
}

/** Views of `size` bytes each. The last is shorter if the length is not a multiple of `size`. */
export function splitBytes(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}
