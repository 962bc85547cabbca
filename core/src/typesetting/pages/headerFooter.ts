import { getYear } from '../../calendar/yearlyDates';
import type { IssueContent } from '../../issue/IssueContent';
import { getEditionLabel, getPrintedTitle } from '../articles/getTitlePassage';
import type { LayoutContext } from '../LayoutContext';
import { HAIRLINE, PageBuilder } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import type { TextStyle } from '../text/TextStyle';
import { createHeaderFooterStyle } from '../textStyles';

/** Draws the double frame of a style that has one. */
export function drawPageFrame({ style, isScreen }: LayoutContext, builder: PageBuilder): void {
  if (!style.hasFrame) return;
  const { width, height } = builder.page;
  const drawBorder = (inset: number, thickness: number) => {
    const rect = { x: inset, y: inset, width: width - 2 * inset, height: height - 2 * inset };
    builder.addFrame(rect, thickness, 'accent');
  };
  const outerInset = isScreen ? 4 : 22;
  drawBorder(outerInset, 1.1);
  drawBorder(outerInset + 3, HAIRLINE);
}

export function createPageBuilder(context: LayoutContext, pageNumber: number): PageBuilder {
  const builder = new PageBuilder(pageNumber, context.pageWidth, context.pageHeight);
  drawPageFrame(context, builder);
  return builder;
}

/** Draws one line across the frame. `rightText` gets its natural width, up to half the frame. */
export function drawLabelPair(
  { frame }: LayoutContext,
  builder: PageBuilder,
  [leftText, rightText]: [string, string],
  style: TextStyle,
  y: number,
): void {
  const rightWidth = Math.min(measureLine(rightText, style) + 1, frame.width / 2);
  const leftWidth = frame.width - rightWidth - style.fontSize;
  builder.addLabel(leftText, style, { x: frame.x, y, width: leftWidth });
  const rightBox = { x: frame.x + frame.width - rightWidth, y, width: rightWidth };
  builder.addLabel(rightText, { ...style, align: 'right' }, rightBox);
}

function getIssueName(content: IssueContent): string {
  return [getPrintedTitle(content), getEditionLabel(content)].filter(Boolean).join(' · ');
}

export function getPageHeaderHeight(context: LayoutContext): number {
  return 3.2 * context.headerFooterFontSize + 2;
}

export function drawPageHeader(
  context: LayoutContext,
  builder: PageBuilder,
  content: IssueContent,
  sectionTitle: string,
): void {
  const { frame, style, isScreen, isLargePrint } = context;
  const color = style.mastheadStyle === 'boxes' ? 'text' : 'accent';
  const labelStyle = createHeaderFooterStyle(context, { color });
  const name = isScreen && isLargePrint ? getPrintedTitle(content) : getIssueName(content);
  if (style.mastheadStyle === 'boxes') builder.addRect(frame.x, frame.y, frame.width, 2, color);
  drawLabelPair(context, builder, [name, sectionTitle], labelStyle, frame.y + 2);
  builder.addRect(frame.x, frame.y + 2 + labelStyle.lineHeight, frame.width, HAIRLINE, color);
}

/** Draws the title, date and page number in print. On a screen, the reader shows the page number. */
export function drawPageFooter(
  context: LayoutContext,
  builder: PageBuilder,
  content: IssueContent,
) {
  const { frame, text, isScreen, style } = context;
  if (isScreen) return;
  const y = frame.y + frame.height + 7;
  const isBook = content.edition === 'yearbook';
  const date = isBook ? String(getYear(content.date)) : text.formatDate(content.date);
  const label = [getPrintedTitle(content), date].filter(Boolean).join(' · ');
  const labelStyle = createHeaderFooterStyle(context, {
    color: 'muted',
    isUppercase: false,
    tracking: 0,
  });
  if (!style.hasFrame) builder.addRect(frame.x, y, frame.width, HAIRLINE, 'text');
  const { number } = builder.page;
  // A book's page number is at the outer edge.
  const labels: [string, string] =
    isBook && number % 2 === 0 ? [String(number), label] : [label, String(number)];
  drawLabelPair(context, builder, labels, labelStyle, y);
}
