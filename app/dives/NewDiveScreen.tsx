// Enters a dive by hand, into the log or an incident.
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { DiveForm } from '@/components/dives/DiveForm';

export function NewDiveScreen({ navigation, route }: ScreenProps<'NewDive'>): ReactElement {
  const { incidentId = null, date } = route.params ?? {};
  return (
    <DiveForm
      incidentId={incidentId}
      initialDate={date}
      onSaved={(diveId) =>
        incidentId ? navigation.goBack() : navigation.replace('DiveDetail', { diveId })
      }
    />
  );
}
