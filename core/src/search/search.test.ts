import { createFullIssue, createSection } from '../../../test/support/createFullIssue';
import { createIssueContent, createStory } from '../issue/createIssueContent';
import { hideItems } from '../removal/hideItems';
import { redactIssueContent } from '../removal/redactIssueContent';
import { createExcerpt } from './createExcerpt';
import { listSearchDocuments } from './SearchDocument';
import { SearchIndex } from './SearchIndex';

const ANNA = { authorId: 'anna', authorName: 'Anna' };

function createContent(stories, fields = {}) {
  const sectionStories = stories.map((story) => createStory({ id: 'post', ...ANNA, ...story }));
  return createIssueContent({
    title: 'Home Times',
    date: '2027-01-10',
    language: 'en',
    style: 'classic',
    sections: [createSection('stories', sectionStories)],
    ...fields,
  });
}

/** `contents` are the issues, oldest first. */
function createIndex(...contents) {
  const index = new SearchIndex();
  contents
    .flatMap((content, publishAt) => listSearchDocuments({ id: 'issue', publishAt }, content))
    .forEach((document) => index.addDocument(document));
  return index;
}

function findIds(index, text, filters = {}) {
  return index.findDocuments({ text, ...filters }).documents.map(({ id }) => id);
}

function searchBody(body, text) {
  return createIndex(createContent([{ body }])).findDocuments({ text });
}

