import type { PuzzleKind } from '@inkfold/core/puzzles/puzzleSchemas';
import { hideItems } from '@inkfold/core/removal/hideItems';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CrosswordGame } from '@/components/puzzles/CrosswordGame';
import { CrosswordSolution } from '@/components/puzzles/CrosswordSolution';
import { PuzzleOverview } from '@/components/puzzles/PuzzleOverview';
import { QuizGame } from '@/components/puzzles/QuizGame';
import { SudokuGame } from '@/components/puzzles/SudokuGame';
import { AppBar } from '@/components/ui/AppBar';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/context/SessionContext';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import { useIssueContent } from '@/hooks/issues/useIssueContent';
import { useHiddenItems } from '@/hooks/participation/useHiddenItems';

/** Shows `puzzle`, or the overview if it is not given or the issue lacks it. */
export function PuzzlesScreen({
  route,
}: StaticScreenProps<{ circleId: string; issueId: string; puzzle?: PuzzleKind }>) {
  const { circleId, issueId, puzzle } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { puzzles } = useSession();
  const issue = useIssueContent(circleId, issueId);
  const hiddenItems = useHiddenItems(circleId);
  const content = useMemo(
    () => issue.data && hiddenItems && hideItems(issue.data, hiddenItems),
    [issue.data, hiddenItems],
  );
  const stored = useAsyncData(['puzzleProgress', issueId], () =>
    puzzles.loadStore(circleId, issueId),
  );
  const progress = stored.data;
  const header = <AppBar title={t('puzzles.title')} color="onPage" />;

  if (!content || !progress) {
    return (
      <Screen header={header} background="page">
        <LoadingState state={content ? stored : issue} />
      </Screen>
    );
  }

  const { crossword, sudoku, quiz, previousCrossword, language } = content;
  if (puzzle === 'crossword' && crossword) {
    return <CrosswordGame crossword={crossword} language={language} progress={progress} />;
  }
  if (puzzle === 'sudoku' && sudoku) return <SudokuGame sudoku={sudoku} progress={progress} />;
  if (puzzle === 'quiz' && quiz) return <QuizGame quiz={quiz} progress={progress} />;
  if (puzzle === 'solution' && previousCrossword) {
    return <CrosswordSolution crossword={previousCrossword} />;
  }
  return (
    <Screen header={header} background="page">
      <PuzzleOverview
        content={content}
        progress={progress}
        onOpen={(kind) =>
          navigation.dispatch(StackActions.push('Puzzles', { circleId, issueId, puzzle: kind }))
        }
      />
    </Screen>
  );
}
