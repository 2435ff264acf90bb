// Turns HTML into a PDF and hands it to the system.
export interface PdfDocument {
  /** A complete page with every image inline. Its `@page` margin must equal `marginPt`. */
  html: string;
  /** Includes the `.pdf` extension and no path separator. */
  fileName: string;
  paperSize: 'A4' | 'A5';
  marginPt: number;
}

/** Both methods resolve when the user cancels, and reject on failure. */
export interface PdfService {
  sharePdf(document: PdfDocument): Promise<void>;
  printPdf(document: PdfDocument): Promise<void>;
}
