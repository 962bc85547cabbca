import type { PuzzleKind } from '../../puzzles/puzzleSchemas';
import { getPuzzleTitle } from '../articles/createPuzzleSection';
import type { LayoutContext } from '../LayoutContext';
import { measureLine } from '../text/createLine';
import { createTextRows, getPassageStyle } from '../text/createTextRows';
import type { Passage } from '../text/Passage';
import { drawRows, measureRows, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';
import { createCaptionStyle, createHeadlineStyle, createTextStyle } from '../textStyles';

const MARKER_WIDTH_EM = 1.65;

export function createPuzzleTextStyle(context: LayoutContext, role: 'body' | 'bold'): TextStyle {
  return createTextStyle(context, role, context.bodySize, { leading: 1.24 });
}

/** The title of a puzzle, and below it `help` unless that is empty. */
export function createTitleRows(
  context: LayoutContext,
  kind: PuzzleKind,
  help: string,
  width: number,
  align: 'left' | 'center' = 'left',
): Row[] {
  const size = context.bodySize * context.style.headlineScale * (context.isLargePrint ? 1.2 : 1.65);
  const titleStyle = createHeadlineStyle(context, 'headline', size, { leading: 1.25, align });
  const helpPassage = help === '' ? null : { id: `${kind}/help`, text: help };
  return [
    ...createTextRows(getPuzzleTitle(kind, context.text), titleStyle, width),
    ...createTextRows(helpPassage, createCaptionStyle(context, { leading: 1.3, align }), width),
  ];
}

/** Whether `createMarkedRow` sets `passage` as one line of the style's own height. */
export function fitsMarkedLine(passage: Passage, style: TextStyle, width: number): boolean {
  const lineWidth = MARKER_WIDTH_EM * style.fontSize + measureLine(passage.text, style);
  return lineWidth <= width && getPassageStyle(passage, style) === style;
}

/** A clue, a question or an option as one row, with `marker` in its left margin. */
export function createMarkedRow(
  context: LayoutContext,
  entry: Passage & { marker: string },
  style: TextStyle,
  width: number,
): Row {
  const inset = MARKER_WIDTH_EM * style.fontSize;
  const createRows = () => createTextRows(entry, style, width, { inset });
  // Most sizes that are tried are never drawn, so a single line is set only then.
  const rows = fitsMarkedLine(entry, style, width) ? null : createRows();
  return {
    height: rows ? measureRows(rows) : style.lineHeight,
    spaceBefore: 0,
    keepsWithNext: false,
    draw(builder, x, y) {
      const fontId = context.style.fonts.bold;
      const markerStyle = { ...style, fontId, color: 'accent', align: 'right' } as const;
      builder.addLabel(entry.marker, markerStyle, { x, y, width: inset - 0.35 * style.fontSize });
      drawRows(builder, rows ?? createRows(), x, y);
    },
  };
}
