import { clamp } from 'es-toolkit/math/clamp';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

interface PagerProps {
  pageCount: number;
  index: number;
  width: number;
  height: number;
  isLocked?: boolean;
  /** The user has swiped to another page. */
  onIndexChange(index: number): void;
  renderPage(index: number): ReactNode;
}

function PagerContent({
  pageCount,
  index,
  width,
  height,
  isLocked,
  onIndexChange,
  renderPage,
}: PagerProps) {
  const scrollView = useRef<ScrollView>(null);
  const [initialOffset] = useState({ x: index * width, y: 0 });
  const scrolledIndex = useRef(0);
  /** A jump that the scroll view has not made yet. Until then its scroll events are stale. */
  const pendingIndex = useRef<number | null>(null);

  useLayoutEffect(() => {
    if (index === scrolledIndex.current && pendingIndex.current === null) return;
    pendingIndex.current = index === scrolledIndex.current ? null : index;
    scrollView.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  // A jump to a page that was added in the same render is clamped to the previous content size.
  function repeatPendingJump() {
    if (pendingIndex.current === null) return;
    scrollView.current?.scrollTo({ x: pendingIndex.current * width, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    const previousIndex = scrolledIndex.current;
    scrolledIndex.current = clamp(nearestIndex, 0, pageCount - 1);
    if (pendingIndex.current === scrolledIndex.current) pendingIndex.current = null;
    else if (pendingIndex.current === null && scrolledIndex.current !== previousIndex) {
      onIndexChange(scrolledIndex.current);
    }
  }

  const mountedIndexes = [index - 1, index, index + 1].filter(
    (pageIndex) => pageIndex >= 0 && pageIndex < pageCount,
  );
  return (
    <ScrollView
      ref={scrollView}
      testID="pager"
      horizontal
      pagingEnabled
      disableIntervalMomentum
      scrollEnabled={!isLocked}
      showsHorizontalScrollIndicator={false}
      contentOffset={initialOffset}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onScrollBeginDrag={() => {
        pendingIndex.current = null;
      }}
      onContentSizeChange={repeatPendingJump}
      style={{ width, height }}
    >
      <View style={{ width: Math.max(0, index - 1) * width }} />
      {mountedIndexes.map((pageIndex) => (
        <View
          key={pageIndex}
          aria-hidden={pageIndex !== index}
          style={{ width, height, overflow: 'hidden' }}
        >
          {renderPage(pageIndex)}
        </View>
      ))}
      <View style={{ width: Math.max(0, pageCount - index - 2) * width }} />
    </ScrollView>
  );
}

/** Pages that are swiped sideways. Only the current page and its two neighbours are mounted. */
export function Pager(props: PagerProps) {
  // A new width invalidates the scroll offset.
  return <PagerContent key={props.width} {...props} />;
}
