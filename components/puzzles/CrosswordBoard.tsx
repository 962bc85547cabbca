import {
  getColumnCount,
  listClueCells,
  listClues,
  type CrosswordLetters,
} from '@inkfold/core/games/crosswordGame';
import type { Crossword, CrosswordClue } from '@inkfold/core/puzzles/puzzleSchemas';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { APP_FONTS } from '@/constants/fonts';
import { createThemedStyles, useColors } from '@/context/ThemeContext';

const CELL_COLORS = {
  plain: { fill: 'pageCell', text: 'onPage' },
  answer: { fill: 'pageHighlight', text: 'onPage' },
  cursor: { fill: 'accent', text: 'onAccent' },
  solved: { fill: 'successTint', text: 'success' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type CellHighlight = keyof typeof CELL_COLORS;

interface Cell {
  index: number;
  row: number;
  column: number;
  number?: number;
  /** The first clue through the cell, and the cell's position in its answer. */
  clue: CrosswordClue;
  offset: number;
}

function listCells(crossword: Crossword): Cell[] {
  const columnCount = getColumnCount(crossword);
  const cells = new Map<number, Cell>();
  for (const clue of listClues(crossword)) {
    listClueCells(crossword, clue).forEach((index, offset) => {
      const [row, column] = [Math.floor(index / columnCount), index % columnCount];
      const cell = cells.get(index) ?? { index, row, column, clue, offset };
      cells.set(index, offset === 0 ? { ...cell, number: clue.number } : cell);
    });
  }
  return [...cells.values()].sort((first, second) => first.index - second.index);
}

interface CrosswordCellProps {
  cell: Cell;
  size: number;
  letter: string;
  highlight: CellHighlight;
  isWrong: boolean;
  onSelect?(cellIndex: number): void;
}

const CrosswordCell = memo(function CrosswordCell(props: CrosswordCellProps) {
  const { cell, size, letter, highlight, isWrong, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { fill, text } = CELL_COLORS[highlight];
  const color = colors[isWrong && highlight !== 'cursor' ? 'danger' : text];
  const label = t('puzzles.crossword.cell', {
    clue: t(`puzzles.crossword.clueNames.${cell.clue.dir}`, { number: cell.clue.number }),
    position: cell.offset + 1,
    content: isWrong
      ? t('puzzles.crossword.wrongLetter', { letter })
      : letter || t('puzzles.empty'),
  });
  // One point larger than the pitch, so that adjacent cells share a border.
  const frame = {
    left: cell.column * size,
    top: cell.row * size,
    width: size + 1,
    height: size + 1,
  };
  return (
    <Touchable
      label={label}
      aria-selected={highlight === 'cursor'}
      onPress={() => onSelect?.(cell.index)}
      style={[styles.cell, frame, { backgroundColor: colors[fill] }]}
    >
      {isWrong && <View style={[styles.strike, { width: size, backgroundColor: color }]} />}
      <Text
        allowFontScaling={false}
        style={[styles.number, { color, fontSize: Math.max(7, size * 0.25) }]}
      >
        {cell.number}
      </Text>
      <Text
        allowFontScaling={false}
        style={[styles.letter, { color, fontSize: size * 0.56, marginTop: size * 0.12 }]}
      >
        {letter}
      </Text>
    </Touchable>
  );
});

interface CrosswordBoardProps {
  crossword: Crossword;
  letters: CrosswordLetters;
  cellSize: number;
  wrongCells: number[];
  getHighlight(cellIndex: number): CellHighlight;
  /** Keep it stable, so that a keystroke renders only the cells that it changes. */
  onSelect?(cellIndex: number): void;
}

export function CrosswordBoard({ crossword, letters, cellSize, ...props }: CrosswordBoardProps) {
  const cells = useMemo(() => listCells(crossword), [crossword]);
  const width = getColumnCount(crossword) * cellSize + 1;
  return (
    <View testID="paper-crossword" style={{ width, height: crossword.grid.length * cellSize + 1 }}>
      {cells.map((cell) => (
        <CrosswordCell
          key={cell.index}
          cell={cell}
          size={cellSize}
          letter={letters[cell.index] ?? ''}
          highlight={props.getHighlight(cell.index)}
          isWrong={props.wrongCells.includes(cell.index)}
          onSelect={props.onSelect}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.pageRule,
  },
  number: { position: 'absolute', top: 0, left: 1.5, fontWeight: '600' },
  letter: { fontFamily: APP_FONTS.label },
  strike: { position: 'absolute', height: 1.5, transform: [{ rotate: '-45deg' }] },
}));
