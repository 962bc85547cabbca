import { maxBy } from 'es-toolkit/array/maxBy';
import { uniq } from 'es-toolkit/array/uniq';

import type { Language } from '../primitives';
import { createWordSet, listLowerCaseWords } from './words';

/** The most frequent words of each language. A word of several languages counts for each. */
const FREQUENT_WORDS = {
  en: `the and of to in is it was for with on at we i you he she they that this have has had are were
    be been not but my our your his her their from will would all so an as by out up what who there
    me him them just very about after when no do did a am also`,
  de: `der die das und ist in den dem des ein eine einen einem einer ich wir ihr sie er es du nicht
    mit auf für von zu zum zur im am an auch aber war waren hat haben habe sind wird noch schon sehr
    uns euch sich mich mein meine unser unsere bei nach aus dass wie was so als dann wieder also`,
  fr: `le la les un une des du de et est en à au aux je nous vous il elle ils on ne pas que qui pour
    avec dans sur ce cette mais très sont avons été mon ma mes notre tout tous a l d se`,
  es: `el la los las un una de del y es en a al que no por para con su se lo mi muy pero está están
    hemos fue como más todos todo nos nuestra nuestro hay ya me`,
  it: `il lo la i gli le un una di del della e è in a al che non per con su si mi ma molto sono siamo
    abbiamo ha anche più tutti tutto nel nella questo ci da l`,
  nl: `de het een en is in van op te dat die niet met voor we wij ik je hij zij ze zijn was hebben
    heeft ook maar naar aan er nog heel ons onze bij om weer`,
  pt: `o a os as um uma de do da dos das e é em no na que não por para com se muito mas está foi
    estamos mais todos nós nossa nosso ao eu já`,
  pl: `i w z na nie się to że do jest są był była było jak ale od po za dla tak już bardzo mamy nas
    nasz nasza wszystkich jesteśmy o a`,
  tr: `ve bir bu da de için ile çok ama ben biz siz ne var yok daha gibi sonra kadar her en olarak
    herkese bugün güzel değil`,
  sv: `och i att det en ett är på som för med av till den vi jag du han hon de har hade var inte men
    om så från alla mycket vår nu`,
};

/** `other` is any language without a word list, and any script but Latin and Japanese. */
export type TextLanguage = keyof typeof FREQUENT_WORDS | 'ja' | 'other';

const WORD_SETS = Object.entries(FREQUENT_WORDS).map(([language, words]) => ({
  language: language as keyof typeof FREQUENT_WORDS,
  wordSet: createWordSet(words),
}));

const ALL_FREQUENT_WORDS = createWordSet(Object.values(FREQUENT_WORDS).join(' '));

const SAMPLE_LENGTH = 600;
/** Another language needs this many more frequent words than the paper's language has. */
const MIN_SCORE_LEAD = 2;
/** Running text has at least this share of its language's frequent words. */
const MIN_FREQUENT_SHARE = 0.15;
/** From this share of words with letters that English and German lack, a text is in neither. */
const MIN_FOREIGN_SHARE = 0.2;
const MIN_FOREIGN_WORD_COUNT = 3;
/** A sentence of this many different words, hardly any of them frequent, is in another language. */
const MIN_UNKNOWN_WORD_COUNT = 20;
const MAX_UNKNOWN_SCORE = 1;
const ADDRESS = /(?:https?:\/\/|www\.|@)\S+/g;
const NON_LATIN_LETTER = /(?![a-zß-ɏḀ-ỿ])\p{L}/gu;
const KANA = /[ぁ-ヺ]/;
const FOREIGN_LETTER = /[^a-zäöüß\d]|ää|öö/;

function hasOtherScript(words: string[]): boolean {
  const letters = words.join('');
  return (letters.match(NON_LATIN_LETTER)?.length ?? 0) > letters.length / 3;
}

function hasForeignSpelling(words: string[]): boolean {
  const foreignCount = words.filter((word) => FOREIGN_LETTER.test(word)).length;
  return foreignCount >= Math.max(MIN_FOREIGN_WORD_COUNT, MIN_FOREIGN_SHARE * words.length);
}

/** A list or a table has no frequent words either, but it has line breaks. */
function isUnknownProse(sample: string, words: string[], score: number): boolean {
  if (score > MAX_UNKNOWN_SCORE || words.length < MIN_UNKNOWN_WORD_COUNT) return false;
  return !sample.includes('\n') && /(?: \p{Ll}+){4}/u.test(sample);
}

/** Counts distinct frequent words. A text that is too short to tell has `paperLanguage`. */
export function detectLanguage(text: string, paperLanguage: Language): TextLanguage {
  const sample = text.slice(0, SAMPLE_LENGTH).normalize('NFKC').replace(ADDRESS, '');
  const words = uniq(listLowerCaseWords(sample));
  if (KANA.test(text) && hasOtherScript(words)) return 'ja';
  const frequentWords = words.filter((word) => ALL_FREQUENT_WORDS.has(word));
  const scores = WORD_SETS.map(({ language, wordSet }) => ({
    language,
    score: frequentWords.filter((word) => wordSet.has(word)).length,
  }));
  const paperScore = scores.find(({ language }) => language === paperLanguage)?.score ?? 0;
  const best = maxBy(scores, ({ score }) => score) ?? { language: paperLanguage, score: 0 };
  if (isUnknownProse(sample, words, best.score)) return 'other';
  const isRunningText = best.score >= MIN_FREQUENT_SHARE * words.length;
  if (!isRunningText && (hasOtherScript(words) || hasForeignSpelling(words))) return 'other';
  return isRunningText && best.score >= paperScore + MIN_SCORE_LEAD ? best.language : paperLanguage;
}
