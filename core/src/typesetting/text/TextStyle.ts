import type { FontId } from '../fonts';
import type { ColorRole } from '../paperStyles';

export interface TextStyle {
  fontId: FontId;
  fontSize: number;
  lineHeight: number;
  color: ColorRole;
  align: 'justify' | 'left' | 'center' | 'right';
  /** In em. */
  tracking: number;
  isUppercase: boolean;
  /** As in `Passage`. */
  language: string;
  /** When false, only a word that is wider than its line is split. */
  isHyphenated: boolean;
  /** A heading stays with the row that follows it. Like centred text, it has lines of even length. */
  isHeading: boolean;
  /** How much wider or narrower the letters of a justified line may be drawn, as a ratio. */
  maxExpansion: number;
  /** Replaces these fields within a signature. */
  signatureFormat: Pick<TextStyle, 'fontId' | 'fontSize' | 'tracking' | 'isUppercase'>;
  /** A signature at the size of the text would read as its last word, so it gets its own line. */
  breaksBeforeSignature: boolean;
  /** The share of a line's width that text may fill by estimate, if the renderer wraps it. */
  nativeWidthRatio: number;
}

const GREEK_LETTER = /[\u0386-\u03ce]/;
/** Of the languages with Latin script, only those that capitalize i as İ have these. */
const TURKISH_LETTER = /[ğĞıİ]/;

/** Greek capitals have no accents. The word's letters decide, because a name can be in any language. */
function convertWordToUppercase(word: string): string {
  if (GREEK_LETTER.test(word)) return word.toLocaleUpperCase('el');
  return TURKISH_LETTER.test(word) ? word.toLocaleUpperCase('tr') : word.toUpperCase();
}

export function applyCase(text: string, style: TextStyle): string {
  return style.isUppercase ? text.replace(/\S+/g, convertWordToUppercase) : text;
}

/** Returns `style` without justification and hyphenation. */
export function getRaggedStyle(style: TextStyle): TextStyle {
  return style.align === 'justify' ? { ...style, align: 'left', isHyphenated: false } : style;
}
