import { listStories, type IssueContent } from '../../issue/IssueContent';
import { isBareResult } from '../../posts/matchResult';
import { cleanText } from '../articles/createArticle';
import { getEditionLabel } from '../articles/getTitlePassage';
import { groupSeries } from '../articles/listStoryArticles';
import type { LayoutContext } from '../LayoutContext';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import type { PaperStyle } from '../paperStyles';
import { measureLine } from '../text/createLine';
import { createTextRows } from '../text/createTextRows';
import { drawRows } from '../text/Row';
import { createHeaderFooterStyle, createHeadlineStyle, createTextStyle } from '../textStyles';
import { drawTitle } from './drawTitle';
import { drawLabelPair } from './headerFooter';
import { BOX_WIDTH_RATIO, drawMastheadBoxes, type MastheadBoxes } from './mastheadBoxes';

export interface MastheadOptions {
  boxes: MastheadBoxes;
  /** The page starts with serious news, so the title is black, without a colour band. */
  isSober: boolean;
}

interface Masthead extends MastheadOptions {
  context: LayoutContext;
  builder: PageBuilder;
  content: IssueContent;
  titleHeight: number;
}

function getMastheadStyle(context: LayoutContext, { edition }: IssueContent) {
  return edition === 'special' && !context.isLargePrint ? 'keepsake' : context.style.mastheadStyle;
}

export function hasMastheadBoxes(context: LayoutContext, content: IssueContent): boolean {
  return getMastheadStyle(context, content) === 'boxes' && !context.isScreen;
}

function getDate({ context, content }: Masthead): string {
  return context.text.formatLongDate(content.date);
}

function getSummary({ context, content }: Masthead): string {
  const { weather } = content;
  if (!context.isWide) return weather ? `${Math.round(weather.high)}°` : '';
  const stories = listStories(content).filter((story) => !story.isRemoved && !isBareResult(story));
  const storyCount = groupSeries(stories).length;
  return storyCount > 0 ? context.text.formatStoryCount(storyCount) : '';
}

/** Draws the issue number, the date and a summary between two rules. Returns the bottom edge. */
function drawDateline(masthead: Masthead, top: number, color: 'text' | 'accent'): number {
  const { context, builder, content } = masthead;
  const { x, width } = context.frame;
  const style = createHeaderFooterStyle(context);
  const y = top + 2.5;
  const label = getEditionLabel(content);
  const date = getDate(masthead);
  builder.addRect(x, top, width, 2.5, color);
  if (measureLine(date, style) + 2 * measureLine(`${label} `, style) > width) {
    drawLabelPair(context, builder, [label, context.text.formatDate(content.date)], style, y);
  } else {
    drawLabelPair(context, builder, [label, getSummary(masthead)], style, y);
    builder.addLabel(date, { ...style, align: 'center' }, { x, y, width });
  }
  builder.addRect(x, y + style.lineHeight, width, 0.75, 'text');
  return y + style.lineHeight;
}

function drawBoxesMasthead(masthead: Masthead): number {
  const { context, builder, content, boxes, titleHeight: height } = masthead;
  const { x, y, width } = context.frame;
  const inset = boxes.left || boxes.right ? (BOX_WIDTH_RATIO + 0.02) * width : 0;
  const rect = { x: x + inset, y, width: width - 2 * inset, height };
  drawTitle(context, builder, content, rect, { align: 'center', color: 'text' });
  drawMastheadBoxes(context, builder, boxes, height);
  return drawDateline(masthead, y + 1.08 * height, 'text');
}

function drawLogoMasthead(masthead: Masthead): number {
  const { context, builder, content, titleHeight } = masthead;
  const rect = { ...context.frame, height: 0.8 * titleHeight };
  drawTitle(context, builder, content, rect, { align: 'left', color: 'text' });
  return drawDateline(masthead, rect.y + 0.92 * titleHeight, masthead.isSober ? 'text' : 'accent');
}

function drawBandMasthead(masthead: Masthead): number {
  if (masthead.isSober) return drawLogoMasthead(masthead);
  const { context, builder, content, titleHeight } = masthead;
  const { x, y, width } = context.frame;
  const height = 1.1 * titleHeight;
  const padding = 0.2 * height;
  const label = content.number === null ? '' : getEditionLabel(content);
  const badgeStyle = createHeadlineStyle(context, 'masthead', 0.3 * height, {
    color: 'onBadge',
    align: 'center',
    isUppercase: false,
    leading: 1.5,
  });
  const badgeWidth = label ? measureLine(label, badgeStyle) + 1.6 * padding : 0;
  builder.addRect(x, y, width, height, 'band');
  const titleWidth = width - 3 * padding - badgeWidth;
  const rect = { x: x + padding, y: y + 0.1 * height, width: titleWidth, height: 0.8 * height };
  drawTitle(context, builder, content, rect, { align: 'left', color: 'onBand' });
  if (label) {
    const badgeHeight = badgeStyle.lineHeight;
    const slant = 0.15 * badgeHeight;
    const badgeX = x + width - padding - badgeWidth;
    const box = { x: badgeX, y: y + (height - badgeHeight) / 2, width: badgeWidth };
    const outline = `M${slant} 0H${badgeWidth}L${badgeWidth - slant} ${badgeHeight}H0z`;
    builder.addPath({ ...box, height: badgeHeight }, outline, { fill: 'badge' });
    builder.addLabel(label, badgeStyle, box);
  }
  const style = createHeaderFooterStyle(context, { leading: 2.3 });
  const summary = label ? getSummary(masthead) : getEditionLabel(content);
  drawLabelPair(context, builder, [getDate(masthead), summary], style, y + height);
  builder.addRect(x, y + height + style.lineHeight, width, 0.75, 'text');
  return y + height + style.lineHeight;
}

