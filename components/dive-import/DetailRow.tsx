// An icon or step number beside a title and its explanation, inside a card.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { spacing, type Tone } from '@/src/ui/tokens';

interface DetailRowProps {
  icon: IconName | number;
  title: string;
  detail: string;
  tone?: Tone;
}

export function DetailRow({
  icon,
  title,
  detail,
  tone,
  children,
}: PropsWithChildren<DetailRowProps>): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xxs },
});
