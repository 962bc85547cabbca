import { randomUUID } from 'node:crypto';

import { verifyPurchaseContract } from '@inkfold/core/contracts/billing';
import { isSubscription } from '@inkfold/core/plans/products';
import { DAY_MS } from '@inkfold/core/time/durations';

import { createFakeReceipt } from '../../dev/fakes/fakeReceipt';
import { createTestBackend } from './createTestBackend';
import { createTestCircle } from './documents';

export const PERIOD_MS = 30 * DAY_MS;
export const SPECIAL_EDITION_FIELDS = {
  isSpecialEdition: true,
  style: 'celebration',
  memberLimit: 20,
};

/** Returns a backend with a free circle whose editor is `userId`. With `receiptVerifier`, it replaces the fake. */
export async function createBillingFixture(circleFields = {}, receiptVerifier = null) {
  const backend = await createTestBackend();
  if (receiptVerifier) backend.services.receiptVerifier = receiptVerifier;
  const { circleId, editorId } = await createTestCircle(backend, circleFields);
  return { backend, circleId, userId: editorId };
}

export function createTestReceipt({ backend, userId }, product, fields = {}) {
  return createFakeReceipt({
    transactionId: randomUUID(),
    product,
    accountId: userId,
    expiresAt: isSubscription(product) ? backend.now + PERIOD_MS : null,
    ...fields,
  });
}

export function verifyReceipt({ backend, userId, circleId }, receipt) {
  return backend.call(verifyPurchaseContract, userId, { receipt, circleId });
}

export async function buyProduct(fixture, product, fields = {}) {
  const receipt = createTestReceipt(fixture, product, fields);
  return { receipt, ...(await verifyReceipt(fixture, receipt)) };
}

export async function getData({ backend }, path) {
  return (await backend.services.firestore.doc(path).get()).data();
}

export async function getPlanTier(fixture) {
  return (await getData(fixture, `circles/${fixture.circleId}`)).planTier;
}

/** Advances the clock, and runs the billing schedule alone so that no issue is published. */
export async function recheckAfter({ backend }, durationMs) {
  backend.now += durationMs;
  await backend.functions.enqueueDuePurchases.run({});
  await backend.runTasks();
}
