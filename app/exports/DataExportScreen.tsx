import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { AccountExport } from '@/components/exports/AccountExport';
import { PaperExport } from '@/components/exports/PaperExport';

/** With a `circleId`, the download of that circle's whole paper. Without one, of the user's own data. */
export function DataExportScreen({ route }: StaticScreenProps<{ circleId?: string }>) {
  const { t } = useTranslation();
  const { circleId } = route.params;
  if (circleId === undefined) return <AccountExport />;
  return (
    <CircleGate circleId={circleId} title={t('dataExport.paper.shortTitle')} isForEditors>
      {({ circle }) => <PaperExport circle={circle} />}
    </CircleGate>
  );
}
