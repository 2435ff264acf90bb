// Reports where a chart is tapped or dragged sideways. A vertical drag still scrolls the screen.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface ScrubAreaProps extends ViewProps {
  gestureTestId: string;
  /** `x` is measured from the view's left edge. */
  onScrub: (position: { x: number }) => void;
}

export function ScrubArea({ gestureTestId, onScrub, ...viewProps }: ScrubAreaProps): ReactElement {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onStart(onScrub)
    .onUpdate(onScrub)
    .withTestId(gestureTestId);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(12).onStart(onScrub);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View {...viewProps} />
    </GestureDetector>
  );
}
