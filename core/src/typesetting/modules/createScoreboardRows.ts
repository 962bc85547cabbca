import { clamp } from 'es-toolkit/math/clamp';

import { EPSILON } from '../arithmetic';
import type { Scoreboard } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import type { PageBuilder } from '../PageBuilder';
import type { ColorRole } from '../paperStyles';
import { measureLine } from '../text/createLine';
import { createTextRows, measurePassage } from '../text/createTextRows';
import type { Passage } from '../text/Passage';
import { drawRows, measureRows, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';
import { createHeadlineStyle, createTextStyle } from '../textStyles';

interface Format {
  nameStyle: TextStyle;
  scoreStyle: TextStyle;
  nameFill: ColorRole;
  scoreFill: ColorRole;
  padding: number;
}

/** The names' font size as a share of the scoreboard's width, and its minimum in body sizes. */
const NAME_WIDTH_RATIO = 1 / 24;
const MIN_NAME_EM = 1.1;
/**
 * `maxNameEm` is in body sizes, `scoreScale` in name sizes, and `maxScoreRatio` is the most of the
 * width that the scores take.
 */
const DESIGNS = {
  inline: { maxNameEm: 2.1, scoreScale: 1.7, maxScoreRatio: 0.36 },
  stacked: { maxNameEm: 1.35, scoreScale: 1.1, maxScoreRatio: 0.55 },
};
const MAX_INLINE_NAME_LINE_COUNT = 2;
/** A filled row cannot be split, so a taller one prints as plain lines. A share of the page's height. */
const MAX_ROW_HEIGHT_RATIO = 0.3;
const STACKED_ROW_GAP = 1.5;

function createFormat(context: LayoutContext, width: number, design: keyof typeof DESIGNS): Format {
  const { bodySize, style } = context;
  const { maxNameEm, scoreScale } = DESIGNS[design];
  const size =
    style.headlineScale *
    clamp(NAME_WIDTH_RATIO * width, MIN_NAME_EM * bodySize, maxNameEm * bodySize);
  const padding = 0.45 * size;
  if (style.sectionHeadingStyle === 'band') {
    return {
      nameStyle: createHeadlineStyle(context, 'leadHeadline', size, { color: 'onBand' }),
      scoreStyle: createHeadlineStyle(context, 'leadHeadline', scoreScale * size, {
        color: 'onBadge',
        isUppercase: false,
      }),
      nameFill: 'scoreboard',
      scoreFill: 'badge',
      padding,
    };
  }
  return {
    nameStyle: createHeadlineStyle(context, 'headline', size),
    // Several headline fonts have old-style digits, which make a score hard to read.
    scoreStyle: createTextStyle(context, 'bold', scoreScale * size, {
      color: 'onBand',
      leading: 1.1,
    }),
    nameFill: 'tint',
    scoreFill: 'band',
    padding,
  };
}

function measureScore(score: Passage | null, style: TextStyle): number {
  return score ? measurePassage(score, style).width + EPSILON : 0;
}

function drawCentered(builder: PageBuilder, rows: Row[], x: number, middleY: number): void {
  drawRows(builder, rows, x, middleY - measureRows(rows) / 2);
}

/** Returns both scores between the two names, or null if they do not fit `width` that way. */
function createInlineRow(context: LayoutContext, sides: Scoreboard, width: number): Row | null {
  const [first, second] = sides;
  if (!first.score || !second.score) return null;
  const format = createFormat(context, width, 'inline');
  const { scoreStyle, padding } = format;
  const { separator } = context.text.match;
  const separatorWidth = measureLine(separator, scoreStyle) + 0.3 * scoreStyle.fontSize;
  const firstWidth = measureScore(first.score, scoreStyle);
  const secondWidth = measureScore(second.score, scoreStyle);
  const scoreWidth = firstWidth + separatorWidth + secondWidth + 3 * padding;
  if (scoreWidth > DESIGNS.inline.maxScoreRatio * width) return null;

  const sideWidth = (width - scoreWidth) / 2;
  const nameWidth = sideWidth - 2 * padding;
  const nameStyle = { ...format.nameStyle, align: 'center' } as const;
  if (sides.some(({ name }) => measurePassage(name, nameStyle).wordWidth > nameWidth)) return null;
  const firstName = createTextRows(first.name, nameStyle, nameWidth);
  const secondName = createTextRows(second.name, nameStyle, nameWidth);
  const nameHeight = Math.max(measureRows(firstName), measureRows(secondName));
  if (nameHeight > MAX_INLINE_NAME_LINE_COUNT * nameStyle.lineHeight + EPSILON) return null;
  const firstScore = createTextRows(first.score, scoreStyle, firstWidth);
  const secondScore = createTextRows(second.score, scoreStyle, secondWidth);
  const height =
    Math.max(nameHeight, measureRows(firstScore), measureRows(secondScore)) + 1.6 * padding;

  const draw: Row['draw'] = (builder, x, y) => {
    const middleY = y + height / 2;
    const scoreX = x + sideWidth + 1.5 * padding;
    builder.addRect(x, y, width, height, format.nameFill);
    builder.addRect(x + sideWidth, y, scoreWidth, height, format.scoreFill);
    drawCentered(builder, firstName, x + padding, middleY);
    drawCentered(builder, firstScore, scoreX, middleY);
    builder.addLabel(
      separator,
      { ...scoreStyle, align: 'center' },
      { x: scoreX + firstWidth, y: middleY - scoreStyle.lineHeight / 2, width: separatorWidth },
    );
    // A screen reader hears each name before its score.
    drawCentered(builder, secondName, x + width - sideWidth + padding, middleY);
    drawCentered(builder, secondScore, scoreX + firstWidth + separatorWidth, middleY);
  };
  return { height, spaceBefore: 0, keepsWithNext: true, draw };
}

/** Returns a row for each side, with its score at the right. */
function createStackedRows(context: LayoutContext, sides: Scoreboard, width: number): Row[] {
  const format = createFormat(context, width, 'stacked');
  const { nameStyle, padding } = format;
  const scoreStyle = { ...format.scoreStyle, align: 'center' } as const;
  const textWidth = Math.max(...sides.map(({ score }) => measureScore(score, scoreStyle)));
  const scoreWidth = Math.min(
    Math.max(textWidth, scoreStyle.fontSize) + 2 * padding,
    DESIGNS.stacked.maxScoreRatio * width,
  );
  const nameWidth = width - scoreWidth;
  return sides.map(({ name, score }): Row => {
    const nameRows = createTextRows(name, nameStyle, nameWidth - 2 * padding);
    const scoreRows = createTextRows(score, scoreStyle, scoreWidth - 2 * padding);
    const height =
      Math.max(measureRows(nameRows), measureRows(scoreRows), scoreStyle.lineHeight) +
      1.2 * padding;
    const draw: Row['draw'] = (builder, x, y) => {
      builder.addRect(x, y, width, height, format.nameFill);
      if (score) builder.addRect(x + nameWidth, y, scoreWidth, height, format.scoreFill);
      drawCentered(builder, nameRows, x + padding, y + height / 2);
      drawCentered(builder, scoreRows, x + nameWidth + padding, y + height / 2);
    };
    return { height, spaceBefore: STACKED_ROW_GAP, keepsWithNext: true, draw };
  });
}

function createPlainRows(context: LayoutContext, sides: Scoreboard, width: number): Row[] {
  const nameStyle = createTextStyle(context, 'body', context.bodySize, { isHeading: true });
  const scoreStyle = { ...nameStyle, fontId: context.style.fonts.bold };
  return sides.flatMap(({ name, score }) => [
    ...createTextRows(name, nameStyle, width),
    ...createTextRows(score, scoreStyle, width),
  ]);
}

/** Returns the first design that fits: one row, a row for each side, or plain lines. */
export function createScoreboardRows(
  context: LayoutContext,
  sides: Scoreboard,
  width: number,
): Row[] {
  const inlineRow = createInlineRow(context, sides, width);
  const rows = inlineRow ? [inlineRow] : createStackedRows(context, sides, width);
  const maxHeight = MAX_ROW_HEIGHT_RATIO * context.frame.height;
  return rows.every(({ height }) => height <= maxHeight)
    ? rows
    : createPlainRows(context, sides, width);
}
