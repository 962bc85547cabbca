import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';

import { createTestServices } from '@/test/fakes/createTestServices';
import { acceptReceipts, putPurchase } from '@/test/support/purchaseHandlers';

import { PurchaseFlow } from './PurchaseFlow';

const ORDER = { product: 'special', circleId: 'edition', replacedPurchase: null };
const STORE_REQUEST = { product: 'special', userId: 'anna', replacedPurchase: null };

let services, flow, verifyPurchase;
beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  flow = new PurchaseFlow(services, 'anna');
  verifyPurchase = acceptReceipts(services);
});
afterEach(() => jest.useRealTimers());

function rejectNextReceipt(code) {
  verifyPurchase.mockRejectedValueOnce(new AppError(code, 'Injected failure'));
}

async function countUnfinishedTransactions() {
  return (await services.billing.listUnfinishedTransactions()).length;
}

async function restartApp() {
  new PurchaseFlow(services, 'anna').start();
  await jest.advanceTimersByTimeAsync(0);
}

function listVerifiedCircleIds() {
  return verifyPurchase.mock.calls.map(([{ circleId }]) => circleId);
}

describe('buyProduct', () => {
  it('finishes the transaction that the server has recorded', async () => {
    expect(await flow.buyProduct(ORDER)).toBe('purchased');
    expect(await countUnfinishedTransactions()).toBe(0);
  });

  it('verifies once although the store also announces the transaction', async () => {
    flow.start();

    await flow.buyProduct(ORDER);
    await jest.advanceTimersByTimeAsync(0);

    expect(listVerifiedCircleIds()).toEqual(['edition']);
  });

  it.each(['offline', 'timeout', 'storeUnavailable'])(
    'leaves the transaction unfinished when verifyPurchase fails with %s',
    async (code) => {
      rejectNextReceipt(code);

      expect(await flow.buyProduct(ORDER)).toBe('unconfirmed');
      expect(await countUnfinishedTransactions()).toBe(1);
    },
  );

  it('leaves the transaction unfinished while the payment is pending', async () => {
    acceptReceipts(services, { status: 'pending' });

    expect(await flow.buyProduct(ORDER)).toBe('pending');
    expect(await countUnfinishedTransactions()).toBe(1);
  });

  it('charges once when an unconfirmed order is repeated', async () => {
    rejectNextReceipt('timeout');
    await flow.buyProduct(ORDER);

    expect(await flow.buyProduct(ORDER)).toBe('purchased');
    expect(services.billing.requests).toHaveLength(1);
  });

  it('keeps the circle of an unconfirmed order when another circle is ordered', async () => {
    rejectNextReceipt('timeout');
    await flow.buyProduct(ORDER);

    await flow.buyProduct({ ...ORDER, circleId: 'other' });

    expect(listVerifiedCircleIds()).toEqual(['edition', 'edition', 'other']);
  });

  it('is not blocked by the transaction of another account', async () => {
    services.billing.addTransaction({ ...STORE_REQUEST, userId: 'ben' });
    rejectNextReceipt('purchaseOwnedByOtherUser');

    expect(await flow.buyProduct(ORDER)).toBe('purchased');
  });

  it('returns unassigned for an assignmentError', async () => {
    verifyPurchase.mockReturnValue({
      purchase: putPurchase(services, { product: 'special', circleId: null }),
      assignmentError: 'circleAlreadyCovered',
    });

    expect(await flow.buyProduct(ORDER)).toBe('unassigned');
  });

  it('returns scheduled when the store keeps the previous product', async () => {
    acceptReceipts(services, { product: 'clubMonthly' });

    expect(await flow.buyProduct({ ...ORDER, product: 'plusMonthly' })).toBe('scheduled');
  });
});

