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
  /** A reader's letter under the story that it answers. */
  | 'letter'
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
  /** Printed beside the passage, which is a name. */
  portrait?: Photo;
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
  /** In the order of `rows`. Only a screen has them. */
  rowTargets?: readonly TapTarget[];
  /** The same rows in fewer columns, for a narrow page on which `rows` would wrap. */
  narrowGrid?: TableGrid;
  isSpaced?: boolean;
}

export type TableGrid = Pick<TableBlock, 'rows' | 'alignments'>;

export type Block =
  TextBlock | TableBlock | { kind: 'bar'; passage: Passage; fraction: number; valueText: string };

export interface PhotoSet {
  photos: Photo[];
  /** In the order of `photos`. */
  captions?: (Passage | null)[];
  postId: string | null;
  /** A drawing is framed and never cropped. */
  isDrawing: boolean;
  /** These photos follow their story's main photo, so none of them needs to dominate. */
  isSecondary?: boolean;
  /** The large photo of three is on the right. */
  isMirrored?: boolean;
}

/** A post that an article prints. */
export interface PostReference {
  id: string;
  authorId: string;
  /** Names the post in the page overview and in PDF bookmarks. */
  title: string;
}

export interface ScoreboardSide {
  name: Passage;
  score: Passage | null;
}

/** The home side first. */
export type Scoreboard = readonly [ScoreboardSide, ScoreboardSide];

export type FigureSource =
  | ({ kind: 'photos' } & PhotoSet)
  | { kind: 'comic'; photos: Photo[]; postId: string; captions: Passage[] }
  | { kind: 'sudoku'; givens: string }
  | { kind: 'quietWeek' };

/** Anything that prints as one rectangular module, independent of style and geometry. */
export interface Article {
  id: string;
  /**
   * - `story`: a large headline over justified columns.
   * - `short`: a headline over a few ragged lines, under the figure.
   * - `picture`: a large figure over a caption.
   * - `series`: a part of a picture story, with its few words above the figure.
   * - `briefs`: several short posts under one heading. Each block's `target` names its post.
   * - `notice`: serious news in a frame.
   * - `quote`: centred display text.
   * - `note`: a small headline over ragged text.
   * - `box`: a note in the style's box.
   * - `table`: a table under a title bar, such as results or fixtures.
   */
  variant:
    | 'story'
    | 'short'
    | 'picture'
    | 'series'
    | 'briefs'
    | 'notice'
    | 'quote'
    | 'note'
    | 'box'
    | 'table';
  /**
   * - `serious`: news of a death or an illness. A page that starts with it holds no `light` article.
   * - `sensitive`: may be sad, so no playful filler follows it.
   */
  tone: 'serious' | 'sensitive' | 'neutral' | 'light';
  /** The position in a picture story, whose parts span the page and follow each other directly. */
  sequence: 'first' | 'next' | null;
  /** Shared by the articles that one list of letters or answers is split into, which keep their order. */
  threadId?: string;
  posts: PostReference[];
  kicker: Passage | null;
  scoreboard?: Scoreboard;
  /** A line such as "Dear all," above the headline. */
  greeting: Passage | null;
  headline: Passage | null;
  byline: Passage | null;
  /** Printed beside the byline. */
  portrait?: Photo;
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
   * - `named`: always headed, and holds no floating box.
   * - `labelled`: headed by a small label.
   * - `chapter`: has no heading, since a yearbook draws an opener, and starts with a lead.
   * - `floating`: may move forward to fill a gap.
   * - `separate`: the puzzles, which `PuzzleLayouter` draws after all other sections.
   */
  placement: 'news' | 'named' | 'labelled' | 'chapter' | 'floating' | 'separate';
  /** Lazy, so that laying out the first page converts only the articles that it needs. */
  listArticles(): Iterable<Article>;
}

export function listBlockPassages(block: Block): Passage[] {
  if (block.kind !== 'table') return [block.passage];
  return block.rows.flat().filter((cell) => cell !== null);
}

/** Whether `article` is a member's text under a full-size headline. */
export function isProseArticle({ variant }: Article): boolean {
  return (
    variant === 'story' || variant === 'short' || variant === 'picture' || variant === 'series'
  );
}

export function getTextLength({ blocks }: Pick<Article, 'blocks'>): number {
  let length = 0;
  for (const block of blocks)
    for (const { text } of listBlockPassages(block)) length += text.length;
  return length;
}

export function slicePhotoSet(photoSet: PhotoSet, start: number, end: number): PhotoSet {
  const { photos, captions } = photoSet;
  return { ...photoSet, photos: photos.slice(start, end), captions: captions?.slice(start, end) };
}
