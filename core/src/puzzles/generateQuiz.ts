import type { Story } from '../issue/IssueContent';
import type { Language } from '../primitives';
import { createRandom, shuffleItems, type Random } from '../random';
import type { Quiz, QuizQuestion } from './puzzleSchemas';
import { listSentences } from './puzzleSentences';
import { collapseWhitespace } from './puzzleWords';
import {
  getComparisonKey,
  listAuthorCandidates,
  listNumberCandidates,
  listSourceCandidates,
  listWordCandidates,
  type CandidateLister,
  type QuizCandidate,
  type QuizOption,
  type QuizSource,
} from './quizCandidates';

const MAX_QUESTION_COUNT = 5;
const DISTRACTOR_COUNT = 2;
const MAX_SOURCE_COUNT = 10;
const MAX_SENTENCES_PER_SOURCE = 6;
/** A headline that more stories share identifies none of them. */
const MAX_STORIES_PER_HEADLINE = 3;
const CANDIDATE_LISTERS = [
  listAuthorCandidates,
  listWordCandidates,
  listSourceCandidates,
  listNumberCandidates,
];

function selectSources(stories: Story[], getRandom: Random): QuizSource[] {
  const storiesByHeadline = new Map<string, Story[]>();
  for (const story of stories) {
    const key = getComparisonKey(story.headline);
    const group = storiesByHeadline.get(key) ?? [];
    group.push(story);
    if (key !== '') storiesByHeadline.set(key, group);
  }
  const groups = [...storiesByHeadline.values()].filter(
    (group) => group.length <= MAX_STORIES_PER_HEADLINE,
  );
  return shuffleItems(groups, getRandom)
    .slice(0, MAX_SOURCE_COUNT)
    .flatMap((group) =>
      group.slice(0, 1).map((story) => ({
        story,
        headline: collapseWhitespace(story.headline),
        sentences: shuffleItems(listSentences(story.body), getRandom).slice(
          0,
          MAX_SENTENCES_PER_SOURCE,
        ),
        sameHeadlineStories: group,
        bodyKeys: group.map(({ body }) => getComparisonKey(body)),
      })),
    );
}

/** Returns null if `candidate` has too few distractors that differ from the answer and each other. */
function createQuestion(
  candidate: QuizCandidate,
  postId: string,
  getRandom: Random,
): QuizQuestion | null {
  const distractorsByKey = new Map<string, QuizOption>(
    candidate.distractors.map((option) => [getComparisonKey(option.text), option]),
  );
  distractorsByKey.delete(getComparisonKey(candidate.answer));
  if (distractorsByKey.size < DISTRACTOR_COUNT) return null;
  const distractors = shuffleItems([...distractorsByKey.values()], getRandom).slice(
    0,
    DISTRACTOR_COUNT,
  );
  const options = shuffleItems(
    [candidate.answer, ...distractors.map(({ text }) => text)],
    getRandom,
  );
  return {
    text: candidate.text,
    options,
    answerIndex: options.indexOf(candidate.answer),
    postIds: [...new Set([postId, ...distractors.map((option) => option.postId)])],
  };
}

/** Returns up to five questions of alternating kinds, or null if the stories support none. */
export function generateQuiz(stories: Story[], language: Language, seed: string): Quiz | null {
  const getRandom = createRandom(`quiz:${seed}`);
  /** Ordered from the least to the most recently asked about. */
  let sources = selectSources(stories, getRandom);
  const questions: QuizQuestion[] = [];
  const usedTexts = new Set<string>();

  function addQuestion(listCandidates: CandidateLister): void {
    for (const source of sources) {
      const otherSources = sources.filter((other) => other !== source);
      for (const candidate of listCandidates(
        source,
        shuffleItems(otherSources, getRandom),
        language,
      )) {
        const quotedText = candidate.sentence ?? candidate.text;
        if (usedTexts.has(quotedText)) continue;
        const question = createQuestion(candidate, source.story.id, getRandom);
        if (!question) continue;
        questions.push(question);
        usedTexts.add(quotedText);
        sources = [...otherSources, source];
        return;
      }
    }
  }

  for (let round = 0; round < MAX_QUESTION_COUNT; round++) {
    for (const listCandidates of CANDIDATE_LISTERS) {
      if (questions.length < MAX_QUESTION_COUNT) addQuestion(listCandidates);
    }
  }
  return questions.length > 0 ? { questions } : null;
}
