import type { TapTarget } from '@inkfold/core/typesetting/Page';
import type { Palette } from '@inkfold/core/typesetting/paperStyles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { VisiblePage } from '@/hooks/reader/usePageNavigation';
import { usePageCounter } from '@/hooks/reader/useScreenLayout';
import type { ViewSize } from '@/hooks/ui/useViewSize';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import { PageView } from '../newspaper/PageView';
import { Pager } from './Pager';

interface ReaderPagesProps {
  visible: VisiblePage;
  size: ViewSize;
  palette: Palette;
  loadPhoto: PhotoLoader;
  highlightedPassageId: string | undefined;
  renderHeart?(postId: string): ReactNode;
  onPressTarget(target: TapTarget): void;
  onTurnPage(pageIndex: number): void;
}

/** The pages, turned by a swipe or by a tap on their margins. Screen readers use the margins as buttons. */
export function ReaderPages({ visible, size, onTurnPage, ...pageProps }: ReaderPagesProps) {
  const { t } = useTranslation();
  const getPageCounter = usePageCounter();
  const { layout, pageIndex } = visible;

  function turnPage(index: number) {
    onTurnPage(index);
    AccessibilityInfo.announceForAccessibility(getPageCounter(layout, index));
  }

  function renderMargin(side: 'previousPage' | 'nextPage', targetIndex: number) {
    if (!layout.pages[targetIndex]) return null;
    return (
      <Pressable
        role="button"
        aria-label={t(`reader.${side}`)}
        onPress={() => turnPage(targetIndex)}
        style={[styles.margin, styles[side]]}
      />
    );
  }

  function renderPage(index: number) {
    const page = layout.pages[index];
    if (!page) return null;
    return (
      <>
        <PageView {...pageProps} page={page} />
        {renderMargin('previousPage', index - 1)}
        {renderMargin('nextPage', index + 1)}
      </>
    );
  }

  return (
    <Pager
      {...size}
      pageCount={layout.pages.length}
      index={pageIndex}
      onIndexChange={turnPage}
      renderPage={renderPage}
    />
  );
}

const styles = StyleSheet.create({
  // Starting below the page's top edge puts them after it in a screen reader's order.
  margin: { position: 'absolute', top: SPACING.xs, bottom: 0, width: SPACING.lg },
  previousPage: { left: 0 },
  nextPage: { right: 0 },
});
