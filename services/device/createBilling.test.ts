import * as Iap from 'expo-iap';

import { createBilling } from './createBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const REQUEST = { product: 'plusMonthly', userId: 'anna', replacedPurchase: null };
const PLUS = { productId: 'inkfold_plus_monthly', purchaseToken: 'plus-token' };
const SPECIAL = { productId: 'inkfold_special_edition', purchaseToken: 'special-token' };

function createOffer(offerTokenAndroid, displayPrice, price, phaseCount) {
  const pricingPhaseList = Array.from({ length: phaseCount }, () => ({}));
  return { offerTokenAndroid, displayPrice, price, pricingPhasesAndroid: { pricingPhaseList } };
}

const GOOGLE_PLUS_PRODUCT = {
  id: 'inkfold_plus_monthly',
  platform: 'android',
  type: 'subs',
  displayPrice: 'Free',
  subscriptionOffers: [createOffer('trial', 'Free', 0, 2), createOffer('base', '3,99 €', 3.99, 1)],
};

const removeListener = jest.fn();
beforeEach(() => {
  jest.resetAllMocks();
  Iap.fetchProducts.mockResolvedValue([GOOGLE_PLUS_PRODUCT]);
  Iap.purchaseErrorListener.mockReturnValue({ remove: removeListener });
  Iap.purchaseUpdatedListener.mockReturnValue({ remove: removeListener });
});

/** Makes `requestPurchase` return nothing and emit `events` to the listener that `addListener` got. */
function emitOnPurchase(addListener, ...events) {
  Iap.requestPurchase.mockImplementation(async () => {
    events.forEach((event) => addListener.mock.lastCall[0](event));
    return [];
  });
}

describe('getProducts', () => {
  it('returns the App Store price', async () => {
    Iap.fetchProducts.mockResolvedValue([
      { id: 'inkfold_club_yearly', platform: 'ios', displayPrice: '$129.99', price: 129.99 },
    ]);

    expect(await createBilling('apple').getProducts()).toEqual([
      { product: 'clubYearly', displayPrice: '$129.99', price: 129.99 },
    ]);
  });

  it('returns the price of the base plan on Google Play', async () => {
    expect(await createBilling('google').getProducts()).toEqual([
      { product: 'plusMonthly', displayPrice: '3,99 €', price: 3.99 },
    ]);
  });

  it('rejects with storeUnavailable when initConnection fails', async () => {
    Iap.initConnection.mockRejectedValue({ code: 'init-connection' });

    await expect(createBilling('google').getProducts()).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  });
});

describe('buyProduct', () => {
  it('binds a subscription to userId in both stores', async () => {
    emitOnPurchase(Iap.purchaseUpdatedListener, PLUS);

    await createBilling('google').buyProduct(REQUEST);

    expect(Iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: 'inkfold_plus_monthly', appAccountToken: 'anna' },
        google: {
          skus: ['inkfold_plus_monthly'],
          obfuscatedAccountId: 'anna',
          subscriptionOffers: [{ sku: 'inkfold_plus_monthly', offerToken: 'base' }],
        },
      },
    });
  });

  it('requests the consumable without subscription fields', async () => {
    emitOnPurchase(Iap.purchaseUpdatedListener, SPECIAL);

    await createBilling('google').buyProduct({ ...REQUEST, product: 'special' });

    const { type, request } = Iap.requestPurchase.mock.lastCall[0];
    expect([type, request.google]).toEqual([
      'in-app',
      { skus: ['inkfold_special_edition'], obfuscatedAccountId: 'anna' },
    ]);
  });

  it('names the replaced subscription in a plan change', async () => {
    emitOnPurchase(Iap.purchaseUpdatedListener, PLUS);
    const replacedPurchase = { product: 'clubYearly', storeTransactionId: 'club-token' };

    await createBilling('google').buyProduct({ ...REQUEST, replacedPurchase });

    expect(Iap.requestPurchase.mock.lastCall[0].request.google).toMatchObject({
      purchaseToken: 'club-token',
      subscriptionProductReplacementParams: { oldProductId: 'inkfold_club_yearly' },
    });
  });

  it('returns the receipt of the requested product', async () => {
    emitOnPurchase(Iap.purchaseUpdatedListener, SPECIAL, PLUS);

    const { transaction } = await createBilling('apple').buyProduct(REQUEST);

    expect(transaction.receipt).toEqual({
      store: 'apple',
      product: 'plusMonthly',
      token: 'plus-token',
    });
  });

  it('leaves the transaction unfinished', async () => {
    emitOnPurchase(Iap.purchaseUpdatedListener, SPECIAL, PLUS);

    await createBilling('apple').buyProduct(REQUEST);

    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('returns the current transaction after a downgrade that emits no event', async () => {
    Iap.requestPurchase.mockResolvedValue({
      productId: 'inkfold_club_monthly',
      purchaseToken: 'club',
    });

    const { transaction } = await createBilling('apple').buyProduct(REQUEST);

    expect(transaction.receipt.product).toBe('clubMonthly');
  });

  it.each([
    ['user-cancelled', 'canceled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
    ['purchase-error', 'failed'],
  ])('maps the error event %s to %s', async (code, status) => {
    emitOnPurchase(Iap.purchaseErrorListener, { code });

    expect(await createBilling('google').buyProduct(REQUEST)).toEqual({ status });
  });

  it('maps a rejection of requestPurchase like an error event', async () => {
    Iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    expect(await createBilling('apple').buyProduct(REQUEST)).toEqual({ status: 'canceled' });
  });

  it('removes both listeners', async () => {
    emitOnPurchase(Iap.purchaseUpdatedListener, PLUS);

    await createBilling('apple').buyProduct(REQUEST);

    expect(removeListener).toHaveBeenCalledTimes(2);
  });
});

describe('listUnfinishedTransactions', () => {
  it.each([
    [PLUS, false, 1],
    [PLUS, true, 0],
    [SPECIAL, true, 1],
  ])(
    'on Google Play, for %j with isAcknowledgedAndroid %s has length %i',
    async (purchase, isAcknowledgedAndroid, expectedLength) => {
      Iap.getAvailablePurchases.mockResolvedValue([{ ...purchase, isAcknowledgedAndroid }]);

      expect(await createBilling('google').listUnfinishedTransactions()).toHaveLength(
        expectedLength,
      );
    },
  );

  it('on Google Play, includes an acknowledged subscription among orderedProducts', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([{ ...PLUS, isAcknowledgedAndroid: true }]);

    const transactions = await createBilling('google').listUnfinishedTransactions(['plusMonthly']);

    expect(transactions).toHaveLength(1);
  });

  it.each([
    [PLUS, false],
    [SPECIAL, true],
  ])('finishes %j with isConsumable %s', async (purchase, isConsumable) => {
    Iap.getPendingTransactionsIOS.mockResolvedValue([purchase]);
    const [transaction] = await createBilling('apple').listUnfinishedTransactions();

    await transaction.finish();

    expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable });
  });
});

it('restorePurchases returns the purchases that the store has after the sync', async () => {
  Iap.restorePurchases.mockImplementation(async () => {
    Iap.getAvailablePurchases.mockResolvedValue([
      PLUS,
      { productId: 'unknown', purchaseToken: 'x' },
    ]);
  });

  const transactions = await createBilling('apple').restorePurchases();

  expect(transactions.map(({ receipt }) => receipt.token)).toEqual(['plus-token']);
});

it('openSubscriptionSettings opens the page of the product', async () => {
  await createBilling('google').openSubscriptionSettings('clubYearly');

  expect(Iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'inkfold_club_yearly',
    packageNameAndroid: 'app.inkfold',
  });
});
