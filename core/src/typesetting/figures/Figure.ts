import type { HeightRange } from '../arithmetic';
import type { PageBuilder } from '../PageBuilder';

/** One layout of an article's photos or grid at a given width. Its height is variable. */
export interface Figure extends HeightRange {
  /** The total blank width on its left and right. */
  blankWidth: number;
  /** 0 at the preferred size; about 1 at a third of, or three times, that area. */
  penalty: number;
  draw(builder: PageBuilder, x: number, y: number, height: number): void;
}

/** The size constraints of an article's figure. */
export interface FigureSpace {
  width: number;
  maxHeight: number;
  /** The preferred area of a single photo. */
  photoArea: number;
}
