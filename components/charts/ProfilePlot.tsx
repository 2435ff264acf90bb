// Draws a profile against its ceiling, with axes and numbered gas switches.
import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { positionGasMarkers, type ProfileGeometry } from '@/src/dives/profileGeometry';
import { listProfileLayers } from '@/src/dives/profileLayers';
import type { GasSwitch } from '@/src/dives/profilePoints';
import { usePalette } from '@/src/hooks/usePalette';

import { BASELINE_OFFSET, ChartText } from './ChartText';

interface ProfilePlotProps {
  geometry: ProfileGeometry;
  gasSwitches?: GasSwitch[];
}

// Memoised, so that moving the cursor does not redraw the paths.
export const ProfilePlot = memo(function ProfilePlot({
  geometry,
  gasSwitches = [],
}: ProfilePlotProps): ReactElement {
  const palette = usePalette();
  const { width, height, plot, ceilingLabel } = geometry;
  return (
    <Svg width={width} height={height}>
      {listProfileLayers(geometry, palette).map(({ name, path, paint }) => (
        <Path key={name} d={path} strokeLinecap="round" strokeLinejoin="round" {...paint} />
      ))}
      {geometry.depthTicks.map(({ position, label }) => (
        <ChartText key={label} x={plot.left - 6} y={position + BASELINE_OFFSET} textAnchor="end">
          {label}
        </ChartText>
      ))}
      {geometry.timeTicks.map(({ position, label, anchor }) => (
        <ChartText key={label} x={position} y={height - BASELINE_OFFSET} textAnchor={anchor}>
          {label}
        </ChartText>
      ))}
      {ceilingLabel && (
        <ChartText {...ceilingLabel} textAnchor="middle" fill={palette.warning.text}>
          Ceiling
        </ChartText>
      )}
      {positionGasMarkers(gasSwitches, geometry).map(({ number, x, y }) => (
        <G key={number} transform={`translate(${x}, ${y})`}>
          <Circle r={9} fill={palette.hotline.fill} stroke={palette.surface} strokeWidth={1.5} />
          <ChartText y={BASELINE_OFFSET} textAnchor="middle" fill={palette.onFill}>
            {number}
          </ChartText>
        </G>
      ))}
    </Svg>
  );
});
