// One step's picture, what to do, what to take care over and what is abnormal.
import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustration/Illustration';
import { CardContainer } from '@/components/ui/CardContainer';
import type { NeuroStep } from '@/src/neuroExam/examContent';

import { CitedStatements, StatementPanel } from './CitedStatements';

export function StepInstructions({ step }: { step: NeuroStep }): ReactElement {
  return (
    <CardContainer>
      {step.standingWarning && (
        <StatementPanel
          title="Only if it is safe to stand"
          tone="emergency"
          statements={[step.standingWarning, ...step.cautions]}
        />
      )}
      <Illustration imageRef={step.imageRef} />
      <CitedStatements statements={step.instructions} leadVariant="instruction" />
      {!step.standingWarning && step.cautions.length > 0 && (
        <StatementPanel title="Take care" tone="primary" statements={step.cautions} />
      )}
      <StatementPanel title="Abnormal if" tone="warning" statements={step.abnormalSigns} />
    </CardContainer>
  );
}
