// Names the colours of a chart.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/src/ui/tokens';

interface LegendEntry {
  label: string;
  color: string;
  /** Height of the swatch; a line is thinner than an area. */
  thickness?: number;
  isHidden?: boolean;
}

export function ChartLegend({ entries }: { entries: LegendEntry[] }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {entries
        .filter(({ isHidden }) => !isHidden)
        .map(({ label, color, thickness = 12 }) => (
          <View key={label} style={styles.entry}>
            <View style={[styles.swatch, { height: thickness, backgroundColor: color }]} />
            <AppText variant="small" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 12, borderRadius: spacing.xs },
});
