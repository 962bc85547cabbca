import type { Connectivity } from '@/services/Connectivity';

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(onChange) {
    const controller = new AbortController();
    addEventListener('online', () => onChange(), { signal: controller.signal });
    addEventListener('offline', () => onChange(), { signal: controller.signal });
    return () => controller.abort();
  },
};
