// The ring of ticks round the counter, filled clockwise from the top.
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/src/hooks/usePalette';

interface TickRingProps {
  diameter: number;
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

const TICK_COUNT = 30;
const TICK_WIDTH = 6;
const TICK_LENGTH = 10;

function buildTickPath(diameter: number, tickIndex: number): string {
  const centre = diameter / 2;
  const outerRadius = centre - TICK_WIDTH / 2;
  const angle = (2 * Math.PI * tickIndex) / TICK_COUNT;
  const unitX = Math.sin(angle);
  const unitY = -Math.cos(angle);
  const formatPoint = (pointRadius: number): string =>
    `${(centre + unitX * pointRadius).toFixed(1)} ${(centre + unitY * pointRadius).toFixed(1)}`;
  return `M${formatPoint(outerRadius)}L${formatPoint(outerRadius - TICK_LENGTH)}`;
}

export function TickRing({ diameter, fraction, color }: TickRingProps): ReactElement {
  const palette = usePalette();
  const tickPaths = Array.from({ length: TICK_COUNT }, (_tick, tickIndex) =>
    buildTickPath(diameter, tickIndex),
  );
  const filledCount = Math.round(fraction * TICK_COUNT);
  const strokeProps = { strokeWidth: TICK_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={diameter} height={diameter}>
      <Path
        d={tickPaths.slice(filledCount).join('')}
        stroke={palette.controlBorder}
        {...strokeProps}
      />
      <Path d={tickPaths.slice(0, filledCount).join('')} stroke={color} {...strokeProps} />
    </Svg>
  );
}
