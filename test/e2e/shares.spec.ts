import { createTestMember } from '../support/documents';
import { getButton, getText, openTab } from './support/actions';
import { getField } from './support/composer';
import { expect, test } from './support/fixtures';
import { createWeeklyCircle } from './support/schedule';
import { sendShare } from './support/shares';

const TEXT = 'Two hundred sheep on the lane.';

test('opens a share in the composer after a restart and a sign-in', async ({
  openApp,
  backend,
}) => {
  const { editorId } = await createWeeklyCircle(backend);
  const page = await openApp();
  await getField(page, 'Email').waitFor();
  await sendShare(page, { text: TEXT, sceneNames: ['sheep', 'lake'] });
  await page.waitForFunction(() => localStorage.getItem('shareInbox'));

  await page.reload();
  await page.evaluate((userId) => window.signInAs(userId), editorId);

  await expect(getField(page, 'Text')).toHaveValue(TEXT);
  await expect(getButton(page, 'Photo 2, uploaded')).toBeVisible();
});

test('puts a share into the chosen paper', async ({ openApp, backend }) => {
  const { editorId } = await createWeeklyCircle(backend);
  const club = await createWeeklyCircle(backend, { name: 'Club News' });
  await createTestMember(backend, club.circleId, { userId: editorId });
  const page = await openApp(editorId);
  await getText(page, 'Club News').first().waitFor();

  await sendShare(page, { text: TEXT });
  await getText(page, 'For which paper?').waitFor();
  await getButton(page, /^Club News, /).click();
  await getField(page, 'Text').waitFor();
  await getButton(page, 'Close').click();
  await openTab(page, 'Newsroom');

  await expect(getButton(page, /^Club News.*choose another paper$/)).toBeVisible();
  await expect(getButton(page, /^Two hundred sheep.*Draft/)).toBeVisible();
});
