// The action that the pack's state calls for: Download, Cancel, Retry or Update.
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useResearchStore } from '@/src/context/ResearchContext';
import { useStore } from '@/src/hooks/useStore';

const START_ACTIONS = {
  absent: { label: 'Download the library', icon: 'cloud-download-outline' },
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

  if (state === 'downloading') {
    return (
      <ActionButton
        label="Cancel"
        accessibilityLabel="Cancel the download"
        appearance="outline"
        onPress={() => store.cancelDownload()}
      />
    );
  }
  // Returning the promise would keep the button disabled after it has become Cancel.
  return <ActionButton {...START_ACTIONS[state]} onPress={() => void downloadAndAnnounce()} />;
}
