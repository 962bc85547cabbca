import { Timestamp } from 'firebase-admin/firestore';

import { requireDocument } from '../../functions/src/database/documents';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle } from '../support/documents';

async function setUp() {
  const backend = await createTestBackend();
  const { circleId, issueId } = await createTestCircle(backend);
  const { db, firestore } = backend.services;
  return { db, firestore, issueId, circle: await requireDocument(db.circles.doc(circleId)) };
}

it('stores instants as Timestamps, also in a nested field', async () => {
  const { db, firestore, circle } = await setUp();

  await db.circles
    .doc('copy')
    .set({ ...circle, createdAt: 1000, openIssue: { id: 'issue', publishAt: 2000 } });

  const snapshot = await firestore.doc('circles/copy').get();
  expect(snapshot.get('createdAt')).toEqual(Timestamp.fromMillis(1000));
  expect(snapshot.get('openIssue.publishAt')).toEqual(Timestamp.fromMillis(2000));
});

it('does not store the id as a field', async () => {
  const { db, firestore } = await setUp();

  await db.teams.doc('team').set({ id: 'team', circleId: 'circle', name: 'Juniors' });

  expect((await firestore.doc('teams/team').get()).data()).toEqual({
    circleId: 'circle',
    name: 'Juniors',
  });
});

it('reads defaults for the fields that a stored issue lacks', async () => {
  const { db, issueId } = await setUp();

  expect(await requireDocument(db.issues.doc(issueId))).toMatchObject({
    id: issueId,
    isAnnouncementPending: false,
    isCleanupPending: false,
    batchCount: 0,
  });
});
