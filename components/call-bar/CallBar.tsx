// The two call buttons above every screen: full size on Home, compact elsewhere.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { spacing } from '@/src/ui/tokens';

import { CompactCallButtons } from './CompactCallButtons';
import { DialFailurePanel } from './DialFailurePanel';
import { FullCallButtons } from './FullCallButtons';
import { RegionSuggestionRow } from './RegionSuggestionRow';

export const CallBar = memo(function CallBar({
  isFullSize,
}: {
  isFullSize: boolean;
}): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  // On a short screen, the field being typed in needs the room of the lines under the buttons.
  const showsRegion = !useIsShortScreen() || !isKeyboardVisible;
  return (
    <View style={styles.bar}>
      {isFullSize ? <FullCallButtons /> : <CompactCallButtons showsOrigin={showsRegion} />}
      {showsRegion && <RegionSuggestionRow isFullSize={isFullSize} />}
      <DialFailurePanel />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
