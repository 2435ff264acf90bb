import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { devicePdfService } from '@/src/services/device/devicePdfService';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    move = mockMoveFile;
    constructor(...segments) {
      this.uri = segments.join('/');
    }
  },
}));

const document = { html: '<p>Sheet</p>', fileName: 'Boat.pdf', paperSize: 'A5', marginPt: 0 };

beforeEach(() => {
  jest.resetAllMocks();
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf' });
});

it('renders at the paper size in points', async () => {
  await devicePdfService.sharePdf(document);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: document.html, width: 420, height: 595 }),
  );
});

it("shares the file under the document's name", async () => {
  await devicePdfService.sharePdf(document);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Boat.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('replaces an earlier file of the same name', async () => {
  await devicePdfService.sharePdf(document);
  expect(mockMoveFile).toHaveBeenCalledWith(expect.anything(), { overwrite: true });
});

it('prints the rendered file', async () => {
  await devicePdfService.printPdf(document);
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/Boat.pdf' });
});

it('resolves when the user cancels the print dialog', async () => {
  printAsync.mockRejectedValue(new Error('Printing did not complete'));
  await expect(devicePdfService.printPdf(document)).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  printAsync.mockRejectedValue(new Error('Printing job failed'));
  await expect(devicePdfService.printPdf(document)).rejects.toThrow('Printing job failed');
});
