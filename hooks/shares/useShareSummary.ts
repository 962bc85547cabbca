import { useTranslation } from 'react-i18next';

import type { SharedContent } from '@/state/shares/ShareInbox';

/** Returns a function that yields, for example, `3 photos and a text`. */
export function useShareSummary(): (content: SharedContent) => string {
  const { t } = useTranslation();
  return ({ text, photoIds: { length: count } }) => {
    if (count === 0) return t('share.text');
    return t(text === '' ? 'share.photos' : 'share.photosAndText', { count });
  };
}
