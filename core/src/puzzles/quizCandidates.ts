import type { Story } from '../issue/IssueContent';
import type { Language } from '../primitives';
import { listNouns } from './listNouns';
import { GAP, getExcerpt, insertGaps, sortByHeadlineOverlap } from './puzzleSentences';
import { PUZZLE_TEXT } from './puzzleText';
import { collapseWhitespace, listWords, normalizeLetters } from './puzzleWords';

/** A story that questions can be about. */
export interface QuizSource {
  story: Story;
  headline: string;
  /** Shuffled. */
  sentences: string[];
  /** Every story of the issue with this headline, `story` included. */
  sameHeadlineStories: Story[];
  /** The comparison key of the body of each of `sameHeadlineStories`. */
  bodyKeys: string[];
}

export interface QuizOption {
  text: string;
  postId: string;
}

export interface QuizCandidate {
  text: string;
  answer: string;
  /** Wrong options. They may repeat each other or `answer`. */
  distractors: QuizOption[];
  /** The sentence that `text` quotes. */
  sentence?: string;
}

/** Returns the possible questions of one kind about `source`. */
export type CandidateLister = (
  source: QuizSource,
  otherSources: QuizSource[],
  language: Language,
) => QuizCandidate[];

const STANDALONE_NUMBER = /(?:^| )([1-9]\d{0,3})(?= |[.,!?]$|, )/;
const FIRST_YEAR = 1900;
const MAX_WORD_OPTION_COUNT = 8;

/** Options with the same key count as duplicates. */
export function getComparisonKey(text: string): string {
  const wordLetters = listWords(text).map((word) => word.letters);
  return wordLetters.join(' ') || collapseWhitespace(text);
}

/** Tests whether any story under the headline of `source` contains the text with comparison key `key`. */
function containsKey(source: QuizSource, key: string): boolean {
  return source.bodyKeys.some((bodyKey) => bodyKey.includes(key));
}

export const listAuthorCandidates: CandidateLister = (source, otherSources, language) => {
  const { story, headline, sameHeadlineStories } = source;
  // With a byline or a shared headline, more than one name would be right.
  if (story.bylineName !== '' || sameHeadlineStories.length > 1) return [];
  return [
    {
      text: PUZZLE_TEXT[language].formatAuthorQuestion(headline),
      answer: story.authorName,
      distractors: otherSources.map((other) => ({
        text: other.story.authorName,
        postId: other.story.id,
      })),
    },
  ];
};

export const listSourceCandidates: CandidateLister = (source, otherSources, language) =>
  sortByHeadlineOverlap(source.sentences, source.headline).map((sentence) => {
    const excerpt = getExcerpt(sentence);
    const excerptKey = getComparisonKey(excerpt);
    return {
      text: PUZZLE_TEXT[language].formatSourceQuestion(excerpt),
      answer: source.headline,
      distractors: otherSources
        .filter((other) => !containsKey(other, excerptKey))
        .map((other) => ({ text: other.headline, postId: other.story.id })),
      sentence,
    };
  });

/** A gap has one right option only if no other text under the same headline fits around it. */
function createGapCandidate(
  source: QuizSource,
  sentence: string,
  answer: string,
  options: QuizOption[],
  formatQuestion: (headline: string, sentence: string) => string,
): QuizCandidate[] {
  const letters = normalizeLetters(answer);
  const excerpt = getExcerpt(insertGaps(sentence, letters));
  const text = formatQuestion(source.headline, excerpt);
  const textLetters = normalizeLetters(text);
  if (textLetters.includes(letters)) return [];
  const distractors = options.filter(
    (option) =>
      !textLetters.includes(normalizeLetters(option.text)) &&
      !containsKey(source, getComparisonKey(excerpt.replaceAll(GAP, option.text))),
  );
  return [{ text, answer, distractors, sentence }];
}

function listNounOptions(sources: QuizSource[], language: Language): QuizOption[] {
  const options: QuizOption[] = [];
  for (const { story, sentences } of sources) {
    if (options.length >= MAX_WORD_OPTION_COUNT) break;
    const nouns = sentences.flatMap((sentence) => listNouns(sentence, language));
    options.push(...nouns.map((noun) => ({ text: noun.text, postId: story.id })));
  }
  return options.slice(0, MAX_WORD_OPTION_COUNT);
}

export const listWordCandidates: CandidateLister = (source, otherSources, language) => {
  const options = listNounOptions([...otherSources, source], language);
  const { formatWordQuestion } = PUZZLE_TEXT[language];
  return source.sentences.flatMap((sentence) =>
    listNouns(sentence, language)
      .slice(-1)
      .flatMap((noun) =>
        createGapCandidate(source, sentence, noun.text, options, formatWordQuestion),
      ),
  );
};

function listNearbyNumbers(value: number): number[] {
  const isYear = value >= FIRST_YEAR;
  const isRound = value >= 20 && value % 10 === 0;
  const step = isRound && !isYear ? 10 : 1;
  return [-2, -1, 1, 2].map((factor) => value + factor * step).filter((nearby) => nearby > 1);
}

export const listNumberCandidates: CandidateLister = (source, _otherSources, language) =>
  source.sentences.flatMap((sentence) => {
    const answer = STANDALONE_NUMBER.exec(sentence)?.[1];
    if (answer === undefined) return [];
    const options = listNearbyNumbers(Number(answer)).map((value) => ({
      text: String(value),
      postId: source.story.id,
    }));
    const { formatNumberQuestion } = PUZZLE_TEXT[language];
    return createGapCandidate(source, sentence, answer, options, formatNumberQuestion);
  });
