import { getAndroidChannelId } from '@inkfold/core/getAndroidChannelId';
import { pushKindSchema } from '@inkfold/core/pushData';
import { HOUR_MS } from '@inkfold/core/time/durations';
import type { TFunction } from 'i18next';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { NotificationChannel } from '@/services/Notifications';
import { registerDevice } from '@/state/notifications/deviceRegistration';

import { useIsOnline } from '../data/useIsOnline';
import { useNow } from '../ui/useNow';
import { useNotificationPermission } from './useNotificationPermission';

function listChannels(t: TFunction): NotificationChannel[] {
  return [...pushKindSchema.options, 'unsentWork' as const].flatMap((kind) => {
    const name = t(`device.notifications.channels.${kind}`);
    return [false, true].map((isSilent) => ({
      id: getAndroidChannelId(kind, isSilent),
      name: isSilent ? t('device.notifications.silentChannel', { name }) : name,
      isSilent,
    }));
  });
}

/** Names Android's channels in the app's language, and keeps the server's device token current. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const services = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const { permission } = useNotificationPermission();
  // Changes on return to the foreground and hourly, which retries a failed registration.
  const retryTime = useNow(HOUR_MS);
  const registeredValue = useRef<string>(null);

  useEffect(() => {
    services.notifications
      .setChannels(listChannels(t))
      .catch((error: unknown) => console.warn('Creating notification channels failed', error));
  }, [services, t]);

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) return;
    return services.notifications.watchToken((token) => {
      if (token.value === registeredValue.current) return;
      registerDevice(services, userId, token).then(
        () => (registeredValue.current = token.value),
        (error: unknown) => console.warn('Registering the device failed', error),
      );
    });
  }, [services, userId, permission, isOnline, retryTime]);
}
