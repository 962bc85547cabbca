import { removeMemberContract } from '@inkfold/core/contracts/members';
import { reportItemContract } from '@inkfold/core/contracts/removal';
import { FieldValue } from 'firebase-admin/firestore';

import { getReviewPath } from '../../functions/src/moderation/operatorReports';
import {
  createEmailAddress,
  getButton,
  getText,
  openTab,
  readSignInCode,
  signUp,
} from '../../test/e2e/support/actions';
import { confirmAction, getField, openComposer } from '../../test/e2e/support/composer';
import { test } from '../../test/e2e/support/fixtures';
import { waitForMail } from '../../test/e2e/support/mails';
import { getRegion } from '../../test/e2e/support/participation';
import { arrangeIssues, openIssue } from '../../test/e2e/support/reading';
import { getPageUrl } from '../../test/support/browserGuests';
import { createTestCircle, createTestMember, createTestUser } from '../../test/support/documents';
import { captureLinkPage } from './captureLinkPage';
import { captureScreen } from './captureScreen';

const POST = {
  author: 'Maya',
  headline: 'Cat Found',
  body: 'She slept in the shed.',
  scenes: ['cat'],
};

function capturePage(page, name) {
  return page.screenshot({ path: `screenshots/${name}.light.png`, fullPage: true });
}

test('the terms and a change of address', async ({ openApp }) => {
  const takenEmail = createEmailAddress();
  const otherPage = await openApp();
  await signUp(otherPage, 'Ben', takenEmail);
  const page = await openApp();
  const termsLink = page.getByRole('link', { name: /terms of use/ });
  await termsLink.waitFor();
  await captureScreen(page, 'welcome-terms');
  await termsLink.click();
  await captureScreen(page, 'terms');
  await getButton(page, 'Back').click();
  await signUp(page, 'Anna');
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-mailbox');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Email address/).click();
  await captureScreen(page, 'email-change');
  await getField(page, 'New address').fill(takenEmail);
  await getButton(page, 'Send me a code').click();
  await getField(page, 'Confirmation code').waitFor();
  await captureScreen(page, 'email-change-code');
  await getField(page, 'Confirmation code').fill(await readSignInCode(takenEmail));
  await getText(page, 'already has an Inkfold account').waitFor();
  await captureScreen(page, 'email-change-taken');
  await otherPage.setContent((await waitForMail(takenEmail, 1)).html);
  await capturePage(otherPage, 'mail-code');
});

test('reporting and blocking', async ({ openApp, backend }) => {
  const { editorId } = await arrangeIssues(backend, [[POST]]);
  const page = await openApp(editorId);
  await openIssue(page);
  await getRegion(page, 'post').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Block this member').waitFor();
  await captureScreen(page, 'item-actions-block');
  await getButton(page, 'Report').click();
  await captureScreen(page, 'report-operator');
  await page.getByRole('button', { name: 'All actions' }).click();
  await getButton(page, 'Block this member').click();
  await captureScreen(page, 'block-confirmation');
  await getButton(page, 'Block').click();
  await getText(page, 'Maya is hidden for you').waitFor();
  await captureScreen(page, 'reader-blocked');
  await page.reload();
  await openTab(page, 'Settings');
  await getButton(page, 'Blocked members').click();
  await getButton(page, /^Maya/).waitFor();
  await captureScreen(page, 'blocked-members');
  await getButton(page, /^Maya/).click();
  await getButton(page, 'Unblock').click();
  await getText(page, 'Nobody is blocked').waitFor();
  await captureScreen(page, 'blocked-members-empty');
  await getButton(page, 'Back').click();
  await getButton(page, /^Email address/).click();
  await captureScreen(page, 'email-change-unknown');
});

