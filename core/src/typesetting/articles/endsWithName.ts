import { splitSentences } from '../../text/splitSentences';
import type { Block } from './Article';

/** A closing such as "Love from Anna xx" has at most this many words. */
const MAX_CLOSING_WORD_COUNT = 4;

function listWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether `blocks` have some text and then a closing with `name`, which a byline would repeat. */
export function endsWithName(blocks: Block[], name: string): boolean {
  const last = blocks.at(-1);
  if (last?.kind !== 'text' || last.marker) return false;
  const sentences = splitSentences(last.passage.text);
  if (blocks.length === 1 && sentences.length === 1) return false;
  const words = listWords(sentences.at(-1)?.text ?? '');
  const nameWords = listWords(name);
  return (
    words.length <= MAX_CLOSING_WORD_COUNT &&
    nameWords.length > 0 &&
    nameWords.every((word) => words.includes(word))
  );
}
