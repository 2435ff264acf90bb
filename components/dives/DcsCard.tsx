// The population DCS figure, or the reasons why a dive has none.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useOpenIncident } from '@/src/context/IncidentContext';
import type { DcsEstimate } from '@/src/decompression/dcsModel';
import {
  DCS_POPULATION_CAPTION,
  describeOutOfRangeReason,
  formatDcsFigure,
  isExcessiveExposure,
} from '@/src/decompression/describeResult';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { spacing } from '@/src/ui/tokens';

export function DcsCard({ estimate }: { estimate: DcsEstimate }): ReactElement {
  const navigation = useNavigation();
  const unit = useDepthUnit();
  const openIncident = useOpenIncident();
  const { dcsProb, outOfRangeReasons } = estimate;

  return (
    <CardContainer style={styles.card}>
      {openIncident && openIncident.diverInvolved !== false && (
        <Notice
          tone="emergency"
          title="Symptoms matter more than this number"
          message="It cannot rule out decompression sickness. Call the dive hotline."
        />
      )}
      <AppText role="heading" variant="bodyStrong">
        DCS in similar dives
      </AppText>
      <AppText variant="title">
        {dcsProb === null ? 'outside model range' : formatDcsFigure(dcsProb)}
      </AppText>
      {dcsProb === null && (
        <Notice
          tone={isExcessiveExposure(outOfRangeReasons) ? 'warning' : 'neutral'}
          message={outOfRangeReasons
            .map((reason) => describeOutOfRangeReason(reason, unit))
            .join(' ')}
        />
      )}
      <AppText variant="caption" color="secondaryText">
        {DCS_POPULATION_CAPTION}
      </AppText>
      <TextLink
        label="About this figure"
        icon="information-circle-outline"
        onPress={() => navigation.navigate('DcsAbout')}
      />
    </CardContainer>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
