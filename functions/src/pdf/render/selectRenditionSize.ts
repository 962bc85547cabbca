import { RENDITION_SIZES, type RenditionSize } from '@inkfold/core/contracts/media';
import type { PhotoElement } from '@inkfold/core/typesetting/Page';

const MIN_PIXELS_PER_POINT = 200 / 72;

/** Returns the smallest rendition that prints at 200 dpi, or else the one with the most pixels. */
export function selectRenditionSize({ photo, width, crop }: PhotoElement): RenditionSize {
  const longEdge = Math.max(photo.width, photo.height);
  const scale = ((width / crop.width) * MIN_PIXELS_PER_POINT) / photo.width;
  const requiredSize = longEdge * Math.min(scale, 1);
  return RENDITION_SIZES.find((size) => size >= requiredSize) ?? 1600;
}
