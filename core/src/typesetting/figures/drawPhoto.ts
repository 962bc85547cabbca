import type { Photo } from '../../primitives';
import type { LayoutContext } from '../LayoutContext';
import type { Rect } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import { createCaptionStyle } from '../textStyles';
import { PHOTOS } from '../tuning';
import { drawIcon } from './icons';

export function getAspectRatio({ width, height }: { width: number; height: number }): number {
  return width / height;
}

/** Returns the factor by which `size` can grow before `photo`, covering it, is too coarse. */
export function getMaxPhotoScale(
  { isScreen }: LayoutContext,
  photo: Photo,
  size: Pick<Rect, 'width' | 'height'>,
): number {
  const pixelsPerPoint = Math.min(photo.width / size.width, photo.height / size.height);
  return pixelsPerPoint / PHOTOS.minPixelsPerPoint[isScreen ? 'screen' : 'print'];
}

/** Draws `photo` over all of `rect`, cropping both sides of the axis that is too long. */
export function addPhotoElement(builder: PageBuilder, photo: Photo, rect: Rect): void {
  const ratio = getAspectRatio(rect) / getAspectRatio(photo);
  const width = Math.min(1, ratio);
  const height = Math.min(1, 1 / ratio);
  const crop = { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
  builder.page.elements.push({ kind: 'photo', ...rect, photo, crop });
}

function drawPlaceholder(context: LayoutContext, builder: PageBuilder, rect: Rect): void {
  const { x, y, width, height } = rect;
  const style = createCaptionStyle(context, { align: 'center' });
  const label = context.text.expiredPhoto;
  const size = Math.min(3 * context.bodySize, width / 2, height / 2);
  const hasLabel = measureLine(label, style) < 0.9 * width && height > size + 3 * style.lineHeight;
  const iconY = y + (height - size - (hasLabel ? style.lineHeight : 0)) / 2;
  builder.addRect(x, y, width, height, 'tint');
  builder.addFrame(rect, Math.min(0.5, size), 'rule');
  drawIcon(builder, 'photo', { x: x + (width - size) / 2, y: iconY, size }, 'muted');
  if (hasLabel) builder.addLabel(label, style, { x, y: iconY + size, width });
}

/** Draws a member's photo with its tap region, or its placeholder once it has expired. */
export function drawPhoto(
  context: LayoutContext,
  builder: PageBuilder,
  photo: Photo,
  rect: Rect,
  postId: string | null,
): void {
  if (context.hasExpiredPhotos) {
    drawPlaceholder(context, builder, rect);
    return;
  }
  addPhotoElement(builder, photo, rect);
  builder.addRegion({ kind: 'photo', photo, postId }, context.text.photo, rect);
}
