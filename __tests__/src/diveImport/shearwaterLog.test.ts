import {
  createNativeSample,
  writeLegacyLog,
  writeNativeLog,
} from '@/__tests__/support/diveImport/binaryFixtures';
import {
  getRejectionReason,
  parseDives,
  parseFirstDive,
} from '@/__tests__/support/diveImport/parsing';
import { createRecord } from '@/dev/samples/dives/writeShearwaterLog';

const listTimes = (log) => parseFirstDive(log).samples.map(({ tS }) => tS);

describe('the native layout', () => {
  it('gives the start, duration, depth and gas', () => {
    expect(parseFirstDive(writeNativeLog())).toMatchObject({
      startAt: '2026-01-22T12:27:46',
      durationS: 2447,
      maxDepthM: 18.5,
      gas: [{ o2: 0.32, he: 0 }],
    });
  });

  it('spaces samples by the stated interval, from 0 s', () => {
    expect(listTimes(writeNativeLog())).toEqual([0, 2]);
  });

  it('uses 10 s without an interval record', () => {
    expect(listTimes(writeNativeLog({ omittedType: 0x15 }))).toEqual([0, 10]);
  });

  it.each([0xe1, 0x30, 0x00])('does not advance time at a record of type %i', (type) => {
    const samples = [createNativeSample(), createRecord(type), createNativeSample()];
    expect(listTimes(writeNativeLog({ samples }))).toEqual([0, 2]);
  });

  it('rejects an interval of 0', () => {
    expect(getRejectionReason(writeNativeLog({ fieldsByType: { 0x15: { 23: [0, 0] } } }))).toBe(
      'malformed',
    );
  });

  it('is truncated without a closing record', () => {
    expect(getRejectionReason(writeNativeLog({ omittedType: 0x24 }))).toBe('truncated');
  });

  it('converts feet to metres', () => {
    expect(parseFirstDive(writeNativeLog({ fieldsByType: { 0x10: { 8: [1] } } })).maxDepthM).toBe(
      5.639,
    );
  });

  it('reads the loop ppO2 and a bailout from the samples', () => {
    const samples = [createNativeSample({ 7: [130], 12: [0] }), createNativeSample()];
    expect(parseFirstDive(writeNativeLog({ samples })).samples).toMatchObject([
      { ppO2Bar: 1.3 },
      { isBailout: true },
    ]);
  });

  it.each([
    [0, 'closed_circuit'],
    [2, 'gauge'],
    [99, 'open_circuit'],
  ])('reads mode %i as %s', (modeCode, expectedMode) => {
    expect(parseFirstDive(writeNativeLog({ fieldsByType: { 0x14: { 1: [modeCode] } } })).mode).toBe(
      expectedMode,
    );
  });

  it('converts the pressures of a freedive to depths', () => {
    const thousand = [0x03, 0xe8];
    const log = writeNativeLog({
      samples: [createRecord(0x02, { 1: thousand, 9: [0x07, 0xd0] })],
      fieldsByType: { 0x11: { 16: thousand }, 0x13: { 3: thousand } },
    });
    expect(parseFirstDive(log)).toMatchObject({ mode: 'freedive', maxDepthM: 10.197 });
  });
});

describe('the legacy layout', () => {
  it.each([
    ['no final block', { sampleSize: 16 }],
    ['a Predator’s final block', { sampleSize: 16, model: 2 }],
    ['a Petrel’s final block', { sampleSize: 32, model: 3 }],
  ])('is read with %s', (_case, layout) => {
    expect(parseFirstDive(writeLegacyLog(layout))).toMatchObject({
      durationS: 1560,
      mode: 'open_circuit',
      gas: [{ o2: 0.18, he: 0.45 }],
      samples: [
        { tS: 0, depthM: 1.5 },
        { tS: 10, depthM: 18.5 },
      ],
    });
  });

  it('is found in a memory image where it wraps round the ring', () => {
    const log = writeLegacyLog();
    const image = new Uint8Array(131_200).fill(0xff);
    image.set(log.subarray(0, 128), 128_384);
    image.set(log.subarray(128), 0);
    image.set([0xff, 0xfd], 131_072);
    expect(parseDives(image)).toEqual(parseDives(log));
  });
});
