// A label inside an SVG chart.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { usePalette } from '@/src/hooks/usePalette';
import { fontFamily, typography } from '@/src/ui/tokens';

/** From the vertical centre of a label to its baseline. */
export const BASELINE_OFFSET = 4;

export function ChartText(textProps: TextProps): ReactElement {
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
