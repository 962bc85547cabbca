import { groupItems } from '../../composition/groupItems';
import type { Article, TextBlock } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import { HAIRLINE } from '../PageBuilder';
import type { Row } from '../text/Row';
import { createBodyRows } from './createBodyRows';
import { createHeartRows } from './createHeartRows';

/** The space above and below the rule between two briefs. A screen needs taller tap targets. */
const RULE_MARGIN_EM = { print: 0.5, screen: 0.7 };

/** Returns the rows of an article of briefs. Each post is a rule and its unbroken text. */
export function createBriefRows(context: LayoutContext, article: Article, width: number): Row[] {
  const margin = RULE_MARGIN_EM[context.isScreen ? 'screen' : 'print'] * context.bodySize;
  const ruleRow: Row = {
    height: margin,
    spaceBefore: margin,
    keepsWithNext: true,
    draw: (builder, x, y) => builder.addRect(x, y, width, HAIRLINE, 'rule'),
  };
  const createEntryRows = (blocks: TextBlock[]) =>
    createHeartRows(context, blocks[0]?.target, { width, isCentered: false }, (textWidth) =>
      createBodyRows(
        context,
        { ...article, blocks },
        { width: textWidth, scale: 1, hasDropCap: false },
      ),
    ).map((row, index, rows) => ({ ...row, keepsWithNext: index < rows.length - 1 }));
  const textBlocks = article.blocks.filter((block) => block.kind === 'text');
  const entries = [...groupItems(textBlocks, (block) => block.target).values()];
  return entries.flatMap((blocks) => [ruleRow, ...createEntryRows(blocks)]);
}
