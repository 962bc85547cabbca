import { splitSentences } from '../../text/splitSentences';
import { listLowerCaseWords } from '../../text/words';
import type { Block } from './Article';

/** A closing such as "Love from Anna xx" has at most this many words. */
const MAX_CLOSING_WORD_COUNT = 4;

/** Whether `blocks` have some text and then a closing with `name`, which a byline would repeat. */
export function endsWithName(blocks: Block[], name: string): boolean {
  const last = blocks.at(-1);
  if (last?.kind !== 'text' || last.marker) return false;
  const { text } = last.passage;
  const nameWords = listLowerCaseWords(name);
  const lowerCaseText = text.toLowerCase();
  if (nameWords.length === 0 || !nameWords.every((word) => lowerCaseText.includes(word)))
    return false;
  const sentences = splitSentences(text);
  if (blocks.length === 1 && sentences.length === 1) return false;
  const words = listLowerCaseWords(sentences.at(-1)?.text ?? '');
  return words.length <= MAX_CLOSING_WORD_COUNT && nameWords.every((word) => words.includes(word));
}
