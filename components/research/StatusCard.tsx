// A card with an icon, a heading and a sentence of explanation. Children go under the explanation.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { spacing, type Tone } from '@/src/ui/tokens';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  isAnnounced?: boolean;
}

export function StatusCard({
  icon,
  title,
  message,
  tone,
  isAnnounced,
  children,
}: PropsWithChildren<StatusCardProps>): ReactElement {
  useAnnouncement(isAnnounced ? `${title}. ${message}` : null);
  return (
    <CardContainer>
      <View style={styles.titleRow}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </View>
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
