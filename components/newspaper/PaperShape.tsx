import type { PathElement } from '@inkfold/core/typesetting/Page';
import type { Palette } from '@inkfold/core/typesetting/paperStyles';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getRectStyle } from './getRectStyle';

export function PaperShape({ shape, palette }: { shape: PathElement; palette: Palette }) {
  // Android clips an SVG to its bounds, and a stroke extends beyond the path's.
  const padding = shape.strokeWidth * shape.scale;
  const width = shape.width + 2 * padding;
  const height = shape.height + 2 * padding;
  return (
    <View style={getRectStyle({ x: shape.x - padding, y: shape.y - padding, width, height })}>
      <Svg width={width} height={height}>
        <Path
          d={shape.data}
          transform={`translate(${padding} ${padding}) scale(${shape.scale})`}
          fill={shape.fill ? palette[shape.fill] : 'none'}
          stroke={shape.stroke ? palette[shape.stroke] : 'none'}
          strokeWidth={shape.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
