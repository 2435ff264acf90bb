// The standard button. While a promise returned by onPress is pending, it shows a spinner and
// ignores further presses.
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';
import { resolveForegroundColor } from '@/src/ui/resolveForegroundColor';
import { radius, spacing, type Tone, touchTarget } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface ActionButtonProps {
  label: string;
  onPress: () => unknown;
  /** Replaces `label` for screen readers when `label` needs its context. */
  accessibilityLabel?: string;
  appearance?: 'solid' | 'outline' | 'tint';
  /** Defaults to neutral for an outline button, otherwise to primary. */
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  accessibilityLabel = label,
  appearance = 'solid',
  tone = appearance === 'outline' ? 'neutral' : 'primary',
  icon,
  isDisabled = false,
  style,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const [isPending, setIsPending] = useState(false);

  function handlePress(): void {
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setIsPending(true);
    void result.finally(() => setIsPending(false));
  }

  const colorsByAppearance = {
    solid: { backgroundColor: palette[tone].fill, borderColor: palette[tone].fill },
    outline: { backgroundColor: palette.surface, borderColor: palette.controlBorder },
    tint: { backgroundColor: palette[tone].tint, borderColor: palette[tone].border },
  };
  const foreground = appearance === 'solid' ? 'onFill' : tone;

  return (
    <PressTarget
      accessibilityLabel={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={[styles.button, colorsByAppearance[appearance], style]}
    >
      {isPending && <ActivityIndicator color={resolveForegroundColor(palette, foreground)} />}
      {!isPending && icon && <Icon name={icon} color={foreground} />}
      <AppText variant="button" color={foreground} isCentered maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget.emergency,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
