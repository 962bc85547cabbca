import type { PuzzleKind } from '../../puzzles/puzzleSchemas';
import { getPuzzleTitle } from '../articles/createPuzzleSection';
import type { LayoutContext } from '../LayoutContext';
import { createTextRows } from '../text/createTextRows';
import { decorateFirstRow, joinRows, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';
import { createCaptionStyle, createHeadlineStyle, createTextStyle } from '../textStyles';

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

/** A clue, a question or an option as one row, with `marker` in its left margin. */
export function createMarkedRow(
  context: LayoutContext,
  { id, marker, text }: { id: string; marker: string; text: string },
  style: TextStyle,
  width: number,
): Row {
  const inset = 1.65 * style.fontSize;
  const fontId = context.style.fonts.bold;
  const markerStyle = { ...style, fontId, color: 'accent', align: 'right' } as const;
  const rows = createTextRows({ id, text }, style, width, { inset });
  return joinRows(
    decorateFirstRow(rows, (builder, x, y) =>
      builder.addLabel(marker, markerStyle, { x, y, width: inset - 0.35 * style.fontSize }),
    ),
  );
}
