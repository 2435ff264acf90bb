// Parses the layout of the Predator and early Petrel: opening block, samples, closing block.
import { DiveFileError } from '@/src/diveImport/DiveFileError';
import { assertSampleCount } from '@/src/diveImport/limits';
import { hasPrefix, isZeroFilled, readUint, splitBytes } from '@/src/shearwater/bytes';

import { DEFAULT_INTERVAL_S, type ShearwaterLog } from './shearwaterLog';

export const BLOCK_SIZE = 128;
export const OPENING_MARKER = [0xff, 0xff];
export const CLOSING_MARKER = [0xff, 0xfe];
export const FINAL_MARKER = [0xff, 0xfd];

const OPENING_OFFSETS = { modeCode: 112, version: 127 };
const CLOSING_DURATION_OFFSET = 6;
const FINAL_MODEL_OFFSET = 13;
const PREDATOR_MODEL = 2;

export function parseLegacyLog(bytes: Uint8Array): ShearwaterLog {
  const lastBlock = bytes.subarray(-BLOCK_SIZE);
  const hasFinalBlock = hasPrefix(lastBlock, FINAL_MARKER);
  const closingOffset = bytes.length - (hasFinalBlock ? 2 : 1) * BLOCK_SIZE;
  const isAligned = closingOffset >= BLOCK_SIZE && closingOffset % BLOCK_SIZE === 0;
  if (!isAligned || !hasPrefix(bytes.subarray(closingOffset), CLOSING_MARKER)) {
    throw new DiveFileError('truncated', `The log has no closing block at offset=${closingOffset}`);
  }

  const sampleSize = hasFinalBlock && lastBlock[FINAL_MODEL_OFFSET] !== PREDATOR_MODEL ? 32 : 16;
  const sampleBytes = bytes.subarray(BLOCK_SIZE, closingOffset);
  assertSampleCount(sampleBytes.length / sampleSize);
  return {
    header: bytes.subarray(0, BLOCK_SIZE),
    version: bytes[OPENING_OFFSETS.version],
    modeCode: bytes[OPENING_OFFSETS.modeCode],
    durationS: readUint(bytes, closingOffset + CLOSING_DURATION_OFFSET, 2) * 60,
    intervalS: DEFAULT_INTERVAL_S,
    samples: splitBytes(sampleBytes, sampleSize).filter((sample) => !isZeroFilled(sample)),
  };
}
