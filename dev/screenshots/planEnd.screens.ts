import { verifyPurchaseContract } from '@inkfold/core/contracts/billing';
import { getInviteContract } from '@inkfold/core/contracts/invites';
import { getGiftInviteContract } from '@inkfold/core/contracts/specialEditions';
import { DAY_MS } from '@inkfold/core/time/durations';

import { getButton, getText, openTab, publishIssue } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import { openPlans } from '../../test/e2e/support/plans';
import { arrangeIssues, openIssue, WEEKLY_POSTS } from '../../test/e2e/support/reading';
import { createTestCircle, createTestMember, createTestUser } from '../../test/support/documents';
import { createTestEdition } from '../../test/support/specialEditions';
import { createFakeReceipt } from '../fakes/fakeReceipt';
import { captureScreen } from './captureScreen';

function buyProduct({ backend, circleId, userId }, product) {
  const purchase = { transactionId: userId, product, accountId: userId };
  const receipt = createFakeReceipt({ ...purchase, expiresAt: Date.now() + 30 * DAY_MS });
  return backend.call(verifyPurchaseContract, userId, { receipt, circleId });
}

test('plan end', async ({ openApp, backend }) => {
  const { circleId, editorId } = await arrangeIssues(backend, [WEEKLY_POSTS[0]], { ageWeeks: 20 });
  const circleReference = backend.services.db.circles.doc(circleId);
  const subscriptions = [{ tier: 'plus', renewalTier: 'free', expiresAt: Date.now() + 6 * DAY_MS }];
  await circleReference.update({ planTier: 'plus', memberLimit: 50, subscriptions });
  const page = await openApp(editorId);
  await getText(page, 'Plus ends on').waitFor();
  await captureScreen(page, 'plan-ending-circles');
  await openTab(page, 'Newsroom');
  await getButton(page, /^Plus ends on .*Photos older/).waitFor();
  await captureScreen(page, 'plan-ending-newsroom');
  await getButton(page, /^Plus ends on .*Photos older/).click();
  await getButton(page, /^Subscribe/).waitFor();
  await captureScreen(page, 'plan-ending-plans');
  await getButton(page, 'Back').click();

  const endedPlan = { tier: 'plus', endedAt: new Date() };
  await circleReference.update({ planTier: 'free', memberLimit: 15, subscriptions: [], endedPlan });
  await openTab(page, 'Archive');
  await getButton(page, /^Plus ended on .*\. Photos/).waitFor();
  await captureScreen(page, 'plan-ended-archive');
  await openIssue(page);
  await captureScreen(page, 'plan-ended-reader');
});

test('two subscribers', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestCircle(backend);
  const userId = await createTestMember(backend, circleId);
  const club = await createTestCircle(backend, { name: 'The Chalk Bag', kind: 'club' });
  await createTestMember(backend, club.circleId, { userId });
  await buyProduct({ backend, circleId, userId: editorId }, 'plusMonthly');
  await buyProduct({ backend, circleId, userId }, 'clubMonthly');
  const page = await openApp(userId);
  await getButton(page, /^Two of you pay/).click();
  await getText(page, 'One of you can cancel').waitFor();
  await captureScreen(page, 'plan-paid-twice');
  await page.getByRole('radio', { name: /^Plus/ }).click();
  await getText(page, 'you both pay').waitFor();
  await captureScreen(page, 'plan-switch-overlap');
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Move to another paper').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-subscription');
  await getButton(page, 'Move to another paper').click();
  await page.getByRole('dialog').getByText('The Chalk Bag').click();
  await getButton(page, 'Move plan').waitFor();
  await captureScreen(page, 'plan-move-confirmation');
});

test('pending Keepsake', async ({ openApp, backend }) => {
  const page = await openApp((await createTestEdition(backend)).editorId);
  await page.evaluate(() => void (window.billing.purchaseStatus = 'pending'));
  await openPlans(page);
  await getButton(page, /^Buy once/).click();
  await getButton(page, /^Declined/).waitFor();
  await captureScreen(page, 'plans-special-pending');
});

test('edition before and after publication', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestEdition(backend);
  const guestInvite = await backend.call(getInviteContract, editorId, { circleId });
  const giftInvite = await backend.call(getGiftInviteContract, editorId, { circleId });
  await backend.services.db.circles
    .doc(circleId)
    .update({ planTier: 'special', previousPublishAt: new Date(Date.now() + 20 * DAY_MS) });
  const guestPage = await openApp(await createTestMember(backend, circleId, { role: 'guest' }));
  await openTab(guestPage, 'Newsroom');
  await getText(guestPage, 'It was planned for').waitFor();
  await captureScreen(guestPage, 'edition-moved-earlier');

  const page = await openApp(await createTestUser(backend));
  await getButton(page, 'Join with code').click();
  const codeField = page.getByRole('textbox', { name: 'Invitation code' });
  await codeField.fill(giftInvite.code);
  await getButton(page, 'Find the paper').click();
  await getText(page, 'still wrapped').waitFor();
  await captureScreen(page, 'join-gift-early');
  await getButton(page, 'Use another code').click();
  await publishIssue(backend, circleId);
  await codeField.fill(guestInvite.code);
  await getButton(page, 'Find the paper').click();
  await getText(page, 'Too late to join').waitFor();
  await captureScreen(page, 'join-edition-closed');

  await getButton(guestPage, 'Write').click();
  await getText(guestPage, 'nothing more can be added').waitFor();
  await captureScreen(guestPage, 'edition-write-closed');

  await createTestMember(backend, circleId, { role: 'honoree' });
  const editorPage = await openApp(editorId);
  await openTab(editorPage, 'Newsroom');
  await getButton(editorPage, /settings/i).click();
  await getButton(editorPage, 'Delete this paper').click();
  await getText(editorPage, 'loses it too').waitFor();
  await captureScreen(editorPage, 'edition-delete-confirmation');
});
