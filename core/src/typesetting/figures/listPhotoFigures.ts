import { sumBy } from 'es-toolkit';

import type { Photo } from '../../primitives';
import { selectLowestCost } from '../arithmetic';
import type { LayoutContext } from '../LayoutContext';
import type { PageBuilder } from '../PageBuilder';
import { PENALTIES, PHOTOS } from '../tuning';
import { drawPhoto } from './drawPhoto';
import type { Figure, FigureSpace } from './Figure';
import { listArrangements, type Arrangement } from './listArrangements';

export interface PhotoSet {
  photos: Photo[];
  postId: string | null;
  /** A drawing is framed and never cropped. */
  isDrawing: boolean;
}

/** Height ranges of reduced arrangements, as fractions of the allowed height. */
const REDUCED_RANGES = [
  [0.8, 1],
  [0.6, 0.8],
  [0.3, 0.6],
] as const;

function canCrop({ photos, isDrawing }: PhotoSet): boolean {
  const hasCroppableAspectRatio = ({ width, height }: Photo) =>
    Math.max(width / height, height / width) <= PHOTOS.maxCroppedAspectRatio;
  return !isDrawing && photos.every(hasCroppableAspectRatio);
}

/** Returns the mean squared log error of the cell areas. The first of three or more should be doubled. */
function getSizePenalty({ cells }: Arrangement, scale: number, photoArea: number): number {
  const preferredArea = photoArea / cells.length ** PHOTOS.countExponent;
  const totalPenalty = sumBy(cells, ({ width, height, x, y }) => {
    const areaFactor = cells.length > 2 && x === 0 && y === 0 ? 2 : 1;
    const areaError = Math.log((width * height * scale * scale) / (preferredArea * areaFactor));
    const undersizeRatio = Math.max(0, 1 - (Math.min(width, height) * scale) / PHOTOS.minSide);
    return areaError * areaError + PENALTIES.undersizedPhoto * undersizeRatio;
  });
  return totalPenalty / cells.length;
}

export function listPhotoFigures(
  context: LayoutContext,
  photoSet: PhotoSet,
  { width, maxHeight, photoArea }: FigureSpace,
): Figure[] {
  const visibleRatio = canCrop(photoSet) ? PHOTOS.minVisibleRatio : 1;
  const arrangements = listArrangements(photoSet.photos, width, Math.min(4, width / 60));

  const getCroppedHeight = ({ height }: Arrangement) => height * visibleRatio;
  /** Below its cropped height, an arrangement is scaled down and centred. */
  const getScale = (arrangement: Arrangement, height: number) =>
    Math.min(1, height / getCroppedHeight(arrangement));

  const createFigure = (arrangement: Arrangement, minHeight: number, maxFigureHeight: number) => {
    const typicalScale = getScale(arrangement, (minHeight + maxFigureHeight) / 2);
    const penalty = getSizePenalty(arrangement, typicalScale, photoArea);
    return {
      minHeight,
      maxHeight: maxFigureHeight,
      blankWidth: width * (1 - typicalScale),
      penalty,
      cost: penalty + PENALTIES.scaledArrangement * (1 - typicalScale),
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
          drawPhoto(context, builder, cell.photo, rect, photoSet.postId);
          if (photoSet.isDrawing)
            builder.addFrame(rect, Math.min(1.2, rect.width, rect.height), 'text');
        }
      },
    };
  };

  const fullWidthFigures = arrangements
    .filter((arrangement) => getCroppedHeight(arrangement) <= maxHeight)
    .map((arrangement) => {
      const heightLimit = Math.min(arrangement.height / visibleRatio, maxHeight);
      return createFigure(arrangement, getCroppedHeight(arrangement), heightLimit);
    });
  const figures = selectLowestCost(fullWidthFigures, PHOTOS.arrangementCount);
  const needsReduction = figures.length === 0 || context.isScreen || context.columnCount === 1;
  if (!needsReduction) return figures;
  const reducedFigures = REDUCED_RANGES.flatMap(([minFraction, maxFraction]) => {
    const minHeight = minFraction * maxHeight;
    const candidates = arrangements
      .filter((arrangement) => getCroppedHeight(arrangement) > minHeight)
      .map((arrangement) => {
        const heightLimit = Math.min(maxFraction * maxHeight, getCroppedHeight(arrangement));
        return createFigure(arrangement, minHeight, heightLimit);
      });
    return selectLowestCost(candidates, 1);
  });
  return [...figures, ...reducedFigures];
}
