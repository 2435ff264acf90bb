// The installed pack's paper count, size, download date and version.
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Metric } from '@/components/ui/Metric';
import { useLibrary, useResearchStore } from '@/src/context/ResearchContext';
import { useStore } from '@/src/hooks/useStore';
import { formatMegabytes } from '@/src/research/formatMegabytes';
import { spacing } from '@/src/ui/tokens';

export function PackMetrics(): ReactElement {
  const library = useLibrary();
  const { byteCount, downloadedAtMs, version } = useStore(useResearchStore().record);
  return (
    <>
      <View style={styles.row}>
        {library && <Metric label="Papers" value={String(library.papers.length)} />}
        {byteCount !== null && <Metric label="Size" value={formatMegabytes(byteCount)} />}
        {downloadedAtMs !== null && (
          <Metric label="Downloaded" value={format(downloadedAtMs, 'd MMM yyyy')} />
        )}
      </View>
      <AppText variant="small" color="secondaryText">
        Version {version}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.md },
});
