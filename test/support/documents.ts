import { randomUUID } from 'node:crypto';

import { getNextPublishTime } from '@inkfold/core/time/schedule';

import { CIRCLE_FIELDS, USER_FIELDS } from './defaultFields';

// Each function writes one valid document with the Admin SDK and returns its id.

export async function createTestUser(backend, fields = {}) {
  const { id = randomUUID(), ...overrides } = fields;
  await backend.services.firestore.doc(`users/${id}`).set({
    ...USER_FIELDS,
    createdAt: new Date(backend.services.getNow()),
    ...overrides,
  });
  return id;
}

async function writeMembership(backend, circleId, userId, fields) {
  await backend.services.firestore.doc(`memberships/${circleId}_${userId}`).set({
    circleId,
    userId,
    role: 'member',
    displayName: 'Anna',
    teamId: null,
    joinedAt: new Date(backend.services.getNow()),
    ...fields,
  });
}

/** Writes a user and their membership, and increments `memberCount`. */
export async function createTestMember(backend, circleId, fields = {}) {
  const { displayName = 'Ben' } = fields;
  const userId = fields.userId ?? (await createTestUser(backend, { displayName }));
  await writeMembership(backend, circleId, userId, { displayName, ...fields });
  const circle = backend.services.firestore.doc(`circles/${circleId}`);
  await circle.update({ memberCount: (await circle.get()).get('memberCount') + 1 });
  return userId;
}

/** Writes a free family circle that publishes on Sundays at 09:00 in Berlin, its editor and its open issue. */
export async function createTestCircle(backend, fields = {}) {
  const { firestore, getNow } = backend.services;
  const [circleId, issueId] = [randomUUID(), randomUUID()];
  const editorId = await createTestUser(backend);
  const publishAt = new Date(getNextPublishTime({ ...CIRCLE_FIELDS, ...fields }, getNow()));
  const createdAt = new Date(getNow());
  await firestore.doc(`circles/${circleId}`).set({
    ...CIRCLE_FIELDS,
    openIssue: { id: issueId, publishAt },
    createdBy: editorId,
    createdAt,
    ...fields,
  });
  await firestore.doc(`issues/${issueId}`).set({
    circleId,
    status: 'open',
    number: null,
    publishAt,
    claimedAt: null,
    questionId: null,
    pollId: null,
    partIds: [],
    revision: 0,
    cover: null,
    sourceAuthorIds: [],
    createdAt,
  });
  await writeMembership(backend, circleId, editorId, { role: 'editor' });
  return { circleId, issueId, editorId, publishAt: publishAt.getTime() };
}

/** Writes a submitted story. */
export async function createTestPost(backend, circleId, authorId, fields = {}) {
  const { id = randomUUID(), ...overrides } = fields;
  const now = new Date(backend.services.getNow());
  await backend.services.firestore.doc(`posts/${id}`).set({
    circleId,
    authorId,
    issueId: null,
    status: 'submitted',
    kind: 'story',
    headline: 'Traffic Jam, Mostly Sheep',
    body: 'We left at eight and met two hundred sheep on the lane behind the farm.',
    photoKeys: [],
    teamId: null,
    bylineName: '',
    ingredients: '',
    recipientName: '',
    eventTime: '',
    isPinned: false,
    revision: 1,
    lastWriteId: randomUUID(),
    submittedAt: now,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  });
  return id;
}
