// The dive that parsers and manual entry produce, and that the decompression model takes.

/** Fractions from 0 to 1; the remainder is nitrogen. */
export interface GasMix {
  o2: number;
  he: number;
}

export const AIR: GasMix = { o2: 0.21, he: 0 };

/** A dive is `closed_circuit` if any part of it is. */
export type DiveMode = 'open_circuit' | 'closed_circuit' | 'semi_closed' | 'gauge' | 'freedive';

type DiveSource = 'file' | 'bluetooth' | 'manual';

export interface DiveSample {
  /** Seconds since `Dive.startAt`, in ascending order. */
  tS: number;
  depthM: number;
  /** Index into `Dive.gas`: the diluent on closed circuit, and 0 when `gas` is empty. */
  gasIdx: number;
  /**
   * Closed circuit only: the logged ppO2, else the setpoint. Every sample breathed from the loop
   * needs one; a dive with a loop sample that lacks it is not analysed.
   */
  ppO2Bar?: number;
  /** Closed circuit only: the diver breathes `gas[gasIdx]` on open circuit at this sample. */
  isBailout?: boolean;
}

export interface Dive {
  /** The dive computer's wall-clock time with no zone, such as `2026-01-22T12:27:46`. */
  startAt: string;
  /** The stated duration. Samples can continue at the surface after it. */
  durationS: number;
  maxDepthM: number;
  mode: DiveMode;
  /** The mixes breathed, in order of first use; empty for a freedive. */
  gas: GasMix[];
  source: DiveSource;
  samples: DiveSample[];
}

/** The fields that decide whether two dives are duplicates or overlap. */
export type DiveTimeSpan = Pick<Dive, 'startAt' | 'durationS'>;

/** 0 for no dives. */
export function findMaxDepthM(dives: Pick<Dive, 'maxDepthM'>[]): number {
  return Math.max(0, ...dives.map(({ maxDepthM }) => maxDepthM));
}
