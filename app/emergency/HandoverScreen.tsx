// The report's summary in large text, to hold up to a doctor when nothing can be sent.
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { CasualtyDivesRow } from '@/components/incident/CasualtyDivesRow';
import { FactCard } from '@/components/incident/FactCard';
import { MissingIncidentScreen } from '@/components/incident/MissingIncidentScreen';
import { AppText } from '@/components/ui/AppText';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useIncident } from '@/src/context/IncidentContext';
import { useAttachedDives } from '@/src/hooks/useAttachedDives';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { useKeepAwakeOnFocus } from '@/src/hooks/useKeepAwakeOnFocus';
import { getCasualtyName } from '@/src/incident/describeIncident';
import { buildSummary } from '@/src/report/buildSummary';
import { formatTimeAndDate, formatUtcOffset } from '@/src/time/timestamp';

export function HandoverScreen({ route }: ScreenProps<'Handover'>): ReactElement {
  const incident = useIncident(route.params.incidentId);
  const depthUnit = useDepthUnit();
  const attachedDives = useAttachedDives(route.params.incidentId);
  useKeepAwakeOnFocus();
  if (!incident) return <MissingIncidentScreen />;

  const { startedAt } = incident;
  const { casualty, care } = buildSummary(incident, depthUnit, attachedDives);
  // Only one group fits the screen, and CPR or an abnormal finding is what the doctor needs first.
  const hasAlert = care.facts.some(({ isAlert, lines }) => isAlert && lines.length > 0);
  const groups = hasAlert ? [care, casualty] : [casualty, care];
  return (
    <ScreenLayout eyebrow="Handover" title={getCasualtyName(incident)}>
      <AppText color="secondaryText">{`Started ${formatTimeAndDate(startedAt)}. All times are ${formatUtcOffset(startedAt.utcOffsetMinutes)}.`}</AppText>
      {groups.map((group) => (
        <FactCard key={group.title} group={group} isEnlarged />
      ))}
      {attachedDives.length > 0 && <CasualtyDivesRow incidentId={incident.id} />}
    </ScreenLayout>
  );
}
