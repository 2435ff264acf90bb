// Names whose details the script holds, so that they are never read out for someone else.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { formatTimeOfDay } from '@/src/callScript/spokenTime';
import { useOpenIncident } from '@/src/context/IncidentContext';
import { useNow } from '@/src/hooks/useNow';
import { spacing } from '@/src/ui/tokens';

export function CasualtyHeader({
  onChangeCasualty,
}: {
  onChangeCasualty: () => void;
}): ReactElement | null {
  const incident = useOpenIncident();
  const now = useNow();
  if (!incident) return null;
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondaryText">
        <AppText variant="label">{incident.casualtyLabel ?? 'Casualty'}</AppText> · since{' '}
        {formatTimeOfDay(incident.startedAt.epochMs, now)}
      </AppText>
      <TextLink label="Different person?" onPress={onChangeCasualty} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
