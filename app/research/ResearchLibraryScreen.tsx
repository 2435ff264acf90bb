// The installed pack: its size, papers and licences, and the buttons that update or remove it.
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { DownloadButton } from '@/components/research/DownloadButton';
import { PackStatusCard } from '@/components/research/PackStatusCard';
import { PaperCard } from '@/components/research/PaperCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { useLibrary, useResearchStore } from '@/src/context/ResearchContext';
import { useServices } from '@/src/context/ServicesContext';
import { useStore } from '@/src/hooks/useStore';

export function ResearchLibraryScreen({
  navigation,
}: ScreenProps<'ResearchLibrary'>): ReactElement {
  const { packSource } = useServices();
  const store = useResearchStore();
  const library = useLibrary();
  const packState = useStore(store.record, (record) => record.state);
  const [removalState, setRemovalState] = useState<'idle' | 'confirming' | 'failed'>('idle');

  async function removePack(): Promise<void> {
    try {
      await store.removePack();
      navigation.goBack();
    } catch {
      setRemovalState('failed');
    }
  }

  const footer = (
    <>
      {removalState === 'failed' && (
        <Notice
          tone="emergency"
          message="The library could not be removed. Try again."
          isAnnounced
        />
      )}
      <ButtonRow>
        {library && (
          <ActionButton
            label="Remove"
            accessibilityLabel="Remove the library"
            appearance="outline"
            tone="emergency"
            onPress={() => setRemovalState('confirming')}
          />
        )}
        {packSource.hasAddress() && <DownloadButton />}
      </ButtonRow>
    </>
  );
  const sheet = removalState === 'confirming' && (
    <ConfirmSheet
      title="Remove the library?"
      message="You will need an internet connection to get it back. The first-aid cards stay on this phone."
      confirmLabel="Remove"
      cancelLabel="Keep it"
      onConfirm={removePack}
      onCancel={() => setRemovalState('idle')}
    />
  );

  return (
    <ScreenLayout
      eyebrow="Research"
      title="Papers and download"
      isScrollable={false}
      footer={footer}
      sheet={sheet}
    >
      {/* A new key scrolls back to the status card when an update starts or ends. */}
      <FlatList
        key={packState}
        {...screenListProps}
        data={library?.papers}
        keyExtractor={(paper) => paper.reference.id}
        ListHeaderComponent={<PackStatusCard />}
        renderItem={({ item }) => <PaperCard reference={item.reference} />}
      />
    </ScreenLayout>
  );
}
