// What the timeline says was done and found. Times are in the zone in which the incident started.
import { formatTimeOfDay } from '@/src/callScript/spokenTime';
import { filterEvents, type Incident, listNeuroResults } from '@/src/incident/incident';
import { listOxygenPeriods } from '@/src/incident/oxygenPeriods';
import { NEURO_STEPS } from '@/src/neuroExam/examContent';
import { countExaminedSteps, listAbnormalFindings } from '@/src/neuroExam/neuroResults';
import { formatCount } from '@/src/text/formatCount';
import { formatDuration } from '@/src/time/formatDuration';
import type { Timestamp } from '@/src/time/timestamp';

import type { Fact } from './facts';

export function formatReportTime(at: Timestamp, incident: Incident): string {
  return formatTimeOfDay(at.epochMs, incident.startedAt);
}

function listOxygenLines(incident: Incident): string[] {
  return listOxygenPeriods(incident).map(({ startedAt, stoppedAt }) => {
    const startTime = formatReportTime(startedAt, incident);
    if (!stoppedAt) return `From ${startTime}, no stop recorded`;
    return `${startTime} to ${formatReportTime(stoppedAt, incident)} (${formatDuration(stoppedAt.epochMs - startedAt.epochMs)})`;
  });
}

function listCprLines(incident: Incident): string[] {
  return filterEvents(incident, 'cpr_start', 'cpr_stop').map(
    ({ kind, at }) =>
      `CPR prompter ${kind === 'cpr_start' ? 'started' : 'stopped'} ${formatReportTime(at, incident)}`,
  );
}

function listShockLines(incident: Incident): string[] {
  const times = filterEvents(incident, 'shock').map(({ at }) => formatReportTime(at, incident));
  return times.length > 0 ? [`${formatCount(times.length, 'shock')}: ${times.join(', ')}`] : [];
}

function describeNeuroFindings(incident: Incident): Pick<Fact, 'lines' | 'isAlert'> {
  const results = listNeuroResults(incident);
  const lines = listAbnormalFindings(results).map(({ title, abnormal, laterNormal }) => {
    const recovery = laterNormal ? `, normal at ${formatReportTime(laterNormal.at, incident)}` : '';
    const note = abnormal.note ? `: ${abnormal.note}` : '';
    return `${title} at ${formatReportTime(abnormal.at, incident)}${recovery}${note}`;
  });
  if (lines.length > 0) return { lines, isAlert: true };

  const examinedStepCount = countExaminedSteps(results);
  if (examinedStepCount === 0) return { lines: [] };
  return { lines: [`None found; ${examinedStepCount} of ${NEURO_STEPS.length} checks done`] };
}

/** One fact for each kind of treatment, with every time that it was given. */
export function listTreatmentFacts(incident: Incident): Fact[] {
  const treatments = filterEvents(incident, 'treatment');
  return [...new Set(treatments.map(({ text }) => text))].map((label) => {
    const times = treatments
      .filter(({ text }) => text === label)
      .map(({ at }) => formatReportTime(at, incident));
    return { label, lines: [times.join(', ')] };
  });
}

export function listCareFacts(incident: Incident): Fact[] {
  const doctorLines = filterEvents(incident, 'doctor_said').map(
    ({ at, text }) => `${formatReportTime(at, incident)}: ${text}`,
  );
  return [
    { label: 'Oxygen', lines: listOxygenLines(incident) },
    { label: 'CPR', lines: listCprLines(incident), isAlert: true },
    { label: 'AED shocks', lines: listShockLines(incident), isAlert: true },
    ...listTreatmentFacts(incident),
    { label: 'Abnormal findings', ...describeNeuroFindings(incident), isEveryLineRequired: true },
    { label: "Doctor's instructions", lines: doctorLines },
  ];
}
