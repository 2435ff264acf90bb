// A row of a list that dials its number.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/CardContainer';
import { IconTile } from '@/components/ui/IconTile';
import type { CallTarget } from '@/src/emergencyNumbers/callTargets';
import { spacing } from '@/src/ui/tokens';

import { CallPressTarget } from './CallPressTarget';
import { PhoneNumberText } from './PhoneNumberText';

export function CallTargetRow({ target }: { target: CallTarget }): ReactElement {
  const { card } = useCardStyles();
  return (
    <CallPressTarget target={target} style={[card, styles.row]}>
      <IconTile icon="call" tone={target.kind} />
      <View style={styles.labels}>
        <AppText variant="caption" color="secondaryText">
          {target.label}
        </AppText>
        <PhoneNumberText phoneNumber={target.number} variant="heading" />
      </View>
    </CallPressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  labels: { flex: 1 },
});
