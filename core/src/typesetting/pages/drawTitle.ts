import type { IssueContent } from '../../issue/IssueContent';
import { getTitlePassage } from '../articles/getTitlePassage';
import { addPhotoElement, getAspectRatio } from '../figures/drawPhoto';
import type { LayoutContext } from '../LayoutContext';
import type { Rect } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import { createTextRows } from '../text/createTextRows';
import { drawRows, measureRows, type Row } from '../text/Row';
import type { TextStyle } from '../text/TextStyle';
import { createHeadlineStyle } from '../textStyles';

type TitleFormat = Pick<TextStyle, 'align' | 'color'>;

const SHRINK_FACTOR = 0.93;

/** Returns the title at the largest size at which it fits `height` without splitting a word. */
function fitTitleRows(
  context: LayoutContext,
  content: IssueContent,
  format: TitleFormat,
  { width, height }: Pick<Rect, 'width' | 'height'>,
): Row[] {
  const passage = getTitlePassage(content);
  const words = passage.text.split(' ');
  for (let size = height / 1.12; ; size *= SHRINK_FACTOR) {
    const style = createHeadlineStyle(context, 'masthead', size, { ...format, leading: 1.1 });
    const fitsEveryWord = words.every((word) => measureLine(word, style) <= width);
    if (!fitsEveryWord && size > height / 3) continue;
    const rows = createTextRows(passage, style, width);
    if (measureRows(rows) <= height || size < 1) return rows;
  }
}

/** Draws the paper's title in `rect`, after the logo if it has one. */
export function drawTitle(
  context: LayoutContext,
  builder: PageBuilder,
  content: IssueContent,
  rect: Rect,
  format: TitleFormat,
): void {
  const { logo } = content;
  let inset = 0;
  if (logo) {
    const width = Math.min(0.8 * rect.height * getAspectRatio(logo), 0.24 * rect.width);
    const height = width / getAspectRatio(logo);
    const y = rect.y + (rect.height - height) / 2;
    addPhotoElement(builder, logo, { x: rect.x, y, width, height });
    inset = width + 0.2 * rect.height;
  }
  const rows = fitTitleRows(context, content, format, { ...rect, width: rect.width - inset });
  drawRows(builder, rows, rect.x + inset, rect.y + (rect.height - measureRows(rows)) / 2);
}
