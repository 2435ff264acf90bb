// Every result so far, how each step has changed, and what to do about it.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { IdleIncidentNotice } from '@/components/incident/IdleIncidentNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardContainer } from '@/components/ui/CardContainer';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useIsSettled } from '@/src/hooks/useIsSettled';
import type { NeuroExam } from '@/src/hooks/useNeuroExam';
import { useNow } from '@/src/hooks/useNow';
import { NEURO_GUIDANCE } from '@/src/neuroExam/examContent';
import { findResumeStepIndex, formatResultAge } from '@/src/neuroExam/neuroResults';

import { CitedStatements } from './CitedStatements';
import { FindingsCard } from './FindingsCard';
import { SavedResultLine } from './SavedResultLine';
import { StepHistoryList } from './StepHistoryList';

export function ExamSummary({ exam, sheet }: { exam: NeuroExam; sheet: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const isSettled = useIsSettled();
  const resultAgeMs = useNow().epochMs - exam.results[exam.results.length - 1].at.epochMs;
  const resumeStepIndex = findResumeStepIndex(exam.results);
  const { repeat, repeatInterval, handover } = NEURO_GUIDANCE;

  function startFromStep(stepIndex: number): void {
    exam.changePosition({ stepIndex, isSingleStep: false });
  }

  return (
    <ScreenLayout
      eyebrow={`Checked ${formatResultAge(resultAgeMs)}`}
      title="Neuro exam results"
      sheet={sheet}
      footer={
        <ButtonRow>
          <ActionButton
            label="Repeat exam"
            appearance={resumeStepIndex === null ? 'solid' : 'outline'}
            isDisabled={!isSettled}
            onPress={() => startFromStep(0)}
          />
          {resumeStepIndex !== null && (
            <ActionButton
              label="Continue"
              isDisabled={!isSettled}
              onPress={() => startFromStep(resumeStepIndex)}
            />
          )}
        </ButtonRow>
      }
    >
      <IdleIncidentNotice />
      <SavedResultLine exam={exam} />
      <FindingsCard results={exam.results} />
      <SectionLabel>Results over time</SectionLabel>
      <StepHistoryList exam={exam} />
      <SectionLabel>What next</SectionLabel>
      <CardContainer>
        <CitedStatements statements={[repeat, repeatInterval, handover]} />
        <ActionButton
          label="Open incident"
          appearance="tint"
          onPress={() => navigation.navigate('Incident', undefined, { pop: true })}
        />
      </CardContainer>
    </ScreenLayout>
  );
}
