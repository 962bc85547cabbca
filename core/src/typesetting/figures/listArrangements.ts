import { sumBy } from 'es-toolkit';

import type { Photo } from '../../primitives';
import type { Rect } from '../Page';
import { getAspectRatio } from './drawPhoto';

export interface PhotoCell extends Rect {
  photo: Photo;
  rowIndex: number;
  /** False for the upper photos of a stack, which have no room for a caption. */
  isAtRowBottom: boolean;
}

/** Photos that tile a rectangle at their own aspect ratios. `cells` are in the photos' order. */
export interface Arrangement {
  cells: PhotoCell[];
  height: number;
}

/** Side-by-side stacks of photos. */
type PhotoRow = Photo[][];

const MAX_ROW_LENGTH = 4;

/** Returns the gap between two photos of a figure that is `width` wide. */
export function getPhotoGap(width: number): number {
  return Math.min(6, width / 60);
}

function getStackAspectRatio(stack: Photo[]): number {
  return 1 / sumBy(stack, (photo) => 1 / getAspectRatio(photo));
}

/** Returns every partition of `photos`, in order, into at most `maxRowCount` rows. */
function listRowPartitions(photos: Photo[], maxRowCount: number): PhotoRow[][] {
  if (photos.length === 0) return [[]];
  if (photos.length > maxRowCount * MAX_ROW_LENGTH) return [];
  const partitions: PhotoRow[][] = [];
  for (let length = 1; length <= Math.min(photos.length, MAX_ROW_LENGTH); length++) {
    const row = photos.slice(0, length).map((photo) => [photo]);
    for (const rest of listRowPartitions(photos.slice(length), maxRowCount - 1))
      partitions.push([row, ...rest]);
  }
  return partitions;
}

/** Returns the partitions that start with one large photo beside a stack of two or three. */
function listFeaturedPartitions(photos: Photo[]): PhotoRow[][] {
  return [3, 4]
    .filter((length) => length <= photos.length)
    .flatMap((length) => {
      const featuredRow = [photos.slice(0, 1), photos.slice(1, length)];
      return listRowPartitions(photos.slice(length), 1).map((rest) => [featuredRow, ...rest]);
    });
}

/** Returns the partition with a stack of two before one large photo. */
function listMirroredPartitions(photos: Photo[]): PhotoRow[][] {
  return photos.length === 3 ? [[[photos.slice(0, 2), photos.slice(2)]]] : [];
}

function arrangePhotoRows(rows: PhotoRow[], width: number, gap: number): Arrangement {
  const cells: PhotoCell[] = [];
  let top = 0;
  for (const [rowIndex, row] of rows.entries()) {
    const innerGapWidth = sumBy(
      row,
      (stack) => gap * (stack.length - 1) * getStackAspectRatio(stack),
    );
    const rowHeight =
      (width - gap * (row.length - 1) + innerGapWidth) / sumBy(row, getStackAspectRatio);
    let x = 0;
    for (const stack of row) {
      const stackWidth = (rowHeight - gap * (stack.length - 1)) * getStackAspectRatio(stack);
      let y = top;
      for (const photo of stack) {
        const height = stackWidth / getAspectRatio(photo);
        const isAtRowBottom = photo === stack.at(-1);
        cells.push({ photo, x, y, width: stackWidth, height, rowIndex, isAtRowBottom });
        y += height + gap;
      }
      x += stackWidth + gap;
    }
    top += rowHeight + gap;
  }
  return { cells, height: top - gap };
}

/** Returns the ways to tile `width` with one to six photos. `isMirrored` puts a stack on the left. */
export function listArrangements(
  photos: Photo[],
  width: number,
  isMirrored = false,
): Arrangement[] {
  const gap = getPhotoGap(width);
  const maxRowCount = photos.length > 4 ? 3 : 2;
  const stackedPartitions = isMirrored
    ? listMirroredPartitions(photos)
    : listFeaturedPartitions(photos);
  return [...listRowPartitions(photos, maxRowCount), ...stackedPartitions]
    .map((rows) => arrangePhotoRows(rows, width, gap))
    .filter(({ cells }) => cells.every((cell) => cell.width > 0 && cell.height > 0));
}
