// A number with minus and plus buttons.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** The small line above the number. */
  label: string;
  /** Completes the buttons' labels: "Increase rate". */
  accessibilityLabel: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  accessibilityLabel,
  value,
  minimum,
  maximum,
  step,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <View
        accessible
        accessibilityLabel={`${accessibilityLabel}: ${value}`}
        aria-live="polite"
        style={styles.readout}
      >
        <AppText variant="eyebrow" color="secondaryText" isCentered>
          {label}
        </AppText>
        <AppText variant="heading" isTabular isCentered>
          {value}
        </AppText>
      </View>
      <IconButton
        icon="add"
        accessibilityLabel={`Increase ${accessibilityLabel}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  readout: { flexShrink: 1, gap: spacing.xxs },
});
