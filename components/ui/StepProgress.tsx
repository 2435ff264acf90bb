// A segmented bar that shows how far a guide has got.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[styles.segment, segmentIndex <= stepIndex && styles.reachedSegment]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: palette.track },
  reachedSegment: { backgroundColor: palette.primary.text },
}));
