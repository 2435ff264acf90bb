// The gradient factors that a diver chooses, and their limits.

/** Percentages from 10 to 100. */
export interface GradientFactors {
  gfLow: number;
  gfHigh: number;
}

export const DEFAULT_GRADIENT_FACTORS: GradientFactors = { gfLow: 30, gfHigh: 85 };

export function formatGradientFactors({ gfLow, gfHigh }: GradientFactors): string {
  return `GF ${gfLow}/${gfHigh}`;
}
