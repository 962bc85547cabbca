import type { DataExport } from '@inkfold/core/documents/dataExport';
import { useTranslation } from 'react-i18next';

import type { useDataExport } from '@/hooks/exports/useDataExport';

import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LabelledProgress } from '../ui/LabelledProgress';

type ExportActionsProps = Pick<ReturnType<typeof useDataExport>, 'request' | 'download'> & {
  dataExport: DataExport | null;
};

/** The export screen's footer: start the build, follow it, then download. */
export function ExportActions({ dataExport, request, download }: ExportActionsProps) {
  const { t } = useTranslation();
  const status = dataExport?.status;

  if (dataExport?.status === 'building') {
    return (
      <LabelledProgress
        progress={dataExport.progress}
        label={t('dataExport.building')}
        hint={t('dataExport.buildingHint')}
      />
    );
  }

  if (status === 'ready') {
    return (
      <>
        <ErrorBanner error={download.error ?? request.error} />
        <Button
          label={t('dataExport.download')}
          icon="download-outline"
          variant="accent"
          isLoading={download.isPending}
          onPress={download.run}
        />
      </>
    );
  }

  return (
    <>
      {status === 'failed' && !request.error && (
        <Banner tone="danger" icon="alert-circle-outline" message={t('dataExport.failed')} />
      )}
      {status === 'outdated' && !request.error && (
        <Banner tone="warning" message={t('dataExport.outdated')} />
      )}
      <ErrorBanner error={request.error} />
      <Button
        label={t(status ? 'dataExport.prepareAgain' : 'dataExport.prepare')}
        icon="folder-zip-outline"
        isLoading={request.isPending}
        onPress={request.run}
      />
    </>
  );
}
