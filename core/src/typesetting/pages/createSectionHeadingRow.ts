import type { ArticleSection } from '../articles/Article';
import { drawIcon } from '../figures/icons';
import type { LayoutContext } from '../LayoutContext';
import { HAIRLINE } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import type { Row } from '../text/Row';
import { createHeadlineStyle, createKickerStyle } from '../textStyles';

function createLabelRow(context: LayoutContext, title: string): Row {
  const { width } = context.frame;
  const style = createKickerStyle(context, { color: 'muted', leading: 1.8 });
  return {
    height: style.lineHeight,
    spaceBefore: 0,
    keepsWithNext: true,
    draw(builder, x, y) {
      builder.addLabel(title, style, { x, y, width });
      builder.addRect(x, y + style.lineHeight, width, 0.75, 'text');
    },
  };
}

/** The title of a section across the page, on one line. */
export function createSectionHeadingRow(context: LayoutContext, section: ArticleSection): Row {
  if (section.placement === 'labelled') return createLabelRow(context, section.title);
  const { frame, bodySize, style, isWide } = context;
  const { width } = frame;
  const { title } = section;
  const headingStyle = style.sectionHeadingStyle;
  const preferredSize = bodySize * style.headlineScale * (isWide ? 1.8 : 1.15);
  const role = headingStyle === 'rules' ? 'headline' : 'masthead';
  const emWidth = measureLine(title, createHeadlineStyle(context, role, 10)) / 10;
  const size = Math.min(preferredSize, frame.height / 12, (0.86 * width) / emWidth);
  const titleStyle = createHeadlineStyle(context, role, size, {
    leading: 1.6,
    align: headingStyle === 'rules' || headingStyle === 'ornament' ? 'center' : 'left',
    color: headingStyle === 'band' ? 'onBand' : 'accent',
  });
  const height = titleStyle.lineHeight;
  return {
    height,
    spaceBefore: 0,
    keepsWithNext: true,
    draw(builder, x, y) {
      const inset = headingStyle === 'band' ? 0.03 * width : 0;
      if (headingStyle === 'band') builder.addRect(x, y, width, height, 'band');
      const box = { x: x + inset, y, width: width - 2 * inset };
      const titleWidth = builder.addLabel(title, titleStyle, box);
      if (headingStyle === 'title') builder.addRect(x, y + height - 2, width, 2, 'accent');
      if (headingStyle === 'rules') builder.addRect(x, y + height, width, HAIRLINE, 'text');
      const ruleWidth = (width - titleWidth) / 2 - 1.4 * size;
      if (headingStyle !== 'ornament' || ruleWidth <= 0) return;
      const iconSize = 0.5 * size;
      const middle = y + height / 2;
      builder.addRect(x, middle, ruleWidth, HAIRLINE, 'accent');
      builder.addRect(x + width - ruleWidth, middle, ruleWidth, HAIRLINE, 'accent');
      for (const iconX of [x + ruleWidth, x + width - ruleWidth - iconSize]) {
        const position = { x: iconX, y: middle - iconSize / 2, size: iconSize };
        drawIcon(builder, 'diamond', position, 'accent');
      }
    },
  };
}
