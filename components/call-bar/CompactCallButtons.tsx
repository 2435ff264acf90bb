// The call bar on every screen but Home: two buttons side by side, and where the numbers are from.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import {
  type CallTarget,
  getHotlineTarget,
  getLocalTarget,
} from '@/src/emergencyNumbers/callTargets';
import { isShortCode } from '@/src/emergencyNumbers/formatPhoneNumber';
import { usePalette } from '@/src/hooks/usePalette';
import { radius, spacing, touchTarget, typography } from '@/src/ui/tokens';

import { CallPressTarget } from './CallPressTarget';
import { OriginLine } from './OriginLine';
import { PhoneNumberText } from './PhoneNumberText';
import { useBarMetrics } from './useBarMetrics';

const CAVEAT_TEXTS = { unconfirmed: 'unconfirmed', missing: 'may not work' };

export function CompactCallButtons({ showsOrigin }: { showsOrigin: boolean }): ReactElement {
  const { callNumbers } = useCallNumbers();
  const { localNumberCaveat } = callNumbers;
  return (
    <View>
      <View style={styles.buttonRow}>
        <CompactCallButton
          target={getLocalTarget(callNumbers)}
          caveat={localNumberCaveat ? CAVEAT_TEXTS[localNumberCaveat] : undefined}
        />
        <CompactCallButton target={getHotlineTarget(callNumbers)} />
      </View>
      {showsOrigin && <OriginLine />}
    </View>
  );
}

function CompactCallButton({
  target,
  caveat,
}: {
  target: CallTarget;
  caveat?: string;
}): ReactElement {
  const { maxFontScale, isWide } = useBarMetrics();
  const backgroundColor = usePalette()[target.kind].fill;
  return (
    <CallPressTarget
      target={target}
      accessibilityHint={caveat}
      style={[
        styles.button,
        target.kind === 'hotline' && styles.hotlineButton,
        { backgroundColor },
      ]}
    >
      {isWide && <Icon name="call" color="onFill" />}
      <View style={styles.labels}>
        <AppText variant="small" color="onFill" maxFontSizeMultiplier={maxFontScale}>
          {target.label}
        </AppText>
        <View style={styles.numberRow}>
          <PhoneNumberText
            phoneNumber={target.number}
            variant={isShortCode(target.number) ? 'button' : 'label'}
            color="onFill"
            maxFontSizeMultiplier={maxFontScale}
            style={styles.number}
          />
          {caveat && (
            <AppText variant="small" color="onFill" maxFontSizeMultiplier={maxFontScale}>
              {caveat}
            </AppText>
          )}
        </View>
      </View>
    </CallPressTarget>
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
  // The hotline has the long number, so the other button's label wraps first.
  hotlineButton: { flexShrink: 0, maxWidth: '58%' },
  labels: { flexShrink: 1 },
  numberRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  number: { lineHeight: typography.button.lineHeight },
});
