import { FONTS } from '@inkfold/core/typesetting/fonts';
import type { LineElement, TextRun } from '@inkfold/core/typesetting/Page';
import { getLineCenter } from '@inkfold/core/typesetting/text/createLine';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

/** Extra width, so that a run which measures slightly wider on the phone is not clipped. */
const OVERFLOW_EM = 2;
/** iOS clips at a view's edge, and an italic f, J or y reaches to the left of its origin. */
const LEFT_OVERHANG_EM = 0.5;
/** Android rounds a font size up to whole pixels, so a floating-point error must not exceed one. */
const FONT_SIZE_EPSILON = 0.001;
/** A colour emoji glyph is up to 1.25 times as wide as its font size. */
const EMOJI_SCALE = 0.85;
/** Extra height for marks beyond the font's ascent or descent, such as the ring of Å. */
const MARK_HEIGHT_EM = 0.3;
const NO_BREAK_SPACE = '\u00A0';

/** React Native has no word spacing, so each space is a span with its own letter spacing. */
function renderWords(text: string, { tracking, wordSpacing }: LineElement): ReactNode {
  if (wordSpacing === 0) return text.replace(/^ /, NO_BREAK_SPACE);
  const spaceStyle = { letterSpacing: tracking + wordSpacing };
  return text.split(' ').map((word, index) => (
    <Fragment key={index}>
      {index > 0 && <Text style={spaceStyle}>{NO_BREAK_SPACE}</Text>}
      {word}
    </Fragment>
  ));
}

function getRunStyle(run: TextRun, line: LineElement): TextStyle {
  const { ascent, descent } = FONTS[run.fontId];
  const overflowWidth = OVERFLOW_EM * line.fontSize;
  const overhangWidth = LEFT_OVERHANG_EM * line.fontSize;
  const markHeight = MARK_HEIGHT_EM * line.fontSize;
  const style = {
    left: line.x + run.x,
    top: line.baseline - ascent * line.fontSize,
    width: run.width + overflowWidth,
    fontFamily: run.fontId,
    fontSize: line.fontSize - FONT_SIZE_EPSILON,
    lineHeight: (ascent + descent) * line.fontSize,
  };
  switch (run.kind) {
    case 'text':
      return {
        ...style,
        left: style.left - overhangWidth,
        width: style.width + overhangWidth,
        paddingLeft: overhangWidth,
        top: style.top - markHeight,
        paddingTop: markHeight,
        // On iOS, a letter spacing of 0 disables kerning.
        ...(line.tracking !== 0 && { letterSpacing: line.tracking }),
        ...(line.scaleX !== 1 && {
          transformOrigin: [overhangWidth, 0, 0],
          transform: [{ scaleX: line.scaleX }],
        }),
      };
    case 'emoji':
      return {
        ...style,
        left: style.left - overflowWidth / 2,
        fontSize: EMOJI_SCALE * line.fontSize,
        textAlign: 'center',
      };
    case 'fallback':
      return {
        ...style,
        left: style.left - overflowWidth / 2,
        top: style.top - markHeight,
        lineHeight: style.lineHeight + 2 * markHeight,
        textAlign: 'center',
      };
  }
}

export function PaperLine({ line, color }: { line: LineElement; color: string }) {
  const runs = line.runs.map((run, index) => (
    <Text
      key={index}
      numberOfLines={1}
      ellipsizeMode="clip"
      allowFontScaling={false}
      style={[styles.run, getRunStyle(run, line), { color }]}
    >
      {run.kind === 'text' ? renderWords(run.text, line) : run.text}
    </Text>
  ));
  if (!line.isUpsideDown) return runs;
  const { x, y } = getLineCenter(line);
  return <View style={[styles.upsideDown, { transformOrigin: [x, y, 0] }]}>{runs}</View>;
}

const styles = StyleSheet.create({
  run: { position: 'absolute', includeFontPadding: false, writingDirection: 'ltr' },
  upsideDown: { position: 'absolute', inset: 0, transform: [{ rotate: '180deg' }] },
});
