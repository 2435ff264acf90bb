// A screen's heading: back button, a small upper-case line, the title and an optional accessory.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, touchTarget } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TitleBarProps {
  title: string;
  eyebrow?: string;
  accessory?: ReactNode;
  onBack?: () => void;
}

// The bar does not scroll, so unlimited growth would leave no room for the content.
const MAX_FONT_SCALE = 1.25;

export function TitleBar({ title, eyebrow, accessory, onBack }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />}
      <View style={styles.labels}>
        {eyebrow ? (
          <AppText variant="eyebrow" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {eyebrow}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: touchTarget.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
});
