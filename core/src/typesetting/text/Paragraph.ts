import type { LineBox, LineElement, Rect } from '../Page';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { JUSTIFICATION } from '../tuning';
import { breakLines, NO_INDENT, type BrokenLine, type Indent } from './breakLines';
import { createLine, createStyledLine } from './createLine';
import type { Passage } from './Passage';
import type { Row } from './Row';
import { NO_SPANS, sliceSpans, splitStyledText } from './spans';
import type { TextStyle } from './TextStyle';

export interface LineOptions {
  indent?: Indent;
  /** Moves every line to the right, within the width. */
  inset?: number;
}

/** A passage, broken into lines. A drop cap draws what precedes the first line. */
interface Paragraph {
  passage: Passage;
  style: TextStyle;
  lines: BrokenLine[];
}

/** From the baseline down to a link's underline, in em. */
const UNDERLINE_OFFSET = 0.14;

/** Text that leaves many justified lines short, such as a list of names, is ragged throughout. */
export function breakParagraph(
  passage: Passage,
  style: TextStyle,
  width: number,
  indent: Indent,
  start = 0,
): Paragraph {
  const text = passage.text.slice(start);
  const spans = sliceSpans(passage.spans ?? NO_SPANS, start, passage.text.length);
  const lines = breakLines(text, style, width, { indent, spans });
  const shortLineCount = lines.filter((line) => line.isShort).length;
  const maxShortLineCount = Math.max(1, JUSTIFICATION.maxShortLineRatio * lines.length);
  if (style.align === 'justify' && shortLineCount > maxShortLineCount) {
    return breakParagraph(passage, { ...style, align: 'left' }, width, indent, start);
  }
  if (start === 0) return { passage, style, lines };
  const shiftLine = (line: BrokenLine) => ({
    ...line,
    start: line.start + start,
    end: line.end + start,
  });
  return { passage, style, lines: lines.map(shiftLine) };
}

function drawLink(
  builder: PageBuilder,
  link: LineElement,
  url: string,
  row: Pick<Rect, 'y' | 'height'>,
) {
  const { x, width, baseline, fontSize, color } = link;
  builder.addRect(x, baseline + UNDERLINE_OFFSET * fontSize, width, HAIRLINE, color);
  const label = url.replace(/^\w+:\/*/, '');
  builder.addRegion({ kind: 'url', url }, label, { ...row, x, width });
}

function drawLine(
  builder: PageBuilder,
  { passage, style, lines }: Paragraph,
  line: BrokenLine,
  box: LineBox,
): void {
  const hyphen = line.hasHyphen ? '-' : '';
  const text = passage.text.slice(line.start, line.end) + hyphen;
  const isJustified = style.align === 'justify' && line !== lines.at(-1);
  // The hyphen has the format of the letter that follows it.
  const spans = sliceSpans(passage.spans ?? NO_SPANS, line.start, line.end + hyphen.length);
  if (spans.length === 0) {
    builder.page.elements.push(createLine(text, style, box, isJustified));
    return;
  }
  const parts = splitStyledText(text, spans, style);
  createStyledLine(parts, style, box, isJustified).forEach((element, index) => {
    builder.page.elements.push(element);
    const url = parts[index]?.url;
    if (url) drawLink(builder, element, url, { y: box.y, height: style.lineHeight });
  });
}

/** The rows report the passage's text from the index `start` to screen readers. */
export function createLineRows(
  paragraph: Paragraph,
  width: number,
  { indent = NO_INDENT, inset = 0 }: LineOptions,
  start = 0,
): Row[] {
  const { passage, style, lines } = paragraph;
  const height = style.lineHeight;
  return lines.map((line, index) => ({
    height,
    spaceBefore: 0,
    keepsWithNext: style.isHeading || index < indent.lineCount - 1,
    endsInWord: line.hasHyphen,
    draw(builder, x, y) {
      const offset = inset + (index < indent.lineCount ? indent.width : 0);
      drawLine(builder, paragraph, line, { x: x + offset, y, width: width - offset });
      const rect = { x, y, width, height };
      builder.addParagraph(
        passage,
        index === 0 ? start : line.start,
        line.end,
        rect,
        style.isHeading,
      );
    },
  }));
}
