import { clamp } from 'es-toolkit/math/clamp';

import { isProseArticle, listBlockPassages, type Article } from '../articles/Article';
import { drawIcon } from '../figures/icons';
import type { LayoutContext } from '../LayoutContext';
import { measureLine } from '../text/createLine';
import { createTextRows } from '../text/createTextRows';
import { addSpaceBefore, decorateFirstRow, type Row } from '../text/Row';
import { getDirection } from '../text/scripts';
import type { TextStyle } from '../text/TextStyle';
import {
  createCaptionStyle,
  createHeadlineStyle,
  createKickerStyle,
  createTextStyle,
} from '../textStyles';
import { createHeartRows, hasHeartButton, HEART_SIZE } from './createHeartRows';
import { createScoreboardRows } from './createScoreboardRows';
import { createPortraitRows } from './createPortraitRows';
import { createTitleBarRows } from './createTitleBarRows';

interface HeaderRows {
  /** The kicker, the scoreboard, the greeting and the headline. */
  title: Row[];
  /** How many rows of `title` end with the scoreboard; 0 without one. */
  scoreboardEnd: number;
  byline: Row[];
}

/** The range of scales within which a headline is fitted to exactly one line. */
const MAX_ONE_LINE_SCALE = 1.22;
const MIN_ONE_LINE_SCALE = 0.84;
const MIN_TWO_LINE_SCALE = 0.74;
/** Two lines hold less than twice one line, because they break between words. */
const TWO_LINE_FILL = 1.86;
/** A headline is scaled down this far to fit its longest word; below that, the word is split. */
const MIN_WORD_SCALE = 0.7;
/** Leaves a margin for rounding the font size to `fontSizeStep`. */
const FIT_WIDTH_RATIO = 0.97;

/** Returns a font size that increases linearly with `width`. */
function getHeadlineSize(context: LayoutContext, article: Article, width: number, isLead: boolean) {
  const { bodySize, isLargePrint, isScreen, isWide, style } = context;
  if (isLargePrint) return bodySize * (isLead && !isScreen ? 1.6 : 1.2);
  const widthEm = width / bodySize;
  if (article.variant === 'notice') return bodySize * (1.1 + 0.032 * widthEm);
  if (!isProseArticle(article)) return bodySize * style.headlineScale * (1.08 + 0.012 * widthEm);
  const isPhone = isScreen && !isWide;
  const phoneScale = isLead ? 1 : 0.85;
  const isProminent = isLead || (article.variant === 'series' && article.sequence === 'first');
  const pageScale = isProminent ? 1.38 : article.variant === 'story' ? 1 : 0.9;
  const ratio = (1 + 0.032 * widthEm) * (isPhone ? phoneScale : pageScale);
  return bodySize * style.headlineScale * Math.max(1.15, ratio);
}

/** Returns the factor that makes `text` fill one line, or else fits its longest word in `width`. */
function getFitScale(text: string, style: TextStyle, width: number, canGrow: boolean): number {
  const oneLineScale = (FIT_WIDTH_RATIO * width) / measureLine(text, style);
  if (oneLineScale >= MIN_ONE_LINE_SCALE)
    return Math.min(oneLineScale, canGrow ? MAX_ONE_LINE_SCALE : 1);
  const wordWidth = Math.max(...text.split(' ').map((word) => measureLine(word, style)));
  // A long headline is scaled down to two lines, or else slightly, even if each word fits.
  const twoLineScale = TWO_LINE_FILL * oneLineScale;
  const lengthScale = twoLineScale >= MIN_TWO_LINE_SCALE ? Math.min(1, twoLineScale) : 0.88;
  return clamp((FIT_WIDTH_RATIO * width) / wordWidth, MIN_WORD_SCALE, lengthScale);
}

/** Serious news is set in the text's own typeface, whatever the style's headlines look like. */
function createArticleHeadlineStyle(
  context: LayoutContext,
  { variant, tone }: Article,
  isLead: boolean,
  size: number,
): TextStyle {
  if (tone !== 'serious' || context.isLargePrint) {
    return createHeadlineStyle(context, isLead ? 'leadHeadline' : 'headline', size);
  }
  const role = variant === 'notice' || isLead ? 'body' : 'bold';
  const serifSize = variant === 'notice' ? size : (0.9 * size) / context.style.headlineScale;
  return createTextStyle(context, role, serifSize, { leading: 1.18, isHeading: true });
}

function createHeadlineRows(
  context: LayoutContext,
  article: Article,
  width: number,
  isLead: boolean,
  align: TextStyle['align'],
): Row[] {
  const { headline, icon, variant } = article;
  if (!headline) return [];
  const createStyle = (size: number) => createArticleHeadlineStyle(context, article, isLead, size);
  const size = getHeadlineSize(context, article, width, isLead);
  const inset = icon ? 1.35 * size : 0;
  const baseStyle = createStyle(size);
  const canGrow =
    (variant === 'story' || isLead) && article.tone !== 'serious' && !context.isLargePrint;
  const fittedSize = size * getFitScale(headline.text, baseStyle, width - inset, canGrow);
  const style = {
    ...createStyle(Math.max(context.bodySize, fittedSize)),
    align,
    // Several headline fonts have old-style digits, which make a temperature hard to read.
    ...(variant === 'box' && /^-?\d/.test(headline.text) && { fontId: context.style.fonts.bold }),
  };
  const rows = createTextRows(headline, style, width, { inset });
  if (!icon) return rows;
  return decorateFirstRow(rows, (builder, x, y) =>
    drawIcon(builder, icon, { x, y, size: Math.min(style.lineHeight, inset) }, 'accent'),
  );
}

