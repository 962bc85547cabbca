import type { Figure } from '../figures/Figure';
import type { Row } from './Row';

export interface Column {
  /** Offset from the inner left edge. */
  x: number;
  isUnderFigure: boolean;
}

/**
 * One way to set an article across `span` page columns. From the top: `head`, the figure,
 * `subhead`, then `body` flowing through `columns`. A column beside the figure starts level with it.
 */
export interface Template {
  span: number;
  width: number;
  /** The space inside a box; zero for other articles. */
  padding: { x: number; y: number };
  head: Row[];
  figure: Figure | null;
  figureX: number;
  figureWidth: number;
  subhead: Row[];
  body: Row[];
  columns: Column[];
  columnWidth: number;
  /** All text stands in one column beside the figure. Such a template is never split. */
  isSideBySide: boolean;
  /** The column beside the figure is centred on a tinted panel. */
  hasPanel: boolean;
  /** How far this is from the ideal setting, on the scale of `Figure.badness`. */
  badness: number;
}

export const EMPTY_TEMPLATE: Template = {
  span: 1,
  width: 0,
  padding: { x: 0, y: 0 },
  head: [],
  figure: null,
  figureX: 0,
  figureWidth: 0,
  subhead: [],
  body: [],
  columns: [{ x: 0, isUnderFigure: true }],
  columnWidth: 0,
  isSideBySide: false,
  hasPanel: false,
  badness: 0,
};
