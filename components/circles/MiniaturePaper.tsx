import type { PaperStyleId } from '@inkfold/core/primitives';
import { getPalette, PAPER_STYLES } from '@inkfold/core/typesetting/paperStyles';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, SHADOWS } from '@/constants/layout';

import { Masthead } from './Masthead';
import { MiniatureNotice } from './MiniatureNotice';

export const PAPER_ASPECT_RATIO = 1.4;
const LINE_COUNT = 16;

interface MiniaturePaperProps {
  title: string;
  styleId: PaperStyleId;
  accentColor?: string | null;
  headline: string;
  /** The small line under the masthead. */
  dateline?: string;
  /** Fills the picture's frame. With null, the text follows the headline. */
  picture: ReactNode;
  /** Prints the headline in the frame of serious news, without the picture. */
  isSerious?: boolean;
  width: number;
}

/** Returns the rules that stand for body text, in a box that is 100 units wide. */
function getTextLinesPath(columnCount: number, lineSpacing: number): string {
  const gutter = 4;
  const columnWidth = (100 - gutter * (columnCount - 1)) / columnCount;
  return Array.from({ length: columnCount * LINE_COUNT }, (_, index) => {
    const left = Math.floor(index / LINE_COUNT) * (columnWidth + gutter);
    const isParagraphEnd = index % 7 === 5;
    return `M${left} ${((index % LINE_COUNT) + 0.5) * lineSpacing}h${columnWidth * (isParagraphEnd ? 0.6 : 1)}`;
  }).join('');
}

/** A front page in miniature. It is decorative: the control around it carries the label. */
export function MiniaturePaper({
  title,
  styleId,
  accentColor,
  headline,
  dateline,
  picture,
  isSerious = false,
  width,
}: MiniaturePaperProps) {
  const paperStyle = PAPER_STYLES[styleId];
  const palette = getPalette(styleId, 'light', accentColor);
  const unit = width / 100;
  const contentWidth = 86 * unit;
  const isLargePrint = styleId === 'largePrint';
  const headlineSize = 7.6 * unit * paperStyle.headlineScale;

  const headlineText = (
    <Text
      allowFontScaling={false}
      numberOfLines={3}
      style={{
        fontFamily: paperStyle.fonts.leadHeadline,
        fontSize: headlineSize,
        lineHeight: headlineSize * 1.14,
        color: palette.text,
        textAlign: paperStyle.headlineAlign,
        textTransform: paperStyle.isUppercase ? 'uppercase' : 'none',
      }}
    >
      {headline}
    </Text>
  );

  const leadStory = (
    <>
      {!paperStyle.isPhotoFirst && headlineText}
      {picture !== null && (
        <View
          style={[
            styles.pictureRow,
            { height: 46 * unit * Math.min(1.35, paperStyle.photoScale), gap: 3 * unit },
          ]}
        >
          <View style={[styles.fill, { backgroundColor: palette.tint }]}>{picture}</View>
          {styleId === 'business' && (
            <View
              style={{
                width: 24 * unit,
                backgroundColor: palette.tint,
                borderTopWidth: unit,
                borderColor: palette.accent,
              }}
            />
          )}
        </View>
      )}
      {paperStyle.isPhotoFirst && headlineText}
    </>
  );

  return (
    <View
      aria-hidden
      style={[
        styles.sheet,
        {
          width,
          height: width * PAPER_ASPECT_RATIO,
          padding: 7 * unit,
          gap: 2.4 * unit,
          backgroundColor: palette.background,
        },
      ]}
    >
      {paperStyle.hasFrame && (
        <View style={[styles.frame, { margin: 3 * unit, borderColor: palette.accent }]} />
      )}
      <View>
        <Masthead title={title} styleId={styleId} accentColor={accentColor} width={contentWidth} />
        <View
          style={{
            minHeight: 2.4 * unit,
            borderTopWidth: styleId === 'sport' || paperStyle.hasFrame ? 0 : 0.8 * unit,
            borderBottomWidth: 0.35 * unit,
            borderColor: paperStyle.hasFrame ? palette.accent : palette.text,
          }}
        >
          {dateline !== undefined && (
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[
                styles.dateline,
                {
                  fontFamily: paperStyle.fonts.label,
                  fontSize: 3 * unit,
                  lineHeight: 5 * unit,
                  color: palette.text,
                },
              ]}
            >
              {dateline}
            </Text>
          )}
        </View>
      </View>
      {isSerious ? (
        <MiniatureNotice headline={headline} styleId={styleId} unit={unit} />
      ) : (
        leadStory
      )}
      <View style={styles.fill}>
        <Svg
          width={contentWidth}
          height={contentWidth}
          viewBox="0 0 100 100"
          style={styles.textLines}
        >
          <Path
            d={getTextLinesPath(isLargePrint ? 1 : 3, isLargePrint ? 7 : 3.6)}
            stroke={palette.muted}
            strokeOpacity={0.4}
            strokeWidth={isLargePrint ? 2.8 : 1.2}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: RADIUS.xs, boxShadow: SHADOWS.paper },
  frame: { position: 'absolute', inset: 0, borderWidth: 1 },
  dateline: { textAlign: 'center', textTransform: 'uppercase' },
  pictureRow: { flexDirection: 'row' },
  fill: { flex: 1, overflow: 'hidden' },
  textLines: { position: 'absolute' },
});
