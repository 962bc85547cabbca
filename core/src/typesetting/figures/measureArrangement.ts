import { sum } from 'es-toolkit/math/sum';

import { getCenteredRect } from '../arithmetic';
import type { PhotoSet } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import type { Rect } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import { createTextRows } from '../text/createTextRows';
import type { Passage } from '../text/Passage';
import { drawRows, measureRows, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';
import { createTextStyle } from '../textStyles';
import { PHOTOS } from '../tuning';
import { drawPhoto, getMaxPhotoScale } from './drawPhoto';
import type { Arrangement } from './listArrangements';

/** An arrangement with its captions, and the limits of its size. */
export interface MeasuredArrangement extends Arrangement {
  width: number;
  /** The photos' height at the deepest crop. Below it, they are scaled down and centred. */
  croppedHeight: number;
  /** The photos' height at which the crop or the resolution reaches its limit. */
  maxHeight: number;
  /** The height that the captions add. */
  captionHeight: number;
  captionRows: Row[][];
  /** The height of the captions under each row of photos. */
  rowCaptionHeights: number[];
}

const CAPTION_GAP_EM = 0.3;

function canCrop({ photos, isDrawing }: PhotoSet): boolean {
  return (
    !isDrawing &&
    photos.every(
      ({ width, height }) =>
        Math.max(width / height, height / width) <= PHOTOS.maxCroppedAspectRatio,
    )
  );
}

function createCaptionRows(
  context: LayoutContext,
  caption: Passage | null | undefined,
  width: number,
  align: TextStyle['align'] = context.style.headlineAlign,
): Row[] {
  if (!caption) return [];
  const { bodySize, isLargePrint } = context;
  const size = bodySize * (isLargePrint ? 1 : 0.92);
  const captionStyle = createTextStyle(context, 'italic', size, { align });
  return createTextRows(caption, captionStyle, Math.max(size, width - CAPTION_GAP_EM * bodySize));
}

/** Returns null if a photo of `arrangement` has no room for its caption. */
export function measureArrangement(
  context: LayoutContext,
  photoSet: PhotoSet,
  arrangement: Arrangement,
  width: number,
): MeasuredArrangement | null {
  const { bodySize } = context;
  const { captions = [] } = photoSet;
  const { cells, height } = arrangement;
  const hasRoom = cells.every(
    (cell, index) =>
      !captions[index] ||
      cells.length === 1 ||
      (cell.isAtRowBottom && cell.width >= PHOTOS.minCaptionWidthEm * bodySize),
  );
  if (!hasRoom) return null;

  const captionRows = cells.map((cell, index) =>
    createCaptionRows(context, captions[index], cell.width),
  );
  const rowCaptionHeights: number[] = [];
  cells.forEach(({ rowIndex }, index) => {
    const rows = captionRows[index] ?? [];
    const captionHeight = rows.length > 0 ? measureRows(rows) + 2 * CAPTION_GAP_EM * bodySize : 0;
    rowCaptionHeights[rowIndex] = Math.max(rowCaptionHeights[rowIndex] ?? 0, captionHeight);
  });
  const visibleRatio = canCrop(photoSet) ? PHOTOS.minVisibleRatio : 1;
  // The sharpest photo sets the limit. A coarser one is drawn smaller than its cell.
  const maxScale = Math.max(...cells.map((cell) => getMaxPhotoScale(context, cell.photo, cell)));
  return {
    cells,
    height,
    width,
    croppedHeight: height * visibleRatio,
    maxHeight:
      height * (maxScale >= 1 ? Math.min(maxScale, 1 / visibleRatio) : maxScale * visibleRatio),
    captionHeight: sum(rowCaptionHeights),
    captionRows,
    rowCaptionHeights,
  };
}

/** Returns the fraction of its width that `arrangement` covers when its photos are `height` high. */
export function getWidthScale(arrangement: MeasuredArrangement, height: number): number {
  return Math.min(1, height / arrangement.croppedHeight);
}

/** Draws the photos and their captions, which together are `height` high. */
export function drawArrangement(
  context: LayoutContext,
  builder: PageBuilder,
  { postId, isDrawing, captions = [] }: PhotoSet,
  arrangement: MeasuredArrangement,
  { x, y, height }: Omit<Rect, 'width'>,
): void {
  const { cells, width, captionRows, rowCaptionHeights } = arrangement;
  const photoHeight = height - arrangement.captionHeight;
  const scaleX = getWidthScale(arrangement, photoHeight);
  const scaleY = photoHeight / arrangement.height;
  cells.forEach((cell, index) => {
    const cellRect = {
      x: x + (width * (1 - scaleX)) / 2 + cell.x * scaleX,
      y: y + cell.y * scaleY + sum(rowCaptionHeights.slice(0, cell.rowIndex)),
      width: cell.width * scaleX,
      height: cell.height * scaleY,
    };
    const scale = Math.min(1, getMaxPhotoScale(context, cell.photo, cellRect));
    const rect = getCenteredRect(cellRect, cellRect.width * scale, cellRect.height * scale);
    drawPhoto(context, builder, cell.photo, rect, postId);
    if (isDrawing) builder.addFrame(rect, Math.min(1.2, rect.width, rect.height), 'text');
    const captionTop = cellRect.y + cellRect.height + CAPTION_GAP_EM * context.bodySize;
    // The caption of a photo that is scaled down lines up with it, or is centred if that takes more lines.
    const fullRows = captionRows[index] ?? [];
    const alignedRows = createCaptionRows(context, captions[index], cellRect.width);
    if (alignedRows.length <= fullRows.length)
      drawRows(builder, alignedRows, cellRect.x, captionTop);
    else {
      const centeredRows = createCaptionRows(context, captions[index], cell.width, 'center');
      drawRows(builder, centeredRows, x + cell.x, captionTop);
    }
  });
}
