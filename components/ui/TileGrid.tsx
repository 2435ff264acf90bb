// Lays tiles out in equal columns, with fewer columns when the system text is large.
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { spacing } from '@/src/ui/tokens';

export function TileGrid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>): ReactElement {
  const fittingColumnCount = useIsLargeText() ? Math.max(1, columnCount - 1) : columnCount;
  // Rounded down, so that thirds never add up to more than the row.
  const cellWidth = `${Math.floor(10_000 / fittingColumnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width: cellWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
