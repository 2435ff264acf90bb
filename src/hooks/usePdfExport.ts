// Shares or prints a PDF, and keeps a failure on hand for the screen to show with Retry.
import { useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import type { PdfDocument, PdfService } from '@/src/services/PdfService';
import { isStorageFullError } from '@/src/storage/isStorageFullError';

export interface PdfFailure {
  isStorageFull: boolean;
  retry: () => Promise<void>;
}

export interface PdfExport {
  sharePdf: () => Promise<void>;
  printPdf: () => Promise<void>;
  failure: PdfFailure | null;
}

export function usePdfExport(buildDocument: () => PdfDocument | Promise<PdfDocument>): PdfExport {
  const { pdf } = useServices();
  const [failedAttempt, setFailedAttempt] = useState<{
    method: keyof PdfService;
    error: unknown;
  } | null>(null);

  async function exportPdf(method: keyof PdfService): Promise<void> {
    setFailedAttempt(null);
    try {
      await pdf[method](await buildDocument());
    } catch (error) {
      setFailedAttempt({ method, error });
    }
  }

  return {
    sharePdf: () => exportPdf('sharePdf'),
    printPdf: () => exportPdf('printPdf'),
    failure: failedAttempt && {
      isStorageFull: isStorageFullError(failedAttempt.error),
      retry: () => exportPdf(failedAttempt.method),
    },
  };
}
