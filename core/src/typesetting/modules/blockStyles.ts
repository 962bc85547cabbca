import type { Article, BlockRole } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import { getRaggedStyle, type TextStyle } from '../text/TextStyle';
import { createCaptionStyle, createKickerStyle, createTextStyle } from '../textStyles';

export function createBodyStyle(
  context: LayoutContext,
  { variant }: Article,
  scale: number,
): TextStyle {
  const { bodySize, isLargePrint, style } = context;
  if (isLargePrint) return createTextStyle(context, 'body', bodySize);
  if (variant === 'quote') {
    const size = bodySize * scale * style.headlineScale;
    return createTextStyle(context, 'quote', size, { align: 'center', leading: 1.22 });
  }
  const isEnlarged = scale > 1;
  const raggedAlign =
    isEnlarged && variant !== 'box' && variant !== 'note' ? style.headlineAlign : 'left';
  return createTextStyle(context, 'body', bodySize * scale, {
    align: variant === 'story' && !isEnlarged ? 'justify' : raggedAlign,
    isHyphenated: variant === 'story' && !isEnlarged,
  });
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
    case 'signature':
    case 'hearts':
      return createCaptionStyle(context);
    case 'label':
      return { ...createKickerStyle(context), lineHeight: bodyStyle.lineHeight };
    case 'footnote':
      return createTextStyle(context, 'italic', context.bodySize * 0.7, {
        color: 'muted',
        align: 'right',
      });
  }
}
