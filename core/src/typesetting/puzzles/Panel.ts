import { sumBy } from 'es-toolkit/math/sumBy';

import { getStretchedHeight, getStretchRatio, type HeightRange } from '../arithmetic';
import type { Grid } from '../figures/puzzleFigures';
import type { PageBuilder } from '../PageBuilder';
import { drawRows, measureRows, type Row } from '../text/Row';

/** An indivisible rectangle of a puzzle page, made for one width. */
export interface Panel extends HeightRange {
  /** `height` is at least `minHeight`, and can exceed `maxHeight`. */
  draw(builder: PageBuilder, x: number, y: number, height: number): void;
}

export function createRowsPanel(rows: Row[]): Panel {
  const height = measureRows(rows);
  return {
    minHeight: height,
    maxHeight: height,
    draw: (builder, x, y) => drawRows(builder, rows, x, y),
  };
}

/** Centres `grid` in `width`. A `width` that is too small overrides `minCellSize`. */
export function createGridPanel(
  grid: Grid,
  width: number,
  minCellSize: number,
  maxCellSize: number,
): Panel {
  const { columnCount, rowCount } = grid;
  const maxHeight = rowCount * Math.min(maxCellSize, width / columnCount);
  return {
    minHeight: Math.min(maxHeight, rowCount * minCellSize),
    maxHeight,
    draw(builder, x, y, height) {
      const cellSize = Math.min(height, maxHeight) / rowCount;
      grid.draw(builder, { x: x + (width - cellSize * columnCount) / 2, y, cellSize });
    },
  };
}

/** Puts `panels` below each other. They share the additional height. */
export function stackPanels(panels: Panel[], gap: number): Panel {
  const gapsHeight = gap * (panels.length - 1);
  return {
    minHeight: sumBy(panels, (panel) => panel.minHeight) + gapsHeight,
    maxHeight: sumBy(panels, (panel) => panel.maxHeight) + gapsHeight,
    draw(builder, x, y, height) {
      const ratio = getStretchRatio(panels, height - gapsHeight);
      let top = y;
      for (const panel of panels) {
        const panelHeight = getStretchedHeight(panel, ratio);
        panel.draw(builder, x, top, panelHeight);
        top += panelHeight + gap;
      }
    },
  };
}

/** Puts `right` beside `left`, at the horizontal distance `offset`. */
export function pairPanels(left: Panel, right: Panel, offset: number): Panel {
  return {
    minHeight: Math.max(left.minHeight, right.minHeight),
    maxHeight: Math.max(left.maxHeight, right.maxHeight),
    draw(builder, x, y, height) {
      left.draw(builder, x, y, height);
      right.draw(builder, x + offset, y, height);
    },
  };
}
