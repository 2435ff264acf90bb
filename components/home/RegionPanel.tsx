// The part of Home under the call buttons: further numbers, their origin, and the radio.
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import { useLocationAccessProblem, useLocationProblem } from '@/src/hooks/useLocationProblem';
import { useNumberOrigin } from '@/src/hooks/useNumberOrigin';
import { spacing } from '@/src/ui/tokens';

import { NumberChip } from './NumberChip';

const MIN_WIDTH_FOR_RADIO_ICON = 360;

export function RegionPanel(): ReactElement {
  const { width } = useWindowDimensions();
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
          icon={width >= MIN_WIDTH_FOR_RADIO_ICON ? 'radio-outline' : undefined}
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
  const accessProblem = useLocationAccessProblem();
  const openPicker = (): void => navigation.navigate('RegionPicker');
  const isRegionKnown = source !== 'fallback';
  const followsPosition = source === 'location' || source === 'fallback';

  if (followsPosition && accessProblem) {
    return (
      <>
        {isRegionKnown && <OriginRow text={origin} />}
        <View style={styles.linkRow}>
          <TextLink icon="navigate" {...accessProblem.action} />
          <TextLink label="Choose region" onPress={openPicker} />
        </View>
      </>
    );
  }
  return isRegionKnown ? (
    <OriginRow text={origin}>
      <TextLink label="Change" accessibilityLabel="Change region" onPress={openPicker} />
    </OriginRow>
  ) : (
    <OriginRow text={problem?.title ?? origin}>
      <TextLink label="Choose region" onPress={openPicker} />
    </OriginRow>
  );
}

function OriginRow({ text, children }: PropsWithChildren<{ text: string }>): ReactElement {
  return (
    <View style={styles.originRow}>
      <Icon name="location" size="small" color="secondaryText" />
      <AppText variant="caption" color="secondaryText" style={styles.originText}>
        {text}
      </AppText>
      <View style={styles.originLink}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  linkRow: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  originRow: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  originText: { flex: 1 },
  originLink: { maxWidth: '45%' },
});
