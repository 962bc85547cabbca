import { DAY_MS } from '@inkfold/core/time/durations';

import { getEmailIndexReference } from '../../functions/src/auth/emailIndex';
import { handleAppleNotification } from '../../functions/src/billing/storeNotifications';
import {
  createBillingFixture,
  getPlanTier,
  recheckAfter,
  SPECIAL_EDITION_FIELDS,
  verifyReceipt,
} from '../support/billing';
import { createCertificateChain } from '../support/createCertificateChain';
import { createTestCircle, createTestMember } from '../support/documents';
import { APP_APPLE_ID, APP_ID, startStoreServer } from '../support/startStoreServer';

const SIGNED_DATE = Date.parse('2027-01-04T11:00:00Z');
const EXPIRY_TIME = Date.parse('2027-02-04T11:00:00Z');
const PAST_TIME = Date.parse('2026-12-01T00:00:00Z');
const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };
const TESTER_EMAIL = 'review@example.com';

let store;
beforeAll(async () => {
  store = await startStoreServer();
});
beforeEach(() => store.reset());
afterAll(() => store.close());

/** The fixture's user may buy in the sandbox. */
async function createFixture(circleFields = {}) {
  const fixture = await createBillingFixture(circleFields, store.receiptVerifier);
  const { services } = fixture.backend;
  await getEmailIndexReference(services, TESTER_EMAIL).set({ userId: fixture.userId });
  services.listSandboxTesterEmails = () => ['unused@example.com', TESTER_EMAIL];
  return fixture;
}

function createTransaction({ userId }, fields = {}) {
  return {
    originalTransactionId: '1000',
    transactionId: '1001',
    bundleId: APP_ID,
    environment: 'Production',
    productId: 'inkfold_plus_monthly',
    appAccountToken: userId,
    signedDate: SIGNED_DATE,
    expiresDate: EXPIRY_TIME,
    ...fields,
  };
}

function createReceipt(transaction, signPayload = store.signPayload) {
  return { store: 'apple', product: 'plusMonthly', token: signPayload(transaction) };
}

function mockSubscription(transaction, status = STATUS.active, renewalFields = {}) {
  const { environment, originalTransactionId } = transaction;
  const renewal = { environment, signedDate: SIGNED_DATE, autoRenewStatus: 1, ...renewalFields };
  const item = {
    status,
    originalTransactionId,
    signedTransactionInfo: store.signPayload(transaction),
    signedRenewalInfo: store.signPayload(renewal),
  };
  store.responses.set(`/${environment}/inApps/v1/subscriptions/${originalTransactionId}`, {
    data: [{ lastTransactions: [item] }],
  });
}

async function buySubscription(fixture, fields = {}) {
  const transaction = createTransaction(fixture, fields);
  mockSubscription(transaction);
  return verifyReceipt(fixture, createReceipt(transaction));
}

describe('a valid receipt', () => {
  it.each([
    ['Production', false],
    ['Sandbox', true],
  ])('grants the plan in the environment %s', async (environment, isSandbox) => {
    const fixture = await createFixture();

    const { purchase } = await buySubscription(fixture, { environment });

    expect(purchase).toMatchObject({ isSandbox, expiresAt: EXPIRY_TIME, willRenew: true });
    expect(await getPlanTier(fixture)).toBe('plus');
  });

  it('grants the signed product, not the product that the client names', async () => {
    const fixture = await createFixture();
    mockSubscription(createTransaction(fixture));

    await verifyReceipt(fixture, {
      ...createReceipt(createTransaction(fixture)),
      product: 'clubYearly',
    });

    expect(await getPlanTier(fixture)).toBe('plus');
  });

  it('records the product of a scheduled plan change', async () => {
    const fixture = await createFixture();
    const transaction = createTransaction(fixture, { productId: 'inkfold_club_monthly' });
    mockSubscription(transaction, STATUS.active, { autoRenewProductId: 'inkfold_plus_monthly' });

    const { purchase } = await verifyReceipt(fixture, createReceipt(transaction));

    expect(purchase).toMatchObject({ product: 'clubMonthly', renewalProduct: 'plusMonthly' });
  });

  it('matches an upper-case appAccountToken', async () => {
    const fixture = await createFixture();

    await buySubscription(fixture, { appAccountToken: fixture.userId.toUpperCase() });

    expect(await getPlanTier(fixture)).toBe('plus');
  });

  it('grants a special edition', async () => {
    const fixture = await createFixture(SPECIAL_EDITION_FIELDS);
    const fields = { productId: 'inkfold_special_edition', expiresDate: undefined };
    const receipt = createReceipt(createTransaction(fixture, fields));
    store.responses.set('/Production/inApps/v1/transactions/1000', {
      signedTransactionInfo: receipt.token,
    });

    await verifyReceipt(fixture, receipt);

    expect(await getPlanTier(fixture)).toBe('special');
  });
});

