// One chip per source of a statement, each opening the full reference, or an "Unsourced" chip.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { PressTarget } from '@/components/ui/PressTarget';
import { formatSourceLabel, getOrderedSources } from '@/src/cards/sources';
import { spacing, touchTarget } from '@/src/ui/tokens';

export function CitationChips({ sourceIds }: { sourceIds: readonly string[] }): ReactElement {
  const navigation = useNavigation();
  // Without the icon, three chips fit on a line.
  const sourceIcon = sourceIds.length < 3 ? 'book-outline' : undefined;
  return (
    <View style={styles.row}>
      {sourceIds.length === 0 && (
        <PressTarget
          accessibilityLabel="Unsourced"
          onPress={() => navigation.navigate('References', { sourceIds: [] })}
          style={styles.chip}
        >
          <Badge label="Unsourced" tone="warning" icon="help-circle-outline" />
        </PressTarget>
      )}
      {getOrderedSources(sourceIds).map((source) => (
        <PressTarget
          key={source.id}
          accessibilityLabel={`Source: ${formatSourceLabel(source)}`}
          onPress={() => navigation.navigate('References', { sourceIds: [source.id] })}
          style={styles.chip}
        >
          <Badge label={formatSourceLabel(source)} icon={sourceIcon} />
        </PressTarget>
      ))}
    </View>
  );
}

/** The height that a line of chips takes up; each target extends beyond it. */
const LINE_HEIGHT = 32;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.sm + spacing.xxs,
    marginVertical: (LINE_HEIGHT - touchTarget.minimum) / 2,
  },
});
