// The call bar on Home: the title, Settings and the two large ringed buttons.
import { Ionicons } from '@react-native-vector-icons/ionicons';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { TitleBar } from '@/components/ui/TitleBar';
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import {
  type CallTarget,
  getHotlineTarget,
  getLocalTarget,
} from '@/src/emergencyNumbers/callTargets';
import { describeHotline, describeLocalNumber } from '@/src/emergencyNumbers/describeCallNumbers';
import { isShortCode } from '@/src/emergencyNumbers/formatPhoneNumber';
import { createThemedStyles, usePalette } from '@/src/hooks/usePalette';
import { iconSize, radius, spacing, type TextVariant } from '@/src/ui/tokens';

import { CallPressTarget } from './CallPressTarget';
import { PhoneNumberText } from './PhoneNumberText';
import { useBarMetrics } from './useBarMetrics';

// Below this, at the normal text size, the full title wraps beside Settings.
const MIN_WIDTH_FOR_FULL_TITLE = 300;

export function FullCallButtons(): ReactElement {
  const navigation = useNavigation();
  const { callNumbers } = useCallNumbers();
  const { width, fontScale } = useWindowDimensions();
  return (
    <>
      <TitleBar
        eyebrow="Topside"
        title={
          width / fontScale >= MIN_WIDTH_FOR_FULL_TITLE ? 'Call for help first' : 'Call for help'
        }
        accessory={
          <IconButton
            icon="settings-outline"
            accessibilityLabel="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <FullCallButton
        target={getLocalTarget(callNumbers)}
        caption={describeLocalNumber(callNumbers)}
      />
      <FullCallButton
        target={getHotlineTarget(callNumbers)}
        caption={describeHotline(callNumbers)}
      />
    </>
  );
}

function selectNumberVariant(phoneNumber: string, isDense: boolean): TextVariant {
  if (isShortCode(phoneNumber)) return isDense ? 'title' : 'display';
  return isDense ? 'heading' : 'instruction';
}

function FullCallButton({
  target,
  caption,
}: {
  target: CallTarget;
  caption: string | null;
}): ReactElement {
  const styles = useStyles();
  const { fill } = usePalette()[target.kind];
  const { maxFontScale, isWide, isTall } = useBarMetrics();
  const isDense = !isWide || !isTall;
  const textProps = { color: 'onFill', maxFontSizeMultiplier: maxFontScale } as const;
  return (
    <CallPressTarget
      target={target}
      accessibilityHint={caption ?? undefined}
      style={[styles.button, isDense && styles.denseButton, { backgroundColor: fill }]}
    >
      <View style={styles.ring}>
        <View style={[styles.disc, isDense && styles.denseDisc]}>
          <Ionicons
            aria-hidden
            name="call"
            size={isDense ? iconSize.medium : iconSize.hero}
            color={fill}
          />
        </View>
      </View>
      <View style={styles.labels}>
        <AppText variant={isDense ? 'label' : 'bodyStrong'} {...textProps}>
          {target.label}
        </AppText>
        <PhoneNumberText
          phoneNumber={target.number}
          variant={selectNumberVariant(target.number, isDense)}
          {...textProps}
        />
        {caption && (
          <AppText variant={isDense ? 'small' : 'caption'} {...textProps}>
            {caption}
          </AppText>
        )}
      </View>
    </CallPressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
    boxShadow: `0 4px 10px ${palette.shadow}`,
  },
  denseButton: {
    minHeight: 68,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  ring: { padding: 6, borderRadius: radius.pill, backgroundColor: palette.onFillRing },
  disc: {
    width: 62,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.onFill,
  },
  denseDisc: { width: 38 },
  labels: { flex: 1 },
}));
