import dayjs from 'dayjs';
import { range } from 'es-toolkit/math/range';

import { getYearbookText } from '../../paperText/yearbookText';
import { drawIcon } from '../figures/icons';
import type { LayoutContext } from '../LayoutContext';
import type { Rect } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import { createTextRows } from '../text/createTextRows';
import { addSpaceBefore, drawRows, measureRows } from '../text/Row';
import { createCaptionStyle, createHeadlineStyle, createLabelStyle } from '../textStyles';
import type { ChapterHeading } from './listChapters';

const OPENER_HEIGHT = 124;
const PADDING = 22;
const TITLE_SIZES = { month: 56, other: 40 };
const DAYS_PER_WEEK = 7;
const CELL = { width: 17, height: 13.5 };
const CALENDAR_WIDTH = DAYS_PER_WEEK * CELL.width;
/** The `dot` icon fills 7 of its 24 units, so this draws a disc of 13 points. */
const DOT_ICON_SIZE = 44.5;

/** Draws the month of `issueDates` in weeks from Monday, with a disc on each of them. */
function drawCalendar(
  context: LayoutContext,
  builder: PageBuilder,
  issueDates: string[],
  rect: Rect,
): void {
  const firstDay = dayjs(issueDates[0]).startOf('month');
  const firstCellIndex = DAYS_PER_WEEK + ((firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK);
  const rowCount = Math.ceil((firstCellIndex + firstDay.daysInMonth()) / DAYS_PER_WEEK);
  const top = rect.y + (rect.height - rowCount * CELL.height) / 2;
  const getCell = (cellIndex: number) => ({
    x: rect.x + (cellIndex % DAYS_PER_WEEK) * CELL.width,
    y: top + Math.floor(cellIndex / DAYS_PER_WEEK) * CELL.height,
    width: CELL.width,
  });
  const labelStyle = createLabelStyle(context, 6.5, { align: 'center', tracking: 0 });
  const style = { ...labelStyle, lineHeight: CELL.height };
  getYearbookText(context.language).weekdayInitials.forEach((initial, index) =>
    builder.addLabel(initial, { ...style, color: 'accent' }, getCell(index)),
  );
  const issueDays = issueDates.map((date) => dayjs(date).date());
  for (const day of range(1, firstDay.daysInMonth() + 1)) {
    const cell = getCell(firstCellIndex + day - 1);
    const hasIssue = issueDays.includes(day);
    if (hasIssue) {
      const x = cell.x + (CELL.width - DOT_ICON_SIZE) / 2;
      const y = cell.y + (CELL.height - DOT_ICON_SIZE) / 2;
      drawIcon(builder, 'dot', { x, y, size: DOT_ICON_SIZE }, 'band');
    }
    builder.addLabel(String(day), { ...style, color: hasIssue ? 'onBand' : 'muted' }, cell);
  }
}

/** Draws the panel that opens a chapter at `top`, with its anchor. Returns where the chapter's content starts. */
export function drawOpener(
  context: LayoutContext,
  builder: PageBuilder,
  { id, title, subtitle, issueDates }: ChapterHeading,
  top: number,
): number {
  const { frame, isLargePrint, moduleGap } = context;
  const isMonth = issueDates.length > 0;
  const hasCalendar = isMonth && !isLargePrint;
  const x = frame.x + PADDING;
  const width = frame.width - 2 * PADDING - (hasCalendar ? CALENDAR_WIDTH + PADDING : 0);
  const createTitleStyle = (size: number) =>
    createHeadlineStyle(context, 'leadHeadline', size, { color: 'accent' });
  const maxSize = TITLE_SIZES[isMonth && !isLargePrint ? 'month' : 'other'];
  const fitRatio = (0.97 * width) / measureLine(title, createTitleStyle(maxSize));
  const titleStyle = createTitleStyle(maxSize * Math.min(1, fitRatio));
  const subtitlePassage = subtitle ? { id: `${id}/subtitle`, text: subtitle } : null;
  const subtitleRows = createTextRows(subtitlePassage, createCaptionStyle(context), width);
  const rows = [
    ...createTextRows({ id: `${id}/title`, text: title }, titleStyle, width),
    ...addSpaceBefore(subtitleRows, 5),
  ];

  builder.page.anchors.push({ kind: 'section', id, title, y: top });
  builder.addRect(frame.x, top, frame.width, OPENER_HEIGHT, 'tint');
  builder.addRect(frame.x, top, frame.width, 4, 'band');
  drawRows(builder, rows, x, top + (OPENER_HEIGHT - measureRows(rows)) / 2);
  if (hasCalendar) {
    const rect = {
      x: x + width + PADDING,
      y: top + 2,
      width: CALENDAR_WIDTH,
      height: OPENER_HEIGHT,
    };
    drawCalendar(context, builder, issueDates, rect);
  }
  return top + OPENER_HEIGHT + moduleGap;
}
