import type { BubblePosition } from '@inkfold/core/cartoon/panel';
import {
  PaintStyle,
  Skia,
  StrokeJoin,
  TextAlign,
  type SkCanvas,
  type SkParagraph,
  type SkRect,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { COLORS } from '@/constants/colors';

export const SPEECH_FONT_FAMILY = 'Speech';

// Lengths are fractions of the panel's side.
const FONT_SIZE = 0.064;
const MAX_TEXT_WIDTH = 0.56;
const MIN_TEXT_WIDTH = 0.1;
const WIDTH_STEP = 0.03;
const PADDING = 0.034;
const MARGIN = 0.035;
const OUTLINE_WIDTH = 0.007;
const TAIL_LENGTH = 0.085;
const TAIL_WIDTH = 0.06;

/** Returns the least width that needs no more lines than the widest bubble, so that lines are even. */
function findBalancedWidth(paragraph: SkParagraph, size: number): number {
  let width = MAX_TEXT_WIDTH;
  paragraph.layout(width * size);
  const height = paragraph.getHeight();
  for (; width - WIDTH_STEP > MIN_TEXT_WIDTH; width -= WIDTH_STEP) {
    paragraph.layout((width - WIDTH_STEP) * size);
    if (paragraph.getHeight() > height) break;
  }
  return width * size;
}

/** Characters that the font lacks, such as emoji, come from the phone's fonts. */
function layoutSpeech(speech: string, fonts: SkTypefaceFontProvider, size: number) {
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, fonts)
    .pushStyle({
      color: Skia.Color(COLORS.light.onSheet),
      fontFamilies: [SPEECH_FONT_FAMILY],
      fontSize: FONT_SIZE * size,
      heightMultiplier: 1.12,
    })
    .addText(speech)
    .build();
  paragraph.layout(findBalancedWidth(paragraph, size));
  const textWidth = Math.max(MIN_TEXT_WIDTH * size, Math.ceil(paragraph.getLongestLine()) + 1);
  paragraph.layout(textWidth);
  return { paragraph, textWidth };
}

/** The tail points towards the centre of the panel. */
function drawOutline(canvas: SkCanvas, box: SkRect, isLeft: boolean, isTop: boolean, size: number) {
  const radius = 1.5 * PADDING * size;
  const baseX = box.x + box.width / 2;
  const baseY = isTop ? box.y + box.height : box.y;
  const directionY = isTop ? 1 : -1;
  const halfWidth = (TAIL_WIDTH * size) / 2;
  const insideY = baseY - directionY * OUTLINE_WIDTH * size;
  const tail = Skia.PathBuilder.Make()
    .moveTo(baseX - halfWidth, insideY)
    .lineTo(baseX + (isLeft ? 2 : -2) * halfWidth, baseY + directionY * TAIL_LENGTH * size)
    .lineTo(baseX + halfWidth, insideY)
    .close()
    .build();

  const stroke = Skia.Paint();
  stroke.setColor(Skia.Color(COLORS.light.onSheet));
  stroke.setStyle(PaintStyle.Stroke);
  stroke.setStrokeJoin(StrokeJoin.Round);
  stroke.setStrokeWidth(2 * OUTLINE_WIDTH * size);
  const fill = Skia.Paint();
  fill.setColor(Skia.Color(COLORS.light.card));
  // The fill covers the inner half of both strokes, which joins the tail to the bubble.
  for (const paint of [stroke, fill]) {
    canvas.drawRRect(Skia.RRectXY(box, radius, radius), paint);
    canvas.drawPath(tail, paint);
  }
}

/** Draws a bubble that fits `speech` into a corner of a square canvas of `size` pixels. */
export function drawSpeechBubble(
  canvas: SkCanvas,
  size: number,
  { speech, position }: { speech: string; position: BubblePosition },
  fonts: SkTypefaceFontProvider,
): void {
  const { paragraph, textWidth } = layoutSpeech(speech, fonts, size);
  const isLeft = position === 'topLeft' || position === 'bottomLeft';
  const isTop = position === 'topLeft' || position === 'topRight';
  const padding = PADDING * size;
  const margin = MARGIN * size;
  const width = textWidth + 2 * padding;
  const height = paragraph.getHeight() + 1.5 * padding;
  const x = isLeft ? margin : size - margin - width;
  const y = isTop ? margin : size - margin - height;
  drawOutline(canvas, Skia.XYWHRect(x, y, width, height), isLeft, isTop, size);
  paragraph.paint(canvas, x + padding, y + 0.75 * padding);
}
