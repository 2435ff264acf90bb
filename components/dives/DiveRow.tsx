// One dive in a list: its outline, start time and figures.
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileThumbnail } from '@/components/charts/ProfileThumbnail';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/CardContainer';
import { PressTarget } from '@/components/ui/PressTarget';
import { formatDiveDateTime, formatDiveSummary } from '@/src/dives/diveFormat';
import type { DiveSummary } from '@/src/dives/diveLog';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { spacing } from '@/src/ui/tokens';

interface DiveRowProps extends Pick<
  ComponentProps<typeof PressTarget>,
  'role' | 'aria-checked' | 'disabled' | 'onPress'
> {
  dive: DiveSummary;
  footnote: string;
  accessory: ReactNode;
}

export function DiveRow({ dive, footnote, accessory, ...pressProps }: DiveRowProps): ReactElement {
  const { card } = useCardStyles();
  const title = formatDiveDateTime(dive.startAt);
  const summary = formatDiveSummary(dive, useDepthUnit());
  return (
    <PressTarget
      {...pressProps}
      accessibilityLabel={`${title}, ${summary}, ${footnote}`}
      style={[card, styles.row]}
    >
      <ProfileThumbnail path={dive.thumbnailPath} style={styles.thumbnail} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{summary}</AppText>
        <AppText variant="small" color="secondaryText">
          {footnote}
        </AppText>
      </View>
      {accessory}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: 48, height: 36 },
  labels: { flex: 1, gap: spacing.xxs },
});
