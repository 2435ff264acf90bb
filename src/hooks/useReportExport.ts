// Shares an incident's report as a PDF. The incident comes from memory, so unsaved events are in it.
import { useServices } from '@/src/context/ServicesContext';
import { useStorage } from '@/src/context/StorageContext';
import type { Incident } from '@/src/incident/incident';

import { useDepthUnit } from './useDepthUnit';
import { type PdfExport, usePdfExport } from './usePdfExport';

export function useReportExport(incident: Incident): PdfExport {
  const { clock } = useServices();
  const { database } = useStorage();
  const depthUnit = useDepthUnit();

  return usePdfExport(() => {
    // The template, the charts and the decompression model would delay the report screen.
    const { loadReportDocument } =
      require('@/src/storage/loadReportDocument') as typeof import('@/src/storage/loadReportDocument');
    return loadReportDocument(database, { incident, now: clock.getTimestamp(), depthUnit });
  });
}