function createGreetingRows(
  context: LayoutContext,
  { greeting, variant }: Article,
  width: number,
  isLead: boolean,
  align: TextStyle['align'],
): Row[] {
  if (!greeting) return [];
  const size = context.bodySize * (context.isWide && (isLead || variant === 'notice') ? 1.25 : 1);
  const style = createTextStyle(context, 'italic', size, {
    align,
    color: 'muted',
    isHeading: true,
  });
  return createTextRows(greeting, style, width);
}

function createBylineRows(
  context: LayoutContext,
  { byline, portrait, target, variant }: Article,
  width: number,
  align: TextStyle['align'],
): Row[] {
  if (!byline) return [];
  const color = variant === 'notice' ? 'muted' : 'accent';
  const style =
    variant === 'quote' || variant === 'notice'
      ? createKickerStyle(context, { align, color, isHeading: false })
      : createCaptionStyle(context, { align });
  const lineHeight = Math.max(
    style.lineHeight,
    hasHeartButton(context, target) ? 0.85 * HEART_SIZE : 0,
  );
  return createHeartRows(context, target, { width, isCentered: align === 'center' }, (textWidth) =>
    createPortraitRows(context, { name: byline, portrait }, { ...style, lineHeight }, textWidth),
  );
}

function createRuleRow(height: number, draw: Row['draw']): Row {
  return { height, spaceBefore: 0, keepsWithNext: true, draw };
}

function getAlignment({ style, isLargePrint }: LayoutContext, article: Article) {
  const isCentered = article.variant === 'quote' || article.variant === 'notice';
  if (isCentered && !isLargePrint) return 'center';
  const align = isProseArticle(article) ? style.headlineAlign : 'left';
  const openingText =
    (article.headline ?? article.blocks.flatMap(listBlockPassages)[0])?.text ?? '';
  return align === 'left' && getDirection(openingText) === 'rtl' ? 'right' : align;
}

/** Returns the kicker, and the scoreboard under it. */
function createKickerRows(
  context: LayoutContext,
  article: Article,
  width: number,
  align: TextStyle['align'],
): Row[] {
  const { tone, kicker, scoreboard } = article;
  if (!kicker && !scoreboard) return [];
  const color = tone === 'serious' ? 'text' : 'accent';
  const style = createKickerStyle(context, { align, color });
  const scoreboardRows = scoreboard ? createScoreboardRows(context, scoreboard, width) : [];
  return [
    ...createTextRows(kicker, style, width),
    ...addSpaceBefore(scoreboardRows, 0.2 * context.bodySize),
  ];
}

function createTitleRows(
  context: LayoutContext,
  article: Article,
  width: number,
  { isLead, kickerRows, align }: { isLead: boolean; kickerRows: Row[]; align: TextStyle['align'] },
): Row[] {
  const { variant } = article;
  const { bodySize, isLargePrint } = context;
  if (variant === 'table') return createTitleBarRows(context, article.headline, width);
  const isNotice = variant === 'notice';
  const spacing = (isNotice || article.scoreboard ? 0.6 : 0.1) * bodySize;
  const rows = [
    ...kickerRows,
    ...addSpaceBefore(createGreetingRows(context, article, width, isLead, align), spacing),
    ...addSpaceBefore(createHeadlineRows(context, article, width, isLead, align), spacing),
  ];
  if (variant === 'briefs') {
    const drawRule: Row['draw'] = (builder, x, y) => builder.addRect(x, y, width, 2, 'accent');
    return [createRuleRow(0.5 * bodySize, drawRule), ...rows];
  }
  if (!isNotice || isLargePrint) return rows;
  const ruleWidth = 3.5 * bodySize;
  const drawRule: Row['draw'] = (builder, x, y) =>
    builder.addRect(x + (width - ruleWidth) / 2, y + 0.85 * bodySize, ruleWidth, 0.75, 'text');
  return [...rows, createRuleRow(1.4 * bodySize, drawRule)];
}

export function createHeaderRows(
  context: LayoutContext,
  article: Article,
  width: number,
  isLead: boolean,
): HeaderRows {
  const align = getAlignment(context, article);
  const bylineRows = createBylineRows(context, article, width, align);
  const bylineSpacing = (article.variant === 'notice' ? 0.7 : 0.25) * context.bodySize;
  const byline = addSpaceBefore(bylineRows, bylineSpacing);
  if (article.isTitleDrawn) return { title: [], scoreboardEnd: 0, byline };
  const kickerRows = createKickerRows(context, article, width, align);
  return {
    title: createTitleRows(context, article, width, { isLead, kickerRows, align }),
    scoreboardEnd: article.scoreboard ? kickerRows.length : 0,
    byline,
  };
}
