// Whether the window is so short that only the essentials fit without scrolling.
import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
