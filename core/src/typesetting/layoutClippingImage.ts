import type { IssueContent, Story } from '../issue/IssueContent';
import { layoutClipping, type ClippingOptions } from './layoutClipping';
import type { Page } from './Page';
import { scalePage } from './scalePage';

/** About a large phone's width, so that the picture is legible in a chat. */
const LAYOUT_WIDTH = 420;
/** 300 dpi across an A5 sheet. */
const IMAGE_WIDTH_PX = 1800;
/** The bitmap of a capture takes four bytes a pixel. A clipping this tall is printed at over 300 dpi on A4. */
const MAX_PIXEL_COUNT = 16_000_000;

/** Lays out a clipping whose capture has the same pixel size on a screen of any `pixelRatio`. */
export function layoutClippingImage(
  content: IssueContent,
  story: Story,
  { pixelRatio, ...options }: Omit<ClippingOptions, 'width'>,
): Page {
  // Android draws only whole-pixel font sizes, so the layout has to know the final resolution.
  const layoutAtResolution = (pixelsPerPoint: number) =>
    scalePage(
      layoutClipping(content, [story], {
        ...options,
        width: LAYOUT_WIDTH,
        pixelRatio: pixelsPerPoint,
      }),
      pixelsPerPoint / pixelRatio,
    );
  const fullResolution = IMAGE_WIDTH_PX / LAYOUT_WIDTH;
  const page = layoutAtResolution(fullResolution);
  const pixelCount = page.width * page.height * pixelRatio ** 2;
  if (pixelCount <= MAX_PIXEL_COUNT) return page;
  return layoutAtResolution(fullResolution * Math.sqrt(MAX_PIXEL_COUNT / pixelCount));
}
