import { createLetterGroup, createMessage } from '../../../test/support/createYear';
import { A4, createWeek, PHONE } from '../../../test/support/layoutWeek';
import { getPaperText } from '../paperText/getPaperText';
import { listUtterances } from '../readAloud/listUtterances';
import { listMessageSections } from './articles/listMessageSections';
import { layoutAllPages, layoutPages } from './layoutPages';

const TEXT = 'What a lovely story, and so well told. '.repeat(12);
const MESSAGES = Array.from({ length: 60 }, (_, index) => createMessage(`m${index}`, 'Ben', TEXT));
const QUESTION = { authorId: '', text: 'What was your first job?', answers: MESSAGES };
const BOARD_QUESTION = { ...createMessage('question', 'Ann'), ...QUESTION, audience: 'board' };

function listPrintedMessageIds(content, geometry) {
  return layoutAllPages(content, { geometry })
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ passageId }) => /^(m\d+)\/name\//.exec(passageId)?.[1] ?? []);
}

describe.each([
  ['letters to one post', { letterGroups: [createLetterGroup('post', MESSAGES)] }, 'Old Headline'],
  ['answers', { weeklyQuestion: QUESTION }, 'first job'],
  ["the board's answers", { leadershipQuestions: [BOARD_QUESTION] }, 'first job'],
])('many %s', (_name, fields, heading) => {
  const content = createWeek([], fields);

  it('all print once, in their order', () => {
    expect(listPrintedMessageIds(content, A4)).toEqual(MESSAGES.map(({ id }) => id));
  });

  it('have "(continued)" in each heading but the first', () => {
    const headlines = listMessageSections(content, getPaperText('en'))
      .flatMap((section) => [...section.listArticles()])
      .map(({ headline }) => headline.text);

    expect(headlines.map((text) => text.endsWith(' (continued)'))).toEqual([
      false,
      ...Array(11).fill(true),
    ]);
  });

  it('have their heading read aloud once', () => {
    const utterances = listUtterances(content).filter(({ text }) => text.includes(heading));

    expect(utterances).toHaveLength(1);
  });
});

it.each([
  ['a short last article on paper', 7, A4],
  ['a short last article on a phone', 16, PHONE],
  ['two articles side by side', 20, A4],
  ['an article that continues on the next page', 30, A4],
])('keeps the order of letters with %s', (_name, letterCount, geometry) => {
  const letters = MESSAGES.slice(0, letterCount);
  const content = createWeek([], { letterGroups: [createLetterGroup('post', letters)] });

  expect(listPrintedMessageIds(content, geometry)).toEqual(letters.map(({ id }) => id));
});

it('converts no late letter for the first page', () => {
  const lateLetter = createMessage('late', 'Ben');
  const readName = jest.fn(() => 'Ben');
  Object.defineProperty(lateLetter, 'authorName', { get: readName });
  const letterGroups = [createLetterGroup('post', [...MESSAGES, lateLetter])];

  layoutPages(createWeek([], { letterGroups }), { geometry: PHONE }).next();

  expect(readName).not.toHaveBeenCalled();
});
