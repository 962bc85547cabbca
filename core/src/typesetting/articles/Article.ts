import type { Photo } from '../../primitives';
import type { IconName } from '../figures/icons';
import type { TapTarget } from '../Page';
import type { Passage } from '../text/Passage';

export type BlockRole =
  /** Running text: justified in a story, large in a quotation. */
  | 'body'
  /** A line that keeps its break, as in a poem or an address. It is ragged, and its overflow hangs. */
  | 'verse'
  | 'strong'
  | 'signature'
  | 'label'
  | 'bullet'
  | 'hearts'
  | 'footnote';

export interface TextBlock {
  kind: 'text';
  role: BlockRole;
  passage: Passage;
  /** Separated from the block before it. */
  isSpaced?: boolean;
  keepsWithNext?: boolean;
  /** A bullet, number or letter that hangs in the left margin. */
  marker?: string;
  target?: TapTarget;
  /** Printed only in this medium. */
  medium?: 'print' | 'screen';
}

export interface TableBlock {
  kind: 'table';
  /** Each row has one cell for each of `alignments`. An empty cell is null. */
  rows: (Passage | null)[][];
  /** A column of numbers is aligned right. */
  alignments: readonly ('left' | 'right')[];
  hasHeader: boolean;
  isSpaced?: boolean;
}

export type Block =
  | TextBlock
  | TableBlock
  | { kind: 'bar'; passage: Passage; fraction: number; valueText: string }
  | { kind: 'link'; passage: Passage; anchorId: string };

export type FigureSource =
  | { kind: 'photos'; photos: Photo[]; postId: string | null; isDrawing: boolean }
  | { kind: 'comic'; photos: Photo[]; postId: string; captions: Passage[] }
  | { kind: 'sudoku'; givens: string }
  | { kind: 'quietWeek' };

/** Anything that prints as one rectangular module, independent of style and geometry. */
export interface Article {
  id: string;
  /**
   * - `story`: a large headline over justified columns.
   * - `picture`: a large figure over a caption.
   * - `quote`: centred display text.
   * - `note`: a small headline over ragged text.
   * - `box`: a note in the style's box.
   */
  variant: 'story' | 'picture' | 'quote' | 'note' | 'box';
  kicker: Passage | null;
  headline: Passage | null;
  byline: Passage | null;
  icon: IconName | null;
  figure: FigureSource | null;
  blocks: Block[];
  target: TapTarget | null;
  /** The kicker and the headline stand above the module, as the front page's banner. */
  isTitleDrawn?: boolean;
}

export interface ArticleSection {
  id: string;
  title: string;
  articleCount: number;
  /**
   * - `news`: headed when it is long enough.
   * - `named`: always headed.
   * - `chapter`: headed, and starts a page.
   * - `floating`: may move forward to fill a gap.
   * - `separate`: the puzzles, which `PuzzleLayouter` draws after all other sections.
   */
  placement: 'news' | 'named' | 'chapter' | 'floating' | 'separate';
  /** Lazy, so that laying out the first page converts only the articles that it needs. */
  listArticles(): Iterable<Article>;
}

export function listBlockPassages(block: Block): Passage[] {
  if (block.kind !== 'table') return [block.passage];
  return block.rows.flat().filter((cell) => cell !== null);
}
