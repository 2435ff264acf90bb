// A small call button for a further number of the region.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallPressTarget } from '@/components/call-bar/CallPressTarget';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { CallTarget } from '@/src/emergencyNumbers/callTargets';
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import { usePalette } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

export function NumberChip({ target }: { target: CallTarget }): ReactElement {
  const { tint, border } = usePalette()[target.kind];
  return (
    <CallPressTarget
      target={target}
      style={[styles.chip, { backgroundColor: tint, borderColor: border }]}
    >
      <AppText variant="small" isCentered>
        {target.label}
      </AppText>
      <View style={styles.numberRow}>
        <Icon name="call" size="small" color={target.kind} />
        <AppText variant="label" color={target.kind}>
          {formatPhoneNumber(target.number)}
        </AppText>
      </View>
    </CallPressTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.icon,
    borderWidth: 1,
  },
  numberRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
