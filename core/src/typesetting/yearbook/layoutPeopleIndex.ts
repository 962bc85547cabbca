import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { groupItems } from '../../composition/groupItems';
import type { Person } from '../../yearbook/listCreditedPeople';
import { createPassage } from '../articles/createArticle';
import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import type { Page, TapTarget } from '../Page';
import { createTextRows } from '../text/createTextRows';
import { addSpaceBefore, drawRows, joinRows, measureRows, type Row } from '../text/Row';
import { createHeadlineStyle, createTextStyle } from '../textStyles';
import type { BookPages } from './BookPages';
import type { ChapterHeading } from './listChapters';

function getMessageId(target: TapTarget): string | null {
  if (target.kind === 'letter') return target.letterId;
  return target.kind === 'answer' ? target.answerId : null;
}

export interface ItemEntry {
  itemId: string;
  pageNumber: number;
}

/** Returns the posts that start on a page, and the letters and answers that stand on it. */
export function listItemEntries({ number, anchors, regions }: Page): ItemEntry[] {
  const messageIds = compact(regions.map(({ target }) => getMessageId(target)));
  const itemIds = [...anchors.map(({ id }) => id), ...messageIds];
  return itemIds.map((itemId) => ({ itemId, pageNumber: number }));
}

/** Returns a list such as `4, 7–9, 12`. */
function formatPageNumbers(pageNumbers: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const number of uniq(pageNumbers).sort((first, second) => first - second)) {
    const range = ranges.at(-1);
    if (range?.last === number - 1) range.last = number;
    else ranges.push({ first: number, last: number });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}

/** The name stays with the first line of its page numbers. */
function createPersonRows(
  context: LayoutContext,
  { name, itemIds }: Person,
  pageNumbers: number[],
): Row[] {
  const { bodySize, isLargePrint, style } = context;
  const width = getSpanWidth(context, 1);
  const id = `people/${itemIds[0]}`;
  const nameSize = isLargePrint ? bodySize : 1.2 * bodySize * style.headlineScale;
  const nameStyle = createHeadlineStyle(context, 'headline', nameSize, { leading: 1.35 });
  const nameRows = createTextRows(createPassage(`${id}/name`, name), nameStyle, width);
  const numberRows = createTextRows(
    createPassage(`${id}/pages`, formatPageNumbers(pageNumbers)),
    createTextStyle(context, 'body', bodySize),
    width,
  );
  const firstRow = joinRows([...nameRows, ...numberRows.slice(0, 1)]);
  return addSpaceBefore([firstRow, ...numberRows.slice(1)], bodySize);
}

/** Removes and returns the first rows that fit `maxHeight`. It stops at the first entry beyond `preferredHeight`. */
function takeColumn(rows: Row[], preferredHeight: number, maxHeight: number): Row[] {
  const column = rows.splice(0, 1);
  for (let [row] = rows; row; [row] = rows) {
    const isEntryStart = row.spaceBefore > 0;
    if (isEntryStart && measureRows(column) >= preferredHeight) break;
    if (measureRows([...column, row]) > maxHeight) break;
    column.push(...rows.splice(0, 1));
  }
  return column;
}

export function layoutPeopleIndex(
  book: BookPages,
  heading: ChapterHeading,
  people: Person[],
  itemEntries: ItemEntry[],
): void {
  const { context } = book;
  const { frame, columnCount, gutter } = context;
  const entriesByItemId = groupItems(itemEntries, ({ itemId }) => itemId);
  const rows = people.flatMap((person) => {
    const entries = person.itemIds.flatMap((itemId) => entriesByItemId.get(itemId) ?? []);
    return createPersonRows(
      context,
      person,
      entries.map(({ pageNumber }) => pageNumber),
    );
  });
  for (let cursor = book.addOpeningPage(heading); ; cursor = book.addInsidePage(heading.title)) {
    const { builder, top } = cursor;
    for (let index = 0; index < columnCount; index++) {
      const balancedHeight = measureRows(rows) / (columnCount - index);
      const column = takeColumn(rows, balancedHeight, frame.y + frame.height - top);
      drawRows(builder, column, frame.x + index * (getSpanWidth(context, 1) + gutter), top);
    }
    if (rows.length === 0) return;
  }
}
