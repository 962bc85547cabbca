import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/state/ui/toastStore';

/** Returns a stable function that opens a link, or copies its address if no app can open it. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  return useCallback(
    async (url) => {
      try {
        await openURL(url);
      } catch {
        await setStringAsync(url.replace(/^(?:mailto|tel):/i, ''));
        showToast(t('reader.linkCopied'));
      }
    },
    [t],
  );
}
