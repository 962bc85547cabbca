import {
  deleteLetter,
  findClue,
  getCrosswordStatus,
  getSolutionLetter,
  listClues,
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
  const [cursor, setCursor] = useState(() => getInitialCursor(crossword, letters));
  const [checkedLetters, setCheckedLetters] = useState<CrosswordLetters>({});
  const status = getCrosswordStatus(crossword, letters);
  const clue = findClue(crossword, cursor);
  // A removal has dropped the clue under the cursor.
  if (!clue && crossword.clues.length > 0) setCursor(getInitialCursor(crossword, letters));

  function applyMove(move: CrosswordMove) {
    progress.setState({ crossword: move.letters });
    setCursor(move.cursor);
    const { isFilled, isSolved } = getCrosswordStatus(crossword, move.letters);
    if (isSolved) playResultHaptic(true);
    else if (isFilled && !status.isFilled) showToast(t('puzzles.crossword.almost'));
  }

  function enterLetter(letter: string) {
    applyMove(typeLetter(crossword, { letters, cursor }, letter));
  }

  function openClue(nextClue: CrosswordClue) {
    setCursor(selectClue(crossword, letters, nextClue));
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
    eraseLetter: () => applyMove(deleteLetter(crossword, { letters, cursor })),
    revealLetter: () => enterLetter(getSolutionLetter(crossword, cursor.cellIndex)),
    openCell: useCallback(
      (cellIndex: number) => setCursor((current) => selectCell(crossword, current, cellIndex)),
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
