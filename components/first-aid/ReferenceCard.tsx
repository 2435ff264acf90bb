// The full reference of one source.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardContainer } from '@/components/ui/CardContainer';
import { ChipRow } from '@/components/ui/ChoiceChip';
import { formatSourceLabel } from '@/src/cards/sources';
import type { Source } from '@/src/cards/types';
import { spacing } from '@/src/ui/tokens';

const TYPE_LABELS: Record<Source['type'], string> = {
  guideline: 'Guideline',
  authority: 'Official advice',
  clinical: 'Clinical reference',
  study: 'Study',
  regulation: 'Regulation',
  secondary: 'Secondary source',
};

export function ReferenceCard({ source }: { source: Source }): ReactElement {
  return (
    <CardContainer>
      <ChipRow>
        <Badge label={formatSourceLabel(source)} icon="book-outline" />
        <Badge label={TYPE_LABELS[source.type]} tone="neutral" />
      </ChipRow>
      <AppText variant="bodyLarge" selectable>
        {source.citation}
      </AppText>
      <ReferenceField label="Publisher" value={source.publisher} />
      {source.url && <ReferenceField label="Web address" value={source.url} />}
    </CardContainer>
  );
}

function ReferenceField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="eyebrow" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="caption" selectable>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xxs } });
