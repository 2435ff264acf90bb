// The fixed bar of the one-step view. With an incident open it offers Done and Skip; otherwise Next.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { TextLink } from '@/components/ui/TextLink';
import { useIncidentStore, useOpenIncident } from '@/src/context/IncidentContext';
import { useRepeatPressGuard } from '@/src/hooks/useRepeatPressGuard';
import { spacing } from '@/src/ui/tokens';

interface StepFooterProps {
  isFirstStep: boolean;
  isReadingAloud: boolean;
  onToggleReadAloud: () => void;
  onPrevious: () => void;
  onNext: () => void;
  onDone: () => void;
}

export function StepFooter({
  isFirstStep,
  isReadingAloud,
  onToggleReadAloud,
  onPrevious,
  onNext,
  onDone,
}: StepFooterProps): ReactElement {
  const incidentStore = useIncidentStore();
  const isRecording = useOpenIncident() !== null;
  const guardPress = useRepeatPressGuard();
  return (
    <>
      {!isRecording && (
        <View style={styles.offer}>
          <TextLink
            label="Start an incident to log steps"
            icon="stopwatch-outline"
            onPress={() => incidentStore.updateIncident({})}
          />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon="arrow-back"
          accessibilityLabel="Previous step"
          isDisabled={isFirstStep}
          onPress={onPrevious}
        />
        <IconButton
          icon={isReadingAloud ? 'stop' : 'volume-high-outline'}
          accessibilityLabel={isReadingAloud ? 'Stop reading aloud' : 'Read aloud'}
          onPress={onToggleReadAloud}
        />
        {isRecording ? (
          <>
            <ActionButton label="Skip" appearance="outline" onPress={onNext} />
            <ActionButton
              label="Done"
              icon="checkmark"
              onPress={() => guardPress(onDone)}
              style={styles.mainButton}
            />
          </>
        ) : (
          <ActionButton label="Next" onPress={onNext} style={styles.mainButton} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', justifyContent: 'center', marginVertical: -spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  mainButton: { flexGrow: 1 },
});
