import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { NotificationPermission } from '@/services/Notifications';
import { notificationPermissionStore } from '@/state/notifications/deviceRegistration';

export interface NotificationPermissionState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** Shows the system dialog, or opens the phone's settings if the permission is `blocked`. */
  requestPermission(): Promise<void>;
}

function reportFailure(error: unknown): void {
  console.warn('Accessing the notification permission failed', error);
}

/** Reads the permission without asking, and again when the user returns from the phone's settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const permission = useStore(notificationPermissionStore);

  useEffect(() => {
    function refreshPermission() {
      notifications.getPermission().then(notificationPermissionStore.setState, reportFailure);
    }
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [notifications]);

  return {
    permission,
    requestPermission: () =>
      permission === 'blocked'
        ? notifications.openSettings().catch(reportFailure)
        : notifications
            .requestPermission()
            .then(notificationPermissionStore.setState, reportFailure),
  };
}
