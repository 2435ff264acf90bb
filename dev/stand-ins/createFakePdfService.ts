// PdfService stand-in: records each document and passes it to `showDocument`.
import { createScenario, type Scenario } from '@/dev/scenario';
import type { PdfDocument, PdfService } from '@/src/services/PdfService';

const OUTCOMES = ['works', 'fails', 'storage-full'] as const;

interface FakePdfService extends PdfService {
  scenarios: [Scenario<(typeof OUTCOMES)[number]>];
  sharedDocuments: PdfDocument[];
  printedDocuments: PdfDocument[];
}

export function createFakePdfService(
  showDocument?: (document: PdfDocument) => unknown,
): FakePdfService {
  const outcome = createScenario('pdf', OUTCOMES);
  const sharedDocuments: PdfDocument[] = [];
  const printedDocuments: PdfDocument[] = [];

  async function recordDocument(documents: PdfDocument[], document: PdfDocument): Promise<void> {
    if (outcome.getState() === 'fails') throw new Error('Simulated PDF rendering failure');
    if (outcome.getState() === 'storage-full') throw new Error('ENOSPC (No space left on device)');
    documents.push(document);
    await showDocument?.(document);
  }

  return {
    scenarios: [outcome],
    sharedDocuments,
    printedDocuments,
    sharePdf: (document) => recordDocument(sharedDocuments, document),
    printPdf: (document) => recordDocument(printedDocuments, document),
  };
}
