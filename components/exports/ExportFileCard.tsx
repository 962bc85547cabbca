import type { DataExport } from '@inkfold/core/documents/dataExport';
import { useTranslation } from 'react-i18next';

import type { useDataExport } from '@/hooks/exports/useDataExport';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { formatByteCount } from '@/locales/formatByteCount';

import { ActionRow } from '../ui/ActionRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

type ExportFileCardProps = Pick<ReturnType<typeof useDataExport>, 'request' | 'shareLink'> & {
  file: NonNullable<DataExport['file']>;
  expiresAt: number;
};

/** A finished export: its size and expiry, and what the user can do besides downloading it. */
export function ExportFileCard({ file, expiresAt, request, shareLink }: ExportFileCardProps) {
  const { t } = useTranslation();
  const { locale, formatInstantTime, formatInstantWeekday } = useFormatter();
  const getTimeValues = (instant: number) => ({
    weekday: formatInstantWeekday(instant),
    time: formatInstantTime(instant),
  });
  return (
    <RowGroup>
      <ListRow
        icon="folder-zip-outline"
        title={t('dataExport.file', { size: formatByteCount(file.byteCount, locale) })}
        subtitle={t('dataExport.availableUntil', getTimeValues(expiresAt))}
      />
      <ActionRow
        icon="laptop"
        title={t('dataExport.shareLink')}
        subtitle={t('dataExport.shareLinkHint')}
        performAction={shareLink}
      />
      <ActionRow
        icon="refresh"
        title={t('dataExport.prepareAgain')}
        subtitle={t('dataExport.preparedAt', getTimeValues(file.createdAt))}
        performAction={request.run}
      />
    </RowGroup>
  );
}
