/** One paragraph, headline or label. `text` is non-empty, trimmed and single-spaced. */
export interface Passage {
  id: string;
  text: string;
  /** What read-aloud says in place of `text`. The empty string skips the passage. */
  speech?: string;
}
