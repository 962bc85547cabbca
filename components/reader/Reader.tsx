import type { Story } from '@inkfold/core/issue/IssueContent';
import type { ItemReference } from '@inkfold/core/participation/findPrintedItem';
import type { Photo } from '@inkfold/core/primitives';
import type { PuzzleKind } from '@inkfold/core/puzzles/puzzleSchemas';
import { getTargetItem } from '@inkfold/core/typesetting/findPage';
import type { TapTarget } from '@inkfold/core/typesetting/Page';
import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColorScheme } from '@/context/ThemeContext';
import type { Delivery } from '@/hooks/issues/usePdfDelivery';
import { useClippingShare } from '@/hooks/reader/useClippingShare';
import { useOpenLink } from '@/hooks/reader/useOpenLink';
import { usePageNavigation, type PositionStore } from '@/hooks/reader/usePageNavigation';
import { useReadAloud } from '@/hooks/reader/useReadAloud';
import { usePageCounter, useScreenLayout } from '@/hooks/reader/useScreenLayout';
import { useViewSize } from '@/hooks/ui/useViewSize';
import type { PageCapture } from '@/state/reader/PageCapture';
import type { Paper } from '@/state/reader/Paper';

import { AppBar } from '../ui/AppBar';
import { IconButton } from '../ui/IconButton';
import { ExportSheet } from './ExportSheet';
import { getTappedPhotos } from './getTappedPhotos';
import { OffscreenPageRenderer } from './OffscreenPageRenderer';
import { PageOverview } from './PageOverview';
import { PageSkeleton } from './PageSkeleton';
import { PhotoViewer } from './PhotoViewer';
import { PrintPagesViewer } from './PrintPagesViewer';
import { ReadAloudControls } from './ReadAloudControls';
import { ReaderMenuSheet, type MenuItem } from './ReaderMenuSheet';
import { ReaderPages } from './ReaderPages';
import { ReaderToolbar } from './ReaderToolbar';
import { TextSizeSheet } from './TextSizeSheet';
import { ToolbarButton } from './ToolbarButton';

type Overlay = { kind: 'overview' | 'printPages' } | { kind: 'photo'; photo: Photo };

/** Keep the callbacks stable: a new one renders the three mounted pages again. */
interface ReaderProps {
  paper: Paper;
  positionStore?: PositionStore;
  /** A `ReaderNotice`. */
  notice?: ReactNode;
  menuItems?: MenuItem[];
  onPressItem(item: ItemReference): void;
  onPressPuzzle(puzzle: PuzzleKind): void;
  renderHeart?(postId: string, color: string): ReactNode;
  /** Renders the sheet of the pressed item. */
  renderItemActions?(shareClipping: (story: Story) => void): ReactNode;
}

