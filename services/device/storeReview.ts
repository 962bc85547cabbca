import { openURL } from 'expo-linking';
import { requestReview, storeUrl } from 'expo-store-review';

import type { StoreReview } from '../StoreReview';

export const storeReview: StoreReview = {
  async requestReview() {
    // Both stores ration the in-app dialog, so a button that relies on it often does nothing.
    const url = storeUrl();
    await (url ? openURL(url) : requestReview());
  },
};
