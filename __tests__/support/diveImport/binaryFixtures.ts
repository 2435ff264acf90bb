// Small Shearwater binary logs. Fields are maps from a byte offset to the bytes that start there.
import { createRecord } from '@/dev/samples/dives/writeShearwaterLog';

// 2026-01-22T12:27:46
const START_TIME = [0x69, 0x72, 0x17, 0xc2];

/** An open-circuit sample at 18.5 m on nitrox 32, unless `fields` says otherwise. */
export function createNativeSample(fields = {}) {
  return createRecord(0x01, { 1: [0, 185], 8: [32, 0], 12: [0x10], ...fields });
}

export function writeNativeLog({
  samples = [createNativeSample(), createNativeSample()],
  fieldsByType = {},
  omittedType = null,
} = {}) {
  const defaultFields = {
    0x10: { 1: [0xff], 12: START_TIME },
    0x14: { 1: [6], 16: [14] },
    0x15: { 23: [0x07, 0xd0] },
    0x20: { 6: [0x00, 0x09, 0x8f] },
  };
  const createRecords = (types) =>
    types
      .filter((type) => type !== omittedType)
      .map((type) => createRecord(type, { ...defaultFields[type], ...fieldsByType[type] }));
  const opening = createRecords([0x10, 0x11, 0x12, 0x13, 0x14, 0x15]);
  const closing = createRecords([0x20, 0x21, 0x22, 0x23, 0x24]);
  return Uint8Array.from([...opening, ...samples, ...closing].flat());
}

/** Two samples, at 1.5 m and 18.5 m on trimix 18/45. A `model` adds the final block. */
export function writeLegacyLog({ sampleSize = 16, model = null } = {}) {
  const log = new Uint8Array(model === null ? 384 : 512);
  log.set([0xff, 0xff]);
  log.set(START_TIME, 12);
  [15, 185].forEach((depth, index) => {
    log.set([0, depth, 0, 0, 0, 0, 0, 18, 45, 0, 0, 0x10], 128 + index * sampleSize);
  });
  log.set([0xff, 0xfe, 0, 0, 0, 0, 0, 26], 256);
  if (model !== null) log.set(createRecord(0xff, { 1: [0xfd], 13: [model] }), 384);
  return log;
}
