import { compact } from 'es-toolkit/array/compact';
import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

import type { IssueContent } from '../../issue/IssueContent';
import type { LayoutContext } from '../LayoutContext';
import { HAIRLINE } from '../PageBuilder';
import { createCrosswordPanel } from './crosswordPanels';
import { createSolutionPanel, createSudokuPanel } from './gridPanels';
import { createRowsPanel, pairPanels, stackPanels, type Panel } from './Panel';
import { createQuizPanel } from './quizPanels';

/** The first size that is tried, as a multiple of the body size. */
const MAX_SCALE = 1.15;
const SCALE_STEP = 0.05;
/** Down to this size, an arrangement with larger grids is preferred to larger type. */
const MIN_TALL_SCALE = 1.01;
/** The width of the left column in each arrangement, as a share of the frame. */
const FIRST_GRID_RATIO = 0.6;
const GRIDS_BESIDE_QUIZ_RATIO = 0.35;
/** The least height of a Sudoku that has the frame's width to itself, as a share of that width. */
const LONE_SUDOKU_RATIO = 0.75;

const LINE_SPACING_EM = 2.2;
const MIN_LINE_COUNT = 3;

type PanelFactory = (width: number) => Panel;
type LazyPanel = () => Panel;

/** Returns `panel` with lines for working out in the height that it leaves free. */
function addRuledSpace({ bodySize }: LayoutContext, panel: Panel, width: number): Panel {
  const spacing = LINE_SPACING_EM * bodySize;
  return {
    ...panel,
    draw(builder, x, y, height) {
      panel.draw(builder, x, y, height);
      const lineCount = Math.floor((height - panel.maxHeight) / spacing);
      if (lineCount < MIN_LINE_COUNT) return;
      for (let index = 0; index < lineCount; index++) {
        builder.addRect(x, y + height - index * spacing - HAIRLINE, width, HAIRLINE, 'rule');
      }
    },
  };
}

/** Two panels side by side. Ruled space takes the place of a missing `createRight`. */
function createBand(
  context: LayoutContext,
  createLeft: PanelFactory,
  createRight: PanelFactory | null,
  leftRatio: number,
): Panel {
  const { frame, gutter } = context;
  const leftWidth = leftRatio * frame.width;
  const rightWidth = frame.width - leftWidth - gutter;
  return pairPanels(
    addRuledSpace(context, createLeft(leftWidth), leftWidth),
    addRuledSpace(context, createRight?.(rightWidth) ?? createRowsPanel([]), rightWidth),
    leftWidth + gutter,
  );
}

/** Returns the arrangements of all puzzles at `context.bodySize`, from the tallest to the shortest. */
function listArrangements(context: LayoutContext, content: IssueContent): LazyPanel[] {
  const { crossword, sudoku, quiz, previousCrossword } = content;
  const { moduleGap, bodySize, frame } = context;
  const getCrosswordPanel = once(() => crossword && createCrosswordPanel(context, crossword));
  const stackBands = (...bands: (Panel | undefined)[]) =>
    stackPanels(compact([getCrosswordPanel(), ...bands]), moduleGap);
  const gridFactories = compact<PanelFactory | null>([
    sudoku && ((width) => createSudokuPanel(context, sudoku, width)),
    previousCrossword && ((width) => createSolutionPanel(context, previousCrossword, width)),
  ]);
  const [createFirstGrid, createSecondGrid = null] = gridFactories;
  const createQuiz: PanelFactory | null =
    quiz && ((width) => createQuizPanel(context, quiz, width));
  if (!createFirstGrid) return [() => stackBands(createQuiz?.(frame.width))];

  const createGridsBand = () =>
    createBand(context, createFirstGrid, createSecondGrid, FIRST_GRID_RATIO);
  if (!createQuiz) return [() => stackBands(createGridsBand())];

  const createGrids: PanelFactory = (width) =>
    stackPanels(
      gridFactories.map((createGrid) => createGrid(width)),
      bodySize,
    );
  const createPaired = () =>
    stackBands(createBand(context, createGrids, createQuiz, GRIDS_BESIDE_QUIZ_RATIO));
  const createAboveQuiz = (grids: Panel) => stackBands(grids, createQuiz(frame.width));
  if (createSecondGrid) return [() => createAboveQuiz(createGridsBand()), createPaired];
  if (crossword || !sudoku) return [createPaired];
  const loneSudoku = createFirstGrid(frame.width);
  const minHeight = Math.min(loneSudoku.maxHeight, LONE_SUDOKU_RATIO * frame.width);
  return [() => createAboveQuiz({ ...loneSudoku, minHeight }), createPaired];
}

/**
 * Returns a function that gives an arrangement at each of some decreasing scales, or null if it
 * exceeds `height`. It sets none that an earlier result rules out: height falls at most with the
 * square of the type size, since rows get both lower and fewer.
 */
function createFitter(getPanel: (scale: number) => Panel | undefined, height: number) {
  let minUnitHeight = 0;
  return (scale: number): Panel | null => {
    const panel = minUnitHeight * scale ** 2 <= height && getPanel(scale);
    if (!panel) return null;
    minUnitHeight = panel.minHeight / scale ** 2;
    return panel.minHeight <= height ? panel : null;
  };
}

/**
 * Returns a function that gives all puzzles as one panel of at most `height`, in the largest type
 * that fits, or null if that is smaller than `minScale` times the body size. Each size is set once.
 */
export function createPuzzleArranger(context: LayoutContext, content: IssueContent) {
  const getArrangements = memoize((scale: number) =>
    listArrangements({ ...context, bodySize: scale * context.bodySize }, content).map(
      (createPanel) => once(createPanel),
    ),
  );
  return (height: number, minScale: number): Panel | null => {
    const fitTallest = createFitter((scale) => getArrangements(scale)[0]?.(), height);
    const fitShorter = createFitter((scale) => getArrangements(scale)[1]?.(), height);
    let fallback: Panel | null = null;
    for (let scale = MAX_SCALE; scale >= minScale; scale -= SCALE_STEP) {
      const tallest = fitTallest(scale);
      if (tallest) return tallest;
      fallback ??= fitShorter(scale);
      if (fallback && scale < MIN_TALL_SCALE) break;
    }
    return fallback;
  };
}
