import { AppError } from '@inkfold/core/errors';
import { DAY_MS, HOUR_MS } from '@inkfold/core/time/durations';

import {
  buyProduct,
  createBillingFixture,
  createTestReceipt,
  getData,
  getPlanTier,
  PERIOD_MS,
  recheckAfter,
  SPECIAL_EDITION_FIELDS,
  verifyReceipt,
} from '../support/billing';

afterEach(() => jest.restoreAllMocks());

async function createSubscription(fields = {}) {
  const fixture = await createBillingFixture();
  const { receipt } = await buyProduct(fixture, 'plusMonthly', fields);
  const { receiptVerifier } = fixture.backend.services;
  const updateStore = (changes) => receiptVerifier.updatePurchase(receipt.token, changes);
  return { ...fixture, receipt, receiptVerifier, updateStore };
}

describe('scheduled recheck', () => {
  it.each([
    ['a renewal', { status: 'active' }, 'plus'],
    ['a grace period', { status: 'gracePeriod' }, 'plus'],
    ['an upgrade', { product: 'clubMonthly' }, 'club'],
    ['a refund', { status: 'refunded' }, 'free'],
    ['a lapse', { status: 'expired' }, 'free'],
  ])('applies %s', async (_name, changes, expectedTier) => {
    const fixture = await createSubscription();
    fixture.updateStore({ expiresAt: fixture.backend.now + 2 * PERIOD_MS, ...changes });

    await recheckAfter(fixture, PERIOD_MS + 2 * DAY_MS);

    expect(await getPlanTier(fixture)).toBe(expectedTier);
  });

  it.each([
    [23, 'plus'],
    [24, 'free'],
  ])(
    'gives a renewal that is %d hours overdue the planTier %s',
    async (hourCount, expectedTier) => {
      const fixture = await createSubscription();

      await recheckAfter(fixture, PERIOD_MS + hourCount * HOUR_MS);

      expect(await getPlanTier(fixture)).toBe(expectedTier);
    },
  );

  it('resets the limit and a paid style on a lapse, and keeps memberCount', async () => {
    const fixture = await createSubscription({ willRenew: false });
    const path = `circles/${fixture.circleId}`;
    await fixture.backend.services.firestore
      .doc(path)
      .update({ style: 'magazine', memberCount: 40 });

    await recheckAfter(fixture, PERIOD_MS);

    expect(await getData(fixture, path)).toMatchObject({
      planTier: 'free',
      memberLimit: 15,
      memberCount: 40,
      style: 'classic',
    });
  });

  it.each([
    ['restores the paid style', {}, 'magazine'],
    ['keeps a style chosen during the lapse', { style: 'largePrint' }, 'largePrint'],
  ])('%s when a lapsed circle is covered again', async (_title, lapseFields, expectedStyle) => {
    const fixture = await createSubscription({ willRenew: false });
    const circle = fixture.backend.services.firestore.doc(`circles/${fixture.circleId}`);
    await circle.update({ style: 'magazine' });
    await recheckAfter(fixture, PERIOD_MS);
    await circle.set(lapseFields, { merge: true });
    await recheckAfter(fixture, DAY_MS);

    await buyProduct(fixture, 'plusYearly');

    expect((await circle.get()).get('style')).toBe(expectedStyle);
  });

  it("resets the buyer's plan on a lapse", async () => {
    const fixture = await createSubscription({ willRenew: false });

    await recheckAfter(fixture, PERIOD_MS);

    expect(await getData(fixture, `users/${fixture.userId}`)).toMatchObject({
      plan: 'none',
      planOwnerOf: [],
    });
  });

  it('restores the plan when a failed renewal is paid later', async () => {
    const fixture = await createSubscription();
    await recheckAfter(fixture, PERIOD_MS + 2 * DAY_MS);
    fixture.updateStore({ expiresAt: fixture.backend.now + PERIOD_MS });

    await recheckAfter(fixture, DAY_MS);

    expect(await getPlanTier(fixture)).toBe('plus');
  });

  it('grants and acknowledges a pending purchase once it is paid', async () => {
    const fixture = await createSubscription({ status: 'pending' });
    const acknowledgePurchase = jest.spyOn(fixture.receiptVerifier, 'acknowledgePurchase');
    fixture.updateStore({ status: 'active' });

    await recheckAfter(fixture, HOUR_MS);

    expect(await getPlanTier(fixture)).toBe('plus');
    expect(acknowledgePurchase).toHaveBeenCalledTimes(1);
  });

  it('returns a refunded special edition to the limit of 20 guests', async () => {
    const fixture = await createBillingFixture(SPECIAL_EDITION_FIELDS);
    const { receipt } = await buyProduct(fixture, 'special');
    fixture.backend.services.receiptVerifier.updatePurchase(receipt.token, { status: 'refunded' });

    await recheckAfter(fixture, DAY_MS);

    expect((await getData(fixture, `circles/${fixture.circleId}`)).memberLimit).toBe(20);
  });

  it('keeps the plan while the store is unavailable', async () => {
    const fixture = await createSubscription();
    jest
      .spyOn(fixture.receiptVerifier, 'getPurchase')
      .mockRejectedValue(new AppError('storeUnavailable', 'Injected failure'));

    await expect(recheckAfter(fixture, 2 * PERIOD_MS)).rejects.toThrow('Injected failure');

    expect(await getPlanTier(fixture)).toBe('plus');
  });

  it.each([
    [1, 'plus'],
    [32, 'free'],
  ])(
    'gives a purchase that the store rejects after %d days the planTier %s',
    async (dayCount, expectedTier) => {
      const fixture = await createSubscription();
      jest
        .spyOn(fixture.receiptVerifier, 'getPurchase')
        .mockRejectedValue(new AppError('receiptInvalid', 'Injected failure'));

      await recheckAfter(fixture, dayCount * DAY_MS);

      expect(await getPlanTier(fixture)).toBe(expectedTier);
    },
  );

  it('stops 60 days after a lapse', async () => {
    const fixture = await createSubscription({ willRenew: false });
    await recheckAfter(fixture, PERIOD_MS + 60 * DAY_MS);
    const getPurchase = jest.spyOn(fixture.receiptVerifier, 'getPurchase');

    await recheckAfter(fixture, 365 * DAY_MS);

    expect(getPurchase).not.toHaveBeenCalled();
  });

  it('ignores a store response that is older than the recorded one', async () => {
    const fixture = await createSubscription();
    fixture.updateStore({ status: 'expired' });
    fixture.backend.now -= HOUR_MS;

    await verifyReceipt(fixture, fixture.receipt);

    expect(await getPlanTier(fixture)).toBe('plus');
  });
});

