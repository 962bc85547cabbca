import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { LineBox, Page, PathElement, Rect, TapTarget } from './Page';
import type { ColorRole } from './paperStyles';
import { createLine, measureLine } from './text/createLine';
import type { Passage } from './text/Passage';
import type { TextStyle } from './text/TextStyle';

type PathPaint = Partial<Pick<PathElement, 'fill' | 'stroke' | 'strokeWidth' | 'scale'>>;

export const HAIRLINE = 0.5;

/** Extends `rect` over `next` if that lies directly below it. Returns whether it did. */
function extendRect(rect: Rect, next: Rect, maxGap: number): boolean {
  const gap = next.y - (rect.y + rect.height);
  if (gap < -0.5 || gap > maxGap || Math.abs(next.x - rect.x) > 0.5) return false;
  rect.height = next.y + next.height - rect.y;
  return true;
}

function truncateText(text: string, style: TextStyle, width: number): string {
  if (measureLine(text, style) <= width) return text;
  const graphemes = [...splitGraphemes(text)];
  const getTruncatedText = () => `${graphemes.join('').trimEnd()}…`;
  while (graphemes.length > 0 && measureLine(getTruncatedText(), style) > width) graphemes.pop();
  return getTruncatedText();
}

/** Collects what is drawn on one page. */
export class PageBuilder {
  readonly page: Page;

  constructor(pageNumber: number, width: number, height: number) {
    this.page = {
      number: pageNumber,
      width,
      height,
      elements: [],
      regions: [],
      paragraphs: [],
      anchors: [],
      references: [],
    };
  }

  addRect(x: number, y: number, width: number, height: number, color: ColorRole): void {
    this.page.elements.push({ kind: 'rect', x, y, width, height, color });
  }

  addPath(rect: Rect, data: string, paint: PathPaint): void {
    const { fill = null, stroke = null, strokeWidth = 0, scale = 1 } = paint;
    this.page.elements.push({ kind: 'path', ...rect, data, scale, fill, stroke, strokeWidth });
  }

  /** Draws a border on the inside of `rect`. */
  addFrame({ x, y, width, height }: Rect, thickness: number, color: ColorRole): void {
    this.addRect(x, y, width, thickness, color);
    this.addRect(x, y + height - thickness, width, thickness, color);
    this.addRect(x, y, thickness, height, color);
    this.addRect(x + width - thickness, y, thickness, height, color);
  }

  /** Draws one line that is not part of a passage, such as a page number, truncated to fit. Returns its width. */
  addLabel(text: string, style: TextStyle, box: LineBox): number {
    const label = truncateText(text, style, box.width);
    if (label === '') return 0;
    const element = createLine(label, style, box);
    this.page.elements.push(element);
    return element.width;
  }

  /** Records that `rect` shows a part of `passage`. Returns whether that continues the last paragraph. */
  addParagraph(passage: Passage, start: number, end: number, rect: Rect, isHeading: boolean) {
    const last = this.page.paragraphs.at(-1);
    if (last?.passageId === passage.id && extendRect(last, rect, 0.5)) {
      last.text = passage.text.slice(last.offset, end);
      return true;
    }
    const { x, y, width, height } = rect;
    const text = passage.text.slice(start, end);
    const passageId = passage.id;
    this.page.paragraphs.push({ x, y, width, height, passageId, offset: start, text, isHeading });
    return false;
  }

  /** Consecutive rows with the same `target` object become one region. */
  addRegion(target: TapTarget, label: string, rect: Rect): void {
    const last = this.page.regions.at(-1);
    if (last?.target === target && extendRect(last, rect, rect.height)) return;
    const { x, y, width, height } = rect;
    this.page.regions.push({ x, y, width, height, target, label });
  }
}
