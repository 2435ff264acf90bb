// A step's timer: the button that starts it, then the time that is left.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextLink } from '@/components/ui/TextLink';
import {
  formatCountdownLength,
  formatRemainingTime,
  type RunningCountdown,
  type StepCountdown,
} from '@/src/cards/countdown';
import { useCountdowns } from '@/src/context/CountdownContext';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { useRemainingSeconds } from '@/src/hooks/useRemainingSeconds';
import { useRepeatPressGuard } from '@/src/hooks/useRepeatPressGuard';
import { radius, spacing } from '@/src/ui/tokens';

interface CountdownReadoutProps {
  countdown: RunningCountdown;
  onRestart: () => void;
  onCancel: () => void;
}

export function CountdownPanel({ countdown }: { countdown: StepCountdown }): ReactElement {
  const { countdowns, startCountdown, removeCountdown } = useCountdowns();
  const guardPress = useRepeatPressGuard();
  const runningCountdown = countdowns.find(({ label }) => label === countdown.label);

  function handleStart(): void {
    guardPress(() => startCountdown(countdown));
  }

  return runningCountdown ? (
    <CountdownReadout
      countdown={runningCountdown}
      onRestart={handleStart}
      onCancel={() => guardPress(() => removeCountdown(countdown.label))}
    />
  ) : (
    <ActionButton
      label={`Start ${formatCountdownLength(countdown)} timer`}
      icon="timer-outline"
      appearance="tint"
      onPress={handleStart}
    />
  );
}

function CountdownReadout({ countdown, onRestart, onCancel }: CountdownReadoutProps): ReactElement {
  const styles = useStyles();
  const remainingS = useRemainingSeconds(countdown);
  const hasEnded = remainingS === 0;
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View accessible role="timer">
          <AppText variant="eyebrow" color="secondaryText">
            {countdown.label}
          </AppText>
          <AppText variant={hasEnded ? 'title' : 'display'} isTabular>
            {formatRemainingTime(remainingS)}
          </AppText>
        </View>
        {hasEnded ? (
          <TextLink label="Start again" icon="refresh" onPress={onRestart} />
        ) : (
          <TextLink label="Cancel timer" onPress={onCancel} />
        )}
      </View>
      <ProgressBar
        accessibilityLabel="Time elapsed"
        fraction={1 - remainingS / countdown.durationS}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.primary.border,
    backgroundColor: palette.primary.tint,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
