import { File } from 'expo-file-system';

import { createDevicePackSource } from '@/src/services/device/createDevicePackSource';

const mockFiles = new Map();

// As in the native class, deleting a missing file and moving onto an existing one both throw.
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    static downloadFileAsync = jest.fn();
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    async text() {
      return mockFiles.get(this.uri);
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error('File does not exist');
    }
    async move(destination, options) {
      if (destination.exists && !options?.overwrite) throw new Error('Destination already exists');
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      this.delete();
    }
  },
}));

const PACK_URL = 'https://packs.example/research-pack.json';
const source = createDevicePackSource(PACK_URL);

function downloadText(text, { totalBytes = text.length, onProgress = jest.fn(), signal } = {}) {
  File.downloadFileAsync.mockImplementationOnce(async (_url, destination, options) => {
    if (destination.exists && !options.idempotent) throw new Error('Destination already exists');
    mockFiles.set(destination.uri, text);
    options.onProgress({ bytesWritten: text.length, totalBytes });
  });
  return source.downloadTemporaryFile({ signal, onProgress });
}

async function installText(text) {
  await downloadText(text);
  await source.installTemporaryFile();
}

beforeEach(() => mockFiles.clear());

it.each([
  [PACK_URL, true],
  ['http://packs.example/research-pack.json', false],
  [undefined, false],
])('reports for the address %s hasAddress=%s', (packUrl, expectedResult) => {
  expect(createDevicePackSource(packUrl).hasAddress()).toBe(expectedResult);
});

it('passes the address and the abort signal to the download', async () => {
  const { signal } = new AbortController();
  await downloadText('pack', { signal });
  expect(File.downloadFileAsync).toHaveBeenLastCalledWith(
    PACK_URL,
    expect.any(File),
    expect.objectContaining({ signal }),
  );
});

it('reports a missing Content-Length as an unknown total', async () => {
  const onProgress = jest.fn();
  await downloadText('pack', { totalBytes: -1, onProgress });
  expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 4, totalBytes: null });
});

it('leaves the installed pack alone during a download', async () => {
  await installText('old');
  await downloadText('new');
  expect(await source.readPack()).toBe('old');
});

it('replaces the installed pack on install', async () => {
  await installText('old');
  await installText('new');
  expect(await source.readPack()).toBe('new');
});

it('overwrites a temporary file left by an interrupted download', async () => {
  await downloadText('partial');
  await downloadText('complete');
  expect(await source.readTemporaryFile()).toBe('complete');
});

it('reads null when no pack is installed', async () => {
  expect(await source.readPack()).toBeNull();
});

it('removes both the pack and the temporary file', async () => {
  await installText('old');
  await downloadText('new');
  await source.removePack();
  expect(mockFiles.size).toBe(0);
});

it('succeeds in removing a pack that does not exist', async () => {
  await expect(source.removePack()).resolves.toBeUndefined();
});
