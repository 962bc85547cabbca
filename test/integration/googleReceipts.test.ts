import {
  createBillingFixture,
  getPlanTier,
  SPECIAL_EDITION_FIELDS,
  verifyReceipt,
} from '../support/billing';
import { APP_ID, startStoreServer } from '../support/startStoreServer';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const SUBSCRIPTION_PATH = `${PURCHASES_PATH}/subscriptionsv2/tokens/token1`;
const SUBSCRIPTION_ACKNOWLEDGE_PATH = `${PURCHASES_PATH}/subscriptions/inkfold_plus_monthly/tokens/token1:acknowledge`;
const CONSUMABLE_PATH = `${PURCHASES_PATH}/products/inkfold_special_edition/tokens/token1`;
const SUBSCRIPTION_RECEIPT = { store: 'google', product: 'plusMonthly', token: 'token1' };
const CONSUMABLE_RECEIPT = { store: 'google', product: 'special', token: 'token1' };
const LINE_ITEM = {
  productId: 'inkfold_plus_monthly',
  expiryTime: '2027-02-04T11:00:00Z',
  autoRenewingPlan: { autoRenewEnabled: true },
};

let store;
beforeAll(async () => {
  store = await startStoreServer();
});
beforeEach(() => store.reset());
afterAll(() => store.close());

function createFixture(circleFields = {}) {
  return createBillingFixture(circleFields, store.receiptVerifier);
}

function mockSubscription({ userId }, fields = {}, path = SUBSCRIPTION_PATH) {
  store.responses.set(path, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
    lineItems: [LINE_ITEM],
    ...fields,
  });
}

function mockConsumable({ userId }, fields = {}) {
  store.responses.set(CONSUMABLE_PATH, {
    purchaseState: 0,
    acknowledgementState: 1,
    obfuscatedExternalAccountId: userId,
    ...fields,
  });
}

