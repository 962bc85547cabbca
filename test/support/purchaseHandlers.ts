import { PRODUCTS } from '@inkfold/core/plans/products';

/** Puts an active purchase of `anna` into the `MemoryDatabase`, with the plan that it gives its circle. */
export function putPurchase({ database }, fields = {}) {
  const purchase = {
    id: 'purchase',
    userId: 'anna',
    circleId: 'home',
    product: 'plusMonthly',
    store: 'google',
    storeTransactionId: 'token',
    isSandbox: false,
    status: 'active',
    expiresAt: Date.parse('2099-03-01T12:00:00Z'),
    willRenew: true,
    checkedAt: 0,
    nextCheckAt: null,
    createdAt: 0,
    ...fields,
  };
  const circlePath = `circles/${purchase.circleId}`;
  const circle = database.documents.get(circlePath);
  database.putDocument(`purchases/${purchase.id}`, purchase);
  if (circle && purchase.status === 'active') {
    database.putDocument(circlePath, { ...circle, planTier: PRODUCTS[purchase.product].tier });
  }
  return purchase;
}

/** Makes the test backend record each receipt as a purchase with `fields`, and returns the handler. */
export function acceptReceipts(services, fields = {}) {
  services.backend.handlers.verifyPurchase = jest.fn(({ receipt: { product }, circleId }) => ({
    purchase: putPurchase(services, { product, circleId, ...fields }),
    assignmentError: null,
  }));
  return services.backend.handlers.verifyPurchase;
}
