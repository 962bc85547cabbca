import { PuzzlesScreen } from './PuzzlesScreen';

export const puzzleScreens = { Puzzles: PuzzlesScreen };
