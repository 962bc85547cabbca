import type { Block } from '../articles/Article';
import type { LayoutContext } from '../LayoutContext';
import type { LineBox } from '../Page';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import { createTextRows } from '../text/createTextRows';
import { addSpaceBefore, decorateFirstRow, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';
import { createTextStyle } from '../textStyles';

/** Makes `box` a link to `anchorId`, with that anchor's page number at its right edge. */
export function addPageLink(
  builder: PageBuilder,
  link: { anchorId: string; title: string },
  numberStyle: TextStyle,
  box: LineBox,
): void {
  const { anchorId, title } = link;
  builder.page.references.push({ anchorId, box, style: { ...numberStyle, align: 'right' } });
  builder.addRegion({ kind: 'link', anchorId }, title, { ...box, height: numberStyle.lineHeight });
}

/** A poll option: its text and percentage above a bar. */
export function createBarRows(
  context: LayoutContext,
  { passage, fraction, valueText }: Extract<Block, { kind: 'bar' }>,
  style: TextStyle,
  width: number,
): Row[] {
  const valueStyle = createTextStyle(context, 'bold', style.fontSize, { align: 'right' });
  const textWidth = width - measureLine(valueText, valueStyle) - style.fontSize / 2;
  const textRows = createTextRows(passage, { ...style, align: 'left' }, textWidth);
  const barHeight = 0.5 * style.fontSize;
  const barRow: Row = {
    height: barHeight,
    spaceBefore: 0.15 * style.fontSize,
    keepsWithNext: false,
    draw(builder, x, y) {
      builder.addRect(x, y + barHeight - HAIRLINE, width, HAIRLINE, 'rule');
      if (fraction > 0) builder.addRect(x, y, width * fraction, barHeight, 'accent');
    },
  };
  const labelledRows = decorateFirstRow(textRows, (builder, x, y) =>
    builder.addLabel(valueText, valueStyle, { x, y, width }),
  ).map((row) => ({ ...row, keepsWithNext: true }));
  return [...addSpaceBefore(labelledRows, 0.5 * style.fontSize), barRow];
}
