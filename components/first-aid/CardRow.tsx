// A card in a list. It opens the overview, where the signs confirm that it is the right card.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Illustration } from '@/components/illustration/Illustration';
import { NavigationRow } from '@/components/ui/NavigationRow';
import type { Card } from '@/src/cards/types';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';

export function CardRow({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();
  const hasThumbnail = !useIsLargeText();

  function openOverview(): void {
    Keyboard.dismiss();
    navigation.navigate('CardOverview', { cardKey: card.key });
  }

  return (
    <NavigationRow
      title={card.title}
      subtitle={card.subtitle}
      accessory={
        hasThumbnail ? <Illustration imageRef={card.imageRef} size="thumbnail" /> : undefined
      }
      style={hasThumbnail && styles.thumbnailFirst}
      onPress={openOverview}
    />
  );
}

const styles = StyleSheet.create({ thumbnailFirst: { flexDirection: 'row-reverse' } });
