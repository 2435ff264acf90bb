// Starts an incident and leads to the cards. With one already open, it first asks what to do with it.
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { CasualtyFields } from '@/components/incident/CasualtyFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { useIncidentStore, useOpenIncident } from '@/src/context/IncidentContext';
import { getCasualtyName } from '@/src/incident/describeIncident';
import { formatTimeAndDate } from '@/src/time/timestamp';

export function StartIncidentScreen({ navigation }: ScreenProps<'StartIncident'>): ReactElement {
  const incidentStore = useIncidentStore();
  const openIncident = useOpenIncident();
  // An incident that opens later, because the user dials from this form, is this same emergency.
  const [earlierIncidentId] = useState(openIncident?.id);
  const [diverInvolved, setDiverInvolved] = useState<boolean | null>(null);
  const [labelText, setLabelText] = useState('');

  function startIncident(): void {
    incidentStore.updateIncident({ diverInvolved, casualtyLabel: labelText.trim() || null });
    navigation.popTo('Tabs', { screen: 'FirstAid' });
  }

  if (openIncident && openIncident.id === earlierIncidentId) {
    return (
      <ScreenLayout
        title="Start incident"
        footer={
          <>
            <ActionButton
              label="Continue this incident"
              onPress={() => navigation.popTo('Incident')}
            />
            <ActionButton
              label="Close it and start a new one"
              appearance="outline"
              onPress={() => incidentStore.closeIncidentForNewCasualty()}
            />
          </>
        }
      >
        <StateMessage
          icon="stopwatch-outline"
          tone="warning"
          title="An incident is already open"
          message={`${getCasualtyName(openIncident)}, since ${formatTimeAndDate(openIncident.startedAt)}. Only one can be open at a time.`}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      eyebrow="Keep a timed record"
      title="Start incident"
      footer={
        <ActionButton
          label="Start and see first aid"
          icon="stopwatch-outline"
          onPress={startIncident}
        />
      }
    >
      <CasualtyFields
        diverInvolved={diverInvolved}
        onChangeDiverInvolved={setDiverInvolved}
        labelText={labelText}
        onChangeLabelText={setLabelText}
      />
      <Notice
        tone="primary"
        icon="lock-closed"
        message="The record stays on this phone until you share it. You can change these answers later."
      />
    </ScreenLayout>
  );
}
