// The action that the pack's state calls for: Download, Retry or Update. Cancel is elsewhere, so
// that a double tap cannot start a download and cancel it.
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useResearchStore } from '@/src/context/ResearchContext';
import { useStore } from '@/src/hooks/useStore';

const BUTTON_CONTENT = {
  absent: { label: 'Download the library', icon: 'cloud-download-outline' },
  downloading: { label: 'Downloading', icon: 'cloud-download-outline' },
  failed: { label: 'Retry', icon: 'refresh' },
  ready: { label: 'Update', icon: 'refresh' },
} as const;

export function DownloadButton(): ReactElement {
  const store = useResearchStore();
  const state = useStore(store.record, (record) => record.state);

  async function downloadAndAnnounce(): Promise<void> {
    await store.startDownload();
    if (store.record.getState().state === 'ready') {
      AccessibilityInfo.announceForAccessibility('The research library is ready.');
    }
  }

  return (
    <ActionButton
      {...BUTTON_CONTENT[state]}
      isDisabled={state === 'downloading'}
      onPress={downloadAndAnnounce}
    />
  );
}
