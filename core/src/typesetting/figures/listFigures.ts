import type { FigureSource } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import { createQuietWeekFigure } from './createQuietWeekFigure';
import type { Figure, FigureSpace } from './Figure';
import { listComicFigures } from './listComicFigures';
import { listPhotoFigures } from './listPhotoFigures';
import { createSudokuFigure } from './puzzleFigures';

/** Returns the layouts of `source` in `space`. Only a comic can have none. */
export function listFigures(
  context: LayoutContext,
  source: FigureSource,
  space: FigureSpace,
): Figure[] {
  switch (source.kind) {
    case 'photos':
      return listPhotoFigures(context, source, space);
    case 'comic':
      return listComicFigures(context, source, space);
    case 'sudoku':
      return [createSudokuFigure(context, source.givens, space)];
    case 'quietWeek':
      return [createQuietWeekFigure(space)];
  }
}
