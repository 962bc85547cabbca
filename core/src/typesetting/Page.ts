import type { Photo } from '../primitives';
import type { PuzzleKind } from '../puzzles/puzzleSchemas';
import type { FontId } from './fonts';
import type { ColorRole } from './paperStyles';
import type { TextStyle } from './text/TextStyle';

/** In points, from the page's top left corner; y grows downwards. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The space for one line of text; `y` is its top. */
export type LineBox = Omit<Rect, 'height'>;

/** A part of a line. A renderer positions each run by its own `x`. */
export interface TextRun {
  /**
   * - `text`: `fontId` has every character. Draw it with default shaping (kerning and ligatures)
   *   and with the line's `tracking` and `wordSpacing`.
   * - `emoji`: one emoji grapheme. Draw it `fontSize` wide, centred in `width`.
   * - `fallback`: no paper font has these characters (CJK, a Hebrew phrase, symbols). Shape them in
   *   a fallback font without extra spacing, centred in `width`, which is an estimate.
   */
  kind: 'text' | 'emoji' | 'fallback';
  text: string;
  /** Offset from the line's `x`. */
  x: number;
  width: number;
  fontId: FontId;
}

/** One line of text that the engine has broken and spaced, or the part of it in one format. */
export interface LineElement {
  kind: 'line';
  x: number;
  baseline: number;
  /** Total advance, including tracking and word spacing. */
  width: number;
  fontSize: number;
  color: ColorRole;
  /** `ja` selects the Japanese forms of Chinese characters. */
  language: string;
  /** Points added after every character of a `text` run, spaces included. May be negative. */
  tracking: number;
  /** Points added after every U+0020, on top of `tracking`. May be negative. */
  wordSpacing: number;
  /** Scales each `text` run horizontally, with its spacing. Every `x` and `width` already includes it. */
  scaleX: number;
  runs: TextRun[];
  /** The line is rotated by 180 degrees about the point that `getLineCenter` returns. */
  isUpsideDown?: boolean;
}

/** A range of a `NativeTextElement` in another font or colour. */
export interface NativeTextSpan {
  start: number;
  end: number;
  fontId: FontId;
  color: ColorRole;
}

/**
 * Text in a script that needs shaping (Arabic, Hebrew, Indic, Thai). The renderer wraps it and
 * orders it bidirectionally; the rectangle is sized from an estimate of its width.
 */
export interface NativeTextElement extends Rect {
  kind: 'nativeText';
  /** In logical order, without line breaks. It may hold Latin text and emoji too. */
  text: string;
  /** Sorted, and never overlapping. */
  spans: NativeTextSpan[];
  /** The font of the characters that it covers. */
  fontId: FontId;
  fontSize: number;
  lineHeight: number;
  color: ColorRole;
  language: string;
  direction: 'ltr' | 'rtl';
  /** Physical alignment, whatever the `direction`. */
  align: 'left' | 'center' | 'right';
}

export interface PhotoElement extends Rect {
  kind: 'photo';
  photo: Photo;
  /** The visible part, in fractions (0-1) of the photo's size. Always centred, never distorted. */
  crop: Rect;
  /** A portrait: clipped to a circle, and without a placeholder icon if it is missing. */
  isRound?: boolean;
}

/** A filled rectangle. Rules are thin rectangles. */
export interface RectElement extends Rect {
  kind: 'rect';
  color: ColorRole;
}

/** A vector shape. A renderer translates by `x` and `y`, then scales by `scale`. */
export interface PathElement extends Rect {
  kind: 'path';
  /** SVG path data within `width / scale` by `height / scale`. */
  data: string;
  scale: number;
  fill: ColorRole | null;
  /** Drawn with round caps and joins. */
  stroke: ColorRole | null;
  /** In path units, before `scale`. */
  strokeWidth: number;
}

export type PageElement =
  LineElement | NativeTextElement | PhotoElement | RectElement | PathElement;

export type TapTarget =
  | { kind: 'post'; postId: string }
  /** An empty square beside a byline on a screen page, for the reader's own heart button. */
  | { kind: 'heart'; postId: string }
  | { kind: 'letter'; letterId: string }
  | { kind: 'answer'; answerId: string }
  /** A question for the board or the boss. */
  | { kind: 'question'; questionId: string }
  /** A row of the fixtures box. */
  | { kind: 'event'; eventId: string }
  /** `postId` is null for a cover photo and a recalled photo. */
  | { kind: 'photo'; photo: Photo; postId: string | null }
  | { kind: 'puzzle'; puzzle: PuzzleKind }
  /** A web, mail or phone link in a member's text. */
  | { kind: 'url'; url: string }
  /** An index entry: opens the page that has the `Anchor` with this id. */
  | { kind: 'link'; anchorId: string };

export interface TapRegion extends Rect {
  target: TapTarget;
  /** Accessibility label, in the paper's language. */
  label: string;
}

/** A position in the text that is the same in every style, text size and geometry. */
export interface TextPosition {
  /** Identifies one paragraph, headline or label. */
  passageId: string;
  /** UTF-16 index in that passage's text. */
  offset: number;
}

/** The part of a passage that lies in one column, starting at `offset`. */
export interface PageParagraph extends Rect, TextPosition {
  /** Unhyphenated, in its original case, including the drop cap. */
  text: string;
  isHeading: boolean;
}

/** The start of a section or a story, for the index, the page overview and PDF bookmarks. */
export interface Anchor {
  kind: 'section' | 'story';
  /** For a story, the post's id. */
  id: string;
  title: string;
  y: number;
}

/** A page number that is unknown until layout is complete. See `resolvePageReferences`. */
export interface PageReference {
  anchorId: string;
  box: LineBox;
  style: TextStyle;
}

export interface Page {
  /** Starts at 1. */
  number: number;
  width: number;
  height: number;
  /** In paint order, over the palette's `background`. */
  elements: PageElement[];
  /** Where regions overlap, the later one is on top. */
  regions: TapRegion[];
  /** In reading order. */
  paragraphs: PageParagraph[];
  /** In reading order. */
  anchors: Anchor[];
  /** Renderers ignore these. */
  references: PageReference[];
}
