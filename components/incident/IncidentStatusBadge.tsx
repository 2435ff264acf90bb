// "Open 18 min" or "Closed".
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/src/hooks/useNow';
import type { Incident } from '@/src/incident/incident';
import { formatDuration } from '@/src/time/formatDuration';

export function IncidentStatusBadge({ incident }: { incident: Incident }): ReactElement {
  const now = useNow();
  if (incident.closedAt) return <Badge tone="neutral" icon="lock-closed-outline" label="Closed" />;
  return (
    <Badge
      tone="emergency"
      label={`Open ${formatDuration(now.epochMs - incident.startedAt.epochMs)}`}
    />
  );
}
