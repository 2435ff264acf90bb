// The closed incidents, newest first.
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { ActionButton } from '@/components/ui/ActionButton';
import { LoadingMessage } from '@/components/ui/LoadingMessage';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { useIncidentStore } from '@/src/context/IncidentContext';
import { useStore } from '@/src/hooks/useStore';
import { getCasualtyName } from '@/src/incident/describeIncident';
import type { Incident } from '@/src/incident/incident';
import { formatCount } from '@/src/text/formatCount';
import { formatCalendarDate, formatClockTime } from '@/src/time/timestamp';

function formatSubtitle({ startedAt, events }: Incident): string {
  return `${formatCalendarDate(startedAt)}, ${formatClockTime(startedAt)} · ${formatCount(events.length, 'entry', 'entries')}`;
}

export function IncidentHistoryScreen({
  navigation,
}: ScreenProps<'IncidentHistory'>): ReactElement {
  const incidentStore = useIncidentStore();
  const isLoaded = useStore(incidentStore.isLoaded);
  const closedIncidents = useStore(incidentStore.incidents)
    .filter((incident) => incident.closedAt)
    .reverse();

  const emptyMessage = (
    <StateMessage
      icon="albums-outline"
      title="No past incidents"
      message="When you close an incident, its record and report are kept here."
    >
      <ActionButton label="Go back" appearance="outline" onPress={navigation.goBack} />
    </StateMessage>
  );

  return (
    <ScreenLayout eyebrow="Kept on this phone" title="Past incidents" isScrollable={false}>
      <FlatList
        {...screenListProps}
        data={closedIncidents}
        ListEmptyComponent={
          isLoaded ? emptyMessage : <LoadingMessage message="Opening your records" />
        }
        renderItem={({ item: incident }) => (
          <NavigationRow
            icon="document-text-outline"
            title={getCasualtyName(incident)}
            subtitle={formatSubtitle(incident)}
            onPress={() => navigation.navigate('Report', { incidentId: incident.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}
