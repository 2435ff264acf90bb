// Bühlmann ZH-L16C with compartment 1b: the coefficients and the pressures that they tolerate.
// Pressures are absolute, in bar, and gradient factors are fractions.
export const SURFACE_PRESSURE_BAR = 1.01325;
export const WATER_VAPOUR_PRESSURE_BAR = 0.0627;
const METRES_PER_BAR = 10;

/** Partial pressures in one compartment. */
export interface Tissue {
  n2: number;
  he: number;
}

/** A compartment tolerates an inert gas pressure of M = a + Pamb / b. */
interface MValueCoefficients {
  a: number;
  b: number;
}

export interface CompartmentCoefficients extends MValueCoefficients {
  halfTimeMin: number;
}

export const NITROGEN_COEFFICIENTS: CompartmentCoefficients[] = [
  { halfTimeMin: 5, a: 1.1696, b: 0.5578 },
  { halfTimeMin: 8, a: 1, b: 0.6514 },
  { halfTimeMin: 12.5, a: 0.8618, b: 0.7222 },
  { halfTimeMin: 18.5, a: 0.7562, b: 0.7825 },
  { halfTimeMin: 27, a: 0.62, b: 0.8126 },
  { halfTimeMin: 38.3, a: 0.5043, b: 0.8434 },
  { halfTimeMin: 54.3, a: 0.441, b: 0.8693 },
  { halfTimeMin: 77, a: 0.4, b: 0.891 },
  { halfTimeMin: 109, a: 0.375, b: 0.9092 },
  { halfTimeMin: 146, a: 0.35, b: 0.9222 },
  { halfTimeMin: 187, a: 0.3295, b: 0.9319 },
  { halfTimeMin: 239, a: 0.3065, b: 0.9403 },
  { halfTimeMin: 305, a: 0.2835, b: 0.9477 },
  { halfTimeMin: 390, a: 0.261, b: 0.9544 },
  { halfTimeMin: 498, a: 0.248, b: 0.9602 },
  { halfTimeMin: 635, a: 0.2327, b: 0.9653 },
];

export const HELIUM_COEFFICIENTS: CompartmentCoefficients[] = [
  { halfTimeMin: 1.88, a: 1.6189, b: 0.477 },
  { halfTimeMin: 3.02, a: 1.383, b: 0.5747 },
  { halfTimeMin: 4.72, a: 1.1919, b: 0.6527 },
  { halfTimeMin: 6.99, a: 1.0458, b: 0.7223 },
  { halfTimeMin: 10.21, a: 0.922, b: 0.7582 },
  { halfTimeMin: 14.48, a: 0.8205, b: 0.7957 },
  { halfTimeMin: 20.53, a: 0.7305, b: 0.8279 },
  { halfTimeMin: 29.11, a: 0.6502, b: 0.8553 },
  { halfTimeMin: 41.2, a: 0.595, b: 0.8757 },
  { halfTimeMin: 55.19, a: 0.5545, b: 0.8903 },
  { halfTimeMin: 70.69, a: 0.5333, b: 0.8997 },
  { halfTimeMin: 90.34, a: 0.5189, b: 0.9073 },
  { halfTimeMin: 115.29, a: 0.5181, b: 0.9122 },
  { halfTimeMin: 147.42, a: 0.5176, b: 0.9171 },
  { halfTimeMin: 188.24, a: 0.5172, b: 0.9217 },
  { halfTimeMin: 240.03, a: 0.5119, b: 0.9267 },
];

export function calculateAmbientPressureBar(depthM: number): number {
  return SURFACE_PRESSURE_BAR + depthM / METRES_PER_BAR;
}

/** The means of the N2 and He coefficients, weighted by the pressures `n2` and `he`. */
function calculateCoefficients(index: number, n2: number, he: number): MValueCoefficients {
  const nitrogen = NITROGEN_COEFFICIENTS[index];
  if (he <= 0) return nitrogen;
  const helium = HELIUM_COEFFICIENTS[index];
  return {
    a: (nitrogen.a * n2 + helium.a * he) / (n2 + he),
    b: (nitrogen.b * n2 + helium.b * he) / (n2 + he),
  };
}

/** (P - Psurf) / (M0 - Psurf): 0 at surface pressure and 1 at the M-value. */
export function calculateSurfaceGf({ n2, he }: Tissue, index: number): number {
  const { a, b } = calculateCoefficients(index, n2, he);
  const surfaceMValueBar = a + SURFACE_PRESSURE_BAR / b;
  return (n2 + he - SURFACE_PRESSURE_BAR) / (surfaceMValueBar - SURFACE_PRESSURE_BAR);
}

/** The shallowest depth that the compartment tolerates at `gf`; negative above the surface. */
export function calculateToleratedDepthM(
  index: number,
  n2: number,
  he: number,
  gf: number,
): number {
  const { a, b } = calculateCoefficients(index, n2, he);
  const toleratedAmbientBar = (n2 + he - gf * a) / (gf / b + 1 - gf);
  return (toleratedAmbientBar - SURFACE_PRESSURE_BAR) * METRES_PER_BAR;
}

/**
 * The compartment's ceiling when the GF runs from `gfHigh` at the surface to `gfLow` at
 * `firstStopM`. At x bar below the surface it tolerates
 * Psurf + x + (gfHigh + gfSlope x) (surfaceGradient + gradientSlope x),
 * and the ceiling is the smallest x at which that equals the tissue pressure.
 */
export function calculateInterpolatedCeilingM(
  index: number,
  n2: number,
  he: number,
  gfLow: number,
  gfHigh: number,
  firstStopM: number,
): number {
  const { a, b } = calculateCoefficients(index, n2, he);
  const gradientSlope = 1 / b - 1;
  const surfaceGradientBar = a + gradientSlope * SURFACE_PRESSURE_BAR;
  const excessBar = n2 + he - SURFACE_PRESSURE_BAR - gfHigh * surfaceGradientBar;
  if (excessBar <= 0 || firstStopM === 0) return 0;

  const gfSlope = (METRES_PER_BAR * (gfLow - gfHigh)) / firstStopM;
  const linearTerm = 1 + gfHigh * gradientSlope + gfSlope * surfaceGradientBar;
  const discriminant = linearTerm * linearTerm + 4 * gfSlope * gradientSlope * excessBar;
  return (METRES_PER_BAR * 2 * excessBar) / (linearTerm + Math.sqrt(Math.max(0, discriminant)));
}

/**
 * The nitrogen pressure that each compartment tolerates at `depthM` and `gf`. Helium has the
 * higher M-value in every compartment, so any mix of the two is tolerated up to this pressure.
 */
export function calculateNitrogenLimitsBar(depthM: number, gf: number): number[] {
  const ambientBar = calculateAmbientPressureBar(depthM);
  return NITROGEN_COEFFICIENTS.map(
    ({ a, b }) => ambientBar + gf * (a + ambientBar / b - ambientBar),
  );
}