/** The whole reading screen. It needs no session. */
export function Reader({
  paper,
  positionStore,
  notice,
  menuItems = [],
  onPressItem,
  onPressPuzzle,
  renderHeart,
  renderItemActions,
}: ReaderProps) {
  const { content, loadPhoto } = paper;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const colorScheme = useColorScheme();
  const getPageCounter = usePageCounter();
  const openLink = useOpenLink();
  const [sheet, setSheet] = useState<'textSize' | 'export' | 'menu' | null>(null);
  const [delivery, setDelivery] = useState<Delivery>('share');
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const stage = useRef<PageCapture>(null);
  const shareClipping = useClippingShare(paper, stage);

  const [size, handleLayout] = useViewSize();
  const { visible, showPage, showAnchor, showText } = usePageNavigation(
    useScreenLayout(paper, size),
    positionStore,
  );
  const { player, status, passageId } = useReadAloud(content, visible?.layout.pages, showText);
  const styleId = visible?.layout.options.style ?? content.style;
  const palette = useMemo(
    () => getPalette(styleId, colorScheme, content.accentColor),
    [styleId, colorScheme, content.accentColor],
  );

  const handlePressTarget = useCallback(
    (target: TapTarget) => {
      switch (target.kind) {
        case 'link':
          player.stop();
          return showAnchor(target.anchorId);
        case 'url':
          return void openLink(target.url);
        case 'photo':
          return setOverlay(target);
        case 'puzzle':
          return onPressPuzzle(target.puzzle);
        default: {
          const item = getTargetItem(target);
          if (item) onPressItem(item);
        }
      }
    },
    [player, showAnchor, openLink, onPressItem, onPressPuzzle],
  );
  const renderAccentHeart = useCallback(
    (postId: string) => renderHeart?.(postId, palette.accent),
    [renderHeart, palette],
  );

  const closeSheet = () => setSheet(null);
  const closeOverlay = () => setOverlay(null);

  function turnPage(pageIndex: number) {
    closeOverlay();
    showPage(pageIndex);
    player.seekTo(pageIndex);
  }

  function openExport(nextDelivery: Delivery) {
    setDelivery(nextDelivery);
    setSheet('export');
  }

  function showPrintPages() {
    closeSheet();
    setOverlay({ kind: 'printPages' });
  }

  return (
    <View style={styles.fill}>
      <OffscreenPageRenderer ref={stage} loadPhoto={loadPhoto} />
      <View
        aria-hidden={overlay !== null}
        style={[styles.fill, { backgroundColor: palette.background }]}
      >
        <AppBar
          title={visible ? getPageCounter(visible.layout, visible.pageIndex) : ''}
          color="onPage"
          trailing={
            <IconButton
              icon="dots-horizontal"
              color="onPage"
              label={t('reader.menu')}
              onPress={() => setSheet('menu')}
            />
          }
        />
        {notice}
        <View
          testID="page-area"
          style={[styles.fill, { marginLeft: insets.left, marginRight: insets.right }]}
          onLayout={handleLayout}
        >
          {visible && size ? (
            <ReaderPages
              visible={visible}
              size={size}
              palette={palette}
              loadPhoto={loadPhoto}
              highlightedPassageId={passageId}
              renderHeart={renderAccentHeart}
              onPressTarget={handlePressTarget}
              onTurnPage={turnPage}
            />
          ) : (
            <PageSkeleton />
          )}
        </View>
        <ReaderToolbar ruleColor={palette.rule}>
          {status === 'idle' ? (
            <>
              <ToolbarButton
                icon="view-grid-outline"
                label={t('reader.toolbar.pages')}
                onPress={() => visible && setOverlay({ kind: 'overview' })}
              />
              <ToolbarButton
                icon="headphones"
                label={t('reader.toolbar.listen')}
                onPress={() => player.playFrom(visible?.pageIndex ?? 0)}
              />
              <ToolbarButton
                icon="format-size"
                label={t('reader.toolbar.textSize')}
                onPress={() => setSheet('textSize')}
              />
              <ToolbarButton
                icon="printer-outline"
                label={t('reader.toolbar.print')}
                onPress={() => openExport('print')}
              />
              <ToolbarButton
                icon="export-variant"
                label={t('reader.toolbar.pdf')}
                onPress={() => openExport('share')}
              />
            </>
          ) : (
            <ReadAloudControls player={player} isPlaying={status === 'playing'} />
          )}
        </ReaderToolbar>
      </View>
      {overlay?.kind === 'overview' && visible && (
        <PageOverview
          pages={visible.layout.pages}
          pageIndex={visible.pageIndex}
          palette={palette}
          loadPhoto={loadPhoto}
          onSelect={turnPage}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'photo' && (
        <PhotoViewer
          {...getTappedPhotos(content, overlay.photo)}
          paper={paper}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'printPages' && <PrintPagesViewer paper={paper} onClose={closeOverlay} />}
      <TextSizeSheet
        isOpen={sheet === 'textSize'}
        paperStyle={content.style}
        pageSize={size}
        onClose={closeSheet}
      />
      <ExportSheet
        isOpen={sheet === 'export'}
        delivery={delivery}
        paper={paper}
        stage={stage}
        onShowPrintPages={showPrintPages}
        onClose={closeSheet}
      />
      <ReaderMenuSheet
        isOpen={sheet === 'menu'}
        items={[
          { icon: 'file-eye-outline', title: t('reader.printPages'), onPress: showPrintPages },
          ...menuItems,
        ]}
        onClose={closeSheet}
      />
      {renderItemActions?.(shareClipping)}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
