// Describes a plan's sheet as the PDF that the app prints or shares.
import type { SheetPlan } from '@/src/plans/actionPlan';
import type { PdfDocument } from '@/src/services/PdfService';

import { renderSheetDocument } from './renderSheet';

export function createSheetPdf(plan: SheetPlan): PdfDocument {
  const nameWords = plan.name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return {
    html: renderSheetDocument(plan),
    fileName: `${['Topside', 'plan', ...nameWords].join('-')}.pdf`,
    paperSize: 'A5',
    marginPt: 0,
  };
}
