import {
  createInput,
  createPhotoRecords,
  createPost,
} from '../../../test/support/compositionInput';
import { listStories } from '../issue/IssueContent';
import { composeIssue } from './composeIssue';
import { getNextHistory } from './getNextHistory';
import { createEmptyHistory } from './PublicationHistory';

const AUTHOR_IDS = ['anna', 'ben', 'cleo'];

/** Composes consecutive issues from the same posts, passing the history from each to the next. */
function composeIssues(posts, issueCount) {
  let history = createEmptyHistory();
  return Array.from({ length: issueCount }, (_, index) => {
    const photoRecords = createPhotoRecords(posts);
    const circle = { kind: 'company' };
    const input = createInput({ circle, number: index + 1, posts, photoRecords, history });
    const content = composeIssue(input);
    history = getNextHistory(input, content);
    return content;
  });
}

describe('the lead', () => {
  const long = createPost('long', { body: 'Long. '.repeat(100) });
  const photo = createPost('photo', { authorId: 'cleo', photoKeys: ['a'] });
  const longPhoto = createPost('long-photo', { ...long, id: 'long-photo', photoKeys: ['b'] });

  it.each([
    ['a story with a photo before a longer one without', [long, photo], 'photo'],
    ['the fullest story with a photo', [photo, longPhoto], 'long-photo'],
    ['not a later story of the same author', [long, { ...longPhoto, submittedAt: 2 }], 'long'],
    ['a report of a death', [photo, { ...long, body: 'Uncle Peter died on Tuesday.' }], 'long'],
    ['not a post of the kind serious', [photo, { ...longPhoto, kind: 'serious' }], 'photo'],
    ['a story before a recipe', [{ ...longPhoto, kind: 'recipe' }, long], 'long'],
    ['a recipe when there is no story', [{ ...long, kind: 'recipe' }], 'long'],
    ["an editor's pinned post", [photo, { ...long, authorId: 'anna', isPinned: true }], 'long'],
    ["not a member's pinned post", [photo, { ...long, isPinned: true }], 'photo'],
  ])('is %s', (_title, posts, expectedId) => {
    expect(composeIssues(posts, 1)[0].lead.id).toBe(expectedId);
  });

  it('rotates among authors although one always writes the most', () => {
    const posts = AUTHOR_IDS.map((authorId, index) =>
      createPost(authorId, { authorId, body: 'Long. '.repeat(30 - index * 10) }),
    );

    const leadIds = composeIssues(posts, 6).map(({ lead }) => lead.authorId);

    expect(leadIds).toEqual([...AUTHOR_IDS, ...AUTHOR_IDS]);
  });
});

describe.each(['recipe', 'photo', 'applause'])('the %s of the week', (kind) => {
  const posts = ['anna', ...AUTHOR_IDS].map((authorId, index) =>
    createPost(`post-${index}`, { authorId, kind, photoKeys: [`photo-${index}`] }),
  );

  it('rotates among authors although one sends more entries', () => {
    const featuredIds = composeIssues(posts, 6).flatMap((content) =>
      listStories(content).flatMap((story) => (story.isFeatured ? story.authorId : [])),
    );

    expect(featuredIds).toEqual([...AUTHOR_IDS, ...AUTHOR_IDS]);
  });

  it('leaves the other entries in the issue', () => {
    expect(listStories(composeIssues(posts, 1)[0])).toHaveLength(4);
  });
});

it('features no photo entry that has no photo', () => {
  const [content] = composeIssues([createPost('post', { kind: 'photo' })], 1);

  expect(content.lead.isFeatured).toBe(false);
});

it('drops former members from the history', () => {
  const history = { ...createEmptyHistory(), leadIssueNumbers: { ben: 8, former: 9 } };
  const input = createInput({ history });

  expect(getNextHistory(input, composeIssue(input)).leadIssueNumbers).toEqual({ ben: 8 });
});
