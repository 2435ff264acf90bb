// The lines that come and go under the counter: the swap cue and the latest shock.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { useCprPrompter } from '@/src/context/CprSessionContext';
import { useIncidentStore } from '@/src/context/IncidentContext';
import { SWAP_CUE } from '@/src/cpr/cues';
import { useCasualtyShocks } from '@/src/hooks/useCasualtyShocks';
import { usePalette } from '@/src/hooks/usePalette';
import { useStore } from '@/src/hooks/useStore';
import { formatClockTime } from '@/src/time/timestamp';
import { radius, spacing, type Tone, touchTarget } from '@/src/ui/tokens';

export function SwapReminder(): ReactElement | null {
  const isSwapDue = useStore(useCprPrompter().isSwapDue);
  return isSwapDue ? <ReminderLine icon="swap-horizontal" tone="warning" text={SWAP_CUE} /> : null;
}

export function ShockReminder(): ReactElement | null {
  const incidentStore = useIncidentStore();
  const shocks = useCasualtyShocks();
  const latestShock = shocks.at(-1);
  if (!latestShock) return null;
  return (
    <ReminderLine
      icon="checkmark-circle"
      tone="success"
      text={`Shock ${shocks.length} logged at ${formatClockTime(latestShock.at)}`}
    >
      <TextLink
        label="Undo"
        accessibilityLabel="Undo shock"
        onPress={() => incidentStore.removeEvent(latestShock.id)}
      />
    </ReminderLine>
  );
}

function ReminderLine({
  icon,
  tone,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; tone: Tone; text: string }>): ReactElement {
  const { tint, border } = usePalette()[tone];
  return (
    <View style={[styles.line, { backgroundColor: tint, borderColor: border }]}>
      <Icon name={icon} color={tone} />
      <AppText
        variant={children ? 'label' : 'heading'}
        color={children ? 'text' : tone}
        style={styles.text}
      >
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: touchTarget.minimum,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.icon,
    borderWidth: 1,
  },
  text: { flexGrow: 1, flexBasis: '50%' },
});
