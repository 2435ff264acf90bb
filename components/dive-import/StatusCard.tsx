// The card that heads the last step of an import: how it ended, above any detail.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/src/ui/tokens';

interface StatusCardProps {
  status: string;
  tone: 'success' | 'warning';
}

export function StatusCard({
  status,
  tone,
  children,
}: PropsWithChildren<StatusCardProps>): ReactElement {
  return (
    <CardContainer>
      <View style={styles.statusRow}>
        <IconTile icon={tone === 'success' ? 'checkmark-circle' : 'warning'} tone={tone} />
        <AppText role="heading" variant="heading" color={tone} style={styles.status}>
          {status}
        </AppText>
      </View>
      {children}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1 },
});
