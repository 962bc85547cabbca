import { randomUUID } from 'node:crypto';

import { listStories } from '@inkfold/core/issue/IssueContent';

import { runFunction } from '../../dev/runFunction';
import { requireDocument } from '../../functions/src/database/documents';
import { readIssueContent } from '../../functions/src/issues/issueParts';
import { publishIssue } from '../../functions/src/publication/publishIssue';

export async function readData(backend, path) {
  return (await backend.services.firestore.doc(path).get()).data();
}

export function readCircle(backend, circleId) {
  return requireDocument(backend.services.db.circles.doc(circleId));
}

export async function readContent(backend, issueId) {
  const { db } = backend.services;
  const issue = await requireDocument(db.issues.doc(issueId));
  return readIssueContent(db, issue);
}

/** Runs the scheduled function `schedulerName` and the tasks it enqueues, but no follow-up task. */
export async function runScheduledTasks(backend, schedulerName) {
  const { pendingTasks } = backend.services.taskQueue;
  const startIndex = pendingTasks.length;
  await runFunction(backend.functions, schedulerName, {});
  return Promise.allSettled(
    pendingTasks
      .splice(startIndex)
      .map(({ name, payload }) => runFunction(backend.functions, name, { data: payload })),
  );
}

/** Sets the clock to the open issue's cutoff plus `delayMs`, publishes it and returns its content. */
export async function publishOpenIssue(backend, circleId, delayMs = 0) {
  const { openIssue } = await readCircle(backend, circleId);
  backend.now = openIssue.publishAt + delayMs;
  await publishIssue(backend.services, openIssue.id);
  return readContent(backend, openIssue.id);
}

export function listStoryIds(content) {
  return listStories(content).map(({ id }) => id);
}

export function listLetterTexts(content) {
  return content.letterGroups.flatMap(({ letters }) => letters.map(({ text }) => text));
}

/** Writes an unclaimed reaction, answer or question with the backend's time, and returns its id. */
export async function writeMessage(backend, collectionName, { id = randomUUID(), ...fields }) {
  const now = new Date(backend.services.getNow());
  await backend.services.firestore
    .doc(`${collectionName}/${id}`)
    .set({ issueId: null, createdAt: now, updatedAt: now, ...fields });
  return id;
}

export function writeLetter(backend, fields) {
  return writeMessage(backend, 'reactions', { kind: 'letter', text: 'Lovely!', ...fields });
}

export function writeEvent(backend, { id = randomUUID(), ...fields }) {
  const updatedAt = new Date(backend.services.getNow());
  return backend.services.firestore.doc(`events/${id}`).set({ updatedAt, ...fields });
}
