import { compact } from 'es-toolkit/array/compact';

import type { IssueContent } from '../../issue/IssueContent';
import type { PuzzleKind } from '../../puzzles/puzzleSchemas';
import { getCenteredRect } from '../arithmetic';
import { getPuzzleTitle } from '../articles/createPuzzleSection';
import { createCrosswordGrid, createSudokuGrid, type Grid } from '../figures/puzzleFigures';
import type { LayoutContext } from '../LayoutContext';
import type { Rect } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import { createTextRows } from '../text/createTextRows';
import { addSpaceBefore, drawRows, measureRows, type Row } from '../text/Row';
import { createCaptionStyle, createHeadlineStyle, createLabelStyle } from '../textStyles';
import type { Panel } from './Panel';

interface MenuCard {
  kind: PuzzleKind;
  description: string;
  thumbnail: Grid;
}

/** The first card is at least this many times as high as each of the others. */
const MIN_FIRST_CARD_RATIO = 2.4;
const MAX_CARD_HEIGHT_EM = 4.8;
/** A card with a greater ratio of height to width has its thumbnail above its text. */
const UPRIGHT_CARD_RATIO = 0.7;
const CHEVRON = 'M1 1l5 6-5 6';

function createQuizThumbnail(context: LayoutContext): Grid {
  return {
    columnCount: 1,
    rowCount: 1,
    draw(builder, { x, y, cellSize }) {
      const format = { align: 'center', color: 'background' } as const;
      const style = createHeadlineStyle(context, 'headline', 0.7 * cellSize, format);
      builder.addRect(x, y, cellSize, cellSize, 'accent');
      builder.addLabel('?', { ...style, lineHeight: cellSize }, { x, y, width: cellSize });
    },
  };
}

function listCards(context: LayoutContext, content: IssueContent): MenuCard[] {
  const { crossword, sudoku, quiz, previousCrossword } = content;
  const { puzzleTeasers } = context.text;
  return compact<MenuCard | null>([
    crossword && {
      kind: 'crossword',
      description: puzzleTeasers.formatCrossword(crossword.clues.length),
      thumbnail: createCrosswordGrid(context, crossword, { isSolved: false }),
    },
    sudoku && {
      kind: 'sudoku',
      description: puzzleTeasers.sudoku,
      thumbnail: createSudokuGrid(context, sudoku.givens),
    },
    quiz && {
      kind: 'quiz',
      description: context.text.quizHelp,
      thumbnail: createQuizThumbnail(context),
    },
    previousCrossword && {
      kind: 'solution',
      description: puzzleTeasers.solution,
      thumbnail: createCrosswordGrid(context, previousCrossword, { isSolved: true }),
    },
  ]);
}

function drawThumbnail(builder: PageBuilder, grid: Grid, bounds: Rect): void {
  const cellSize = Math.min(bounds.width / grid.columnCount, bounds.height / grid.rowCount);
  const rect = getCenteredRect(bounds, cellSize * grid.columnCount, cellSize * grid.rowCount);
  grid.draw(builder, { ...rect, cellSize });
}

function createButtonRow(context: LayoutContext, width: number, isCentered: boolean): Row {
  const label = context.text.play;
  const size = Math.min(0.85 * context.bodySize, width / 9);
  const style = createLabelStyle(context, size, {
    align: 'center',
    color: 'background',
    leading: 2.5,
  });
  const buttonWidth = Math.min(width, measureLine(label, style) + 3 * size);
  return {
    height: style.lineHeight,
    spaceBefore: 0.6 * size,
    keepsWithNext: false,
    draw(builder, left, y) {
      const x = left + (isCentered ? (width - buttonWidth) / 2 : 0);
      builder.addRect(x, y, buttonWidth, style.lineHeight, 'accent');
      builder.addLabel(label, style, { x, y, width: buttonWidth });
    },
  };
}

