// An on/off setting. The whole row is the target, and the switch only shows the state.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
}

export function SwitchRow({ label, value, onChange, description }: SwitchRowProps): ReactElement {
  const styles = useStyles();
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
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.controlBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: palette.primary.fill },
  thumb: {
    width: spacing.xl,
    height: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: palette.onFill,
  },
}));
