// One day in the log: its date, totals, note and the outlines of its dives on a common depth scale.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileThumbnail } from '@/components/charts/ProfileThumbnail';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { findMaxDepthM } from '@/src/dives/dive';
import { formatDaySummary, formatDiveDate } from '@/src/dives/diveFormat';
import type { DiveDay } from '@/src/dives/diveLog';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { spacing } from '@/src/ui/tokens';

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_HEIGHT = 36;

export const DayRow = memo(function DayRow({ day }: { day: DiveDay }): ReactElement {
  const navigation = useNavigation();
  const { card } = useCardStyles();
  const unit = useDepthUnit();
  const isLargeText = useIsLargeText();
  const shownDives = day.dives.slice(0, MAX_THUMBNAIL_COUNT);
  const deepestM = Math.max(1, findMaxDepthM(shownDives));
  const date = formatDiveDate(day.date);
  const summary = formatDaySummary(day.dives, unit);
  return (
    <PressTarget
      accessibilityLabel={`${date}, ${summary}`}
      accessibilityHint={day.note ?? undefined}
      onPress={() => navigation.navigate('DiveDay', { dayId: day.id })}
      style={[card, styles.card]}
    >
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{date}</AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </View>
        {!isLargeText && (
          <View style={styles.thumbnails}>
            {shownDives.map(({ id, thumbnailPath, maxDepthM }) => (
              <ProfileThumbnail
                key={id}
                path={thumbnailPath}
                style={[styles.thumbnail, { height: (THUMBNAIL_HEIGHT * maxDepthM) / deepestM }]}
              />
            ))}
          </View>
        )}
        <Icon name="chevron-forward" color="secondaryText" />
      </View>
      {day.note !== null && (
        <AppText variant="caption" numberOfLines={1}>
          {day.note}
        </AppText>
      )}
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingRight: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  thumbnails: { width: '30%', flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xxs },
  thumbnail: { flex: 1, maxWidth: 48 },
});
