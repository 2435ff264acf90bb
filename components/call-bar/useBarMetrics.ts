// The call bar does not scroll, so its text grows only as far as a number still fits one line.
import { useWindowDimensions } from 'react-native';

interface BarMetrics {
  maxFontScale: number;
  /** Whether there is room for icons beside the text. */
  isWide: boolean;
  /** Whether full-size buttons leave enough of Home in view. */
  isTall: boolean;
}

// The narrowest supported window, which the bar fills at the normal text size.
const BASE_WIDTH = 320;
const MIN_WIDE_WIDTH = 360;
const MIN_TALL_HEIGHT = 740;

export function useBarMetrics(): BarMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  const maxFontScale = Math.min(2, Math.max(1, width / BASE_WIDTH));
  const appliedScale = Math.min(fontScale, maxFontScale);
  return {
    maxFontScale,
    isWide: width / appliedScale >= MIN_WIDE_WIDTH,
    isTall: height / appliedScale >= MIN_TALL_HEIGHT,
  };
}
