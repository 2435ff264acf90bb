// The population DCS figure: a published logistic regression and the envelope it is shown in.
import dcsModel from '@/assets/data/dcs-model.json';

import type { DiveExposure } from './measureExposure';

const { coefficients, envelope, maxRepetitiveIntervalH } = dcsModel;

interface DcsInputs extends DiveExposure {
  surfaceGf: number;
  leadingCompartment: number;
  diveNumber: number;
  /** Since the previous surfacing; ignored when `diveNumber` is 1. */
  surfaceIntervalS: number;
  isClosedCircuit: boolean;
  hasHeliumInSequence: boolean;
  isLoadingIncomplete: boolean;
}

// Ordered so that an excessive dive never leads with a reason that makes it sound light.
const OUT_OF_RANGE_CHECKS = {
  loading_too_high: (inputs) => inputs.surfaceGf >= envelope.exclusiveMaxSurfaceGf,
  too_deep: (inputs) => inputs.maxDepthM > envelope.maxDepthM,
  oxygen_too_high: (inputs) => !inputs.isClosedCircuit && inputs.maxPpO2Bar > envelope.maxPpO2Bar,
  too_long: (inputs) => inputs.diveTimeS > envelope.maxDiveTimeMin * 60,
  too_many_dives: (inputs) => inputs.diveNumber > envelope.maxDiveNumber,
  loading_incomplete: (inputs) => inputs.isLoadingIncomplete,
  log_truncated: (inputs) => inputs.lastDepthM > envelope.maxLastDepthM,
  closed_circuit: (inputs) => inputs.isClosedCircuit,
  helium: (inputs) => inputs.hasHeliumInSequence,
  oxygen_too_low: (inputs) =>
    !inputs.isClosedCircuit && inputs.minOxygenFraction < envelope.minOxygenFraction,
  too_many_gases: (inputs) => inputs.gasCount > envelope.maxGasCount,
  interval_too_short: (inputs) =>
    inputs.diveNumber > 1 && inputs.surfaceIntervalS < envelope.minSurfaceIntervalMin * 60,
  too_short: (inputs) => inputs.diveTimeS < envelope.minDiveTimeMin * 60,
  too_shallow: (inputs) => inputs.maxDepthM < envelope.minDepthM,
  loading_too_low: (inputs) => inputs.surfaceGf < envelope.minSurfaceGf,
} satisfies Record<string, (inputs: DcsInputs) => boolean>;

export type OutOfRangeReason = keyof typeof OUT_OF_RANGE_CHECKS;

export interface DcsEstimate {
  /** A rate in the study's dataset, from 0 to 1; null unless `inRange`. */
  dcsProb: number | null;
  inRange: boolean;
  outOfRangeReasons: OutOfRangeReason[];
}

/** The count restarts after 12 hours, although tissue loading carries for 48. */
export function calculateDiveNumber(previousDiveNumber: number, surfaceIntervalS: number): number {
  return surfaceIntervalS > maxRepetitiveIntervalH * 3600 ? 1 : previousDiveNumber + 1;
}

export function estimateDcs(inputs: DcsInputs): DcsEstimate {
  const outOfRangeReasons = (Object.keys(OUT_OF_RANGE_CHECKS) as OutOfRangeReason[]).filter(
    (reason) => OUT_OF_RANGE_CHECKS[reason](inputs),
  );
  if (outOfRangeReasons.length > 0) return { dcsProb: null, inRange: false, outOfRangeReasons };

  const surfaceIntervalH = inputs.diveNumber === 1 ? 0 : inputs.surfaceIntervalS / 3600;
  const logOdds =
    coefficients.intercept +
    coefficients.surfaceGf * inputs.surfaceGf +
    coefficients.leadingCompartment * inputs.leadingCompartment +
    coefficients.gasCount * inputs.gasCount +
    coefficients.diveNumber * inputs.diveNumber +
    coefficients.surfaceIntervalH * surfaceIntervalH;
  return { dcsProb: 1 / (1 + Math.exp(-logOdds)), inRange: true, outOfRangeReasons };
}
