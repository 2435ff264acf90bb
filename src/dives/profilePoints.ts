// The points and gas switches that a profile chart draws.
import dcsModel from '@/assets/data/dcs-model.json';
import type { CeilingPoint } from '@/src/decompression/simulateProfile';
import { formatStopwatch } from '@/src/time/formatDuration';

import { type DepthUnit, formatDepth } from './depthUnit';
import type { Dive, DiveSample } from './dive';
import { downsampleDepths, SERIES_BUCKET_COUNT } from './downsampling';
import { formatGasName } from './gasMix';
import { trimToSurfacing } from './surfacing';

const MANUAL_PROFILE_CAPTION =
  'Worst-case shape, not a recording: maximum depth throughout, then a steady ascent with no stop. It overstates most real dives.';

export interface GasSwitch {
  tS: number;
  depthM: number;
  label: string;
}

/** `ceilingSeries` is empty for a dive with no analysis, whose points then have no ceiling. */
export function listProfilePoints(dive: Dive, ceilingSeries: CeilingPoint[]): CeilingPoint[] {
  if (ceilingSeries.length > 0) return ceilingSeries;
  const samples = downsampleDepths(trimToSurfacing(dive.samples), SERIES_BUCKET_COUNT);
  return samples.map(({ tS, depthM }) => ({ tS, depthM, ceilingM: 0, isBeyondModelLimit: false }));
}

/** Names any part of the drawn profile that was not recorded. */
export function describeAssumedProfile({ source, samples }: Dive, unit: DepthUnit): string | null {
  if (source === 'manual') return MANUAL_PROFILE_CAPTION;
  const { tS, depthM } = samples[samples.length - 1];
  if (depthM <= dcsModel.envelope.maxLastDepthM) return null;
  return `The log ends at ${formatDepth(depthM, unit)}, after ${formatStopwatch(tS * 1000)}. The ascent drawn from there is assumed.`;
}

/** Changes of mix or circuit between the start and surfacing. */
export function listGasSwitches({ gas, samples }: Dive): GasSwitch[] {
  const profile = trimToSurfacing(samples);
  const gasSwitches: GasSwitch[] = [];
  for (let index = 1; index < profile.length - 1; index++) {
    const previous = profile[index - 1];
    const sample = profile[index];
    const prefix = describeCircuitChange(previous, sample);
    if (prefix === '' && sample.gasIdx === previous.gasIdx) continue;
    const label = prefix + formatGasName(gas[sample.gasIdx]);
    gasSwitches.push({ tS: sample.tS, depthM: sample.depthM, label });
  }
  return gasSwitches;
}

/** `Nitrox 50 at 21 m, after 24:10`. */
export function formatGasSwitch({ tS, depthM, label }: GasSwitch, unit: DepthUnit): string {
  return `${label} at ${formatDepth(depthM, unit)}, after ${formatStopwatch(tS * 1000)}`;
}

/** `21:10 · 19 m · ceiling 5.4 m`. */
export function formatProfilePoint(
  { tS, depthM, ceilingM }: CeilingPoint,
  unit: DepthUnit,
): string {
  const position = `${formatStopwatch(tS * 1000)} · ${formatDepth(depthM, unit)}`;
  return ceilingM > 0 ? `${position} · ceiling ${formatDepth(ceilingM, unit)}` : position;
}

export function findNearestPoint(points: CeilingPoint[], tS: number): CeilingPoint {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (points[middleIndex].tS <= tS) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return points[tS - points[lowIndex].tS < points[highIndex].tS - tS ? lowIndex : highIndex];
}

function describeCircuitChange(previous: DiveSample, sample: DiveSample): string {
  if (sample.isBailout && !previous.isBailout) return 'Bailout to ';
  return previous.isBailout && !sample.isBailout ? 'Back on the loop with ' : '';
}
