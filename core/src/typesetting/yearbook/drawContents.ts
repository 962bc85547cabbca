import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import type { LayoutContext } from '../LayoutContext';
import { addPageLink } from '../modules/createEntryRows';
import { HAIRLINE } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import type { TextStyle } from '../text/TextStyle';
import { createCaptionStyle, createHeadlineStyle } from '../textStyles';
import type { PageCursor } from './BookPages';
import type { Chapter } from './listChapters';

const MAX_ENTRY_HEIGHT = 58;
const NUMBER_WIDTH = 48;
const SEPARATOR = '  ·  ';

/** Returns as many of the chapter's headlines as fit on one line. Sad news is not advertised. */
function formatTeaser({ articles }: Chapter, style: TextStyle, width: number): string {
  const headlines = articles.map(({ variant, tone, headline }) => {
    const hasOwnHeadline = !['briefs', 'note', 'table'].includes(variant);
    const isAdvertised = hasOwnHeadline && (tone === 'light' || tone === 'neutral');
    return isAdvertised && headline?.text;
  });
  let teaser = '';
  for (const headline of uniq(compact(headlines))) {
    const longerTeaser = compact([teaser, headline]).join(SEPARATOR);
    if (measureLine(longerTeaser, style) <= width) teaser = longerTeaser;
  }
  return teaser;
}

/** Draws an entry for each of `chapters`. They are at most 16, so one page holds them. */
export function drawContents(
  context: LayoutContext,
  { builder, top }: PageCursor,
  chapters: Chapter[],
): void {
  const { frame, isLargePrint, style } = context;
  const { x, width } = frame;
  const entryHeight = Math.min(MAX_ENTRY_HEIGHT, (frame.y + frame.height - top) / chapters.length);
  const titleSize = isLargePrint ? context.bodySize : 14 * style.headlineScale;
  const titleStyle = createHeadlineStyle(context, 'headline', titleSize);
  const teaserStyle = createCaptionStyle(context);
  const textWidth = width - NUMBER_WIDTH;
  chapters.forEach((chapter, index) => {
    const { id, title } = chapter;
    const teaser = isLargePrint ? '' : formatTeaser(chapter, teaserStyle, textWidth);
    const textHeight = titleStyle.lineHeight + (teaser ? teaserStyle.lineHeight : 0);
    const entryTop = top + index * entryHeight;
    const y = entryTop + (entryHeight - textHeight) / 2;
    if (index > 0) builder.addRect(x, entryTop, width, HAIRLINE, 'rule');
    builder.addLabel(title, titleStyle, { x, y, width: textWidth });
    builder.addLabel(teaser, teaserStyle, { x, y: y + titleStyle.lineHeight, width: textWidth });
    addPageLink(
      builder,
      { anchorId: id, title },
      { ...titleStyle, color: 'accent' },
      { x, y, width },
    );
  });
}
