import { getTextLength, type Article, type BlockRole } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import { getRaggedStyle, type TextStyle } from '../text/TextStyle';
import { createCaptionStyle, createKickerStyle, createTextStyle } from '../textStyles';

/** Longer serious news is aligned left, because centred lines are slow to read. */
const MAX_CENTERED_NOTICE_LENGTH = 420;

export function isCenteredNotice(article: Article): boolean {
  return (
    article.variant === 'notice' &&
    getTextLength(article) <= MAX_CENTERED_NOTICE_LENGTH &&
    article.blocks.every((block) => block.kind === 'text' && block.marker === undefined)
  );
}

export function createBodyStyle(
  context: LayoutContext,
  article: Article,
  scale: number,
): TextStyle {
  const { bodySize, isLargePrint, style } = context;
  const size = bodySize * scale;
  if (isLargePrint) return createTextStyle(context, 'body', bodySize);
  const isPlainText = article.blocks.every(
    (block) => block.kind === 'text' && block.marker === undefined,
  );
  const raggedAlign = isPlainText ? style.headlineAlign : 'left';
  switch (article.variant) {
    case 'quote':
      return createTextStyle(context, 'quote', size * style.headlineScale, {
        align: 'center',
        leading: 1.22,
      });
    case 'notice':
      return createTextStyle(context, 'body', size, {
        align: isCenteredNotice(article) ? 'center' : 'left',
        leading: 1.45,
      });
    case 'story':
      return scale > 1
        ? createTextStyle(context, 'body', size, { align: raggedAlign })
        : createTextStyle(context, 'body', size, { align: 'justify', isHyphenated: true });
    case 'series':
      return createTextStyle(context, article.sequence === 'first' ? 'italic' : 'body', size, {
        align: raggedAlign,
      });
    case 'short':
    case 'picture':
      return createTextStyle(context, 'body', size, { align: raggedAlign });
    case 'briefs':
    case 'note':
    case 'box':
    case 'table':
      return createTextStyle(context, 'body', size);
  }
}

export function getBlockStyle(
  context: LayoutContext,
  role: BlockRole,
  bodyStyle: TextStyle,
): TextStyle {
  switch (role) {
    case 'body':
      return bodyStyle;
    case 'verse':
    case 'bullet':
      return getRaggedStyle(bodyStyle);
    case 'strong':
      return { ...bodyStyle, fontId: context.style.fonts.bold };
    case 'letter':
      return createTextStyle(context, 'italic', context.bodySize);
    case 'signature':
    case 'hearts':
      return createCaptionStyle(context);
    case 'label':
      return { ...createKickerStyle(context), lineHeight: bodyStyle.lineHeight };
    case 'footnote':
      return createTextStyle(context, 'italic', context.bodySize * 0.7, {
        color: 'muted',
        align: bodyStyle.align === 'center' ? 'center' : 'right',
      });
  }
}
