// The 16 compartments at surfacing, with the values of the one that is touched.
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ChartLegend } from '@/components/charts/ChartLegend';
import { CompartmentChart } from '@/components/charts/CompartmentChart';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardContainer } from '@/components/ui/CardContainer';
import type { AnalyzedDiveResult } from '@/src/decompression/analyzeDiveSequence';
import { formatSurfaceGf } from '@/src/decompression/describeResult';
import {
  createCompartmentGeometry,
  describeCompartment,
  hasVisibleHelium,
} from '@/src/dives/compartmentGeometry';
import { createThemedStyles, usePalette } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

interface TissueCardProps {
  result: AnalyzedDiveResult;
  gfHigh: number;
}

export function TissueCard({ result, gfHigh }: TissueCardProps): ReactElement {
  const styles = useStyles();
  const { chart, text } = usePalette();
  const geometry = useMemo(
    () => createCompartmentGeometry(result.tissuesAtStart, result.tissuesAtSurface),
    [result],
  );
  const leadingIndex = result.leadingCompartment - 1;
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex = touchedIndex ?? leadingIndex;
  const readout = describeCompartment(geometry.bars[selectedIndex], selectedIndex);
  const highestGf = formatSurfaceGf(result.surfaceGf);

  return (
    <CardContainer>
      <View
        accessible
        role="heading"
        accessibilityLabel={`Tissues at surfacing. Compartment ${result.leadingCompartment} of 16 leads, at ${highestGf} of the model’s limit.`}
        style={styles.titleRow}
      >
        <AppText variant="bodyStrong">Tissues at surfacing</AppText>
        <Badge
          label={`Highest ${highestGf}`}
          tone={result.surfaceGf > 1 ? 'emergency' : 'primary'}
        />
      </View>
      <CompartmentChart
        geometry={geometry}
        gfHigh={gfHigh}
        leadingIndex={leadingIndex}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
      />
      <ChartLegend
        entries={[
          { label: 'Nitrogen', color: chart.nitrogen },
          { label: 'Helium', color: chart.helium, isHidden: !geometry.bars.some(hasVisibleHelium) },
          { label: 'Leading', color: chart.leading },
          { label: 'Starting load', color: text, thickness: 2 },
        ]}
      />
      <View style={styles.readout}>
        <AppText variant="label" isTabular>
          {readout.title}
        </AppText>
        <View style={styles.values}>
          {readout.values.map(([label, value]) => (
            <View key={label} accessible>
              <AppText variant="small" color="secondaryText">
                {label}
              </AppText>
              <AppText variant="label" isTabular>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </CardContainer>
  );
}

const useStyles = createThemedStyles((palette) => ({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  readout: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.icon,
    backgroundColor: palette.neutral.tint,
  },
}));
