// One item of "Before you leave": its state and the buttons that settle it.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardContainer } from '@/components/ui/CardContainer';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { spacing, touchTarget } from '@/src/ui/tokens';

import type { ReadinessCheck } from './useReadinessChecks';

export interface ReadinessCardProps {
  title: string;
  icon: IconName;
  check: ReadinessCheck;
}

export function ReadinessCard({ title, icon, check }: ReadinessCardProps): ReactElement {
  const { isReady, message, actions } = check;
  const summary = `${title}, ${isReady ? 'ready' : 'not ready'}. ${message}`;
  const [initialSummary] = useState(summary);
  useAnnouncement(summary === initialSummary ? null : summary);

  return (
    <CardContainer style={styles.card}>
      <View accessible accessibilityLabel={summary} style={styles.row}>
        <IconTile icon={icon} tone={isReady ? 'success' : 'primary'} />
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        </View>
        <Icon
          name={isReady ? 'checkmark-circle' : 'ellipse-outline'}
          size="large"
          color={isReady ? 'success' : 'secondaryText'}
        />
      </View>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map((action) => (
            <ActionButton key={action.label} {...action} appearance="tint" style={styles.button} />
          ))}
        </ButtonRow>
      )}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  button: { minHeight: touchTarget.minimum },
});
