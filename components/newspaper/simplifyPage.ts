import type { LineElement, Page, PageElement } from '@inkfold/core/typesetting/Page';

/** In points on the screen. Smaller text is not legible. */
const MIN_FONT_SIZE = 5;

function getBarPath({ x, baseline, width, fontSize }: LineElement): string {
  const height = 0.45 * fontSize;
  return `M${x} ${baseline - height}h${width}v${height}h${-width}z`;
}

/** Replaces the lines that are illegible at `scale` with bars in one shape, which is far cheaper to mount. */
export function simplifyPage(page: Page, scale: number): Page {
  const isIllegible = (element: PageElement): element is LineElement =>
    element.kind === 'line' && element.fontSize * scale < MIN_FONT_SIZE;
  const bars: PageElement = {
    kind: 'path',
    x: 0,
    y: 0,
    width: page.width,
    height: page.height,
    data: page.elements.filter(isIllegible).map(getBarPath).join(''),
    scale: 1,
    fill: 'rule',
    stroke: null,
    strokeWidth: 0,
  };
  return { ...page, elements: [...page.elements.filter((element) => !isIllegible(element)), bars] };
}
