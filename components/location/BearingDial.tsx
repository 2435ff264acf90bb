// A compass with the town at its centre and an arrow towards the phone's position.
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';

import { usePalette } from '@/src/hooks/usePalette';
import { typography } from '@/src/ui/tokens';

const DIAL_SIZE = 88;
const TICK_ANGLES_DEG = [45, 90, 135, 180, 225, 270, 315];
const MIN_WIDTH_FOR_DIAL = 360;

export function BearingDial({ bearingDeg }: { bearingDeg: number }): ReactElement | null {
  const { primary, secondaryText, surface } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const { fontFamily, fontSize } = typography.eyebrow;
  // The dial only repeats the text beside it, which needs the room when it is large.
  if (width / fontScale < MIN_WIDTH_FOR_DIAL) return null;

  return (
    <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-44 -44 88 88">
      <Circle r={43} fill={primary.tint} stroke={primary.border} />
      {TICK_ANGLES_DEG.map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-38}
          y2={-33}
          stroke={secondaryText}
          strokeWidth={1.5}
          strokeLinecap="round"
          transform={`rotate(${angleDeg})`}
        />
      ))}
      <Text
        y={-30}
        textAnchor="middle"
        fill={secondaryText}
        fontFamily={fontFamily}
        fontSize={fontSize}
      >
        N
      </Text>
      <Path
        d="M0 -28 L8 -13 H2 V0 H-2 V-13 H-8 Z"
        fill={primary.text}
        transform={`rotate(${bearingDeg})`}
      />
      <Circle r={4.5} fill={surface} stroke={primary.text} strokeWidth={3} />
    </Svg>
  );
}
