// One dive of a day: its figures, a small plot and the outcome of its analysis.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfilePlot } from '@/components/charts/ProfilePlot';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useCardStyles } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { PressTarget } from '@/components/ui/PressTarget';
import { CEILING_TITLES, formatSurfaceGf } from '@/src/decompression/describeResult';
import { summarizeCeiling } from '@/src/decompression/summarizeCeiling';
import { formatDiveSource, formatDiveSummary, formatDiveTime } from '@/src/dives/diveFormat';
import type { AnalyzedDive } from '@/src/dives/diveLog';
import { createProfileGeometry } from '@/src/dives/profileGeometry';
import { listProfilePoints } from '@/src/dives/profilePoints';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { spacing, type Tone } from '@/src/ui/tokens';

import { CEILING_TONES } from './ceilingTones';

interface DiveCardProps extends AnalyzedDive {
  diveNumber: number;
  dayMaxDepthM: number;
}

const PLOT_HEIGHT = 116;

export function DiveCard({ dive, result, diveNumber, dayMaxDepthM }: DiveCardProps): ReactElement {
  const navigation = useNavigation();
  const { card } = useCardStyles();
  const unit = useDepthUnit();
  const { width, onLayout } = useChartWidth();
  const geometry = useMemo(
    () =>
      createProfileGeometry(listProfilePoints(dive, result.ceilingSeries), {
        width,
        height: PLOT_HEIGHT,
        unit,
        minAxisDepthM: dayMaxDepthM,
      }),
    [dive, result, width, unit, dayMaxDepthM],
  );
  const badges = useMemo(() => listBadges({ dive, result }), [dive, result]);
  const times = `${formatDiveTime(dive.startAt)} to ${formatDiveTime(dive.surfacedAt)}`;
  const summary = formatDiveSummary(dive, unit);

  return (
    <PressTarget
      accessibilityLabel={[
        `Dive ${diveNumber}`,
        times,
        summary,
        ...badges.map(({ label }) => label),
      ].join(', ')}
      onPress={() => navigation.navigate('DiveDetail', { diveId: dive.id })}
      style={[card, styles.card]}
    >
      <View style={styles.header}>
        <IconTile icon={diveNumber} />
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{times}</AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="secondaryText" />
      </View>
      <View onLayout={onLayout} style={styles.plot}>
        <ProfilePlot geometry={geometry} />
      </View>
      <View style={styles.badges}>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </PressTarget>
  );
}

function listBadges({ dive, result }: AnalyzedDive): { label: string; tone: Tone }[] {
  if (result.noAnalysisReason) return [{ label: 'Profile only', tone: 'neutral' }];
  const { status } = summarizeCeiling(result.ceilingSeries);
  const badges: ReturnType<typeof listBadges> = [
    { label: CEILING_TITLES[status], tone: CEILING_TONES[status] },
    { label: `Tissues ${formatSurfaceGf(result.surfaceGf)}`, tone: 'neutral' },
  ];
  if (result.isLoadingIncomplete) badges.push({ label: 'Loading incomplete', tone: 'warning' });
  if (dive.source === 'manual') badges.push({ label: formatDiveSource(dive), tone: 'neutral' });
  return badges;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  plot: { pointerEvents: 'none' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
