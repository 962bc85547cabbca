import {
  createCompositionInput,
  type CompositionInput,
  type Member,
} from '@inkfold/core/composition/CompositionInput';
import { EMPTY_POST_CONTENT, type Post } from '@inkfold/core/documents/post';
import type { Language } from '@inkfold/core/primitives';
import { createRandom, shuffleItems } from '@inkfold/core/random';

import { PUZZLE_POSTS, WEEKLY_ANSWERS } from './puzzlePosts';

const MEMBER_NAMES = ['Anna', 'Ben', 'Ruth', 'Walter', 'Mia', 'Jürgen', 'Priya'];
const MIN_POST_COUNT = 5;
const MAX_POST_COUNT = 20;
const ANSWER_COUNT = 3;

function getMemberId(index: number): string {
  return `user${index % MEMBER_NAMES.length}`;
}

export function createWeekPost(index: number, fields: Partial<Post>): Post {
  return {
    ...EMPTY_POST_CONTENT,
    id: `post${index}`,
    circleId: 'circle',
    authorId: getMemberId(index),
    issueId: null,
    status: 'submitted',
    kind: 'story',
    revision: 1,
    lastWriteId: '',
    submittedAt: index,
    createdAt: index,
    updatedAt: index,
    ...fields,
  };
}

/** Returns a week of 5 to 20 posts, mostly few, and three answers to the question of the week. */
export function generatePuzzleWeek(seed: number, language: Language): CompositionInput {
  const getRandom = createRandom(`week:${seed}`);
  const postCount =
    MIN_POST_COUNT + Math.floor(getRandom() ** 2 * (MAX_POST_COUNT - MIN_POST_COUNT + 1));
  const question = { id: 'weekly', circleId: 'circle', createdAt: 0, updatedAt: 0 };
  return createCompositionInput({
    circle: {
      id: 'circle',
      name: 'Home Times',
      kind: 'family',
      style: 'classic',
      language,
      planTier: 'plus',
      logo: null,
      isSpecialEdition: false,
      occasion: null,
      honoree: null,
      dedication: null,
      coverPhoto: null,
    },
    number: seed + 1,
    date: '2027-01-10',
    members: new Map<string, Member>(
      MEMBER_NAMES.map((displayName, index) => [
        getMemberId(index),
        { displayName, role: 'member', birthday: null },
      ]),
    ),
    posts: shuffleItems(PUZZLE_POSTS[language], getRandom)
      .slice(0, postCount)
      .map((fields, index) => createWeekPost(index, fields)),
    questions: [
      {
        ...question,
        issueId: null,
        audience: 'all',
        authorId: null,
        isPrinted: false,
        text: language === 'de' ? 'Was macht dich froh?' : 'What makes you happy?',
      },
    ],
    answers: shuffleItems(WEEKLY_ANSWERS[language], getRandom)
      .slice(0, ANSWER_COUNT)
      .map((text, index) => ({
        ...question,
        id: `weekly_${getMemberId(index)}`,
        questionId: question.id,
        userId: getMemberId(index),
        issueId: null,
        text,
      })),
  });
}
