// An on/off setting. The whole row is the target, and the switch only shows the state.
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';
import { spacing } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
}

export function SwitchRow({ label, value, onChange, description }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <PressTarget
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={palette.onFill}
          trackColor={{ false: palette.controlBorder, true: palette.primary.fill }}
        />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
