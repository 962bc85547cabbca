import type { Figure } from '../figures/Figure';
import type { Row } from '../text/Row';

export interface Column {
  /** Offset from the inner left edge. */
  x: number;
  isUnderFigure: boolean;
}

/**
 * One layout of an article across `span` page columns. From the top: `upperRows`, the figure,
 * `lowerRows`, then `body` flowing through `columns`. A column beside the figure starts at its top.
 */
export interface Template {
  span: number;
  width: number;
  /** The space inside a box; zero for other articles. */
  padding: { x: number; y: number };
  upperRows: Row[];
  figure: Figure | null;
  figureX: number;
  figureWidth: number;
  lowerRows: Row[];
  body: Row[];
  columns: Column[];
  columnWidth: number;
  /** All text is in one column beside the figure. Such a template is never split. */
  isSideBySide: boolean;
  /** The column beside the figure is centred on a tinted panel. */
  hasPanel: boolean;
  /** The deviation from the preferred layout, on the scale of `Figure.penalty`. */
  penalty: number;
}

export const EMPTY_TEMPLATE: Template = {
  span: 1,
  width: 0,
  padding: { x: 0, y: 0 },
  upperRows: [],
  figure: null,
  figureX: 0,
  figureWidth: 0,
  lowerRows: [],
  body: [],
  columns: [{ x: 0, isUnderFigure: true }],
  columnWidth: 0,
  isSideBySide: false,
  hasPanel: false,
  penalty: 0,
};
