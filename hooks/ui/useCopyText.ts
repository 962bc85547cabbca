import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/state/ui/toastStore';

/** Returns a function that copies the user's text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text) => {
    await setStringAsync(text);
    showToast(t('newsroom.copied'));
  };
}
