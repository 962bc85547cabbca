import { sumBy } from 'es-toolkit';

import type { Photo } from '../../primitives';
import { takeCheapest } from '../arithmetic';
import type { LayoutContext } from '../LayoutContext';
import type { PageBuilder } from '../PageBuilder';
import { drawPhoto } from './drawPhoto';
import type { Figure, FigureSpace } from './Figure';
import { listArrangements, type Arrangement } from './listArrangements';

export interface PhotoSet {
  photos: Photo[];
  postId: string | null;
  /** A drawing is framed and never cropped. */
  isDrawing: boolean;
}

/** The smallest visible fraction of a cropped photo. */
const MIN_VISIBLE = 0.901;
/** A photo beyond this ratio is a panorama or a long screenshot, and is shown whole. */
const MAX_CROPPED_ASPECT_RATIO = 2.1;
const MIN_PHOTO_SIDE = 72;
const ARRANGEMENT_COUNT = 3;
/** Height ranges of reduced arrangements, as fractions of the allowed height. */
const REDUCED_RANGES = [
  [0.8, 1],
  [0.6, 0.8],
  [0.3, 0.6],
] as const;

function canCrop({ photos, isDrawing }: PhotoSet): boolean {
  const isOrdinary = ({ width, height }: Photo) =>
    Math.max(width / height, height / width) <= MAX_CROPPED_ASPECT_RATIO;
  return !isDrawing && photos.every(isOrdinary);
}

/** The first of several photos should be the largest. */
function getBadness({ cells }: Arrangement, scale: number, photoArea: number): number {
  const preferredArea = photoArea / cells.length ** 0.6;
  const totalBadness = sumBy(cells, ({ width, height, x, y }) => {
    const emphasis = cells.length > 2 && x === 0 && y === 0 ? 2 : 1;
    const areaError = Math.log((width * height * scale * scale) / (preferredArea * emphasis));
    const smallness = Math.max(0, 1 - (Math.min(width, height) * scale) / MIN_PHOTO_SIDE);
    return areaError * areaError + 8 * smallness;
  });
  return totalBadness / cells.length;
}

export function listPhotoFigures(
  context: LayoutContext,
  set: PhotoSet,
  { width, maxHeight, photoArea }: FigureSpace,
): Figure[] {
  const visible = canCrop(set) ? MIN_VISIBLE : 1;
  const arrangements = listArrangements(set.photos, width, Math.min(4, width / 60));

  /** An arrangement lower than cropping allows is scaled down and centred. */
  const getScale = (arrangement: Arrangement, height: number) =>
    Math.min(1, height / (arrangement.height * visible));

  const createFigure = (arrangement: Arrangement, minHeight: number, maxFigureHeight: number) => {
    const typicalScale = getScale(arrangement, (minHeight + maxFigureHeight) / 2);
    const badness = getBadness(arrangement, typicalScale, photoArea);
    return {
      minHeight,
      maxHeight: maxFigureHeight,
      blankWidth: width * (1 - typicalScale),
      badness,
      cost: badness + 4 * (1 - typicalScale),
      draw(builder: PageBuilder, x: number, y: number, height: number) {
        const scaleX = getScale(arrangement, height);
        const scaleY = height / arrangement.height;
        for (const cell of arrangement.cells) {
          const rect = {
            x: x + (width * (1 - scaleX)) / 2 + cell.x * scaleX,
            y: y + cell.y * scaleY,
            width: cell.width * scaleX,
            height: cell.height * scaleY,
          };
          drawPhoto(context, builder, cell.photo, rect, set.postId);
          if (set.isDrawing) builder.addFrame(rect, Math.min(1.2, rect.width, rect.height), 'text');
        }
      },
    };
  };

  const fullWidthFigures = arrangements
    .filter(({ height }) => height * visible <= maxHeight)
    .map((arrangement) =>
      createFigure(
        arrangement,
        arrangement.height * visible,
        Math.min(arrangement.height / visible, maxHeight),
      ),
    );
  const figures = takeCheapest(fullWidthFigures, ARRANGEMENT_COUNT);
  const needsReduction = figures.length === 0 || context.isScreen || context.columnCount === 1;
  if (!needsReduction) return figures;
  const reducedFigures = REDUCED_RANGES.flatMap(([minFraction, maxFraction]) => {
    const candidates = arrangements
      .filter(({ height }) => height * visible > minFraction * maxHeight)
      .map((arrangement) =>
        createFigure(
          arrangement,
          minFraction * maxHeight,
          Math.min(maxFraction * maxHeight, arrangement.height * visible),
        ),
      );
    return takeCheapest(candidates, 1);
  });
  return [...figures, ...reducedFigures];
}
