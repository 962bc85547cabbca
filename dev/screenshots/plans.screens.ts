import {
  getButton,
  getText,
  openTab,
  publishIssue,
  setOffline,
} from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import { openPlans, openYearbook } from '../../test/e2e/support/plans';
import { createTestCircle, createTestMember, createTestPost } from '../../test/support/documents';
import { createTestEdition } from '../../test/support/specialEditions';
import { captureScreen } from './captureScreen';

const STATUS_TEXTS = {
  canceled: 'Purchase cancelled',
  failed: 'The purchase didn’t go through',
  pending: 'The store is waiting',
};

function configureStore(page, fields) {
  return page.evaluate((changes) => void Object.assign(window.billing, changes), fields);
}

async function updatePurchase({ services }, userId, fields) {
  const purchases = services.firestore.collection('purchases').where('userId', '==', userId);
  await (await purchases.get()).docs[0].ref.update(fields);
}

test('plans', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestCircle(backend);
  const club = await createTestCircle(backend, { name: 'The Chalk Bag', kind: 'club' });
  await createTestMember(backend, club.circleId, { userId: editorId });
  const page = await openApp(editorId);
  await configureStore(page, { isAvailable: false });
  await openPlans(page);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'plans-store-unavailable');
  await configureStore(page, { isAvailable: true });
  await getButton(page, 'Try again').click();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await captureScreen(page, 'plans');
  await getButton(page, 'Privacy').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-terms');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  for (const [purchaseStatus, text] of Object.entries(STATUS_TEXTS)) {
    await configureStore(page, { purchaseStatus });
    await getButton(page, /^Subscribe/).click();
    await getText(page, text).waitFor();
    await captureScreen(page, `plans-${purchaseStatus}`);
  }
  await configureStore(page, { purchaseStatus: 'purchased' });
  await getButton(page, /^Declined/).click();
  await getButton(page, /^Subscribe/).click();
  await getText(page, 'Thank you!').waitFor();
  await captureScreen(page, 'plans-success');
  await getButton(page, 'Done').click();
  await getButton(page, /^Plans/).click();
  await getText(page, 'Your subscription').waitFor();
  await captureScreen(page, 'plans-subscribed');
  await getButton(page, 'Move to another paper').click();
  await captureScreen(page, 'plans-move');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: /^Club/ }).click();
  await setOffline(page, true);
  await captureScreen(page, 'plans-offline');
  await setOffline(page, false);
  await updatePurchase(backend, editorId, { status: 'gracePeriod' });
  await getText(page, 'The last payment failed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-grace-period');
  await updatePurchase(backend, editorId, { status: 'active', store: 'apple' });
  await getText(page, 'on the phone you bought it with').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-other-store');

  const memberPage = await openApp(await createTestMember(backend, circleId));
  await openPlans(memberPage);
  await getText(memberPage, 'already paid for').waitFor();
  await captureScreen(memberPage, 'plans-covered');
});

test('one-time purchase', async ({ openApp, backend }) => {
  const page = await openApp((await createTestEdition(backend)).editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, /^Make it a Keepsake/).click();
  await getButton(page, /^Buy once/).waitFor();
  await captureScreen(page, 'plans-special');
  await getButton(page, /^Buy once/).click();
  await getText(page, 'Thank you!').waitFor();
  await captureScreen(page, 'plans-special-success');
});

test('unconfirmed purchase', async ({ openApp, backend }) => {
  const page = await openApp((await createTestCircle(backend)).editorId);
  await page.route('**/verifyPurchase', (route) => route.abort());
  await openPlans(page);
  await getButton(page, /^Subscribe/).click();
  await getText(page, 'couldn’t confirm it yet').waitFor();
  await captureScreen(page, 'plans-unconfirmed');
});

test('yearbook before the first issue', async ({ openApp, backend }) => {
  const page = await openApp((await createTestCircle(backend, { planTier: 'plus' })).editorId);
  await openYearbook(page);
  await getText(page, 'Nothing to bind yet').waitFor();
  await captureScreen(page, 'yearbook-empty');
});

test('yearbook', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestCircle(backend);
  await createTestPost(backend, circleId, editorId);
  await publishIssue(backend, circleId);
  const page = await openApp(editorId);
  await openYearbook(page);
  await getButton(page, 'See the plans').waitFor();
  await captureScreen(page, 'yearbook-free');
  await backend.services.firestore.doc(`circles/${circleId}`).update({ planTier: 'plus' });
  await getButton(page, 'Make the yearbook').waitFor();
  await captureScreen(page, 'yearbook');
  await page.route('**/getYearbookPdf', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Make the yearbook').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'yearbook-failed');
  // A real build of one issue ends before the capture does.
  await page.route('**/getYearbookPdf', (route) =>
    route.fulfill({ json: { result: { status: 'building', progress: 0.6 } } }),
  );
  await getButton(page, 'Make the yearbook').click();
  await getText(page, '60%').waitFor();
  await captureScreen(page, 'yearbook-building');
  await page.unroute('**/getYearbookPdf');
  await getButton(page, 'Share PDF').waitFor({ timeout: 90_000 });
  await captureScreen(page, 'yearbook-ready');
});
