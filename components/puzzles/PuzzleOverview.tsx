import { getColumnCount, getCrosswordStatus } from '@inkfold/core/games/crosswordGame';
import { getQuizStatus } from '@inkfold/core/games/quizGame';
import { getSudokuStatus, isGivenCell, listDigits } from '@inkfold/core/games/sudokuGame';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { BLOCKED_CELL } from '@inkfold/core/puzzles/CrosswordGrid';
import { listPuzzleKinds, type PuzzleKind } from '@inkfold/core/puzzles/puzzleSchemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { PuzzleProgressStore } from '@/state/puzzles/PuzzleProgressCache';

import { GridThumbnail } from './GridThumbnail';
import { PuzzleCard, THUMBNAIL_SIZE } from './PuzzleCard';

interface PuzzleOverviewProps {
  content: IssueContent;
  progress: PuzzleProgressStore;
  onOpen(kind: PuzzleKind): void;
}

function getEntryFill(isFilled: boolean) {
  return isFilled ? 'accent' : 'pageCell';
}

export function PuzzleOverview({ content, progress, onOpen }: PuzzleOverviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const entries = useStore(progress);
  const { crossword, crosswordOmission, sudoku, quiz, previousCrossword } = content;
  const omissionText = t(`puzzles.crossword.omissions.${crosswordOmission ?? 'unknown'}`);
  if (listPuzzleKinds(content).length === 0) {
    return (
      <EmptyState
        icon="puzzle-outline"
        title={t('puzzles.noneTitle')}
        message={crosswordOmission ? omissionText : t('puzzles.noneMessage')}
      />
    );
  }
  const quizStatus = quiz && getQuizStatus(quiz, entries.quiz);
  return (
    <>
      <Column gap="sm">
        <AppText
          variant="display"
          color="onPage"
          role="heading"
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {content.title}
        </AppText>
        <View style={styles.dateline}>
          <AppText variant="overline" color="onPage" isCentered>
            {t('common.issueNumber', { number: content.number })} · {formatDate(content.date)}
          </AppText>
        </View>
      </Column>
      {!crossword && <Hint icon="information-outline" text={omissionText} />}
      {crossword && (
        <PuzzleCard
          kind="crossword"
          status={getCrosswordStatus(crossword, entries.crossword)}
          onOpen={onOpen}
        >
          <GridThumbnail
            size={THUMBNAIL_SIZE}
            columnCount={getColumnCount(crossword)}
            fills={[...crossword.grid.join('')].map((cell, index) =>
              cell === BLOCKED_CELL ? null : getEntryFill(Boolean(entries.crossword[index])),
            )}
          />
        </PuzzleCard>
      )}
      {sudoku && (
        <PuzzleCard kind="sudoku" status={getSudokuStatus(sudoku, entries.sudoku)} onOpen={onOpen}>
          <GridThumbnail
            size={THUMBNAIL_SIZE}
            columnCount={9}
            fills={listDigits(sudoku, entries.sudoku).map((digit, index) =>
              isGivenCell(sudoku, index) ? 'pageLine' : getEntryFill(digit !== 0),
            )}
          />
        </PuzzleCard>
      )}
      {quiz && quizStatus && (
        <PuzzleCard
          kind="quiz"
          status={quizStatus}
          solvedLabel={t('puzzles.quiz.score', {
            score: quizStatus.score,
            total: quiz.questions.length,
          })}
          onOpen={onOpen}
        >
          <Icon name="head-question-outline" size={64} color="pageRule" />
        </PuzzleCard>
      )}
      {previousCrossword && (
        <PuzzleCard kind="solution" onOpen={onOpen}>
          <GridThumbnail
            size={THUMBNAIL_SIZE}
            columnCount={getColumnCount(previousCrossword)}
            fills={[...previousCrossword.grid.join('')].map((cell) =>
              cell === BLOCKED_CELL ? null : 'successTint',
            )}
          />
        </PuzzleCard>
      )}
      <Hint icon="cellphone-check" text={t('puzzles.savedHint')} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dateline: {
    paddingVertical: SPACING.xs,
    borderTopWidth: 3,
    borderBottomWidth: 1,
    borderColor: colors.onPage,
  },
}));
