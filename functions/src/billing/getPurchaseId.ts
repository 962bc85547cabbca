import { createHash } from 'node:crypto';

import type { StorePurchaseKey } from '../services/ReceiptVerifier';

/** Google's purchase tokens are not valid ids, so the id holds a hash. */
export function getPurchaseId({ store, storeTransactionId, isSandbox }: StorePurchaseKey): string {
  const hash = createHash('sha256').update(storeTransactionId).digest('hex');
  return `${store}${isSandbox ? '-sandbox' : ''}-${hash}`;
}
