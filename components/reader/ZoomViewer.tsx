import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useViewSize, type ViewSize } from '@/hooks/ui/useViewSize';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Pager } from './Pager';
import { ReaderOverlay } from './ReaderOverlay';
import { ZoomableView } from './ZoomableView';

interface ZoomViewerProps<Item extends ViewSize> {
  items: Item[];
  initialIndex?: number;
  getTitle(index: number): string;
  /** `scale` fits the item's own size into the screen. */
  renderItem(item: Item, scale: number): ReactNode;
  /** Renders the buttons below the visible item. */
  renderActions?(item: Item): ReactNode;
  onClose(): void;
}

/** Full-screen items that are swiped sideways. Zooming in locks the paging. */
export function ZoomViewer<Item extends ViewSize>({
  items,
  initialIndex = 0,
  getTitle,
  renderItem,
  renderActions,
  onClose,
}: ZoomViewerProps<Item>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [frame, handleLayout] = useViewSize();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const visibleItem = items[index];

  function showItem(nextIndex: number) {
    setIsZoomed(false);
    setIndex(nextIndex);
  }

  function renderPage(pageIndex: number) {
    const item = items[pageIndex];
    if (!item || !frame) return null;
    const scale = Math.min(frame.width / item.width, frame.height / item.height);
    return (
      <ZoomableView
        frame={frame}
        contentSize={{ width: item.width * scale, height: item.height * scale }}
        isZoomed={isZoomed && pageIndex === index}
        onZoomChange={setIsZoomed}
      >
        {renderItem(item, scale)}
      </ZoomableView>
    );
  }

  return (
    <ReaderOverlay
      isDark
      title={getTitle(index)}
      onClose={onClose}
      trailing={
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          color="onHeader"
          label={t(isZoomed ? 'reader.zoomOut' : 'reader.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
    >
      <View style={styles.frame} onLayout={handleLayout}>
        {frame && (
          <Pager
            {...frame}
            pageCount={items.length}
            index={index}
            isLocked={isZoomed}
            onIndexChange={showItem}
            renderPage={renderPage}
          />
        )}
      </View>
      <Row gap="xs" style={[styles.footer, { marginBottom: insets.bottom }]}>
        {items.length > 1 && (
          <IconButton
            icon="chevron-left"
            color="onHeader"
            fill="headerControl"
            label={t('reader.previous')}
            isDisabled={index === 0}
            onPress={() => showItem(index - 1)}
          />
        )}
        <View style={styles.actions}>{visibleItem && renderActions?.(visibleItem)}</View>
        {items.length > 1 && (
          <IconButton
            icon="chevron-right"
            color="onHeader"
            fill="headerControl"
            label={t('reader.next')}
            isDisabled={index === items.length - 1}
            onPress={() => showItem(index + 1)}
          />
        )}
      </Row>
    </ReaderOverlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  footer: {
    minHeight: MIN_TARGET_SIZE + 2 * SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
  },
  actions: { flex: 1 },
});
