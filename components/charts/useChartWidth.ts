// Measures the width available to a chart in a card.
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { spacing } from '@/src/ui/tokens';

// Screen padding, card padding and card border, on both sides.
const CARD_INSET = 2 * (2 * spacing.lg + 1);

/** Until the first layout the width is estimated, so that the chart is in the first frame. */
export function useChartWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || windowWidth - CARD_INSET,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
