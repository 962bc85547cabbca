import { compact } from 'es-toolkit/array/compact';

import { getYear } from '../../calendar/yearlyDates';
import { getYearbookText } from '../../paperText/yearbookText';
import type { Photo } from '../../primitives';
import type { Yearbook } from '../../yearbook/Yearbook';
import { getEditionLabel } from '../articles/getTitlePassage';
import type { LayoutContext } from '../LayoutContext';
import type { Page, Rect } from '../Page';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { drawTitle } from '../pages/drawTitle';
import { createTextRows } from '../text/createTextRows';
import { drawRows } from '../text/Row';
import { createCaptionStyle, createKickerStyle, createTextStyle } from '../textStyles';
import type { BookPages } from './BookPages';
import { drawPhotoWall } from './drawPhotoWall';
import { formatIssueRange } from './listChapters';

const TITLE_HEIGHT = 132;
const TITLE_PADDING = 24;
const YEAR_HEIGHT = 104;
const BACK_TITLE_HEIGHT = 72;
const PANEL_GAP = 4;

function drawTitlePanel({ context, paper }: BookPages, builder: PageBuilder, rect: Rect): void {
  const padding = (TITLE_PADDING * rect.height) / TITLE_HEIGHT;
  builder.addRect(rect.x, rect.y, rect.width, rect.height, 'band');
  const titleRect = {
    x: rect.x + TITLE_PADDING,
    y: rect.y + padding,
    width: rect.width - 2 * TITLE_PADDING,
    height: rect.height - 2 * padding,
  };
  drawTitle(context, builder, paper, titleRect, { align: 'center', color: 'onBand' });
}

function drawYearPanel({ context, paper }: BookPages, builder: PageBuilder, rect: Rect): void {
  const format = { align: 'center', color: 'onBand' } as const;
  const labelStyle = { ...createKickerStyle(context, format), tracking: 0.3 };
  const yearStyle = createTextStyle(context, 'bold', 54, { ...format, leading: 1.05 });
  const y = rect.y + (rect.height - labelStyle.lineHeight - yearStyle.lineHeight) / 2;
  builder.addRect(rect.x, rect.y, rect.width, rect.height, 'band');
  builder.addLabel(getEditionLabel(paper), labelStyle, { ...rect, y });
  const yearBox = { ...rect, y: y + labelStyle.lineHeight };
  builder.addLabel(String(getYear(paper.date)), yearStyle, yearBox);
}

function getPictureRect({ frame }: LayoutContext, topInset: number, bottomInset: number): Rect {
  return { ...frame, y: frame.y + topInset, height: frame.height - topInset - bottomInset };
}

export function layoutFrontCover(book: BookPages, photos: Photo[]): Page {
  const { frame } = book.context;
  const builder = book.addBlankPage();
  drawTitlePanel(book, builder, { ...frame, height: TITLE_HEIGHT });
  const rect = getPictureRect(book.context, TITLE_HEIGHT + PANEL_GAP, YEAR_HEIGHT + PANEL_GAP);
  drawPhotoWall(builder, photos, rect, 'fewest');
  const y = frame.y + frame.height - YEAR_HEIGHT;
  drawYearPanel(book, builder, { ...frame, y, height: YEAR_HEIGHT });
  return builder.page;
}

/** The inside of the front cover: a bookplate, and the issues that the book holds. */
export function layoutBookplate(book: BookPages, yearbook: Yearbook): void {
  const { context, paper } = book;
  const { frame, text } = context;
  const yearbookText = getYearbookText(context.language);
  const builder = book.addBlankPage();
  const plate = {
    x: frame.x + 0.15 * frame.width,
    y: frame.y + 0.3 * frame.height,
    width: 0.7 * frame.width,
    height: 150,
  };
  builder.addFrame(plate, 1.1, 'accent');
  const ownerBox = { ...plate, y: plate.y + 30 };
  builder.addLabel(yearbookText.owner, createKickerStyle(context, { align: 'center' }), ownerBox);
  builder.addRect(plate.x + 36, plate.y + 108, plate.width - 72, HAIRLINE, 'muted');

  const firstDate = yearbook.issues[0]?.content.date ?? paper.date;
  const period = yearbookText.formatPeriod(text.formatDate(firstDate), text.formatDate(paper.date));
  const note = compact([formatIssueRange(yearbook, yearbook.issues), period]).join(' · ');
  const noteStyle = createCaptionStyle(context, { align: 'center' });
  const rows = createTextRows({ id: 'bookplate/note', text: note }, noteStyle, plate.width);
  drawRows(builder, rows, plate.x, plate.y + plate.height + context.moduleGap);
}

function listPhotoKeys(page: Page): string[] {
  return page.elements.flatMap((element) => (element.kind === 'photo' ? element.photo.key : []));
}

/** Shows those of `photos` that the front cover does not. */
export function layoutBackCover(book: BookPages, photos: Photo[], frontCover: Page): void {
  const { frame } = book.context;
  const frontKeys = listPhotoKeys(frontCover);
  const builder = book.addBlankPage();
  const otherPhotos = photos.filter(({ key }) => !frontKeys.includes(key));
  const rect = getPictureRect(book.context, 0, BACK_TITLE_HEIGHT + PANEL_GAP);
  drawPhotoWall(builder, otherPhotos, rect, 'most');
  const y = frame.y + frame.height - BACK_TITLE_HEIGHT;
  drawTitlePanel(book, builder, { ...frame, y, height: BACK_TITLE_HEIGHT });
}
