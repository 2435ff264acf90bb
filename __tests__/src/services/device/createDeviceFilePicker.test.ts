import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { createDeviceFilePicker } from '@/src/services/device/createDeviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const ASSET = {
  name: 'Tern[C9526B13]#86.swlogdata',
  uri: 'file:///cache/DocumentPicker/1.swlogdata',
};

async function pickOneFile() {
  const cachedCopy = { size: 2, bytes: async () => Uint8Array.of(0x10, 0xff), delete: jest.fn() };
  File.mockImplementation((uri) => (uri === ASSET.uri ? cachedCopy : {}));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  const [file] = await createDeviceFilePicker().pickFiles();
  return { file, cachedCopy };
}

it('offers files of every type', async () => {
  await pickOneFile();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

it('gives the size even when the picker omits it', async () => {
  expect((await pickOneFile()).file).toMatchObject({ name: ASSET.name, sizeBytes: 2 });
});

it('reads the cached copy', async () => {
  const { file } = await pickOneFile();
  expect(await file.readBytes()).toEqual(Uint8Array.of(0x10, 0xff));
});

it('deletes the cached copy on release', async () => {
  const { file, cachedCopy } = await pickOneFile();
  file.release();
  expect(cachedCopy.delete).toHaveBeenCalledTimes(1);
});

it('tolerates a copy that the system has already deleted', async () => {
  const { file, cachedCopy } = await pickOneFile();
  cachedCopy.delete.mockImplementation(() => {
    throw new Error('File does not exist');
  });
  expect(file.release).not.toThrow();
});

it('returns no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceFilePicker().pickFiles()).toEqual([]);
});
