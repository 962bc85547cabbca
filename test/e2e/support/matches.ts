import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';

import { CIRCLE_FIELDS } from '../../support/defaultFields';
import { createTestMember, createTestPost } from '../../support/documents';
import { MATCH_FIELDS } from '../../support/matches';
import { createWeeklyCircle } from './schedule';

export const CLUB_NAME = 'Ashby Rovers News';

/** Creates a club with two teams, and the member Bob in `juniorsId`. */
export async function createClub(backend, fields = {}) {
  const { circleId, editorId } = await createWeeklyCircle(backend, {
    name: CLUB_NAME,
    kind: 'club',
    style: 'sport',
    ...fields,
  });
  const [juniorsId, ladiesId] = [crypto.randomUUID(), crypto.randomUUID()];
  const teams = backend.services.firestore.collection('teams');
  await teams.doc(juniorsId).set({ circleId, name: 'Under 12s' });
  await teams.doc(ladiesId).set({ circleId, name: 'Ladies' });
  const memberId = await createTestMember(backend, circleId, {
    displayName: 'Bob',
    teamId: juniorsId,
  });
  return { circleId, editorId, memberId, juniorsId, ladiesId };
}

/** Writes a fixture of yesterday. */
export function createPastFixture({ services }, { circleId, editorId }, fields) {
  const today = getLocalTime(services.getNow(), CIRCLE_FIELDS.timeZone).date;
  return services.firestore.collection('events').add({
    circleId,
    createdBy: editorId,
    kind: 'event',
    date: addDays(today, -1),
    updatedAt: new Date(services.getNow()),
    ...fields,
  });
}

/** Submits a bare result of Bob's team, unless `fields` say otherwise. */
export function createMatchPost(backend, { circleId, memberId, juniorsId }, fields = {}) {
  return createTestPost(backend, circleId, memberId, {
    ...MATCH_FIELDS,
    teamId: juniorsId,
    ...fields,
  });
}
