import { getYear } from '../../calendar/yearlyDates';
import { getYearbookText } from '../../paperText/yearbookText';
import type { PaperSize } from '../../primitives';
import { listCoverPhotos } from '../../yearbook/listCoverPhotos';
import { listCreditedPeople } from '../../yearbook/listCreditedPeople';
import type { Yearbook } from '../../yearbook/Yearbook';
import { createLayoutContext, type LayoutContext } from '../LayoutContext';
import type { Page } from '../Page';
import { drawNoteLines } from '../pages/fillers';
import { BookPages } from './BookPages';
import { drawContents } from './drawContents';
import { drawYearNumbers } from './drawYearNumbers';
import { layoutChapters } from './layoutChapters';
import { layoutBackCover, layoutBookplate, layoutFrontCover } from './layoutCovers';
import { layoutPeopleIndex, listItemEntries, type ItemEntry } from './layoutPeopleIndex';
import { listChapters, type Chapter } from './listChapters';

/** The inner margin is wider than the outer by this many points, which the binding hides. */
export const BINDING_WIDTH = 20;
/** A folded sheet holds this many pages. */
const PAGES_PER_SHEET = 4;
/** The year in numbers and the back cover. */
const CLOSING_PAGE_COUNT = 2;

/** Returns the context for a page without the strip that the binding hides. */
function createBookContext({ paper }: Yearbook, paperSize: PaperSize): LayoutContext {
  const context = createLayoutContext(paper, { geometry: { medium: 'print', paperSize } });
  const { pageWidth, frame } = context;
  return {
    ...context,
    pageWidth: pageWidth - BINDING_WIDTH,
    frame: { ...frame, width: frame.width - BINDING_WIDTH },
  };
}

/** Adds the strip for the binding: on the left of an odd page, and on the right of an even one. */
function addBindingMargin(page: Page): Page {
  const offset = page.number % 2 === 1 ? BINDING_WIDTH : 0;
  const moveItem = <Item extends { x: number }>(item: Item) => ({ ...item, x: item.x + offset });
  return {
    ...page,
    width: page.width + BINDING_WIDTH,
    elements: page.elements.map(moveItem),
    regions: page.regions.map(moveItem),
    paragraphs: page.paragraphs.map(moveItem),
    references: page.references.map((reference) => ({
      ...reference,
      box: moveItem(reference.box),
    })),
  };
}

function createAppendix(id: string, title: string, subtitle: string): Chapter {
  return { id, title, subtitle, issueDates: [], articles: [] };
}

/**
 * Lays out a book to print on both sides and bind, a few pages for each iteration. The page count is
 * divisible by four. The contents have no page numbers yet: see `resolvePageReferences`.
 */
export function* layoutYearbook(yearbook: Yearbook, paperSize: PaperSize): Generator<Page> {
  const { paper } = yearbook;
  const context = createBookContext(yearbook, paperSize);
  const text = getYearbookText(paper.language);
  const year = String(getYear(paper.date));
  const book = new BookPages(context, paper);
  const coverPhotos = listCoverPhotos(yearbook);
  const chapters = listChapters(yearbook);
  const peopleIndex = createAppendix('people', text.people, text.peopleNote);
  const numbers = createAppendix('numbers', text.numbers, year);

  const frontCover = layoutFrontCover(book, coverPhotos);
  layoutBookplate(book, yearbook);
  const contentsPage = book.addOpeningPage(createAppendix('contents', text.contents, year));
  drawContents(context, contentsPage, [...chapters, peopleIndex, numbers]);
  const itemEntries: ItemEntry[] = [];
  for (const page of layoutChapters(book, chapters)) {
    itemEntries.push(...listItemEntries(page));
    yield addBindingMargin(page);
  }
  layoutPeopleIndex(book, peopleIndex, listCreditedPeople(yearbook), itemEntries);
  while ((book.pageCount + CLOSING_PAGE_COUNT) % PAGES_PER_SHEET !== 0) {
    drawNoteLines(context, book.addNumberedPage(), context.frame, 'special');
  }
  drawYearNumbers(context, book.addOpeningPage(numbers), yearbook);
  layoutBackCover(book, coverPhotos, frontCover);
  yield* book.takeAllPages().map(addBindingMargin);
}
