import type { PageParagraph, TapRegion, TapTarget } from '@inkfold/core/typesetting/Page';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '@/constants/layout';

import { getRectStyle } from './getRectStyle';
import { listReadingOrder } from './listReadingOrder';
import { PageCanvas, type PageCanvasProps } from './PageCanvas';

/** The alpha channel that turns the accent colour into a highlight. */
const HIGHLIGHT_ALPHA = '24';
/** Keeps the start of a swipe from flashing the highlight. */
const PRESS_DELAY_MS = 80;

interface PageViewProps extends PageCanvasProps {
  /** Without it, the page has no tap regions. */
  onPressTarget?(target: TapTarget): void;
  renderHeart?(postId: string): ReactNode;
  highlightedPassageId?: string;
}

function getHitSlop({ height }: TapRegion) {
  const verticalSlop = Math.max(0, (MIN_TARGET_SIZE - height) / 2);
  return { top: verticalSlop, bottom: verticalSlop };
}

/** A page with its tap regions, and with one accessible element for each paragraph. */
export const PageView = memo(function PageView({
  onPressTarget,
  renderHeart,
  highlightedPassageId,
  ...canvasProps
}: PageViewProps) {
  const { page, palette } = canvasProps;
  const regions = onPressTarget ? page.regions : [];
  const readingOrder = listReadingOrder({ paragraphs: page.paragraphs, regions });
  const highlightStyle = [styles.highlight, { backgroundColor: palette.accent + HIGHLIGHT_ALPHA }];

  function renderParagraph(paragraph: PageParagraph) {
    return (
      <View
        accessible
        role={paragraph.isHeading ? 'heading' : undefined}
        aria-label={paragraph.text}
        style={[styles.fill, paragraph.passageId === highlightedPassageId && highlightStyle]}
      />
    );
  }

  function renderRegion(region: TapRegion) {
    const { target } = region;
    if (target.kind === 'heart') {
      return <View style={[styles.fill, styles.heart]}>{renderHeart?.(target.postId)}</View>;
    }
    return (
      <Pressable
        role={target.kind === 'link' || target.kind === 'url' ? 'link' : 'button'}
        aria-label={region.label}
        testID={`region-${target.kind}`}
        hitSlop={getHitSlop(region)}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={() => onPressTarget?.(target)}
        style={({ pressed }) => [styles.fill, pressed && highlightStyle]}
      />
    );
  }

  // Screen readers sort sibling views by their top edge, which would read across the columns. So
  // each item has a transparent layer of its own, and the earlier in reading order start higher.
  function renderLayer(item: PageParagraph | TapRegion, index: number) {
    const offset = readingOrder.length - readingOrder.indexOf(item);
    return (
      <View key={index} collapsable={false} style={[styles.layer, { top: -offset }]}>
        <View style={getRectStyle({ ...item, y: item.y + offset })}>
          {'target' in item ? renderRegion(item) : renderParagraph(item)}
        </View>
      </View>
    );
  }

  return (
    <View
      collapsable={false}
      testID={`paper-page-${page.number}`}
      style={{ width: page.width, height: page.height }}
    >
      <PageCanvas {...canvasProps} />
      {[...page.paragraphs, ...regions].map(renderLayer)}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  highlight: { borderRadius: RADIUS.xs },
  heart: { alignItems: 'center', justifyContent: 'center' },
});
