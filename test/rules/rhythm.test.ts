import { CIRCLE, SERVER_TIME } from '../support/rulesDocuments';
import { ALLOWED, DENIED, getAs, mergeAs, seedDocuments } from '../support/rulesEnvironment';

const PATH = 'circles/circle';

it.each([
  [{ intervalWeekCount: 4 }],
  [{ pausedUntil: '2027-03-01' }],
  [{ rhythmSuggestion: 'closed' }],
  [{ openIssue: { nudgedAt: SERVER_TIME } }],
])('denies an editor the write of %j', async (fields) => {
  await seedDocuments({ [PATH]: CIRCLE });

  expect(await mergeAs('editor', PATH, fields)).toBe(DENIED);
});

it('lets a member read the rhythm', async () => {
  await seedDocuments({ [PATH]: { ...CIRCLE, intervalWeekCount: 2, pausedUntil: '2027-03-01' } });

  expect(await getAs('member', PATH)).toBe(ALLOWED);
});
