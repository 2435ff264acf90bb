// One day in the log: its date, totals and the outlines of its dives on a common depth scale.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileThumbnail } from '@/components/charts/ProfileThumbnail';
import { Icon } from '@/components/ui/Icon';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { formatDaySummary, formatDiveDate } from '@/src/dives/diveFormat';
import type { DiveDay } from '@/src/dives/diveLog';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { spacing } from '@/src/ui/tokens';

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_HEIGHT = 36;

export const DayRow = memo(function DayRow({ day }: { day: DiveDay }): ReactElement {
  const navigation = useNavigation();
  const unit = useDepthUnit();
  const isLargeText = useIsLargeText();
  const shownDives = day.dives.slice(0, MAX_THUMBNAIL_COUNT);
  const deepestM = Math.max(1, ...shownDives.map(({ maxDepthM }) => maxDepthM));
  return (
    <NavigationRow
      title={formatDiveDate(day.date)}
      subtitle={formatDaySummary(day.dives, unit)}
      onPress={() => navigation.navigate('DiveDay', { dayId: day.id })}
      style={styles.row}
      accessory={
        isLargeText ? undefined : (
          <>
            <View style={styles.thumbnails}>
              {shownDives.map(({ id, thumbnailPath, maxDepthM }) => (
                <ProfileThumbnail
                  key={id}
                  path={thumbnailPath}
                  style={[styles.thumbnail, { height: (THUMBNAIL_HEIGHT * maxDepthM) / deepestM }]}
                />
              ))}
            </View>
            <Icon name="chevron-forward" color="secondaryText" />
          </>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.lg, paddingLeft: spacing.lg },
  thumbnails: { width: '30%', flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xxs },
  thumbnail: { flex: 1, maxWidth: 48 },
});
