// Wording and interpretation of recorded exam results.
import { getNeuroStepTitle, NEURO_STEPS, type NeuroStep } from './examContent';

export type NeuroOutcome = 'normal' | 'abnormal' | 'not_done';

export interface NeuroAnswer {
  stepKey: string;
  result: NeuroOutcome;
  note: string | null;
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
export function formatNeuroResult({ stepKey, result, note }: NeuroAnswer): string {
  const headline = `${getNeuroStepTitle(stepKey)}: ${NEURO_OUTCOME_LABELS[result].toLowerCase()}`;
  return note ? `${headline}. ${note}` : headline;
}

/** Joins the selected chips and the typed text into one note, or null if there is neither. */
export function composeNeuroNote(bodyParts: string[], typedText: string): string | null {
  const bodyPartList = bodyParts
    .map((bodyPart, index) => (index === 0 ? bodyPart : bodyPart.toLowerCase()))
    .join(', ');
  return [bodyPartList, typedText.trim()].filter(Boolean).join('. ') || null;
}

export function isAbnormal({ result }: NeuroAnswer): boolean {
  return result === 'abnormal';
}

export function isExamined({ result }: NeuroAnswer): boolean {
  return result !== 'not_done';
}

function calculateTrend(stepResults: NeuroAnswer[]): NeuroTrend | null {
  const [latest, ...earlier] = stepResults.filter(isExamined).reverse();
  if (earlier.length === 0) return null;
  if (isAbnormal(latest)) return isAbnormal(earlier[0]) ? 'still_abnormal' : 'newly_abnormal';
  return earlier.some(isAbnormal) ? 'previously_abnormal' : null;
}

/** Groups `results`, given oldest first, under every step of the exam. */
export function listStepHistories<Result extends NeuroAnswer>(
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
export function listAbnormalFindings<Result extends NeuroAnswer>(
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
