import {
  formatClue,
  isClueFilled,
  listClueCells,
  listClues,
  type CrosswordLetters,
} from '@inkfold/core/games/crosswordGame';
import type { Crossword, CrosswordClue } from '@inkfold/core/puzzles/puzzleSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';

interface ClueListProps {
  crossword: Crossword;
  letters: CrosswordLetters;
  onSelect(clue: CrosswordClue): void;
}

function ClueRow({ crossword, letters, clue, onSelect }: ClueListProps & { clue: CrosswordClue }) {
  const { t } = useTranslation();
  const entries = listClueCells(crossword, clue).map((cellIndex) => letters[cellIndex]);
  const label = [
    t(`puzzles.crossword.clueNames.${clue.dir}`, { number: clue.number }),
    clue.text,
    t('puzzles.crossword.letterCount', { count: entries.length }),
    ...(entries.some(Boolean) ? entries.map((letter) => letter || t('puzzles.empty')) : []),
  ].join(', ');
  return (
    <Touchable label={label} onPress={() => onSelect(clue)} style={styles.row}>
      <AppText variant="strong" style={styles.number}>
        {clue.number}
      </AppText>
      <Column gap="xs" style={styles.texts}>
        <AppText color={isClueFilled(crossword, letters, clue) ? 'muted' : 'text'}>
          {formatClue(clue)}
        </AppText>
        <AppText variant="label" color="primary">
          {entries.map((letter) => letter || '_').join(' ')}
        </AppText>
      </Column>
    </Touchable>
  );
}

/** Every clue, with the letters entered so far. */
export function ClueList(props: ClueListProps) {
  const { t } = useTranslation();
  return (['across', 'down'] as const).map((dir) => {
    const clues = listClues(props.crossword).filter((clue) => clue.dir === dir);
    if (clues.length === 0) return null;
    return (
      <Section key={dir} title={t(`puzzles.crossword.${dir}`)}>
        {clues.map((clue) => (
          <ClueRow key={clue.number} {...props} clue={clue} />
        ))}
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', gap: SPACING.sm },
  number: { minWidth: SPACING.xxl, flexShrink: 0 },
  texts: { flex: 1 },
});
