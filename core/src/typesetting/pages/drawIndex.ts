import { sumBy } from 'es-toolkit/math/sumBy';

import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { addPageLink } from '../modules/createEntryRows';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import { createHeaderFooterStyle, createKickerStyle, createTextStyle } from '../textStyles';

export interface IndexEntry {
  anchorId: string;
  title: string;
}

interface Index {
  sections: IndexEntry[];
  /** On a wide page, upcoming headlines fill the cells that `sections` leave. */
  stories: IndexEntry[];
  top: number;
  /** The argument of `getIndexHeight` from which `top` was computed. */
  entryCount: number;
}

const TABLE_COLUMN_COUNT = 3;
const MAX_TABLE_ROW_COUNT = 2;
const TABLE_LEADING = 1.6;
const INLINE_LEADING = 3.4;
/** The width reserved for a page number of three digits. */
const NUMBER_WIDTH_EM = 2.2;
/** On a shorter screen, the index would take its space from the lead's photo. */
const MIN_FRAME_HEIGHT_EM = 34;

function countTableRows(entryCount: number): number {
  return Math.min(MAX_TABLE_ROW_COUNT, Math.ceil(entryCount / TABLE_COLUMN_COUNT));
}

/** Returns the height of an index of `entryCount` sections, including the gap above it. */
export function getIndexHeight(context: LayoutContext, entryCount: number): number {
  const { frame, isWide, isScreen, bodySize, headerFooterFontSize } = context;
  if (entryCount === 0 || (isScreen && frame.height < MIN_FRAME_HEIGHT_EM * bodySize)) return 0;
  if (!isWide) return (INLINE_LEADING + 0.6) * headerFooterFontSize;
  return (2.6 + 1.5 * countTableRows(entryCount)) * bodySize;
}

/** Keeps the first entries and the last one, which is the puzzles' when the issue has any. */
function limitEntries(entries: IndexEntry[], count: number): IndexEntry[] {
  if (entries.length <= count) return entries;
  return [...entries.slice(0, count - 1), ...entries.slice(-1)];
}

function drawIndexTable(
  context: LayoutContext,
  builder: PageBuilder,
  { sections, stories, top: areaTop, entryCount }: Index,
) {
  const { frame, bodySize, gutter } = context;
  const top = areaTop + bodySize;
  const labelStyle = createKickerStyle(context, { leading: 2.2 });
  const style = createTextStyle(context, 'body', 0.95 * bodySize, { leading: TABLE_LEADING });
  const numberStyle = { ...style, fontId: context.style.fonts.bold };
  const width = getSpanWidth(context, 1);
  const titleWidth = width - NUMBER_WIDTH_EM * style.fontSize;
  const isFitting = ({ title }: IndexEntry) => measureLine(title, style) <= titleWidth;
  const cellCount = countTableRows(entryCount) * TABLE_COLUMN_COUNT;
  const sectionEntries = limitEntries(sections.filter(isFitting), cellCount);
  const storyEntries = stories.filter(isFitting).slice(0, cellCount - sectionEntries.length);
  const entries = [...storyEntries, ...sectionEntries];
  if (entries.length === 0) return;

  builder.addRect(frame.x, top, frame.width, 1.5, context.style.hasBanner ? 'text' : 'accent');
  builder.addLabel(context.text.inside, labelStyle, { x: frame.x, y: top + 2, width });
  entries.forEach((entry, index) => {
    const column = index % TABLE_COLUMN_COUNT;
    const x = frame.x + column * (width + gutter);
    const y =
      top + labelStyle.lineHeight + Math.floor(index / TABLE_COLUMN_COUNT) * style.lineHeight;
    builder.addLabel(entry.title, style, { x, y, width: titleWidth });
    addPageLink(builder, entry, numberStyle, { x, y, width });
    if (column > 0) builder.addRect(x - gutter / 2, y, HAIRLINE, style.lineHeight, 'rule');
    if (index + TABLE_COLUMN_COUNT < entries.length) {
      builder.addRect(x, y + style.lineHeight, width, HAIRLINE, 'rule');
    }
  });
}

/** One line of as many sections as fit. */
function drawInlineIndex(context: LayoutContext, builder: PageBuilder, index: Index) {
  const { frame } = context;
  const top = index.top + 0.6 * context.headerFooterFontSize;
  const style = createHeaderFooterStyle(context, { leading: INLINE_LEADING });
  const numberWidth = NUMBER_WIDTH_EM * style.fontSize;
  const gap = style.fontSize / 2;
  const measureEntry = ({ title }: IndexEntry) => measureLine(title, style) + gap + numberWidth;
  let entries = index.sections.filter((entry) => measureEntry(entry) <= frame.width);
  entries = limitEntries(entries, TABLE_COLUMN_COUNT * MAX_TABLE_ROW_COUNT);
  while (sumBy(entries, measureEntry) > frame.width) {
    entries = limitEntries(entries, entries.length - 1);
  }
  if (entries.length === 0) return;

  const slack = frame.width - sumBy(entries, measureEntry);
  builder.addRect(frame.x, top, frame.width, 0.75, 'text');
  let x = frame.x;
  for (const entry of entries) {
    const width = measureEntry(entry);
    builder.addLabel(entry.title, style, { x, y: top, width: width - numberWidth - gap + 1 });
    builder.page.references.push({
      anchorId: entry.anchorId,
      box: { x: x + width - numberWidth, y: top, width: numberWidth },
      style: { ...style, color: 'accent', tracking: 0 },
    });
    const rect = { x, y: top, width, height: style.lineHeight };
    builder.addRegion({ kind: 'link', anchorId: entry.anchorId }, entry.title, rect);
    x += width + slack / Math.max(1, entries.length - 1);
  }
}

/** Draws the index at the bottom of the frame. A title that would have to be cut is left out. */
export function drawIndex(context: LayoutContext, builder: PageBuilder, index: Index) {
  if (context.isWide) drawIndexTable(context, builder, index);
  else drawInlineIndex(context, builder, index);
}
