import { findLinks } from '../text/findLinks';
import { splitSentences, type Sentence } from '../text/splitSentences';

const MAX_UTTERANCE_LENGTH = 400;
const SPEAKABLE = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;

/** What is said in place of an address. Most other languages have borrowed the English words. */
const ADDRESS_NAMES = {
  en: { web: 'link', email: 'email address' },
  de: { web: 'Link', email: 'E-Mail-Adresse' },
};

function replaceLinks(text: string, language: string): string {
  const names = language === 'de' ? ADDRESS_NAMES.de : ADDRESS_NAMES.en;
  return findLinks(text).reduceRight(
    (result, { start, end, url }) =>
      result.slice(0, start) +
      (url?.startsWith('mailto:') ? names.email : names.web) +
      result.slice(end),
    text,
  );
}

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
export function splitSpeech(text: string, language: string): Sentence[] {
  return splitSentences(text)
    .map((sentence) => ({ ...sentence, text: replaceLinks(sentence.text, language) }))
    .flatMap(limitLength)
    .filter((sentence) => SPEAKABLE.test(sentence.text));
}
