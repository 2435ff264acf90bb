// One dive in the selection list: a checkbox, or a badge if it is already imported.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardContainer, useCardStyles } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import type { DiveChoice, ListedDive } from '@/src/diveImport/diveChoices';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { spacing } from '@/src/ui/tokens';

import { describeDiveExtent, describeDiveStart } from './describeDive';

interface DiveChoiceRowProps {
  choice: DiveChoice<ListedDive>;
  isSelected: boolean;
  onToggle: () => void;
}

export function DiveChoiceRow({
  choice: { dive, isImported },
  isSelected,
  onToggle,
}: DiveChoiceRowProps): ReactElement {
  const { card } = useCardStyles();
  const start = describeDiveStart(dive.startAt);
  const extent = describeDiveExtent(dive, useDepthUnit());
  const labels = (
    <View style={styles.labels}>
      <AppText variant="bodyStrong" color={isImported ? 'secondaryText' : 'text'}>
        {start}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {extent}
      </AppText>
    </View>
  );

  if (isImported) {
    return (
      <CardContainer
        accessible
        accessibilityLabel={`${start}, ${extent}, already imported`}
        style={styles.row}
      >
        {labels}
        <Badge label="Imported" tone="success" />
      </CardContainer>
    );
  }
  return (
    <PressTarget
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={`${start}, ${extent}`}
      onPress={onToggle}
      style={[card, styles.row]}
    >
      {labels}
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size="large"
        color={isSelected ? 'primary' : 'secondaryText'}
      />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  labels: { flex: 1, gap: spacing.xxs },
});
