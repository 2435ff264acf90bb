// The reply to a question that needs a doctor: whom to call and which card to open. No quotation.
import { type ReactElement, useMemo } from 'react';

import { CallTargetRow } from '@/components/call-bar/CallTargetRow';
import { CardRow } from '@/components/first-aid/CardRow';
import { StingChooserRow } from '@/components/first-aid/StingChooserRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { isMarineLifeCard } from '@/src/cards/catalogue';
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import { getHotlineTarget } from '@/src/emergencyNumbers/callTargets';
import type { PersonalQuestionKind } from '@/src/research/classifyPersonalQuestion';
import { findMatchingCards } from '@/src/research/findMatchingCards';

import { FirstAidRow } from './FirstAidRow';
import { StatusCard } from './StatusCard';

interface PersonalQuestionAdviceProps {
  kind: PersonalQuestionKind;
  question: string;
}

const ADVICE = {
  symptoms: {
    icon: 'pulse',
    tone: 'emergency',
    title: 'Call for advice now',
    message:
      'The library cannot judge symptoms. If they are severe, call the local emergency number first.',
  },
  dose: {
    icon: 'flask',
    tone: 'warning',
    title: 'Ask a doctor first',
    message: 'The library does not advise on medicines or doses. If anyone is unwell, call now.',
  },
  fitness: {
    icon: 'person',
    tone: 'warning',
    title: 'Ask a diving doctor',
    message:
      'The library cannot say whether someone is fit to dive or fly. If anyone is unwell, call now.',
  },
} as const;

export function PersonalQuestionAdvice({
  kind,
  question,
}: PersonalQuestionAdviceProps): ReactElement {
  const { callNumbers } = useCallNumbers();
  const cards = useMemo(() => findMatchingCards(question, kind), [question, kind]);
  return (
    <>
      <StatusCard {...ADVICE[kind]} isAnnounced />
      <CallTargetRow target={getHotlineTarget(callNumbers)} />
      <SectionLabel>First aid</SectionLabel>
      {cards.length > 0 && isMarineLifeCard(cards[0]) && <StingChooserRow />}
      {cards.map((card) => (
        <CardRow key={card.key} card={card} />
      ))}
      <FirstAidRow />
    </>
  );
}
