import type { Photo } from '../../primitives';
import type { LayoutContext } from '../LayoutContext';
import { createTextRows, measurePassage } from '../text/createTextRows';
import type { Passage } from '../text/Passage';
import { joinRows, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';

/** In em of the body text. */
const PORTRAIT = { size: 2.3, gap: 0.5, padding: 0.2, minNameWidth: 7 };
const ALIGNMENT_FACTORS = { left: 0, justify: 0, center: 0.5, right: 1 };
const FULL_CROP = { x: 0, y: 0, width: 1, height: 1 };

/** Returns the rows of `name`, with `portrait` on their left unless it has expired or `width` is too small. */
export function createPortraitRows(
  { bodySize, hasExpiredPhotos }: LayoutContext,
  { name, portrait }: { name: Passage | null; portrait: Photo | undefined },
  style: TextStyle,
  width: number,
): Row[] {
  const size = PORTRAIT.size * bodySize;
  const inset = size + PORTRAIT.gap * bodySize;
  const hasRoom = width - inset >= PORTRAIT.minNameWidth * bodySize;
  if (!name || !portrait || hasExpiredPhotos || !hasRoom) return createTextRows(name, style, width);

  // The portrait and the name are aligned as one group.
  const nameWidth = Math.min(width - inset, measurePassage(name, style).width + style.fontSize);
  const offset = ALIGNMENT_FACTORS[style.align] * (width - inset - nameWidth);
  const nameRow = joinRows(createTextRows(name, { ...style, align: 'left' }, nameWidth));
  const height = Math.max(size + 2 * PORTRAIT.padding * bodySize, nameRow.height);
  const draw: Row['draw'] = (builder, x, y) => {
    builder.page.elements.push({
      kind: 'photo',
      x: x + offset,
      y: y + (height - size) / 2,
      width: size,
      height: size,
      photo: portrait,
      crop: FULL_CROP,
      isRound: true,
    });
    nameRow.draw(builder, x + offset + inset, y + (height - nameRow.height) / 2);
  };
  return [{ ...nameRow, height, draw }];
}
