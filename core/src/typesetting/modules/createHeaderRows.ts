import { clamp } from 'es-toolkit';

import type { Article } from '../articles/Article';
import { drawIcon } from '../figures/icons';
import type { LayoutContext } from '../LayoutContext';
import { measureLine } from '../text/createLine';
import { createTextRows } from '../text/createTextRows';
import { addSpaceBefore, decorateFirstRow, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';
import { createCaptionStyle, createHeadlineStyle, createKickerStyle } from '../textStyles';

interface HeaderRows {
  /** The kicker and the headline. */
  title: Row[];
  byline: Row[];
}

const HEART_SIZE = 26;
/** The range of scales within which a headline is fitted to exactly one line. */
const MAX_ONE_LINE_SCALE = 1.22;
const MIN_ONE_LINE_SCALE = 0.84;
/** A headline is scaled down this far to fit its longest word; below that, the word is split. */
const MIN_WORD_SCALE = 0.7;
/** Leaves a margin for rounding the font size to `fontSizeStep`. */
const FIT_WIDTH_RATIO = 0.97;

/** Returns a font size that increases linearly with `width`. */
function getHeadlineSize(context: LayoutContext, article: Article, width: number, isLead: boolean) {
  const { bodySize, isLargePrint, isScreen, isWide, style } = context;
  if (isLargePrint) return bodySize * (isLead && !isScreen ? 1.6 : 1.2);
  const widthEm = width / bodySize;
  const isSecondary = article.variant !== 'story' && article.variant !== 'picture';
  if (isSecondary) return bodySize * style.headlineScale * (1.08 + 0.012 * widthEm);
  const isPhone = isScreen && !isWide;
  const phoneScale = isLead ? 1 : 0.85;
  const pageScale = isLead ? 1.38 : 1;
  const ratio = (1 + 0.032 * widthEm) * (isPhone ? phoneScale : pageScale);
  return bodySize * style.headlineScale * Math.max(1.15, ratio);
}

/** Returns the factor that makes `text` fill one line, or else fits its longest word in `width`. */
function getFitScale(text: string, style: TextStyle, width: number, canGrow: boolean): number {
  const oneLineScale = (FIT_WIDTH_RATIO * width) / measureLine(text, style);
  if (oneLineScale >= MIN_ONE_LINE_SCALE)
    return Math.min(oneLineScale, canGrow ? MAX_ONE_LINE_SCALE : 1);
  const wordWidth = Math.max(...text.split(' ').map((word) => measureLine(word, style)));
  // A headline of about three lines or more is scaled down, even if each word fits.
  const lengthScale = oneLineScale < 0.36 ? 0.88 : 1;
  return clamp((FIT_WIDTH_RATIO * width) / wordWidth, MIN_WORD_SCALE, lengthScale);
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
  const role = isLead ? 'leadHeadline' : 'headline';
  const size = getHeadlineSize(context, article, width, isLead);
  const inset = icon ? 1.35 * size : 0;
  const baseStyle = createHeadlineStyle(context, role, size);
  const canGrow = variant === 'story' && !context.isLargePrint;
  const fittedSize = size * getFitScale(headline.text, baseStyle, width - inset, canGrow);
  const style = createHeadlineStyle(context, role, Math.max(context.bodySize, fittedSize), {
    align,
    // Several headline fonts have old-style digits, which make a temperature hard to read.
    ...(variant === 'box' && /^-?\d/.test(headline.text) && { fontId: context.style.fonts.bold }),
  });
  const rows = createTextRows(headline, style, width, { inset });
  if (!icon) return rows;
  return decorateFirstRow(rows, (builder, x, y) =>
    drawIcon(builder, icon, { x, y, size: Math.min(style.lineHeight, inset) }, 'accent'),
  );
}

/** On a screen, a post's byline leaves a square for the reader's heart button. */
function createBylineRows(
  context: LayoutContext,
  { byline, target, variant }: Article,
  width: number,
  align: TextStyle['align'],
): Row[] {
  const style =
    variant === 'quote'
      ? createKickerStyle(context, { align, isHeading: false })
      : createCaptionStyle(context, { align });
  if (!context.isScreen || target?.kind !== 'post') return createTextRows(byline, style, width);
  const lineHeight = Math.max(style.lineHeight, 0.85 * HEART_SIZE);
  const inset = align === 'center' ? HEART_SIZE : 0;
  const rows = createTextRows(byline, { ...style, lineHeight }, width - HEART_SIZE, { inset });
  return decorateFirstRow(rows, (builder, x, y) =>
    builder.addRegion({ kind: 'heart', postId: target.postId }, context.text.sendHeart, {
      x: x + width - HEART_SIZE,
      y: y + (lineHeight - HEART_SIZE) / 2,
      width: HEART_SIZE,
      height: HEART_SIZE,
    }),
  );
}

export function createHeaderRows(
  context: LayoutContext,
  article: Article,
  width: number,
  isLead: boolean,
): HeaderRows {
  const { variant, kicker } = article;
  const { bodySize, style, isLargePrint } = context;
  const storyAlign = variant === 'story' || variant === 'picture' ? style.headlineAlign : 'left';
  const align = variant === 'quote' && !isLargePrint ? 'center' : storyAlign;
  const headlineRows = createHeadlineRows(context, article, width, isLead, align);
  const bylineRows = createBylineRows(context, article, width, align);
  const titleRows = [
    ...createTextRows(kicker, createKickerStyle(context, { align }), width),
    ...addSpaceBefore(headlineRows, 0.1 * bodySize),
  ];
  return {
    title: article.isTitleDrawn ? [] : titleRows,
    byline: addSpaceBefore(bylineRows, 0.25 * bodySize),
  };
}
