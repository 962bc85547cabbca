import { getInviteContract, joinCircleContract } from '@inkfold/core/contracts/invites';
import { leaveCircleContract } from '@inkfold/core/contracts/members';

import {
  createEmailAddress,
  getButton,
  getText,
  openTab,
  readSignInCode,
} from '../../test/e2e/support/actions';
import { getField } from '../../test/e2e/support/composer';
import { test } from '../../test/e2e/support/fixtures';
import { blockServer } from '../../test/e2e/support/network';
import { arrangeIssues, openIssue } from '../../test/e2e/support/reading';
import { createTestCircle, createTestMember, createTestUser } from '../../test/support/documents';
import { getAddress } from '../environment';
import { captureScreen } from './captureScreen';

test('a second sign-in within a minute', async ({ openApp }) => {
  const page = await openApp();
  const email = createEmailAddress();
  await getField(page, 'Email').fill(`Anna Berg <${email}>`);
  await getButton(page, 'Send me a code').click();
  await getField(page, 'Sign-in code').fill(await readSignInCode(email));
  await getButton(page, 'Use another address').waitFor();
  await captureScreen(page, 'sign-in-new-account');
  await getButton(page, 'Use another address').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send me a code').click();
  await getText(page, 'No new code yet').waitFor();
  await captureScreen(page, 'sign-in-too-soon');
  await page.clock.setFixedTime(Date.now() + 600_000);
  await getText(page, 'Your code has expired').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('a paper in another time zone', async ({ openApp, backend }) => {
  const page = await openApp(await createTestUser(backend));
  await getButton(page, 'Create a paper').click();
  await getButton(page, /^Time zone/).click();
  await page.getByPlaceholder('City, country or abbreviation').fill('Well');
  await captureScreen(page, 'time-zone-search');
  await page.getByRole('radio', { name: /^Auckland/ }).click();
  await getText(page, 'Auckland time').scrollIntoViewIfNeeded();
  await captureScreen(page, 'create-circle-other-zone');
});

test('a full paper', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestCircle(backend);
  for (let memberCount = 1; memberCount < 15; memberCount++)
    await createTestMember(backend, circleId);
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, 'Invite').click();
  const code = await page.getByTestId('invite-code').innerText();
  await captureScreen(page, 'invite-full');
  await page.route('**/regenerateInvite', () => {});
  await getButton(page, 'Get a new code').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Get a new code' }).click();
  await captureScreen(page, 'invite-regenerating');

  const guestPage = await openApp(await createTestUser(backend), { path: `/join/${code}` });
  await getText(guestPage, 'This paper is full').waitFor();
  await captureScreen(guestPage, 'join-full');
});

test('an inherited paper with a long name', async ({ openApp, backend }) => {
  const name = 'Donaudampfschifffahrtsgesellschaftsblatt';
  const { circleId, editorId } = await createTestCircle(backend, { name });
  const { editorId: userId } = await createTestCircle(backend);
  const { code } = await backend.call(getInviteContract, editorId, { circleId });
  await backend.call(joinCircleContract, userId, { code });
  await backend.call(leaveCircleContract, editorId, { circleId });
  const page = await openApp(userId);
  await getText(page, 'You are now the editor').waitFor();
  await captureScreen(page, 'circles-new-editor');
  await getButton(page, new RegExp(`^${name}`)).click();
  await captureScreen(page, 'newsroom-long-name');
});

test('an unreachable server', async ({ openApp, backend }) => {
  const post = { author: 'Maya', headline: 'Cat Found', body: 'She slept.', scenes: ['cat'] };
  const { editorId } = await arrangeIssues(backend, [[post], [post]]);
  const page = await openApp();
  await blockServer(page, 'refused', [getAddress('devServer')]);
  await page.evaluate((userId) => window.signInAs(userId), editorId);
  await openIssue(page);
  await blockServer(page, 'refused');
  await getButton(page, 'Print').click();
  await getButton(page, /^Print the paper/).click();
  await getButton(page, 'Continue without it').waitFor();
  await captureScreen(page, 'export-missing-photos');
  await page.reload();
  await openTab(page, 'Archive');
  await getText(page, 'No connection to Inkfold').waitFor();
  await captureScreen(page, 'archive-unreachable');
  await getButton(page, /^No\. 2,/).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'reader-unreachable');
});