function getShortDateline({ context, content }: Masthead): string {
  const date = context.text.formatDate(content.date);
  return [getEditionLabel(content), date].filter(Boolean).join(' · ');
}

/** Draws a special edition's occasion and honoree. Returns the bottom edge. */
function drawSubtitle({ context, builder, content }: Masthead, y: number): number {
  const { keepsake } = content;
  if (!keepsake) return y;
  const { frame, headerFooterFontSize, isLargePrint, text } = context;
  const subtitle = cleanText(text.occasions[keepsake.occasion](keepsake.honoree));
  const size = headerFooterFontSize * (isLargePrint ? 1 : context.isScreen ? 1.4 : 1.8);
  const style = createTextStyle(context, 'italic', size, {
    align: isLargePrint ? 'left' : 'center',
    isHeading: true,
  });
  const rows = createTextRows({ id: 'masthead/subtitle', text: subtitle }, style, frame.width);
  return drawRows(builder, rows, frame.x, y);
}

function drawKeepsakeMasthead(masthead: Masthead): number {
  const { context, builder, content, titleHeight } = masthead;
  const { x, y, width } = context.frame;
  const style = createHeaderFooterStyle(context, {
    color: 'accent',
    align: 'center',
    tracking: 0.2,
  });
  builder.addLabel(getShortDateline(masthead), style, { x, y, width });
  const rect = { x, y: y + style.lineHeight, width, height: 1.2 * titleHeight };
  drawTitle(context, builder, content, rect, { align: 'center', color: 'text' });
  return drawSubtitle(masthead, rect.y + 1.08 * rect.height);
}

function drawDisplayMasthead(masthead: Masthead): number {
  const { context, builder, content, titleHeight } = masthead;
  const { x, y, width } = context.frame;
  const style = createHeaderFooterStyle(context);
  drawLabelPair(context, builder, [getDate(masthead), getEditionLabel(content)], style, y);
  builder.addRect(x, y + style.lineHeight, width, HAIRLINE, 'text');
  const rect = { x, y: y + style.lineHeight + 2, width, height: 1.35 * titleHeight };
  drawTitle(context, builder, content, rect, {
    align: 'left',
    color: masthead.isSober ? 'text' : 'accent',
  });
  return rect.y + rect.height - context.headerFooterFontSize / 2;
}

function drawPlainMasthead(masthead: Masthead): number {
  const { context, builder, content, titleHeight } = masthead;
  const { x, y, width } = context.frame;
  const rect = { x, y, width, height: 0.85 * titleHeight };
  drawTitle(context, builder, content, rect, { align: 'left', color: 'text' });
  const style = createTextStyle(context, 'body', 1.15 * context.headerFooterFontSize, {
    leading: 1.7,
  });
  builder.addLabel(getShortDateline(masthead), style, { x, y: y + rect.height, width });
  const bottom = drawSubtitle(masthead, y + rect.height + style.lineHeight) + 2;
  builder.addRect(x, bottom, width, 2.5, 'text');
  return bottom + 2.5;
}

const MASTHEAD_DRAWERS: Record<PaperStyle['mastheadStyle'], (masthead: Masthead) => number> = {
  boxes: drawBoxesMasthead,
  band: drawBandMasthead,
  logo: drawLogoMasthead,
  keepsake: drawKeepsakeMasthead,
  display: drawDisplayMasthead,
  plain: drawPlainMasthead,
};

/** Draws the top of the front page, and returns where the page's stories start. */
export function drawMasthead(
  context: LayoutContext,
  builder: PageBuilder,
  content: IssueContent,
  options: MastheadOptions,
): number {
  const { frame, isScreen, headerFooterFontSize } = context;
  const titleHeight = isScreen ? Math.min(0.14 * frame.width, 0.1 * frame.height) : 62;
  const drawStyle = MASTHEAD_DRAWERS[getMastheadStyle(context, content)];
  return (
    drawStyle({ context, builder, content, titleHeight, ...options }) + 1.1 * headerFooterFontSize
  );
}
