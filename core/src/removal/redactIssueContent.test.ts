import { createIssueContent, createStory } from '../issue/createIssueContent';
import { getSourceAuthorIds } from '../issue/getSourceAuthorIds';
import { redactIssueContent } from './redactIssueContent';

const annaAuthor = { authorId: 'anna', authorName: 'Anna', isRemoved: false };
const benAuthor = { authorId: 'ben', authorName: 'Ben', isRemoved: false };
const removedMessage = { authorId: '', authorName: '', isRemoved: true, text: '' };
const annaPost = { postId: 'annaPost', authorId: 'anna' };
const benPost = { postId: 'benPost', authorId: 'ben' };
const photo = { key: 'annaPhoto', width: 800, height: 600 };
const crossword = {
  grid: ['CAT', 'O##', 'W##'],
  clues: [
    {
      ...annaPost,
      number: 1,
      dir: 'across',
      row: 0,
      column: 0,
      answer: 'CAT',
      text: 'Anna’s ____',
    },
    { ...benPost, number: 1, dir: 'down', row: 0, column: 0, answer: 'COW', text: 'Ben’s ____' },
  ],
};
const content = createIssueContent({
  title: 'Home Times',
  date: '2027-01-10',
  language: 'en',
  style: 'classic',
  lead: createStory({ ...annaAuthor, id: 'annaPost', headline: 'Anna’s cat', photos: [photo] }),
  sections: [
    { kind: 'stories', name: '', stories: [createStory({ ...benAuthor, id: 'benPost' })] },
  ],
  letterGroups: [
    {
      ...annaPost,
      headline: 'Anna’s cat',
      isRemoved: false,
      heartCount: 1,
      hearts: [],
      letters: [{ ...benAuthor, id: 'letter', text: 'Lovely' }],
    },
  ],
  weeklyQuestion: {
    authorId: 'anna',
    text: 'Anna asks why',
    answers: [
      { ...annaAuthor, id: 'weekly_anna', text: 'Anna knows' },
      { ...benAuthor, id: 'weekly_ben', text: 'Because' },
    ],
  },
  leadershipQuestions: [
    {
      ...annaAuthor,
      id: 'question',
      audience: 'board',
      text: 'Anna asks when',
      answers: [{ ...benAuthor, id: 'question_ben', text: 'Soon' }],
    },
  ],
  calendar: [
    { id: 'anna', authorId: 'anna', kind: 'birthday', title: 'Anna', date: '2027-01-11' },
    { id: 'event', authorId: 'ben', kind: 'event', title: 'Picnic', date: '2027-01-12' },
  ],
  recall: { ...annaPost, headline: 'Anna’s cat', authorName: 'Anna', excerpt: 'Anna', photo },
  crossword,
  previousCrossword: crossword,
  quiz: {
    questions: [
      { text: 'Who?', options: ['Ben', 'Anna'], answerIndex: 0, postIds: ['benPost', 'annaPost'] },
      { text: 'What?', options: ['cow', 'pig'], answerIndex: 0, postIds: ['benPost'] },
    ],
  },
});

function redactTarget(type, id) {
  return redactIssueContent(content, [{ type, id }]);
}

describe('redactIssueContent', () => {
  it('replaces a story with a removed entry', () => {
    expect(redactTarget('post', 'annaPost').lead).toEqual(
      createStory({ id: 'annaPost', isRemoved: true }),
    );
  });

  it('removes a quoted headline and keeps the letters under it', () => {
    expect(redactTarget('post', 'annaPost').letterGroups).toEqual([
      { ...content.letterGroups[0], authorId: '', headline: '', isRemoved: true },
    ]);
  });

  it.each(['crossword', 'previousCrossword'])('blocks the cells of a post in %s', (field) => {
    expect(redactTarget('post', 'annaPost')[field]).toEqual({
      grid: ['C##', 'O##', 'W##'],
      clues: [crossword.clues[1]],
    });
  });

  it('omits a crossword and a quiz of which nothing remains', () => {
    const targets = ['annaPost', 'benPost'].map((id) => ({ type: 'post', id }));
    expect(redactIssueContent(content, targets)).toMatchObject({ crossword: null, quiz: null });
  });

  it('drops a quiz question that uses the post only as a wrong option', () => {
    expect(redactTarget('post', 'annaPost').quiz.questions).toEqual([content.quiz.questions[1]]);
  });

  it('omits the recall of a post', () => {
    expect(redactTarget('post', 'annaPost').recall).toBeNull();
  });

  it.each([
    ['letter', 'letter', (result) => result.letterGroups[0].letters[0]],
    ['answer', 'weekly_ben', (result) => result.weeklyQuestion.answers[1]],
    ['answer', 'question_ben', (result) => result.leadershipQuestions[0].answers[0]],
    ['question', 'question', (result) => result.leadershipQuestions[0]],
  ])('replaces the %s %s with a removed entry', (type, id, getMessage) => {
    expect(getMessage(redactTarget(type, id))).toMatchObject({ id, ...removedMessage });
  });

  it('drops the calendar entry of an event', () => {
    expect(redactTarget('event', 'event').calendar).toEqual([content.calendar[0]]);
  });

  it('leaves nothing of an author but opaque post ids', () => {
    const json = JSON.stringify(redactTarget('author', 'anna'));
    expect(json.replaceAll('annaPost', '')).not.toMatch(/anna/i);
  });

  it('keeps the other authors', () => {
    expect(getSourceAuthorIds(redactTarget('author', 'anna'))).toEqual(['ben']);
  });

  it('ignores an id that belongs to another type of item', () => {
    expect(redactTarget('letter', 'annaPost')).toEqual(content);
  });

  it('changes nothing when it is applied again', () => {
    const redacted = redactTarget('author', 'anna');
    expect(redactIssueContent(redacted, [{ type: 'author', id: 'anna' }])).toEqual(redacted);
  });
});
