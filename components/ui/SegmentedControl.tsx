// A choice of one among two or three options, all visible.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  /** Null selects nothing. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressTarget
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'text' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radius.icon + spacing.xxs,
    backgroundColor: palette.track,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.icon,
    borderWidth: 1,
    borderColor: palette.track,
  },
  selectedSegment: { borderColor: palette.controlBorder, backgroundColor: palette.surface },
}));
