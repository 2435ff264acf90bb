// Shows each first-aid countdown above every screen, and raises its alarm when the time is up.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { formatRemainingTime, type RunningCountdown } from '@/src/cards/countdown';
import { useCountdowns } from '@/src/context/CountdownContext';
import { useServices } from '@/src/context/ServicesContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { usePalette } from '@/src/hooks/usePalette';
import { useRemainingSeconds } from '@/src/hooks/useRemainingSeconds';
import { radius, spacing } from '@/src/ui/tokens';

const ALARM_PULSE_DELAYS_MS = [0, 200, 400, 1000, 1200, 1400];

export function CountdownBanner(): ReactElement[] {
  return useCountdowns().countdowns.map((countdown) => (
    <CountdownRow key={countdown.label} countdown={countdown} />
  ));
}

/** Keeps the screen on until the end, because timers do not run while the phone is locked. */
function useCountdownAlarm(label: string, hasEnded: boolean): void {
  const { haptics, keepAwake, speech } = useServices();
  const message = `${label}: time is up.`;
  useAnnouncement(hasEnded ? message : null);

  useEffect(() => {
    if (!hasEnded) return keepAwake.acquireLock();
    // If speech fails, the banner and the vibration remain.
    speech.speakText(message).catch(() => undefined);
    const timers = ALARM_PULSE_DELAYS_MS.map((delayMs) =>
      setTimeout(() => haptics.emitPulse(), delayMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [hasEnded, message, haptics, keepAwake, speech]);
}

function CountdownRow({ countdown }: { countdown: RunningCountdown }): ReactElement {
  const { label, cardKey, stepKey } = countdown;
  const navigation = useNavigation();
  const { removeCountdown } = useCountdowns();
  const remainingS = useRemainingSeconds(countdown);
  const remainingTime = formatRemainingTime(remainingS);
  const hasEnded = remainingS === 0;
  const tone = hasEnded ? 'warning' : 'primary';
  const colors = usePalette()[tone];
  useCountdownAlarm(label, hasEnded);

  return (
    <View style={[styles.banner, { backgroundColor: colors.tint, borderColor: colors.text }]}>
      <PressTarget
        accessibilityLabel={`${label} timer: ${remainingTime}`}
        accessibilityHint="Opens its step"
        onPress={() => navigation.navigate('Card', { cardKey, stepKey })}
        style={styles.readout}
      >
        <Icon name={hasEnded ? 'alarm' : 'timer-outline'} color={tone} />
        <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="button" color={tone} isTabular maxFontSizeMultiplier={1.2}>
          {remainingTime}
        </AppText>
      </PressTarget>
      {hasEnded && (
        <PressTarget
          accessibilityLabel={`Dismiss the ${label} timer`}
          onPress={() => removeCountdown(label)}
          style={styles.dismissButton}
        >
          <Icon name="close" size="large" color={tone} />
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radius.icon,
    borderWidth: 1.5,
  },
  readout: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  label: { flex: 1 },
  dismissButton: { alignItems: 'center', justifyContent: 'center', marginLeft: -spacing.sm },
});
