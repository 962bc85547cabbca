import type { RichText } from './RichText';

export interface ProseText extends RichText {
  /**
   * - `paragraph`: running text.
   * - `line`: a line whose break the author chose, as in a poem, an address or a signature.
   * - `item`: an entry of a list.
   */
  kind: 'paragraph' | 'line' | 'item';
  /** A blank line precedes the block. */
  isSpaced: boolean;
  /** The bullet or number of an item. */
  marker?: string;
  /** The block was quoted with `>` in an email. */
  isQuoted?: boolean;
}

export interface ProseTable {
  kind: 'table';
  isSpaced: boolean;
  /** All rows have the same cell count. A cell's text may be empty. */
  rows: RichText[][];
  hasHeader: boolean;
  /** One entry a column. */
  alignments: ('left' | 'right')[];
}

export type ProseBlock = ProseText | ProseTable;
