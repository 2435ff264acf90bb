// Extracts the legacy logs from a copy of a Predator's whole memory, which is a ring of blocks.
import { hasPrefix, readUint, splitBytes } from '@/src/shearwater/bytes';

import { BLOCK_SIZE, CLOSING_MARKER, FINAL_MARKER, OPENING_MARKER } from './legacyLayout';

const IMAGE_SIZE = 131_200;
const RING_SIZE = 128_512;
const DIVE_NUMBER_OFFSET = 2;

export function isMemoryImage(bytes: Uint8Array): boolean {
  return bytes.length === IMAGE_SIZE && hasPrefix(bytes.subarray(-BLOCK_SIZE), FINAL_MARKER);
}

export function extractLegacyLogs(image: Uint8Array): Uint8Array[] {
  // With the ring repeated, a dive that wraps round its end is contiguous.
  const unrolledRing = new Uint8Array(2 * RING_SIZE);
  unrolledRing.set(image.subarray(0, RING_SIZE));
  unrolledRing.copyWithin(RING_SIZE, 0, RING_SIZE);

  const logs: Uint8Array[] = [];
  let opening: { offset: number; diveNumber: number } | null = null;
  for (const block of splitBytes(unrolledRing, BLOCK_SIZE)) {
    const offset = block.byteOffset;
    const diveNumber = readUint(block, DIVE_NUMBER_OFFSET, 2);
    if (hasPrefix(block, OPENING_MARKER)) {
      opening = offset < RING_SIZE ? { offset, diveNumber } : null;
    } else if (hasPrefix(block, CLOSING_MARKER)) {
      if (opening?.diveNumber === diveNumber) {
        logs.push(unrolledRing.subarray(opening.offset, offset + BLOCK_SIZE));
      }
      opening = null;
    }
  }
  return logs;
}
