// The ringed counter. It is the only part of the CPR screen that renders on each beat.
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useCprPrompter } from '@/src/context/CprSessionContext';
import type { CprBeat } from '@/src/cpr/timeline';
import { usePalette } from '@/src/hooks/usePalette';
import { useStore } from '@/src/hooks/useStore';
import { radius } from '@/src/ui/tokens';

import { TickRing } from './TickRing';

const MIN_DIAMETER = 192;
const MAX_DIAMETER = 300;
/** The height that the rest of the screen needs in order not to scroll. */
const RESERVED_HEIGHT = 610;
const UNSCALED_TEXT_DIAMETER = 236;
const RING_WIDTH = 24;

export function BeatCounter(): ReactElement {
  const palette = usePalette();
  const beat = useStore(useCprPrompter().beat);
  const pulseStyle = usePulseStyle(beat);
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;

  const diameter = Math.min(Math.max(height - RESERVED_HEIGHT, MIN_DIAMETER), MAX_DIAMETER);
  const tone = beat && beat.phase !== 'compressions' ? 'primary' : 'emergency';
  return (
    <View testID="cpr-counter" style={styles.counter}>
      <TickRing
        diameter={diameter}
        fraction={beat ? beat.count / beat.totalCount : 0}
        color={palette[tone].text}
      />
      <Animated.View style={[styles.disc, { backgroundColor: palette[tone].fill }, pulseStyle]}>
        <View style={[styles.text, { transform: [{ scale: diameter / UNSCALED_TEXT_DIAMETER }] }]}>
          <CounterText beat={beat} />
        </View>
      </Animated.View>
    </View>
  );
}

/** The disc dips for a compression and swells for a breath. Reanimated honours reduced motion. */
function usePulseStyle(beat: CprBeat | null): AnimatedStyle<ViewStyle> {
  const scale = useSharedValue(1);
  const phase = beat?.phase;
  const count = beat?.count;
  useEffect(() => {
    if (!phase) return;
    scale.set(
      phase === 'compressions'
        ? withSequence(withTiming(0.9, { duration: 70 }), withTiming(1, { duration: 300 }))
        : withSequence(withTiming(1.06, { duration: 1000 }), withTiming(1, { duration: 1000 })),
    );
  }, [phase, count, scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

function CounterText({ beat }: { beat: CprBeat | null }): ReactElement {
  const textProps = { color: 'onFill', allowFontScaling: false } as const;
  if (!beat) {
    return (
      <>
        <Icon name="play" size="hero" color="onFill" />
        <AppText variant="display" {...textProps}>
          Start
        </AppText>
      </>
    );
  }
  if (beat.phase === 'compressions') {
    return (
      <>
        <AppText variant="counter" {...textProps} style={styles.count}>
          {beat.count}
        </AppText>
        <AppText variant="heading" {...textProps}>
          Push
        </AppText>
      </>
    );
  }
  return (
    <>
      <AppText variant="heading" {...textProps}>
        Give
      </AppText>
      <AppText variant="title" {...textProps}>
        {beat.totalCount} breaths
      </AppText>
      <AppText variant="bodyLarge" isTabular {...textProps}>
        {beat.count} of {beat.totalCount}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'center' },
  disc: {
    position: 'absolute',
    inset: RING_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { alignItems: 'center' },
  // Digits have no descender, so their line box leaves more room than the disc can spare.
  count: { marginVertical: -8 },
});
