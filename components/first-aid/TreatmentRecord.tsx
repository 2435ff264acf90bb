// A treatment that has been recorded, with the time since then and Undo.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { useNow } from '@/src/hooks/useNow';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { describeEvent } from '@/src/incident/describeEvent';
import type { IncidentEvent } from '@/src/incident/incident';
import { formatStopwatch } from '@/src/time/formatDuration';
import { formatClockTime, MS_PER_MINUTE } from '@/src/time/timestamp';
import { radius, spacing } from '@/src/ui/tokens';

interface TreatmentRecordProps {
  event: IncidentEvent;
  onUndo?: () => void;
}

// Undo is for a mistaken tap. Later, a stray touch must not erase the time of a tourniquet.
const UNDO_TIMEOUT_MS = 5 * MS_PER_MINUTE;

export function TreatmentRecord({ event, onUndo }: TreatmentRecordProps): ReactElement {
  const styles = useStyles();
  const elapsedMs = useNow(1000).epochMs - event.at.epochMs;
  const { title } = describeEvent(event);
  return (
    <View style={styles.record}>
      <Icon name="checkmark-circle" size="large" color="success" />
      <View accessible style={styles.labels}>
        <AppText variant="label" color="success">
          {title} at {formatClockTime(event.at)}
        </AppText>
        <AppText variant="caption" isTabular>
          Time since: {formatStopwatch(elapsedMs)}
        </AppText>
      </View>
      {onUndo && elapsedMs < UNDO_TIMEOUT_MS && (
        <TextLink label="Undo" accessibilityLabel={`Undo: ${title}`} onPress={onUndo} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  record: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.success.border,
    backgroundColor: palette.success.tint,
  },
  labels: { flex: 1 },
}));
