// The time at the surface between two dives of a list.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatSurfaceInterval } from '@/src/dives/diveFormat';
import type { DiveSummary } from '@/src/dives/diveLog';
import { spacing } from '@/src/ui/tokens';

interface SurfaceIntervalRowProps {
  /** Absent before the first dive of a sequence. */
  previousDive?: DiveSummary | null;
  nextDive: DiveSummary;
}

export function SurfaceIntervalRow({
  previousDive,
  nextDive,
}: SurfaceIntervalRowProps): ReactElement | null {
  if (!previousDive) return null;
  return (
    <View style={styles.row}>
      <Icon name="boat-outline" size="small" color="secondaryText" />
      <AppText variant="label" color="secondaryText">
        {formatSurfaceInterval(previousDive, nextDive)} at the surface
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
