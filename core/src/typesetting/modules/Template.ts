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
  /** The blank height that the module can add around its content without cost. */
  maxSlack: number;
  /** The deviation from the preferred layout, on the scale of `Figure.penalty`. */
  penalty: number;
  /** `penalty` counts for the module's area, or for this percent of the page if that is more. */
  minPenaltyPercent: number;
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
  maxSlack: 0,
  penalty: 0,
  minPenaltyPercent: 0,
};
