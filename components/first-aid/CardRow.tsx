// A card in a list. It opens the overview, where the signs confirm that it is the right card.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { NavigationRow } from '@/components/ui/NavigationRow';
import type { Card } from '@/src/cards/types';

import { CARD_ICONS } from './cardIcons';

export function CardRow({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();

  function openOverview(): void {
    Keyboard.dismiss();
    navigation.navigate('CardOverview', { cardKey: card.key });
  }

  return (
    <NavigationRow
      title={card.title}
      subtitle={card.subtitle}
      icon={CARD_ICONS[card.key]}
      onPress={openOverview}
    />
  );
}
