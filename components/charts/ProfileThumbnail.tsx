// The outline of a dive in a list, stretched to the size that `style` gives it.
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { THUMBNAIL_SIZE } from '@/src/dives/thumbnailPath';
import { usePalette } from '@/src/hooks/usePalette';

interface ProfileThumbnailProps {
  path: string;
  style: StyleProp<ViewStyle>;
}

// The margin keeps the stroke inside the view.
const VIEW_BOX = `-4 0 ${THUMBNAIL_SIZE + 8} ${THUMBNAIL_SIZE + 6}`;

export function ProfileThumbnail({ path, style }: ProfileThumbnailProps): ReactElement {
  const { chart } = usePalette();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
        <Path
          d={path}
          fill={chart.profileArea}
          stroke={chart.profileLine}
          strokeWidth={1.5}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
