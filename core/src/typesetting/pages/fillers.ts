import { createQuietWeekFigure } from '../figures/createQuietWeekFigure';
import type { LayoutContext } from '../LayoutContext';
import type { Rect } from '../Page';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { createTextRows } from '../text/createTextRows';
import { addSpaceBefore, drawRows, measureRows } from '../text/Row';
import { createCaptionStyle, createHeadlineStyle, createKickerStyle } from '../textStyles';

const LINE_SPACING_EM = 2.4;
const MIN_LINE_COUNT = 2;
/** A taller gap holds both the call for stories and lines for notes. */
const MAX_FILLER_HEIGHT_EM = 24;
const SHARED_CALL_HEIGHT_EM = 15;
const MIN_ILLUSTRATION_HEIGHT_EM = 5;

/** Returns the frame's area from one `moduleGap` below `top`, down to `bottom`. */
export function getGapRect(context: LayoutContext, top: number, bottom?: number): Rect {
  const { frame, moduleGap } = context;
  const y = top + moduleGap;
  return { ...frame, y, height: (bottom ?? frame.y + frame.height) - y };
}

/** Draws lines for handwritten notes in print. Returns whether `rect` had room for them. */
export function drawNoteLines(
  context: LayoutContext,
  builder: PageBuilder,
  { x, y, width, height }: Rect,
  title: keyof LayoutContext['text']['notes'],
  isTitled = true,
): boolean {
  const color = title === 'sober' ? 'muted' : 'accent';
  const style = createKickerStyle(context, { align: context.style.headlineAlign, color });
  const lineSpacing = LINE_SPACING_EM * context.bodySize;
  const lineCount = Math.floor((height - style.lineHeight) / lineSpacing - 0.2);
  if (context.isScreen || lineCount < MIN_LINE_COUNT) return false;
  if (isTitled) builder.addLabel(context.text.notes[title], style, { x, y, width });
  for (let index = 1; index <= lineCount; index++) {
    builder.addRect(x, y + style.lineHeight + index * lineSpacing, width, HAIRLINE, 'rule');
  }
  return true;
}

/** Returns whether `rect` had room for the call. */
function drawCallForStories(context: LayoutContext, builder: PageBuilder, rect: Rect): boolean {
  const { bodySize, frame, text } = context;
  const width = rect.width - 2 * bodySize;
  const size = (rect.width > frame.width / 2 ? 1.8 : 1.3) * bodySize;
  const headlineStyle = createHeadlineStyle(context, 'headline', size, {
    align: 'center',
    color: 'accent',
    isHeading: false,
  });
  const { headline, body } = text.callForStories;
  const bodyStyle = createCaptionStyle(context, { align: 'center' });
  const rows = [
    ...createTextRows({ id: 'filler/headline', text: headline }, headlineStyle, width),
    ...addSpaceBefore(
      createTextRows({ id: 'filler/body', text: body }, bodyStyle, width),
      0.3 * bodySize,
    ),
  ];
  const slack = rect.height - measureRows(rows);
  if (slack < bodySize) return false;

  builder.addRect(rect.x, rect.y, rect.width, rect.height, 'tint');
  const availableHeight = Math.min(slack - 2.5 * bodySize, 0.6 * rect.width);
  const figureHeight =
    availableHeight < MIN_ILLUSTRATION_HEIGHT_EM * bodySize ? 0 : availableHeight;
  const top = rect.y + (slack - figureHeight) / 2;
  if (figureHeight > 0) {
    const space = { width: rect.width, maxHeight: figureHeight, photoArea: 0 };
    createQuietWeekFigure(space).draw(builder, rect.x, top, figureHeight);
  }
  drawRows(builder, rows, rect.x + bodySize, top + figureHeight);
  return true;
}

export interface PageGaps {
  /** The area under the last band. */
  bottom: Rect;
  /** The blank areas at the end of short stacks. */
  holes: Rect[];
}

export interface FillerOptions {
  /** The title of the lines for notes. */
  notesTitle: keyof LayoutContext['text']['notes'];
  allowsCall: boolean;
  isLastPage: boolean;
}

/** Fills the gaps of a wide printed page. A page has at most one call for stories and one title for notes. */
export function fillGaps(
  context: LayoutContext,
  builder: PageBuilder,
  { bottom, holes }: PageGaps,
  { notesTitle, allowsCall, isLastPage }: FillerOptions,
): void {
  const { bodySize } = context;
  let isCallPending = allowsCall;
  let isTitlePending = true;
  function fillRect(rect: Rect, prefersLines: boolean): boolean {
    if (isCallPending && !prefersLines && drawCallForStories(context, builder, rect)) {
      isCallPending = false;
      return true;
    }
    const hasLines = drawNoteLines(context, builder, rect, notesTitle, isTitlePending);
    if (hasLines) isTitlePending = false;
    return hasLines;
  }

  for (const hole of holes) fillRect(hole, false);
  if (isCallPending && bottom.height > MAX_FILLER_HEIGHT_EM * bodySize) {
    const height = SHARED_CALL_HEIGHT_EM * bodySize;
    fillRect({ ...bottom, height }, false);
    fillRect(getGapRect(context, bottom.y + height, bottom.y + bottom.height), true);
  } else if (!fillRect(bottom, isLastPage) && bottom.height > bodySize) {
    // A gap that is too short for a filler is closed like a band.
    builder.addRect(bottom.x, bottom.y - context.moduleGap / 2, bottom.width, HAIRLINE, 'rule');
  }
}
