// The Schreiner equation: tissue loading while the inspired pressure changes linearly.
import type { CompartmentCoefficients } from './zhl16c';

// A log has few distinct step lengths unless its times are fractional.
const MAX_CACHED_DURATION_COUNT = 256;
// Below this, R / k is so large that its rounding error exceeds the gas taken up.
const MIN_DURATION_S = 1e-4;

type SchreinerStep = (
  tissueBar: number[],
  inspiredStartBar: number,
  inspiredEndBar: number,
  durationS: number,
) => void;

/** Returns a function that updates the 16 pressures of one inert gas in place. */
export function createSchreinerStep(coefficients: CompartmentCoefficients[]): SchreinerStep {
  // 1 / k, where k = ln 2 / half-time.
  const timeConstantsS = coefficients.map(({ halfTimeMin }) => (halfTimeMin * 60) / Math.LN2);
  const compartmentCount = coefficients.length;
  const decayFactorsByDuration = new Map<number, number[]>();

  function getDecayFactors(durationS: number): number[] {
    let decayFactors = decayFactorsByDuration.get(durationS);
    if (!decayFactors) {
      if (decayFactorsByDuration.size === MAX_CACHED_DURATION_COUNT) decayFactorsByDuration.clear();
      decayFactors = timeConstantsS.map((timeConstantS) => Math.exp(-durationS / timeConstantS));
      decayFactorsByDuration.set(durationS, decayFactors);
    }
    return decayFactors;
  }

  return (tissueBar, inspiredStartBar, inspiredEndBar, durationS) => {
    if (durationS < MIN_DURATION_S) return;
    const rateBarPerS = (inspiredEndBar - inspiredStartBar) / durationS;
    const decayFactors = getDecayFactors(durationS);
    for (let index = 0; index < compartmentCount; index++) {
      // P = (Pi + R t) - R/k - (Pi - P0 - R/k) exp(-k t)
      const lagBar = rateBarPerS * timeConstantsS[index];
      tissueBar[index] =
        inspiredEndBar -
        lagBar -
        (inspiredStartBar - tissueBar[index] - lagBar) * decayFactors[index];
    }
  };
}
