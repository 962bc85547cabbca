import { createIssueContent } from '@inkfold/core/issue/createIssueContent';
import type { PaperStyleId } from '@inkfold/core/primitives';
import type { Block } from '@inkfold/core/typesetting/articles/Article';
import { createArticle } from '@inkfold/core/typesetting/articles/createArticle';
import { createLayoutContext } from '@inkfold/core/typesetting/LayoutContext';
import type { LayoutOptions } from '@inkfold/core/typesetting/LayoutOptions';
import { createBodyRows } from '@inkfold/core/typesetting/modules/createBodyRows';
import type { Page } from '@inkfold/core/typesetting/Page';
import { PageBuilder } from '@inkfold/core/typesetting/PageBuilder';
import type { Passage } from '@inkfold/core/typesetting/text/Passage';
import { drawRows, measureRows, type Row } from '@inkfold/core/typesetting/text/Row';

export const PRINT_COLUMN_WIDTH = 164;

interface BlockOptions {
  width?: number;
  style?: PaperStyleId;
  geometry?: LayoutOptions['geometry'];
}

export function createParagraph(passage: Omit<Passage, 'id'>, fields = {}): Block {
  return { kind: 'text', role: 'body', passage: { id: passage.text, ...passage }, ...fields };
}

/** Returns the rows of an English story that consists of `blocks`. */
export function createStoryRows(blocks: Block[], options: BlockOptions = {}): Row[] {
  const { width = PRINT_COLUMN_WIDTH, style = 'classic' } = options;
  const { geometry = { medium: 'print', paperSize: 'a4' } } = options;
  const content = createIssueContent({ title: 'Test', date: '2027-01-10', language: 'en', style });
  const context = createLayoutContext(content, { geometry });
  const article = createArticle('post', 'story', { blocks });
  return createBodyRows(context, article, { width, scale: 1, hasDropCap: false });
}

/** Returns a page that is exactly as large as the one column of `blocks` on it. */
export function drawBlocks(blocks: Block[], options: BlockOptions = {}): Page {
  const rows = createStoryRows(blocks, options);
  const builder = new PageBuilder(1, options.width ?? PRINT_COLUMN_WIDTH, measureRows(rows));
  drawRows(builder, rows, 0, 0);
  return builder.page;
}
