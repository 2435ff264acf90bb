// Home's way into the incident record: start one, or return to the open one.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useOpenIncident } from '@/src/context/IncidentContext';
import { useNow } from '@/src/hooks/useNow';
import { formatDuration } from '@/src/time/formatDuration';

export function IncidentActions(): ReactElement {
  const navigation = useNavigation();
  const incident = useOpenIncident();
  const now = useNow();
  const startIncident = (): void => navigation.navigate('StartIncident');

  if (!incident)
    return <ActionButton label="Start incident" icon="stopwatch-outline" onPress={startIncident} />;
  return (
    <ButtonRow>
      <ActionButton
        label={`Open incident · ${formatDuration(now.epochMs - incident.startedAt.epochMs)}`}
        accessibilityLabel="Open incident"
        onPress={() => navigation.navigate('Incident')}
      />
      <ActionButton
        label="New"
        accessibilityLabel="Start incident"
        appearance="outline"
        onPress={startIncident}
      />
    </ButtonRow>
  );
}
