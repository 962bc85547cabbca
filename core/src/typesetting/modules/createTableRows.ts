import { sumBy } from 'es-toolkit/math/sumBy';

import { EPSILON } from '../arithmetic';
import { listBlockPassages, type TableBlock } from '../articles/Article';
import { SCREEN_BODY_SIZES, type LayoutContext } from '../LayoutContext';
import type { TapTarget } from '../Page';
import { HAIRLINE } from '../PageBuilder';
import type { ColorRole } from '../paperStyles';
import { createTextRows, measurePassage } from '../text/createTextRows';
import type { Passage } from '../text/Passage';
import { addSpaceBefore, drawRows, joinRows, measureRows, type Row } from '../text/Row';
import { getDirection } from '../text/scripts';
import type { TextStyle } from '../text/TextStyle';
import { createKickerStyle, createTextStyle } from '../textStyles';
import {
  fitTableColumns,
  getMinTableWidth,
  type ColumnExtent,
  type TableColumn,
} from './fitTableColumns';

type Cells = readonly (Passage | null)[];
type AlignedColumn = TableColumn & Pick<TextStyle, 'align'>;

interface TableFormat {
  bodyStyle: TextStyle;
  headerStyle: TextStyle;
  extents: ColumnExtent[];
  gap: number;
}

/** The text sizes that are tried in turn, until the columns fit side by side. */
const TEXT_SCALES = [1, 0.9, 0.8];
const GAP_EM = 0.6;
const PADDING_EM = 0.22;
/** Makes a row of one line a tap target of 44 points at the default text size. */
const TAP_TARGET_PADDING_EM = 0.8;
/** A longer word, such as a URL, is split rather than widening its column. */
const MAX_WORD_EM = 9;
/** A table within both limits stays on one page. A larger one keeps two rows together at each end. */
const MAX_UNBROKEN_ROW_COUNT = 6;
const MAX_UNBROKEN_HEIGHT_RATIO = 0.6;
/** Cells side by side cannot be split, so taller ones are stacked. A share of the page's height. */
const MAX_ROW_HEIGHT_RATIO = 0.3;

function createFormat(context: LayoutContext, table: TableBlock, scale: number): TableFormat {
  const bodyStyle = createTextStyle(context, 'body', context.bodySize * scale);
  const { lineHeight, fontSize } = bodyStyle;
  const headerStyle = createKickerStyle(context, { color: 'text', isHeading: false });
  headerStyle.lineHeight = Math.max(headerStyle.lineHeight, lineHeight);
  const extents = table.alignments.map((alignment, index): ColumnExtent => {
    const sizes = table.rows.flatMap(({ [index]: cell }, rowIndex) =>
      cell ? measurePassage(cell, table.hasHeader && rowIndex === 0 ? headerStyle : bodyStyle) : [],
    );
    const wordWidth = Math.max(0, ...sizes.map((size) => size.wordWidth));
    return {
      minWidth: Math.min(wordWidth, MAX_WORD_EM * fontSize) + EPSILON,
      maxWidth: Math.max(0, ...sizes.map((size) => size.width)) + EPSILON,
      isNumeric: alignment === 'right',
    };
  });
  return { bodyStyle, headerStyle, extents, gap: GAP_EM * fontSize };
}

/** Large Print, and a table that fits at no smaller size either, keep the body size. */
function selectFormat(context: LayoutContext, table: TableBlock, width: number): TableFormat {
  for (const scale of context.isLargePrint ? [] : TEXT_SCALES) {
    const format = createFormat(context, table, scale);
    if (getMinTableWidth(format.extents, format.gap) <= width) return format;
  }
  return createFormat(context, table, 1);
}

/** Returns the width in points at which no cell of `table` wraps. */
export function getNaturalTableWidth(context: LayoutContext, table: TableBlock): number {
  const { extents, gap } = createFormat(context, table, 1);
  return sumBy(extents, (extent) => extent.maxWidth + gap) - gap;
}

function createTierRows(
  cells: Cells,
  columns: AlignedColumn[],
  style: TextStyle,
  { width, maxHeight }: { width: number; maxHeight: number },
): Row[] {
  const stacks = columns.map(({ index, x, align, width: columnWidth }) => ({
    x,
    rows: createTextRows(cells[index] ?? null, { ...style, align }, columnWidth),
  }));
  const height = Math.max(...stacks.map((stack) => measureRows(stack.rows)));
  if (height > maxHeight) {
    return columns.flatMap(({ index }) => createTextRows(cells[index] ?? null, style, width));
  }
  const draw: Row['draw'] = (builder, x, y) => {
    for (const stack of stacks) drawRows(builder, stack.rows, x + stack.x, y);
  };
  return [{ height, spaceBefore: 0, keepsWithNext: true, draw }];
}

