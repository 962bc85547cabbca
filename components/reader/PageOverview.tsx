import type { Page } from '@inkfold/core/typesetting/Page';
import type { Palette } from '@inkfold/core/typesetting/paperStyles';
import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import { PageCanvas } from '../newspaper/PageCanvas';
import { ScaledPage } from '../newspaper/ScaledPage';
import { simplifyPage } from '../newspaper/simplifyPage';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';
import { ReaderOverlay } from './ReaderOverlay';

const BORDER_WIDTH = 3;
const TABLET_WIDTH = 600;

interface ThumbnailProps {
  page: Page;
  width: number;
  palette: Palette;
  loadPhoto: PhotoLoader;
}

interface PageOverviewProps extends Pick<ThumbnailProps, 'palette' | 'loadPhoto'> {
  pages: Page[];
  pageIndex: number;
  onSelect(pageIndex: number): void;
  onClose(): void;
}

const Thumbnail = memo(function Thumbnail({ page, width, ...canvasProps }: ThumbnailProps) {
  const scale = width / page.width;
  return (
    <ScaledPage page={page} scale={scale}>
      <PageCanvas {...canvasProps} page={simplifyPage(page, scale)} />
    </ScaledPage>
  );
});

/** All pages in miniature, below the list of sections. */
export function PageOverview({
  pages,
  pageIndex,
  onSelect,
  onClose,
  ...thumbnailProps
}: PageOverviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SPACING.md;
  const columnCount = listWidth < TABLET_WIDTH ? 3 : 4;
  const thumbnailWidth = listWidth / columnCount - SPACING.sm - 2 * BORDER_WIDTH;
  const sections = pages.flatMap(({ anchors }, index) =>
    anchors.filter(({ kind }) => kind === 'section').map((anchor) => ({ ...anchor, index })),
  );

  function renderPage({ item: page, index }: { item: Page; index: number }) {
    const isCurrent = index === pageIndex;
    const titles = page.anchors.map((anchor) => anchor.title);
    return (
      <Touchable
        label={[t('reader.page', { number: page.number }), ...titles].join(', ')}
        aria-selected={isCurrent}
        onPress={() => onSelect(index)}
        style={styles.cell}
      >
        <View style={[styles.border, isCurrent && styles.currentBorder]}>
          <View style={styles.shadow}>
            <Thumbnail {...thumbnailProps} page={page} width={thumbnailWidth} />
          </View>
        </View>
        <AppText variant="label" color={isCurrent ? 'text' : 'muted'}>
          {page.number}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReaderOverlay title={t('reader.toolbar.pages')} onClose={onClose}>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.sections}
        >
          {sections.map(({ id, title, index }) => (
            <Chip key={id} label={title} onPress={() => onSelect(index)} />
          ))}
        </ScrollView>
      </View>
      <FlashList
        data={pages}
        numColumns={columnCount}
        initialScrollIndex={pageIndex < 2 * columnCount ? undefined : pageIndex}
        keyExtractor={(page) => String(page.number)}
        renderItem={renderPage}
        contentContainerStyle={{
          paddingHorizontal: SPACING.md,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
      />
    </ReaderOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sections: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  cell: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md },
  border: { borderWidth: BORDER_WIDTH, borderColor: 'transparent', borderRadius: RADIUS.xs },
  currentBorder: { borderColor: colors.accent },
  shadow: { boxShadow: SHADOWS.paper, outlineWidth: 1, outlineColor: colors.border },
}));
