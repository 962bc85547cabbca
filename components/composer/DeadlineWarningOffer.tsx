import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

import { Banner } from '../ui/Banner';

/** Asks for the notification permission, without which the phone cannot warn of an unsent post. */
export function DeadlineWarningOffer() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;
  const label = t(permission === 'blocked' ? 'composer.openSettings' : 'device.deadline.allow');
  return (
    <Banner
      icon="bell-outline"
      message={t('device.deadline.offer')}
      action={{ label, onPress: () => void requestPermission() }}
    />
  );
}
