import { createIssueContent, createStory } from '@inkfold/core/issue/createIssueContent';
import type { IssueContent, Message } from '@inkfold/core/issue/IssueContent';
import type { Language } from '@inkfold/core/primitives';
import { crosswordSchema } from '@inkfold/core/puzzles/puzzleSchemas';

import { sample as german } from './de/sample';
import { sample as english } from './en/sample';
import puzzles from './generated/samplePuzzles.json';

export const SAMPLE_TEXTS = { en: english, de: german };

const VOTE_COUNTS = [4, 1, 3];

function createMessage(authorName: string, text: string): Message {
  return { id: text, authorId: authorName, authorName, isRemoved: false, text };
}

/** Returns a fictional issue that holds only what a real one can. Its photo keys index `SAMPLE_PHOTOS`. */
export function getSampleIssue(language: Language): IssueContent {
  const texts = SAMPLE_TEXTS[language];
  const createSampleStory = (
    key: 'cake' | 'cat' | 'lighthouse' | 'sheep',
    width = 1040,
    height = 780,
  ) => createStory({ id: key, authorId: key, ...texts[key], photos: [{ key, width, height }] });
  const lead = createSampleStory('cat');
  const stories = [createSampleStory('sheep'), createSampleStory('lighthouse', 780, 1040)];
  const recipe = { ...createSampleStory('cake'), kind: 'recipe', isFeatured: true } as const;
  const authorNames = [lead, ...stories].map((story) => story.authorName);

  return createIssueContent({
    title: texts.title,
    number: 12,
    date: '2026-06-14',
    language,
    style: 'classic',
    lead,
    sections: [
      { kind: 'stories', name: '', stories },
      { kind: 'recipes', name: '', stories: [recipe] },
    ],
    letterGroups: [
      {
        postId: 'tooth',
        authorId: lead.authorId,
        headline: texts.letter.headline,
        isRemoved: false,
        heartCount: 5,
        hearts: [],
        letters: [createMessage(recipe.authorName, texts.letter.text)],
      },
    ],
    weeklyQuestion: {
      authorId: '',
      text: texts.question.text,
      answers: texts.question.answers.map((text, index) =>
        createMessage(authorNames[index] ?? '', text),
      ),
    },
    poll: {
      question: texts.poll.question,
      options: texts.poll.options.map((text, index) => ({
        text,
        voteCount: VOTE_COUNTS[index] ?? 0,
      })),
    },
    calendar: [
      {
        id: 'birthday',
        authorId: lead.authorId,
        kind: 'birthday',
        title: 'Theo',
        date: '2026-06-17',
        yearCount: null,
      },
    ],
    crossword: crosswordSchema.parse(puzzles.crosswords[language]),
    sudoku: puzzles.sudoku,
  });
}
