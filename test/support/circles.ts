import { randomUUID } from 'node:crypto';

import { getInviteContract, joinCircleContract } from '@inkfold/core/contracts/invites';

import { createTestUser } from './documents';

/** Returns a document's fields, or undefined if it does not exist. */
export async function readFields(backend, path) {
  return (await backend.services.firestore.doc(path).get()).data();
}

export async function readRole(backend, circleId, userId) {
  return (await readFields(backend, `memberships/${circleId}_${userId}`))?.role;
}

export async function readMemberCount(backend, circleId) {
  return (await readFields(backend, `circles/${circleId}`)).memberCount;
}

/** Awaits concurrent calls and returns the error codes of those that failed. */
export async function getErrorCodes(calls) {
  const results = await Promise.allSettled(calls);
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
}

export async function getInviteCode(backend, { circleId, editorId }) {
  return (await backend.call(getInviteContract, editorId, { circleId })).code;
}

/** Writes a user, calls joinCircle as that user and returns their id. */
export async function joinAsNewUser(backend, code) {
  const userId = await createTestUser(backend, { displayName: 'Ben' });
  await backend.call(joinCircleContract, userId, { code });
  return userId;
}

/** Writes the record of an uploaded logo or cover photo and returns its key. */
export async function createCirclePhoto(backend, { circleId, editorId }, fields = {}) {
  const key = randomUUID();
  await backend.services.firestore.doc(`photos/${key}`).set({
    circleId,
    ownerId: editorId,
    postId: null,
    width: 800,
    height: 600,
    createdAt: new Date(backend.now),
    ...fields,
  });
  return key;
}
