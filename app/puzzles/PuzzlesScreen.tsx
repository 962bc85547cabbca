import type { StaticScreenProps } from '@react-navigation/native';

export function PuzzlesScreen(
  _props: StaticScreenProps<{
    circleId: string;
    issueId: string;
    puzzle?: 'crossword' | 'sudoku' | 'quiz';
  }>,
) {
  return null;
}
