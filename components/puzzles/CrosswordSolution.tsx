import { getColumnCount, getSolutionLetters, listClues } from '@inkfold/core/games/crosswordGame';
import type { Crossword } from '@inkfold/core/puzzles/puzzleSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useViewSize } from '@/hooks/ui/useViewSize';

import { CrosswordBoard } from './CrosswordBoard';

const MAX_CELL_SIZE = 44;

/** The previous issue's crossword, filled in, with each clue and its answer. */
export function CrosswordSolution({ crossword }: { crossword: Crossword }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useViewSize();
  const cellSize = Math.floor(((size?.width ?? 0) - 1) / getColumnCount(crossword));
  return (
    <Screen
      header={<AppBar title={t('puzzles.solution.title')} color="onPage" />}
      background="page"
    >
      <View style={styles.board} onLayout={handleLayout} aria-hidden>
        {cellSize > 0 && (
          <CrosswordBoard
            crossword={crossword}
            letters={getSolutionLetters(crossword)}
            cellSize={Math.min(cellSize, MAX_CELL_SIZE)}
            wrongCells={[]}
            getHighlight={() => 'plain'}
          />
        )}
      </View>
      {(['across', 'down'] as const).map((dir) => {
        const clues = listClues(crossword).filter((clue) => clue.dir === dir);
        if (clues.length === 0) return null;
        return (
          <Section key={dir} title={t(`puzzles.crossword.${dir}`)}>
            {clues.map(({ number, answer, text }) => (
              <View key={number} accessible>
                <AppText variant="strong" color="onPage">
                  {number} {answer}
                </AppText>
                <AppText color="muted">{text}</AppText>
              </View>
            ))}
          </Section>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { minHeight: 1, alignItems: 'center', pointerEvents: 'none' },
});
