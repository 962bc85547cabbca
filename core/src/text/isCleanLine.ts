/** Latin letters and common marks, which NFC leaves unchanged. The soft hyphen is not among them. */
const NEEDS_CLEANING = /[^ -~\u00a1-\u00ac\u00ae-\u024f\u2010-\u2027€]| {2}/;

/** Tests whether `text` is one line of printable characters with single spaces, as most text is. */
export function isCleanLine(text: string): boolean {
  return !NEEDS_CLEANING.test(text);
}
