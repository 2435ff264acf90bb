// Owns a file or Bluetooth import for the life of its screen.
import { useEffect, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { useStorage } from '@/src/context/StorageContext';
import type { ImportTarget } from '@/src/diveImport/importReport';
import { createImportTarget } from '@/src/storage/createImportTarget';

/** Without `incidentId` the dives go to the phone owner's log. Unmounting cancels the import. */
export function useImportFlow<Flow extends { cancel(): void }>(
  incidentId: string | undefined,
  createFlow: (target: ImportTarget) => Flow,
): { flow: Flow; target: ImportTarget } {
  const { database } = useStorage();
  const { createUuid } = useServices();
  const [target] = useState(() =>
    createImportTarget(database, { incidentId: incidentId ?? null, createUuid }),
  );
  const [flow] = useState(() => createFlow(target));
  useEffect(() => () => flow.cancel(), [flow]);
  return { flow, target };
}
