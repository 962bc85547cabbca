import { createBillingFixture, getPlanTier, verifyReceipt } from '../support/billing';
import { createTestCircle } from '../support/documents';
import { APP_ID, startStoreServer } from '../support/startStoreServer';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const ACKNOWLEDGE_PATH = `${PURCHASES_PATH}/subscriptions/inkfold_plus_monthly/tokens/new:acknowledge`;

let store, fixture;
beforeAll(async () => {
  store = await startStoreServer();
});
beforeEach(async () => {
  store.reset();
  store.responses.set(ACKNOWLEDGE_PATH, {});
  fixture = await createBillingFixture({}, store.receiptVerifier);
});
afterAll(() => store.close());

function mockSubscription(token, fields) {
  store.responses.set(`${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: 'inkfold_plus_monthly', expiryTime: '2027-02-04T11:00:00Z' }],
    ...fields,
  });
}

function getAccount(userId = fixture.userId) {
  return { obfuscatedExternalAccountId: userId };
}

async function sendNotification(json) {
  await fixture.backend.functions.receiveGoogleNotification.run({ data: { message: { json } } });
  await fixture.backend.runTasks();
}

function notifySubscription(purchaseToken) {
  return sendNotification({ subscriptionNotification: { purchaseToken } });
}

function sendReceipt(token, circleId = fixture.circleId) {
  return verifyReceipt(
    { ...fixture, circleId },
    { store: 'google', product: 'plusMonthly', token },
  );
}

async function buyLapsedSubscription() {
  const fields = { externalAccountIdentifiers: getAccount(), acknowledgementState: '' };
  mockSubscription('old', fields);
  await sendReceipt('old');
  mockSubscription('old', { ...fields, subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
  await notifySubscription('old');
}

function mockResubscription() {
  const outOfAppPurchaseContext = {
    expiredExternalAccountIdentifiers: getAccount(),
    expiredPurchaseToken: 'old',
  };
  mockSubscription('new', { outOfAppPurchaseContext });
}

describe('a resubscription in the Play Store', () => {
  beforeEach(async () => {
    await buyLapsedSubscription();
    mockResubscription();
  });

  it('covers the earlier circle again', async () => {
    await notifySubscription('new');

    expect(await getPlanTier(fixture)).toBe('plus');
  });

  it('is acknowledged', async () => {
    await notifySubscription('new');

    expect(store.requests).toContain(`POST ${ACKNOWLEDGE_PATH}`);
  });

  it('is acknowledged by the redelivery after a failure', async () => {
    store.responses.set(ACKNOWLEDGE_PATH, 503);
    await expect(notifySubscription('new')).rejects.toMatchObject({ code: 'storeUnavailable' });
    store.responses.set(ACKNOWLEDGE_PATH, {});
    store.requests.length = 0;

    await notifySubscription('new');

    expect(store.requests).toContain(`POST ${ACKNOWLEDGE_PATH}`);
  });

  it('does not cover a circle that the buyer has left', async () => {
    const { backend, circleId, userId } = fixture;
    await backend.services.firestore.doc(`memberships/${circleId}_${userId}`).delete();

    await notifySubscription('new');

    expect(await getPlanTier(fixture)).toBe('free');
  });
});

it('lets a receipt that follows the notification choose the circle', async () => {
  await buyLapsedSubscription();
  const { backend, userId } = fixture;
  const { circleId } = await createTestCircle(backend);
  const membership = await backend.services.firestore
    .doc(`memberships/${fixture.circleId}_${userId}`)
    .get();
  await backend.services.firestore
    .doc(`memberships/${circleId}_${userId}`)
    .set({ ...membership.data(), circleId });
  mockSubscription('new', { externalAccountIdentifiers: getAccount(), linkedPurchaseToken: 'old' });
  await notifySubscription('new');

  const { purchase } = await sendReceipt('new', circleId);

  expect(purchase.circleId).toBe(circleId);
});

it('records a one-time product for its buyer', async () => {
  const path = `${PURCHASES_PATH}/products/inkfold_special_edition/tokens/new`;
  store.responses.set(path, { purchaseState: 0, acknowledgementState: 1, ...getAccount() });

  await sendNotification({
    oneTimeProductNotification: { purchaseToken: 'new', sku: 'inkfold_special_edition' },
  });

  const { docs } = await fixture.backend.services.firestore.collection('purchases').get();
  expect(docs.map((document) => document.data())).toMatchObject([
    { userId: fixture.userId, product: 'special', circleId: null },
  ]);
});

it('leaves the purchase of a deleted account unacknowledged', async () => {
  mockSubscription('new', { externalAccountIdentifiers: getAccount('deleted') });

  await notifySubscription('new');

  expect(store.requests).not.toContain(`POST ${ACKNOWLEDGE_PATH}`);
});

it('does not fail on a message that no redelivery can fix', async () => {
  await expect(
    sendNotification({ subscriptionNotification: 'malformed' }),
  ).resolves.toBeUndefined();
});

it('has Pub/Sub redeliver a notification that failed', () => {
  const { eventTrigger } = fixture.backend.functions.receiveGoogleNotification.__endpoint;

  expect(eventTrigger.retry).toBe(true);
});
