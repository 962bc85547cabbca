import { movePurchaseContract } from '@inkfold/core/contracts/billing';

import {
  releaseCirclePurchases,
  releaseUserPurchases,
} from '../../functions/src/billing/releasePurchases';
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
import { createTestCircle, createTestMember } from '../support/documents';

async function addCircle(fixture, circleFields = {}) {
  const { circleId } = await createTestCircle(fixture.backend, circleFields);
  await createTestMember(fixture.backend, circleId, { userId: fixture.userId });
  return { ...fixture, circleId };
}

async function addMember(fixture) {
  return { ...fixture, userId: await createTestMember(fixture.backend, fixture.circleId) };
}

function movePurchase({ backend, userId, circleId }, purchase) {
  return backend.call(movePurchaseContract, userId, { purchaseId: purchase.id, circleId });
}

describe('verifyPurchase', () => {
  it.each([
    ['plusMonthly', {}, 'plus', 50, 'plus'],
    ['plusYearly', {}, 'plus', 50, 'plus'],
    ['clubMonthly', {}, 'club', 500, 'club'],
    ['clubYearly', {}, 'club', 500, 'club'],
    ['special', SPECIAL_EDITION_FIELDS, 'special', 100, 'none'],
  ])(
    'applies %s bought by a member',
    async (product, circleFields, planTier, memberLimit, plan) => {
      const fixture = await addMember(await createBillingFixture(circleFields));
      const { circleId, userId } = fixture;

      await buyProduct(fixture, product);

      expect(await getData(fixture, `circles/${circleId}`)).toMatchObject({
        planTier,
        memberLimit,
      });
      expect(await getData(fixture, `users/${userId}`)).toMatchObject({
        plan,
        planOwnerOf: [circleId],
      });
    },
  );

  it('returns the same result for a repeated receipt', async () => {
    const fixture = await createBillingFixture();
    const { receipt, ...expectedResult } = await buyProduct(fixture, 'plusMonthly');

    expect(await verifyReceipt(fixture, receipt)).toEqual(expectedResult);
  });

  it('keeps the circle on a restore', async () => {
    const fixture = await createBillingFixture();
    const { receipt } = await buyProduct(fixture, 'plusMonthly');

    const { purchase } = await verifyReceipt({ ...fixture, circleId: null }, receipt);

    expect(purchase.circleId).toBe(fixture.circleId);
  });

  it('covers one circle when a consumable is sent for two at once', async () => {
    const first = await createBillingFixture(SPECIAL_EDITION_FIELDS);
    const second = await addCircle(first, SPECIAL_EDITION_FIELDS);
    const receipt = createTestReceipt(first, 'special');

    await Promise.all([verifyReceipt(first, receipt), verifyReceipt(second, receipt)]);

    expect([await getPlanTier(first), await getPlanTier(second)].sort()).toEqual([
      'free',
      'special',
    ]);
  });

  it('binds a receipt without accountId to the first user who sends it', async () => {
    const fixture = await createBillingFixture();
    const { receipt } = await buyProduct(fixture, 'plusMonthly', { accountId: null });

    await expect(verifyReceipt(await addMember(fixture), receipt)).rejects.toMatchObject({
      code: 'purchaseOwnedByOtherUser',
    });
  });

  it.each([
    ['special', {}],
    ['plusMonthly', SPECIAL_EDITION_FIELDS],
  ])('leaves %s unassigned for the other kind of circle', async (product, circleFields) => {
    const fixture = await createBillingFixture(circleFields);

    const result = await buyProduct(fixture, product);

    expect(result).toMatchObject({ assignmentError: 'invalidInput', purchase: { circleId: null } });
  });

  it('leaves a purchase unassigned when the buyer is not a member', async () => {
    const fixture = await createBillingFixture();
    const { circleId } = await createTestCircle(fixture.backend);

    const result = await buyProduct({ ...fixture, circleId }, 'plusMonthly');

    expect(result).toMatchObject({ assignmentError: 'notMember', purchase: { circleId: null } });
  });

  it('assigns a lapsed subscription to the circle for which it is bought again', async () => {
    const first = await createBillingFixture();
    const second = await addCircle(first);
    const { receipt } = await buyProduct(first, 'plusMonthly', { willRenew: false });
    await recheckAfter(first, PERIOD_MS);
    const { backend } = first;
    backend.services.receiptVerifier.updatePurchase(receipt.token, {
      expiresAt: backend.now + PERIOD_MS,
    });

    await verifyReceipt(second, receipt);

    expect([await getPlanTier(first), await getPlanTier(second)]).toEqual(['free', 'plus']);
  });
});

describe('plan change', () => {
  it.each([
    ['plusMonthly', 'clubMonthly', 'club'],
    ['clubMonthly', 'plusYearly', 'plus'],
  ])('from %s to %s keeps the circle', async (oldProduct, newProduct, expectedTier) => {
    const fixture = await createBillingFixture();
    const { receipt } = await buyProduct(fixture, oldProduct);

    await buyProduct({ ...fixture, circleId: null }, newProduct, {
      replacedTransactionId: receipt.token,
    });

    expect(await getPlanTier(fixture)).toBe(expectedTier);
  });

  it('rejects the replaced receipt', async () => {
    const fixture = await createBillingFixture();
    const { receipt } = await buyProduct(fixture, 'clubMonthly');
    await buyProduct(fixture, 'plusMonthly', { replacedTransactionId: receipt.token });

    await expect(verifyReceipt(fixture, receipt)).rejects.toMatchObject({ code: 'receiptExpired' });
  });

  it('keeps the old plan while the payment is pending', async () => {
    const fixture = await createBillingFixture();
    const { receipt } = await buyProduct(fixture, 'plusMonthly');

    await buyProduct(fixture, 'clubMonthly', {
      replacedTransactionId: receipt.token,
      status: 'pending',
    });

    expect(await getPlanTier(fixture)).toBe('plus');
  });
});

