// How a screen meets the bottom of the window.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The space to leave for the home bar. On a tab screen the tab bar already leaves it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}
