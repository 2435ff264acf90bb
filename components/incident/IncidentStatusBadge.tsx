// "Open 18 min" or "Closed".
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/src/hooks/useNow';
import type { Incident } from '@/src/incident/incident';
import { formatDuration } from '@/src/time/formatDuration';
import { MS_PER_MINUTE } from '@/src/time/timestamp';

export function IncidentStatusBadge({ incident }: { incident: Incident }): ReactElement {
  const now = useNow();
  if (incident.closedAt) return <Badge tone="neutral" icon="lock-closed-outline" label="Closed" />;
  const ageMs = now.epochMs - incident.startedAt.epochMs;
  return (
    <Badge
      tone="emergency"
      label={ageMs < MS_PER_MINUTE ? 'Open' : `Open ${formatDuration(ageMs)}`}
    />
  );
}
