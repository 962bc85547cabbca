import { DRAFT, PAST, SERVER_TIME } from '../support/rulesDocuments';
import { ALLOWED, DENIED, getAs, mergeAs, seedDocuments } from '../support/rulesEnvironment';

const POST_PATH = 'posts/post';
const MEMBERSHIP_PATH = 'memberships/circle_owner';
const NEXT_WRITE = { revision: 2, lastWriteId: 'write2', updatedAt: SERVER_TIME };
const PORTRAIT = { key: 'face', width: 400, height: 400 };

it.each([
  ['a draft', {}, ALLOWED],
  ['a published post', { status: 'published', issueId: 'issue', submittedAt: PAST }, DENIED],
])('decides on an author who writes the text of %s directly', async (_name, fields, expected) => {
  await seedDocuments({ [POST_PATH]: { ...DRAFT, ...fields } });

  expect(await mergeAs('owner', POST_PATH, { ...NEXT_WRITE, headline: 'Goats' })).toBe(expected);
});

it('denies an author who sets correctedAt', async () => {
  await seedDocuments({ [POST_PATH]: DRAFT });

  expect(await mergeAs('owner', POST_PATH, { ...NEXT_WRITE, correctedAt: SERVER_TIME })).toBe(
    DENIED,
  );
  expect(await mergeAs('owner', POST_PATH, NEXT_WRITE)).toBe(ALLOWED);
});

it.each(['owner', 'editor'])(
  'denies %s a write to the portrait of a membership',
  async (userId) => {
    await seedDocuments();

    expect(await mergeAs(userId, MEMBERSHIP_PATH, { portrait: PORTRAIT })).toBe(DENIED);
  },
);

it('shows the portrait of a membership to members only', async () => {
  await seedDocuments({
    [MEMBERSHIP_PATH]: { circleId: 'circle', userId: 'owner', role: 'member', portrait: PORTRAIT },
  });

  expect(await getAs('editor', MEMBERSHIP_PATH)).toBe(ALLOWED);
  expect(await getAs('outsider', MEMBERSHIP_PATH)).toBe(DENIED);
});
