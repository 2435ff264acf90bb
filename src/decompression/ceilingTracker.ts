// Follows the ceiling through one dive, with the GF interpolated from the first stop to the surface.
import type { GradientFactors } from './gradientFactors';
import type { TissuePressures } from './tissues';
import {
  calculateInterpolatedCeilingM,
  calculateNitrogenLimitsBar,
  calculateToleratedDepthM,
} from './zhl16c';

// Trades the number of compartments solved against recalculations; it does not affect results.
const THRESHOLD_MARGIN_M = 0.25;

/**
 * The first stop and the ceiling are maxima over the compartments, and both move slowly. These are
 * the pressures tolerated at or just above each; a compartment below them sets neither.
 */
interface Thresholds {
  firstStopM: number;
  ceilingM: number;
  atFirstStopBar: number[];
  atCeilingBar: number[];
  lowestBar: number[];
}

/** Returns a function to call once for each evaluation point, in time order. */
export function createCeilingTracker(
  gradientFactors: GradientFactors,
): (pressures: TissuePressures) => number {
  const gfHigh = gradientFactors.gfHigh / 100;
  const gfLow = Math.min(gradientFactors.gfLow / 100, gfHigh);

  // gfLow is anchored at firstStopM, the running maximum of the ceiling at gfLow.
  let firstStopM = 0;
  let thresholds = calculateThresholds(0);

  function calculateThresholds(currentCeilingM: number): Thresholds {
    const ceilingM = Math.max(0, currentCeilingM - THRESHOLD_MARGIN_M);
    const gf = ceilingM === 0 ? gfHigh : gfHigh + ((gfLow - gfHigh) * ceilingM) / firstStopM;
    const atFirstStopBar = calculateNitrogenLimitsBar(firstStopM, gfLow);
    const atCeilingBar = calculateNitrogenLimitsBar(ceilingM, gf);
    const lowestBar = atCeilingBar.map((bar, index) => Math.min(bar, atFirstStopBar[index]));
    return { firstStopM, ceilingM, atFirstStopBar, atCeilingBar, lowestBar };
  }

  /** Updates firstStopM. The result is exact if it is at least `thresholds.ceilingM`. */
  function solveCeilingM({ n2, he, inert }: TissuePressures): number {
    const { atFirstStopBar, atCeilingBar, lowestBar } = thresholds;
    const candidateIndexes: number[] = [];
    for (let index = inert.length - 1; index >= 0; index--) {
      if (inert[index] <= lowestBar[index]) continue;
      if (inert[index] > atCeilingBar[index]) candidateIndexes.push(index);
      if (inert[index] > atFirstStopBar[index]) {
        const depthM = calculateToleratedDepthM(index, n2[index], he[index], gfLow);
        if (depthM > firstStopM) firstStopM = depthM;
      }
    }

    return candidateIndexes.reduce((ceilingM, index) => {
      const depthM = calculateInterpolatedCeilingM(
        index,
        n2[index],
        he[index],
        gfLow,
        gfHigh,
        firstStopM,
      );
      return depthM > ceilingM ? depthM : ceilingM;
    }, 0);
  }

  return (pressures) => {
    const ceilingM = solveCeilingM(pressures);
    const areThresholdsCurrent =
      ceilingM >= thresholds.ceilingM &&
      ceilingM - thresholds.ceilingM <= 2 * THRESHOLD_MARGIN_M &&
      firstStopM - thresholds.firstStopM <= 2 * THRESHOLD_MARGIN_M;
    if (areThresholdsCurrent) return ceilingM;
    thresholds = calculateThresholds(ceilingM);
    return solveCeilingM(pressures);
  };
}
