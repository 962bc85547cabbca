import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/data/useIsOnline';

import { Banner } from './Banner';

/** Renders nothing while online. */
export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-off-outline" message={t('common.offlineNote')} />;
}
