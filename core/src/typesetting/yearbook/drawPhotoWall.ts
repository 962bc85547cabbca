import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Photo } from '../../primitives';
import { createQuietWeekFigure } from '../figures/createQuietWeekFigure';
import { addPhotoElement, getAspectRatio } from '../figures/drawPhoto';
import type { Rect } from '../Page';
import type { PageBuilder } from '../PageBuilder';

const GAP = 4;
/** A row is stretched by at most this factor, which crops a tenth of its photos. */
const MAX_STRETCH = 1.11;
/** The numbers of photos in each row, from the fewest photos to the most. */
const ROW_PLANS = [
  [1],
  [2],
  [1, 1],
  [1, 2],
  [1, 3],
  [1, 4],
  [2, 1],
  [2, 2],
  [2, 3],
  [1, 2, 3],
  [2, 2, 3],
  [2, 3, 3],
  [2, 3, 4],
  [3, 2, 3, 2],
  [3, 2, 3, 3],
  [3, 3, 3, 3],
];

function getRowHeight(photos: Photo[], width: number): number {
  return (width - GAP * (photos.length - 1)) / sumBy(photos, getAspectRatio);
}

function createWall(photos: Photo[], plan: number[], rect: Rect) {
  const rows = range(plan.length).map((index) =>
    photos.slice(sum(plan.slice(0, index)), sum(plan.slice(0, index + 1))),
  );
  const gapsHeight = GAP * (rows.length - 1);
  const naturalHeight = sumBy(rows, (row) => getRowHeight(row, rect.width));
  return { rows, gapsHeight, naturalHeight, stretch: (rect.height - gapsHeight) / naturalHeight };
}

function drawIllustration(builder: PageBuilder, { x, y, width, height }: Rect): void {
  createQuietWeekFigure({ width, maxHeight: height, photoArea: 0 }).draw(builder, x, y, height);
}

/**
 * Fills `rect` with the first of `photos` in rows, or centres them in it if they cannot fill it. Of
 * the walls that fill it, it takes the one with the `fewest` or the `most` photos. Without photos, it
 * draws an illustration.
 */
export function drawPhotoWall(
  builder: PageBuilder,
  photos: Photo[],
  rect: Rect,
  preference: 'fewest' | 'most',
): void {
  const plans = preference === 'fewest' ? ROW_PLANS : [...ROW_PLANS].reverse();
  const walls = plans
    .filter((plan) => sum(plan) <= photos.length)
    .map((plan) => createWall(photos, plan, rect));
  const getMisfit = (stretch: number) => Math.max(MAX_STRETCH, stretch, 1 / stretch);
  const wall = minBy(walls, ({ stretch }) => getMisfit(stretch));
  if (!wall) return drawIllustration(builder, rect);
  builder.addRect(rect.x, rect.y, rect.width, rect.height, 'tint');
  const widthScale = Math.min(1, wall.stretch * MAX_STRETCH);
  const heightScale = Math.min(MAX_STRETCH, wall.stretch);
  let y = rect.y + (rect.height - wall.gapsHeight - wall.naturalHeight * heightScale) / 2;
  for (const row of wall.rows) {
    const naturalHeight = getRowHeight(row, rect.width);
    const height = naturalHeight * heightScale;
    const widths = row.map((photo) => getAspectRatio(photo) * naturalHeight * widthScale);
    let x = rect.x + (rect.width - sum(widths) - GAP * (row.length - 1)) / 2;
    row.forEach((photo, index) => {
      const width = widths[index] ?? 0;
      addPhotoElement(builder, photo, { x, y, width, height });
      x += width + GAP;
    });
    y += height + GAP;
  }
}
