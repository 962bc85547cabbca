import type { Article, Block, TextBlock } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import {
  addTapTarget,
  createDropCapRows,
  createTextRows,
  getPassageStyle,
} from '../text/createTextRows';
import { addSpaceBefore, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';
import { createHeadlineStyle } from '../textStyles';
import { createBodyStyle, getBlockStyle } from './blockStyles';
import { createBarRows } from './createEntryRows';
import {
  createLetterRows,
  createListItemRows,
  createVerseRows,
  isListItem,
} from './createHangingRows';
import { createPortraitRows } from './createPortraitRows';
import { createTableRows } from './createTableRows';

export interface BodyFormat {
  width: number;
  /** Multiplies the body size. Enlarged text is ragged. */
  scale: number;
  hasDropCap: boolean;
}

/** What the blocks of one article share. */
interface Body extends Omit<BodyFormat, 'scale'> {
  context: LayoutContext;
  blocks: Block[];
  bodyStyle: TextStyle;
}

const MIN_PROSE_LENGTH = 60;
const SENTENCE_END = /[.!?…。！？]\P{L}{0,2}$/u;
const MIN_THREE_LINE_CAP_LENGTH = 130;
/** A paragraph of up to this many lines stays in one column. */
const MAX_UNBROKEN_ROW_COUNT = 5;
/** The space between two blocks, in lines. Justified text keeps its lines level across columns. */
const BLOCK_SPACES = { justified: 1, ragged: 0.45 };

function isParagraph(block: Block | undefined): block is TextBlock {
  return block?.kind === 'text' && block.role === 'body' && !isListItem(block);
}

/** A short block is a greeting or an entry, unless it is a sentence with a blank line after it. */
function endsParagraph({ passage: { text } }: TextBlock, next: TextBlock): boolean {
  return text.length >= MIN_PROSE_LENGTH || (Boolean(next.isSpaced) && SENTENCE_END.test(text));
}

function createDropCapBlockRows(
  context: LayoutContext,
  { passage }: TextBlock,
  style: TextStyle,
  width: number,
): Row[] | null {
  if (style.align === 'center') return null;
  const getCapStyle = (size: number) =>
    createHeadlineStyle(context, 'leadHeadline', size, { color: 'accent' });
  const createRows = (lineCount: number, allowsShortLine: boolean) =>
    createDropCapRows(passage, style, width, { lineCount, allowsShortLine, getCapStyle });
  const allowsThreeLines =
    style.align === 'justify' &&
    width > 14 * style.fontSize &&
    passage.text.length >= MIN_THREE_LINE_CAP_LENGTH;
  return (allowsThreeLines ? createRows(3, false) : null) ?? createRows(2, true);
}

function introducesBlock({ passage }: TextBlock, next: Block | undefined): boolean {
  return next !== undefined && passage.text.endsWith(':');
}

/** Keeps a short paragraph whole, and two lines of a longer one together at each end. */
function keepLinesTogether(rows: Row[], keepsWithNext: boolean): void {
  const lastIndex = rows.length - 1;
  rows.forEach((row, index) => {
    const isKept = rows.length <= MAX_UNBROKEN_ROW_COUNT || index === 0 || index === lastIndex - 1;
    row.keepsWithNext ||= index === lastIndex ? keepsWithNext : isKept;
  });
}

function createBlockLines(body: Body, block: TextBlock, index: number, isIndented: boolean): Row[] {
  const { context, blocks, bodyStyle, width, hasDropCap } = body;
  const style = getBlockStyle(context, block.role, bodyStyle);
  const { passage: name, portrait } = block;
  if (portrait) return createPortraitRows(context, { name, portrait }, style, width);
  if (isListItem(block)) return createListItemRows(context, block, blocks, style, width);
  if (block.role === 'verse') return createVerseRows(block, style, width);
  if (block.role === 'letter') return createLetterRows(block, style, width);
  const allowsDropCap = hasDropCap && index === 0 && block.role === 'body';
  const dropCapRows = allowsDropCap ? createDropCapBlockRows(context, block, style, width) : null;
  const indent = isIndented ? { width: style.fontSize, lineCount: 1 } : undefined;
  return dropCapRows ?? createTextRows(block.passage, style, width, { indent });
}

/** A paragraph that follows another is indented in justified text, and spaced in ragged text. */
function createTextBlockRows(body: Body, block: TextBlock, index: number): Row[] {
  const { blocks, bodyStyle, width } = body;
  const { passage, target } = block;
  const previous = blocks[index - 1];
  const isJustified = getPassageStyle(passage, bodyStyle).align === 'justify';
  const followsProse =
    isParagraph(block) && isParagraph(previous) && endsParagraph(previous, block);
  const isIntroduction = introducesBlock(block, blocks[index + 1]);
  const isLabel = isIntroduction && passage.text.length < MIN_PROSE_LENGTH;
  const isIndented = followsProse && isJustified && !isLabel;
  const lines = createBlockLines(body, block, index, isIndented);
  keepLinesTogether(lines, block.keepsWithNext || block.role === 'strong' || isIntroduction);
  const rows = target ? addTapTarget(lines, target, passage, width) : lines;
  const isSpaced = block.isSpaced || followsProse || previous?.kind === 'table';
  if (isIndented || !isSpaced) return rows;
  const lineCount = BLOCK_SPACES[isJustified ? 'justified' : 'ragged'];
  return addSpaceBefore(rows, lineCount * bodyStyle.lineHeight);
}

function createBlockRows(body: Body, block: Block, index: number): Row[] {
  const { context, bodyStyle, width } = body;
  const medium = context.isScreen ? 'screen' : 'print';
  switch (block.kind) {
    case 'bar':
      return createBarRows(context, block, bodyStyle, width);
    case 'table':
      return addSpaceBefore(
        createTableRows(context, block, width),
        BLOCK_SPACES.ragged * bodyStyle.lineHeight,
      );
    case 'text':
      return (block.medium ?? medium) === medium ? createTextBlockRows(body, block, index) : [];
  }
}

/** Returns the rows of all the article's blocks for one column width. */
export function createBodyRows(
  context: LayoutContext,
  article: Article,
  { width, scale, hasDropCap }: BodyFormat,
): Row[] {
  const { blocks } = article;
  const bodyStyle = createBodyStyle(context, article, scale);
  const body = { context, blocks, bodyStyle, width, hasDropCap };
  const rows: Row[] = [];
  blocks.forEach((block, index) => rows.push(...createBlockRows(body, block, index)));
  return rows;
}
