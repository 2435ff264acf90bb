// The state of the research pack: absent, downloading, ready or failed.
import type { ReactElement } from 'react';

import { useResearchStore } from '@/src/context/ResearchContext';
import { useServices } from '@/src/context/ServicesContext';
import { useStore } from '@/src/hooks/useStore';
import type { PackFailureReason } from '@/src/research/packFailure';

import { DownloadProgressBar } from './DownloadProgressBar';
import { PackMetrics } from './PackMetrics';
import { StatusCard } from './StatusCard';

const FAILURE_MESSAGES: Record<PackFailureReason, string> = {
  network: 'The library could not be reached. Check your connection, then retry.',
  timeout: 'Nothing arrived for 30 seconds. Find a better signal, then retry.',
  interrupted: 'Topside closed before the download finished. Retry, and keep the app open.',
  invalid_pack:
    'What arrived was not the whole library. If this Wi-Fi has a sign-in page, sign in, then retry.',
  unsupported_format:
    'The library was made for another version of Topside. Update the app, then retry.',
  too_large: 'The file is too large to be the library. Retry later or on another network.',
  storage_full: 'There is not enough room on this phone. Free some space, then retry.',
  unreadable: 'The copy on this phone is damaged or out of date. Retry to download it again.',
};

export function PackStatusCard(): ReactElement {
  const { packSource } = useServices();
  const { state, failureReason, version } = useStore(useResearchStore().record);
  const isInstalled = version !== null;

  if (!isInstalled && !packSource.hasAddress()) {
    return (
      <StatusCard
        icon="cloud-offline"
        tone="neutral"
        title="No library in this version"
        message="This copy of Topside has no address to download the library from. Everything else in the app works without it."
      />
    );
  }
  if (state === 'downloading') {
    return (
      <StatusCard
        icon="cloud-download"
        title="Getting the library"
        message="You can use the rest of the app meanwhile."
        isAnnounced
      >
        <DownloadProgressBar />
      </StatusCard>
    );
  }
  if (failureReason) {
    const reassurance = isInstalled ? ' The library you already have still works.' : '';
    return (
      <StatusCard
        icon="cloud-offline"
        tone="warning"
        title={failureReason === 'unreadable' ? 'The library will not open' : 'The download failed'}
        message={FAILURE_MESSAGES[failureReason] + reassurance}
        isAnnounced
      />
    );
  }
  if (state === 'ready') {
    return (
      <StatusCard
        icon="checkmark-circle"
        tone="success"
        title="Ready offline"
        message="Your questions never leave this phone."
      >
        <PackMetrics />
      </StatusCard>
    );
  }
  return (
    <StatusCard
      icon="library"
      title="Take the research with you"
      message="Get answers in the words of published papers, each with its reference. Download a few megabytes once, and it works with no signal."
    />
  );
}
