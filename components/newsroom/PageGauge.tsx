import Svg, { Line, Rect } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';

/** The modules of a front page, in the order in which they fill. */
const MODULES = [
  { x: 6, y: 19, width: 25, height: 16 },
  { x: 33, y: 19, width: 11, height: 10 },
  { x: 33, y: 31, width: 11, height: 14 },
  { x: 6, y: 37, width: 11.5, height: 14 },
  { x: 19.5, y: 37, width: 11.5, height: 8 },
  { x: 19.5, y: 47, width: 24.5, height: 7 },
  { x: 6, y: 53, width: 11.5, height: 7 },
  { x: 19.5, y: 56, width: 24.5, height: 4 },
];

/** A miniature front page with one filled module for each story. */
export function PageGauge({ storyCount }: { storyCount: number }) {
  const colors = useColors();
  return (
    <Svg width={50} height={66} aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={49}
        height={65}
        rx={2}
        fill={colors.card}
        stroke={colors.inputBorder}
      />
      <Line
        x1={12}
        x2={38}
        y1={9}
        y2={9}
        stroke={colors.primary}
        strokeWidth={4}
        strokeDasharray="11 2 13"
      />
      <Line x1={6} x2={44} y1={14} y2={14} stroke={colors.primary} />
      <Line x1={6} x2={44} y1={16} y2={16} stroke={colors.primary} strokeWidth={0.5} />
      {MODULES.map((frame, index) => (
        <Rect key={index} {...frame} fill={index < storyCount ? colors.accent : colors.tint} />
      ))}
    </Svg>
  );
}
