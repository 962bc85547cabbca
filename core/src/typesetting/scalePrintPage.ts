import { PRINT_FONT_SIZE_STEP } from './LayoutContext';
import type { Page } from './Page';
import { scalePage } from './scalePage';

/**
 * Returns a print page scaled for a capture at four pixels a point (288 dpi). Android rounds a font
 * size up to whole pixels, and at this resolution each size of a print page is one already.
 */
export function scalePrintPage(page: Page, pixelRatio: number): Page {
  return scalePage(page, 1 / (PRINT_FONT_SIZE_STEP * pixelRatio));
}
