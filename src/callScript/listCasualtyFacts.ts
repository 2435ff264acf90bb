// The script's details as labelled values, for the incident report.
import type { DepthUnit } from '@/src/dives/depthUnit';
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import type { Incident } from '@/src/incident/incident';

import { formatAge, formatDiveProfile } from './casualtyLines';
import { formatTimeOfDay } from './spokenTime';
import { listSymptomLabels } from './symptoms';

interface CasualtyFact {
  label: string;
  /** `null` when it was not recorded. */
  value: string | null;
}

/** Times are in the zone in which the incident started. */
export function listCasualtyFacts(incident: Incident, depthUnit: DepthUnit): CasualtyFact[] {
  const { details, diverInvolved, startedAt } = incident;
  const { lastDive = {}, callbackNumber, callerName } = details;

  function formatTime(epochMs: number | undefined): string | null {
    return epochMs === undefined ? null : formatTimeOfDay(epochMs, startedAt);
  }
  function joinValues(values: (string | undefined)[]): string | null {
    return values.filter(Boolean).join(', ') || null;
  }

  const diveFacts = [
    { label: 'Last dive', value: formatDiveProfile(lastDive, depthUnit) },
    { label: 'Surfaced', value: formatTime(lastDive.surfacedAtMs) },
    { label: 'Gas', value: lastDive.gasName ?? null },
    { label: 'Dive problems', value: details.diveProblems ?? null },
  ];
  return [
    {
      label: 'Symptoms',
      value: joinValues([...listSymptomLabels(details.symptomKeys), details.otherSymptoms]),
    },
    { label: 'Onset', value: formatTime(details.onsetAtMs) },
    ...diveFacts.filter(({ value }) => diverInvolved || value !== null),
    { label: 'Age', value: formatAge(details.ageYears) },
    { label: 'Medical history', value: details.medicalHistory ?? null },
    { label: 'Allergies', value: details.allergies ?? null },
    {
      label: 'Callback number',
      value: callbackNumber ? joinValues([formatPhoneNumber(callbackNumber), callerName]) : null,
    },
  ];
}
