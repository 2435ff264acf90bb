// Builds an incident's report with the dives that are attached to it in the database.
import { renderDivesHtml } from '@/src/dives/renderDivesHtml';
import { buildReportDocument, type ReportInput } from '@/src/report/buildReportDocument';
import { UNREADABLE_DIVES_HTML } from '@/src/report/reportTemplate';
import type { PdfDocument } from '@/src/services/PdfService';

import type { AppDatabase } from './AppDatabase';
import { loadIncidentDives } from './loadDayAnalysis';

export async function loadReportDocument(
  database: AppDatabase,
  input: Omit<ReportInput, 'diveSectionHtml'>,
): Promise<PdfDocument> {
  // The timeline must still reach the doctor when the database cannot be read.
  const diveSectionHtml = await loadIncidentDives(database, input.incident.id)
    .then((dives) => renderDivesHtml(dives, input.depthUnit))
    .catch(() => UNREADABLE_DIVES_HTML);
  return buildReportDocument({ ...input, diveSectionHtml });
}
