import type { LayoutContext } from '../LayoutContext';
import type { TapTarget } from '../Page';
import type { Row } from '../text/Row';

export const HEART_SIZE = 26;

export function hasHeartButton(context: LayoutContext, target: TapTarget | null | undefined) {
  return context.isScreen && target?.kind === 'post';
}

/**
 * Returns the result of `createRows` for `width`. On a screen, a post's rows are narrower, and
 * leave a square beside the last one for the reader's heart button.
 */
export function createHeartRows(
  context: LayoutContext,
  target: TapTarget | null | undefined,
  { width, isCentered }: { width: number; isCentered: boolean },
  createRows: (width: number) => Row[],
): Row[] {
  if (!context.isScreen || target?.kind !== 'post') return createRows(width);
  const inset = isCentered ? HEART_SIZE : 0;
  const rows = createRows(width - HEART_SIZE - inset);
  return rows.map((row, index) => ({
    ...row,
    draw(builder, x, y) {
      row.draw(builder, x + inset, y);
      if (index < rows.length - 1) return;
      builder.addRegion({ kind: 'heart', postId: target.postId }, context.text.sendHeart, {
        x: x + width - HEART_SIZE,
        y: y + (row.height - HEART_SIZE) / 2,
        width: HEART_SIZE,
        height: HEART_SIZE,
      });
    },
  }));
}
