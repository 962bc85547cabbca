import { randomUUID } from 'node:crypto';

import {
  addEmailReaderContract,
  listEmailReadersContract,
} from '@inkfold/core/contracts/emailReaders';

import { publishOpenIssue } from './publication';

export const MAIL_FORMAT = { paperSize: 'a4', isLargePrint: false };

/** Writes a confirmed reader whom the editor has added, and returns its id. */
export async function writeReader(backend, { circleId, editorId }, fields = {}) {
  const { id = randomUUID(), ...overrides } = fields;
  const now = new Date(backend.services.getNow());
  await backend.services.firestore.doc(`emailReaders/${id}`).set({
    ...MAIL_FORMAT,
    circleId,
    name: 'Ruth',
    email: 'ruth@example.com',
    addedBy: editorId,
    isOwnCopy: false,
    createdAt: now,
    confirmedAt: now,
    delivery: null,
    deliveryDueAt: null,
    deleteAt: null,
    ...overrides,
  });
  return id;
}

export function addReader(backend, { circleId, editorId }, fields = {}) {
  const request = { ...MAIL_FORMAT, circleId, name: 'Ruth', email: 'ruth@example.com', ...fields };
  return backend.call(addEmailReaderContract, editorId, request);
}

export async function listReaders(backend, { circleId, editorId }, userId = editorId) {
  return (await backend.call(listEmailReadersContract, userId, { circleId })).readers;
}

export async function listStatuses(backend, circle) {
  return (await listReaders(backend, circle)).map(({ status }) => status);
}

export async function publishAndMail(backend, { circleId }) {
  await publishOpenIssue(backend, circleId);
  await backend.runTasks();
}

/** Returns the first link in the plain-text part of `mail`. */
export function getFirstLink(mail) {
  return /^http\S+$/m.exec(mail.text)[0];
}
