// A continuous bar for a download, an import or a countdown.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius } from '@/src/ui/tokens';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ accessibilityLabel, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.track,
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: palette.primary.text },
}));
