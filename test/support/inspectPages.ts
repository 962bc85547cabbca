import { FONTS } from '@inkfold/core/typesetting/fonts';
import type { LineElement, Page, PageElement, Rect } from '@inkfold/core/typesetting/Page';

const TOLERANCE = 0.6;

export function listElements<Kind extends PageElement['kind']>(pages: Page[], kind: Kind) {
  return pages
    .flatMap((page) => page.elements)
    .filter((element): element is Extract<PageElement, { kind: Kind }> => element.kind === kind);
}

export function getLineText(line: LineElement): string {
  return line.runs.map((run) => run.text).join('');
}

export function listLineTexts(pages: Page[]): string[] {
  return listElements(pages, 'line').map(getLineText);
}

/** Returns the accessible text of all pages, one paragraph a line. */
export function getPageText(pages: Page[]): string {
  return pages.flatMap((page) => page.paragraphs.map((paragraph) => paragraph.text)).join('\n');
}

/** A line's bounds run from its baseline to the top of its capitals. */
export function getBounds(element: PageElement): Rect {
  if (element.kind !== 'line') return element;
  const capHeight = Math.max(...element.runs.map((run) => FONTS[run.fontId].capHeight));
  const height = capHeight * element.fontSize;
  return { x: element.x, y: element.baseline - height, width: element.width, height };
}

function isOverlapping(first: Rect, second: Rect): boolean {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > TOLERANCE && height > TOLERANCE;
}

/** Returns the pairs of text and photo elements that overlap. */
export function findOverlaps(page: Page): PageElement[][] {
  const elements = page.elements.filter(({ kind }) => kind !== 'rect' && kind !== 'path');
  const entries = elements.map((element) => ({ element, bounds: getBounds(element) }));
  return entries.flatMap((first, index) =>
    entries
      .slice(0, index)
      .filter((second) => isOverlapping(first.bounds, second.bounds))
      .map((second) => [second.element, first.element]),
  );
}

export function findElementsOutside(page: Page): PageElement[] {
  return page.elements.filter((element) => {
    const { x, y, width, height } = getBounds(element);
    const isInside = x >= 0 && y >= 0 && x + width <= page.width && y + height <= page.height;
    return !isInside || width < 0 || height < 0;
  });
}
