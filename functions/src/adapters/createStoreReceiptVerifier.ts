import type { Store } from '@inkfold/core/documents/purchase';

import type { ReceiptVerifier } from '../services/ReceiptVerifier';
import type { AppleSettings, AppleStoreClient } from './AppleStoreClient';
import type { GoogleSettings, GoogleStoreClient } from './GoogleStoreClient';

/** Deferred, because secrets are readable only at run time. */
export interface StoreSettings {
  getAppleSettings(): AppleSettings;
  getGoogleSettings(): GoogleSettings;
}

/** Loads each store's library on first use. */
export function createStoreReceiptVerifier(settings: StoreSettings): ReceiptVerifier {
  let appleClient: AppleStoreClient | undefined;
  let googleClient: GoogleStoreClient | undefined;

  async function loadAppleClient(): Promise<AppleStoreClient> {
    const { AppleStoreClient } = await import('./AppleStoreClient');
    return (appleClient ??= new AppleStoreClient(settings.getAppleSettings()));
  }

  async function loadGoogleClient(): Promise<GoogleStoreClient> {
    const { GoogleStoreClient } = await import('./GoogleStoreClient');
    return (googleClient ??= new GoogleStoreClient(settings.getGoogleSettings()));
  }

  function loadClient(store: Store): Promise<AppleStoreClient | GoogleStoreClient> {
    return store === 'apple' ? loadAppleClient() : loadGoogleClient();
  }

  return {
    verifyReceipt: async (receipt) => (await loadClient(receipt.store)).verifyReceipt(receipt),
    getPurchase: async (reference) => (await loadClient(reference.store)).getPurchase(reference),
    acknowledgePurchase: async (reference) =>
      (await loadGoogleClient()).acknowledgePurchase(reference),
    verifyAppleNotification: async (signedPayload) =>
      (await loadAppleClient()).verifyNotification(signedPayload),
  };
}
