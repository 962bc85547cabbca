import {
  EMPTY_SUDOKU_BOARD,
  enterDigit,
  eraseCell,
  getSudokuStatus,
  listDigits,
  SUDOKU_DIGITS,
  toggleNote,
  type SudokuBoard,
} from '@inkfold/core/games/sudokuGame';
import type { Sudoku } from '@inkfold/core/puzzles/puzzleSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppBar } from '@/components/ui/AppBar';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { playResultHaptic } from '@/hooks/puzzles/playResultHaptic';
import type { PuzzleProgressStore } from '@/state/puzzles/PuzzleProgressCache';

import { PuzzleKey } from './PuzzleKey';
import { PuzzleLayout } from './PuzzleLayout';
import { SolvedPanel } from './SolvedPanel';
import { SudokuGrid } from './SudokuGrid';

export function SudokuGame({
  sudoku,
  progress,
}: {
  sudoku: Sudoku;
  progress: PuzzleProgressStore;
}) {
  const { t } = useTranslation();
  const board = useStore(progress, (state) => state.sudoku);
  const digits = listDigits(sudoku, board);
  const [selectedIndex, setSelectedIndex] = useState(Math.max(0, digits.indexOf(0)));
  const [isNoteMode, setIsNoteMode] = useState(false);
  const [history, setHistory] = useState<{ board: SudokuBoard; cellIndex: number }[]>([]);
  const { isSolved } = getSudokuStatus(sudoku, board);

  function applyMove(nextBoard: SudokuBoard) {
    if (nextBoard === board) return;
    setHistory([...history, { board, cellIndex: selectedIndex }]);
    progress.setState({ sudoku: nextBoard });
    if (getSudokuStatus(sudoku, nextBoard).isSolved) playResultHaptic(true);
  }

  function undoMove() {
    const previous = history.at(-1);
    if (!previous) return;
    setHistory(history.slice(0, -1));
    setSelectedIndex(previous.cellIndex);
    progress.setState({ sudoku: previous.board });
  }

  function renderDigitKey(digit: number) {
    const getNextBoard = isNoteMode ? toggleNote : enterDigit;
    return (
      <PuzzleKey
        key={digit}
        label={String(digit)}
        isDimmed={digits.filter((other) => other === digit).length >= SUDOKU_DIGITS.length}
        onPress={() => applyMove(getNextBoard(sudoku, board, selectedIndex, digit))}
      />
    );
  }

  const undoButton = (
    <IconButton
      icon="undo"
      color="onPage"
      label={t('puzzles.sudoku.undo')}
      isDisabled={history.length === 0}
      onPress={undoMove}
    />
  );

  return (
    <PuzzleLayout
      header={<AppBar title={t('puzzles.sudoku.title')} color="onPage" />}
      rowCount={9}
      columnCount={9}
      renderGrid={(cellSize) => (
        <SudokuGrid
          sudoku={sudoku}
          board={board}
          cellSize={cellSize}
          selectedIndex={isSolved ? null : selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
    >
      {isSolved ? (
        <SolvedPanel
          title={t('puzzles.solved')}
          message={t('puzzles.sudoku.solvedMessage')}
          onRestart={() => applyMove(EMPTY_SUDOKU_BOARD)}
        />
      ) : (
        <Column gap="sm" style={styles.controls}>
          <Row style={styles.tools}>
            <Row gap="xs" isWrapping role="radiogroup" style={styles.modes}>
              <Chip
                icon="numeric"
                label={t('puzzles.sudoku.digits')}
                isSelected={!isNoteMode}
                onPress={() => setIsNoteMode(false)}
              />
              <Chip
                icon="pencil-outline"
                label={t('puzzles.sudoku.notes')}
                isSelected={isNoteMode}
                onPress={() => setIsNoteMode(true)}
              />
            </Row>
            {undoButton}
          </Row>
          <Row gap="sm">{SUDOKU_DIGITS.slice(0, 5).map(renderDigitKey)}</Row>
          <Row gap="sm">
            {SUDOKU_DIGITS.slice(5).map(renderDigitKey)}
            <PuzzleKey
              label={t('puzzles.sudoku.erase')}
              icon="backspace-outline"
              isDimmed
              onPress={() => applyMove(eraseCell(board, selectedIndex))}
            />
          </Row>
        </Column>
      )}
    </PuzzleLayout>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.xs },
  tools: { justifyContent: 'space-between' },
  modes: { flex: 1 },
});
