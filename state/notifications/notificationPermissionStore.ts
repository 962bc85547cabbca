import { createStore } from 'zustand/vanilla';

import type { NotificationPermission } from '@/services/Notifications';

/** Shared, so that a grant on any screen also registers the device. Null until it has been read. */
export const notificationPermissionStore = createStore<NotificationPermission | null>(() => null);
