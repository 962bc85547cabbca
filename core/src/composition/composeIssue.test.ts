import fc from 'fast-check';

import {
  composeTestIssue,
  createPhotoRecords,
  createPost,
} from '../../../test/support/compositionInput';
import { issueContentSchema, listStories } from '../issue/IssueContent';
import { postKindSchema } from '../posts/postKinds';

const HEADLINES = [
  'Traffic Jam, Mostly Sheep',
  'Grandpa Repairs the Garden Gate',
  'Plum Harvest Breaks Records',
  'Mia Learns to Swim',
  'Concert in the Kitchen',
];

function composeOneStory(fields, inputFields = {}) {
  return composeTestIssue({ posts: [createPost('post', fields)], ...inputFields }).lead;
}

function listSectionIds({ sections }) {
  return sections.map(({ kind, name, stories }) => [name || kind, stories.map(({ id }) => id)]);
}

describe('stories', () => {
  it('stores a post without a headline as it was written', () => {
    const story = composeOneStory({ headline: ' ', body: 'We moved. It rained.' });

    expect(story).toMatchObject({ headline: '', body: 'We moved. It rained.' });
  });

  it('omits a post without text and photos', () => {
    expect(composeOneStory({ headline: ' ', body: '\n\u0000' })).toBeNull();
  });

  it('omits the post of a former member', () => {
    expect(composeOneStory({ authorId: 'former' })).toBeNull();
  });

  it('prints a repeated photo key once', () => {
    const posts = [createPost('post', { photoKeys: ['key', 'key'] })];

    const { lead } = composeTestIssue({ posts, photoRecords: createPhotoRecords(posts) });

    expect(lead.photos).toEqual([{ key: 'key', width: 1600, height: 1200 }]);
  });

  it.each([{ ownerId: 'cleo' }, { postId: 'other' }, { circleId: 'other' }])(
    'omits a photo whose record has %j',
    (overrides) => {
      const posts = [createPost('post', { photoKeys: ['key'] })];

      const { lead } = composeTestIssue({
        posts,
        photoRecords: createPhotoRecords(posts, overrides),
      });

      expect(lead.photos).toEqual([]);
    },
  );

  it.each([
    ['2027-05-01', '2027-05-01'],
    ['2027-05-01T18:30', '2027-05-01T18:30'],
    ['2027-99-99', ''],
    ['2027-05-01T25:00', ''],
  ])('prints eventTime %s as "%s"', (eventTime, expected) => {
    expect(composeOneStory({ kind: 'event', eventTime }).eventTime).toBe(expected);
  });

  it.each(['wish', 'project'])('prints kind %s as a story in a family circle', (kind) => {
    expect(composeOneStory({ kind }).kind).toBe('story');
  });

  it('prints no team name for an unknown teamId', () => {
    expect(composeOneStory({ teamId: 'foreign' }).teamName).toBe('');
  });
});

describe('sections', () => {
  const lead = createPost('lead', { authorId: 'anna', isPinned: true });

  it('groups the stories after the lead by kind', () => {
    const kinds = ['comic', 'event', 'photo', 'recipe', 'applause', 'project', 'story'];
    const posts = [lead, ...kinds.map((kind) => createPost(kind, { kind }))];

    const content = composeTestIssue({ circle: { kind: 'company' }, posts });

    expect(listSectionIds(content)).toEqual([
      ['stories', ['story']],
      ['projects', ['project']],
      ['applause', ['applause']],
      ['recipes', ['recipe']],
      ['photos', ['photo']],
      ['events', ['event']],
      ['cartoons', ['comic']],
    ]);
  });

  it('prints a section for each team with stories, in numeric name order', () => {
    const teams = ['U11', 'U9', 'Seniors'].map((name) => ({ id: name, name }));
    const posts = [lead, createPost('a', { teamId: 'U11' }), createPost('b', { teamId: 'U9' })];

    const content = composeTestIssue({ circle: { kind: 'club' }, teams, posts });

    expect(listSectionIds(content)).toEqual([
      ['U9', ['b']],
      ['U11', ['a']],
    ]);
  });

  it('orders events by eventTime, with undated ones last', () => {
    const events = ['', '2027-06-01', '2027-05-01T10:00'].map((eventTime, index) =>
      createPost(`event-${index}`, { kind: 'event', eventTime }),
    );

    const content = composeTestIssue({ posts: [lead, ...events] });

    expect(listSectionIds(content)).toEqual([['events', ['event-2', 'event-1', 'event-0']]]);
  });
});

describe('a weekly issue', () => {
  const posts = HEADLINES.map((headline, index) => createPost(`post-${index}`, { headline }));

  it('has a crossword with five ordinary posts', () => {
    expect(composeTestIssue({ posts }).crossword).not.toBeNull();
  });

  it('has no crossword with three headlines', () => {
    expect(composeTestIssue({ posts: posts.slice(0, 3) }).crossword).toBeNull();
  });

  it('has a Sudoku and no lead without posts', () => {
    expect(composeTestIssue()).toMatchObject({
      lead: null,
      sections: [],
      sudoku: { givens: expect.stringMatching(/^\d{81}$/) },
    });
  });

  it('does not depend on the order of the posts', () => {
    expect(composeTestIssue({ posts: [...posts].reverse() })).toEqual(composeTestIssue({ posts }));
  });

  it('uses the default style when the plan no longer allows the chosen one', () => {
    expect(composeTestIssue({ circle: { style: 'magazine' } }).style).toBe('classic');
  });

  it('is valid and well-formed for arbitrary post text', () => {
    const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
    const text = fc.string({ unit: fc.oneof(codeUnit, fc.constantFrom(' ', '.', '\n', 'word')) });
    const kind = fc.constantFrom(...postKindSchema.options);
    const fields = fc.record({
      kind,
      headline: text,
      body: text,
      bylineName: text,
      eventTime: text,
    });

    fc.assert(
      fc.property(fc.array(fields), (postFields) => {
        const content = composeTestIssue({
          posts: postFields.map((post, index) => createPost(`post-${index}`, post)),
        });

        expect(issueContentSchema.parse(content)).toEqual(content);
        expect(JSON.stringify(content)).not.toMatch(/\\ud[89a-f]/);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('a special edition', () => {
  const circle = { isSpecialEdition: true, occasion: 'birthday', honoree: 'Rosa' };
  const posts = ['memory', 'wish', 'recipe'].map((kind) => createPost(kind, { kind }));

  it('is a keepsake without a lead or puzzles', () => {
    expect(composeTestIssue({ circle, posts })).toMatchObject({
      edition: 'special',
      keepsake: { occasion: 'birthday', honoree: 'Rosa', dedication: '', coverPhoto: null },
      lead: null,
      crossword: null,
      sudoku: null,
      quiz: null,
    });
  });

  it('prints wishes first and every other kind as a memory', () => {
    const kinds = listStories(composeTestIssue({ circle, posts })).map(({ kind }) => kind);

    expect(kinds).toEqual(['wish', 'memory', 'memory']);
  });
});
