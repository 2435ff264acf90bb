// Shows the number in large type when the dialler does not open, as on a tablet.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { IconButton } from '@/components/ui/IconButton';
import { useDialer } from '@/src/context/CallNumbersContext';
import { isShortCode } from '@/src/emergencyNumbers/formatPhoneNumber';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { spacing } from '@/src/ui/tokens';

import { PhoneNumberText } from './PhoneNumberText';
import { useBarMetrics } from './useBarMetrics';

export function DialFailurePanel(): ReactElement | null {
  const styles = useStyles();
  const { maxFontScale } = useBarMetrics();
  const { failedTarget, dismissFailure } = useDialer();
  useAnnouncement(
    failedTarget && `The call did not start. Dial ${failedTarget.number} on any phone.`,
  );
  if (!failedTarget) return null;

  return (
    <CardContainer style={styles.panel}>
      <View style={styles.titleRow}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong" color="emergency" maxFontSizeMultiplier={maxFontScale}>
            The call did not start
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={maxFontScale}>
            Dial this on any phone:
          </AppText>
        </View>
        <IconButton icon="close" accessibilityLabel="Hide number" onPress={dismissFailure} />
      </View>
      <PhoneNumberText
        phoneNumber={failedTarget.number}
        selectable
        maxFontSizeMultiplier={maxFontScale}
        variant={isShortCode(failedTarget.number) ? 'display' : 'title'}
      />
    </CardContainer>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    gap: spacing.xxs,
    marginBottom: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
    borderWidth: 2,
    borderColor: palette.emergency.text,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
}));
