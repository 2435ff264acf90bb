// The bundled field neurological exam: its steps in order, and the guidance around them.
import examData from '@/assets/data/neuro-exam.json';
import type { Statement } from '@/src/cards/types';

export interface NeuroStep {
  key: string;
  title: string;
  imageRef: string;
  /** Present on the steps that need the diver upright. */
  standingWarning?: Statement;
  instructions: Statement[];
  abnormalSigns: Statement[];
  cautions: Statement[];
  /** The chips that locate an abnormal result. */
  bodyParts: string[];
}

export const NEURO_STEPS: NeuroStep[] = examData.steps;

export const NEURO_GUIDANCE = examData.guidance;

/** Returns `stepKey` itself for a stored result whose step is no longer in the exam. */
export function getNeuroStepTitle(stepKey: string): string {
  return NEURO_STEPS.find((step) => step.key === stepKey)?.title ?? stepKey;
}
