import type { IncomingShare, ShareSource } from '@/services/ShareSource';

import { encodeFile } from './browserPhotoPicker';

const listeners = new Set<() => void>();
let currentShare: IncomingShare | null = null;

// A control for end-to-end tests. The URI of each image is a data URL.
Object.assign(window, {
  sendShare(share: Partial<IncomingShare>) {
    currentShare = { text: '', images: [], unsupportedCount: 0, ...share };
    listeners.forEach((listener) => listener());
  },
});

export const browserShareSource: ShareSource = {
  readShare: () => currentShare,
  encodeImage: async ({ uri }) => encodeFile(await (await fetch(uri)).blob()),
  clearShare() {
    currentShare = null;
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
