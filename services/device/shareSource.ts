import { uniq } from 'es-toolkit/array/uniq';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { AppState } from 'react-native';

import type { ShareSource } from '../ShareSource';
import { encodeImage } from './encodeImage';

/** Android also reports a text file as `text`, with its URI as the value. */
function isText({ shareType, value }: SharePayload): boolean {
  return (shareType === 'text' || shareType === 'url') && !value.startsWith('content://');
}

// `getResolvedSharedPayloadsAsync` and `useIncomingShare` request each shared URL, so they must stay unused.
export const shareSource: ShareSource = {
  readShare() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    const texts = payloads.filter(isText).map(({ value }) => value.trim());
    const images = payloads.filter(({ shareType }) => shareType === 'image');
    return {
      text: uniq(texts).join('\n\n'),
      images: images.map(({ value, mimeType }) => ({ uri: value, mimeType })),
      unsupportedCount: payloads.length - texts.length - images.length,
    };
  },
  encodeImage,
  clearShare: clearSharedPayloads,

  subscribe(listener) {
    // A share opens the app with a link, which is lost if iOS refuses it or Android is still starting.
    const subscriptions = [
      Linking.addEventListener('url', listener),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
