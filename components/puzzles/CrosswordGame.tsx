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
import { LetterKeyboard } from './LetterKeyboard';
import { PuzzleLayout } from './PuzzleLayout';
import { SolvedPanel } from './SolvedPanel';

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

  return (
    <>
      <PuzzleLayout
        header={<AppBar title={t('puzzles.crossword.title')} color="onPage" trailing={tools} />}
        rowCount={crossword.grid.length}
        columnCount={getColumnCount(crossword)}
        renderGrid={(cellSize) => (
          <CrosswordBoard
            crossword={crossword}
            letters={game.letters}
            cellSize={cellSize}
            wrongCells={game.markedCells}
            getHighlight={getHighlight}
            onSelect={game.openCell}
          />
        )}
      >
        {game.isSolved ? (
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
            />
          </>
        )}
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
        <Hint icon="gesture-tap" text={t('puzzles.crossword.directionHint')} />
        {language === 'de' && <Hint icon="alphabetical" text={t('puzzles.crossword.umlautHint')} />}
      </Sheet>
    </>
  );
}
