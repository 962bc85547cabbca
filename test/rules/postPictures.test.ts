import { LIMITS } from '@inkfold/core/limits';

import { DRAFT, SERVER_TIME } from '../support/rulesDocuments';
import { ALLOWED, DENIED, mergeAs, seedDocuments } from '../support/rulesEnvironment';

const PATH = 'posts/post';
const LONGEST_CAPTIONS = Array(LIMITS.photosPerPost).fill('x'.repeat(LIMITS.captionLength));

function createPost(fields) {
  return mergeAs('owner', PATH, { ...DRAFT, ...fields });
}

function updatePost(fields) {
  const write = { revision: 2, lastWriteId: 'write2', updatedAt: SERVER_TIME };
  return mergeAs('owner', PATH, { ...write, ...fields });
}

it.each([
  ['photoCaptions', [...LONGEST_CAPTIONS, ''], LONGEST_CAPTIONS],
  ['photoCaptions', ['', '', '', '', '', 'x'.repeat(LIMITS.captionLength + 1)], ['', 'Fawn']],
  ['photoCaptions', [1], ['1']],
  ['photoCaptions', 'Fawn', []],
  ['writtenAt', 'today', 1_800_000_000_000],
  ['seriesId', 'a/b', 'series-1'],
])('validates %s (case %#)', async (field, invalidValue, validValue) => {
  await seedDocuments();

  expect(await createPost({ [field]: invalidValue })).toBe(DENIED);
  expect(await createPost({ [field]: validValue })).toBe(ALLOWED);
});

it('requires a tombstone to have no captions', async () => {
  await seedDocuments({ [PATH]: { ...DRAFT, photoCaptions: ['Fawn'] } });
  const tombstone = { status: 'deleted', headline: '', body: '' };

  expect(await updatePost(tombstone)).toBe(DENIED);
  expect(await updatePost({ ...tombstone, photoCaptions: [] })).toBe(ALLOWED);
});

it('evaluates the fullest post within the limit of 1,000 expressions', async () => {
  await seedDocuments({ [PATH]: DRAFT, 'teams/team': { circleId: 'circle', name: 'Juniors' } });

  expect(
    await updatePost({
      status: 'submitted',
      submittedAt: SERVER_TIME,
      kind: 'serious',
      teamId: 'team',
      photoKeys: ['a', 'b', 'c', 'd', 'e', 'f'],
      photoCaptions: LONGEST_CAPTIONS,
      writtenAt: 1_800_000_000_000,
      seriesId: 'series-1',
    }),
  ).toBe(ALLOWED);
});
