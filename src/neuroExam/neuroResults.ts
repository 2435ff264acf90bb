// Wording and interpretation of recorded exam results.
import type { NeuroResult } from '@/src/incident/incident';
import { formatDuration } from '@/src/time/formatDuration';
import { MS_PER_MINUTE, type Timestamp } from '@/src/time/timestamp';

import { getNeuroStepTitle, NEURO_STEPS, type NeuroStep } from './examContent';

export type NeuroOutcome = NeuroResult['result'];

export interface StampedNeuroResult extends NeuroResult {
  at: Timestamp;
}

/** How the latest examined result of a step compares with its earlier ones. */
export type NeuroTrend = 'newly_abnormal' | 'still_abnormal' | 'previously_abnormal';

export interface StepHistory<Result> {
  step: NeuroStep;
  /** Oldest first. */
  results: Result[];
  trend: NeuroTrend | null;
}

export const NEURO_OUTCOME_LABELS: Record<NeuroOutcome, string> = {
  normal: 'Normal',
  abnormal: 'Abnormal',
  not_done: 'Not done',
};

/** Returns a line such as "Strength: abnormal. Left leg". */
export function formatNeuroResult({ stepKey, result, note }: NeuroResult): string {
  const headline = `${getNeuroStepTitle(stepKey)}: ${NEURO_OUTCOME_LABELS[result].toLowerCase()}`;
  return note ? `${headline}. ${note}` : headline;
}

export function formatResultAge(ageMs: number): string {
  return ageMs < MS_PER_MINUTE ? 'Just now' : `${formatDuration(ageMs)} ago`;
}

/** Joins the selected chips and the typed text into one note, or null if there is neither. */
export function composeNeuroNote(bodyParts: string[], typedText: string): string | null {
  const bodyPartList = bodyParts
    .map((bodyPart, index) => (index === 0 ? bodyPart : bodyPart.toLowerCase()))
    .join(', ');
  return [bodyPartList, typedText.trim()].filter(Boolean).join('. ') || null;
}

export function isAbnormal({ result }: NeuroResult): boolean {
  return result === 'abnormal';
}

function isExamined({ result }: NeuroResult): boolean {
  return result !== 'not_done';
}

export function countExaminedSteps(results: readonly NeuroResult[]): number {
  return new Set(results.filter(isExamined).map((result) => result.stepKey)).size;
}

function calculateTrend(stepResults: NeuroResult[]): NeuroTrend | null {
  const [latest, ...earlier] = stepResults.filter(isExamined).reverse();
  if (earlier.length === 0) return null;
  if (isAbnormal(latest)) return isAbnormal(earlier[0]) ? 'still_abnormal' : 'newly_abnormal';
  return earlier.some(isAbnormal) ? 'previously_abnormal' : null;
}

/** Groups `results`, given oldest first, under every step of the exam. */
export function listStepHistories<Result extends NeuroResult>(
  results: readonly Result[],
): StepHistory<Result>[] {
  return NEURO_STEPS.map((step) => {
    const stepResults = results.filter((result) => result.stepKey === step.key);
    return { step, results: stepResults, trend: calculateTrend(stepResults) };
  });
}

/**
 * Returns, in exam order, the latest abnormal result of each step, from `results` given oldest
 * first. `laterNormal` is the normal result that has followed it, if any. `not_done` clears nothing.
 */
export function listAbnormalFindings<Result extends NeuroResult>(
  results: readonly Result[],
): { title: string; abnormal: Result; laterNormal: Result | null }[] {
  return listStepHistories(results).flatMap(({ step, results: stepResults }) => {
    const newestFirst = stepResults.filter(isExamined).reverse();
    const abnormal = newestFirst.find(isAbnormal);
    if (!abnormal) return [];
    const laterNormal = newestFirst[0] === abnormal ? null : newestFirst[0];
    return [{ title: step.title, abnormal, laterNormal }];
  });
}

/** Returns the step at which an interrupted exam continues, or null if none is unfinished. */
export function findResumeStepIndex(results: readonly NeuroResult[]): number | null {
  const stepKeys = results.map((result) => result.stepKey);
  const latestRoundKeys = stepKeys.slice(Math.max(0, stepKeys.lastIndexOf(NEURO_STEPS[0].key)));
  const stepIndex = NEURO_STEPS.findIndex((step) => !latestRoundKeys.includes(step.key));
  return stepIndex > 0 ? stepIndex : null;
}
