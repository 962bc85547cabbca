import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { Page } from '@inkfold/core/typesetting/Page';
import type { Palette } from '@inkfold/core/typesetting/paperStyles';

export interface PageCapture {
  /** Resolves to a JPEG of `page` in base64, taken after its photos are displayed. Capture one page at a time. */
  capturePage(page: Page, palette: Palette, photoSize?: RenditionSize): Promise<string>;
}
