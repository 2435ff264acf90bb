// The line under the compact call buttons: where the numbers come from, and the way to more.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import { suggestRegion } from '@/src/emergencyNumbers/suggestRegion';
import { useNow } from '@/src/hooks/useNow';
import { useNumberOrigin } from '@/src/hooks/useNumberOrigin';
import { spacing, touchTarget } from '@/src/ui/tokens';

import { useBarMetrics } from './useBarMetrics';

const VISIBLE_HEIGHT = 26;

export function OriginLine(): ReactElement {
  const { maxFontScale } = useBarMetrics();
  const navigation = useNavigation();
  const { callNumbers, fixArea } = useCallNumbers();
  const origin = useNumberOrigin();
  const suggestion = suggestRegion(callNumbers, fixArea, useNow().epochMs);

  function selectLink(): { label: string; routeName: 'OtherNumbers' | 'RegionPicker' } {
    if (suggestion?.reason === 'nearBorder') {
      return { label: `Near ${suggestion.region.name}`, routeName: 'OtherNumbers' };
    }
    return callNumbers.source === 'fallback'
      ? { label: 'Choose region', routeName: 'RegionPicker' }
      : { label: 'Other numbers', routeName: 'OtherNumbers' };
  }

  const { label, routeName } = selectLink();
  const textProps = {
    variant: 'small',
    numberOfLines: 2,
    maxFontSizeMultiplier: maxFontScale,
  } as const;
  return (
    <PressTarget
      accessibilityLabel={`${label}. ${origin}`}
      hitSlop={(touchTarget.minimum - VISIBLE_HEIGHT) / 2}
      onPress={() => navigation.navigate(routeName)}
      style={styles.line}
    >
      <Icon
        name={callNumbers.source === 'plan' ? 'boat' : 'location'}
        size="small"
        color="secondaryText"
      />
      <AppText {...textProps} color="secondaryText">
        {origin}
      </AppText>
      <AppText {...textProps} color="primary" style={styles.link}>
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: VISIBLE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
  link: { flexShrink: 0, maxWidth: '45%', marginLeft: spacing.xs },
});
