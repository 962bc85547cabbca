import { requireDocument } from '../../functions/src/database/documents';
import { readIssueContent } from '../../functions/src/issues/issueParts';
import { getRenditionKey } from '../../functions/src/media/mediaKeys';
import { createTestBackend } from './createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from './documents';
import { publishOpenIssue, readCircle, writeMessage } from './publication';
import { writeStoredState } from './storedState';

/** Occurs only in the post `markedPost`. */
export const POST_MARKER = 'Zanzibar';
/** Occurs in the author's name and in all their other content. */
export const AUTHOR_MARKER = 'Quetzal';
export const AUTHOR_BIRTHDAY = '1961-01-12';

/** Their bodies are too short to quote, so the quiz has to ask about the marked post. */
const OTHER_STORIES = [
  ['Garden Party', 'Twelve guests came.'],
  ['Rain Again', 'Everything is wet.'],
  ['Banana Bread', 'Still warm.'],
];

export async function readIssue(backend, issueId) {
  const { db } = backend.services;
  const issue = await requireDocument(db.issues.doc(issueId));
  return { issue, content: await readIssueContent(db, issue) };
}

/** Publishes the open issue `delayMs` after its cutoff, and returns its id. */
export async function publishWithoutPdf(backend, circleId, delayMs = 0) {
  await publishOpenIssue(backend, circleId, delayMs);
  backend.services.taskQueue.pendingTasks.length = 0;
  return (await readCircle(backend, circleId)).latestIssue.id;
}

async function writePhoto(backend, circleId, ownerId) {
  const { firestore, mediaStore } = backend.services;
  const { default: sharp } = await import('sharp');
  const size = { width: 80, height: 60 };
  const image = sharp({ create: { ...size, channels: 3, background: 'teal' } });
  // Decoders ignore bytes after the image, so the marker makes the file searchable.
  const bytes = Buffer.concat([await image.jpeg().toBuffer(), Buffer.from(POST_MARKER)]);
  const record = { circleId, ownerId, postId: 'markedPost', createdAt: new Date(backend.now) };
  await firestore.doc('photos/markedPhoto').set({ ...record, ...size });
  for (const renditionSize of [520, 1040, 1600]) {
    await mediaStore.put(getRenditionKey(circleId, 'markedPhoto', renditionSize), bytes);
  }
}

async function writeFirstWeek(backend, { circleId, issueId, editorId, authorId }) {
  const { firestore } = backend.services;
  await writePhoto(backend, circleId, authorId);
  await createTestPost(backend, circleId, authorId, {
    id: 'markedPost',
    headline: `${POST_MARKER} Adventure`,
    body: `We sailed to ${POST_MARKER} in 3 days. The market of ${POST_MARKER} was by the harbour.`,
    photoKeys: ['markedPhoto'],
  });
  for (const [index, [headline, body]] of OTHER_STORIES.entries()) {
    await createTestPost(backend, circleId, editorId, { id: `post${index}`, headline, body });
  }
  const text = `${AUTHOR_MARKER} writes`;
  const board = { circleId, authorId, audience: 'board', isPrinted: false, text };
  await writeMessage(backend, 'questions', { ...board, id: 'boardQuestion' });
  const weekly = { ...board, audience: 'all', issueId };
  await writeMessage(backend, 'questions', { ...weekly, id: 'weekly' });
  const answer = { circleId, questionId: 'weekly', userId: authorId, text };
  await writeMessage(backend, 'answers', { ...answer, id: `weekly_${authorId}` });

  const updatedAt = new Date(backend.now);
  const event = { circleId, createdBy: authorId, kind: 'event', title: text, date: '2027-01-13' };
  const vote = { circleId, pollId: 'poll', userId: authorId, optionIndex: 0 };
  await firestore
    .batch()
    .set(firestore.doc('events/markedEvent'), { ...event, updatedAt })
    .set(firestore.doc('polls/poll'), { circleId, issueId, question: 'Tea?', options: ['Y', 'N'] })
    .set(firestore.doc(`votes/poll_${authorId}`), { ...vote, updatedAt })
    .update(firestore.doc(`issues/${issueId}`), { questionId: 'weekly', pollId: 'poll' })
    .update(firestore.doc(`users/${authorId}`), { birthday: AUTHOR_BIRTHDAY })
    .commit();
}

async function writeSecondWeek(backend, { circleId, editorId, authorId }) {
  const letter = { circleId, kind: 'letter', postId: 'markedPost', userId: editorId };
  await writeMessage(backend, 'reactions', {
    ...letter,
    id: 'editorLetter',
    text: 'What a journey',
  });
  await writeMessage(backend, 'reactions', {
    ...letter,
    id: 'markedLetter',
    postId: 'post0',
    userId: authorId,
    text: `${AUTHOR_MARKER} agrees`,
  });
  const answer = { circleId, questionId: 'boardQuestion', userId: editorId, text: 'In May' };
  await writeMessage(backend, 'answers', { ...answer, id: `boardQuestion_${editorId}` });
  const draft = { status: 'draft', submittedAt: null, headline: `${AUTHOR_MARKER} drafts` };
  await createTestPost(backend, circleId, authorId, draft);
}

/**
 * Writes a paid club whose first issue prints marked content of every kind. Its open second issue
 * will quote that content above letters and answers, and in the crossword's solution.
 */
export async function createRemovalScenario(backend) {
  const circle = await createTestCircle(backend, { kind: 'club', planTier: 'club' });
  const { circleId } = circle;
  const authorId = await createTestMember(backend, circleId, { displayName: AUTHOR_MARKER });
  const readerId = await createTestMember(backend, circleId, { displayName: 'Ben' });
  const scenario = { ...circle, authorId, readerId };
  await writeFirstWeek(backend, scenario);
  await publishWithoutPdf(backend, circleId);
  await writeSecondWeek(backend, scenario);
  return scenario;
}

/** Returns a cleared backend that holds `state`, with its clock at `now`. */
export async function restoreBackend(state, now) {
  const backend = await createTestBackend();
  backend.now = now;
  await writeStoredState(backend, state);
  return backend;
}