describe('grants nothing for', () => {
  async function expectRejection(fixture, receipt, code) {
    await expect(verifyReceipt(fixture, receipt)).rejects.toMatchObject({ code });
    expect(await getPlanTier(fixture)).toBe('free');
  }

  it.each([
    [
      'another root certificate',
      (transaction) => createCertificateChain().signPayload(transaction),
    ],
    [
      'a payload changed after signing',
      (transaction) => {
        const [header, , signature] = store.signPayload({}).split('.');
        return [header, store.signPayload(transaction).split('.')[1], signature].join('.');
      },
    ],
    ['a token that is not a JWS', () => 'not-a-jws'],
  ])('a receipt with %s', async (_name, signPayload) => {
    const fixture = await createFixture();
    const transaction = createTransaction(fixture);
    mockSubscription(transaction);

    await expectRejection(fixture, createReceipt(transaction, signPayload), 'receiptInvalid');
  });

  it.each([
    [{ bundleId: 'com.example.other' }, 'receiptInvalid'],
    [{ environment: 'Xcode' }, 'receiptInvalid'],
    [{ productId: 'other_product' }, 'receiptInvalid'],
    [{ expiresDate: PAST_TIME }, 'receiptExpired'],
    [{ revocationDate: PAST_TIME }, 'receiptExpired'],
  ])('a transaction with %j', async (fields, code) => {
    const fixture = await createFixture();
    const transaction = createTransaction(fixture, fields);
    mockSubscription(transaction);

    await expectRejection(fixture, createReceipt(transaction), code);
  });

  it.each(['expired', 'billingRetry', 'revoked'])(
    'a receipt that was signed before the status became %s',
    async (status) => {
      const fixture = await createFixture();
      const transaction = createTransaction(fixture);
      mockSubscription(transaction, STATUS[status]);

      await expectRejection(fixture, createReceipt(transaction), 'receiptExpired');
    },
  );

  it("another user's receipt", async () => {
    const fixture = await createFixture();
    const transaction = createTransaction(fixture);
    mockSubscription(transaction);
    const userId = await createTestMember(fixture.backend, fixture.circleId);

    await expectRejection(
      { ...fixture, userId },
      createReceipt(transaction),
      'purchaseOwnedByOtherUser',
    );
  });

  it('a renewal receipt replayed for a second circle', async () => {
    const fixture = await createFixture();
    await buySubscription(fixture);
    const { circleId } = await createTestCircle(fixture.backend);
    await createTestMember(fixture.backend, circleId, { userId: fixture.userId });

    const result = await buySubscription({ ...fixture, circleId }, { transactionId: '1002' });

    expect(result.assignmentError).toBe('purchaseAlreadyUsed');
    expect(await getPlanTier({ ...fixture, circleId })).toBe('free');
  });

  it('a sandbox purchase by an account that is not listed', async () => {
    const fixture = await createFixture();
    fixture.backend.services.listSandboxTesterEmails = () => ['unused@example.com'];
    const transaction = createTransaction(fixture, { environment: 'Sandbox' });
    mockSubscription(transaction);

    await expectRejection(fixture, createReceipt(transaction), 'testPurchaseRefused');
  });

  it.each([
    [4040002, 'storeUnavailable'],
    [4040004, 'storeUnavailable'],
    [4040006, 'storeUnavailable'],
    [4040005, 'receiptInvalid'],
  ])('the API error code %d', async (errorCode, code) => {
    const fixture = await createFixture();
    store.responses.set('/Production/inApps/v1/subscriptions/1000', [404, { errorCode }]);

    await expectRejection(fixture, createReceipt(createTransaction(fixture)), code);
  });

  it.each([
    [404, 'receiptInvalid'],
    [401, 'storeUnavailable'],
    [500, 'storeUnavailable'],
  ])('the API response HTTP %d', async (httpStatus, code) => {
    const fixture = await createFixture();
    store.responses.set('/Production/inApps/v1/subscriptions/1000', httpStatus);

    await expectRejection(fixture, createReceipt(createTransaction(fixture)), code);
  });
});

it('keeps the plan until gracePeriodExpiresDate', async () => {
  const fixture = await createFixture();
  await buySubscription(fixture);
  const gracePeriodExpiresDate = EXPIRY_TIME + 16 * DAY_MS;
  mockSubscription(createTransaction(fixture), STATUS.gracePeriod, { gracePeriodExpiresDate });

  await recheckAfter(fixture, 40 * DAY_MS);

  expect(await getPlanTier(fixture)).toBe('plus');
});

describe('notifications', () => {
  function createNotification(transaction, signPayload = store.signPayload) {
    const { environment } = transaction;
    const data = {
      environment,
      bundleId: APP_ID,
      appAppleId: environment === 'Production' ? APP_APPLE_ID : undefined,
      signedTransactionInfo: store.signPayload(transaction),
    };
    return {
      signedPayload: signPayload({ notificationType: 'REFUND', signedDate: SIGNED_DATE, data }),
    };
  }

  it.each(['Production', 'Sandbox'])(
    'applies a refund in the environment %s',
    async (environment) => {
      const fixture = await createFixture();
      await buySubscription(fixture, { environment });
      const refunded = createTransaction(fixture, { environment, revocationDate: SIGNED_DATE });
      mockSubscription(refunded, STATUS.revoked);

      const status = await handleAppleNotification(
        fixture.backend.services,
        createNotification(refunded),
      );
      await fixture.backend.runTasks();

      expect(status).toBe(200);
      expect(await getPlanTier(fixture)).toBe('free');
    },
  );

  it('responds with HTTP 400 to a forged notification', async () => {
    const fixture = await createFixture();
    const { services } = fixture.backend;
    const body = createNotification(
      createTransaction(fixture),
      createCertificateChain().signPayload,
    );

    expect(await handleAppleNotification(services, body)).toBe(400);
    expect(services.taskQueue.pendingTasks).toEqual([]);
  });
});
