import { compact } from 'es-toolkit';

import type { IssueContent } from '../../issue/IssueContent';
import type { LayoutContext } from '../LayoutContext';
import { createCrosswordPanel } from './crosswordPanels';
import { createSolutionPanel, createSudokuPanel } from './gridPanels';
import { pairPanels, stackPanels, type Panel } from './Panel';
import { createQuizPanel } from './quizPanels';

/** The first size that is tried, as a multiple of the body size. */
const MAX_SCALE = 1.15;
const SCALE_STEP = 0.05;
/** The width of the left column in each arrangement, as a share of the frame. */
const SUDOKU_BESIDE_SOLUTION_RATIO = 0.6;
const GRIDS_BESIDE_QUIZ_RATIO = 0.35;
/** The least height of a Sudoku that has the frame's width to itself, as a share of that width. */
const LONE_SUDOKU_RATIO = 0.75;

/** Makes a panel for a width. Null stands for a puzzle that the issue lacks. */
type PanelFactory = ((width: number) => Panel) | null;

/** A panel without a partner takes the whole width. */
function createBand(
  { frame, gutter }: LayoutContext,
  createLeft: PanelFactory,
  createRight: PanelFactory,
  leftRatio: number,
): Panel | undefined {
  if (!createLeft || !createRight) return (createLeft ?? createRight)?.(frame.width);
  const leftWidth = leftRatio * frame.width;
  const offset = leftWidth + gutter;
  return pairPanels(createLeft(leftWidth), createRight(frame.width - offset), offset);
}

/** Returns the arrangements of all puzzles at `context.bodySize`, from the tallest to the shortest. */
function listArrangements(context: LayoutContext, content: IssueContent): Panel[] {
  const { crossword, sudoku, quiz, previousCrossword } = content;
  const { moduleGap, bodySize, frame } = context;
  const crosswordPanel = crossword && createCrosswordPanel(context, crossword);
  const createSudoku: PanelFactory =
    sudoku && ((width) => createSudokuPanel(context, sudoku, width));
  const createSolution: PanelFactory =
    previousCrossword && ((width) => createSolutionPanel(context, previousCrossword, width));
  const createQuiz: PanelFactory = quiz && ((width) => createQuizPanel(context, quiz, width));
  const createGrids: PanelFactory =
    (createSudoku ?? createSolution) &&
    ((width) => stackPanels(compact([createSudoku?.(width), createSolution?.(width)]), bodySize));

  const gridsBand = createBand(context, createSudoku, createSolution, SUDOKU_BESIDE_SOLUTION_RATIO);
  const stackedBands = [
    gridsBand && !previousCrossword && !crossword
      ? { ...gridsBand, minHeight: Math.min(gridsBand.maxHeight, LONE_SUDOKU_RATIO * frame.width) }
      : gridsBand,
    createQuiz?.(frame.width),
  ];
  const pairedBands = quiz && [
    createBand(context, createGrids, createQuiz, GRIDS_BESIDE_QUIZ_RATIO),
  ];
  // A small grid across the page would have an empty space on both sides, so it stands beside the quiz.
  const isStackable = !quiz || (sudoku && (previousCrossword || !crossword));
  return compact([isStackable && stackedBands, pairedBands]).map((bands) =>
    stackPanels(compact([crosswordPanel, ...bands]), moduleGap),
  );
}

/**
 * Returns all puzzles as one panel of at most `height`, in the largest type that fits. Returns null
 * if that would be smaller than `minScale` times the body size.
 */
export function arrangePuzzles(
  context: LayoutContext,
  content: IssueContent,
  height: number,
  minScale: number,
): Panel | null {
  for (let scale = MAX_SCALE; scale >= minScale; scale -= SCALE_STEP) {
    const scaledContext = { ...context, bodySize: scale * context.bodySize };
    const panel = listArrangements(scaledContext, content).find(
      ({ minHeight }) => minHeight <= height,
    );
    if (panel) return panel;
  }
  return null;
}
