import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import { countUnsentWork } from '@/state/session/countUnsentWork';

import { Banner } from '../ui/Banner';
import { PaperIllustration } from '../ui/PaperIllustration';
import { ExportOverview } from './ExportOverview';

const CONTENTS = [
  { key: 'texts', icon: 'fountain-pen-tip' },
  { key: 'photos', icon: 'image-outline' },
  { key: 'profile', icon: 'account-outline' },
] as const;

export function AccountExport() {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const { data: count = 0 } = useAsyncData(['unsentWorkCount', session.userId], () =>
    countUnsentWork(services, session),
  );
  return (
    <ExportOverview
      circleId={null}
      picture={<PaperIllustration icon="download-outline" />}
      heading={t('dataExport.account.heading')}
      message={t('dataExport.account.message')}
      contents={CONTENTS.map(({ key, icon }) => ({
        icon,
        title: t(`dataExport.account.${key}.title`),
        subtitle: t(`dataExport.account.${key}.hint`),
      }))}
      notice={
        count > 0 && <Banner tone="warning" message={t('dataExport.account.unsent', { count })} />
      }
    />
  );
}
