// Shares an incident's report as a PDF. The incident comes from memory, so unsaved events are in it.
import { useServices } from '@/src/context/ServicesContext';
import { useStorage } from '@/src/context/StorageContext';
import { renderDivesHtml } from '@/src/dives/renderDivesHtml';
import type { Incident } from '@/src/incident/incident';
import { buildReportDocument } from '@/src/report/buildReportDocument';
import { UNREADABLE_DIVES_HTML } from '@/src/report/reportTemplate';
import { loadIncidentDives } from '@/src/storage/loadDayAnalysis';

import { useDepthUnit } from './useDepthUnit';
import { type PdfExport, usePdfExport } from './usePdfExport';

export function useReportExport(incident: Incident): PdfExport {
  const { clock } = useServices();
  const { database } = useStorage();
  const depthUnit = useDepthUnit();

  return usePdfExport(async () => {
    // The timeline must still reach the doctor when the database cannot be read.
    const diveSectionHtml = await loadIncidentDives(database, incident.id).then(
      (dives) => renderDivesHtml(dives, depthUnit),
      () => UNREADABLE_DIVES_HTML,
    );
    return buildReportDocument({ incident, now: clock.getTimestamp(), depthUnit, diveSectionHtml });
  });
}