function formatExcerpt(body, query) {
  return createExcerpt(body, searchBody(body, query))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

describe('matching', () => {
  it.each([
    ['LIGHTHOUSE', 'At the lighthouse.'],
    ['light', 'At the lighthouse.'],
    ['creme brulee', 'Crème brûlée'],
    ['cre\u0300me', 'Crème brûlée'],
    ['gyozo', 'Győző'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ['strasse', 'Unsere Straße'],
    ['Straße', 'UNSERE STRASSE'],
    ['mueller', 'Frau Müller'],
    ['muller', 'Frau Müller'],
    ['Müller', 'Frau Mueller'],
    ['kuchen', 'Omas Apfelkuchen'],
    ['kuchen', 'Ein Apfelkuchenrezept'],
    ['apfel kuchen', 'Omas Apfelkuchen'],
    ['apfelkuchen', 'Omas Apfel-Kuchen'],
    ['Apfel\u00adkuchen', 'Omas Apfelkuchen'],
    ['e-mail', 'An email came'],
    ["O'Brien", 'Mr O’Brien'],
    ['O´Brien', 'Mr O’Brien'],
    ['obrien', 'Mr O’Brien'],
    ['o brien', 'Mr O’Brien'],
    ['eau', 'De l’eau'],
    ['Grandma’s', 'Grandma baked'],
    ['  "cake",\u00a0lemon! ', 'Lemon cake'],
    ['ｃａｋｅ', '𝗖𝗮𝗸𝗲'],
    ['cake', 'A _cake_ and *tea*'],
    ['наталья', 'НАТАЛЬЯ'],
    ['οδος', 'ΟΔΌΣ'],
    ['שלום', 'שָׁלוֹם'],
    ['饺子', '我们昨天包了饺子。'],
    ['iphone', '买了iPhone'],
    ['ケーキ', '昨日はケーキを焼きました'],
    ['ทะเล', 'เราไปทะเลกัน'],
    ['김치', '배추김치를 담갔다'],
    ['🎂', 'Hooray🎂🎉'],
  ])('finds %s in %s', (query, body) => {
    expect(searchBody(body, query)).toMatchObject({
      documents: [{ id: 'post' }],
      isApproximate: false,
    });
  });

  it.each([
    ['a missing letter', 'lighthose'],
    ['an extra letter', 'caake'],
    ['a wrong letter', 'cske'],
    ['two swapped letters', 'ckae'],
    ['two swapped letters in a prefix', 'ligth'],
    ['two typos in a long word', 'lihthause'],
  ])('forgives %s', (_description, query) => {
    expect(searchBody('Cake at the lighthouse', query)).toMatchObject({
      documents: [{ id: 'post' }],
      isApproximate: true,
    });
  });

  it.each([
    ['art', 'Our apartment'],
    ['cat', 'Our car'],
    ['1987', 'In 1986'],
    ['lemon tart', 'Lemon cake'],
    ['income', 'Come in'],
    ['かき', 'かぎ'],
    ['constructor', 'Lemon cake'],
  ])('does not find %s in %s', (query, body) => {
    expect(searchBody(body, query).documents).toEqual([]);
  });

  it('finds a word as two words, above a similar word', () => {
    const stories = ['Patrick', 'HAT TRICK', 'hat', 'trick'].map((body) => ({ id: body, body }));

    expect(findIds(createIndex(createContent(stories)), 'hattrick')).toEqual([
      'HAT TRICK',
      'Patrick',
    ]);
  });

  it('omits similar words while the typed word has a match', () => {
    const stories = ['rain', 'train', 'ruin'].map((body) => ({ id: body, body }));

    expect(findIds(createIndex(createContent(stories)), 'rain')).toEqual(['rain']);
  });
});

describe('indexed content', () => {
  it.each([
    { headline: 'Zanzibar' },
    { captions: ['', 'Zanzibar'] },
    { kind: 'recipe', ingredients: '2 eggs\nZanzibar cloves' },
    { kind: 'applause', recipientName: 'Zanzibar' },
    { authorName: 'Zanzibar' },
    { bylineName: 'Zanzibar' },
    { teamName: 'Zanzibar' },
    { kind: 'match', headline: 'What a game', opponent: 'Zanzibar', ownScore: '1' },
  ])('finds a story by %j', (story) => {
    expect(findIds(createIndex(createContent([story])), 'zanzibar')).toEqual(['post']);
  });

  it('titles a match without a headline with its result', () => {
    const match = {
      kind: 'match',
      teamName: 'Juniors',
      opponent: 'Barrow',
      ownScore: '5',
      opponentScore: '4',
    };

    const { documents } = createIndex(createContent([match])).findDocuments({ text: 'barrow' });

    expect(documents).toMatchObject([{ headline: 'Juniors 5–4 Barrow', text: '' }]);
  });

  it('lists letters, answers and questions as kinds', () => {
    expect(createIndex(createFullIssue()).listKinds()).toEqual(
      expect.arrayContaining(['story', 'letter', 'answer', 'question']),
    );
  });

  it('finds a question once although a later issue reprints it', () => {
    const question = { id: 'question', ...ANNA, text: 'New nets?', audience: 'board', answers: [] };
    const content = createContent([], { leadershipQuestions: [question] });

    expect(findIds(createIndex(content, content), 'nets')).toEqual(['question']);
  });

  it.each([hideItems, redactIssueContent])(
    'omits a post and its quoted headline after %p',
    (omit) => {
      const letters = [{ id: 'letter', ...ANNA, text: 'Lovely' }];
      const group = { postId: 'post', ...ANNA, headline: 'Zanzibar', hearts: [], letters };
      const content = createContent([{ headline: 'Zanzibar' }], { letterGroups: [group] });

      const index = createIndex(omit(content, [{ type: 'post', id: 'post' }]));

      expect([findIds(index, 'zanzibar'), findIds(index, '')]).toEqual([[], ['letter']]);
    },
  );
});

describe('order', () => {
  it('ranks a headline above a whole word, a prefix and a compound', () => {
    const content = createContent([
      { id: 'compound', body: 'Pancake' },
      { id: 'prefix', body: 'Cakes' },
      { id: 'word', body: 'Cake' },
      { id: 'headline', headline: 'Cake' },
    ]);

    expect(findIds(createIndex(content), 'cake')).toEqual([
      'headline',
      'word',
      'prefix',
      'compound',
    ]);
  });

  it('ranks the newer of two equal matches first', () => {
    const contents = ['old', 'new'].map((id) => createContent([{ id, body: 'Cake' }]));

    expect(findIds(createIndex(...contents), 'cake')).toEqual(['new', 'old']);
  });
});

describe('filters', () => {
  const grandma = { authorId: 'rose', authorName: 'Grandma' };
  const index = createIndex(
    createContent([
      { id: 'beforeRename', authorId: 'rose', authorName: 'Rose', kind: 'recipe' },
      { id: 'forGrandma', bylineName: 'grandma' },
      { id: 'forMia', bylineName: 'Mia', kind: 'recipe' },
    ]),
    createContent([{ id: 'afterRename', ...grandma }]),
  );

  it('lists every recipe without a query', () => {
    expect(findIds(index, '', { kind: 'recipe' })).toEqual(['beforeRename', 'forMia']);
  });

  it('lists each person once, under their latest name', () => {
    expect(index.listPeople().map(({ name }) => name)).toEqual(['Anna', 'Grandma', 'Mia']);
  });

  it('finds what a person wrote under any name, and what was written for them', () => {
    const person = { id: 'rose', name: 'Grandma' };

    expect(findIds(index, '', { person })).toEqual(['afterRename', 'beforeRename', 'forGrandma']);
  });
});

describe('createExcerpt', () => {
  it('marks each matched word without its punctuation', () => {
    expect(formatExcerpt('“Äpfel”, sagte sie.\nÄpfel!', 'apf')).toBe(
      '“[Äpfel]”, sagte sie. [Äpfel]!',
    );
  });

  it('starts at a word shortly before a late match', () => {
    expect(formatExcerpt(`${'Sheep again. '.repeat(50)}Then cake.`, 'cake')).toBe(
      '…again. Sheep again. Then [cake].',
    );
  });

  it('marks only the query in a script without spaces', () => {
    expect(formatExcerpt('我们昨天包了饺子。', '饺子')).toBe('我们昨天包了[饺子]。');
  });

  it('marks both halves of a word that was found as two', () => {
    expect(formatExcerpt('A HAT TRICK!', 'hattrick')).toBe('A [HAT] [TRICK]!');
  });

  it('drops emphasis markers', () => {
    expect(formatExcerpt('A *big* cake for 2*3', 'cake')).toBe('A big [cake] for 2*3');
  });

  it('does not start inside an emoji', () => {
    expect(formatExcerpt(`${'🎉'.repeat(40)}!cake`, 'cake')).toBe(`…${'🎉'.repeat(14)}![cake]`);
  });
});
