// A card, one step at a time.
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { CardEndSheet } from '@/components/first-aid/CardEndSheet';
import { StepContent } from '@/components/first-aid/StepContent';
import { StepFooter } from '@/components/first-aid/StepFooter';
import { IdleIncidentNotice } from '@/components/incident/IdleIncidentNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StepProgress } from '@/components/ui/StepProgress';
import { getCard } from '@/src/cards/catalogue';
import {
  createStepEvent,
  formatStepPosition,
  formatStepSpeech,
  getStepIndex,
} from '@/src/cards/steps';
import { useIncidentStore } from '@/src/context/IncidentContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useKeepAwakeOnFocus } from '@/src/hooks/useKeepAwakeOnFocus';
import { useReadAloud } from '@/src/hooks/useReadAloud';

import { switchCardView } from './switchCardView';

export function CardScreen({ navigation, route }: ScreenProps<'Card'>): ReactElement {
  const card = getCard(route.params.cardKey);
  const stepIndex = getStepIndex(card, route.params.stepKey);
  const step = card.steps[stepIndex];
  const isLastStep = stepIndex === card.steps.length - 1;
  const position = formatStepPosition(card, stepIndex);

  const incidentStore = useIncidentStore();
  const [readAloudStatus, toggleReadAloud] = useReadAloud(formatStepSpeech(card, stepIndex));
  useAnnouncement(readAloudStatus === 'on' ? null : `${position}. ${step.text}`);
  // The rescuer's hands are busy, so the screen must not lock.
  useKeepAwakeOnFocus();

  const [isFinished, setIsFinished] = useState(false);
  useFocusEffect(useCallback(() => () => setIsFinished(false), []));

  function showNextStep(): void {
    setIsFinished(isLastStep);
    if (!isLastStep) navigation.setParams({ stepKey: card.steps[stepIndex + 1].key });
  }

  function markStepDone(): void {
    incidentStore.logEvent(createStepEvent(card, stepIndex));
    showNextStep();
  }

  function showOverview(): void {
    switchCardView(navigation, 'CardOverview', { cardKey: card.key, stepKey: step.key });
  }

  return (
    <ScreenLayout
      eyebrow={position}
      title={card.title}
      titleAccessory={
        <IconButton icon="list" accessibilityLabel="Signs and all steps" onPress={showOverview} />
      }
      header={<StepProgress stepIndex={stepIndex} stepCount={card.steps.length} />}
      footer={
        <StepFooter
          isFirstStep={stepIndex === 0}
          isReadingAloud={readAloudStatus === 'on'}
          onToggleReadAloud={toggleReadAloud}
          onPrevious={() => navigation.setParams({ stepKey: card.steps[stepIndex - 1].key })}
          onNext={showNextStep}
          onDone={markStepDone}
        />
      }
      sheet={
        isFinished &&
        isLastStep && (
          <CardEndSheet onShowOverview={showOverview} onClose={() => setIsFinished(false)} />
        )
      }
      scrollKey={`${card.key}/${step.key}`}
    >
      {readAloudStatus === 'failed' && (
        <Notice
          isAnnounced
          title="This phone cannot read aloud"
          message="Ask someone to read the steps to you."
        />
      )}
      {/* A treatment step lists earlier doses, which must not be another casualty's. */}
      {step.treatment && <IdleIncidentNotice />}
      <StepContent cardKey={card.key} step={step} />
    </ScreenLayout>
  );
}
