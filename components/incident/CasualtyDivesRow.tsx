// Leads to the dives that are attached to an incident.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';

export function CasualtyDivesRow({ incidentId }: { incidentId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <NavigationRow
      icon="analytics-outline"
      title="The casualty's dives"
      subtitle="Recent dives, for the doctor"
      onPress={() => navigation.navigate('IncidentDives', { incidentId })}
    />
  );
}
