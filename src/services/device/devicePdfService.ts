// PdfService on expo-print and expo-sharing.
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfDocument, PdfService } from '@/src/services/PdfService';

const PAPER_SIZES_PT = { A4: { width: 595, height: 842 }, A5: { width: 420, height: 595 } };

// iOS rejects with this message when the user dismisses the print dialog.
const PRINT_CANCELLED_MESSAGE = 'Printing did not complete';

async function createPdfFile({
  html,
  fileName,
  paperSize,
  marginPt,
}: PdfDocument): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_SIZES_PT[paperSize],
    // iOS reads these margins; Android reads the page's CSS.
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    // Android would otherwise apply the phone's font scale and overflow the page.
    textZoom: 100,
  });
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

export const devicePdfService: PdfService = {
  async sharePdf(document) {
    const uri = await createPdfFile(document);
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async printPdf(document) {
    // Printing the file keeps the paper size, which Android's dialog does not take from HTML.
    const uri = await createPdfFile(document);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!String(error).includes(PRINT_CANCELLED_MESSAGE)) throw error;
    }
  },
};
