export const MAX_SENTENCE_LENGTH = 400;

/** A full stop after a digit or a short capitalised word (`10. Mai`, `Dr. Lee`) ends no sentence. */
const SENTENCE_END =
  /(?<!\d|\b[A-Z][a-z]{0,2}|\b[a-z])\.+["'”“’)]* |[!?…]+["'”“’)]* |[。！？।؟]+ ?/g;
const SPEAKABLE = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;

export interface Sentence {
  text: string;
  offset: number;
}

/** Returns where to divide an overlong sentence: at a space, else between two code points. */
function findDivision(text: string, start: number): number {
  const limit = start + MAX_SENTENCE_LENGTH;
  const spaceIndex = text.lastIndexOf(' ', limit - 1);
  if (spaceIndex > start) return spaceIndex + 1;
  return (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
}

/** Splits a paragraph into sentences of at most `MAX_SENTENCE_LENGTH` code units. */
export function splitSentences(text: string): Sentence[] {
  const ends = Array.from(text.matchAll(SENTENCE_END), (match) => match.index + match[0].length);
  const sentences: Sentence[] = [];
  let start = 0;
  for (const sentenceEnd of [...ends, text.length]) {
    while (start < sentenceEnd) {
      const isOverlong = sentenceEnd - start > MAX_SENTENCE_LENGTH;
      const end = isOverlong ? findDivision(text, start) : sentenceEnd;
      sentences.push({ text: text.slice(start, end).trim(), offset: start });
      start = end;
    }
  }
  return sentences.filter((sentence) => SPEAKABLE.test(sentence.text));
}
