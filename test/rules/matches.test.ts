import { LIMITS } from '@inkfold/core/limits';

import { MATCH_FIELDS } from '../support/matches';
import { DRAFT, SERVER_TIME } from '../support/rulesDocuments';
import { ALLOWED, DENIED, mergeAs, seedDocuments } from '../support/rulesEnvironment';

function writeMatch(userId, fields) {
  return mergeAs(userId, 'posts/match', { ...DRAFT, ...MATCH_FIELDS, ...fields });
}

it.each([
  ['home', ALLOWED],
  ['away', ALLOWED],
  ['', ALLOWED],
  ['Home', DENIED],
  ['moon', DENIED],
  [true, DENIED],
])('answers the venue %j with %s', async (venue, expectedResult) => {
  await seedDocuments();

  expect(await writeMatch('owner', { venue })).toBe(expectedResult);
});

it.each(['ownScore', 'opponentScore'])('takes %s as text and not as a number', async (name) => {
  await seedDocuments();

  expect(await writeMatch('owner', { [name]: 3 })).toBe(DENIED);
  expect(await writeMatch('owner', { [name]: '6-4 3-6 7-5' })).toBe(ALLOWED);
});

it('lets only the author change a score', async () => {
  await seedDocuments();
  await writeMatch('owner', {});
  const change = { ownScore: '6', revision: 2, updatedAt: SERVER_TIME };

  expect(await mergeAs('editor', 'posts/match', change)).toBe(DENIED);
  expect(await mergeAs('owner', 'posts/match', change)).toBe(ALLOWED);
});

it('submits a match with every field at its limit within the limit of rule expressions', async () => {
  await seedDocuments({ 'teams/team': { circleId: 'circle', name: 'Juniors' } });
  await writeMatch('owner', {});

  const result = await mergeAs('owner', 'posts/match', {
    status: 'submitted',
    submittedAt: SERVER_TIME,
    updatedAt: SERVER_TIME,
    revision: 2,
    teamId: 'team',
    opponent: 'x'.repeat(LIMITS.opponentLength),
    photoKeys: ['a', 'b', 'c', 'd', 'e', 'f'],
    photoCaptions: ['a', 'b', 'c', 'd', 'e', 'f'],
    writtenAt: 1,
    seriesId: 'series',
  });

  expect(result).toBe(ALLOWED);
});
