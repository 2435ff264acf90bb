// Confirms deleting everything. On success the app restarts at Home.
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useOpenIncident } from '@/src/context/IncidentContext';
import { useStorage } from '@/src/context/StorageContext';

export function DeleteAllDataSheet({ onCancel }: { onCancel: () => void }): ReactElement {
  const { deleteAllData } = useStorage();
  const incidentScope = useOpenIncident() ? 'The open incident, past incidents' : 'Incidents';
  const [hasFailed, setHasFailed] = useState(false);

  const wording = hasFailed
    ? {
        title: 'Not everything was deleted',
        message: 'A file could not be removed. Try again, or restart the app first.',
        confirmLabel: 'Try again',
      }
    : {
        title: 'Delete all data?',
        message: `${incidentScope}, plans, dives, settings, your last position and the research library will be removed from this phone. This cannot be undone.`,
        confirmLabel: 'Delete everything',
      };
  return (
    <ConfirmSheet
      {...wording}
      onCancel={onCancel}
      onConfirm={() => deleteAllData().catch(() => setHasFailed(true))}
    />
  );
}
