// Measures the depth, time and gases of a profile for the DCS model and its envelope.
import type { Dive, DiveSample } from '@/src/dives/dive';

import { calculateAmbientPressureBar } from './zhl16c';

export interface DiveExposure {
  maxDepthM: number;
  /** Start to surfacing. */
  diveTimeS: number;
  /** Depth of the last recorded sample. */
  lastDepthM: number;
  /** Distinct mixes breathed. */
  gasCount: number;
  hasHelium: boolean;
  minOxygenFraction: number;
  /** As if every mix was breathed on open circuit. */
  maxPpO2Bar: number;
}

export function measureExposure({ gas, samples }: Dive, profile: DiveSample[]): DiveExposure {
  const gasUses = gas.map(({ o2, he }) => ({ o2, he, maxDepthM: -Infinity }));
  for (let sampleIndex = 1; sampleIndex < profile.length; sampleIndex++) {
    const start = profile[sampleIndex - 1];
    const end = profile[sampleIndex];
    if (end.tS === start.tS) continue;
    const gasUse = gasUses[start.gasIdx];
    gasUse.maxDepthM = Math.max(gasUse.maxDepthM, start.depthM, end.depthM);
  }

  const breathedGases = gasUses.filter(({ maxDepthM }) => maxDepthM >= 0);
  return {
    maxDepthM: Math.max(0, ...breathedGases.map(({ maxDepthM }) => maxDepthM)),
    diveTimeS: profile[profile.length - 1].tS,
    lastDepthM: samples[samples.length - 1].depthM,
    gasCount: new Set(breathedGases.map(({ o2, he }) => `${o2}/${he}`)).size,
    hasHelium: breathedGases.some(({ he }) => he > 0),
    minOxygenFraction: Math.min(...breathedGases.map(({ o2 }) => o2)),
    maxPpO2Bar: Math.max(
      ...breathedGases.map(({ o2, maxDepthM }) => o2 * calculateAmbientPressureBar(maxDepthM)),
    ),
  };
}
