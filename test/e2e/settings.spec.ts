import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { getButton, getText, openTab, publishIssue, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';

function listStoredKeys(page, text) {
  return page.evaluate(
    (part) => Object.keys(localStorage).filter((key) => key.includes(part)),
    text,
  );
}

async function readDocument(backend, path) {
  return (await backend.services.firestore.doc(path).get()).data();
}

async function openCircleSettings(page) {
  await openTab(page, 'Newsroom');
  await getButton(page, 'Paper settings').click();
}

test('removing a member clears the circle from their phone at its next connection', async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId } = await createTestCircle(backend);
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

test('changing the schedule moves the open issue to the announced time', async ({
  openApp,
  backend,
}) => {
  const { editorId, issueId } = await createTestCircle(backend);
  const page = await openApp(editorId);
  await openCircleSettings(page);

  await getButton(page, /^Publication time/).click();
  await getButton(page, /^Day/).click();
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await getButton(page, /^Time,/).click();
  await page.getByRole('radio', { name: '18:00' }).click();
  await expect(getText(page, /moves to .*\sWednesday, 18:00/)).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Next: Wednesday, 18:00')).toBeVisible();
  const { publishAt } = await readDocument(backend, `issues/${issueId}`);
  const format = { timeZone: 'Europe/Berlin', weekday: 'long', hour: 'numeric' };
  expect(publishAt.toDate().toLocaleString('en-GB', format)).toMatch(/^Wednesday,? 18$/);
});

test('deleting an account signs out, clears the phone and deletes the profile and posts', async ({
  openApp,
  backend,
}) => {
  const { circleId } = await createTestCircle(backend);
  const userId = await createTestMember(backend, circleId);
  const postId = await createTestPost(backend, circleId, userId);
  const page = await openApp(userId);

  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => listStoredKeys(page, userId)).toEqual([]);
  expect(await readDocument(backend, `users/${userId}`)).toBeUndefined();
  await expect.poll(() => readDocument(backend, `posts/${postId}`)).toBeUndefined();
});

test('an editor who leaves passes the role to the chosen member', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestCircle(backend);
  await createTestMember(backend, circleId, { displayName: 'Ben' });
  const successorId = await createTestMember(backend, circleId, { displayName: 'Cleo' });
  const page = await openApp(editorId);
  await openCircleSettings(page);

  await getButton(page, 'Leave this paper').click();
  await getButton(page, 'Cleo, Member').click();
  await getButton(page, 'Leave').click();

  await expect(page.getByRole('tab', { name: 'Circles' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await readDocument(backend, `memberships/${circleId}_${successorId}`)).role).toBe(
    'editor',
  );
});
