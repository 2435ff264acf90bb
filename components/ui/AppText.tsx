// All text in the app: a typography variant in a palette colour.
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';
import { type ForegroundColor, resolveForegroundColor } from '@/src/ui/resolveForegroundColor';
import { type TextVariant, typography } from '@/src/ui/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
  /** Equal-width digits, so that a running timer does not jitter. */
  isTabular?: boolean;
}

// Large variants grow less than body text, so that one long word still fits a 320-point screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  counter: 1,
  display: 1.2,
  title: 1.4,
  instruction: 1.5,
  heading: 1.5,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        styles.base,
        typography[variant],
        { color: resolveForegroundColor(palette, color) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // On a phone, text in a row overflows instead of wrapping unless it may shrink.
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
