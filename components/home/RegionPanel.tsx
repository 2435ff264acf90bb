// The part of Home under the call buttons: further numbers, their origin, and the radio.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import { useLocationProblem } from '@/src/hooks/useLocationProblem';
import { useNumberOrigin } from '@/src/hooks/useNumberOrigin';
import { spacing } from '@/src/ui/tokens';

import { NumberChip } from './NumberChip';

export function RegionPanel(): ReactElement {
  const navigation = useNavigation();
  const prominentTargets = useCallNumbers().otherTargets.filter(({ isProminent }) => isProminent);
  return (
    <View style={styles.panel}>
      {prominentTargets.length > 0 && (
        <ButtonRow>
          {prominentTargets.map((target) => (
            <NumberChip key={target.number} target={target} />
          ))}
        </ButtonRow>
      )}
      <RegionControls />
      <View style={styles.linkRow}>
        <TextLink
          icon="radio-outline"
          label="No signal? Use the radio"
          onPress={() => navigation.navigate('CallScript', { channel: 'radio' })}
        />
        <TextLink label="Other numbers" onPress={() => navigation.navigate('OtherNumbers')} />
      </View>
    </View>
  );
}

function RegionControls(): ReactElement {
  const navigation = useNavigation();
  const { source } = useCallNumbers().callNumbers;
  const origin = useNumberOrigin();
  const problem = useLocationProblem();
  const followsPosition = source === 'location' || source === 'fallback';
  const locationAction = followsPosition && problem?.isAccessMissing ? problem.action : undefined;
  const isSearching = source === 'fallback' && problem && !problem.isAccessMissing;

  const originLine = (
    <View style={styles.origin}>
      <Icon name="location" size="small" color="secondaryText" />
      <AppText variant="caption" color="secondaryText">
        {isSearching ? problem.title : origin}
      </AppText>
    </View>
  );
  return (
    <>
      {locationAction && source === 'location' && originLine}
      <View style={styles.linkRow}>
        {locationAction ? <TextLink icon="navigate" {...locationAction} /> : originLine}
        <TextLink
          label={source === 'fallback' || locationAction ? 'Choose region' : 'Change'}
          accessibilityLabel={
            source === 'fallback' || locationAction ? 'Choose region' : 'Change region'
          }
          onPress={() => navigation.navigate('RegionPicker')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  linkRow: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  origin: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
