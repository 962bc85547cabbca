import { sumBy } from 'es-toolkit';

import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { addPageLink } from '../modules/createEntryRows';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { measureLine } from '../text/createLine';
import { createHeaderFooterStyle, createKickerStyle, createTextStyle } from '../textStyles';

export interface IndexEntry {
  anchorId: string;
  title: string;
}

const TABLE_ROW_COUNT = 2;
export const MAX_INDEX_ENTRY_COUNT = 3 * TABLE_ROW_COUNT;
const INLINE_LEADING = 3.4;
/** The width reserved for a page number of three digits. */
const NUMBER_WIDTH_EM = 2.2;

/** Returns the top edge of the index, including the gap above it. */
export function getIndexTop(context: LayoutContext): number {
  const { frame, isWide, bodySize, headerFooterFontSize } = context;
  const height = isWide ? 5.6 * bodySize : (INLINE_LEADING + 0.6) * headerFooterFontSize;
  return frame.y + frame.height - height;
}

/** Keeps the first entries and the last one, which is the puzzles' when the issue has any. */
function limitEntries(entries: IndexEntry[], count: number): IndexEntry[] {
  if (entries.length <= count) return entries;
  return [...entries.slice(0, count - 1), ...entries.slice(-1)];
}

function drawIndexTable(context: LayoutContext, builder: PageBuilder, entries: IndexEntry[]) {
  const { frame, bodySize, gutter } = context;
  const top = getIndexTop(context) + bodySize;
  const labelStyle = createKickerStyle(context, { leading: 2.2 });
  const style = createTextStyle(context, 'body', 0.95 * bodySize, { leading: 1.6 });
  const numberStyle = { ...style, fontId: context.style.fonts.bold };
  const width = getSpanWidth(context, 1);
  builder.addRect(frame.x, top, frame.width, 1.5, context.style.hasBanner ? 'text' : 'accent');
  builder.addLabel(context.text.inside, labelStyle, { x: frame.x, y: top + 2, width });
  limitEntries(entries, MAX_INDEX_ENTRY_COUNT).forEach((entry, index) => {
    const x = frame.x + (index % 3) * (width + gutter);
    const y = top + labelStyle.lineHeight + Math.floor(index / 3) * style.lineHeight;
    builder.addLabel(entry.title, style, { x, y, width: width - NUMBER_WIDTH_EM * style.fontSize });
    addPageLink(builder, entry, numberStyle, { x, y, width });
    if (index % 3 > 0) builder.addRect(x - gutter / 2, y, HAIRLINE, style.lineHeight, 'rule');
    if (index + 3 < Math.min(entries.length, MAX_INDEX_ENTRY_COUNT)) {
      builder.addRect(x, y + style.lineHeight, width, HAIRLINE, 'rule');
    }
  });
}

/** One line of as many entries as fit. */
function drawInlineIndex(context: LayoutContext, builder: PageBuilder, entries: IndexEntry[]) {
  const { frame } = context;
  const top = getIndexTop(context) + 0.6 * context.headerFooterFontSize;
  const style = createHeaderFooterStyle(context, { leading: INLINE_LEADING });
  const numberWidth = NUMBER_WIDTH_EM * style.fontSize;
  const gap = style.fontSize / 2;
  const measureEntry = ({ title }: IndexEntry) =>
    Math.min(measureLine(title, style) + gap + numberWidth, frame.width);
  let shownEntries = limitEntries(entries, MAX_INDEX_ENTRY_COUNT);
  while (shownEntries.length > 1 && sumBy(shownEntries, measureEntry) > frame.width) {
    shownEntries = limitEntries(shownEntries, shownEntries.length - 1);
  }
  const slack = frame.width - sumBy(shownEntries, measureEntry);
  builder.addRect(frame.x, top, frame.width, 0.75, 'text');
  let x = frame.x;
  for (const entry of shownEntries) {
    const width = measureEntry(entry);
    builder.addLabel(entry.title, style, { x, y: top, width: width - numberWidth - gap + 1 });
    builder.page.references.push({
      anchorId: entry.anchorId,
      box: { x: x + width - numberWidth, y: top, width: numberWidth },
      style: { ...style, color: 'accent', tracking: 0 },
    });
    const rect = { x, y: top, width, height: style.lineHeight };
    builder.addRegion({ kind: 'link', anchorId: entry.anchorId }, entry.title, rect);
    x += width + slack / Math.max(1, shownEntries.length - 1);
  }
}

/** Draws the index at the bottom of the frame. */
export function drawIndex(context: LayoutContext, builder: PageBuilder, entries: IndexEntry[]) {
  if (entries.length === 0) return;
  if (context.isWide) drawIndexTable(context, builder, entries);
  else drawInlineIndex(context, builder, entries);
}
