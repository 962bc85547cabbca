import { getDevServerOrigin } from '../../dev/environment';
import { ORDINARY_WEEKS } from '../support/puzzleStories';
import {
  createEmailAddress,
  getButton,
  openTab,
  publishIssue,
  readSignInCode,
  signUp,
} from './support/actions';
import { getField } from './support/composer';
import { expect, test } from './support/fixtures';
import { createCircleWithStories, getRegion } from './support/participation';

const STORIES = ORDINARY_WEEKS.en.slice(0, 1);

test('Settings shows a changed address after a restart', async ({ openApp }) => {
  const newEmail = createEmailAddress();
  const page = await openApp();
  await signUp(page, 'Anna');
  await openTab(page, 'Settings');

  await getButton(page, /^Email address/).click();
  await getField(page, 'New address').fill(newEmail);
  await getButton(page, 'Send me a code').click();
  await getField(page, 'Confirmation code').fill(await readSignInCode(newEmail));
  await getButton(page, `Email address, ${newEmail}`).waitFor();
  await page.reload();
  await openTab(page, 'Settings');

  await expect(getButton(page, `Email address, ${newEmail}`)).toBeVisible();
});

test('a deletion in the browser signs the app out', async ({ openApp }) => {
  const email = createEmailAddress();
  const app = await openApp();
  await signUp(app, 'Anna', email);
  await getButton(app, 'Create a paper').waitFor();
  const page = await openApp(null, { path: `${getDevServerOrigin()}/delete-account` });

  await getField(page, 'The email address you sign in with').fill(email);
  await getButton(page, 'Send me a code').click();
  await getField(page, 'Your code').waitFor();
  await getField(page, 'Your code').fill(await readSignInCode(email));
  await getButton(page, 'Delete my account').click();

  await expect(getButton(app, 'Send me a code')).toBeVisible();
});

test('a blocked member’s post is hidden until they are unblocked', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithStories(backend, STORIES);
  await publishIssue(backend, circleId);
  const page = await openApp(editorId);
  await getButton(page, 'Read now').click();
  await getRegion(page, 'post').click();

  await getButton(page, 'Block this member').click();
  await getButton(page, 'Block').click();
  const blocks = backend.services.db.blocks.where('userId', '==', editorId);
  await expect.poll(async () => (await blocks.get()).size).toBe(1);
  await expect(getRegion(page, 'post')).toHaveCount(0);

  await page.reload();
  await openTab(page, 'Settings');
  await getButton(page, 'Blocked members').click();
  await getButton(page, /Blocked on/).click();
  await getButton(page, 'Unblock').click();
  await expect.poll(async () => (await blocks.get()).size).toBe(0);
  await page.reload();
  await openTab(page, 'Archive');
  await getButton(page, /^No\. 1,/).click();
  await expect(getRegion(page, 'post')).toBeVisible();
});
