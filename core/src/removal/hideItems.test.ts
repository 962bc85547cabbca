import { createIssueContent, createStory } from '../issue/createIssueContent';
import { listStories } from '../issue/IssueContent';
import { listSections } from '../typesetting/articles/listSections';
import { layoutAllPages } from '../typesetting/layoutPages';
import { hideItems } from './hideItems';

const POST = { type: 'post', id: 'lead' };
const MESSAGE = { authorId: 'ben', authorName: 'Ben', text: 'Quetzal', isRemoved: false };
const QUOTE = { postId: 'earlier', authorId: 'anna', headline: 'Kilimanjaro', isRemoved: false };

function createContent(fields = {}) {
  return createIssueContent({
    title: 'Home Times',
    date: '2027-01-10',
    language: 'en',
    style: 'classic',
    lead: createStory({ id: 'lead', authorId: 'anna', headline: 'Zanzibar' }),
    letterGroups: [
      { ...QUOTE, heartCount: 0, hearts: [], letters: [{ ...MESSAGE, id: 'letter' }] },
    ],
    leadershipQuestions: [{ ...MESSAGE, id: 'question', audience: 'board', answers: [] }],
    ...fields,
  });
}

function serializeArticles(content) {
  return JSON.stringify(listSections(content).map((section) => [...section.listArticles()]));
}

describe('hideItems', () => {
  it.each([
    [POST, 'This post is hidden for you.'],
    [{ type: 'post', id: 'earlier' }, 'A post that is hidden for you'],
    [{ type: 'letter', id: 'letter' }, 'This contribution is hidden for you.'],
    [{ type: 'question', id: 'question' }, 'This question is hidden for you.'],
  ])('prints %j as hidden', (item, expectedText) => {
    expect(serializeArticles(hideItems(createContent(), [item]))).toContain(expectedText);
  });

  it("prints a blocked member's question of the week as hidden", () => {
    const answers = [{ ...MESSAGE, id: 'answer' }];
    const content = createContent({ weeklyQuestion: { authorId: 'cleo', text: 'Why?', answers } });

    expect(serializeArticles(hideItems(content, [{ type: 'author', id: 'cleo' }]))).toContain(
      'This question is hidden for you.',
    );
  });

  it('prints a hidden post that an editor has removed as removed', () => {
    const content = createContent({ lead: createStory({ id: 'lead', isRemoved: true }) });

    expect(serializeArticles(hideItems(content, [POST]))).toContain('This post was removed.');
  });

  it('hides every item of an author', () => {
    const copy = hideItems(createContent(), [{ type: 'author', id: 'anna' }]);

    expect(JSON.stringify(copy)).not.toMatch(/Zanzibar|Kilimanjaro/);
  });

  it('hides all posts of a picture story', () => {
    const content = createContent({
      lead: createStory({ id: 'lead', seriesId: 'lead' }),
      sections: [
        {
          kind: 'stories',
          name: '',
          stories: [createStory({ id: 'second', seriesId: 'lead' }), createStory({ id: 'other' })],
        },
      ],
    });

    const hiddenStories = listStories(hideItems(content, [POST])).filter(
      ({ isHidden }) => isHidden,
    );

    expect(hiddenStories.map(({ id }) => id)).toEqual(['lead', 'second']);
  });

  it('returns the same object for content without a hidden item', () => {
    const content = createContent();

    expect(hideItems(content, [{ type: 'post', id: 'elsewhere' }])).toBe(content);
  });
});

describe('a printed copy', () => {
  const sections = [
    { kind: 'stories', name: '', stories: [createStory({ id: 'other', headline: 'Garden' })] },
  ];

  function serializePrintPages(item) {
    const copy = hideItems(createContent({ sections }), [item]);
    return JSON.stringify(layoutAllPages(copy, { geometry: { medium: 'print', paperSize: 'a4' } }));
  }

  it.each([
    POST,
    { type: 'post', id: 'other' },
    { type: 'letter', id: 'letter' },
    { type: 'question', id: 'question' },
  ])('has no note in place of %j', (item) => {
    expect(serializePrintPages(item)).not.toMatch(/hidden|removed\./);
  });

  it('keeps the other stories when the lead is hidden', () => {
    expect(serializePrintPages(POST)).toContain('Garden');
  });
});
