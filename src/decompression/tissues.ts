// Loads the 16 compartments with the inert gas that the diver breathes.
import { AIR, type GasMix } from '@/src/dives/dive';

import { createSchreinerStep } from './schreiner';
import {
  calculateAmbientPressureBar,
  HELIUM_COEFFICIENTS,
  NITROGEN_COEFFICIENTS,
  type Tissue,
  WATER_VAPOUR_PRESSURE_BAR,
} from './zhl16c';

/** The mutable form of 16 tissues, used while stepping through a profile. */
export interface TissuePressures {
  n2: number[];
  he: number[];
  /** n2 + he. While every `he` is 0 this is the `n2` array itself, and helium steps are skipped. */
  inert: number[];
}

/** On closed circuit `mix` is the diluent and `ppO2Bar` is set. */
interface BreathingGas {
  mix: GasMix;
  ppO2Bar: number | undefined;
}

const SURFACE_AIR: BreathingGas = { mix: AIR, ppO2Bar: undefined };

const applyNitrogenStep = createSchreinerStep(NITROGEN_COEFFICIENTS);
const applyHeliumStep = createSchreinerStep(HELIUM_COEFFICIENTS);

export function createSaturatedTissues(): Tissue[] {
  const n2 = calculateInspiredInertBar(SURFACE_AIR, 0);
  return NITROGEN_COEFFICIENTS.map(() => ({ n2, he: 0 }));
}

export function convertToPressures(tissues: Tissue[]): TissuePressures {
  const n2 = tissues.map((tissue) => tissue.n2);
  const he = tissues.map((tissue) => tissue.he);
  return { n2, he, inert: he.some((heliumBar) => heliumBar > 0) ? addPressures(n2, he) : n2 };
}

export function convertToTissues({ n2, he }: TissuePressures): Tissue[] {
  return n2.map((nitrogenBar, index) => ({ n2: nitrogenBar, he: he[index] }));
}

export function applySurfaceInterval(tissues: Tissue[], intervalS: number): Tissue[] {
  const pressures = convertToPressures(tissues);
  loadSegment(pressures, SURFACE_AIR, 0, 0, intervalS);
  return convertToTissues(pressures);
}

/** Updates `pressures` in place for a linear change of depth. */
export function loadSegment(
  pressures: TissuePressures,
  gas: BreathingGas,
  startDepthM: number,
  endDepthM: number,
  durationS: number,
): void {
  const startBar = calculateInspiredInertBar(gas, startDepthM);
  const endBar = calculateInspiredInertBar(gas, endDepthM);
  if (startBar >= 0 && endBar >= 0) {
    loadInertGas(pressures, gas.mix, startBar, endBar, durationS);
  } else if (startBar <= 0 && endBar <= 0) {
    loadInertGas(pressures, gas.mix, 0, 0, durationS);
  } else {
    // max(0, inspired pressure) is linear only on each side of its zero crossing.
    const crossingS = (durationS * startBar) / (startBar - endBar);
    loadInertGas(pressures, gas.mix, Math.max(0, startBar), 0, crossingS);
    loadInertGas(pressures, gas.mix, 0, Math.max(0, endBar), durationS - crossingS);
  }
}

/** Negative when `ppO2Bar` exceeds the dry ambient pressure. */
function calculateInspiredInertBar({ mix, ppO2Bar }: BreathingGas, depthM: number): number {
  const dryPressureBar = calculateAmbientPressureBar(depthM) - WATER_VAPOUR_PRESSURE_BAR;
  return dryPressureBar - (ppO2Bar ?? dryPressureBar * mix.o2);
}

/** Splits the inspired inert pressure in the N2:He ratio of `mix`. */
function loadInertGas(
  pressures: TissuePressures,
  mix: GasMix,
  startBar: number,
  endBar: number,
  durationS: number,
): void {
  const heliumShare = mix.he > 0 ? Math.min(1, mix.he / (1 - mix.o2)) : 0;
  const nitrogenShare = 1 - heliumShare;
  applyNitrogenStep(pressures.n2, startBar * nitrogenShare, endBar * nitrogenShare, durationS);
  if (heliumShare === 0 && pressures.inert === pressures.n2) return;
  applyHeliumStep(pressures.he, startBar * heliumShare, endBar * heliumShare, durationS);
  pressures.inert = addPressures(pressures.n2, pressures.he);
}

function addPressures(n2: number[], he: number[]): number[] {
  return n2.map((nitrogenBar, index) => nitrogenBar + he[index]);
}
