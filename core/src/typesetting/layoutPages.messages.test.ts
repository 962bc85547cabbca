import { createLetterGroup, createMessage } from '../../../test/support/createYear';
import { A4, createWeek, PHONE } from '../../../test/support/layoutWeek';
import { listUtterances } from '../readAloud/listUtterances';
import { layoutAllPages, layoutPages } from './layoutPages';

const TEXT = 'What a lovely story, and so well told. '.repeat(12);
const MESSAGES = Array.from({ length: 60 }, (_, index) => createMessage(`m${index}`, 'Ben', TEXT));
const QUESTION = { authorId: '', text: 'What was your first job?', answers: MESSAGES };
const BOARD_QUESTION = { ...createMessage('question', 'Ann'), ...QUESTION, audience: 'board' };

describe.each([
  ['letters to one post', { letterGroups: [createLetterGroup('post', MESSAGES)] }, 'Old Headline'],
  ['answers', { weeklyQuestion: QUESTION }, 'first job'],
  ["the board's answers", { leadershipQuestions: [BOARD_QUESTION] }, 'first job'],
])('many %s', (_name, fields, heading) => {
  const content = createWeek([], fields);

  it('all print', () => {
    const passageIds = layoutAllPages(content, { geometry: A4 })
      .flatMap(({ paragraphs }) => paragraphs)
      .map(({ passageId }) => passageId);

    expect(passageIds).toEqual(expect.arrayContaining(MESSAGES.map(({ id }) => `${id}/name/0`)));
  });

  it('have their heading read aloud once', () => {
    const utterances = listUtterances(content).filter(({ text }) => text.includes(heading));

    expect(utterances).toHaveLength(1);
  });
});

it('converts no late letter for the first page', () => {
  const lateLetter = createMessage('late', 'Ben');
  const readName = jest.fn(() => 'Ben');
  Object.defineProperty(lateLetter, 'authorName', { get: readName });
  const letterGroups = [createLetterGroup('post', [...MESSAGES, lateLetter])];

  layoutPages(createWeek([], { letterGroups }), { geometry: PHONE }).next();

  expect(readName).not.toHaveBeenCalled();
});
