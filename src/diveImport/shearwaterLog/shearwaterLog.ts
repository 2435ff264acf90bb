// Decodes the header and samples that the native and legacy Shearwater layouts have in common.
import { createGasFromPercent, createRawDive, type RawDive } from '@/src/diveImport/rawDive';
import { convertToMetres, type DepthUnit } from '@/src/dives/depthUnit';
import type { DiveMode } from '@/src/dives/dive';
import { convertSecondsToWallClock } from '@/src/dives/wallClock';
import { readUint } from '@/src/shearwater/bytes';

export const DEFAULT_INTERVAL_S = 10;

const HEADER_OFFSETS = { units: 8, startTime: 12 };
const SAMPLE_OFFSETS = { depth: 0, ppO2: 6, o2: 7, he: 8, status: 11 };
const OPEN_CIRCUIT_MASK = 0x10;
const SEMI_CLOSED_MASK = 0x08;
const FIRST_VERSION_WITH_MODE = 8;
const CLOSED_CIRCUIT_MODE_CODES: (number | null)[] = [0, 5];
// In the other modes the diver can change circuit under water, so each sample's status decides.
const FIXED_MODES_BY_CODE = new Map<number | null, DiveMode>([
  [2, 'gauge'],
  [3, 'gauge'],
  [7, 'freedive'],
  [12, 'open_circuit'],
]);

/** The parts of a log, as the parser of its layout locates them. */
export interface ShearwaterLog {
  /** The first opening record or the opening block. */
  header: Uint8Array;
  version: number;
  modeCode: number;
  durationS: number;
  intervalS: number;
  /** Each starts at its depth field, without the type byte of the native layout. */
  samples: Uint8Array[];
  /** A native freedive log has these in place of `samples`. */
  freediveDepthsM?: number[];
}

export function readDepthUnit({ header }: ShearwaterLog): DepthUnit {
  return header[HEADER_OFFSETS.units] === 1 ? 'feet' : 'metres';
}

export function convertLogToRawDive(log: ShearwaterLog): RawDive {
  const { header, intervalS, freediveDepthsM = [] } = log;
  const modeCode = log.version >= FIRST_VERSION_WITH_MODE ? log.modeCode : null;
  const fixedMode = freediveDepthsM.length > 0 ? 'freedive' : FIXED_MODES_BY_CODE.get(modeCode);
  const depthUnit = readDepthUnit(log);
  const rawDive = createRawDive({
    startAt: convertSecondsToWallClock(readUint(header, HEADER_OFFSETS.startTime, 4)),
    statedDurationS: log.durationS,
    defaultMode: CLOSED_CIRCUIT_MODE_CODES.includes(modeCode) ? 'closed_circuit' : fixedMode,
    depthsM: freediveDepthsM.map((value, index) => ({ tS: index * intervalS, value })),
  });

  log.samples.forEach((sample, index) => {
    const tS = index * intervalS;
    const depth = readUint(sample, SAMPLE_OFFSETS.depth, 2) / 10;
    const o2Percent = sample[SAMPLE_OFFSETS.o2];
    const gas = o2Percent > 0 ? createGasFromPercent(o2Percent, sample[SAMPLE_OFFSETS.he]) : null;
    rawDive.depthsM.push({ tS, value: convertToMetres(depth, depthUnit) });
    rawDive.gasSwitches.push({ tS, value: gas });
    rawDive.modeChanges.push({
      tS,
      value: fixedMode ?? decodeCircuit(sample[SAMPLE_OFFSETS.status]),
    });
    rawDive.measuredPpO2Bar.push({ tS, value: sample[SAMPLE_OFFSETS.ppO2] / 100 });
  });
  return rawDive;
}

function decodeCircuit(status: number): DiveMode {
  if (status & OPEN_CIRCUIT_MASK) return 'open_circuit';
  return status & SEMI_CLOSED_MASK ? 'semi_closed' : 'closed_circuit';
}
