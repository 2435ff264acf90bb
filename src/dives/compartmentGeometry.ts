// Scales the 16 compartment bars. Heights are fractions of the chart's height.
import { formatSurfaceGf } from '@/src/decompression/describeResult';
import {
  calculateSurfaceGf,
  NITROGEN_COEFFICIENTS,
  SURFACE_PRESSURE_BAR,
  type Tissue,
} from '@/src/decompression/zhl16c';

// Below this height a bar shows pressure up to surface pressure; above it, the surface GF. Every
// compartment's limit is then at the same height, and an unloaded compartment is still visible.
const SURFACE_PRESSURE_HEIGHT = 0.28;
const HEADROOM_FACTOR = 1.08;
// Helium never decays to exactly 0; less than this rounds to 0.00 bar.
const MIN_VISIBLE_HELIUM_BAR = 0.005;

export interface CompartmentBar extends Tissue {
  surfaceGf: number;
  /** n2 + he at the start of the dive. */
  startBar: number;
  nitrogenHeight: number;
  heliumHeight: number;
  startHeight: number;
}

export interface CompartmentGeometry {
  bars: CompartmentBar[];
  /** Takes a fraction: 0 is surface pressure and 1 the M-value. */
  calculateGfHeight: (gf: number) => number;
}

export function createCompartmentGeometry(
  tissuesAtStart: Tissue[],
  tissuesAtSurface: Tissue[],
): CompartmentGeometry {
  const surfaceGfs = [tissuesAtStart, tissuesAtSurface].flatMap((tissues) =>
    tissues.map(calculateSurfaceGf),
  );
  const topGf = Math.max(1, ...surfaceGfs) * HEADROOM_FACTOR;

  function calculateGfHeight(gf: number): number {
    return SURFACE_PRESSURE_HEIGHT + ((1 - SURFACE_PRESSURE_HEIGHT) * gf) / topGf;
  }

  function calculateHeight(tissue: Tissue, index: number): number {
    const surfaceGf = calculateSurfaceGf(tissue, index);
    if (surfaceGf > 0) return calculateGfHeight(surfaceGf);
    return (SURFACE_PRESSURE_HEIGHT * (tissue.n2 + tissue.he)) / SURFACE_PRESSURE_BAR;
  }

  const bars = tissuesAtSurface.map((tissue, index) => {
    const height = calculateHeight(tissue, index);
    const heliumHeight = tissue.he > 0 ? (height * tissue.he) / (tissue.n2 + tissue.he) : 0;
    return {
      ...tissue,
      surfaceGf: calculateSurfaceGf(tissue, index),
      startBar: tissuesAtStart[index].n2 + tissuesAtStart[index].he,
      nitrogenHeight: height - heliumHeight,
      heliumHeight,
      startHeight: calculateHeight(tissuesAtStart[index], index),
    };
  });
  return { bars, calculateGfHeight };
}

export function hasVisibleHelium({ he }: Tissue): boolean {
  return he >= MIN_VISIBLE_HELIUM_BAR;
}

export function describeCompartment(
  bar: CompartmentBar,
  index: number,
): { title: string; values: [label: string, value: string][] } {
  const values: [string, string][] = [
    ['Of limit', formatSurfaceGf(bar.surfaceGf)],
    ['At start', `${bar.startBar.toFixed(2)} bar`],
    ['Nitrogen', `${bar.n2.toFixed(2)} bar`],
  ];
  if (hasVisibleHelium(bar)) values.push(['Helium', `${bar.he.toFixed(2)} bar`]);
  const { halfTimeMin } = NITROGEN_COEFFICIENTS[index];
  return { title: `Compartment ${index + 1} · ${halfTimeMin} min`, values };
}
