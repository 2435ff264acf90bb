// Builds the incident report for printing. One zone is used throughout, that of the incident's
// start, so that the doctor can subtract any two times.
import Mustache from 'mustache';

import type { DepthUnit } from '@/src/dives/depthUnit';
import { describeEvent } from '@/src/incident/describeEvent';
import { getCasualtyName } from '@/src/incident/describeIncident';
import { type Incident, listNeuroResults } from '@/src/incident/incident';
import { getNeuroStepTitle } from '@/src/neuroExam/examContent';
import { isAbnormal, NEURO_OUTCOME_LABELS } from '@/src/neuroExam/neuroResults';
import type { PdfDocument } from '@/src/services/PdfService';
import { DISCLAIMER } from '@/src/text/disclaimer';
import {
  formatCalendarDate,
  formatClockTime,
  formatClockTimeWithSeconds,
  formatIsoDate,
  formatTimeAndDate,
  formatUtcOffset,
  type Timestamp,
} from '@/src/time/timestamp';

import { abridgeFact } from './abridgeFact';
import { type AttachedDive, buildSummary } from './buildSummary';
import { listEvacuationFacts } from './facts';
import { formatReportTime } from './listCareFacts';
import { REPORT_MARGIN_PT, REPORT_TEMPLATE } from './reportTemplate';

export interface ReportInput {
  incident: Incident;
  now: Timestamp;
  depthUnit: DepthUnit;
  attachedDives: AttachedDive[];
  /** Already escaped; empty when no dives are attached. */
  diveSectionHtml: string;
}

// What page one holds in its regular type size. A longer summary is set in a denser style.
const SUMMARY_LINE_LENGTH = 62;
const MAX_SUMMARY_LINE_COUNT = 31;

function buildSummaryView({ incident, depthUnit, attachedDives }: ReportInput): object {
  const { casualty, care } = buildSummary(incident, depthUnit, attachedDives);
  const careFacts = care.facts.map(abridgeFact);
  const printedLineCount = [...casualty.facts, ...careFacts]
    .flatMap(({ lines }) => (lines.length > 0 ? lines : [' ']))
    .reduce((count, line) => count + Math.ceil(line.length / SUMMARY_LINE_LENGTH), 0);
  return {
    factGroups: [casualty, { ...care, facts: careFacts }],
    isDense: printedLineCount > MAX_SUMMARY_LINE_COUNT,
  };
}

function listNeuroRows(incident: Incident): object[] {
  return listNeuroResults(incident).map((result) => ({
    time: formatReportTime(result.at, incident),
    title: getNeuroStepTitle(result.stepKey),
    result: NEURO_OUTCOME_LABELS[result.result],
    note: result.note ?? '',
    isAbnormal: isAbnormal(result),
  }));
}

function listTimelineRows({ events, startedAt }: Incident): object[] {
  const times = events.map(({ at }) => ({ ...startedAt, epochMs: at.epochMs }));
  const dates = times.map(formatCalendarDate);
  return events.map((event, index) => ({
    ...describeEvent(event),
    time: formatClockTimeWithSeconds(times[index]),
    newDate: dates[index] === dates[index - 1] ? '' : dates[index],
  }));
}

export function buildReportDocument(input: ReportInput): PdfDocument {
  const { incident, now, diveSectionHtml } = input;
  const { startedAt, closedAt, plan } = incident;
  const html = Mustache.render(REPORT_TEMPLATE, {
    ...buildSummaryView(input),
    casualtyName: getCasualtyName(incident),
    startTime: formatTimeAndDate(startedAt),
    status: closedAt
      ? `Closed ${formatReportTime(closedAt, incident)}.`
      : `Still open at ${formatReportTime(now, incident)}.`,
    utcOffset: formatUtcOffset(startedAt.utcOffsetMinutes),
    disclaimer: DISCLAIMER,
    hasDives: input.attachedDives.length > 0,
    hasDetailPages: incident.events.length > 0 || diveSectionHtml !== '',
    neuroResults: listNeuroRows(incident),
    diveSectionHtml,
    events: listTimelineRows(incident),
    planFacts: plan ? listEvacuationFacts(plan) : [],
  });
  const fileName = `Topside-incident-${formatIsoDate(startedAt)}-${formatClockTime(startedAt).replace(':', '')}.pdf`;
  return { html, fileName, paperSize: 'A4', marginPt: REPORT_MARGIN_PT };
}
