// Applies the rules that all formats share, turning a raw dive into a dive or a reason to skip it.
import type { Dive, DiveMode, DiveSample, GasMix } from '@/src/dives/dive';

import { DiveFileError } from './DiveFileError';
import { assertSampleCount, MAX_DEPTH_M, MAX_DURATION_HOURS } from './limits';
import type { RawDive, Reading } from './rawDive';
import {
  interpolateAtTimes,
  listChangeTimes,
  resolveSampleValues,
  sortReadings,
  type TimedValue,
} from './timeSeries';

const MAX_PLAUSIBLE_PPO2_BAR = 3;
const MODES_BY_PRECEDENCE: DiveMode[] = ['closed_circuit', 'semi_closed', 'open_circuit', 'gauge'];

export type SkipReason = 'no_profile' | 'planned' | 'unreadable_date' | 'too_long' | 'invalid_gas';

export interface ParsedDive {
  kind: 'dive';
  dive: Dive;
  /** Set if the file's date is equally valid with its day and month swapped. */
  alternativeStartAt?: string;
}

export interface SkippedDive {
  kind: 'skipped';
  reason: SkipReason;
  startAt: string | null;
}

export function normalizeDive(rawDive: RawDive): ParsedDive | SkippedDive {
  const { startAt, alternativeStartAt } = rawDive;
  const skipDive = (reason: SkipReason): SkippedDive => ({ kind: 'skipped', reason, startAt });
  if (rawDive.isPlanned) return skipDive('planned');

  const samples = createSamples(rawDive);
  const maxDepthM = samples.reduce((deepestM, sample) => Math.max(deepestM, sample.depthM), 0);
  if (samples.length < 2 || maxDepthM === 0) return skipDive('no_profile');
  if (maxDepthM > MAX_DEPTH_M) {
    throw new DiveFileError(
      'too_deep',
      `maxDepthM=${maxDepthM} exceeds ${MAX_DEPTH_M} for startAt=${startAt}`,
    );
  }
  if (startAt === null) return skipDive('unreadable_date');

  const lastSampleTimeS = samples[samples.length - 1].tS;
  const statedDurationS = Math.round(rawDive.statedDurationS ?? 0);
  const durationS = statedDurationS > 0 ? statedDurationS : Math.ceil(lastSampleTimeS);
  if (Math.max(durationS, lastSampleTimeS) > MAX_DURATION_HOURS * 3600) return skipDive('too_long');

  const sampleModes = resolveSampleValues(samples, rawDive.modeChanges, rawDive.defaultMode);
  const mode = selectDiveMode(sampleModes, rawDive.defaultMode);
  const gas = mode === 'freedive' || mode === 'gauge' ? [] : assignGases(samples, rawDive);
  if (!gas.every(isValidGas)) return skipDive('invalid_gas');
  if (mode === 'closed_circuit') assignLoopValues(samples, sampleModes, rawDive);

  const dive: Dive = { startAt, durationS, maxDepthM, mode, gas, source: 'file', samples };
  return { kind: 'dive', dive, alternativeStartAt };
}

function createSamples({ depthsM, gasSwitches, modeChanges }: RawDive): DiveSample[] {
  assertSampleCount(depthsM.length);
  // Only a sample can carry a change, and a hand-drawn profile has samples many minutes apart.
  const changeTimesS = [...listChangeTimes(gasSwitches), ...listChangeTimes(modeChanges)];
  return interpolateAtTimes(sortReadings(depthsM), changeTimesS).map(({ tS, value }) => ({
    tS,
    depthM: Math.max(0, Math.round(value * 1000) / 1000),
    gasIdx: 0,
  }));
}

function selectDiveMode(sampleModes: DiveMode[], defaultMode: DiveMode): DiveMode {
  // A rebreather dive keeps its mode even if all of it is on bailout.
  if (defaultMode === 'closed_circuit') return defaultMode;
  return MODES_BY_PRECEDENCE.find((mode) => sampleModes.includes(mode)) ?? 'freedive';
}

/** Sets each sample's `gasIdx` and returns the mixes breathed, in order of first use. */
function assignGases(samples: DiveSample[], rawDive: RawDive): GasMix[] {
  const gases: GasMix[] = [];
  const sampleGases = resolveSampleValues(samples, rawDive.gasSwitches, rawDive.defaultGas);
  const indexesByMix = new Map<string, number>();
  let gasIndex = 0;
  sampleGases.forEach((gas, sampleIndex) => {
    if (gas !== sampleGases[sampleIndex - 1]) {
      const mixKey = `${gas.o2}/${gas.he}`;
      gasIndex = indexesByMix.get(mixKey) ?? gases.length;
      indexesByMix.set(mixKey, gasIndex);
      gases[gasIndex] = gas;
    }
    samples[sampleIndex].gasIdx = gasIndex;
  });
  return gases;
}

function isValidGas({ o2, he }: GasMix): boolean {
  return o2 > 0 && he >= 0 && Math.round((o2 + he) * 1000) <= 1000;
}

/** Sets `ppO2Bar` on the samples breathed from the loop and `isBailout` on the others. */
function assignLoopValues(samples: DiveSample[], sampleModes: DiveMode[], rawDive: RawDive): void {
  const measuredBar = selectPlausiblePpO2(rawDive.measuredPpO2Bar);
  const readings = measuredBar.length > 0 ? measuredBar : selectPlausiblePpO2(rawDive.setpointsBar);
  const samplePpO2Bar = resolveSampleValues(samples, readings, readings.at(0)?.value);
  samples.forEach((sample, index) => {
    if (sampleModes[index] === 'open_circuit') sample.isBailout = true;
    else if (readings.length > 0) sample.ppO2Bar = samplePpO2Bar[index];
  });
}

function selectPlausiblePpO2(readings: Reading<number>[]): TimedValue<number>[] {
  return sortReadings(readings)
    .map(({ tS, value }) => ({ tS, value: Math.round(value * 100) / 100 }))
    .filter(({ value }) => value > 0 && value <= MAX_PLAUSIBLE_PPO2_BAR);
}
