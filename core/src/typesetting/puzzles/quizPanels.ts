import { listOptions } from '../../games/quizGame';
import type { Quiz, QuizQuestion } from '../../puzzles/puzzleSchemas';
import { cleanText } from '../articles/createArticle';
import type { LayoutContext } from '../LayoutContext';
import { HAIRLINE } from '../PageBuilder';
import { createLine } from '../text/createLine';
import { drawRows, joinRows, measureRows, type Row } from '../text/Row';
import { createCaptionStyle } from '../textStyles';
import type { Panel } from './Panel';
import {
  createMarkedRow,
  createPuzzleTextStyle,
  createTitleRows,
  fitsMarkedLine,
} from './puzzleRows';

const OPTION_LETTERS = 'ABCDEFGH';
/** The most that the space above a question grows when its box is stretched. */
const MAX_EXTRA_SPACE_EM = 1.2;

/** The options share one line if each fits its part of it. */
function createOptionsRow(
  context: LayoutContext,
  question: QuizQuestion,
  id: string,
  width: number,
): Row {
  const style = createPuzzleTextStyle(context, 'body');
  const entries = listOptions(question).map(({ text }, index) => {
    const marker = OPTION_LETTERS.charAt(index);
    return { id: `${id}/${marker}`, marker, text: cleanText(text) };
  });
  const cellWidth = width / entries.length;
  if (!entries.every((entry) => fitsMarkedLine(entry, style, cellWidth))) {
    return joinRows(entries.map((entry) => createMarkedRow(context, entry, style, width)));
  }
  return {
    height: style.lineHeight,
    spaceBefore: 0,
    keepsWithNext: false,
    draw: (builder, x, y) =>
      entries.forEach((entry, index) =>
        createMarkedRow(context, entry, style, cellWidth).draw(builder, x + index * cellWidth, y),
      ),
  };
}

function createQuestionRow(
  context: LayoutContext,
  question: QuizQuestion,
  index: number,
  width: number,
): Row {
  const id = `quiz/${index}`;
  const style = createPuzzleTextStyle(context, 'bold');
  const entry = { id: `${id}/text`, marker: String(index + 1), text: cleanText(question.text) };
  const inset = 1.05 * style.fontSize;
  const optionsRow = createOptionsRow(context, question, id, width - inset);
  return joinRows([
    { ...createMarkedRow(context, entry, style, width), spaceBefore: 0.6 * style.fontSize },
    {
      ...optionsRow,
      spaceBefore: 0.15 * style.fontSize,
      draw: (builder, x, y) => optionsRow.draw(builder, x + inset, y),
    },
  ]);
}

function createAnswersRow(context: LayoutContext, { questions }: Quiz, width: number): Row {
  const answers = questions.map((question, index) => {
    const position = listOptions(question).findIndex(
      (option) => option.index === question.answerIndex,
    );
    return `${index + 1} ${OPTION_LETTERS.charAt(position)}`;
  });
  const text = context.text.formatQuizAnswers(answers.join(', '));
  const style = createCaptionStyle(context, { align: 'right' });
  return {
    height: style.lineHeight,
    spaceBefore: 0.4 * context.bodySize,
    keepsWithNext: false,
    draw(builder, x, y) {
      const line = createLine(text, style, { x, y, width });
      builder.page.elements.push({ ...line, isUpsideDown: true });
    },
  };
}

/** Returns one row a question. The first includes the title, and the last the answers. */
export function createQuizRows(context: LayoutContext, quiz: Quiz, width: number): Row[] {
  const { questions } = quiz;
  return questions.map((question, index) =>
    joinRows([
      ...(index === 0 ? createTitleRows(context, 'quiz', context.text.quizHelp, width) : []),
      createQuestionRow(context, question, index, width),
      ...(index === questions.length - 1 ? [createAnswersRow(context, quiz, width)] : []),
    ]),
  );
}

/** The whole quiz in a box of one column. */
export function createQuizPanel(context: LayoutContext, quiz: Quiz, width: number): Panel {
  const { bodySize, style } = context;
  const padding = bodySize;
  const rows = createQuizRows(context, quiz, width - 2 * padding);
  const minHeight = measureRows(rows) + 1.6 * padding;
  const gapCount = Math.max(1, rows.length - 1);
  return {
    minHeight,
    maxHeight: minHeight + (rows.length - 1) * MAX_EXTRA_SPACE_EM * bodySize,
    draw(builder, x, y, height) {
      const extraSpace = Math.min((height - minHeight) / gapCount, 3 * bodySize);
      const boxHeight = minHeight + (rows.length - 1) * extraSpace;
      if (style.boxStyle === 'tint') builder.addRect(x, y, width, boxHeight, 'tint');
      else builder.addFrame({ x, y, width, height: boxHeight }, HAIRLINE, 'accent');
      const spacedRows = rows.map((row) => ({ ...row, spaceBefore: row.spaceBefore + extraSpace }));
      drawRows(builder, spacedRows, x + padding, y + 0.8 * padding);
    },
  };
}
