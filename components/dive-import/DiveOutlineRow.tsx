// A parsed dive inside a card: the outline of its profile, a title and its figures.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileThumbnail } from '@/components/charts/ProfileThumbnail';
import { AppText } from '@/components/ui/AppText';
import type { Dive } from '@/src/dives/dive';
import { formatDiveSummary } from '@/src/dives/diveFormat';
import { createThumbnailPath } from '@/src/dives/thumbnailPath';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { spacing } from '@/src/ui/tokens';

export function DiveOutlineRow({ dive, title }: { dive: Dive; title: string }): ReactElement {
  const depthUnit = useDepthUnit();
  return (
    <View accessible style={styles.row}>
      <ProfileThumbnail path={createThumbnailPath(dive)} style={styles.outline} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatDiveSummary(dive, depthUnit)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  outline: { width: 44, height: 34 },
  labels: { flex: 1, gap: spacing.xxs },
});
