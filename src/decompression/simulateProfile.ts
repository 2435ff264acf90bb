// Steps through one profile, loading the tissues and evaluating the ceiling at every point.
import type { ChunkedTask } from '@/src/async/chunkedTask';
import type { Dive, DiveSample } from '@/src/dives/dive';

import { createCeilingTracker } from './ceilingTracker';
import type { GradientFactors } from './gradientFactors';
import { convertToPressures, convertToTissues, loadSegment, type TissuePressures } from './tissues';
import { calculateSurfaceGf, calculateToleratedDepthM, type Tissue } from './zhl16c';

// The ceiling often peaks between samples, so longer segments are split into equal steps.
const MAX_STEP_S = 10;
const POINTS_PER_CHUNK = 2500;

export interface CeilingPoint {
  tS: number;
  depthM: number;
  ceilingM: number;
  /** The diver is shallower than the ceiling at GF 100, whatever the chosen gradient factors. */
  isBeyondModelLimit: boolean;
}

export interface ProfileSimulation {
  tissuesAtSurface: Tissue[];
  /** The highest surface GF of the compartments, as a fraction; it can be negative. */
  surfaceGf: number;
  /** 1-based number of the compartment with `surfaceGf`. */
  leadingCompartment: number;
  ceilingSeries: CeilingPoint[];
  /** Minimum of depth - ceiling in metres, negative for a violation; null with no ceiling. */
  minCeilingMargin: number | null;
}

/** `profile` runs from tS = 0 to surfacing. */
export function* simulateProfile(
  { gas, mode }: Pick<Dive, 'gas' | 'mode'>,
  profile: DiveSample[],
  tissuesAtStart: Tissue[],
  gradientFactors: GradientFactors,
): ChunkedTask<ProfileSimulation> {
  const pressures = convertToPressures(tissuesAtStart);
  const calculateCeilingM = createCeilingTracker(gradientFactors);
  const ceilingSeries: CeilingPoint[] = [];
  let minMarginM = Infinity;

  function evaluatePoint(tS: number, depthM: number): void {
    const ceilingM = calculateCeilingM(pressures);
    const isBeyondModelLimit = depthM < ceilingM && exceedsMValue(pressures, depthM);
    ceilingSeries.push({ tS, depthM, ceilingM, isBeyondModelLimit });
    if (ceilingM > 0) minMarginM = Math.min(minMarginM, depthM - ceilingM);
  }

  evaluatePoint(profile[0].tS, profile[0].depthM);
  for (let sampleIndex = 1; sampleIndex < profile.length; sampleIndex++) {
    const start = profile[sampleIndex - 1];
    const end = profile[sampleIndex];
    const isOnLoop = mode === 'closed_circuit' && !start.isBailout;
    const breathingGas = { mix: gas[start.gasIdx], ppO2Bar: isOnLoop ? start.ppO2Bar : undefined };
    const stepCount = Math.ceil((end.tS - start.tS) / MAX_STEP_S) || 1;
    const stepS = (end.tS - start.tS) / stepCount;
    const stepM = (end.depthM - start.depthM) / stepCount;

    // Counting back from `end` makes the last step land on its time and depth exactly.
    for (let remainingSteps = stepCount - 1; remainingSteps >= 0; remainingSteps--) {
      const depthM = end.depthM - remainingSteps * stepM;
      loadSegment(pressures, breathingGas, depthM - stepM, depthM, stepS);
      evaluatePoint(end.tS - remainingSteps * stepS, depthM);
      if (ceilingSeries.length % POINTS_PER_CHUNK === 0) yield;
    }
  }

  const tissuesAtSurface = convertToTissues(pressures);
  const surfaceGfs = tissuesAtSurface.map(calculateSurfaceGf);
  const surfaceGf = Math.max(...surfaceGfs);
  return {
    tissuesAtSurface,
    surfaceGf,
    leadingCompartment: surfaceGfs.indexOf(surfaceGf) + 1,
    ceilingSeries,
    minCeilingMargin: minMarginM === Infinity ? null : minMarginM,
  };
}

function exceedsMValue({ n2, he }: TissuePressures, depthM: number): boolean {
  return n2.some((_, index) => calculateToleratedDepthM(index, n2[index], he[index], 1) > depthM);
}
