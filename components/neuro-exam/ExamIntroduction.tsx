// What comes before the exam, and the list of its steps.
import type { ReactElement, ReactNode } from 'react';

import { IdleIncidentNotice } from '@/components/incident/IdleIncidentNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { NeuroExam } from '@/src/hooks/useNeuroExam';
import { NEURO_GUIDANCE, NEURO_STEPS } from '@/src/neuroExam/examContent';

import { CitedStatements } from './CitedStatements';
import { FirstAidLinks } from './FirstAidLinks';
import { StepHistoryList } from './StepHistoryList';

export function ExamIntroduction({
  exam,
  sheet,
}: {
  exam: NeuroExam;
  sheet: ReactNode;
}): ReactElement {
  const { priority, noDelay, noTraining, order, partialExam } = NEURO_GUIDANCE;
  return (
    <ScreenLayout
      eyebrow="Based on DAN’s field exam"
      title="Neuro exam"
      sheet={sheet}
      footer={
        <ActionButton
          label="Start exam"
          icon="play"
          onPress={() => exam.changePosition({ stepIndex: 0, isSingleStep: false })}
        />
      }
    >
      <IdleIncidentNotice />
      <CardContainer>
        <AppText role="heading" variant="instruction" color="emergency">
          Oxygen and the call come first
        </AppText>
        <CitedStatements statements={[priority, noDelay]} />
        <FirstAidLinks />
      </CardContainer>
      <CardContainer>
        <AppText role="heading" variant="heading">
          {NEURO_STEPS.length} checks while you wait
        </AppText>
        <CitedStatements statements={[noTraining, order, partialExam]} />
      </CardContainer>
      <SectionLabel>Go to a step</SectionLabel>
      <StepHistoryList exam={exam} />
    </ScreenLayout>
  );
}
