// How much of the pack has arrived. Only this component re-renders on progress.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useResearchStore } from '@/src/context/ResearchContext';
import { useStore } from '@/src/hooks/useStore';
import { formatMegabytes } from '@/src/research/formatMegabytes';
import type { DownloadProgress } from '@/src/services/PackSource';
import { spacing } from '@/src/ui/tokens';

export function DownloadProgressBar(): ReactElement {
  const progress = useStore(useResearchStore().progress);
  const fraction = progress?.totalBytes ? progress.receivedBytes / progress.totalBytes : 0;
  const isSizeUnknown = progress?.totalBytes === null;
  return (
    <View style={styles.container}>
      {!isSizeUnknown && <ProgressBar accessibilityLabel="Download progress" fraction={fraction} />}
      <AppText variant="label" isTabular>
        {formatProgress(progress)}
      </AppText>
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

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
