import type { HeightRange } from '../arithmetic';
import type { PageBuilder } from '../PageBuilder';

/** One way to set an article's photos or grid at a given width. It can take any height in its range. */
export interface Figure extends HeightRange {
  /** The width that stays empty on its two sides. */
  blankWidth: number;
  /** 0 at the preferred size; about 1 at a third of, or three times, that area. */
  badness: number;
  draw(builder: PageBuilder, x: number, y: number, height: number): void;
}

/** What the article allows its figure. */
export interface FigureSpace {
  width: number;
  maxHeight: number;
  /** The preferred area of a single photo. */
  photoArea: number;
}
