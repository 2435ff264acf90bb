// The profile plot with a cursor that reads out time, depth and ceiling.
import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { CeilingPoint } from '@/src/decompression/simulateProfile';
import { createProfileGeometry } from '@/src/dives/profileGeometry';
import { findNearestPoint, formatProfilePoint, type GasSwitch } from '@/src/dives/profilePoints';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

import { ProfilePlot } from './ProfilePlot';
import { ScrubArea } from './ScrubArea';
import { useChartWidth } from './useChartWidth';

interface ProfileChartProps {
  points: CeilingPoint[];
  gasSwitches: GasSwitch[];
  /** What a screen reader says in place of the chart. */
  summary: string;
}

const CHART_HEIGHT = 200;
const SCREEN_READER_STEP_COUNT = 20;

export function ProfileChart({ points, gasSwitches, summary }: ProfileChartProps): ReactElement {
  const styles = useStyles();
  const unit = useDepthUnit();
  const { width, onLayout } = useChartWidth();
  const [cursorX, setCursorX] = useState<number | null>(null);
  const geometry = useMemo(
    () => createProfileGeometry(points, { width, height: CHART_HEIGHT, unit }),
    [points, width, unit],
  );
  const { plot, timeScale, depthScale } = geometry;
  const point = cursorX === null ? null : findNearestPoint(points, timeScale.invert(cursorX));
  const readout = point ? formatProfilePoint(point, unit) : undefined;
  const pointX = point ? timeScale(point.tS) : width / 2;

  function moveCursor({ x }: { x: number }): void {
    setCursorX(Math.min(Math.max(x, plot.left), plot.right));
  }

  function stepCursor({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const stepWidth = (plot.right - plot.left) / SCREEN_READER_STEP_COUNT;
    moveCursor({
      x: (cursorX ?? plot.left) + (actionName === 'increment' ? stepWidth : -stepWidth),
    });
  }

  return (
    <ScrubArea
      gestureTestId="profile-scrub"
      onScrub={moveCursor}
      onLayout={onLayout}
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={summary}
      aria-valuetext={readout}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={stepCursor}
    >
      {/* The readout is above the plot, where no finger covers it, and follows the cursor. */}
      <View style={styles.readoutRow}>
        <View style={{ flexGrow: pointX }} />
        <View style={[styles.readout, point && styles.activeReadout]}>
          <AppText
            variant="small"
            color="secondaryText"
            isTabular
            isCentered
            style={point && styles.activeText}
          >
            {readout ?? 'Touch the chart to read it'}
          </AppText>
        </View>
        <View style={{ flexGrow: width - pointX }} />
      </View>
      <View>
        <ProfilePlot geometry={geometry} gasSwitches={gasSwitches} />
        {point && (
          <View style={[styles.cursor, { left: pointX, height: plot.bottom }]}>
            <View style={[styles.cursorDot, { top: depthScale(point.depthM) }]} />
          </View>
        )}
      </View>
    </ScrubArea>
  );
}

const DOT_SIZE = 12;

const useStyles = createThemedStyles((palette) => ({
  readoutRow: { flexDirection: 'row' },
  readout: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
  },
  activeReadout: { backgroundColor: palette.text },
  activeText: { color: palette.surface },
  cursor: { position: 'absolute', width: 1, alignItems: 'center', backgroundColor: palette.text },
  cursorDot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.text,
    backgroundColor: palette.surface,
  },
}));
