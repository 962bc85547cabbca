import { normalizeLine, normalizeText } from '../composition/normalizeText';

/** A proposed headline that was cut off has at least this length. */
const MIN_CUT_LENGTH = 20;

/** Up to the end of a line that certainly prints, so that the rest of the body is not normalised. */
const OPENING = /^\W*\w.*/;

/**
 * Tests whether `headline` is only the first sentence or line of `body`, whole or cut off. Back
 * issues store such a headline for each post that had none, and some authors type one.
 */
export function repeatsOpening(headline: string, body: string): boolean {
  const title = normalizeLine(headline).toLowerCase();
  const opening = normalizeText(OPENING.exec(body)?.[0] ?? body);
  const firstLine = normalizeLine(opening.split('\n', 1)[0] ?? '').toLowerCase();
  const isCutOff = title.endsWith('…') && title.length > MIN_CUT_LENGTH;
  if (isCutOff && firstLine.startsWith(title.slice(0, -1))) return true;
  if (!firstLine.startsWith(title)) return false;
  const isTerminated = /[.!?…。！？।؟]["'”“’»«)」』）]{0,3}$/.test(title);
  return isTerminated || /^(?:[,:;]?$|[.!?]+(?: |$))/.test(firstLine.slice(title.length));
}
