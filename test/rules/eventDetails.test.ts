import { LIMITS } from '@inkfold/core/limits';

import { EVENT } from '../support/rulesDocuments';
import { ALLOWED, DENIED, seedDocuments, setAs } from '../support/rulesEnvironment';

const TEAMS = {
  'teams/juniors': { circleId: 'circle', name: 'Juniors' },
  'teams/foreign': { circleId: 'otherCircle', name: 'Juniors' },
};

const writeEvent = (fields) => setAs('owner', 'events/event', { ...EVENT, ...fields });

it.each([
  ['time', '24:00', '23:59'],
  ['time', '9:00', '09:00'],
  ['time', null, ''],
  ['location', 7, 'Mill Lane'],
  ['location', 'x'.repeat(LIMITS.eventLocationLength + 1), 'x'.repeat(LIMITS.eventLocationLength)],
  ['teamId', 'foreign', 'juniors'],
  ['teamId', 'missing', null],
  ['repeatsUntil', '2027-02-29', '2028-02-29'],
  ['repeatsUntil', '', null],
  ['homeOrAway', 'neutral', 'unknown'],
  ['homeOrAway', '', null],
])('denies %s %j and allows %j', async (field, invalid, valid) => {
  await seedDocuments(TEAMS);

  expect(await writeEvent({ [field]: invalid })).toBe(DENIED);
  expect(await writeEvent({ [field]: valid })).toBe(ALLOWED);
});

it('allows an update that keeps the id of a deleted team', async () => {
  await seedDocuments({ 'events/event': { ...EVENT, teamId: 'deleted' } });

  expect(await writeEvent({ teamId: 'deleted', time: '14:00' })).toBe(ALLOWED);
});

it('denies creating an event with an importUid', async () => {
  await seedDocuments();

  expect(await writeEvent({ importUid: 'match-1' })).toBe(DENIED);
  expect(await writeEvent({})).toBe(ALLOWED);
});

it('denies changing importUid and allows keeping it', async () => {
  await seedDocuments({ 'events/event': { ...EVENT, importUid: 'match-1' } });

  expect(await writeEvent({ importUid: 'match-2' })).toBe(DENIED);
  expect(await writeEvent({ importUid: 'match-1', time: '14:00' })).toBe(ALLOWED);
});
