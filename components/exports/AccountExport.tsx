import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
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
  const count = countUnsentWork(useSession());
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
