import { chunk } from 'es-toolkit/array/chunk';

import { getYear } from '../../calendar/yearlyDates';
import { getYearbookText, selectLabel } from '../../paperText/yearbookText';
import { countStoriesByMonth, countYear, type YearCounts } from '../../yearbook/countYear';
import type { Yearbook } from '../../yearbook/Yearbook';
import type { LayoutContext } from '../LayoutContext';
import type { Rect } from '../Page';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { createCaptionStyle, createKickerStyle, createTextStyle } from '../textStyles';
import type { PageCursor } from './BookPages';

const FIGURES_PER_ROW = 3;
const MAX_ROW_HEIGHT = 108;
/** Leaves room for the chart on US Letter in Large Print. */
const MAX_GRID_HEIGHT = 3 * MAX_ROW_HEIGHT;
const FIGURE_SIZE = 36;
const MAX_CHART_HEIGHT = 260;
const BAR_WIDTH_RATIO = 0.62;

/** Draws the counts above zero in a grid. Returns its bottom edge. */
function drawFigures(context: LayoutContext, { builder, top }: PageCursor, counts: YearCounts) {
  const { frame, language } = context;
  const text = getYearbookText(language);
  const names = (Object.keys(counts) as (keyof YearCounts)[]).filter((name) => counts[name] > 0);
  // Several headline fonts have old-style digits, which do not line up in a grid.
  const figureStyle = createTextStyle(context, 'bold', FIGURE_SIZE, {
    align: 'center',
    color: 'accent',
  });
  const labelStyle = createCaptionStyle(context, { align: 'center' });
  const width = frame.width / FIGURES_PER_ROW;
  const rows = chunk(names, FIGURES_PER_ROW);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, MAX_GRID_HEIGHT / rows.length);
  rows.forEach((rowNames, rowIndex) => {
    const rowTop = top + rowIndex * rowHeight;
    const y = rowTop + (rowHeight - figureStyle.lineHeight - labelStyle.lineHeight) / 2;
    rowNames.forEach((name, index) => {
      const x = frame.x + (index + (FIGURES_PER_ROW - rowNames.length) / 2) * width;
      const label = selectLabel(text.countLabels[name], counts[name]);
      builder.addLabel(text.formatNumber(counts[name]), figureStyle, { x, y, width });
      builder.addLabel(label, labelStyle, { x, y: y + figureStyle.lineHeight, width });
    });
    builder.addRect(frame.x, rowTop + rowHeight, frame.width, HAIRLINE, 'rule');
  });
  return top + rows.length * rowHeight;
}

function drawMonthChart(
  context: LayoutContext,
  builder: PageBuilder,
  yearbook: Yearbook,
  rect: Rect,
) {
  const text = getYearbookText(context.language);
  const titleStyle = createKickerStyle(context, { align: 'center' });
  const labelStyle = createTextStyle(context, 'body', 1.15 * context.headerFooterFontSize, {
    align: 'center',
    leading: 1.8,
  });
  const storyCounts = countStoriesByMonth(yearbook);
  const width = rect.width / storyCounts.length;
  const baseY = rect.y + rect.height - labelStyle.lineHeight;
  const maxBarHeight = baseY - rect.y - 2 * titleStyle.lineHeight - labelStyle.lineHeight;
  builder.addLabel(text.storiesByMonth, titleStyle, rect);
  storyCounts.forEach((storyCount, monthIndex) => {
    const x = rect.x + monthIndex * width;
    const month = `${getYear(yearbook.paper.date)}-${String(monthIndex + 1).padStart(2, '0')}`;
    builder.addLabel(text.formatShortMonth(month), labelStyle, { x, y: baseY, width });
    if (storyCount === 0) return;
    const height = (maxBarHeight * storyCount) / Math.max(...storyCounts);
    const barWidth = BAR_WIDTH_RATIO * width;
    builder.addRect(x + (width - barWidth) / 2, baseY - height, barWidth, height, 'band');
    const y = baseY - height - labelStyle.lineHeight;
    builder.addLabel(String(storyCount), labelStyle, { x, y, width });
  });
  builder.addRect(rect.x, baseY, rect.width, HAIRLINE, 'text');
}

/** Draws the closing page. It ranks no one. */
export function drawYearNumbers(context: LayoutContext, cursor: PageCursor, yearbook: Yearbook) {
  const { frame, moduleGap } = context;
  const figuresTop = cursor.top - moduleGap;
  const y =
    drawFigures(context, { ...cursor, top: figuresTop }, countYear(yearbook)) + 2 * moduleGap;
  const height = Math.min(MAX_CHART_HEIGHT, frame.y + frame.height - y - moduleGap);
  drawMonthChart(context, cursor.builder, yearbook, { ...frame, y, height });
}
