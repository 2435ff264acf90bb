// The report of an open or closed incident: summary, timeline and Share PDF.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { CasualtyDivesRow } from '@/components/incident/CasualtyDivesRow';
import { CloseIncidentSheet } from '@/components/incident/CloseIncidentSheet';
import { DeleteIncidentSheet } from '@/components/incident/DeleteIncidentSheet';
import { FactCard } from '@/components/incident/FactCard';
import { IncidentStatusBadge } from '@/components/incident/IncidentStatusBadge';
import { MissingIncidentScreen } from '@/components/incident/MissingIncidentScreen';
import { Timeline } from '@/components/incident/Timeline';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { PdfFailureNotice } from '@/components/ui/PdfFailureNotice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { countMissingDetails } from '@/src/callScript/countMissingDetails';
import { useIncident } from '@/src/context/IncidentContext';
import { useAttachedDives } from '@/src/hooks/useAttachedDives';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { useReportExport } from '@/src/hooks/useReportExport';
import { getCasualtyName } from '@/src/incident/describeIncident';
import type { Incident } from '@/src/incident/incident';
import { buildSummary } from '@/src/report/buildSummary';
import { listEvacuationFacts } from '@/src/report/facts';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const incident = useIncident(route.params.incidentId);
  return incident ? <IncidentReport incident={incident} /> : <MissingIncidentScreen />;
}

function IncidentReport({ incident }: { incident: Incident }): ReactElement {
  const navigation = useNavigation();
  const depthUnit = useDepthUnit();
  const attachedDives = useAttachedDives(incident.id);
  // On a small phone the icon would wrap the footer onto two rows.
  const shareIcon = useIsShortScreen() ? undefined : 'share-outline';
  const { sharePdf, failure } = useReportExport(incident);
  const [sheetName, setSheetName] = useState<'close' | 'delete' | null>(null);

  const { casualty, care } = buildSummary(incident, depthUnit, attachedDives);
  const closeSheet = (): void => setSheetName(null);
  const sheets = {
    close: <CloseIncidentSheet incidentId={incident.id} onDismiss={closeSheet} />,
    delete: <DeleteIncidentSheet incidentId={incident.id} onCancel={closeSheet} />,
  };

  return (
    <ScreenLayout
      eyebrow="Incident report"
      title={getCasualtyName(incident)}
      titleAccessory={<IncidentStatusBadge incident={incident} />}
      sheet={sheetName && sheets[sheetName]}
      footer={
        <>
          {failure && <PdfFailureNotice failure={failure} />}
          <ButtonRow>
            <ActionButton
              label={incident.closedAt ? 'Delete' : 'Close incident'}
              appearance="outline"
              onPress={() => setSheetName(incident.closedAt ? 'delete' : 'close')}
            />
            <ActionButton label="Share PDF" icon={shareIcon} onPress={sharePdf} />
          </ButtonRow>
        </>
      }
    >
      <NavigationRow
        icon="expand-outline"
        title="Show the doctor"
        subtitle="The summary in large text"
        onPress={() => navigation.navigate('Handover', { incidentId: incident.id })}
      />
      <FactCard group={casualty} />
      {!incident.closedAt && countMissingDetails(incident) > 0 && (
        <ActionButton
          label="Add the missing details"
          icon="add"
          appearance="tint"
          onPress={() => navigation.navigate('CallScript')}
        />
      )}
      {attachedDives.length > 0 && <CasualtyDivesRow incidentId={incident.id} />}
      <FactCard group={care} />
      <Timeline incident={incident} />
      {incident.plan && (
        <FactCard
          group={{ title: 'Action plan in use', facts: listEvacuationFacts(incident.plan) }}
        />
      )}
    </ScreenLayout>
  );
}
