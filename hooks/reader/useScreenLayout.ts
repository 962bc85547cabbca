import type { LayoutOptions } from '@inkfold/core/typesetting/LayoutOptions';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useDeviceState } from '@/context/DeviceStoreContext';
import type { Paper } from '@/state/reader/Paper';
import type { PageLayout } from '@/state/reader/startLayout';

import type { ViewSize } from '../ui/useViewSize';
import { useLazyLayout } from './useLazyLayout';

/** Lays out `paper` in pages of `size`, with the user's text settings and the system font scale. */
export function useScreenLayout(
  { content, hasExpiredPhotos }: Paper,
  size: ViewSize | null,
): PageLayout | undefined {
  const { fontScale, scale: pixelRatio } = useWindowDimensions();
  const textScale = useDeviceState('textScale') * fontScale;
  const style = useDeviceState('isLargePrint') ? 'largePrint' : content.style;
  const options = useMemo<LayoutOptions | null>(
    () =>
      size && {
        geometry: { medium: 'screen', ...size, textScale, pixelRatio },
        style,
        hasExpiredPhotos,
      },
    [size, textScale, pixelRatio, style, hasExpiredPhotos],
  );
  return useLazyLayout(content, options);
}

/** Returns a function that yields `Page 2`, and `Page 2 of 14` once the layout is complete. */
export function usePageCounter(): (layout: PageLayout | undefined, pageIndex: number) => string {
  const { t } = useTranslation();
  return (layout, pageIndex) =>
    layout?.isComplete
      ? t('reader.pageOf', { number: pageIndex + 1, total: layout.pages.length })
      : t('reader.page', { number: pageIndex + 1 });
}
