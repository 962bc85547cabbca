import type { PushData } from '@inkfold/core/pushData';

import type { NotificationPermission, Notifications } from '@/services/Notifications';

import { recordDeviceCall } from '../recordDeviceCall';

const PERMISSION_KEY = 'notificationPermission';
const tapListeners = new Set<(data: PushData) => void>();

// A control for end-to-end tests.
Object.assign(window, {
  tapNotification: (data: PushData) => tapListeners.forEach((listener) => listener(data)),
});

async function getPermission(): Promise<NotificationPermission> {
  return localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'requestable';
}

export const browserNotifications: Notifications = {
  getPermission,
  requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermission();
  },
  openSettings: async () => recordDeviceCall('openSettings'),
  setChannels: async () => {},
  setScheduled: async (scheduled) => recordDeviceCall('setScheduled', { scheduled }),
  watchToken(listener) {
    listener({ platform: 'ios', value: 'preview' });
    return () => {};
  },
  revokeToken: async () => recordDeviceCall('revokeToken'),
  watchTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  setPushHandler() {},
};