describe('subscription', () => {
  it.each([
    ['ACTIVE', 'active', 'plus'],
    ['CANCELED', 'active', 'plus'],
    ['IN_GRACE_PERIOD', 'gracePeriod', 'plus'],
    ['PENDING', 'pending', 'free'],
  ])('maps the state %s to status %s and planTier %s', async (state, status, planTier) => {
    const fixture = await createFixture();
    mockSubscription(fixture, { subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    const { purchase } = await verifyReceipt(fixture, SUBSCRIPTION_RECEIPT);

    expect(purchase.status).toBe(status);
    expect(await getPlanTier(fixture)).toBe(planTier);
  });

  it.each([
    [{ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' }, 'receiptExpired'],
    [{ subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' }, 'receiptExpired'],
    [{ subscriptionState: 'SUBSCRIPTION_STATE_PAUSED' }, 'receiptExpired'],
    [{ lineItems: [{ ...LINE_ITEM, expiryTime: '2026-12-01T00:00:00Z' }] }, 'receiptExpired'],
    [{ lineItems: [{ ...LINE_ITEM, productId: 'other_product' }] }, 'receiptInvalid'],
    [
      { externalAccountIdentifiers: { obfuscatedExternalAccountId: 'other' } },
      'purchaseOwnedByOtherUser',
    ],
  ])('grants nothing for %j', async (fields, code) => {
    const fixture = await createFixture();
    mockSubscription(fixture, fields);

    await expect(verifyReceipt(fixture, SUBSCRIPTION_RECEIPT)).rejects.toMatchObject({ code });
    expect(await getPlanTier(fixture)).toBe('free');
  });

  it.each([
    [400, 'receiptInvalid'],
    [410, 'receiptExpired'],
    [403, 'storeUnavailable'],
    [503, 'storeUnavailable'],
  ])('maps HTTP %d to %s', async (httpStatus, code) => {
    const fixture = await createFixture();
    store.responses.set(SUBSCRIPTION_PATH, httpStatus);

    await expect(verifyReceipt(fixture, SUBSCRIPTION_RECEIPT)).rejects.toMatchObject({ code });
  });

  it('rejects a token of another app', async () => {
    const fixture = await createFixture();
    mockSubscription(fixture, {}, SUBSCRIPTION_PATH.replace(APP_ID, 'com.example.other'));

    await expect(verifyReceipt(fixture, SUBSCRIPTION_RECEIPT)).rejects.toMatchObject({
      code: 'receiptInvalid',
    });
  });

  it.each(['token1?alias', 'token1#alias', 'alias/../token1'])(
    'does not resolve the token %s to the purchase of token1',
    async (token) => {
      const fixture = await createFixture();
      mockSubscription(fixture);

      await expect(
        verifyReceipt(fixture, { ...SUBSCRIPTION_RECEIPT, token }),
      ).rejects.toMatchObject({
        code: 'receiptInvalid',
      });
    },
  );

  it('acknowledges a new purchase', async () => {
    const fixture = await createFixture();
    mockSubscription(fixture, { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });
    store.responses.set(SUBSCRIPTION_ACKNOWLEDGE_PATH, {});

    await verifyReceipt(fixture, SUBSCRIPTION_RECEIPT);

    expect(store.requests).toEqual([
      `GET ${SUBSCRIPTION_PATH}`,
      `POST ${SUBSCRIPTION_ACKNOWLEDGE_PATH}`,
    ]);
  });

  it('keeps the current product during a deferred downgrade', async () => {
    const fixture = await createFixture();
    const currentItem = { ...LINE_ITEM, productId: 'inkfold_club_monthly' };
    mockSubscription(fixture, { lineItems: [{ productId: 'inkfold_plus_monthly' }, currentItem] });

    await verifyReceipt(fixture, SUBSCRIPTION_RECEIPT);

    expect(await getPlanTier(fixture)).toBe('club');
  });

  it('replaces the purchase that linkedPurchaseToken names', async () => {
    const fixture = await createFixture();
    mockSubscription(fixture, { lineItems: [{ ...LINE_ITEM, productId: 'inkfold_club_monthly' }] });
    await verifyReceipt(fixture, SUBSCRIPTION_RECEIPT);
    const path = SUBSCRIPTION_PATH.replace('token1', 'token2');
    mockSubscription(fixture, { linkedPurchaseToken: 'token1' }, path);

    await verifyReceipt(fixture, { ...SUBSCRIPTION_RECEIPT, token: 'token2' });

    expect(await getPlanTier(fixture)).toBe('plus');
  });
});

describe('consumable', () => {
  it('grants and acknowledges a special edition', async () => {
    const fixture = await createFixture(SPECIAL_EDITION_FIELDS);
    mockConsumable(fixture, { acknowledgementState: 0 });
    store.responses.set(`${CONSUMABLE_PATH}:acknowledge`, {});

    await verifyReceipt(fixture, CONSUMABLE_RECEIPT);

    expect(await getPlanTier(fixture)).toBe('special');
    expect(store.requests).toContain(`POST ${CONSUMABLE_PATH}:acknowledge`);
  });

  it('grants nothing for a refunded purchase', async () => {
    const fixture = await createFixture(SPECIAL_EDITION_FIELDS);
    mockConsumable(fixture, { purchaseState: 1 });

    await expect(verifyReceipt(fixture, CONSUMABLE_RECEIPT)).rejects.toMatchObject({
      code: 'receiptExpired',
    });
    expect(await getPlanTier(fixture)).toBe('free');
  });

  it('applies a refund on a voided purchase notification', async () => {
    const fixture = await createFixture(SPECIAL_EDITION_FIELDS);
    mockConsumable(fixture);
    await verifyReceipt(fixture, CONSUMABLE_RECEIPT);
    mockConsumable(fixture, { purchaseState: 1 });
    const json = { voidedPurchaseNotification: { purchaseToken: 'token1' } };

    await fixture.backend.functions.receiveGoogleNotification.run({ data: { message: { json } } });
    await fixture.backend.runTasks();

    expect(await getPlanTier(fixture)).toBe('free');
  });
});
