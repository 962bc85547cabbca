import Svg, { Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';

interface GridThumbnailProps {
  size: number;
  columnCount: number;
  /** The fill of each cell, row by row; null leaves a gap. */
  fills: (ColorName | null)[];
}

/** A miniature of a puzzle's grid, without its letters or digits. */
export function GridThumbnail({ size, columnCount, fills }: GridThumbnailProps) {
  const colors = useColors();
  const viewBox = `-0.1 -0.1 ${columnCount + 0.2} ${fills.length / columnCount + 0.2}`;
  return (
    <Svg width={size} height={size} viewBox={viewBox}>
      {fills.map(
        (fill, index) =>
          fill && (
            <Rect
              key={index}
              x={index % columnCount}
              y={Math.floor(index / columnCount)}
              width={1}
              height={1}
              fill={colors[fill]}
              stroke={colors.pageRule}
              strokeWidth={0.09}
            />
          ),
      )}
    </Svg>
  );
}
