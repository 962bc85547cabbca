/**
 * Mathematical, letterlike, circled, squared and full-width letters, and ligatures. Other
 * compatibility characters, such as `½`, `²` and `™`, keep their meaning only as they are.
 */
const STYLED_LETTER =
  /[\u{1d400}-\u{1d7ff}ℂℊ-ℎℐ-ℒℕℙ-ℝℤℨℬℭℯ-ℱℳℴⒶ-ⓩ\u{1f130}-\u{1f149}Ａ-Ｚａ-ｚﬀ-ﬆ](?!\ufe0f)/gu;

/** Turns `𝗕𝗶𝗴` into `Big`. */
export function replaceStyledLetters(text: string): string {
  return text.replace(STYLED_LETTER, (letter) => letter.normalize('NFKC'));
}
