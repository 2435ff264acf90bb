// The cards of the location readout. Large-text mode keeps only what is read out first.
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardContainer } from '@/components/ui/CardContainer';
import { ChipRow } from '@/components/ui/ChoiceChip';
import { useNow } from '@/src/hooks/useNow';
import { describePosition } from '@/src/location/describePosition';
import { formatDecimalDegrees, formatDegreesAndMinutes } from '@/src/location/formatCoordinates';
import {
  formatAccuracy,
  formatFixAge,
  isApproximate,
  type PositionFix,
} from '@/src/location/positionFix';
import { spacing, typography } from '@/src/ui/tokens';

import { BearingDial } from './BearingDial';

interface ReadoutProps {
  fix: PositionFix;
  isLarge: boolean;
}

// The width of "179° 59.999′ W" in font sizes, and of the margins on both sides of it in points.
const COORDINATE_WIDTH_EM = 7.8;
const HORIZONTAL_MARGIN = 4 * spacing.lg;

export function PositionReadout({ fix, isLarge }: ReadoutProps): ReactElement {
  const { headline, isNearTown, town, settlement } = useMemo(() => describePosition(fix), [fix]);
  return (
    <>
      <CoordinatesCard fix={fix} isLarge={isLarge} />
      <ReadoutCard title="Nearest town">
        <View style={styles.townRow}>
          <View style={styles.townLines}>
            <AppText variant={isLarge ? 'display' : 'instruction'}>{headline}</AppText>
            {isNearTown && (
              <AppText variant={isLarge ? 'title' : 'bodyLarge'}>{town.kmText}</AppText>
            )}
            {!isLarge && <AppText color="secondaryText">{town.nauticalText}</AppText>}
          </View>
          {!isLarge && town.distanceKm >= 1 && <BearingDial bearingDeg={town.bearingDeg} />}
        </View>
      </ReadoutCard>
      {settlement && (
        <ReadoutCard title="Nearer, smaller place">
          <AppText variant={isLarge ? 'display' : 'heading'}>{settlement.kmText}</AppText>
          {!isLarge && <AppText color="secondaryText">{settlement.nauticalText}</AppText>}
        </ReadoutCard>
      )}
      {!isLarge && (
        <ReadoutCard title="Decimal degrees">
          <AppText selectable variant="heading">
            {formatDecimalDegrees(fix)}
          </AppText>
        </ReadoutCard>
      )}
    </>
  );
}

export function TypedLocationCard({
  text,
  isLarge,
}: {
  text: string;
  isLarge: boolean;
}): ReactElement {
  return (
    <ReadoutCard title="You typed">
      <AppText variant={isLarge ? 'display' : 'instruction'}>{text}</AppText>
    </ReadoutCard>
  );
}

function CoordinatesCard({ fix, isLarge }: ReadoutProps): ReactElement {
  const age = formatFixAge(fix, useNow().epochMs);
  const { width, fontScale } = useWindowDimensions();
  // A hemisphere letter that wraps onto its own line is easily left out when reading aloud.
  const fontSize = Math.min(
    typography[isLarge ? 'display' : 'title'].fontSize * fontScale,
    (width - HORIZONTAL_MARGIN) / COORDINATE_WIDTH_EM,
  );
  return (
    <ReadoutCard title={age ? 'Last known position' : 'Position'}>
      <View>
        {formatDegreesAndMinutes(fix).map((coordinate) => (
          <AppText
            key={coordinate}
            variant="title"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          >
            {coordinate}
          </AppText>
        ))}
      </View>
      <ChipRow>
        <Badge
          label={age ?? 'Up to date'}
          icon={age ? 'time' : 'checkmark-circle'}
          tone={age ? 'warning' : 'success'}
        />
        {fix.accuracyM !== null && (
          <Badge
            label={`Within ${formatAccuracy(fix.accuracyM)}`}
            icon="locate"
            tone={isApproximate(fix) ? 'warning' : 'neutral'}
          />
        )}
      </ChipRow>
    </ReadoutCard>
  );
}

function ReadoutCard({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <CardContainer style={styles.card}>
      <AppText role="heading" variant="eyebrow" color="secondaryText">
        {title}
      </AppText>
      {children}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  townRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  townLines: { flexGrow: 1, flexBasis: 150, gap: spacing.xs },
});
