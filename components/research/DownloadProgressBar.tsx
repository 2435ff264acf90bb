// How much of the pack has arrived, and Cancel. Only this component re-renders on progress.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextLink } from '@/components/ui/TextLink';
import { useResearchStore } from '@/src/context/ResearchContext';
import { useStore } from '@/src/hooks/useStore';
import { formatMegabytes } from '@/src/research/formatMegabytes';
import type { DownloadProgress } from '@/src/services/PackSource';
import { spacing } from '@/src/ui/tokens';

export function DownloadProgressBar(): ReactElement {
  const store = useResearchStore();
  const progress = useStore(store.progress);
  const fraction = progress?.totalBytes ? progress.receivedBytes / progress.totalBytes : 0;
  const isSizeUnknown = progress?.totalBytes === null;
  return (
    <View style={styles.container}>
      {!isSizeUnknown && <ProgressBar accessibilityLabel="Download progress" fraction={fraction} />}
      <View style={styles.row}>
        <AppText variant="label" isTabular>
          {formatProgress(progress)}
        </AppText>
        <TextLink
          label="Cancel"
          accessibilityLabel="Cancel the download"
          icon="close"
          onPress={() => store.cancelDownload()}
        />
      </View>
    </View>
  );
}

function formatProgress(progress: DownloadProgress | null): string {
  if (!progress) return 'Connecting';
  const receivedSize = formatMegabytes(progress.receivedBytes);
  return progress.totalBytes === null
    ? `${receivedSize} so far`
    : `${receivedSize} of ${formatMegabytes(progress.totalBytes)}`;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
