// Shown after a card's last step. It leads on to the call and the record.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenIncident } from '@/src/context/IncidentContext';

interface CardEndSheetProps {
  onShowOverview: () => void;
  onClose: () => void;
}

export function CardEndSheet({ onShowOverview, onClose }: CardEndSheetProps): ReactElement {
  const navigation = useNavigation();
  const isRecording = useOpenIncident() !== null;
  return (
    <Sheet title="That was the last step" onClose={onClose}>
      <NavigationRow
        title="What to say on the call"
        subtitle="A script to read aloud"
        icon="chatbubbles"
        onPress={() => navigation.navigate('CallScript')}
      />
      {isRecording && (
        <NavigationRow
          title="Open the incident"
          subtitle="Timeline, notes and report"
          icon="stopwatch"
          onPress={() => navigation.navigate('Incident', undefined, { pop: true })}
        />
      )}
      <NavigationRow
        title="Check the steps again"
        subtitle="See the whole card"
        icon="list"
        onPress={onShowOverview}
      />
    </Sheet>
  );
}
