import {
  getInviteContract,
  joinCircleContract,
  regenerateInviteContract,
} from '@inkfold/core/contracts/invites';
import { formatInviteCode } from '@inkfold/core/invites/inviteCode';

import { getDevServerOrigin } from '../../dev/environment';
import { createTestMember, createTestUser } from '../support/documents';
import { getButton, getDeviceCalls, getText, openTab, setOffline, signUp } from './support/actions';
import { getField, openComposer } from './support/composer';
import { expect, test } from './support/fixtures';
import { loseNextResponse } from './support/network';
import { createWeeklyCircle, getEarlyMorningZone } from './support/schedule';

async function enterInviteCode(page, code) {
  await getButton(page, 'Join with code').click();
  await page.getByRole('textbox', { name: 'Invitation code' }).fill(code);
  await getButton(page, 'Find the paper').click();
}

async function createInvitation(backend) {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const { code } = await backend.call(getInviteContract, editorId, { circleId });
  return { circleId, editorId, code };
}

test('a new account starts with the empty state of Circles', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, 'Anna');

  await expect(getText(page, 'Start the presses')).toBeVisible();
});

test('a new circle is listed with its countdown', async ({ openApp, backend }) => {
  const page = await openApp(await createTestUser(backend), {
    timezoneId: getEarlyMorningZone(backend),
  });

  await getButton(page, 'Create a paper').click();
  await page.getByRole('textbox', { name: 'Name of the paper' }).fill('Home Times');
  await getButton(page, 'Create paper').click();
  await page.getByTestId('invite-code').waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Home Times, Family · 1 member, Out in \d/)).toContainText(
    /Sunday, 0?9:00/,
  );
});

test('a user who joins with the invite code appears in Members', async ({ openApp, backend }) => {
  const { editorId } = await createWeeklyCircle(backend);
  const editorPage = await openApp(editorId);
  await getButton(editorPage, /^Home Times/).click();
  await getButton(editorPage, /^Invite/)
    .first()
    .click();
  const code = await editorPage.getByTestId('invite-code').innerText();

  const memberPage = await openApp();
  await signUp(memberPage, 'Grandma Ruth');
  await enterInviteCode(memberPage, code.toLowerCase());
  await getButton(memberPage, 'Join').click();
  await getButton(editorPage, 'Members').click();

  await expect(getText(editorPage, 'Grandma Ruth')).toBeVisible();
});

test('the 16th join of a free circle shows that the paper is full', async ({
  openApp,
  backend,
}) => {
  const { circleId, code } = await createInvitation(backend);
  for (let memberCount = 1; memberCount < 15; memberCount++)
    await createTestMember(backend, circleId);
  const page = await openApp(await createTestUser(backend));

  await enterInviteCode(page, code);

  await expect(getText(page, 'This paper is full.')).toBeVisible();
  await expect(getButton(page, 'Join')).toHaveCount(0);
});

test('opens Join after sign-up for a link that was opened before a restart', async ({
  openApp,
  backend,
}) => {
  const { code } = await createInvitation(backend);
  const page = await openApp(null, { path: `/join/${code}` });
  await getText(page, 'You have been invited.').waitFor();

  await page.reload();
  await signUp(page, 'Ben');

  await expect(getButton(page, 'Join')).toBeVisible();
});

test('opens the Newsroom when a member opens the invitation link', async ({ openApp, backend }) => {
  const { code, editorId } = await createInvitation(backend);

  const page = await openApp(editorId, { path: `/join/${code}` });

  await expect(page.getByRole('tab', { name: 'Newsroom', selected: true })).toBeVisible();
});

test('shares an invitation that holds the link', async ({ openApp, backend }) => {
  const { code, editorId } = await createInvitation(backend);
  const page = await openApp(editorId);
  await getButton(page, /^Home Times/).click();
  await getButton(page, /^Invite/)
    .first()
    .click();

  await getButton(page, 'Share invitation').click();

  const [{ message }] = await getDeviceCalls(page, 'shareText');
  expect(message).toContain(`${getDevServerOrigin()}/join/${code}`);
});

test('shows the stored circles after an offline restart', async ({ openApp, backend }) => {
  const { editorId } = await createWeeklyCircle(backend);
  const page = await openApp(editorId);
  await getButton(page, /^Home Times/).waitFor();

  await setOffline(page, true);
  await page.reload();

  await expect(getButton(page, /^Home Times/)).toBeVisible();
  await expect(
    getText(page, 'No connection to Inkfold. Showing what is saved on this phone.'),
  ).toBeVisible();
});

test('creates the paper on screen after a lost response', async ({ openApp, backend }) => {
  const page = await openApp(await createTestUser(backend), {
    timezoneId: getEarlyMorningZone(backend),
  });
  const nameField = page.getByRole('textbox', { name: 'Name of the paper' });
  await getButton(page, 'Create a paper').click();
  await nameField.fill('Home Times');
  await loseNextResponse(page, 'createCircle');
  await getButton(page, 'Create paper').click();
  await page.getByRole('alert').waitFor();

  await nameField.fill('Club News');
  await page.getByRole('radio', { name: 'Club' }).click();
  await getButton(page, 'Create paper').click();
  await page.getByTestId('invite-code').waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Club News, Club · 1 member/)).toBeVisible();
});

test('an open Invite screen follows a replaced code', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createInvitation(backend);
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, 'Invite').click();
  await page.getByTestId('invite-code').waitFor();

  const { code } = await backend.call(regenerateInviteContract, editorId, { circleId });

  await expect(page.getByTestId('invite-code')).toHaveText(formatInviteCode(code));
});

test('a long paper name stays clear of the Invite button', async ({ openApp, backend }) => {
  const name = 'Donaudampfschifffahrtsgesellschaftsblatt';
  const { editorId } = await createWeeklyCircle(backend, { name });
  const other = await createInvitation(backend);
  await backend.call(joinCircleContract, editorId, { code: other.code });
  const page = await openApp(editorId, { viewport: { width: 320, height: 568 } });
  await getButton(page, new RegExp(`^${name}`)).click();

  const arrow = await getButton(page, `${name}, choose another paper`).locator('svg').boundingBox();
  const invite = await getButton(page, 'Invite').boundingBox();

  expect(arrow.x + arrow.width).toBeLessThanOrEqual(invite.x);
});

test('keeps an unsent draft from a second user, and for its author', async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId } = await createWeeklyCircle(backend);
  const memberId = await createTestMember(backend, circleId);
  const page = await openApp(editorId);
  const signInAs = (userId) => page.evaluate((uid) => window.signInAs(uid), userId);
  await openComposer(page);
  // Text over the length limit stays on the phone.
  await getField(page, 'Headline').fill(`Secret ${'x'.repeat(80)}`);
  await getText(page, /saved/i).waitFor();

  await signInAs(memberId);
  await openTab(page, 'Newsroom');
  await getText(page, 'goes to press').waitFor();
  const textOfSecondUser = await page.locator('body').innerText();
  await signInAs(editorId);
  await getButton(page, /^Home Times, Family/).click();

  expect(textOfSecondUser).not.toContain('Secret x');
  await expect(getText(page, /^Secret x/)).toBeVisible();
});
