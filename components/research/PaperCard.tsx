// A paper of the library, with the attribution that its licence requires.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardContainer } from '@/components/ui/CardContainer';
import { ChipRow } from '@/components/ui/ChoiceChip';
import { formatPublicationDetails } from '@/src/research/formatReference';
import type { PaperReference } from '@/src/research/packFormat';
import { spacing } from '@/src/ui/tokens';

export function PaperCard({ reference }: { reference: PaperReference }): ReactElement {
  return (
    <CardContainer accessible style={styles.card}>
      <AppText variant="bodyStrong">{reference.title}</AppText>
      <AppText variant="caption" color="secondaryText" selectable>
        {formatPublicationDetails(reference)}
      </AppText>
      <ChipRow>
        <Badge label={reference.licence} icon="lock-open-outline" />
      </ChipRow>
    </CardContainer>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
