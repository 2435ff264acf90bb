// The call bar on every screen but Home: two buttons side by side, and where the numbers are from.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import {
  type CallTarget,
  getHotlineTarget,
  getLocalTarget,
} from '@/src/emergencyNumbers/callTargets';
import { formatPhoneNumber, isShortCode } from '@/src/emergencyNumbers/formatPhoneNumber';
import { useNumberOrigin } from '@/src/hooks/useNumberOrigin';
import { usePalette } from '@/src/hooks/usePalette';
import { radius, spacing, touchTarget, typography } from '@/src/ui/tokens';

import { CallPressTarget } from './CallPressTarget';

// The bar does not scroll, so unlimited growth would leave no room for the screen.
const MAX_FONT_SCALE = 1.2;
const MIN_WIDTH_FOR_ICONS = 360;
const ORIGIN_LINE_HEIGHT = 24;

export function CompactCallButtons(): ReactElement {
  const { callNumbers } = useCallNumbers();
  return (
    <View>
      <View style={styles.buttonRow}>
        <CompactCallButton target={getLocalTarget(callNumbers)} />
        <CompactCallButton target={getHotlineTarget(callNumbers)} />
      </View>
      <OriginLine />
    </View>
  );
}

function CompactCallButton({ target }: { target: CallTarget }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const backgroundColor = usePalette()[target.kind].fill;
  const hasRoom = width / Math.min(fontScale, MAX_FONT_SCALE) >= MIN_WIDTH_FOR_ICONS;
  return (
    <CallPressTarget target={target} style={[styles.button, { backgroundColor }]}>
      {hasRoom && <Icon name="call" color="onFill" />}
      <View style={styles.labels}>
        <AppText variant="small" color="onFill" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {target.label}
        </AppText>
        <AppText
          variant={isShortCode(target.number) ? 'button' : 'label'}
          color="onFill"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.number}
        >
          {formatPhoneNumber(target.number)}
        </AppText>
      </View>
    </CallPressTarget>
  );
}

function OriginLine(): ReactElement {
  const navigation = useNavigation();
  const { source, localNumberCaveat } = useCallNumbers().callNumbers;
  const origin = useNumberOrigin();
  const caveat =
    localNumberCaveat &&
    { unconfirmed: 'unconfirmed', missing: 'no local number' }[localNumberCaveat];
  const text = caveat ? `${origin} · ${caveat}` : origin;
  const color = caveat ? 'warning' : 'secondaryText';
  const isRegionKnown = source !== 'fallback';
  return (
    <PressTarget
      accessibilityLabel={`${isRegionKnown ? 'Other numbers' : 'Choose region'}. ${text}`}
      hitSlop={(touchTarget.minimum - ORIGIN_LINE_HEIGHT) / 2}
      onPress={() => navigation.navigate(isRegionKnown ? 'OtherNumbers' : 'RegionPicker')}
      style={styles.originLine}
    >
      <Icon name={caveat ? 'warning' : 'location'} size="small" color={color} />
      <AppText
        variant="small"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </AppText>
      <AppText
        variant="small"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.link}
      >
        {isRegionKnown ? 'Other numbers' : 'Choose region'}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  // The buttons win the touches where the origin line's hit area overlaps them.
  buttonRow: { flexDirection: 'row', gap: spacing.sm, zIndex: 1 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTarget.emergency,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  labels: { flexShrink: 1 },
  number: { lineHeight: typography.button.lineHeight },
  originLine: {
    minHeight: ORIGIN_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
  link: { flexShrink: 0, marginLeft: spacing.xs },
});
