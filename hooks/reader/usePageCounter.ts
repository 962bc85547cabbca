import { useTranslation } from 'react-i18next';

import type { PageLayout } from '@/state/reader/startLayout';

/** Returns a function that yields `Page 2`, and `Page 2 of 14` once the layout is complete. */
export function usePageCounter(): (layout: PageLayout | undefined, pageIndex: number) => string {
  const { t } = useTranslation();
  return (layout, pageIndex) =>
    layout?.isComplete
      ? t('reader.pageOf', { number: pageIndex + 1, total: layout.pages.length })
      : t('reader.page', { number: pageIndex + 1 });
}
