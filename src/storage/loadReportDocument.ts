// Builds an incident's report with the dives that are attached to it in the database.
import { renderDivesHtml } from '@/src/dives/renderDivesHtml';
import { buildReportDocument, type ReportInput } from '@/src/report/buildReportDocument';
import { UNREADABLE_DIVES_HTML } from '@/src/report/reportTemplate';
import type { PdfDocument } from '@/src/services/PdfService';

import type { AppDatabase } from './AppDatabase';
import { loadIncidentDives } from './loadDayAnalysis';

export async function loadReportDocument(
  database: AppDatabase,
  input: Omit<ReportInput, 'attachedDives' | 'diveSectionHtml'>,
): Promise<PdfDocument> {
  // The timeline must still reach the doctor when the database cannot be read.
  const analyzedDives = await loadIncidentDives(database, input.incident.id).catch(() => null);
  return buildReportDocument({
    ...input,
    attachedDives: analyzedDives?.map(({ dive }) => dive) ?? [],
    diveSectionHtml: analyzedDives
      ? renderDivesHtml(analyzedDives, input.depthUnit)
      : UNREADABLE_DIVES_HTML,
  });
}
