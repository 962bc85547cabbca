import { sumBy } from 'es-toolkit/math/sumBy';

import { getCenteredRect } from '../arithmetic';
import type { FigureSource } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import { createTextRows } from '../text/createTextRows';
import { drawRows, measureRows } from '../text/Row';
import { createTextStyle } from '../textStyles';
import { drawPhoto, getAspectRatio } from './drawPhoto';
import type { Figure, FigureSpace } from './Figure';

type Comic = Extract<FigureSource, { kind: 'comic' }>;

const MIN_PANEL_EM = 7;

/** Panels in a grid of equal cells, each with its caption below. */
function createComicFigure(
  context: LayoutContext,
  { photos, captions, postId }: Comic,
  space: FigureSpace,
  columnCount: number,
): Figure | null {
  const gap = context.bodySize * 0.6;
  const cellWidth = (space.width + gap) / columnCount - gap;
  if (cellWidth < MIN_PANEL_EM * context.bodySize) return null;
  const style = createTextStyle(context, 'italic', context.bodySize, { align: 'center' });
  const captionRows = captions.map((caption) => createTextRows(caption, style, cellWidth));
  const captionHeight = gap / 2 + Math.max(0, ...captionRows.map(measureRows));
  const panelHeight = (cellWidth * photos.length) / sumBy(photos, getAspectRatio);
  const rowCount = Math.ceil(photos.length / columnCount);
  const rowStride = panelHeight + captionHeight + gap;
  const height = rowCount * rowStride - gap;
  if (height > space.maxHeight) return null;
  const emptyCellCount = rowCount * columnCount - photos.length;
  return {
    minHeight: height,
    maxHeight: height,
    blankWidth: (emptyCellCount * cellWidth) / rowCount,
    penalty: Math.log((cellWidth * panelHeight * photos.length) / space.photoArea) ** 2,
    draw(builder, x, y) {
      photos.forEach((photo, index) => {
        const cellX = x + (index % columnCount) * (cellWidth + gap);
        const cellY = y + Math.floor(index / columnCount) * rowStride;
        const photoWidth = Math.min(cellWidth, panelHeight * getAspectRatio(photo));
        const panel = { x: cellX, y: cellY, width: cellWidth, height: panelHeight };
        const photoRect = getCenteredRect(panel, photoWidth, photoWidth / getAspectRatio(photo));
        drawPhoto(context, builder, photo, photoRect, postId);
        builder.addFrame(panel, Math.min(1.2, panelHeight), 'text');
        drawRows(builder, captionRows[index] ?? [], cellX, cellY + panelHeight + gap / 2);
      });
    },
  };
}

/** Returns a single row of panels and a grid of two columns, omitting those that exceed `space`. */
export function listComicFigures(context: LayoutContext, comic: Comic, space: FigureSpace) {
  const columnCounts = new Set([comic.photos.length, Math.min(2, comic.photos.length)]);
  return [...columnCounts]
    .map((columnCount) => createComicFigure(context, comic, space, columnCount))
    .filter((figure) => figure !== null);
}
