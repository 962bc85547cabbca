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

/**
 * Returns the title at the largest size at which it fits `height` without splitting a word, and its
 * width on one line.
 */
function fitTitleRows(
  context: LayoutContext,
  content: IssueContent,
  format: TitleFormat,
  { width, height }: Pick<Rect, 'width' | 'height'>,
): { rows: Row[]; lineWidth: number } {
  const passage = getTitlePassage(content);
  const words = passage.text.split(' ');
  for (let size = height / 1.12; ; size *= SHRINK_FACTOR) {
    const style = createHeadlineStyle(context, 'masthead', size, { ...format, leading: 1.1 });
    const fitsEveryWord = words.every((word) => measureLine(word, style) <= width);
    if (!fitsEveryWord && size > height / 3) continue;
    const rows = createTextRows(passage, style, width);
    if (measureRows(rows) <= height || size < 1)
      return { rows, lineWidth: measureLine(passage.text, style) };
  }
}

/** Returns the plate of `logo` at the left of `rect`. */
function getLogoPlate(logo: Photo, rect: Rect): Rect {
  const margin = 2 * LOGO_PADDING_RATIO * rect.height;
  const aspectRatio = getAspectRatio(logo);
  const logoWidth = Math.min((rect.height - margin) * aspectRatio, 0.24 * rect.width);
  const height = logoWidth / aspectRatio + margin;
  return { x: rect.x, y: rect.y + (rect.height - height) / 2, width: logoWidth + margin, height };
}

/** A stored logo is opaque, so it stands on a white plate, also on a colour band or a dark page. */
function drawLogo(builder: PageBuilder, logo: Photo, plate: Rect, padding: number): void {
  const width = plate.width - 2 * padding;
  const height = plate.height - 2 * padding;
  const getArc = (dx: number, dy: number) =>
    `a${padding} ${padding} 0 0 1 ${dx * padding} ${dy * padding}`;
  const outline = `M${padding} 0h${width}${getArc(1, 1)}v${height}${getArc(-1, 1)}h${-width}${getArc(-1, -1)}v${-height}${getArc(1, -1)}z`;
  builder.addPath(plate, outline, { fill: 'logoPlate' });
  addPhotoElement(builder, logo, { x: plate.x + padding, y: plate.y + padding, width, height });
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
  const plate = logo && getLogoPlate(logo, rect);
  const inset = plate ? plate.width + 0.2 * rect.height : 0;
  const width = rect.width - inset;
  const { rows, lineWidth } = fitTitleRows(context, content, format, { ...rect, width });
  if (logo && plate) {
    // The logo stays beside a centred title.
    const offset = format.align === 'center' ? Math.max(0, width - lineWidth) / 2 : 0;
    drawLogo(builder, logo, { ...plate, x: plate.x + offset }, LOGO_PADDING_RATIO * rect.height);
  }
  drawRows(builder, rows, rect.x + inset, rect.y + (rect.height - measureRows(rows)) / 2);
}
