import { openURL } from 'expo-linking';
import { requestReview, storeUrl } from 'expo-store-review';

import type { AppStore } from '../Services';

/** For an iOS build without `APP_STORE_ID`, which has no page of its own. */
const APP_STORE_HOME_URL = 'https://apps.apple.com';

export const appStore: AppStore = {
  async openListing() {
    await openURL(storeUrl() ?? APP_STORE_HOME_URL);
  },

  async requestReview() {
    // Both stores ration the in-app dialog, so a button that relies on it often does nothing.
    const url = storeUrl();
    await (url ? openURL(url) : requestReview());
  },
};
