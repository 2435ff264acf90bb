// A dive's figures, and its profile against the ceiling with any gas switches.
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartLegend } from '@/components/charts/ChartLegend';
import { ProfileChart } from '@/components/charts/ProfileChart';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardContainer } from '@/components/ui/CardContainer';
import { Metric } from '@/components/ui/Metric';
import { Notice } from '@/components/ui/Notice';
import { describeCeiling, NO_ANALYSIS_DESCRIPTIONS } from '@/src/decompression/describeResult';
import type { GradientFactors } from '@/src/decompression/gradientFactors';
import { summarizeCeiling } from '@/src/decompression/summarizeCeiling';
import { formatDepth } from '@/src/dives/depthUnit';
import { describeProfile, formatDiveDuration } from '@/src/dives/diveFormat';
import type { AnalyzedDive } from '@/src/dives/diveLog';
import { describeStartingGas } from '@/src/dives/gasMix';
import {
  describeAssumedProfile,
  formatGasSwitch,
  listGasSwitches,
  listProfilePoints,
} from '@/src/dives/profilePoints';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { usePalette } from '@/src/hooks/usePalette';
import { spacing } from '@/src/ui/tokens';

import { CEILING_TONES } from './ceilingTones';

interface ProfileCardProps extends AnalyzedDive {
  gradientFactors: GradientFactors;
}

export function ProfileCard({ dive, result, gradientFactors }: ProfileCardProps): ReactElement {
  const unit = useDepthUnit();
  const { chart, emergency } = usePalette();
  const points = useMemo(() => listProfilePoints(dive, result.ceilingSeries), [dive, result]);
  const gasSwitches = useMemo(() => listGasSwitches(dive), [dive]);
  const ceiling = useMemo(() => summarizeCeiling(points), [points]);
  const assumption = describeAssumedProfile(dive, unit);
  const finding = result.noAnalysisReason
    ? { title: 'Profile only', message: NO_ANALYSIS_DESCRIPTIONS[result.noAnalysisReason] }
    : describeCeiling(ceiling, dive, gradientFactors, unit);

  return (
    <CardContainer>
      <View style={styles.metrics}>
        <Metric label="Max depth" value={formatDepth(dive.maxDepthM, unit)} />
        <Metric label="Time" value={formatDiveDuration(dive.durationS)} />
        <Metric {...describeStartingGas(dive)} />
      </View>
      <ProfileChart
        points={points}
        gasSwitches={gasSwitches}
        summary={`${describeProfile(dive, unit)} ${finding.title}.`}
      />
      {ceiling.status !== 'no_ceiling' && (
        <ChartLegend
          entries={[
            { label: 'Depth', color: chart.profileLine, thickness: 3 },
            { label: 'Ceiling', color: chart.ceilingArea },
            {
              label: 'Above ceiling',
              color: chart.ceilingLine,
              thickness: 6,
              isHidden: ceiling.maxExcessM === 0,
            },
            {
              label: 'Beyond limit',
              color: emergency.text,
              thickness: 9,
              isHidden: ceiling.status !== 'beyond_model_limit',
            },
          ]}
        />
      )}
      {gasSwitches.map((gasSwitch, index) => (
        <View key={index} accessible style={styles.gasSwitch}>
          <Badge label={`Switch ${index + 1}`} tone="hotline" />
          <AppText variant="caption">{formatGasSwitch(gasSwitch, unit)}</AppText>
        </View>
      ))}
      {assumption !== null && (
        <AppText variant="caption" color="secondaryText">
          {assumption}
        </AppText>
      )}
      <Notice {...finding} tone={CEILING_TONES[ceiling.status]} />
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
  gasSwitch: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