describe('injected failure', () => {
  const FAILURE = new Error('Injected failure');

  function failBefore(target, methodName) {
    jest.spyOn(target, methodName).mockRejectedValueOnce(FAILURE);
  }

  function failAfter(target, methodName) {
    const method = target[methodName].bind(target);
    jest.spyOn(target, methodName).mockImplementationOnce(async (...args) => {
      await method(...args);
      throw FAILURE;
    });
  }

  function failBeforeCommit(firestore) {
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce((update) =>
      runTransaction(async (transaction) => {
        await update(transaction);
        throw FAILURE;
      }),
    );
  }

  async function getBillingState(fixture, receipt) {
    const { firestore, receiptVerifier } = fixture.backend.services;
    const { docs } = await firestore.collection('purchases').get();
    const { planTier, memberLimit } = await getData(fixture, `circles/${fixture.circleId}`);
    const { plan, planOwnerOf } = await getData(fixture, `users/${fixture.userId}`);
    const { needsAcknowledgement } = await receiptVerifier.verifyReceipt(receipt);
    const statuses = docs.map((snapshot) => snapshot.get('status')).sort();
    return { statuses, planTier, memberLimit, plan, planOwnerOf, needsAcknowledgement };
  }

  it.each([
    ['in the store request', ({ receiptVerifier }) => failBefore(receiptVerifier, 'verifyReceipt')],
    ['before the commit', ({ firestore }) => failBeforeCommit(firestore)],
    ['after the commit', ({ firestore }) => failAfter(firestore, 'runTransaction')],
    [
      'before acknowledgement',
      ({ receiptVerifier }) => failBefore(receiptVerifier, 'acknowledgePurchase'),
    ],
    [
      'after acknowledgement',
      ({ receiptVerifier }) => failAfter(receiptVerifier, 'acknowledgePurchase'),
    ],
  ])(
    '%s of an upgrade ends in the state of a clean run after a retry',
    async (_step, injectFailure) => {
      const fixture = await createSubscription();
      const receipt = createTestReceipt(fixture, 'clubMonthly', {
        replacedTransactionId: fixture.receipt.token,
      });
      injectFailure(fixture.backend.services);

      await expect(verifyReceipt(fixture, receipt)).rejects.toThrow(FAILURE);
      await verifyReceipt(fixture, receipt);

      expect(await getBillingState(fixture, receipt)).toEqual({
        statuses: ['active', 'replaced'],
        planTier: 'club',
        memberLimit: 500,
        plan: 'club',
        planOwnerOf: [fixture.circleId],
        needsAcknowledgement: false,
      });
    },
  );

  it('acknowledges in the next recheck when the app never retries', async () => {
    const fixture = await createBillingFixture();
    const receipt = createTestReceipt(fixture, 'plusMonthly');
    failBefore(fixture.backend.services.receiptVerifier, 'acknowledgePurchase');
    await expect(verifyReceipt(fixture, receipt)).rejects.toThrow(FAILURE);

    await recheckAfter(fixture, DAY_MS);

    expect((await getBillingState(fixture, receipt)).needsAcknowledgement).toBe(false);
  });
});
