import { getCenteredRect } from '../arithmetic';
import type { Figure, FigureSpace } from './Figure';

const VIEW_BOX_WIDTH = 240;
const VIEW_BOX_HEIGHT = 130;
const CUP = 'M84 62h66v12c0 20-13 34-33 34S84 94 84 74z';
const SAUCER = 'M70 108h94c-3 6-10 9-18 9H88c-8 0-15-3-18-9z';
const NEWSPAPER = 'M172 117l9-13h48l-9 13z';
const LEAVES =
  'M37 72C24 70 19 60 20 50c11 2 18 10 17 22zM39 62c-3-13 2-23 11-28 4 10 0 22-11 28zM39 82c3-10 11-14 21-13-2 9-10 14-21 13z';
const POT = 'M24 94h29l-4 23H28z';
const LINES =
  'M150 68h7a11.5 11.5 0 0 1 0 23h-11M38 94V62M8 117h224M186 109h32M183 113h22M86 76h62';
const STEAM =
  'M103 52c-7-9 7-14 0-24M117 52c-8-12 9-21 0-37M131 52c-7-9 7-14 0-24M196 28q5-6 10 0q5-6 10 0M181 42q4-5 8 0q4-5 8 0';

/** Returns the illustration for an issue without posts: a cup of tea on a windowsill. */
export function createQuietWeekFigure({ width, maxHeight }: FigureSpace): Figure {
  const naturalHeight = Math.min((width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH, maxHeight);
  return {
    minHeight: 0.6 * naturalHeight,
    maxHeight: Math.min(1.3 * naturalHeight, maxHeight),
    blankWidth: 0,
    penalty: 0,
    draw(builder, x, y, height) {
      const scale = 0.9 * Math.min(width / VIEW_BOX_WIDTH, height / VIEW_BOX_HEIGHT);
      const bounds = { x, y, width, height };
      const rect = getCenteredRect(bounds, VIEW_BOX_WIDTH * scale, VIEW_BOX_HEIGHT * scale);
      const outline = { stroke: 'text', strokeWidth: 1.4, scale } as const;
      builder.addRect(x, y, width, height, 'tint');
      builder.addPath(rect, CUP + SAUCER + NEWSPAPER + POT, { ...outline, fill: 'background' });
      builder.addPath(rect, LEAVES, { fill: 'accent', scale });
      builder.addPath(rect, LINES, outline);
      builder.addPath(rect, STEAM, { ...outline, stroke: 'accent' });
    },
  };
}
