import { sumBy } from 'es-toolkit/math/sumBy';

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

/** Photos of one width, one above the other. `aspectRatio` leaves out the gaps between them. */
interface PhotoStack {
  photos: Photo[];
  aspectRatio: number;
}

/** Side-by-side stacks of photos. */
type PhotoRow = PhotoStack[];

const MAX_ROW_LENGTH = 4;

/** Returns the gap between two photos of a figure that is `width` wide. */
export function getPhotoGap(width: number): number {
  return Math.min(6, width / 60);
}

function createStack(photos: Photo[]): PhotoStack {
  return { photos, aspectRatio: 1 / sumBy(photos, (photo) => 1 / getAspectRatio(photo)) };
}

/** Returns every partition of `stacks`, in order, into at most `maxRowCount` rows. */
function listRowPartitions(stacks: PhotoStack[], maxRowCount: number): PhotoRow[][] {
  if (stacks.length === 0) return [[]];
  const partitions: PhotoRow[][] = [];
  const minLength = Math.max(1, stacks.length - (maxRowCount - 1) * MAX_ROW_LENGTH);
  for (let length = minLength; length <= Math.min(stacks.length, MAX_ROW_LENGTH); length++) {
    const row = stacks.slice(0, length);
    for (const rest of listRowPartitions(stacks.slice(length), maxRowCount - 1))
      partitions.push([row, ...rest]);
  }
  return partitions;
}

/** Returns the partitions that start with one large photo beside a stack of two or three. */
function listFeaturedPartitions(photos: Photo[], stacks: PhotoStack[]): PhotoRow[][] {
  return [3, 4]
    .filter((length) => length <= photos.length)
    .flatMap((length) => {
      const featuredRow = [createStack(photos.slice(0, 1)), createStack(photos.slice(1, length))];
      return listRowPartitions(stacks.slice(length), 1).map((rest) => [featuredRow, ...rest]);
    });
}

/** Returns the partition with a stack of two before one large photo. */
function listMirroredPartitions(photos: Photo[]): PhotoRow[][] {
  if (photos.length !== 3) return [];
  return [[[createStack(photos.slice(0, 2)), createStack(photos.slice(2))]]];
}

function getRowHeight(row: PhotoRow, width: number, gap: number): number {
  let innerGapWidth = 0;
  let rowAspectRatio = 0;
  for (const { photos, aspectRatio } of row) {
    innerGapWidth += gap * (photos.length - 1) * aspectRatio;
    rowAspectRatio += aspectRatio;
  }
  return (width - gap * (row.length - 1) + innerGapWidth) / rowAspectRatio;
}

function arrangePhotoRows(rows: PhotoRow[], width: number, gap: number): Arrangement {
  const cells: PhotoCell[] = [];
  let top = 0;
  rows.forEach((row, rowIndex) => {
    const rowHeight = getRowHeight(row, width, gap);
    let x = 0;
    for (const { photos, aspectRatio } of row) {
      const stackWidth = (rowHeight - gap * (photos.length - 1)) * aspectRatio;
      let y = top;
      for (const photo of photos) {
        const height = stackWidth / getAspectRatio(photo);
        const isAtRowBottom = photo === photos.at(-1);
        cells.push({ photo, x, y, width: stackWidth, height, rowIndex, isAtRowBottom });
        y += height + gap;
      }
      x += stackWidth + gap;
    }
    top += rowHeight + gap;
  });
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
  const stacks = photos.map((photo) => createStack([photo]));
  const stackedPartitions = isMirrored
    ? listMirroredPartitions(photos)
    : listFeaturedPartitions(photos, stacks);
  return [...listRowPartitions(stacks, maxRowCount), ...stackedPartitions]
    .map((rows) => arrangePhotoRows(rows, width, gap))
    .filter(({ cells }) => cells.every((cell) => cell.width > 0 && cell.height > 0));
}
