// A decorative picture of a dive passing from a file or a dive computer to the phone.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { usePalette } from '@/src/hooks/usePalette';
import { radius } from '@/src/ui/tokens';

const WIDTH = 326;
const HEIGHT = 124;

export function TransferPicture({ source }: { source: 'file' | 'computer' }): ReactElement | null {
  const { primary } = usePalette();
  // On a short screen the picture would push the instructions out of view.
  if (useIsShortScreen()) return null;

  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: primary.tint }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {source === 'file' ? <FileShape /> : <ComputerShape />}
          {[146, 159, 172].map((centreX) => (
            <Circle key={centreX} cx={centreX} cy={62} r={3} fill={primary.text} />
          ))}
          <Path d="M182 53l9 9-9 9" stroke={primary.text} strokeWidth={4} />
          <PhoneShape />
        </G>
      </Svg>
    </View>
  );
}

function FileShape(): ReactElement {
  const { surface, hotline, chart } = usePalette();
  return (
    <G stroke={hotline.text} strokeWidth={4}>
      <Path
        d="M66 22h34l20 20v52a8 8 0 0 1-8 8H66a8 8 0 0 1-8-8V30a8 8 0 0 1 8-8z"
        fill={surface}
      />
      <Path d="M99 23v20h20" />
      <Path d="M72 58h34M72 71h34M72 84h20" stroke={chart.nitrogen} />
    </G>
  );
}

function ComputerShape(): ReactElement {
  const { hotline, primary, chart, onFill } = usePalette();
  return (
    <G>
      <Rect x={58} y={12} width={44} height={100} rx={9} fill={chart.nitrogen} />
      <Rect x={30} y={54} width={100} height={16} rx={4} fill={hotline.text} />
      <Rect
        x={37}
        y={32}
        width={86}
        height={60}
        rx={13}
        fill={primary.fill}
        stroke={hotline.text}
        strokeWidth={4}
      />
      <Path d="M70 53l19 17-9 9V45l9 9-19 17" stroke={onFill} strokeWidth={3.5} />
    </G>
  );
}

function PhoneShape(): ReactElement {
  const { surface, hotline, chart } = usePalette();
  return (
    <G>
      <Rect
        x={212}
        y={13}
        width={60}
        height={98}
        rx={12}
        fill={surface}
        stroke={hotline.text}
        strokeWidth={4}
      />
      <Path
        d="M221 36l5 35 9-2 5-12 9-2 3-10h8l3-9"
        fill={chart.profileArea}
        stroke={chart.profileLine}
        strokeWidth={3}
      />
      <Path d="M223 86h38M223 96h22" stroke={chart.nitrogen} strokeWidth={4} />
      <Path d="M235 22h14" stroke={hotline.text} strokeWidth={3} />
    </G>
  );
}

const styles = StyleSheet.create({
  panel: { width: '100%', aspectRatio: WIDTH / HEIGHT, borderRadius: radius.icon },
});
