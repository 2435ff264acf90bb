// The open incident: what to do next, what has been done, and the way to the report.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { CasualtyDivesRow } from '@/components/incident/CasualtyDivesRow';
import { CareTiles } from '@/components/incident/CareTiles';
import { CasualtySheet } from '@/components/incident/CasualtySheet';
import { CloseIncidentSheet } from '@/components/incident/CloseIncidentSheet';
import { FactCard } from '@/components/incident/FactCard';
import { IdleIncidentNotice } from '@/components/incident/IdleIncidentNotice';
import { IncidentStatusBadge } from '@/components/incident/IncidentStatusBadge';
import { IncidentTasks } from '@/components/incident/IncidentTasks';
import { NoteSheet } from '@/components/incident/NoteSheet';
import { Timeline } from '@/components/incident/Timeline';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useOpenIncident } from '@/src/context/IncidentContext';
import { useActivePlan } from '@/src/context/PlansContext';
import { formatIncidentKind, getCasualtyName } from '@/src/incident/describeIncident';
import type { Incident } from '@/src/incident/incident';
import { listEquipmentFacts } from '@/src/report/facts';
import { listTreatmentFacts } from '@/src/report/listCareFacts';

export function IncidentScreen({ navigation }: ScreenProps<'Incident'>): ReactElement {
  const incident = useOpenIncident();
  if (incident) return <OpenIncident key={incident.id} incident={incident} />;
  return (
    <ScreenLayout title="Incident">
      <StateMessage
        icon="stopwatch-outline"
        title="No incident is open"
        message="Start one to keep a timed record for the doctor."
      >
        <ActionButton label="Start incident" onPress={() => navigation.replace('StartIncident')} />
        <ActionButton
          label="Past incidents"
          appearance="outline"
          onPress={() => navigation.replace('IncidentHistory')}
        />
      </StateMessage>
    </ScreenLayout>
  );
}

function OpenIncident({ incident }: { incident: Incident }): ReactElement {
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<'note' | 'casualty' | 'close' | null>(null);
  const [noteDraft, setNoteDraft] = useState('');
  const hasNoteDraft = noteDraft.trim() !== '';
  const { discardSheet } = useDiscardGuard(hasNoteDraft);
  const incidentId = incident.id;
  // The record keeps the plan of its start, but the equipment is on the boat that is in use now.
  const plan = useActivePlan() ?? incident.plan;

  // The report would lack an unfinished note, and closing the incident there would lose it.
  function openReport(): void {
    if (hasNoteDraft) setSheetName('note');
    else navigation.navigate('Report', { incidentId });
  }

  const closeSheet = (): void => setSheetName(null);
  const sheets = {
    note: <NoteSheet draft={noteDraft} onChangeDraft={setNoteDraft} onClose={closeSheet} />,
    casualty: <CasualtySheet incident={incident} onClose={closeSheet} />,
    close: <CloseIncidentSheet incidentId={incidentId} onDismiss={closeSheet} />,
  };

  return (
    <ScreenLayout
      eyebrow={formatIncidentKind(incident)}
      title={getCasualtyName(incident)}
      titleAccessory={<IncidentStatusBadge incident={incident} />}
      sheet={discardSheet ?? (sheetName && sheets[sheetName])}
      footer={
        <ButtonRow>
          <ActionButton
            label={hasNoteDraft ? 'Finish note' : 'Add note'}
            icon="create-outline"
            appearance="outline"
            onPress={() => setSheetName('note')}
          />
          <ActionButton label="Report" icon="document-text-outline" onPress={openReport} />
        </ButtonRow>
      }
    >
      <IdleIncidentNotice />
      <IncidentTasks incident={incident} />
      <CareTiles incident={incident} />
      <FactCard group={{ title: 'Treatment', facts: listTreatmentFacts(incident) }} />
      {plan && <FactCard group={{ title: plan.name, facts: listEquipmentFacts(plan) }} />}
      <Timeline incident={incident} />
      <NavigationRow
        icon="person-outline"
        title="Edit casualty"
        subtitle="Name, and diver or not"
        onPress={() => setSheetName('casualty')}
      />
      {incident.diverInvolved !== false && <CasualtyDivesRow incidentId={incidentId} />}
      {/* A closed incident takes no more notes, so an unfinished one comes first. */}
      <ActionButton
        label="Close incident"
        appearance="outline"
        tone="emergency"
        onPress={() => setSheetName(hasNoteDraft ? 'note' : 'close')}
      />
    </ScreenLayout>
  );
}
