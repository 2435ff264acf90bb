// A whole card: what you might see, then its numbered steps.
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { SignList } from '@/components/first-aid/SignList';
import { StepSummary } from '@/components/first-aid/StepSummary';
import { ActionButton } from '@/components/ui/ActionButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getCard } from '@/src/cards/catalogue';
import { findStepEvent, getStepIndex } from '@/src/cards/steps';
import { useOpenIncident } from '@/src/context/IncidentContext';

import { switchCardView } from './switchCardView';

export function CardOverviewScreen({
  navigation,
  route,
}: ScreenProps<'CardOverview'>): ReactElement {
  const card = getCard(route.params.cardKey);
  const currentStepIndex = getStepIndex(card, route.params.stepKey);
  const events = useOpenIncident()?.events ?? [];

  function showStep(stepIndex: number): void {
    switchCardView(navigation, 'Card', { cardKey: card.key, stepKey: card.steps[stepIndex].key });
  }

  return (
    <ScreenLayout
      eyebrow={`First aid · ${card.steps.length} steps`}
      title={card.title}
      footer={
        <ActionButton
          label={
            currentStepIndex === 0
              ? 'Start step by step'
              : `Continue at step ${currentStepIndex + 1}`
          }
          icon="play"
          onPress={() => showStep(currentStepIndex)}
        />
      }
    >
      <SignList signs={card.signs} />
      <SectionLabel>What to do</SectionLabel>
      {card.steps.map((step, stepIndex) => (
        <StepSummary
          key={step.key}
          step={step}
          stepNumber={stepIndex + 1}
          doneAt={findStepEvent(events, card, stepIndex)?.at}
          onPress={() => showStep(stepIndex)}
        />
      ))}
    </ScreenLayout>
  );
}
