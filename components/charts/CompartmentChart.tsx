// Sixteen bars of inert gas at surfacing, against surface pressure, the chosen GF and the limit.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import {
  type CompartmentBar,
  type CompartmentGeometry,
  describeCompartment,
} from '@/src/dives/compartmentGeometry';
import { usePalette } from '@/src/hooks/usePalette';

import { BASELINE_OFFSET, ChartText } from './ChartText';
import { ScrubArea } from './ScrubArea';
import { useChartWidth } from './useChartWidth';

interface CompartmentChartProps {
  geometry: CompartmentGeometry;
  /** Percentage. */
  gfHigh: number;
  leadingIndex: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const PLOT_HEIGHT = 150;
const AXIS_HEIGHT = 27;
const LABEL_COLUMN_WIDTH = 52;
const LABEL_HEIGHT = 13;
const BAR_GAP = 3;

function convertHeightToY(height: number): number {
  return PLOT_HEIGHT * (1 - height);
}

export function CompartmentChart({
  geometry,
  gfHigh,
  leadingIndex,
  selectedIndex,
  onSelect,
}: CompartmentChartProps): ReactElement {
  const palette = usePalette();
  const { width, onLayout } = useChartWidth();
  const { bars } = geometry;
  const plotWidth = width - LABEL_COLUMN_WIDTH;
  const columnWidth = plotWidth / bars.length;
  const axisY = PLOT_HEIGHT + AXIS_HEIGHT - BASELINE_OFFSET;

  function selectColumn({ x }: { x: number }): void {
    onSelect(Math.min(Math.max(Math.floor(x / columnWidth), 0), bars.length - 1));
  }

  return (
    <ScrubArea gestureTestId="compartment-scrub" onScrub={selectColumn} onLayout={onLayout}>
      <Svg width={width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
        <Path
          d={`M${(selectedIndex + 0.5) * columnWidth},${PLOT_HEIGHT + 2} l5,7 h-10 z`}
          fill={palette.text}
        />
        {bars.map((bar, index) => (
          <Bar
            key={index}
            bar={bar}
            x={index * columnWidth + BAR_GAP / 2}
            width={columnWidth - BAR_GAP}
            isLeading={index === leadingIndex}
          />
        ))}
        <ReferenceLines geometry={geometry} gfHigh={gfHigh} plotWidth={plotWidth} />
        <ChartText y={axisY}>1 Fast</ChartText>
        <ChartText x={plotWidth} y={axisY} textAnchor="end">
          Slow 16
        </ChartText>
      </Svg>
      {/* Screen readers cannot focus SVG shapes, so each bar has a view over it. */}
      <View style={styles.overlay}>
        {bars.map((bar, index) => (
          <View
            key={index}
            accessible
            accessibilityLabel={formatSpokenLabel(bar, index)}
            style={{ width: columnWidth }}
          />
        ))}
      </View>
    </ScrubArea>
  );
}

function formatSpokenLabel(bar: CompartmentBar, index: number): string {
  const { title, values } = describeCompartment(bar, index);
  return [title, ...values.map(([label, value]) => `${label}: ${value}`)].join('. ');
}

interface BarProps {
  bar: CompartmentBar;
  x: number;
  width: number;
  isLeading: boolean;
}

function Bar({ bar, x, width, isLeading }: BarProps): ReactElement {
  const { chart, text, surface } = usePalette();
  const topY = convertHeightToY(bar.nitrogenHeight + bar.heliumHeight);
  const nitrogenY = convertHeightToY(bar.nitrogenHeight);
  const startY = convertHeightToY(bar.startHeight);
  const isStartOnDarkFill = isLeading && startY > nitrogenY;
  return (
    <G>
      <Rect
        x={x}
        y={nitrogenY}
        width={width}
        height={PLOT_HEIGHT - nitrogenY}
        rx={3}
        fill={isLeading ? chart.leading : chart.nitrogen}
      />
      {bar.heliumHeight > 0 && (
        <Rect x={x} y={topY} width={width} height={nitrogenY - topY} rx={3} fill={chart.helium} />
      )}
      <Rect
        x={x}
        y={startY - 1}
        width={width}
        height={2}
        fill={isStartOnDarkFill ? surface : text}
      />
    </G>
  );
}

type ReferenceLinesProps = Pick<CompartmentChartProps, 'geometry' | 'gfHigh'> & {
  plotWidth: number;
};

function ReferenceLines({ geometry, gfHigh, plotWidth }: ReferenceLinesProps): ReactElement {
  const palette = usePalette();
  const [limitY, gfY, surfaceY] = [1, gfHigh / 100, 0].map((gf) =>
    convertHeightToY(geometry.calculateGfHeight(gf)),
  );
  const hasGfLine = gfHigh < 100;
  // The GF label moves down, and then the surface label, when their lines are too close.
  const gfLabelY = hasGfLine ? Math.max(gfY, limitY + LABEL_HEIGHT) : limitY;
  const lines = [
    { label: 'Limit', color: palette.emergency.text, y: limitY, labelY: limitY },
    {
      label: 'Surface',
      color: palette.secondaryText,
      y: surfaceY,
      labelY: Math.max(surfaceY, gfLabelY + LABEL_HEIGHT),
    },
  ];
  if (hasGfLine)
    lines.push({ label: `GF ${gfHigh}`, color: palette.warning.text, y: gfY, labelY: gfLabelY });

  return (
    <G>
      {lines.map(({ label, color, y, labelY }) => (
        <G key={label}>
          <Line x1={0} x2={plotWidth} y1={y} y2={y} stroke={color} strokeDasharray="4 3" />
          <ChartText x={plotWidth + 5} y={labelY + BASELINE_OFFSET} fill={color}>
            {label}
          </ChartText>
        </G>
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, flexDirection: 'row' },
});
