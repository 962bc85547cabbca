import { BLOCK } from '../support/rulesDocuments';
import {
  ALLOWED,
  deleteAs,
  DENIED,
  getAs,
  seedDocuments,
  setAs,
} from '../support/rulesEnvironment';

const PATH = 'blocks/member_owner';

it.each([
  ['displayName', 'x'.repeat(41), 'x'.repeat(40)],
  ['displayName', '', 'B'],
  ['blockedId', 'editor', 'member'],
  ['circleId', 'unknown', 'circle'],
  ['updatedAt', new Date(0), BLOCK.updatedAt],
])('denies an invalid %s and allows a valid one (case %#)', async (field, invalid, valid) => {
  await seedDocuments();

  expect(await setAs('owner', PATH, { ...BLOCK, [field]: invalid })).toBe(DENIED);
  expect(await setAs('owner', PATH, { ...BLOCK, [field]: valid })).toBe(ALLOWED);
});

it('denies an unknown field', async () => {
  await seedDocuments();

  expect(await setAs('owner', PATH, { ...BLOCK, note: '' })).toBe(DENIED);
});

it('denies a block of oneself', async () => {
  await seedDocuments();

  expect(await setAs('owner', 'blocks/owner_owner', { ...BLOCK, blockedId: 'owner' })).toBe(DENIED);
});

it('denies the blocked user a missing block, as it denies an existing one', async () => {
  await seedDocuments();

  expect(await getAs('member', PATH)).toBe(DENIED);
  expect(await deleteAs('member', PATH)).toBe(DENIED);
  expect(await getAs('owner', PATH)).toBe(ALLOWED);
});

it('lets a former member delete their block', async () => {
  await seedDocuments({ [PATH]: BLOCK, 'memberships/circle_owner': null });

  expect(await deleteAs('owner', PATH)).toBe(ALLOWED);
});
