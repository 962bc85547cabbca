import { createIssueContent, createStory } from '@inkfold/core/issue/createIssueContent';
import type { IssueContent, Section, Story } from '@inkfold/core/issue/IssueContent';
import { generateCrossword } from '@inkfold/core/puzzles/generateCrossword';
import { generateQuiz } from '@inkfold/core/puzzles/generateQuiz';
import { generateSudoku } from '@inkfold/core/puzzles/generateSudoku';

export function createPhoto(key: string, width = 1600, height = 1200) {
  return { key, width, height };
}

export function createMessage(id: string, authorName: string, text: string) {
  return { id, authorId: authorName, authorName, isRemoved: false, text };
}

export function createSection(kind: Section['kind'], stories: Story[], name = ''): Section {
  return { kind, name, stories };
}

export const LEAD_STORY = createStory({
  id: 'cat',
  authorName: 'Maya',
  headline: 'Missing Cat Was in the Airing Cupboard All Along',
  body: 'After three days of posters, torches and increasingly theatrical whistling, Biscuit was discovered on Thursday asleep in the airing cupboard, on the good towels. She has declined to comment. Witnesses describe her as rested and noticeably rounder, which the neighbours at number twelve have since explained: they had been serving her breakfast since October and know her as Duchess.\nNegotiations over shared custody continue. The children have taken down the posters, except for one, which is being framed for the hallway.',
  photos: [createPhoto('cat')],
});

export const SHORT_STORIES = [
  createStory({
    id: 'maze',
    authorName: 'Theo',
    headline: 'Dad Declines Map, Maze Wins',
    body: 'The map was available at the entrance for one pound. Dad said that we would not be needing it. Ninety minutes later we were escorted to the exit by a very polite girl of about six, who had already been round twice that morning.',
    photos: [createPhoto('maze')],
  }),
  createStory({
    id: 'lighthouse',
    authorName: 'Ruth',
    headline: 'Back at the Lighthouse, Fifty Years On',
    body: 'One hundred and twelve steps, and Grandpa counted every one of them aloud.',
    photos: [createPhoto('lighthouse', 1200, 1600)],
  }),
  createStory({
    id: 'tooth',
    authorName: 'Ben',
    bylineName: 'Lily',
    headline: 'First Tooth Comes Out',
    body: 'It happened in an apple. The fairy has been informed.',
    photos: [createPhoto('tooth')],
  }),
  createStory({
    id: 'walk',
    authorName: 'Ilse',
    headline: 'Sunday Walk Ends in Cake',
    body: 'Eleven kilometres, two wrong turnings and one excellent bakery. We are going again next week.',
    photos: [createPhoto('walk'), createPhoto('bakery', 1200, 1600), createPhoto('cake')],
  }),
];

const RECIPE = createStory({
  id: 'recipe',
  kind: 'recipe',
  isFeatured: true,
  authorName: 'Ruth',
  headline: 'Apple Crumble',
  ingredients:
    '6 sharp apples\n175 g flour\n110 g cold butter\n110 g brown sugar\nA little cinnamon',
  body: 'Slice the apples into a buttered dish. Rub the rest together until it looks like gravel, and scatter it on top.\nBake for forty minutes at 180 degrees. Guard it while it cools.',
  photos: [createPhoto('crumble')],
});

const OTHER_STORIES: [Section['kind'], Partial<Story>][] = [
  ['photos', { kind: 'photo', isFeatured: true, photos: [createPhoto('view')] }],
  ['projects', { kind: 'project', teamName: 'Workshop' }],
  ['applause', { kind: 'applause', recipientName: 'Amira' }],
  ['events', { kind: 'event', eventTime: '2027-01-23T15:00' }],
  ['wishes', { kind: 'wish' }],
  ['memories', { kind: 'memory' }],
  ['cartoons', { kind: 'cartoon', photos: [createPhoto('cartoon')] }],
  [
    'cartoons',
    {
      kind: 'comic',
      body: 'Is it level?\nAlmost.\nStand back.',
      photos: ['first', 'second', 'third'].map((key) => createPhoto(key, 1200, 1200)),
    },
  ],
];

