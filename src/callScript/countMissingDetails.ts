// Counts the gaps in what the phone script says about the casualty.
import type { Incident } from '@/src/incident/incident';

import {
  buildDiveLines,
  buildHistoryLines,
  buildOnsetLine,
  buildSymptomLines,
} from './casualtyLines';

export function countMissingDetails(incident: Incident): number {
  // The time and the depth unit change only the wording of a value, not whether it is missing.
  const { startedAt } = incident;
  return [
    ...buildSymptomLines(incident),
    buildOnsetLine(incident, startedAt),
    ...buildDiveLines(incident, startedAt, 'metres'),
    ...buildHistoryLines(incident),
  ].filter(({ value }) => value === null).length;
}
