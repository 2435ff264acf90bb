// Supplies a generated dive log, or opens a real picker, as the `dive-file` scenario says.
import { Platform } from 'react-native';

import { createScenario, type Scenario } from '@/dev/scenario';
import { standInNotice } from '@/dev/standInNotice';
import type { FilePicker, PickedFile } from '@/src/services/FilePicker';

const OPTIONS = [
  'sample-dives',
  'pick-a-file',
  '800-dives',
  'with-skipped-dives',
  'several-files',
  'ambiguous-date',
  'truncated',
  'no-samples',
  'too-deep',
  'database',
  'unknown-format',
  'too-large',
  'cancelled',
  'picker-fails',
] as const;

interface FakeFilePicker extends FilePicker {
  scenarios: [Scenario<(typeof OPTIONS)[number]>];
}

export function createFakeFilePicker(): FakeFilePicker {
  const scenario = createScenario('dive-file', OPTIONS);
  return {
    scenarios: [scenario],
    async pickFiles() {
      const option = scenario.getState();
      if (option === 'cancelled') return [];
      if (option === 'picker-fails') throw new Error('Failed to read the selected document');
      if (option === 'pick-a-file')
        return Platform.OS === 'web' ? pickBrowserFiles() : pickDeviceFiles();

      standInNotice.setState(
        'This is a generated file. To open your own, choose pick-a-file in Scenarios.',
      );
      const {
        SAMPLE_FILES,
      }: typeof import('@/dev/samples/dives/sampleFiles') = require('@/dev/samples/dives/sampleFiles');
      return SAMPLE_FILES[option](new Date());
    },
  };
}

function pickDeviceFiles(): Promise<PickedFile[]> {
  return require('@/src/services/device/createDeviceFilePicker')
    .createDeviceFilePicker()
    .pickFiles();
}

// expo-file-system is a stub in a browser, so this reads the DOM's File objects.
async function pickBrowserFiles(): Promise<PickedFile[]> {
  const {
    getDocumentAsync,
  }: typeof import('expo-document-picker') = require('expo-document-picker');
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => undefined,
  }));
}
