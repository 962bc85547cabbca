import type { Row } from '../text/Row';
import type { Figure } from './Figure';

/** Returns `figure` at a fixed `height`, so that it can stand among rows of text. */
export function createFigureRow(figure: Figure, height: number, spaceBefore = 0): Row {
  return {
    height,
    spaceBefore,
    keepsWithNext: false,
    draw: (builder, x, y) => figure.draw(builder, x, y, height),
  };
}
