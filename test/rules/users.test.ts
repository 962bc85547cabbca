import { notificationKindSchema } from '@inkfold/core/documents/user';
import { LIMITS } from '@inkfold/core/limits';
import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';
import { deleteField } from 'firebase/firestore';

import { SERVER_TIME, USER } from '../support/rulesDocuments';
import { ALLOWED, DENIED, mergeAs, seedDocuments } from '../support/rulesEnvironment';

const PATH = 'users/owner';

/** Returns the date `dayCount` days from today in UTC+14, where each day starts first. */
function getLatestDate(dayCount) {
  return addDays(getLocalTime(Date.now(), 'Pacific/Kiritimati').date, dayCount);
}

it.each([
  ['displayName', 'x'.repeat(LIMITS.displayNameLength + 1), 'x'.repeat(LIMITS.displayNameLength)],
  ['displayName', '', 'A'],
  ['birthday', '1939-02-29', '1940-02-29'],
  ['birthday', '--02-29', '1604-02-29'],
  ['birthday', '1938-04-31', '1938-04-30'],
  ['birthday', '1938-08-00', '1938-08-09'],
  ['birthday', '04.07.1938', '1938-07-04'],
  ['birthday', getLatestDate(2), getLatestDate(0)],
  ['birthday', deleteField(), null],
  ['language', 'fr', 'de'],
  ['timeZone', 1, 'America/Argentina/Buenos_Aires'],
  ['mutedNotifications', ['unknown'], notificationKindSchema.options],
  ['mutedNotifications', 'reminder', ['reminder']],
  ['plan', 'club', 'none'],
  ['planOwnerOf', ['circle'], []],
  ['reportRevision', 1, deleteField()],
  ['emailRevision', 1, deleteField()],
  ['acceptedTerms', { version: 1 }, deleteField()],
  ['createdAt', SERVER_TIME, USER.createdAt],
  ['isAdmin', true, deleteField()],
])('denies an invalid %s and allows a valid one (case %#)', async (field, invalid, valid) => {
  await seedDocuments({ [PATH]: USER });

  expect(await mergeAs('owner', PATH, { [field]: invalid })).toBe(DENIED);
  expect(await mergeAs('owner', PATH, { [field]: valid })).toBe(ALLOWED);
});

it('allows a preference update before the user has entered a name', async () => {
  await seedDocuments({ [PATH]: { ...USER, displayName: '' } });

  expect(await mergeAs('owner', PATH, { language: 'de' })).toBe(ALLOWED);
});

it('allows a preference update while the stored birthday is in the future', async () => {
  await seedDocuments({ [PATH]: { ...USER, birthday: '2999-07-04' } });

  expect(await mergeAs('owner', PATH, { language: 'de' })).toBe(ALLOWED);
});
