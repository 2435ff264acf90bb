// Puts a dive's analysis into the words shown on screen.
import dcsModel from '@/assets/data/dcs-model.json';
import { type DepthUnit, formatDepth, roundDepth } from '@/src/dives/depthUnit';
import type { Dive } from '@/src/dives/dive';

import type { NoAnalysisReason } from './analyzeDiveSequence';
import type { OutOfRangeReason } from './dcsModel';
import { formatGradientFactors, type GradientFactors } from './gradientFactors';
import type { CeilingStatus, CeilingSummary } from './summarizeCeiling';

const { envelope } = dcsModel;
const MIN_QUOTED_PROBABILITY = 0.0001;

export const DCS_POPULATION_CAPTION =
  'A population rate for similar dives in one research database, not a forecast for you. That database holds far more DCS cases than everyday diving produces. DCS can follow any dive: if there are symptoms, call now.';

/** `about 1 in 400`, at one significant figure. */
export function formatDcsFigure(dcsProb: number): string {
  if (dcsProb < MIN_QUOTED_PROBABILITY) return 'fewer than 1 in 10,000';
  return `about 1 in ${Number((1 / dcsProb).toPrecision(1)).toLocaleString('en-GB')}`;
}

/** A compartment at or below surface pressure reads 0%, as on a dive computer. */
export function formatSurfaceGf(surfaceGf: number): string {
  return `${Math.round(Math.max(0, surfaceGf) * 100)}%`;
}

export function describeOutOfRangeReason(reason: OutOfRangeReason, unit: DepthUnit): string {
  const descriptions: Record<OutOfRangeReason, string> = {
    loading_too_high: 'Gas loading at surfacing was too high for the model.',
    too_deep: `The dive was deeper than ${formatDepth(envelope.maxDepthM, unit)}.`,
    oxygen_too_high: `Oxygen pressure went above ${envelope.maxPpO2Bar} bar.`,
    too_long: `The dive was longer than ${envelope.maxDiveTimeMin} minutes.`,
    too_many_dives: `There were more than ${envelope.maxDiveNumber} dives in a row.`,
    loading_incomplete: 'The loading from an earlier dive is unknown.',
    log_truncated: `The log ends deeper than ${formatDepth(envelope.maxLastDepthM, unit)}.`,
    closed_circuit: 'The figure does not cover rebreather dives.',
    helium: 'Helium was breathed on this dive or an earlier one.',
    oxygen_too_low: `A gas held less than ${envelope.minOxygenFraction * 100}% oxygen.`,
    too_many_gases: `More than ${envelope.maxGasCount} gases were breathed.`,
    interval_too_short: `The surface interval was under ${envelope.minSurfaceIntervalMin} minutes.`,
    too_short: `The dive was shorter than ${envelope.minDiveTimeMin} minutes.`,
    too_shallow: `The dive was shallower than ${formatDepth(envelope.minDepthM, unit)}.`,
    loading_too_low: 'Gas loading at surfacing was lighter than in the dives studied.',
  };
  return descriptions[reason];
}

/** True when the dive is outside the envelope for being too demanding. */
export function isExcessiveExposure(reasons: OutOfRangeReason[]): boolean {
  const excessiveReasons: OutOfRangeReason[] = ['loading_too_high', 'too_deep', 'oxygen_too_high'];
  return reasons.some((reason) => excessiveReasons.includes(reason));
}

export const INCOMPLETE_LOADING_DESCRIPTION =
  'A dive in the previous 48 hours could not be analysed, so the real loading and ceiling may be greater.';

export const NO_ANALYSIS_DESCRIPTIONS: Record<NoAnalysisReason, string> = {
  freedive: 'This is a freedive. The model covers only dives on a breathing gas.',
  gauge: 'The computer was in gauge mode, so it did not log which gas was breathed.',
  semi_closed: 'The log does not say what gas was in the semi-closed rebreather’s loop.',
  missing_ppo2: 'This rebreather log has no ppO2 or setpoint, so the gas breathed is unknown.',
  too_long: 'The log runs for more than a week, so its times are probably wrong.',
};

export const CEILING_TITLES: Record<CeilingStatus, string> = {
  no_ceiling: 'No ceiling',
  below_ceiling: 'Stayed below the ceiling',
  above_ceiling: 'Above your chosen GF ceiling',
  beyond_model_limit: 'Beyond the model’s limit',
};

export function describeCeiling(
  { status, deepestCeilingM, maxExcessM }: CeilingSummary,
  { source }: Pick<Dive, 'source'>,
  gradientFactors: GradientFactors,
  unit: DepthUnit,
): { title: string; message: string } {
  const setting = formatGradientFactors(gradientFactors);
  const excess =
    roundDepth(maxExcessM, unit) > 0 ? `up to ${formatDepth(maxExcessM, unit)}` : 'just';
  // A generated profile is no evidence that the diver missed a stop.
  const [subject, caveat] =
    source === 'manual'
      ? ['This worst-case shape', 'The real dive may not have.']
      : ['The profile', 'A dive computer may show a different ceiling.'];
  const messages: Record<CeilingStatus, string> = {
    no_ceiling: `At ${setting} the model required no decompression stop.`,
    below_ceiling: `At ${setting} the ceiling, the shallowest depth allowed, reached ${formatDepth(deepestCeilingM, unit)}.`,
    above_ceiling: `${subject} stayed within the model’s limit (GF 100), but went ${excess} above the ceiling at ${setting}. ${caveat}`,
    beyond_model_limit: `${subject} went shallower than the model allows even at GF 100, and ${excess} above the ceiling at ${setting}. ${caveat}`,
  };
  return { title: CEILING_TITLES[status], message: messages[status] };
}
