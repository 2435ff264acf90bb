// Chooses one of the months that have dives, listed by year.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { TileGrid } from '@/components/ui/TileGrid';
import { formatMonth } from '@/src/dives/logMonths';
import { spacing } from '@/src/ui/tokens';

interface MonthSheetProps {
  /** Newest first. */
  months: string[];
  selectedMonth: string | null;
  onSelect: (month: string) => void;
  onClose: () => void;
}

export function MonthSheet({
  months,
  selectedMonth,
  onSelect,
  onClose,
}: MonthSheetProps): ReactElement {
  const years = [...new Set(months.map((month) => formatMonth(month, 'yyyy')))];

  function renderMonth(month: string): ReactElement {
    return (
      <ChoiceChip
        key={month}
        role="radio"
        label={formatMonth(month, 'MMM')}
        isSelected={month === selectedMonth}
        onPress={() => onSelect(month)}
      />
    );
  }

  return (
    <Sheet title="Go to a month" onClose={onClose}>
      {years.map((year) => (
        <View key={year} role="radiogroup" accessibilityLabel={year} style={styles.year}>
          <SectionLabel>{year}</SectionLabel>
          <TileGrid columnCount={3}>
            {months
              .filter((month) => month.startsWith(year))
              .reverse()
              .map(renderMonth)}
          </TileGrid>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ year: { gap: spacing.sm } });
