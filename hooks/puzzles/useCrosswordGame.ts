import {
  deleteLetter,
  findClue,
  getCrosswordStatus,
  listClues,
  revealLetter,
  selectCell,
  selectClue,
  selectUnfilledClue,
  typeLetter,
  type CrosswordCursor,
  type CrosswordLetters,
  type CrosswordMove,
} from '@inkfold/core/games/crosswordGame';
import type { Crossword, CrosswordClue } from '@inkfold/core/puzzles/puzzleSchemas';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PuzzleProgressStore } from '@/state/puzzles/PuzzleProgressCache';
import { showToast } from '@/state/ui/toastStore';

import { playResultHaptic } from './playResultHaptic';

function getInitialCursor(crossword: Crossword, letters: CrosswordLetters): CrosswordCursor {
  return (
    selectUnfilledClue(crossword, letters) ??
    selectUnfilledClue(crossword, {}) ?? { cellIndex: 0, dir: 'across' }
  );
}

export function useCrosswordGame(crossword: Crossword, progress: PuzzleProgressStore) {
  const { t } = useTranslation();
  const letters = useStore(progress, (state) => state.crossword);
  const [input, setInput] = useState<Omit<CrosswordMove, 'letters'>>(() => ({
    cursor: getInitialCursor(crossword, letters),
  }));
  const { cursor } = input;
  const currentMove = { ...input, letters };
  const [checkedLetters, setCheckedLetters] = useState<CrosswordLetters>({});
  const status = getCrosswordStatus(crossword, letters);
  const clue = findClue(crossword, cursor);
  // A removal has dropped the clue under the cursor.
  if (!clue && crossword.clues.length > 0)
    setInput({ cursor: getInitialCursor(crossword, letters) });

  function applyMove(move: CrosswordMove) {
    progress.setState({ crossword: move.letters });
    setInput({ cursor: move.cursor, undoStack: move.undoStack });
    const { isFilled, isSolved } = getCrosswordStatus(crossword, move.letters);
    if (isSolved) playResultHaptic(true);
    else if (isFilled && !status.isFilled) showToast(t('puzzles.crossword.almost'));
  }

  function enterLetter(letter: string) {
    applyMove(typeLetter(crossword, currentMove, letter));
  }

  function openClue(nextClue: CrosswordClue) {
    setInput({ cursor: selectClue(crossword, nextClue) });
  }

  return {
    letters,
    cursor,
    clue,
    isSolved: status.isSolved,
    /** The wrong cells that are unchanged since the last check. */
    markedCells: status.wrongCells.filter((index) => checkedLetters[index] === letters[index]),
    enterLetter,
    openClue,
    eraseLetter: () => applyMove(deleteLetter(crossword, currentMove)),
    revealLetter: () => applyMove(revealLetter(crossword, currentMove)),
    openCell: useCallback(
      (cellIndex: number) =>
        setInput((current) => ({ cursor: selectCell(crossword, current.cursor, cellIndex) })),
      [crossword],
    ),
    stepClue(step: 1 | -1) {
      const clues = listClues(crossword);
      const nextClue = clue && clues.at((clues.indexOf(clue) + step) % clues.length);
      if (nextClue) openClue(nextClue);
    },
    checkLetters() {
      const count = status.wrongCells.length;
      setCheckedLetters(letters);
      playResultHaptic(count === 0);
      showToast(
        count === 0
          ? t('puzzles.crossword.noMistakes')
          : t('puzzles.crossword.mistakes', { count }),
      );
    },
    restartGame() {
      setCheckedLetters({});
      applyMove({ letters: {}, cursor: getInitialCursor(crossword, {}) });
    },
  };
}
