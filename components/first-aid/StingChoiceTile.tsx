// A picture and label in the sting chooser's grid.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustration/Illustration';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/CardContainer';
import { PressTarget } from '@/components/ui/PressTarget';
import type { StingChoice } from '@/src/cards/stingChoices';
import { spacing } from '@/src/ui/tokens';

interface StingChoiceTileProps {
  choice: StingChoice;
  onPress: () => void;
}

export function StingChoiceTile({ choice, onPress }: StingChoiceTileProps): ReactElement {
  const { card } = useCardStyles();
  return (
    <PressTarget accessibilityLabel={choice.label} onPress={onPress} style={[card, styles.tile]}>
      <View aria-hidden>
        <Illustration imageRef={choice.imageRef} />
      </View>
      <AppText variant="label" isCentered style={styles.label}>
        {choice.label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm },
  label: { marginVertical: 'auto', paddingVertical: spacing.xs },
});
