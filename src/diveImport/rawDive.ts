// A dive as a format's parser reads it: in metres and seconds, but not yet sorted or validated.
import { AIR, type DiveMode, type GasMix } from '@/src/dives/dive';

const STANDARD_GRAVITY = 9.80665;
const PASCALS_PER_MILLIBAR = 100;

/** A value logged at `tS`. Either is null if absent or unreadable, and the reading is then ignored. */
export interface Reading<Value> {
  tS: number | null;
  value: Value | null;
}

export interface RawDive {
  startAt: string | null;
  /** Set if the file's date is equally valid with its day and month swapped. */
  alternativeStartAt?: string;
  statedDurationS: number | null;
  /** A plan that was never dived. */
  isPlanned?: boolean;
  /** The mode and gas that apply before the first change. */
  defaultMode: DiveMode;
  defaultGas: GasMix;
  depthsM: Reading<number>[];
  gasSwitches: Reading<GasMix>[];
  modeChanges: Reading<DiveMode>[];
  measuredPpO2Bar: Reading<number>[];
  setpointsBar: Reading<number>[];
}

/** Marks a point at which a long parse can yield to the event loop. */
export interface ParseProgress {
  kind: 'progress';
  /** The part of the file that has been read, from 0 to 1. */
  fraction: number;
}

export function createRawDive(
  fields: Pick<RawDive, 'startAt' | 'statedDurationS'> & Partial<RawDive>,
): RawDive {
  return {
    depthsM: [],
    gasSwitches: [],
    modeChanges: [],
    measuredPpO2Bar: [],
    setpointsBar: [],
    ...fields,
    defaultMode: fields.defaultMode ?? 'open_circuit',
    defaultGas: fields.defaultGas ?? AIR,
  };
}

/** Every format writes air as an absent or zero oxygen content. Rounding removes float noise. */
export function createGasFromPercent(o2Percent: number | null, hePercent: number | null): GasMix {
  const he = Math.round((hePercent ?? 0) * 10) / 1000;
  return { o2: o2Percent ? Math.round(o2Percent * 10) / 1000 : AIR.o2, he };
}

export function convertPressureToDepthM(gaugePressureMbar: number, densityKgM3: number): number {
  return (gaugePressureMbar * PASCALS_PER_MILLIBAR) / (densityKgM3 * STANDARD_GRAVITY);
}

/** The median of the working cells, so that one failed cell does not skew the result. */
export function combineOxygenCells(cellsBar: (number | null)[]): number | null {
  const sortedBar = cellsBar
    .filter((cellBar): cellBar is number => cellBar !== null && cellBar > 0)
    .sort((left, right) => left - right);
  // Of two middle values the lower gives more inert gas, which is the cautious choice.
  return sortedBar[Math.floor((sortedBar.length - 1) / 2)] ?? null;
}
