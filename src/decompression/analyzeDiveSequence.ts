// Analyses dives in time order, carrying tissue loading across each surface interval.
import { type ChunkedTask, runTaskSync } from '@/src/async/chunkedTask';
import type { Dive } from '@/src/dives/dive';
import { trimToSurfacing } from '@/src/dives/surfacing';
import { convertWallClockToSeconds } from '@/src/dives/wallClock';

import { calculateDiveNumber, type DcsEstimate, estimateDcs } from './dcsModel';
import type { GradientFactors } from './gradientFactors';
import { measureExposure } from './measureExposure';
import { type ProfileSimulation, simulateProfile } from './simulateProfile';
import { applySurfaceInterval, createSaturatedTissues } from './tissues';
import type { Tissue } from './zhl16c';

/** A longer surface interval ends the sequence and restores saturation. */
export const MAX_CARRY_OVER_S = 48 * 3600;

// Bounds the number of evaluation points when a log's sample times are corrupt.
const MAX_PROFILE_DURATION_S = 7 * 24 * 3600;

// Finite, so that a SequenceState can be stored as JSON.
const DISTANT_PAST_S = Number.MIN_SAFE_INTEGER;

export type NoAnalysisReason = 'freedive' | 'gauge' | 'semi_closed' | 'missing_ppo2' | 'too_long';

interface StartConditions {
  tissuesAtStart: Tissue[];
  /** An earlier dive contributes to `tissuesAtStart`. */
  isRepetitive: boolean;
  /** The dive starts before the previous one surfaced; the interval is taken as 0. */
  overlapsPreviousDive: boolean;
  /** A dive with no analysis, other than a freedive, surfaced at most 48 hours earlier. */
  isLoadingIncomplete: boolean;
}

export interface AnalyzedDiveResult extends StartConditions, ProfileSimulation, DcsEstimate {
  noAnalysisReason: null;
}

const EMPTY_ANALYSIS = {
  tissuesAtSurface: null,
  surfaceGf: null,
  leadingCompartment: null,
  ceilingSeries: [],
  minCeilingMargin: null,
  dcsProb: null,
  inRange: false,
};

type ProfileOnlyResult = StartConditions &
  typeof EMPTY_ANALYSIS & { noAnalysisReason: NoAnalysisReason };

export type DiveResult = AnalyzedDiveResult | ProfileOnlyResult;

/** What one dive passes to the next. Times are wall-clock seconds. */
export interface SequenceState {
  tissues: Tissue[];
  surfacedAtS: number;
  diveNumber: number;
  hasHelium: boolean;
  /** When the latest dive with unknown loading surfaced. */
  unknownLoadingAtS: number;
}

export function createInitialState(): SequenceState {
  return {
    tissues: createSaturatedTissues(),
    surfacedAtS: DISTANT_PAST_S,
    diveNumber: 0,
    hasHelium: false,
    unknownLoadingAtS: DISTANT_PAST_S,
  };
}

export function analyzeDiveSequence(dives: Dive[], gradientFactors: GradientFactors): DiveResult[] {
  let state = createInitialState();
  return dives.map((dive) => {
    const { result, nextState } = runTaskSync(analyzeDive(dive, state, gradientFactors));
    state = nextState;
    return result;
  });
}

export function* analyzeDive(
  dive: Dive,
  previousState: SequenceState,
  gradientFactors: GradientFactors,
): ChunkedTask<{ result: DiveResult; nextState: SequenceState }> {
  const startAtS = convertWallClockToSeconds(dive.startAt);
  const isRepetitive = startAtS - previousState.surfacedAtS <= MAX_CARRY_OVER_S;
  const state = isRepetitive ? previousState : createInitialState();
  const surfaceIntervalS = isRepetitive ? Math.max(0, startAtS - state.surfacedAtS) : 0;
  const start: StartConditions = {
    tissuesAtStart: applySurfaceInterval(state.tissues, surfaceIntervalS),
    isRepetitive,
    overlapsPreviousDive: startAtS < state.surfacedAtS,
    isLoadingIncomplete: startAtS - state.unknownLoadingAtS <= MAX_CARRY_OVER_S,
  };

  const profile = trimToSurfacing(dive.samples);
  const diveTimeS = profile[profile.length - 1].tS;
  const surfacedAtS = startAtS + diveTimeS;
  const diveNumber = calculateDiveNumber(state.diveNumber, surfaceIntervalS);

  const noAnalysisReason = findNoAnalysisReason(dive, diveTimeS);
  if (noAnalysisReason) {
    const result = { ...start, ...EMPTY_ANALYSIS, noAnalysisReason };
    if (noAnalysisReason === 'freedive') return { result, nextState: state };
    // The known loading decays as if the diver had stayed at the surface.
    const tissues = applySurfaceInterval(start.tissuesAtStart, diveTimeS);
    const hasHelium = state.hasHelium || dive.gas.some(({ he }) => he > 0);
    return {
      result,
      nextState: { tissues, surfacedAtS, diveNumber, hasHelium, unknownLoadingAtS: surfacedAtS },
    };
  }

  const simulation = yield* simulateProfile(dive, profile, start.tissuesAtStart, gradientFactors);
  const exposure = measureExposure(dive, profile);
  const hasHelium = state.hasHelium || exposure.hasHelium;
  const dcsEstimate = estimateDcs({
    ...exposure,
    surfaceGf: simulation.surfaceGf,
    leadingCompartment: simulation.leadingCompartment,
    diveNumber,
    surfaceIntervalS,
    isClosedCircuit: dive.mode === 'closed_circuit',
    hasHeliumInSequence: hasHelium,
    isLoadingIncomplete: start.isLoadingIncomplete,
  });
  const tissues = simulation.tissuesAtSurface;
  return {
    result: { ...start, ...simulation, ...dcsEstimate, noAnalysisReason: null },
    nextState: { ...state, tissues, surfacedAtS, diveNumber, hasHelium },
  };
}

function findNoAnalysisReason({ mode, samples }: Dive, diveTimeS: number): NoAnalysisReason | null {
  if (mode === 'freedive' || mode === 'gauge' || mode === 'semi_closed') return mode;
  if (diveTimeS > MAX_PROFILE_DURATION_S) return 'too_long';
  const lacksPpO2 =
    mode === 'closed_circuit' && samples.some((sample) => !sample.isBailout && !sample.ppO2Bar);
  return lacksPpO2 ? 'missing_ppo2' : null;
}
