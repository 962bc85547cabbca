import type { LayoutContext } from '../LayoutContext';
import { createTextRows } from '../text/createTextRows';
import type { Passage } from '../text/Passage';
import { drawRows, measureRows, type Row } from '../text/Row';
import { createHeadlineStyle } from '../textStyles';

const RULE_THICKNESS = 2;

/** Returns the title of a `table` article: on a colour band if the style has bands, else above a rule. */
export function createTitleBarRows(
  context: LayoutContext,
  title: Passage | null,
  width: number,
): Row[] {
  const { bodySize, style, isWide } = context;
  const hasBand = style.sectionHeadingStyle === 'band';
  const size = bodySize * style.headlineScale * (isWide ? 1.35 : 1.15);
  const titleStyle = hasBand
    ? createHeadlineStyle(context, 'leadHeadline', size, { color: 'onBand' })
    : createHeadlineStyle(context, 'headline', size, { color: 'accent' });
  const inset = hasBand ? 0.6 * bodySize : 0;
  const padding = 0.3 * bodySize;
  const rows = createTextRows(title, titleStyle, width - 2 * inset);
  const textTop = hasBand ? padding : 0;
  const height = textTop + measureRows(rows) + padding + (hasBand ? 0 : RULE_THICKNESS);
  const draw: Row['draw'] = (builder, x, y) => {
    if (hasBand) builder.addRect(x, y, width, height, 'band');
    else builder.addRect(x, y + height - RULE_THICKNESS, width, RULE_THICKNESS, 'accent');
    drawRows(builder, rows, x + inset, y + textTop);
  };
  return [{ height, spaceBefore: 0, keepsWithNext: true, draw }];
}
