// The sentences that report what the incident's timeline says has been done and found.
import { filterEvents, type Incident, listNeuroResults } from '@/src/incident/incident';
import { calculateOxygenDurationMs, listOxygenPeriods } from '@/src/incident/oxygenPeriods';
import { countExaminedSteps, listAbnormalFindings } from '@/src/neuroExam/neuroResults';
import { formatCount } from '@/src/text/formatCount';
import type { Timestamp } from '@/src/time/timestamp';

import type { ScriptLine } from './scriptLine';
import { formatSpokenDuration, formatSpokenTime, formatTimeOfDay } from './spokenTime';

export function buildCprLines(incident: Incident, now: Timestamp): ScriptLine[] {
  const lines: ScriptLine[] = [];
  const [firstStart] = filterEvents(incident, 'cpr_start');
  if (firstStart) {
    lines.push({
      before: 'We started CPR at',
      value: formatSpokenTime(firstStart.at.epochMs, now),
    });
  }
  const shockCount = filterEvents(incident, 'shock').length;
  if (shockCount > 0) {
    lines.push({ before: 'The AED has given', value: formatCount(shockCount, 'shock') });
  }
  return lines;
}

export function buildOxygenLines(incident: Incident, now: Timestamp): ScriptLine[] {
  const lastPeriod = listOxygenPeriods(incident).at(-1);
  if (!lastPeriod) return [];
  const value = formatSpokenDuration(calculateOxygenDurationMs(incident, now.epochMs));
  if (!lastPeriod.stoppedAt) return [{ before: 'They have been on oxygen for', value }];
  const stopTime = formatTimeOfDay(lastPeriod.stoppedAt.epochMs, now);
  return [{ before: 'They had oxygen for', value, after: `, until ${stopTime}.` }];
}

export function buildTreatmentLines(incident: Incident, now: Timestamp): ScriptLine[] {
  return filterEvents(incident, 'treatment').map(({ text, at }) => ({
    before: `${text} at`,
    value: formatSpokenTime(at.epochMs, now),
  }));
}

export function buildNeuroLines(incident: Incident, now: Timestamp): ScriptLine[] {
  const results = listNeuroResults(incident).map((result) => ({
    ...result,
    time: formatTimeOfDay(result.at.epochMs, now),
  }));
  const findings = listAbnormalFindings(results);
  if (findings.length > 0) {
    return findings.map(({ title, abnormal, laterNormal }) => ({
      before: `The neuro exam at ${abnormal.time} was abnormal for`,
      value: abnormal.note ? `${title.toLowerCase()} (${abnormal.note})` : title.toLowerCase(),
      after: laterNormal ? `. It was normal at ${laterNormal.time}.` : '.',
    }));
  }

  const stepCount = countExaminedSteps(results);
  if (stepCount === 0) return [];
  return [
    {
      before: 'The neuro exam found',
      value: `nothing abnormal in ${formatCount(stepCount, 'check')}`,
    },
  ];
}