function createRuleRow(width: number, padding: number, color: ColorRole): Row {
  return {
    height: padding + HAIRLINE,
    spaceBefore: 0,
    keepsWithNext: false,
    draw: (builder, x, y) => builder.addRect(x, y + padding, width, HAIRLINE, color),
  };
}

/** Returns `row` as decoration, which screen readers and read-aloud do not meet a second time. */
function createRepeatedRow(row: Row): Row {
  const draw: Row['draw'] = (builder, x, y) => {
    const paragraphCount = builder.page.paragraphs.length;
    row.draw(builder, x, y);
    builder.page.paragraphs.splice(paragraphCount);
  };
  return { ...row, draw };
}

/** Makes `rows` a tap region. The padding is part of the first row, so no column's top drops it. */
function createTapRows(
  rows: Row[],
  target: TapTarget,
  cells: Cells,
  { width, padding }: { width: number; padding: number },
): Row[] {
  const label = cells.flatMap((cell) => cell?.text ?? []).join(', ');
  return rows.map((row, index) => {
    const top = index === 0 ? padding : 0;
    const height = top + row.height;
    const draw: Row['draw'] = (builder, x, y) => {
      builder.addRegion(target, label, { x, y, width, height });
      row.draw(builder, x, y + top);
    };
    return { ...row, height, draw };
  });
}

/** Returns the columns of each tier. A right-to-left table starts at the right. */
function listTiers(
  table: TableBlock,
  { extents, gap }: TableFormat,
  width: number,
): AlignedColumn[][] {
  const texts = listBlockPassages(table).map((cell) => cell.text);
  const isRightToLeft = getDirection(texts.join(' ')) === 'rtl';
  return fitTableColumns(extents, width, gap).map((columns) =>
    columns.map((column) => ({
      ...column,
      x: isRightToLeft ? width - column.x - column.width : column.x,
      align: isRightToLeft ? 'right' : (table.alignments[column.index] ?? 'left'),
    })),
  );
}

/** Returns the `Row`s of each of the table's rows: one, unless the table's row is too tall for that. */
function listRowGroups(context: LayoutContext, table: TableBlock, width: number): Row[][] {
  const format = selectFormat(context, table, width);
  const tiers = listTiers(table, format, width);
  const hasTapTargets = context.isScreen && table.rowTargets !== undefined;
  const padding = hasTapTargets
    ? TAP_TARGET_PADDING_EM * Math.min(format.bodyStyle.fontSize, SCREEN_BODY_SIZES.regular)
    : PADDING_EM * format.bodyStyle.fontSize;
  const maxHeight = MAX_ROW_HEIGHT_RATIO * context.frame.height;
  return table.rows.map((cells, index) => {
    const isHeader = table.hasHeader && index === 0;
    const style = isHeader ? format.headerStyle : format.bodyStyle;
    const cellRows = tiers.flatMap((columns) =>
      createTierRows(cells, columns, style, { width, maxHeight }),
    );
    const ruleRow = createRuleRow(width, padding, isHeader ? 'text' : 'rule');
    const rows = [...cellRows.slice(0, -1), joinRows([...cellRows.slice(-1), ruleRow])];
    const group = measureRows(rows) <= maxHeight ? [joinRows(rows)] : rows;
    const target = table.rowTargets?.[index];
    return hasTapTargets && target
      ? createTapRows(group, target, cells, { width, padding })
      : addSpaceBefore(group, padding);
  });
}

function selectGrid(context: LayoutContext, table: TableBlock, width: number): TableBlock {
  if (!table.narrowGrid || context.isWide) return table;
  return getNaturalTableWidth(context, table) > width ? { ...table, ...table.narrowGrid } : table;
}

/** Returns the rows of `table`, `width` points wide. */
export function createTableRows(context: LayoutContext, table: TableBlock, width: number): Row[] {
  const groups = listRowGroups(context, selectGrid(context, table, width), width);
  const lastIndex = groups.length - 1;
  const isUnbroken =
    groups.length <= MAX_UNBROKEN_ROW_COUNT &&
    measureRows(groups.flat()) <= MAX_UNBROKEN_HEIGHT_RATIO * context.frame.height;
  const [header, ...headerOverflow] = table.hasHeader ? (groups[0] ?? []) : [];
  const repeatedHeader =
    header && headerOverflow.length === 0 ? createRepeatedRow(header) : undefined;
  return groups.flatMap((rows, index) => {
    const isNearEnd = index <= (table.hasHeader ? 1 : 0) || index === lastIndex - 1;
    const keepsWithNext = index < lastIndex && (isUnbroken || isNearEnd);
    return rows.map((row) => ({
      ...row,
      keepsWithNext: row === rows.at(-1) ? keepsWithNext : row.keepsWithNext,
      repeatedHeader: index > 0 ? repeatedHeader : undefined,
    }));
  });
}