describe('start', () => {
  it('records an interrupted purchase for its circle', async () => {
    rejectNextReceipt('timeout');
    await flow.buyProduct(ORDER);

    await restartApp();

    expect(listVerifiedCircleIds()).toEqual(['edition', 'edition']);
    expect(await countUnfinishedTransactions()).toBe(0);
  });

  it('records a purchase that is approved later for its circle', async () => {
    services.billing.purchaseStatus = 'pending';
    await flow.buyProduct(ORDER);
    await restartApp();

    services.billing.addTransaction(STORE_REQUEST);
    await jest.advanceTimersByTimeAsync(0);

    expect(listVerifiedCircleIds()).toEqual(['edition']);
  });

  it('does not assign a transaction to the circle of a canceled order', async () => {
    services.billing.purchaseStatus = 'canceled';
    await flow.buyProduct(ORDER);
    services.billing.addTransaction(STORE_REQUEST);

    await restartApp();

    expect(listVerifiedCircleIds()).toEqual([null]);
  });

  it.each(['timeout', 'storeUnavailable'])(
    'retries after verifyPurchase fails with %s',
    async (code) => {
      services.billing.addTransaction(STORE_REQUEST);
      rejectNextReceipt(code);
      await restartApp();

      await jest.advanceTimersByTimeAsync(1000);

      expect(await countUnfinishedTransactions()).toBe(0);
    },
  );

  it('does not retry on a phone without a store', async () => {
    services.billing.isAvailable = false;

    await restartApp();

    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([
    ['receiptExpired', 0],
    ['testPurchaseRefused', 0],
    ['receiptInvalid', 1],
    ['purchaseOwnedByOtherUser', 1],
  ])('after %s leaves %i transactions unfinished', async (code, expectedCount) => {
    services.billing.addTransaction(STORE_REQUEST);
    rejectNextReceipt(code);

    await restartApp();

    expect(await countUnfinishedTransactions()).toBe(expectedCount);
  });
});

describe('with a subscription that the server has acknowledged from a store notification', () => {
  beforeEach(async () => {
    services.billing.purchaseStatus = 'pending';
    await flow.buyProduct({ ...ORDER, product: 'plusMonthly', circleId: 'home' });
    await services.billing.addTransaction({ ...STORE_REQUEST, product: 'plusMonthly' }).finish();
  });

  it('records it for the circle of its order', async () => {
    await restartApp();

    expect(listVerifiedCircleIds()).toEqual(['home']);
  });

  it('records it once', async () => {
    await restartApp();
    await restartApp();

    expect(verifyPurchase).toHaveBeenCalledTimes(1);
  });
});

describe('with an order that awaits approval', () => {
  async function buyWithStatus(circleId, status) {
    services.billing.purchaseStatus = status;
    return flow.buyProduct({ ...ORDER, circleId });
  }

  async function approvePurchase() {
    services.billing.addTransaction(STORE_REQUEST);
    await restartApp();
  }

  beforeEach(() => buyWithStatus('edition', 'pending'));

  it.each(['failed', 'canceled', 'alreadyOwned'])(
    'records it for its circle after the status %s for another',
    async (status) => {
      await buyWithStatus('other', status);

      await approvePurchase();

      expect(listVerifiedCircleIds()).toEqual(['edition']);
    },
  );

  it('records it for its circle after a purchase for another', async () => {
    await buyWithStatus('other', 'purchased');

    await approvePurchase();

    expect(listVerifiedCircleIds()).toEqual(['other', 'edition']);
  });

  it('records an unconfirmed purchase for another circle there', async () => {
    rejectNextReceipt('timeout');
    await buyWithStatus('other', 'purchased');

    await restartApp();

    expect(listVerifiedCircleIds()).toEqual(['other', 'other']);
  });

  it('records an approval without a circle if two orders await one', async () => {
    await buyWithStatus('other', 'pending');

    await approvePurchase();

    expect(listVerifiedCircleIds()).toEqual([null]);
  });

  it.each(['pending', 'failed'])(
    'records a transaction for a newer %s order once the first has expired',
    async (status) => {
      jest.advanceTimersByTime(DAY_MS);
      await buyWithStatus('other', status);

      await approvePurchase();

      expect(listVerifiedCircleIds()).toEqual(['other']);
    },
  );

  it('does not open the store again for the same circle', async () => {
    expect(await buyWithStatus('edition', 'purchased')).toBe('pending');
    expect(services.billing.requests).toHaveLength(1);
  });
});

describe('restorePurchases', () => {
  it('sends the subscription without a circle', async () => {
    await flow.buyProduct({ ...ORDER, product: 'plusYearly' });

    expect(await flow.restorePurchases()).toBe(1);
    expect(listVerifiedCircleIds()).toEqual(['edition', null]);
  });
});
