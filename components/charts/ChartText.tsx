// A label inside an SVG chart.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { usePalette } from '@/src/hooks/usePalette';
import { fontFamily, typography } from '@/src/ui/tokens';

/** From the vertical centre of a label to its baseline. */
export const BASELINE_OFFSET = 4;

/** It has one weight: react-native-svg on iOS ignores the weight in a name such as `Inter-Bold`. */
export function ChartText(textProps: Omit<TextProps, 'fontFamily'>): ReactElement {
  const { secondaryText } = usePalette();
  return (
    <Text
      fill={secondaryText}
      fontFamily={fontFamily.medium}
      fontSize={typography.small.fontSize}
      {...textProps}
    />
  );
}
