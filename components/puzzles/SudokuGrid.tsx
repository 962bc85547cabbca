import {
  hasConflict,
  isGivenCell,
  listDigits,
  type SudokuBoard,
} from '@inkfold/core/games/sudokuGame';
import type { Sudoku } from '@inkfold/core/puzzles/puzzleSchemas';
import { getPeerIndexes } from '@inkfold/core/puzzles/sudokuPeers';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { APP_FONTS } from '@/constants/fonts';
import { createThemedStyles, useColors } from '@/context/ThemeContext';

const BOX_INDEXES = [0, 1, 2];

interface SudokuCellProps {
  index: number;
  size: number;
  digit: number;
  notes: number[] | undefined;
  fill: ColorName;
  isGiven: boolean;
  isSelected: boolean;
  isInConflict: boolean;
  onSelect(cellIndex: number): void;
}

function getDigitColor({ isSelected, isInConflict, isGiven }: SudokuCellProps): ColorName {
  if (isSelected) return 'onAccent';
  if (isInConflict) return 'danger';
  return isGiven ? 'onPage' : 'pageEntry';
}

const SudokuCell = memo(function SudokuCell(props: SudokuCellProps) {
  const { index, size, digit, notes = [], isGiven, isInConflict } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const color = colors[getDigitColor(props)];
  const [row, column] = [Math.floor(index / 9), index % 9];
  const noteSize = (size - 2) / 3;
  const label = [
    t('puzzles.sudoku.cell', { row: row + 1, column: column + 1 }),
    digit || t('puzzles.empty'),
    isGiven && t('puzzles.sudoku.given'),
    isInConflict && t('puzzles.sudoku.conflict'),
    notes.length > 0 && `${t('puzzles.sudoku.notes')} ${notes.join(' ')}`,
  ].filter(Boolean);
  const frame = { left: column * size, top: row * size, width: size + 1, height: size + 1 };
  return (
    <Touchable
      label={label.join(', ')}
      aria-selected={props.isSelected}
      onPress={() => props.onSelect(index)}
      style={[styles.cell, frame, { backgroundColor: colors[props.fill] }]}
    >
      {digit !== 0 && (
        <Text
          allowFontScaling={false}
          style={[isGiven ? styles.given : styles.entry, { color, fontSize: size * 0.56 }]}
        >
          {digit}
        </Text>
      )}
      {isInConflict && <View style={[styles.conflictMark, { backgroundColor: color }]} />}
      {notes.map((note) => (
        <Text
          key={note}
          allowFontScaling={false}
          style={[
            styles.note,
            {
              color,
              left: ((note - 1) % 3) * noteSize,
              top: Math.floor((note - 1) / 3) * noteSize,
              width: noteSize,
              lineHeight: noteSize,
              fontSize: noteSize * 0.9,
            },
          ]}
        >
          {note}
        </Text>
      ))}
    </Touchable>
  );
});

interface SudokuGridProps {
  sudoku: Sudoku;
  board: SudokuBoard;
  cellSize: number;
  /** Null once the puzzle is solved. */
  selectedIndex: number | null;
  onSelect(cellIndex: number): void;
}

export function SudokuGrid({ sudoku, board, cellSize, selectedIndex, onSelect }: SudokuGridProps) {
  const styles = useStyles();
  const digits = listDigits(sudoku, board);
  const boxSize = 3 * cellSize;

  function getFill(index: number): ColorName {
    if (selectedIndex === null) return isGivenCell(sudoku, index) ? 'pageCell' : 'successTint';
    if (index === selectedIndex) return 'accent';
    if (hasConflict(digits, index)) return 'dangerTint';
    if (digits[index] !== 0 && digits[index] === digits[selectedIndex]) return 'pageHighlight';
    return getPeerIndexes(selectedIndex).includes(index) ? 'pageTint' : 'pageCell';
  }

  return (
    <View testID="paper-sudoku" style={{ width: 9 * cellSize + 1, height: 9 * cellSize + 1 }}>
      {digits.map((digit, index) => (
        <SudokuCell
          key={index}
          index={index}
          size={cellSize}
          digit={digit}
          notes={board.notes[index]}
          fill={getFill(index)}
          isGiven={isGivenCell(sudoku, index)}
          isSelected={index === selectedIndex}
          isInConflict={hasConflict(digits, index)}
          onSelect={onSelect}
        />
      ))}
      {BOX_INDEXES.flatMap((row) =>
        BOX_INDEXES.map((column) => (
          <View
            key={`${row},${column}`}
            style={[
              styles.box,
              {
                left: column * boxSize,
                top: row * boxSize,
                width: boxSize + 2,
                height: boxSize + 2,
              },
            ]}
          />
        )),
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.pageLine,
  },
  box: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.pageRule,
    pointerEvents: 'none',
  },
  given: { fontFamily: APP_FONTS.label },
  entry: { fontWeight: '500' },
  note: { position: 'absolute', textAlign: 'center', fontWeight: '500' },
  conflictMark: { position: 'absolute', right: 3, bottom: 3, width: 6, height: 6, borderRadius: 3 },
}));
