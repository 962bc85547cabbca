import { sumBy } from 'es-toolkit/math/sumBy';

import { selectLowestCost } from '../arithmetic';
import type { PhotoSet } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import { PENALTIES, PHOTOS } from '../tuning';
import { getMaxPhotoScale } from './drawPhoto';
import type { Figure, FigureSpace } from './Figure';
import { listArrangements, type Arrangement } from './listArrangements';
import {
  drawArrangement,
  getWidthScale,
  measureArrangement,
  type MeasuredArrangement,
} from './measureArrangement';

/** Height ranges of reduced arrangements, as fractions of the allowed height. */
const REDUCED_RANGES = [
  [0.8, 1],
  [0.6, 0.8],
  [0.3, 0.6],
] as const;

/** Returns the mean squared log error of the cell areas. A main photo should have double the area. */
function getSizePenalty(
  { cells }: Arrangement,
  scale: number,
  photoArea: number,
  hasMainPhoto: boolean,
): number {
  const preferredArea = photoArea / cells.length ** PHOTOS.countExponent;
  const totalPenalty = sumBy(cells, ({ width, height, x, y }) => {
    const areaFactor = hasMainPhoto && x === 0 && y === 0 ? 2 : 1;
    const areaError = Math.log((width * height * scale * scale) / (preferredArea * areaFactor));
    const undersizeRatio = Math.max(0, 1 - (Math.min(width, height) * scale) / PHOTOS.minSide);
    const oversizeFactor = areaError > 0 ? PENALTIES.oversizedPhotoFactor : 1;
    return oversizeFactor * areaError * areaError + PENALTIES.undersizedPhoto * undersizeRatio;
  });
  return totalPenalty / cells.length;
}

function isFirstPhotoDominant({ cells }: Arrangement): boolean {
  const { width = 0, height = 0 } = cells[0] ?? {};
  return cells.every(
    (cell, index) =>
      index === 0 || width * height >= PHOTOS.minMainAreaRatio * (cell.width * cell.height),
  );
}

/** Returns the fraction of the arrangement's area that its photos cover at `scale`. */
function getCoveredRatio(context: LayoutContext, { cells }: Arrangement, scale: number): number {
  const coveredArea = sumBy(cells, (cell) => {
    const photoScale = Math.min(1, getMaxPhotoScale(context, cell.photo, cell) / scale);
    return cell.width * cell.height * photoScale ** 2;
  });
  return (scale * coveredArea) / sumBy(cells, (cell) => cell.width * cell.height);
}

/** Returns the layouts of `photoSet`. It has none only if its captions do not fit. */
export function listPhotoFigures(
  context: LayoutContext,
  photoSet: PhotoSet,
  { width, maxHeight, photoArea }: FigureSpace,
): Figure[] {
  const { photos, isSecondary, isDrawing, isMirrored } = photoSet;
  const hasMainPhoto = photos.length > 1 && !isSecondary && !isDrawing;
  const arrangements = listArrangements(photos, width, isMirrored);
  const measureArrangements = (candidates: Arrangement[]) =>
    candidates.flatMap(
      (candidate) => measureArrangement(context, photoSet, candidate, width) ?? [],
    );

  /** `low` and `high` bound the height of the photos, without their captions. */
  function createFigure(
    arrangement: MeasuredArrangement,
    low: number,
    high: number,
  ): Figure & { cost: number } {
    const scale = getWidthScale(arrangement, (low + high) / 2);
    const coveredRatio = getCoveredRatio(context, arrangement, scale);
    const penalty =
      getSizePenalty(arrangement, scale, photoArea, hasMainPhoto) +
      PENALTIES.scaledArrangement * (1 - coveredRatio) +
      (hasMainPhoto && !isFirstPhotoDominant(arrangement) ? PENALTIES.noMainPhoto : 0);
    return {
      minHeight: low + arrangement.captionHeight,
      maxHeight: high + arrangement.captionHeight,
      blankWidth: width * (1 - coveredRatio),
      penalty,
      cost: penalty,
      draw: (builder, x, y, height) =>
        drawArrangement(context, builder, photoSet, arrangement, { x, y, height }),
    };
  }

  const getHeightLimit = (arrangement: MeasuredArrangement, fraction: number) =>
    Math.min(arrangement.maxHeight, fraction * (maxHeight - arrangement.captionHeight));

  const listFullWidthFigures = (candidates: Arrangement[]) =>
    measureArrangements(
      candidates.filter(({ height }) => height * PHOTOS.minVisibleRatio <= maxHeight),
    ).flatMap((arrangement) => {
      const high = getHeightLimit(arrangement, 1);
      const low = arrangement.croppedHeight;
      return low <= high ? createFigure(arrangement, low, high) : [];
    });

  const dominatedFigures = hasMainPhoto
    ? listFullWidthFigures(arrangements.filter(isFirstPhotoDominant))
    : [];
  const fullWidthFigures =
    dominatedFigures.length > 0 ? dominatedFigures : listFullWidthFigures(arrangements);
  const figures = selectLowestCost(fullWidthFigures, PHOTOS.arrangementCount);
  if (figures.length > 0) return figures;

  // Captions are broken for their photo's full width, so only a single photo can shrink above one.
  const reducibleArrangements = measureArrangements(arrangements).filter(
    ({ captionHeight, cells }) =>
      captionHeight === 0 || (cells.length === 1 && captionHeight < maxHeight / 2),
  );
  return REDUCED_RANGES.flatMap(([minFraction, maxFraction], index) => {
    const isSmallest = index === REDUCED_RANGES.length - 1;
    const candidates = reducibleArrangements.flatMap((arrangement) => {
      const high = Math.min(getHeightLimit(arrangement, maxFraction), arrangement.croppedHeight);
      const low = minFraction * (maxHeight - arrangement.captionHeight);
      if (low < high) return createFigure(arrangement, low, high);
      // A photo with few pixels is smaller than every range.
      return isSmallest ? createFigure(arrangement, high, high) : [];
    });
    return selectLowestCost(candidates, 1);
  });
}
