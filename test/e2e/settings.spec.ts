import { readFields, readRole } from '../support/circles';
import { createTestMember, createTestPost } from '../support/documents';
import { getButton, getText, openTab, publishIssue, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';
import { createWeeklyCircle } from './support/schedule';

function listStoredKeys(page, text) {
  return page.evaluate(
    (part) => Object.keys(localStorage).filter((key) => key.includes(part)),
    text,
  );
}

async function openCircleSettings(page) {
  await openTab(page, 'Newsroom');
  await getButton(page, 'Paper settings').click();
}

/** Selects Wednesday, 18:00 as the publication time, without saving it. */
async function selectWednesdayEvening(page) {
  await openCircleSettings(page);
  await getButton(page, /^Schedule and breaks/).click();
  await getButton(page, /^Day/).click();
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await getButton(page, /^Time,/).click();
  await page.getByRole('radio', { name: '18:00' }).click();
}

async function openAppAsAuthor({ openApp, backend }) {
  const { circleId } = await createWeeklyCircle(backend);
  const userId = await createTestMember(backend, circleId);
  const postId = await createTestPost(backend, circleId, userId);
  return { userId, postId, page: await openApp(userId) };
}

async function deleteAccount(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
}

/** Leaves a circle as its editor, and selects Cleo as the successor. */
async function leaveAsEditor({ openApp, backend }) {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  await createTestMember(backend, circleId, { displayName: 'Ben' });
  const successorId = await createTestMember(backend, circleId, { displayName: 'Cleo' });
  const page = await openApp(editorId);
  await openCircleSettings(page);
  await getButton(page, 'Leave this paper').click();
  await getButton(page, 'Cleo, Member').click();
  await getButton(page, 'Leave').click();
  return { circleId, successorId, page };
}

test('removing a member clears the circle from their phone at its next connection', async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const memberId = await createTestMember(backend, circleId, { displayName: 'Ben' });
  await createTestPost(backend, circleId, memberId);
  const issueId = await publishIssue(backend, circleId);
  const memberPage = await openApp(memberId);
  await getButton(memberPage, 'Read now').click();
  await expect.poll(() => listStoredKeys(memberPage, issueId)).not.toEqual([]);
  await getButton(memberPage, 'Back').click();
  await setOffline(memberPage, true);
  const editorPage = await openApp(editorId);

  await openCircleSettings(editorPage);
  await getButton(editorPage, /^Members/).click();
  await getButton(editorPage, 'Ben, Member').click();
  await getButton(editorPage, 'Remove from the paper').click();
  await getButton(editorPage, 'Remove').click();
  await expect(getButton(editorPage, 'Ben, Member')).toBeHidden();
  await setOffline(memberPage, false);

  await expect(getText(memberPage, 'Start the presses')).toBeVisible();
  await expect.poll(() => listStoredKeys(memberPage, circleId)).toEqual([]);
  await expect.poll(() => listStoredKeys(memberPage, issueId)).toEqual([]);
});

test('announces the new publication time before a schedule change is saved', async ({
  openApp,
  backend,
}) => {
  const page = await openApp((await createWeeklyCircle(backend)).editorId);

  await selectWednesdayEvening(page);

  await expect(getText(page, /moves to Wednesday,? \d+ \w+, 18:00/)).toBeVisible();
});

test('saving a schedule change moves the open issue', async ({ openApp, backend }) => {
  const { editorId, issueId } = await createWeeklyCircle(backend);
  const page = await openApp(editorId);
  await selectWednesdayEvening(page);

  await getButton(page, 'Save').click();

  // The date appears only if the issue is more than a week away.
  await expect(getText(page, /^Next: Wednesday(,? \d+ \w+)?, 18:00$/)).toBeVisible();
  const { publishAt } = await readFields(backend, `issues/${issueId}`);
  const format = { timeZone: 'Europe/Berlin', weekday: 'long', hour: 'numeric' };
  expect(publishAt.toDate().toLocaleString('en-GB', format)).toMatch(/^Wednesday,? 18$/);
});

test('deleting an account signs the user out', async ({ openApp, backend }) => {
  const { page } = await openAppAsAuthor({ openApp, backend });

  await deleteAccount(page);

  await expect(getButton(page, 'Send me a code')).toBeVisible();
});

test('deleting an account deletes its data from the phone', async ({ openApp, backend }) => {
  const { userId, page } = await openAppAsAuthor({ openApp, backend });
  await expect.poll(() => listStoredKeys(page, userId)).not.toEqual([]);

  await deleteAccount(page);

  await expect.poll(() => listStoredKeys(page, userId)).toEqual([]);
});

test('deleting an account deletes its documents from the server', async ({ openApp, backend }) => {
  const { userId, postId, page } = await openAppAsAuthor({ openApp, backend });

  await deleteAccount(page);
  await getButton(page, 'Send me a code').waitFor();

  expect(await readFields(backend, `users/${userId}`)).toBeUndefined();
  await expect.poll(() => readFields(backend, `posts/${postId}`)).toBeUndefined();
});

test('an editor who leaves passes the role to the selected member', async ({
  openApp,
  backend,
}) => {
  const { circleId, successorId } = await leaveAsEditor({ openApp, backend });

  await expect.poll(() => readRole(backend, circleId, successorId)).toBe('editor');
});

test('leaving a circle returns to Circles', async ({ openApp, backend }) => {
  const { page } = await leaveAsEditor({ openApp, backend });

  await expect(page.getByRole('tab', { name: 'Circles' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
