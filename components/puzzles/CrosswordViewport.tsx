import type { CrosswordCursor } from '@inkfold/core/games/crosswordGame';
import { getScrollOffset } from '@inkfold/core/games/getScrollOffset';
import type { Crossword } from '@inkfold/core/puzzles/puzzleSchemas';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ViewSize } from '@/hooks/ui/useViewSize';

/** Keeps the outer cells' borders visible. */
const PADDING = 2;

interface CrosswordViewportProps {
  crossword: Crossword;
  cursor: CrosswordCursor;
  cellSize: number;
  size: ViewSize;
  /** The board. */
  children: ReactNode;
}

/** Centres a board that fits. A larger one can be dragged, and scrolls to the current answer. */
export function CrosswordViewport(props: CrosswordViewportProps) {
  const { crossword, cursor, cellSize } = props;
  const { width, height } = props.size;
  const isMotionReduced = useReducedMotion();
  const verticalScroller = useRef<ScrollView>(null);
  const horizontalScroller = useRef<ScrollView>(null);

  function scrollToAnswer(animated: boolean) {
    const viewport = { width: width - 2 * PADDING, height: height - 2 * PADDING };
    const { x, y } = getScrollOffset(crossword, cursor, cellSize, viewport);
    verticalScroller.current?.scrollTo({ y, animated });
    horizontalScroller.current?.scrollTo({ x, animated });
  }

  const followCursor = useEffectEvent(() => scrollToAnswer(!isMotionReduced));
  useEffect(() => followCursor(), [cursor, width, height]);

  return (
    <ScrollView
      ref={verticalScroller}
      testID="crossword-viewport"
      style={{ width, height }}
      contentContainerStyle={styles.verticalContent}
      bounces={false}
      onContentSizeChange={() => scrollToAnswer(false)}
    >
      <ScrollView
        ref={horizontalScroller}
        horizontal
        contentContainerStyle={styles.horizontalContent}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollToAnswer(false)}
      >
        {props.children}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  verticalContent: { flexGrow: 1 },
  horizontalContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: PADDING,
  },
});
