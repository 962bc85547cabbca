import type { TextSpan } from '../../text/RichText';

export interface PassageSpan extends TextSpan {
  /** The author's name after a brief or a caption, in small grey capitals. */
  isSignature?: boolean;
}

/** One paragraph, headline or label. `text` is non-empty, trimmed and single-spaced. */
export interface Passage {
  id: string;
  text: string;
  /** Sorted, and never overlapping. */
  spans?: readonly PassageSpan[];
  /** An ISO 639-1 code, or `other`. The default is the paper's language. */
  language?: string;
  /** What read-aloud says in place of `text`. The empty string skips the passage. */
  speech?: string;
}

/** Returns `passage` with `name`, which is trimmed and single-spaced, after its last word. */
export function appendSignature(passage: Passage, name: string): Passage {
  if (name === '') return passage;
  const text = `${passage.text} ${name}`;
  const signature = { start: text.length - name.length, end: text.length, isSignature: true };
  return { ...passage, text, spans: [...(passage.spans ?? []), signature] };
}
