import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/data/useIsOnline';

import { Banner } from '../ui/Banner';

/** Says that changes need a connection. Renders nothing while online. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-off-outline" message={t('circleSettings.offline')} />;
}
