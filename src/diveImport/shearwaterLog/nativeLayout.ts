// Parses Petrel Native Format: a sequence of 32-byte records, each starting with its type.
import { DiveFileError } from '@/src/diveImport/DiveFileError';
import { assertSampleCount } from '@/src/diveImport/limits';
import { convertPressureToDepthM } from '@/src/diveImport/rawDive';
import { isZeroFilled, readUint, splitBytes } from '@/src/shearwater/bytes';

import { DEFAULT_INTERVAL_S, type ShearwaterLog } from './shearwaterLog';

const RECORD_SIZE = 32;
const FREEDIVE_SAMPLE_SIZE = 8;
const FIRST_VERSION_WITH_INTERVAL = 9;
const RECORD_TYPES = { sample: 0x01, freedive: 0x02, aveloSample: 0x03, header: 0x10 };
const REQUIRED_RECORD_TYPES = [0x10, 0x11, 0x12, 0x13, 0x14, 0x20, 0x21, 0x22, 0x23, 0x24];
const FIELDS = {
  surfacePressureMbar: { recordType: 0x11, offset: 16, size: 2 },
  densityKgM3: { recordType: 0x13, offset: 3, size: 2 },
  modeCode: { recordType: 0x14, offset: 1, size: 1 },
  version: { recordType: 0x14, offset: 16, size: 1 },
  intervalMs: { recordType: 0x15, offset: 23, size: 2 },
  durationS: { recordType: 0x20, offset: 6, size: 3 },
};

interface Records {
  samples: Uint8Array[];
  freediveSamples: Uint8Array[];
  /** The first record of each other type. */
  byType: Record<number, Uint8Array>;
}

export function parseNativeLog(bytes: Uint8Array): ShearwaterLog {
  const records = groupRecords(bytes);
  const missingType = REQUIRED_RECORD_TYPES.find((type) => !(type in records.byType));
  if (missingType !== undefined) {
    throw new DiveFileError(
      'truncated',
      `The log has no record of type=0x${missingType.toString(16)}`,
    );
  }
  return {
    header: records.byType[RECORD_TYPES.header],
    version: readField(records, 'version'),
    modeCode: readField(records, 'modeCode'),
    durationS: readField(records, 'durationS'),
    intervalS: readIntervalS(records),
    samples: records.samples,
    freediveDepthsM: readFreediveDepthsM(records),
  };
}

function groupRecords(bytes: Uint8Array): Records {
  const records: Records = { samples: [], freediveSamples: [], byType: {} };
  for (let offset = 0; offset + RECORD_SIZE <= bytes.length; offset += RECORD_SIZE) {
    const type = bytes[offset];
    const endOffset = offset + RECORD_SIZE;
    if (type === RECORD_TYPES.sample || type === RECORD_TYPES.aveloSample) {
      records.samples.push(bytes.subarray(offset + 1, endOffset));
    } else if (type === RECORD_TYPES.freedive) {
      const samples = splitBytes(bytes.subarray(offset, endOffset), FREEDIVE_SAMPLE_SIZE);
      records.freediveSamples.push(...samples.filter((sample) => !isZeroFilled(sample)));
    } else {
      records.byType[type] ??= bytes.subarray(offset, endOffset);
    }
    assertSampleCount(records.samples.length + records.freediveSamples.length);
  }
  return records;
}

function readField(records: Records, name: keyof typeof FIELDS): number {
  const { recordType, offset, size } = FIELDS[name];
  return readUint(records.byType[recordType], offset, size);
}

function readIntervalS(records: Records): number {
  const hasInterval =
    readField(records, 'version') >= FIRST_VERSION_WITH_INTERVAL &&
    FIELDS.intervalMs.recordType in records.byType;
  if (!hasInterval) return DEFAULT_INTERVAL_S;
  const intervalMs = readField(records, 'intervalMs');
  if (intervalMs === 0) throw new DiveFileError('malformed', 'The log states intervalMs=0');
  return intervalMs / 1000;
}

function readFreediveDepthsM(records: Records): number[] {
  const surfacePressureMbar = readField(records, 'surfacePressureMbar');
  const densityKgM3 = readField(records, 'densityKgM3');
  return records.freediveSamples.map((sample) =>
    convertPressureToDepthM(readUint(sample, 1, 2) - surfacePressureMbar, densityKgM3),
  );
}
