import {
  getDataExportUrlContract,
  requestDataExportContract,
} from '@inkfold/core/contracts/dataExports';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { getDataExportSource } from '@/services/queries/exportSources';

import { useAction } from '../data/useAction';
import { useLiveData } from '../data/useLiveData';
import { useUnsentHiddenItems } from '../participation/useHiddenItems';
import { useOpenLink } from '../reader/useOpenLink';
import { useLanguage } from '../ui/useLanguage';
import { useNow } from '../ui/useNow';

/** Follows the export of a circle's paper, or with a null `circleId`, of the user's own data. */
export function useDataExport(circleId: string | null) {
  const { t } = useTranslation();
  const { backend, getDeviceLocale, textSharing } = useServices();
  const state = useLiveData(getDataExportSource(useSession().userId, circleId));
  const language = useLanguage();
  const listUnsentItems = useUnsentHiddenItems();
  const openLink = useOpenLink();
  const now = useNow();

  async function getUrl(): Promise<string> {
    return (await backend.call(getDataExportUrlContract, { circleId })).url;
  }

  // The file can have gigabytes. The browser saves it to Downloads, also while the app is closed.
  const download = useAction(async () => openLink(await getUrl()));
  const request = useAction(() => {
    download.clearError();
    return backend.call(requestDataExportContract, {
      circleId,
      language,
      paperSize: getDeviceLocale().paperSize,
      hiddenItems: listUnsentItems(),
    });
  });
  const shareLink = async () => textSharing.shareText(t('dataExport.linkSubject'), await getUrl());

  // The server deletes an expired export only at its next run.
  const isExpired = state.data && state.data.status !== 'building' && state.data.expiresAt <= now;
  return { state: isExpired ? { ...state, data: null } : state, request, download, shareLink };
}
