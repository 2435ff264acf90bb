// One large answer to "Breathing normally?", with what it leads to.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { usePalette } from '@/src/hooks/usePalette';
import { radius, spacing, type Tone, touchTarget } from '@/src/ui/tokens';

interface BreathingAnswerProps {
  answer: string;
  outcome: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function BreathingAnswer({
  answer,
  outcome,
  icon,
  tone,
  onPress,
}: BreathingAnswerProps): ReactElement {
  const palette = usePalette();
  const isShortScreen = useIsShortScreen();
  return (
    <PressTarget
      accessibilityLabel={answer}
      accessibilityHint={outcome}
      onPress={() => onPress()}
      style={[styles.answer, { backgroundColor: palette[tone].fill }]}
    >
      {!isShortScreen && <Icon name={icon} size="large" color="onFill" />}
      <View style={styles.labels}>
        <AppText variant="button" color="onFill">
          {answer}
        </AppText>
        <AppText variant="caption" color="onFill">
          {outcome}
        </AppText>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  answer: {
    minHeight: touchTarget.emergency + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  labels: { flex: 1 },
});
