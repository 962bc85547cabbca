import type { PaperStyleId } from '@inkfold/core/primitives';
import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import Svg, { Circle, G, Path } from 'react-native-svg';

interface LandscapeIllustrationProps {
  styleId: PaperStyleId;
  accentColor?: string | null;
}

/** Hills and a house in a style's accent colour: the picture of a miniature that has no photo. */
export function LandscapeIllustration({ styleId, accentColor }: LandscapeIllustrationProps) {
  const { accent, tint } = getPalette(styleId, 'light', accentColor);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">
      <G fill={accent}>
        <Circle cx={112} cy={34} r={13} opacity={0.3} />
        <Path d="M0 58 34 32l24 20 16-10 36 26 22-14 28 16v30H0z" opacity={0.2} />
        <Path d="M0 78q38-22 80-8t80-2v32H0z" opacity={0.38} />
        <Path d="M0 90q50-14 96-6t64-4v20H0z" opacity={0.75} />
        <Path d="M52 86V73h-3l13-11 13 11h-3v13zM104 86v-5h-6l7-20 7 20h-6v5zM117 86v-4h-4l5-14 5 14h-4v4z" />
      </G>
      <Path d="M56 75h4v4h-4zM64 75h4v8h-4z" fill={tint} />
    </Svg>
  );
}
