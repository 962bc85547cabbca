import type { ArticleSection } from '../articles/Article';
import { drawIcon } from '../figures/icons';
import type { LayoutContext } from '../LayoutContext';
import type { Row } from '../modules/Row';
import { HAIRLINE } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import { createHeadlineStyle } from '../textStyles';

/** The title of a section across the page, on one line. */
export function createSectionHeadRow(context: LayoutContext, section: ArticleSection): Row {
  const { frame, bodySize, style, columnCount } = context;
  const { width } = frame;
  const { title } = section;
  const headStyle = style.sectionHeadStyle;
  const chapterScale = section.placement === 'chapter' ? 1.8 : 1;
  const preferredSize =
    bodySize * style.headlineScale * (columnCount < 3 ? 1.15 : 1.8) * chapterScale;
  const role = headStyle === 'rules' ? 'headline' : 'masthead';
  const emWidth = measureLine(title, createHeadlineStyle(context, role, 10)) / 10;
  const size = Math.min(preferredSize, frame.height / 12, (0.86 * width) / emWidth);
  const titleStyle = createHeadlineStyle(context, role, size, {
    leading: 1.6,
    align: headStyle === 'rules' || headStyle === 'ornament' ? 'center' : 'left',
    color: headStyle === 'band' ? 'onBand' : 'accent',
  });
  const height = titleStyle.lineHeight;
  return {
    height,
    spaceBefore: 0,
    keepsWithNext: true,
    draw(builder, x, y) {
      const inset = headStyle === 'band' ? 0.03 * width : 0;
      if (headStyle === 'band') builder.addRect(x, y, width, height, 'band');
      const box = { x: x + inset, y, width: width - 2 * inset };
      const titleWidth = builder.addLabel(title, titleStyle, box);
      if (headStyle === 'title') builder.addRect(x, y + height - 2, width, 2, 'accent');
      if (headStyle === 'rules') builder.addRect(x, y + height, width, HAIRLINE, 'text');
      const ruleWidth = (width - titleWidth) / 2 - 1.4 * size;
      if (headStyle !== 'ornament' || ruleWidth <= 0) return;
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
