import type { IssueContent } from '../../issue/IssueContent';
import { createQuietWeekFigure } from '../figures/createQuietWeekFigure';
import type { LayoutContext } from '../LayoutContext';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { createCaptionStyle, createHeadlineStyle, createKickerStyle } from '../textStyles';

const LINE_SPACING_EM = 2.4;
const MIN_LINE_COUNT = 2;
/** A gap of up to this height holds one filler. A taller one holds the call for stories and lines. */
const MAX_FILLER_HEIGHT_EM = 26;
const SHARED_CALL_HEIGHT_EM = 17;

/** Draws lines for handwritten notes below `top` on a printed page. `isSober` gives them a quiet title. */
export function drawNoteLines(
  context: LayoutContext,
  builder: PageBuilder,
  { edition }: IssueContent,
  top: number,
  { bottom = context.frame.y + context.frame.height, isSober = false } = {},
): void {
  if (context.isScreen || (edition !== 'weekly' && edition !== 'special')) return;
  const { x, width } = context.frame;
  const style = createKickerStyle(context, {
    align: context.style.headlineAlign,
    color: isSober ? 'muted' : 'accent',
  });
  const labelY = top + 1.2 * context.moduleGap;
  const linesTop = labelY + style.lineHeight;
  const lineSpacing = LINE_SPACING_EM * context.bodySize;
  const lineCount = Math.floor((bottom - linesTop) / lineSpacing - 0.5);
  if (lineCount < MIN_LINE_COUNT) return;
  builder.addLabel(context.text.notes[isSober ? 'sober' : edition], style, {
    x,
    y: labelY,
    width,
  });
  for (let index = 1; index <= lineCount; index++) {
    builder.addRect(x, linesTop + index * lineSpacing, width, HAIRLINE, 'rule');
  }
}

/** Fills a gap at the bottom of a printed page with a call for stories. */
function drawCallForStories(
  context: LayoutContext,
  builder: PageBuilder,
  top: number,
  bottom: number,
): void {
  const { frame, bodySize, moduleGap, text } = context;
  const rect = { ...frame, y: top + moduleGap, height: bottom - top - moduleGap };
  if (rect.height < 4.5 * bodySize) return;
  const format = { align: 'center', color: 'accent', leading: 1.4 } as const;
  const headlineStyle = createHeadlineStyle(context, 'headline', 1.8 * bodySize, format);
  const bodyStyle = createCaptionStyle(context, { align: 'center' });

  builder.addRect(rect.x, rect.y, rect.width, rect.height, 'tint');
  const illustrationHeight = rect.height - 7 * bodySize;
  const hasIllustration = illustrationHeight > 6 * bodySize;
  if (hasIllustration) {
    const figure = createQuietWeekFigure({
      width: rect.width,
      maxHeight: illustrationHeight,
      photoArea: 0,
    });
    figure.draw(builder, rect.x, rect.y + bodySize, illustrationHeight);
  }
  const textTop = rect.y + (hasIllustration ? illustrationHeight : 0);
  const y = (textTop + bottom - headlineStyle.lineHeight - bodyStyle.lineHeight) / 2;
  const box = { x: frame.x, y, width: frame.width };
  builder.addLabel(text.callForStories.headline, headlineStyle, box);
  builder.addLabel(text.callForStories.body, bodyStyle, {
    ...box,
    y: y + headlineStyle.lineHeight,
  });
}

/** Fills the gap under the articles of a printed weekly page. */
export function fillWeeklyGap(
  context: LayoutContext,
  builder: PageBuilder,
  content: IssueContent,
  { top, bottom, isLastPage }: { top: number; bottom: number; isLastPage: boolean },
): void {
  const { bodySize } = context;
  if (bottom - top > MAX_FILLER_HEIGHT_EM * bodySize) {
    const callBottom = top + SHARED_CALL_HEIGHT_EM * bodySize;
    drawCallForStories(context, builder, top, callBottom);
    drawNoteLines(context, builder, content, callBottom, { bottom });
  } else if (isLastPage) {
    drawNoteLines(context, builder, content, top, { bottom });
  } else {
    drawCallForStories(context, builder, top, bottom);
  }
}