/** The title is scaled to one line. The description, and then the button, are omitted for lack of height. */
function createCardRows(
  context: LayoutContext,
  { kind, description }: MenuCard,
  { width, height }: Pick<Rect, 'width' | 'height'>,
  { isFirst, isUpright }: { isFirst: boolean; isUpright: boolean },
): Row[] {
  const { bodySize, style, text } = context;
  const align = isUpright ? 'center' : 'left';
  const title = getPuzzleTitle(kind, text);
  const emWidth = measureLine(title.text, createHeadlineStyle(context, 'headline', 10)) / 10;
  const preferredSize = bodySize * style.headlineScale * (isFirst ? 1.7 : 1.15);
  const size = Math.min(preferredSize, (0.95 * width) / emWidth, height / 1.3);
  const titleStyle = createHeadlineStyle(context, 'headline', size, { align, leading: 1.2 });
  const titleRows = createTextRows(title, titleStyle, width);
  const captionStyle = createCaptionStyle(context, { align, leading: 1.25 });
  const descriptionRows = addSpaceBefore(
    createTextRows({ id: `${kind}/help`, text: description }, captionStyle, width),
    0.1 * bodySize,
  );
  const buttonRows =
    isFirst && kind !== 'solution' ? [createButtonRow(context, width, isUpright)] : [];
  const variants = [
    [...titleRows, ...descriptionRows, ...buttonRows],
    [...titleRows, ...buttonRows],
  ];
  return variants.find((rows) => measureRows(rows) <= height) ?? titleRows;
}

function drawUprightCard(context: LayoutContext, builder: PageBuilder, card: MenuCard, rect: Rect) {
  const textSize = { width: rect.width, height: 0.45 * rect.height };
  const rows = createCardRows(context, card, textSize, { isFirst: true, isUpright: true });
  const textTop = rect.y + rect.height - measureRows(rows);
  const height = textTop - rect.y - 0.04 * rect.height;
  drawThumbnail(builder, card.thumbnail, { ...rect, height });
  drawRows(builder, rows, rect.x, textTop);
}

function drawWideCard(
  context: LayoutContext,
  builder: PageBuilder,
  card: MenuCard,
  rect: Rect,
  isFirst: boolean,
): void {
  const { x, y, width, height } = rect;
  const thumbnailWidth = Math.min(height, 0.44 * width);
  const gap = 0.045 * width;
  const chevronWidth = isFirst ? 0 : 14;
  const textSize = { width: width - thumbnailWidth - gap - chevronWidth, height };
  const rows = createCardRows(context, card, textSize, { isFirst, isUpright: false });
  drawThumbnail(builder, card.thumbnail, { ...rect, width: thumbnailWidth });
  drawRows(builder, rows, x + thumbnailWidth + gap, y + (height - measureRows(rows)) / 2);
  if (isFirst) return;
  const chevronRect = { x: x + width - 9, y: y + height / 2 - 7, width: 7, height: 14 };
  builder.addPath(chevronRect, CHEVRON, { stroke: 'accent', strokeWidth: 1.8 });
}

function drawCard(
  context: LayoutContext,
  builder: PageBuilder,
  card: MenuCard,
  rect: Rect,
  isFirst: boolean,
): void {
  const padding = Math.min(0.12 * rect.height, 0.04 * rect.width);
  const innerRect = getCenteredRect(rect, rect.width - 2 * padding, rect.height - 2 * padding);
  builder.addRect(rect.x, rect.y, rect.width, rect.height, 'tint');
  if (rect.height > UPRIGHT_CARD_RATIO * rect.width)
    drawUprightCard(context, builder, card, innerRect);
  else drawWideCard(context, builder, card, innerRect, isFirst);
  const label = `${context.text.puzzleTitles[card.kind]}. ${card.description}`;
  builder.addRegion({ kind: 'puzzle', puzzle: card.kind }, label, rect);
}

/** The screen's puzzle page: a card for each game, which opens it. The first card is the largest. */
export function createPuzzleMenu(context: LayoutContext, content: IssueContent): Panel {
  const cards = listCards(context, content);
  const otherCount = cards.length - 1;
  return {
    minHeight: 0,
    maxHeight: context.frame.height,
    draw(builder, x, y, height) {
      const gap = height / 60;
      const cardsHeight = height - otherCount * gap;
      const otherHeight = Math.min(
        MAX_CARD_HEIGHT_EM * context.bodySize,
        cardsHeight / (otherCount + MIN_FIRST_CARD_RATIO),
      );
      let top = y;
      cards.forEach((card, index) => {
        const cardHeight = index === 0 ? cardsHeight - otherCount * otherHeight : otherHeight;
        const rect = { x, y: top, width: context.frame.width, height: cardHeight };
        drawCard(context, builder, card, rect, index === 0);
        top += cardHeight + gap;
      });
    },
  };
}
