import { LIMITS } from '@inkfold/core/limits';
import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';
import { range } from 'es-toolkit';

import { getButton, getText, openTab, publishIssue } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import {
  createCircleWithStories,
  getRegion,
  openDates,
} from '../../test/e2e/support/participation';
import { createTestPost } from '../../test/support/documents';
import { readCircle, writeLetter, writeMessage } from '../../test/support/publication';
import { ORDINARY_WEEKS } from '../../test/support/puzzleStories';
import { captureScreen } from './captureScreen';

function getDate(dayCount) {
  return addDays(getLocalTime(Date.now(), 'Europe/Berlin').date, dayCount);
}

test('a letter beyond the limit', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithStories(backend, ORDINARY_WEEKS.en);
  await publishIssue(backend, circleId);
  for (const index of range(LIMITS.lettersPerMemberAndIssue)) {
    const letter = { circleId, postId: `earlier${index}`, userId: editorId };
    await writeLetter(backend, { ...letter, createdAt: new Date() });
  }
  const page = await openApp(editorId);
  const notice = page.getByText(/\b50 (of your letters|deiner Leserbriefe)/).last();
  await getButton(page, 'Read now').click();
  await getRegion(page, 'post').click();
  await getButton(page, /^Write a letter/).waitFor();
  await captureScreen(page, 'limit-letter-actions');
  await getButton(page, /^Write a letter/).click();
  await page.getByRole('textbox', { name: 'Your letter' }).fill('What a lovely story.');
  await captureScreen(page, 'limit-letter', notice);
  await getButton(page, 'Send letter').click();
  await getText(page, 'Appears in No. 3').waitFor();
  await captureScreen(page, 'limit-letter-sent', notice);
});

test('a question beyond the limit', async ({ openApp, backend }) => {
  const { circleId, memberId } = await createCircleWithStories(backend, [], { kind: 'club' });
  const question = { circleId, audience: 'board', authorId: memberId, isPrinted: false };
  for (const index of range(LIMITS.questionsPerMemberAndIssue)) {
    const text = `When will pitch ${index + 1} be mown?`;
    await writeMessage(backend, 'questions', { ...question, text, createdAt: new Date() });
  }
  const page = await openApp(memberId);
  const notice = page.getByText(/\b10 (of your questions|deiner Fragen)/).first();
  await openTab(page, 'Newsroom');
  await page.getByRole('textbox', { name: 'Your question' }).fill('Who has the shed key?');
  await captureScreen(page, 'limit-question', notice);
  await getButton(page, 'Send question').click();
  await getText(page, 'Appears in No. 2').waitFor();
  await captureScreen(page, 'limit-question-sent', notice);
});

test('dates beyond the limits', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithStories(backend, []);
  const { firestore } = backend.services;
  const batch = firestore.batch();
  function addEvent(title, date, fields = {}) {
    const event = { circleId, createdBy: editorId, kind: 'event', title, date, ...fields };
    batch.set(firestore.collection('events').doc(), { ...event, updatedAt: new Date() });
  }
  // The series that starts last is the surplus one, and its next day is the first in the list.
  const series = { repeatsUntil: getDate(60) };
  addEvent('Swimming', getDate(0), series);
  for (const index of range(LIMITS.weeklyDatesPerMember))
    addEvent(`Choir ${index + 1}`, getDate(-6), series);
  for (const index of range(LIMITS.datesPerMember)) addEvent(`Fair ${index + 1}`, getDate(20));
  await batch.commit();
  const page = await openApp(editorId);
  await openDates(page);
  await captureScreen(page, 'limit-date-row', page.getByText(/\b100 (weekly|wöchentliche)/));
  await getButton(page, 'Add a date').click();
  await page.getByRole('radio', { name: 'Event' }).click();
  await page.getByRole('textbox', { name: 'What is happening?' }).fill('Quiz night');
  await getButton(page, /^Date,/).click();
  await page.getByTestId('date-time-picker').fill(getDate(30));
  await getButton(page, 'Done').click();
  await getButton(page, 'Done').waitFor({ state: 'hidden' });
  await captureScreen(page, 'limit-date-form', page.getByText(/1[,.]000 (upcoming|anstehende)/));
});

test('a post that a full issue deferred', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithStories(backend, ORDINARY_WEEKS.en);
  await publishIssue(backend, circleId);
  const { latestIssue } = await readCircle(backend, circleId);
  await backend.services.firestore
    .doc(`circles/${circleId}`)
    .update({ 'latestIssue.isFull': true });
  await createTestPost(backend, circleId, editorId, {
    headline: 'Sheep on the Lane',
    submittedAt: new Date(latestIssue.publishAt - 1),
  });
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  await captureScreen(page, 'limit-post', page.getByText(/issue was full|Ausgabe war voll/));
});
