import type { NativeTextElement, Rect } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import { breakLines } from './breakLines';
import type { Passage } from './Passage';
import type { Row } from './Row';
import { getDirection, hasUnspacedScript } from './scripts';
import { getLinkUrl, getSpanStyle, NO_SPANS, sliceSpans } from './spans';
import { getRaggedStyle, type TextStyle } from './TextStyle';

/** A column may end inside a word of an unspaced script only after this many lines without a space. */
const MAX_UNBROKEN_LINE_COUNT = 4;

/** Returns the physical alignment of `text`, which is ragged and starts at the right if its script does. */
export function getNativeAlign(text: string, style: TextStyle): TextStyle['align'] {
  const { align } = getRaggedStyle(style);
  return align === 'left' && getDirection(text) === 'rtl' ? 'right' : align;
}

function getNativeStyle(text: string, style: TextStyle): TextStyle {
  return {
    ...style,
    align: getNativeAlign(text, style),
    tracking: 0,
    isHyphenated: false,
    isUppercase: false,
  };
}

function createBlock(
  { text, spans = NO_SPANS }: Passage,
  [start, end]: [number, number],
  style: TextStyle,
  rect: Rect,
): NativeTextElement {
  const { fontId, fontSize, lineHeight, color, language, align } = style;
  return {
    kind: 'nativeText',
    ...rect,
    text: text.slice(start, end),
    spans: sliceSpans(spans, start, end).map((span) => {
      const spanStyle = getSpanStyle(style, span);
      return { start: span.start, end: span.end, fontId: spanStyle.fontId, color: spanStyle.color };
    }),
    fontId,
    fontSize,
    lineHeight,
    color,
    language,
    direction: getDirection(text),
    align: align === 'justify' ? 'left' : align,
  };
}

/** Consecutive lines of a passage become one block, which the renderer wraps again. */
function drawLine(
  builder: PageBuilder,
  passage: Passage,
  [start, end]: [number, number],
  style: TextStyle,
  rect: Rect,
): void {
  const { elements, paragraphs } = builder.page;
  const isContinuation = builder.addParagraph(passage, start, end, rect, style.isHeading);
  const previous = elements.at(-1);
  if (isContinuation && previous?.kind === 'nativeText') {
    const blockRect = { ...rect, y: previous.y, height: previous.height + rect.height };
    const blockStart = paragraphs.at(-1)?.offset ?? start;
    elements[elements.length - 1] = createBlock(passage, [blockStart, end], style, blockRect);
  } else {
    elements.push(createBlock(passage, [start, end], style, rect));
  }
  // Only the renderer knows where a link lies, so its estimated line is the tap target.
  for (const span of passage.spans ?? NO_SPANS) {
    const url = span.start < end && span.end > start ? getLinkUrl(span) : undefined;
    if (url)
      builder.addRegion({ kind: 'url', url }, passage.text.slice(span.start, span.end), rect);
  }
}

/**
 * Returns a row for each estimated line of a passage that the renderer wraps. `inset` is at the left.
 */
export function createNativeRows(
  passage: Passage,
  baseStyle: TextStyle,
  width: number,
  inset: number,
): Row[] {
  const { text, spans } = passage;
  const style = getNativeStyle(text, baseStyle);
  const lineWidth = width - inset;
  // A heading needs no margin for error: shrinking it is less visible than an empty line under it.
  const widthRatio = style.isHeading ? 1 : style.nativeWidthRatio;
  const lines = breakLines(text, style, lineWidth * widthRatio, { spans });
  const isRightToLeft = getDirection(text) === 'rtl';
  const isUnspaced = hasUnspacedScript(text);
  let unbrokenCount = 0;
  return lines.map(({ start, end }) => {
    const mayEndInWord = isUnspaced && end < text.length && text[end] !== ' ';
    unbrokenCount = mayEndInWord ? (unbrokenCount + 1) % MAX_UNBROKEN_LINE_COUNT : 0;
    return {
      height: style.lineHeight,
      spaceBefore: 0,
      keepsWithNext: style.isHeading || unbrokenCount > 0,
      isRightToLeft,
      draw(builder, x, y) {
        const rect = { x: x + inset, y, width: lineWidth, height: style.lineHeight };
        drawLine(builder, passage, [start, end], style, rect);
      },
    };
  });
}
