// The bottom bar of a running CPR session.
import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useCprPhase, useCprPrompter } from '@/src/context/CprSessionContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsSettled } from '@/src/hooks/useIsSettled';
import { spacing } from '@/src/ui/tokens';

const STOP_CONFIRMATION_TIMEOUT_MS = 4000;
const STOP_CONFIRMATION_LABEL = 'Tap again to stop';

export function SessionActions({ onStop }: { onStop: () => void }): ReactElement {
  const prompter = useCprPrompter();
  const isOpening = useCprPhase() === 'opening_breaths';
  return (
    <>
      {isOpening && (
        <GuardedButton
          label="Start compressions"
          tone="emergency"
          onPress={() => prompter.startCompressions()}
        />
      )}
      <View style={styles.row}>
        {isOpening ? (
          <GuardedButton
            key="hands-only"
            label="I can’t give breaths"
            appearance="outline"
            onPress={() => prompter.changeOptions({ mode: 'hands_only' })}
          />
        ) : (
          <GuardedButton
            key="shock"
            label="Shock given"
            icon="flash-outline"
            appearance="outline"
            onPress={() => prompter.recordShock()}
          />
        )}
        <StopButton onStop={onStop} />
      </View>
    </>
  );
}

/** These buttons appear where another has just been pressed. */
function GuardedButton(props: ComponentProps<typeof ActionButton>): ReactElement {
  return <ActionButton {...props} isDisabled={!useIsSettled()} style={styles.button} />;
}

function StopButton({ onStop }: { onStop: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(isConfirming ? STOP_CONFIRMATION_LABEL : null);

  useEffect(() => {
    if (!isConfirming) return;
    const timer = setTimeout(() => setIsConfirming(false), STOP_CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isConfirming]);

  return isConfirming ? (
    <ActionButton
      label={STOP_CONFIRMATION_LABEL}
      tone="emergency"
      onPress={onStop}
      style={styles.button}
    />
  ) : (
    <ActionButton
      label="Stop"
      icon="stop"
      tone="neutral"
      onPress={() => setIsConfirming(true)}
      style={styles.stopButton}
    />
  );
}

const styles = StyleSheet.create({
  // Unlike ButtonRow this never wraps, so Stop stays under the finger for its second tap.
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  stopButton: { flexGrow: 1 },
});
