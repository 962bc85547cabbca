import { readdirSync } from 'node:fs';

import { requestSignInCodeContract } from '@inkfold/core/contracts/auth';
import { verifyPurchaseContract } from '@inkfold/core/contracts/billing';
import { removeMemberContract } from '@inkfold/core/contracts/members';
import { reportItemContract } from '@inkfold/core/contracts/removal';

import { createTestReceipt } from './billing';
import { getInviteCode } from './circles';
import { createTestBackend } from './createTestBackend';
import { createTestCircle, createTestMember, createTestPost, createTestUser } from './documents';
import { writeReader } from './emailReaders';
import { createTestImage, uploadTestPhoto } from './photos';
import { writeEvent } from './publication';
import { publishWithoutPdf } from './removalScenario';
import { readStoredState } from './storedState';

const CONTRACT_DIRECTORY = `${__dirname}/../../core/src/contracts`;

/** Every contract, by the name of its callable. */
export const CONTRACTS = Object.fromEntries(
  readdirSync(CONTRACT_DIRECTORY)
    .filter((fileName) => !fileName.endsWith('.test.ts'))
    .flatMap((fileName) => Object.values(require(`${CONTRACT_DIRECTORY}/${fileName}`)))
    .filter((value) => value?.request && value.response)
    .map((contract) => [contract.name, contract]),
);

const EDITION_FIELDS = {
  isSpecialEdition: true,
  style: 'celebration',
  occasion: 'birthday',
  honoree: 'Ruth',
  editionDate: '2027-01-10',
  canMembersInvite: false,
};

const VARIANTS = {
  club: {
    fields: { kind: 'club', planTier: 'club', canMembersInvite: false },
    roles: ['member', 'coEditor'],
    hasPublishedIssue: true,
  },
  openEdition: { fields: EDITION_FIELDS, roles: ['guest', 'coEditor'], hasPublishedIssue: false },
  publishedEdition: {
    fields: EDITION_FIELDS,
    roles: ['guest', 'honoree', 'coEditor'],
    hasPublishedIssue: true,
  },
};

async function createCallers(backend, { circleId, editorId }, roles) {
  const removedId = await createTestMember(backend, circleId, { role: 'coEditor' });
  await backend.call(removeMemberContract, editorId, { circleId, memberId: removedId });
  const callerIds = {
    outsider: await createTestUser(backend),
    removed: removedId,
    otherEditor: (await createTestCircle(backend)).editorId,
    editor: editorId,
  };
  for (const role of roles) callerIds[role] = await createTestMember(backend, circleId, { role });
  return callerIds;
}

/** Gives the user an unassigned purchase and a cartoon panel, so that only their role can fail a call. */
async function createOwnedData(backend, { circleId, product }, userId) {
  const receipt = createTestReceipt({ backend, userId }, product);
  const { purchase } = await backend.call(verifyPurchaseContract, userId, {
    receipt,
    circleId: null,
  });
  await backend.services.firestore.doc(`photos/panel-${userId}`).set({
    circleId,
    ownerId: userId,
    postId: 'cartoon',
    width: 80,
    height: 60,
    createdAt: new Date(backend.now),
  });
  return { receipt, purchaseId: purchase.id };
}

async function requestSignInCode(backend) {
  await backend.call(requestSignInCodeContract, null, { email: 'ben@example.com', language: 'en' });
  return backend.services.mailer.sentMails[0].text.match(/\d{3} ?\d{3}/)[0];
}

/**
 * Builds a circle with one caller of each role, and with something for every callable to act on.
 * `restoreBackend(scenario.state, scenario.now)` returns a backend that holds it.
 */
export async function createCallableScenario(variant) {
  const { fields, roles, hasPublishedIssue } = VARIANTS[variant];
  const backend = await createTestBackend();
  const circle = await createTestCircle(backend, fields);
  const { circleId, editorId, issueId } = circle;
  const callerIds = await createCallers(backend, circle, roles);
  const authorId = await createTestMember(backend, circleId, { role: roles[0] });
  const inviteCode = await getInviteCode(backend, circle);
  await uploadTestPhoto(backend, authorId, circleId, 'post', { key: 'photo' });
  const kind = fields.isSpecialEdition ? 'wish' : 'story';
  await createTestPost(backend, circleId, authorId, { id: 'post', kind, photoKeys: ['photo'] });
  await backend.services.firestore.doc('teams/team').set({ circleId, name: 'U10' });
  const event = { circleId, createdBy: authorId, kind: 'event', title: 'Fair', date: '2027-03-01' };
  await writeEvent(backend, { id: 'event', ...event });
  await writeReader(backend, circle, { id: 'reader', confirmedAt: null });
  if (variant === 'openEdition') {
    const guest = { circleId, displayName: 'Henrik' };
    await backend.services.firestore.doc('browserGuests/browser-post').set(guest);
    await createTestPost(backend, circleId, 'browser-post', { id: 'browser-post', kind });
  }

  let reportId = 'none';
  if (hasPublishedIssue) {
    await publishWithoutPdf(backend, circleId);
    const report = { circleId, targetType: 'post', targetId: 'post', reason: '' };
    ({ reportId } = await backend.call(reportItemContract, authorId, report));
  }
  const product = fields.isSpecialEdition ? 'special' : 'clubMonthly';
  const ownedData = {};
  for (const userId of Object.values(callerIds)) {
    ownedData[userId] = await createOwnedData(backend, { circleId, product }, userId);
  }
  return {
    circleId,
    editorId,
    issueId,
    callerIds,
    authorId,
    inviteCode,
    reportId,
    ownedData,
    signInCode: await requestSignInCode(backend),
    base64: (await createTestImage().jpeg().toBuffer()).toString('base64'),
    state: await readStoredState(backend),
    now: backend.now,
  };
}
