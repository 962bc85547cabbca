import { APP_ID } from '@inkfold/core/appIdentity';
import type { Store } from '@inkfold/core/documents/purchase';
import { AppError } from '@inkfold/core/errors';
import {
  findProduct,
  isSubscription,
  PRODUCTS,
  productSchema,
  type Product,
} from '@inkfold/core/plans/products';
import * as Iap from 'expo-iap';

import type {
  Billing,
  PurchaseRequest,
  StoreOutcome,
  StoreProduct,
  StoreTransaction,
} from '../Billing';

/** Any other error code of a purchase means `failed`. */
const STATUS_BY_ERROR_CODE = new Map<unknown, 'canceled' | 'pending' | 'alreadyOwned'>([
  [Iap.ErrorCode.UserCancelled, 'canceled'],
  [Iap.ErrorCode.DeferredPayment, 'pending'],
  [Iap.ErrorCode.Pending, 'pending'],
  [Iap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
]);

/** Connects before each request, because Google Play can drop the connection at any time. */
async function callStore<Value>(sendRequest: () => Promise<Value>): Promise<Value> {
  try {
    await Iap.initConnection();
    return await sendRequest();
  } catch (error) {
    throw new AppError('storeUnavailable', `The store request failed: ${String(error)}`);
  }
}

async function fetchStoreProducts(products: readonly Product[]) {
  const skus = products.map((product) => PRODUCTS[product].storeProductId);
  return (await Iap.fetchProducts({ skus, type: 'all' })) ?? [];
}

/** Of Google Play's offers, the base plan is the one with a single pricing phase. */
function findBasePlan(item: Iap.Product | Iap.ProductSubscription | undefined) {
  if (item?.platform !== 'android' || item.type !== 'subs') return undefined;
  return item.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function toStoreProducts(items: (Iap.Product | Iap.ProductSubscription)[]): StoreProduct[] {
  return items.flatMap((item) => {
    const product = findProduct(item.id);
    const { displayPrice, price = null } = findBasePlan(item) ?? item;
    // Google Play also returns an item, without a price, for a product that it does not sell.
    return product && displayPrice ? [{ product, displayPrice, price }] : [];
  });
}

function toTransactions(store: Store, purchases: Iap.Purchase[]): StoreTransaction[] {
  return purchases.flatMap((purchase) => {
    const product = findProduct(purchase.productId);
    if (!product || !purchase.purchaseToken) return [];
    const isConsumable = !isSubscription(product);
    return {
      id: purchase.id,
      receipt: { store, product, token: purchase.purchaseToken },
      finish: () => callStore(() => Iap.finishTransaction({ purchase, isConsumable })),
    };
  });
}

async function createPurchaseArguments({
  product,
  userId,
  replacedPurchase,
}: PurchaseRequest): Promise<Iap.MutationRequestPurchaseArgs> {
  const sku = PRODUCTS[product].storeProductId;
  const [item] = await fetchStoreProducts([product]);
  const apple = { sku, appAccountToken: userId };
  const google = { skus: [sku], obfuscatedAccountId: userId };
  if (!isSubscription(product)) return { type: 'in-app', request: { apple, google } };

  const offerToken = findBasePlan(item)?.offerTokenAndroid;
  // Apple replaces a subscription within its group; Google Play must be told which one ends.
  const replacement: Partial<Iap.RequestSubscriptionAndroidProps> | null = replacedPurchase && {
    purchaseToken: replacedPurchase.storeTransactionId,
    subscriptionProductReplacementParams: {
      oldProductId: PRODUCTS[replacedPurchase.product].storeProductId,
      replacementMode: 'with-time-proration',
    },
  };
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return {
    type: 'subs',
    request: { apple, google: { ...google, subscriptionOffers, ...replacement } },
  };
}

/**
 * The outcome arrives as an event. After a downgrade, though, Apple returns the current
 * transaction, whose event expo-iap drops as a duplicate, so a returned purchase counts too.
 */
async function buyProduct(store: Store, request: PurchaseRequest): Promise<StoreOutcome> {
  const purchaseArguments = await callStore(() => createPurchaseArguments(request));
  const subscriptions: { remove(): void }[] = [];
  const outcome = await new Promise<StoreOutcome>((resolve) => {
    function handlePurchases(purchases: Iap.Purchase[]) {
      const [transaction] = toTransactions(store, purchases);
      if (transaction) resolve({ status: 'purchased', transaction });
    }
    function handleError(error: { code?: unknown }) {
      resolve({ status: STATUS_BY_ERROR_CODE.get(error.code) ?? 'failed' });
    }
    subscriptions.push(
      Iap.purchaseErrorListener(handleError),
      Iap.purchaseUpdatedListener((purchase) => {
        if (findProduct(purchase.productId) === request.product) handlePurchases([purchase]);
      }),
    );
    Iap.requestPurchase(purchaseArguments).then(
      (result) => handlePurchases([result ?? []].flat()),
      handleError,
    );
  });
  subscriptions.forEach((subscription) => subscription.remove());
  return outcome;
}

/** The server acknowledges each purchase, so only a consumable or an open order stays unfinished after that. */
function isUnfinishedOnGooglePlay(purchase: Iap.Purchase, orderedProducts: Product[]): boolean {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  const product = findProduct(purchase.productId);
  const isOrdered = orderedProducts.some((orderedProduct) => orderedProduct === product);
  return !isAcknowledged || product === 'special' || isOrdered;
}

async function listUnfinishedPurchases(
  store: Store,
  orderedProducts: Product[],
): Promise<Iap.Purchase[]> {
  if (store === 'apple') return Iap.getPendingTransactionsIOS();
  const purchases = await Iap.getAvailablePurchases();
  return purchases.filter((purchase) => isUnfinishedOnGooglePlay(purchase, orderedProducts));
}

export function createBilling(store: Store): Billing {
  return {
    store,
    getProducts: () =>
      callStore(async () => toStoreProducts(await fetchStoreProducts(productSchema.options))),
    buyProduct: (request) => buyProduct(store, request),
    restorePurchases: () =>
      callStore(async () => {
        await Iap.restorePurchases();
        return toTransactions(store, await Iap.getAvailablePurchases());
      }),
    listUnfinishedTransactions: (orderedProducts = []) =>
      callStore(async () =>
        toTransactions(store, await listUnfinishedPurchases(store, orderedProducts)),
      ),
    subscribe(onTransaction) {
      const subscription = Iap.purchaseUpdatedListener(() => onTransaction());
      return () => subscription.remove();
    },
    openSubscriptionSettings: (product) =>
      callStore(() =>
        Iap.deepLinkToSubscriptions({
          skuAndroid: PRODUCTS[product].storeProductId,
          packageNameAndroid: APP_ID,
        }),
      ),
  };
}
