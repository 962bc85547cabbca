const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** The Indic scripts, Thai, Lao, Tibetan, Myanmar and Khmer. */
const SOUTH_ASIAN = /[\u0900-\u109f\u1780-\u17ff]/;
/** Tamil, Telugu, Kannada, Malayalam and Sinhala. */
const WIDE_SOUTH_ASIAN = /[\u0b80-\u0dff]/;
const NONSPACING_MARKS = /\p{Mn}/gu;
const EMOJI = /\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}\u20e3]/u;

/** Whether `text` holds a script that the renderer must shape and wrap. */
export function needsShaping(text: string): boolean {
  return RIGHT_TO_LEFT.test(text) || SOUTH_ASIAN.test(text);
}

/** The direction of the first letter. */
export function getDirection(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

export function isEmoji(grapheme: string): boolean {
  return EMOJI.test(grapheme);
}

/** Returns an overestimate of the width in em of a grapheme that no paper font has. */
export function estimateFallbackWidth(grapheme: string): number {
  if (!needsShaping(grapheme)) return 1;
  const letterCount = grapheme.replace(NONSPACING_MARKS, '').length;
  if (RIGHT_TO_LEFT.test(grapheme)) return letterCount * 0.64;
  return letterCount * (WIDE_SOUTH_ASIAN.test(grapheme) ? 1 : 0.7);
}
