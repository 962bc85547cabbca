import { splitSentences, type Sentence } from '../text/splitSentences';

const MAX_UTTERANCE_LENGTH = 400;
const SPEAKABLE = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;

/** Splits an overlong sentence at spaces, or between code points where it has none. */
function limitLength({ text, offset }: Sentence): Sentence[] {
  if (text.length <= MAX_UTTERANCE_LENGTH) return [{ text, offset }];
  const lastIndex = MAX_UTTERANCE_LENGTH - 1;
  const isInsideSurrogatePair = (text.codePointAt(lastIndex) ?? 0) > 0xffff;
  const hardLimit = isInsideSurrogatePair ? lastIndex : MAX_UTTERANCE_LENGTH;
  const endIndex = text.lastIndexOf(' ', lastIndex) + 1 || hardLimit;
  return [
    { text: text.slice(0, endIndex).trim(), offset },
    ...limitLength({ text: text.slice(endIndex), offset: offset + endIndex }),
  ];
}

/** Returns the speakable sentences of `text`, each of at most `MAX_UTTERANCE_LENGTH` code units. */
export function splitSpeech(text: string): Sentence[] {
  return splitSentences(text)
    .flatMap(limitLength)
    .filter((sentence) => SPEAKABLE.test(sentence.text));
}
