// The sentences about the casualty, from the details that the user has entered.
import { type DepthUnit, formatSpokenDepth } from '@/src/dives/depthUnit';
import type { LastDive } from '@/src/incident/casualtyDetails';
import type { Incident } from '@/src/incident/incident';
import { formatCount } from '@/src/text/formatCount';
import type { Timestamp } from '@/src/time/timestamp';

import type { ScriptLine } from './scriptLine';
import { formatSpokenTime } from './spokenTime';
import { formatSymptoms } from './symptoms';

export function formatAge(ageYears: number | undefined): string | null {
  if (ageYears === undefined) return null;
  return ageYears === 0 ? 'under 1 year old' : `${formatCount(ageYears, 'year')} old`;
}

/** Such as "28 metres for 46 minutes". Says which of the two is unknown. */
export function formatDiveProfile(
  { maxDepthM, durationS }: LastDive,
  depthUnit: DepthUnit,
): string | null {
  const depth = maxDepthM === undefined ? null : formatSpokenDepth(maxDepthM, depthUnit);
  const duration =
    durationS === undefined ? null : formatCount(Math.round(durationS / 60), 'minute');
  if (!depth && !duration) return null;
  return `${depth ?? 'an unknown depth'} for ${duration ?? 'an unknown time'}`;
}

function formatOptionalTime(epochMs: number | undefined, now: Timestamp): string | null {
  return epochMs === undefined ? null : formatSpokenTime(epochMs, now);
}

export function buildSymptomLines({ diverInvolved, details }: Incident): ScriptLine[] {
  const chipLine: ScriptLine = {
    before: diverInvolved ? 'The diver' : 'The casualty',
    value: formatSymptoms(details.symptomKeys),
    field: 'symptoms',
  };
  if (!details.otherSymptoms) return [chipLine];
  const typedLine = { value: details.otherSymptoms, field: 'symptoms' } as const;
  return chipLine.value
    ? [chipLine, { ...typedLine, before: 'Also:' }]
    : [{ ...typedLine, before: 'The problem:' }];
}

export function buildOnsetLine({ details }: Incident, now: Timestamp): ScriptLine {
  return {
    before: 'It began at',
    value: formatOptionalTime(details.onsetAtMs, now),
    field: 'onset',
  };
}

export function buildDiveLines(
  { diverInvolved, details }: Incident,
  now: Timestamp,
  depthUnit: DepthUnit,
): ScriptLine[] {
  if (!diverInvolved) return [];
  const { lastDive = {}, diveProblems = null } = details;
  return [
    {
      before: 'The last dive was to',
      value: formatDiveProfile(lastDive, depthUnit),
      field: 'diveProfile',
    },
    {
      before: 'They surfaced at',
      value: formatOptionalTime(lastDive.surfacedAtMs, now),
      field: 'surfacing',
    },
    { before: 'Their gas was', value: lastDive.gasName ?? null, field: 'gas' },
    { before: 'Problems on the dive:', value: diveProblems, field: 'diveProblems' },
  ];
}

export function buildHistoryLines({ details }: Incident): ScriptLine[] {
  const { ageYears, medicalHistory = null, allergies = null } = details;
  return [
    { before: 'They are', value: formatAge(ageYears), field: 'age' },
    { before: 'Medical history and medicines:', value: medicalHistory, field: 'medicalHistory' },
    { before: 'Allergies:', value: allergies, field: 'allergies' },
  ];
}
