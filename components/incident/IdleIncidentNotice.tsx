// Asks whether an incident that was left open still concerns the same casualty.
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useIncidentStore, useOpenIncident } from '@/src/context/IncidentContext';
import { useServices } from '@/src/context/ServicesContext';
import { useNow } from '@/src/hooks/useNow';
import { findIdleGap } from '@/src/incident/findIdleGap';
import { formatTimeAndDate } from '@/src/time/timestamp';

export function IdleIncidentNotice(): ReactElement | null {
  const { clock } = useServices();
  const incidentStore = useIncidentStore();
  const incident = useOpenIncident();
  const now = useNow();
  if (!incident || !findIdleGap(incident, now.epochMs)) return null;

  const subject = incident.casualtyLabel
    ? `The incident for ${incident.casualtyLabel}`
    : 'An incident';
  const startedAt = formatTimeAndDate(incident.startedAt);
  return (
    <Notice
      icon="time"
      title="Is this the same emergency?"
      message={`${subject} has been open since ${startedAt}.`}
      isAnnounced
    >
      <TextLink label="No, close it" onPress={() => incidentStore.closeIncidentForNewCasualty()} />
      <TextLink
        label="Yes, continue"
        onPress={() =>
          incidentStore.updateIncident({ continuedAtMs: clock.getTimestamp().epochMs })
        }
      />
    </Notice>
  );
}
