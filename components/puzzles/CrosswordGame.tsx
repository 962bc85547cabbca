import { getColumnCount, listClueCells } from '@inkfold/core/games/crosswordGame';
import type { Language } from '@inkfold/core/primitives';
import type { Crossword } from '@inkfold/core/puzzles/puzzleSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '@/components/ui/AppBar';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useCrosswordGame } from '@/hooks/puzzles/useCrosswordGame';
import type { PuzzleProgressStore } from '@/state/puzzles/PuzzleProgressCache';

import { ClueBar } from './ClueBar';
import { ClueList } from './ClueList';
import { CrosswordBoard, type CellHighlight } from './CrosswordBoard';
import { CrosswordViewport } from './CrosswordViewport';
import { LetterKeyboard } from './LetterKeyboard';
import { PuzzleKey } from './PuzzleKey';
import { PuzzleLayout } from './PuzzleLayout';
import { SolvedPanel } from './SolvedPanel';

/** A grid that fits the screen only with smaller cells scrolls to the current answer instead. */
const ZOOMED_CELL_SIZE = 36;

interface CrosswordGameProps {
  crossword: Crossword;
  /** The paper's language. */
  language: Language;
  progress: PuzzleProgressStore;
}

export function CrosswordGame({ crossword, language, progress }: CrosswordGameProps) {
  const { t } = useTranslation();
  const game = useCrosswordGame(crossword, progress);
  const [sheet, setSheet] = useState<'clues' | 'help' | null>(null);
  const [isZoomed, setIsZoomed] = useState(true);
  const closeSheet = () => setSheet(null);
  const answerCells = game.clue ? listClueCells(crossword, game.clue) : [];

  function getHighlight(cellIndex: number): CellHighlight {
    if (game.isSolved) return 'solved';
    if (cellIndex === game.cursor.cellIndex) return 'cursor';
    return answerCells.includes(cellIndex) ? 'answer' : 'plain';
  }

  function closeSheetAndRun(action: () => void) {
    closeSheet();
    action();
  }

  const tools = (
    <>
      <IconButton
        icon="format-list-numbered"
        color="onPage"
        label={t('puzzles.crossword.allClues')}
        onPress={() => setSheet('clues')}
      />
      {!game.isSolved && (
        <IconButton
          icon="lightbulb-on-outline"
          color="onPage"
          label={t('puzzles.crossword.help')}
          onPress={() => setSheet('help')}
        />
      )}
    </>
  );

  const zoomKey = (
    <PuzzleKey
      label={t(isZoomed ? 'puzzles.crossword.zoomOut' : 'puzzles.crossword.zoomIn')}
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      isDimmed
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );

  return (
    <>
      <PuzzleLayout
        header={<AppBar title={t('puzzles.crossword.title')} color="onPage" trailing={tools} />}
        rowCount={crossword.grid.length}
        columnCount={getColumnCount(crossword)}
        renderGrid={(fittedCellSize, area) => {
          const minCellSize = isZoomed && !game.isSolved ? ZOOMED_CELL_SIZE : 0;
          const cellSize = Math.max(fittedCellSize, minCellSize);
          return (
            <CrosswordViewport
              crossword={crossword}
              cursor={game.cursor}
              cellSize={cellSize}
              size={area}
            >
              <CrosswordBoard
                crossword={crossword}
                letters={game.letters}
                cellSize={cellSize}
                wrongCells={game.markedCells}
                getHighlight={getHighlight}
                onSelect={game.openCell}
              />
            </CrosswordViewport>
          );
        }}
      >
        {(fittedCellSize) =>
          game.isSolved ? (
            <SolvedPanel
              title={t('puzzles.solved')}
              message={t('puzzles.crossword.solvedMessage')}
              onRestart={game.restartGame}
            />
          ) : (
            <>
              {game.clue && <ClueBar clue={game.clue} onStep={game.stepClue} />}
              <LetterKeyboard
                language={language}
                onLetter={game.enterLetter}
                onDelete={game.eraseLetter}
                extraKey={fittedCellSize < ZOOMED_CELL_SIZE && zoomKey}
              />
            </>
          )
        }
      </PuzzleLayout>
      <Sheet
        isOpen={sheet === 'clues'}
        onClose={closeSheet}
        title={t('puzzles.crossword.allClues')}
      >
        <ClueList
          crossword={crossword}
          letters={game.letters}
          onSelect={(clue) => closeSheetAndRun(() => game.openClue(clue))}
        />
      </Sheet>
      <Sheet isOpen={sheet === 'help'} onClose={closeSheet} title={t('puzzles.crossword.help')}>
        <Column gap="xs">
          <ListRow
            icon="spellcheck"
            title={t('puzzles.crossword.check')}
            trailing={null}
            onPress={() => closeSheetAndRun(game.checkLetters)}
          />
          <ListRow
            icon="eye-outline"
            title={t('puzzles.crossword.reveal')}
            trailing={null}
            onPress={() => closeSheetAndRun(game.revealLetter)}
          />
        </Column>
        <Hint icon="newspaper" text={t('puzzles.crossword.description')} />
        <Hint icon="keyboard-outline" text={t('puzzles.crossword.typingHint')} />
        <Hint icon="gesture-tap" text={t('puzzles.crossword.directionHint')} />
        {language === 'de' && <Hint icon="alphabetical" text={t('puzzles.crossword.umlautHint')} />}
      </Sheet>
    </>
  );
}
