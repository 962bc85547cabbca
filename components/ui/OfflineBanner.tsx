import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/data/useIsOnline';

import { Banner } from './Banner';

/** Renders nothing while online. With `blocksChanges`, it says that the screen's changes need a connection. */
export function OfflineBanner({ blocksChanges = false }: { blocksChanges?: boolean }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  const message = t(blocksChanges ? 'circleSettings.offline' : 'common.offlineNote');
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
}