test('new terms', async ({ openApp, backend }) => {
  const userId = await createTestUser(backend);
  const user = backend.services.firestore.doc(`users/${userId}`);
  await user.update({ acceptedTerms: FieldValue.delete() });
  const page = await openApp(userId);
  await getButton(page, 'Accept the terms').waitFor();
  await captureScreen(page, 'terms-acceptance');
  await getButton(page, 'Accept the terms').click();
  await openTab(page, 'Settings');
});

test('legal pages', async ({ openApp, backend }) => {
  for (const name of ['privacy', 'terms', 'delete-account']) {
    await captureLinkPage(openApp, getPageUrl(backend, `/${name}`), `page-${name}`);
  }
  const email = createEmailAddress();
  const page = await openApp(null, { path: getPageUrl(backend, '/delete-account') });
  await getField(page, 'The email address you sign in with').fill(email);
  await getButton(page, 'Send me a code').click();
  await getField(page, 'Your code').fill('12');
  await getButton(page, 'Delete my account').click();
  await getText(page, 'The code has six digits.').waitFor();
  await capturePage(page, 'page-delete-account-code');
  await getField(page, 'Your code').fill(await readSignInCode(email));
  await getButton(page, 'Delete my account').click();
  await getText(page, 'No account has this address').waitFor();
  await capturePage(page, 'page-delete-account-missing');
});

test('the operator’s review', async ({ openApp, backend }) => {
  const { circleId, editorId } = await arrangeIssues(backend, [[POST]]);
  const { docs } = await backend.services.db.posts.where('circleId', '==', circleId).get();
  const { reportId } = await backend.call(reportItemContract, editorId, {
    circleId,
    targetType: 'post',
    targetId: docs[0].id,
    reason: 'Too private. That is my shed.',
    isForOperator: true,
  });
  const url = getPageUrl(backend, getReviewPath(backend.services, reportId));
  await captureLinkPage(openApp, url, 'page-report');
  const page = await openApp(null, { path: url });
  await page.getByRole('checkbox', { name: 'Yes, remove this item for good' }).check();
  await getButton(page, 'Remove the item').click();
  await getText(page, 'Done').waitFor();
  await capturePage(page, 'page-report-done');
});

test('a membership that ends during reading', async ({ openApp, backend }) => {
  const post = { author: 'Ruth', headline: 'First Snow', body: 'It came overnight.' };
  const { circleId, editorId } = await arrangeIssues(backend, [[post]]);
  const memberId = await createTestMember(backend, circleId);
  const page = await openApp(memberId);
  await openIssue(page);
  await backend.call(removeMemberContract, editorId, { circleId, memberId });
  await getText(page, 'no longer a member').waitFor();
  await captureScreen(page, 'reader-not-member');
  await getButton(page, 'Back').click();
  await openTab(page, 'Circles');
  await getText(page, 'You are no longer in').waitFor();
  await captureScreen(page, 'circles-membership-ended');
});

test('a membership that ended with unsent text', async ({ openApp, backend }) => {
  const name = 'The Lindqvist and Okafor Family Gazette';
  const { circleId, editorId } = await createTestCircle(backend, { name });
  const memberId = await createTestMember(backend, circleId);
  const page = await openApp(memberId);
  await openComposer(page, name);
  await getField(page, 'Text').fill('We met two hundred sheep on the lane.');
  await getButton(page, 'Close').click();
  const club = await createTestCircle(backend, {
    name: 'Rovers Post',
    kind: 'club',
    style: 'sport',
  });
  await createTestMember(backend, club.circleId, { userId: memberId });
  await page.goto('about:blank');
  await backend.call(removeMemberContract, editorId, { circleId, memberId });
  await page.goto('/');
  await getButton(page, 'Show my text').waitFor();
  await captureScreen(page, 'circles-membership-ended-text');
  await getButton(page, 'Show my text').click();
  await getText(page, 'We met two hundred sheep').waitFor();
  await captureScreen(page, 'circles-membership-ended-sheet');
  await getButton(page, 'Delete').click();
  await confirmAction(page, 'Delete this post?', 'Delete');
  await getButton(page, 'Download my data').click({ trial: true });
});
