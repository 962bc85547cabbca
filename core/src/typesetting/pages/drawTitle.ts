import type { IssueContent } from '../../issue/IssueContent';
import type { Photo } from '../../primitives';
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
const LOGO_PADDING_RATIO = 0.08;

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

/**
 * Draws `logo` at the left of `rect`, and returns the width that it takes. A stored logo is opaque,
 * so it stands on a white plate, which looks intended on a colour band and on a dark page.
 */
function drawLogo(builder: PageBuilder, logo: Photo, rect: Rect): number {
  const padding = LOGO_PADDING_RATIO * rect.height;
  const aspectRatio = getAspectRatio(logo);
  const width = Math.min((rect.height - 2 * padding) * aspectRatio, 0.24 * rect.width);
  const height = width / aspectRatio;
  const y = rect.y + (rect.height - height) / 2;
  const plate = {
    x: rect.x,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
  const getArc = (dx: number, dy: number) =>
    `a${padding} ${padding} 0 0 1 ${dx * padding} ${dy * padding}`;
  const outline = `M${padding} 0h${width}${getArc(1, 1)}v${height}${getArc(-1, 1)}h${-width}${getArc(-1, -1)}v${-height}${getArc(1, -1)}z`;
  builder.addPath(plate, outline, { fill: 'logoPlate' });
  addPhotoElement(builder, logo, { x: rect.x + padding, y, width, height });
  return plate.width;
}

/** Draws the paper's title in `rect`, after the logo if it has one. */
export function drawTitle(
  context: LayoutContext,
  builder: PageBuilder,
  content: IssueContent,
  rect: Rect,
  format: TitleFormat,
): void {
  const inset = content.logo ? drawLogo(builder, content.logo, rect) + 0.2 * rect.height : 0;
  const rows = fitTitleRows(context, content, format, { ...rect, width: rect.width - inset });
  drawRows(builder, rows, rect.x + inset, rect.y + (rect.height - measureRows(rows)) / 2);
}
