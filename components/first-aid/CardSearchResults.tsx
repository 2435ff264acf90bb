// The cards that a search found, or what to do when it found none.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateMessage } from '@/components/ui/StateMessage';
import { isMarineLifeCard } from '@/src/cards/catalogue';
import type { Card } from '@/src/cards/types';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { formatCount } from '@/src/text/formatCount';

import { CardRow } from './CardRow';
import { StingChooserRow } from './StingChooserRow';

interface CardSearchResultsProps {
  cards: Card[];
  onClear: () => void;
}

export function CardSearchResults({ cards, onClear }: CardSearchResultsProps): ReactElement {
  const summary = `${formatCount(cards.length, 'card')} found`;
  useAnnouncement(summary);

  if (cards.length === 0) {
    return (
      <StateMessage
        icon="search"
        title="No card matches"
        message="Try one word, such as pain or blood. If worried, call for help."
      >
        <ActionButton label="Show all cards" onPress={onClear} />
      </StateMessage>
    );
  }
  return (
    <>
      {isMarineLifeCard(cards[0]) && <StingChooserRow />}
      <SectionLabel>{summary}</SectionLabel>
      {cards.map((card) => (
        <CardRow key={card.key} card={card} />
      ))}
    </>
  );
}
