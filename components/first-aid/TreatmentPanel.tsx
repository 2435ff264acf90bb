// The button that records a treatment and its time, under what has been recorded already.
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { getTreatmentState } from '@/src/cards/treatments';
import type { Treatment } from '@/src/cards/types';
import { useIncidentStore, useOpenIncident } from '@/src/context/IncidentContext';
import { useRepeatPressGuard } from '@/src/hooks/useRepeatPressGuard';
import { spacing } from '@/src/ui/tokens';

import { TreatmentRecord } from './TreatmentRecord';

interface TreatmentPanelProps {
  treatment: Treatment;
  onRecord?: () => void;
  onUndo?: () => void;
}

export function TreatmentPanel({ treatment, onRecord, onUndo }: TreatmentPanelProps): ReactElement {
  const incidentStore = useIncidentStore();
  const guardPress = useRepeatPressGuard();
  const { recordedEvents, buttonLabel, nextEvent } = getTreatmentState(
    treatment,
    useOpenIncident(),
  );
  const latestEvent = recordedEvents.at(-1);

  function recordTreatment(): void {
    incidentStore.logEvent(nextEvent);
    AccessibilityInfo.announceForAccessibility('Time recorded');
    onRecord?.();
  }

  function undoTreatment(eventId: string): void {
    incidentStore.removeEvent(eventId);
    AccessibilityInfo.announceForAccessibility('Entry removed');
    onUndo?.();
  }

  return (
    <View style={styles.panel}>
      {recordedEvents.map((event) => (
        <TreatmentRecord
          key={event.id}
          event={event}
          onUndo={
            event === latestEvent ? () => guardPress(() => undoTreatment(event.id)) : undefined
          }
        />
      ))}
      <ActionButton
        label={buttonLabel}
        icon="time-outline"
        appearance={latestEvent ? 'outline' : 'solid'}
        tone="hotline"
        onPress={() => guardPress(recordTreatment)}
      />
      {!latestEvent && (
        <AppText variant="small" color="secondaryText" isCentered>
          Tap when it is done, to record the time
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.xs } });
