import { isMailHeader } from './mailLines';
import type { ProseBlock } from './ProseBlock';
import { splitSentences } from './splitSentences';
import { createWordSet, LEADING_WORDS, listLowerCaseWords } from './words';

const MAX_RUN_IN_LENGTH = 42;
const MIN_PHRASE_WORD_COUNT = 2;
const MAX_FALLBACK_WORD_COUNT = 5;
/** A clause or a predicate starts at these words, so a phrase is complete before them. */
const CLAUSE_OPENERS = createWordSet(`
  and but because so when while which who that after before has have had is are was were will
  und aber weil als wenn dass denn hat haben ist sind war waren wird
`);

/** Returns the length of the opening phrase of `sentence`, or 0 if its first word is too long. */
export function getPhraseLength(sentence: string, maxLength: number): number {
  if (sentence.length <= maxLength) return sentence.length;
  const tokens = [...sentence.slice(0, 2 * maxLength).matchAll(/\S+/g)];
  const getWord = (index: number) => listLowerCaseWords(tokens[index]?.[0] ?? '')[0] ?? '';
  const ends = tokens
    .map(({ 0: token, index: offset }, index) => ({ token, index, length: offset + token.length }))
    .filter(
      ({ token, index, length }) =>
        length <= maxLength && !LEADING_WORDS.has(getWord(index)) && !/[.–—-]$/.test(token),
    );
  const phraseEnds = ends.filter(({ index }) => index + 1 >= MIN_PHRASE_WORD_COUNT);
  const end =
    phraseEnds.find(({ token }) => /[,:;]["”“]?$/.test(token)) ??
    phraseEnds.filter(({ index }) => CLAUSE_OPENERS.has(getWord(index + 1))).at(-1) ??
    phraseEnds.filter(({ index }) => LEADING_WORDS.has(getWord(index + 1))).at(-1) ??
    ends.filter(({ index }) => index < MAX_FALLBACK_WORD_COUNT).at(-1);
  return end?.length ?? 0;
}

/** Sets the opening words in bold: a short first sentence, or else its first phrase. */
export function addRunIn(blocks: ProseBlock[]): ProseBlock[] {
  const [first, ...others] = blocks;
  if (!first || first.kind === 'table' || first.kind === 'item') return blocks;
  if (isMailHeader(first.text)) return blocks;
  const sentence = splitSentences(first.text)[0]?.text ?? '';
  const end = getPhraseLength(sentence, MAX_RUN_IN_LENGTH);
  // The author's own emphasis or link marks the opening already.
  if (end === 0 || first.spans.some(({ start }) => start < end)) return blocks;
  return [{ ...first, spans: [{ start: 0, end, isBold: true }, ...first.spans] }, ...others];
}