describe('two purchases on one circle', () => {
  it.each([
    ['plusMonthly', true, 'plusYearly', 'circleAlreadyCovered', 'plus'],
    ['clubMonthly', true, 'plusMonthly', 'circleAlreadyCovered', 'club'],
    ['plusMonthly', true, 'clubMonthly', null, 'club'],
    ['clubMonthly', false, 'plusMonthly', null, 'club'],
  ])(
    '%s with willRenew %s, then %s, gives assignmentError %s',
    async (firstProduct, willRenew, secondProduct, expectedError, expectedTier) => {
      const fixture = await createBillingFixture();
      await buyProduct(fixture, firstProduct, { willRenew });

      const { assignmentError } = await buyProduct(await addMember(fixture), secondProduct);

      expect(assignmentError).toBe(expectedError);
      expect(await getPlanTier(fixture)).toBe(expectedTier);
    },
  );

  it('falls back to the remaining plan when the higher one lapses', async () => {
    const fixture = await createBillingFixture();
    await buyProduct(fixture, 'plusYearly', { expiresAt: fixture.backend.now + 12 * PERIOD_MS });
    await buyProduct(await addMember(fixture), 'clubMonthly', { willRenew: false });

    await recheckAfter(fixture, PERIOD_MS);

    expect(await getPlanTier(fixture)).toBe('plus');
  });
});

describe('movePurchase', () => {
  it('moves a subscription to another circle', async () => {
    const first = await createBillingFixture();
    const second = await addCircle(first);
    const { purchase } = await buyProduct(first, 'plusMonthly');

    await movePurchase(second, purchase);

    expect([await getPlanTier(first), await getPlanTier(second)]).toEqual(['free', 'plus']);
    expect((await getData(first, `users/${first.userId}`)).planOwnerOf).toEqual([second.circleId]);
  });

  it('assigns an interrupted purchase whose circle was unknown', async () => {
    const fixture = await createBillingFixture(SPECIAL_EDITION_FIELDS);
    const { purchase } = await buyProduct({ ...fixture, circleId: null }, 'special');

    await movePurchase(fixture, purchase);

    expect(await getPlanTier(fixture)).toBe('special');
  });

  it('rejects a consumable that is in use', async () => {
    const first = await createBillingFixture(SPECIAL_EDITION_FIELDS);
    const second = await addCircle(first, SPECIAL_EDITION_FIELDS);
    const { purchase } = await buyProduct(first, 'special');

    await expect(movePurchase(second, purchase)).rejects.toMatchObject({
      code: 'purchaseAlreadyUsed',
    });
  });

  it("rejects another user's purchase", async () => {
    const fixture = await createBillingFixture();
    const { purchase } = await buyProduct({ ...fixture, circleId: null }, 'plusMonthly');

    await expect(movePurchase(await addMember(fixture), purchase)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('rejects a circle without a membership', async () => {
    const fixture = await createBillingFixture();
    const { purchase } = await buyProduct(fixture, 'plusMonthly');
    const { circleId } = await createTestCircle(fixture.backend);

    await expect(movePurchase({ ...fixture, circleId }, purchase)).rejects.toMatchObject({
      code: 'notMember',
    });
  });

  it('rejects a lapsed subscription', async () => {
    const first = await createBillingFixture();
    const { purchase } = await buyProduct(first, 'plusMonthly', { willRenew: false });
    await recheckAfter(first, PERIOD_MS);

    await expect(movePurchase(await addCircle(first), purchase)).rejects.toMatchObject({
      code: 'receiptExpired',
    });
  });
});

describe('release', () => {
  it('keeps the circle covered after the buyer is unlinked', async () => {
    const fixture = await createBillingFixture();
    const { purchase } = await buyProduct(fixture, 'plusMonthly');

    await releaseUserPurchases(fixture.backend.services, fixture.userId);

    expect((await getData(fixture, `purchases/${purchase.id}`)).userId).toBeNull();
    expect(await getPlanTier(fixture)).toBe('plus');
  });

  it('allows a new account to restore the purchase of a deleted account', async () => {
    const fixture = await createBillingFixture();
    const { receipt } = await buyProduct(fixture, 'plusMonthly');
    await releaseUserPurchases(fixture.backend.services, fixture.userId);
    const newAccount = await addMember(fixture);

    const { purchase } = await verifyReceipt(newAccount, receipt);

    expect(purchase.userId).toBe(newAccount.userId);
  });

  it('unassigns the subscription of a deleted circle', async () => {
    const fixture = await createBillingFixture();
    await buyProduct(fixture, 'plusMonthly');
    await fixture.backend.services.firestore.doc(`circles/${fixture.circleId}`).delete();

    await releaseCirclePurchases(fixture.backend.services, fixture.circleId);

    expect(await getData(fixture, `users/${fixture.userId}`)).toMatchObject({
      plan: 'plus',
      planOwnerOf: [],
    });
  });
});
