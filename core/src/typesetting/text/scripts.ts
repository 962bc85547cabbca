/** Hebrew, Arabic, N'Ko and their neighbours, the presentation forms, and Adlam. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]|\ud83a[\udd00-\udd5f]/;
/**
 * The scripts whose widths depend on the renderer's font: Armenian to Georgian, Ethiopic, Khmer,
 * Mongolian, Ol Chiki, Tifinagh, Syloti Nagri, Javanese, and the right-to-left ones.
 */
const NATIVE_SCRIPTS =
  /[\u0530-\u10ff\u1200-\u139f\u1780-\u18af\u1c50-\u1cbf\u2d30-\u2d7f\ua800-\ua82f\ua980-\ua9df\ufb1d-\ufdff\ufe70-\ufefc]|\ud83a[\udd00-\udd5f]/;
/** Thai, Lao, Myanmar, Khmer and Javanese. Only a dictionary finds the ends of their words. */
const UNSPACED_SCRIPTS = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\ua980-\ua9df]/;
/** Telugu, Kannada, Tibetan, Myanmar, Khmer and Javanese stack consonants below the baseline. */
const STACKING_SCRIPTS = /[\u0c00-\u0cff\u0f00-\u109f\u1780-\u17ff\ua980-\ua9df]/;
/** Chinese, Japanese and Korean characters fill the whole em. */
const SQUARE_SCRIPTS = /[\u3040-\u9fff\uac00-\ud7af]/;
/** Vietnamese letters, which can have two accents. */
const STACKED_ACCENTS = /[\u1ea0-\u1ef9]/;
/** Includes every character of the patterns above, and no punctuation of Latin text. */
const BEYOND_EUROPEAN_SCRIPTS = /[\u0530-\u1fff\u2d30-\uffff]/;
const LETTERS = /[\p{L}\p{M}]/gu;
/** An address is in Latin letters whatever the language around it. */
const ADDRESSES = /(?:https?:\/\/|www\.|@)\S+/g;
const EMOJI = /\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}\u20e3]/u;
/** From this share of a passage's letters, the renderer wraps the passage. */
const MIN_NATIVE_SHARE = 1 / 3;

/** Returns the share (0-1) of the letters of `text` that match `pattern`. */
function getLetterShare(text: string, pattern: RegExp): number {
  if (!pattern.test(text)) return 0;
  const letters = text.replace(ADDRESSES, '').match(LETTERS) ?? [];
  return letters.filter((letter) => pattern.test(letter)).length / Math.max(1, letters.length);
}

/** Whether the renderer must wrap `text`. A few such words among others are `fallback` runs instead. */
export function needsNativeLayout(text: string): boolean {
  return getLetterShare(text, NATIVE_SCRIPTS) >= MIN_NATIVE_SHARE;
}

/** The direction of most letters, so that a foreign first word does not decide it. */
export function getDirection(text: string): 'ltr' | 'rtl' {
  return getLetterShare(text, RIGHT_TO_LEFT) > 0.5 ? 'rtl' : 'ltr';
}

export function hasRightToLeftScript(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_SCRIPTS.test(text);
}

/** Returns the line height that the main script of `text` needs, as a multiple of the font size. */
export function getMinLeading(text: string, isHeading: boolean): number {
  if (!BEYOND_EUROPEAN_SCRIPTS.test(text)) return 0;
  if (needsNativeLayout(text)) return STACKING_SCRIPTS.test(text) ? 1.8 : 1.55;
  if (!isHeading && getLetterShare(text, SQUARE_SCRIPTS) > 0.5) return 1.5;
  return STACKED_ACCENTS.test(text) ? 1.28 : 0;
}

export function isEmoji(grapheme: string): boolean {
  return EMOJI.test(grapheme);
}
