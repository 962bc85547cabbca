import type { NativeTextElement } from '@inkfold/core/typesetting/Page';
import type { Palette } from '@inkfold/core/typesetting/paperStyles';
import { Fragment } from 'react';
import { Text } from 'react-native';

import { getRectStyle } from './getRectStyle';

/** Android ignores `writingDirection` and takes the direction of the first strong character. */
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };
/** In lines. Without it, a rounding error in the height would shrink text that fits. */
const HEIGHT_TOLERANCE = 0.5;

interface PaperTextBlockProps {
  element: NativeTextElement;
  palette: Palette;
}

/** Text that the phone shapes and wraps. It shrinks if the system's font needs more lines than estimated. */
export function PaperTextBlock({ element, palette }: PaperTextBlockProps) {
  const { text, spans, direction, lineHeight } = element;
  return (
    <Text
      adjustsFontSizeToFit
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={{
        ...getRectStyle(element),
        height: element.height + HEIGHT_TOLERANCE * lineHeight,
        color: palette[element.color],
        fontFamily: element.fontId,
        fontSize: element.fontSize,
        lineHeight,
        textAlign: element.align,
        writingDirection: direction,
        includeFontPadding: false,
      }}
    >
      {DIRECTION_MARKS[direction]}
      {spans.map(({ start, end, fontId, color }, index) => (
        <Fragment key={start}>
          {text.slice(spans[index - 1]?.end ?? 0, start)}
          <Text style={{ fontFamily: fontId, color: palette[color] }}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end ?? 0)}
    </Text>
  );
}
