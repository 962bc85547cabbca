import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import type { ViewSize } from '@/hooks/ui/useViewSize';

const MAX_CELL_SIZE = 64;

interface PuzzleLayoutProps {
  header: ReactNode;
  rowCount: number;
  columnCount: number;
  /** `cellSize` is the largest at which the whole grid fits `area`. */
  renderGrid(cellSize: number, area: ViewSize): ReactNode;
  /** The controls below the grid. */
  children: ReactNode | ((cellSize: number) => ReactNode);
}

/** Gives a grid all the space that the controls leave, so that nothing scrolls during play. */
export function PuzzleLayout(props: PuzzleLayoutProps) {
  const insets = useSafeAreaInsets();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const cellSize = Math.floor(
    Math.min(
      MAX_CELL_SIZE,
      (area.width - SPACING.sm) / props.columnCount,
      (area.height - SPACING.sm) / props.rowCount,
    ),
  );
  return (
    <Screen header={props.header} background="page" isScrollDisabled>
      <Column
        gap="sm"
        style={[
          styles.content,
          {
            paddingLeft: SPACING.xs + insets.left,
            paddingRight: SPACING.xs + insets.right,
            paddingBottom: SPACING.sm + insets.bottom,
          },
        ]}
      >
        <View
          testID="puzzle-grid-area"
          style={styles.gridArea}
          onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        >
          <View style={styles.grid}>{cellSize > 0 && props.renderGrid(cellSize, area)}</View>
        </View>
        {typeof props.children === 'function' ? props.children(cellSize) : props.children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  gridArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of flow, so that the grid's size cannot change the measured area.
  grid: { position: 'absolute' },
});