/** Returns a weekly issue with five short stories, the puzzles and the usual boxes. */
export function createTypicalIssue(fields: Partial<IssueContent> = {}): IssueContent {
  const stories = [LEAD_STORY, ...SHORT_STORIES];
  return createIssueContent({
    title: 'Home Times',
    number: 12,
    date: '2027-01-10',
    language: 'en',
    style: 'classic',
    lead: LEAD_STORY,
    sections: [createSection('stories', SHORT_STORIES)],
    weeklyQuestion: {
      authorId: '',
      text: 'Which smell takes you straight home?',
      answers: [
        createMessage('answer1', 'Ben', 'Slightly burnt toast.'),
        createMessage('answer2', 'Ruth', 'Tomato leaves in the greenhouse.'),
      ],
    },
    calendar: [
      {
        id: 'ruth',
        authorId: 'ruth',
        kind: 'birthday',
        title: 'Grandma Ruth',
        date: '2027-01-12',
        yearCount: null,
      },
    ],
    fixtures: [
      {
        id: 'coalville',
        authorId: 'ben',
        title: 'Coalville',
        date: '2027-01-16',
        time: '14:00',
        location: 'Mill Lane',
        teamName: 'First XI',
        homeOrAway: 'home',
      },
    ],
    holiday: { name: 'Easter', date: '2027-03-28', dayCount: 77 },
    weather: { high: 7, low: 1, condition: 'partlyCloudy' },
    crossword: generateCrossword(stories, 'en', 'seed'),
    sudoku: generateSudoku('seed'),
    quiz: generateQuiz(stories, 'en', 'seed'),
    ...fields,
  });
}

/** Returns an issue with every kind of post and every part of `IssueContent`. */
export function createFullIssue(fields: Partial<IssueContent> = {}): IssueContent {
  const typicalIssue = createTypicalIssue();
  const quotedPost = { authorId: 'ben', isRemoved: false };
  return {
    ...typicalIssue,
    sections: [
      createSection('stories', [...SHORT_STORIES, createStory({ id: 'gone', isRemoved: true })]),
      createSection('recipes', [RECIPE]),
      ...OTHER_STORIES.map(([kind, story], index) =>
        createSection(kind, [
          createStory({
            id: `other${index}`,
            authorName: 'Walter',
            headline: 'The Shed Stands at Last',
            body: 'Four Saturdays, nine hundred screws and only one trip to the doctor.',
            ...story,
          }),
        ]),
      ),
    ],
    letterGroups: [
      {
        ...quotedPost,
        postId: 'shed',
        headline: 'The Shed',
        heartCount: 5,
        hearts: [],
        letters: [
          createMessage('letter1', 'Ilse', 'It leans, but it leans with confidence. Well done.'),
          createMessage('letter2', 'Walter', 'Timber prices have gone up since my day.'),
        ],
      },
      {
        ...quotedPost,
        postId: 'snow',
        headline: 'First Snow',
        heartCount: 2,
        hearts: [
          { authorId: 'lena', authorName: 'Lena' },
          { authorId: 'tom', authorName: 'Tom' },
        ],
        letters: [],
      },
    ],
    leadershipQuestions: [
      {
        ...createMessage('question1', 'Priya', 'When do we get new mats?'),
        audience: 'board',
        answers: [createMessage('answer3', 'Jonas', 'They were ordered on Friday.')],
      },
    ],
    poll: {
      question: 'Where shall we go this summer?',
      options: [
        { text: 'The coast', voteCount: 7 },
        { text: 'The mountains', voteCount: 4 },
        { text: 'Stay home', voteCount: 1 },
      ],
    },
    almanac: { sunrise: '08:12', sunset: '16:21', moonPhase: 'waxingCrescent' },
    recall: {
      ...quotedPost,
      postId: 'sledge',
      headline: 'Sledge Meets Hedge',
      issueNumber: 3,
      date: '2026-01-11',
      authorName: 'Theo',
      excerpt: 'Nobody was hurt, though the hedge will need some time.',
      photo: createPhoto('sledge'),
    },
    previousCrossword: typicalIssue.crossword,
    ...fields,
  };
}
