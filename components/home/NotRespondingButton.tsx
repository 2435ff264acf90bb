// The shortest way from Home to CPR.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { spacing } from '@/src/ui/tokens';

// The whole button must stay in view under the call buttons.
const MAX_FONT_SCALE = 1.3;

export function NotRespondingButton(): ReactElement {
  const styles = useStyles();
  const { card } = useCardStyles();
  const navigation = useNavigation();
  return (
    <PressTarget
      accessibilityLabel="Not responding?"
      accessibilityHint="Check breathing and start CPR"
      onPress={() => navigation.navigate('NotResponding')}
      style={[card, styles.button]}
    >
      <IconTile icon="pulse" tone="emergency" />
      <View style={styles.labels}>
        <AppText variant="heading" color="emergency" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Not responding?
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Check breathing, start CPR
        </AppText>
      </View>
      <Icon name="chevron-forward" color="emergency" />
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: palette.emergency.text,
  },
  labels: { flex: 1 },
}));
