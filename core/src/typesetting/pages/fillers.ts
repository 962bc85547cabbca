import type { IssueContent } from '../../issue/IssueContent';
import type { LayoutContext } from '../LayoutContext';
import { HAIRLINE, type PageBuilder } from '../PageBuilder';
import { createCaptionStyle, createHeadlineStyle, createKickerStyle } from '../textStyles';

const LINE_PITCH_EM = 2.4;
const MIN_LINE_COUNT = 2;

/** Rules the rest of the last printed page, below `top`, for handwriting. */
export function drawNoteLines(
  context: LayoutContext,
  builder: PageBuilder,
  { edition }: IssueContent,
  top: number,
): void {
  if (context.isScreen || (edition !== 'weekly' && edition !== 'special')) return;
  const { x, y, width, height } = context.frame;
  const style = createKickerStyle(context, { align: context.style.headlineAlign });
  const labelY = top + 1.2 * context.moduleGap;
  const linesTop = labelY + style.lineHeight;
  const pitch = LINE_PITCH_EM * context.bodySize;
  const lineCount = Math.floor((y + height - linesTop) / pitch - 0.5);
  if (lineCount < MIN_LINE_COUNT) return;
  builder.addLabel(context.text.notes[edition], style, { x, y: labelY, width });
  for (let index = 1; index <= lineCount; index++) {
    builder.addRect(x, linesTop + index * pitch, width, HAIRLINE, 'rule');
  }
}

/** Fills a gap at the foot of a printed page with a call for stories. Returns whether it fits. */
export function drawInvitation(
  context: LayoutContext,
  builder: PageBuilder,
  top: number,
  bottom: number,
): boolean {
  const { frame, bodySize, moduleGap, text } = context;
  const rect = { ...frame, y: top + moduleGap, height: bottom - top - moduleGap };
  if (context.isScreen || context.isLargePrint || rect.height < 6 * bodySize) return false;
  const format = { align: 'center', color: 'accent', leading: 1.4 } as const;
  const headlineStyle = createHeadlineStyle(context, 'headline', 1.8 * bodySize, format);
  const bodyStyle = createCaptionStyle(context, { align: 'center' });
  const y = rect.y + (rect.height - headlineStyle.lineHeight - bodyStyle.lineHeight) / 2;
  const box = { x: frame.x, y, width: frame.width };
  builder.addFrame(rect, 0.75, 'accent');
  builder.addLabel(text.invitation.headline, headlineStyle, box);
  builder.addLabel(text.invitation.body, bodyStyle, { ...box, y: y + headlineStyle.lineHeight });
  return true;
}
