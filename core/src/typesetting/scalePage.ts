import type { Page, PageElement, Rect } from './Page';

function scaleRect({ x, y, width, height }: Rect, factor: number): Rect {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

function scaleElement(element: PageElement, factor: number): PageElement {
  switch (element.kind) {
    case 'line':
      return {
        ...element,
        x: element.x * factor,
        baseline: element.baseline * factor,
        width: element.width * factor,
        fontSize: element.fontSize * factor,
        tracking: element.tracking * factor,
        wordSpacing: element.wordSpacing * factor,
        runs: element.runs.map((run) => ({ ...run, x: run.x * factor, width: run.width * factor })),
      };
    case 'nativeText':
      return {
        ...element,
        ...scaleRect(element, factor),
        fontSize: element.fontSize * factor,
        lineHeight: element.lineHeight * factor,
      };
    case 'path':
      return { ...element, ...scaleRect(element, factor), scale: element.scale * factor };
    case 'photo':
    case 'rect':
      return { ...element, ...scaleRect(element, factor) };
  }
}

/**
 * Returns the drawing of `page` at `factor` times its size, without tap regions and paragraphs. A
 * view transform would not do for a capture, because iOS rasterizes text before it transforms it.
 */
export function scalePage(page: Page, factor: number): Page {
  return {
    number: page.number,
    width: page.width * factor,
    height: page.height * factor,
    elements: page.elements.map((element) => scaleElement(element, factor)),
    regions: [],
    paragraphs: [],
    anchors: [],
    references: [],
  };
}
