import type {
  LineElement,
  NativeTextElement,
  Page,
  PathElement,
  PhotoElement,
  Rect,
  TextRun,
} from '@inkfold/core/typesetting/Page';
import type { ColorRole, Palette } from '@inkfold/core/typesetting/paperStyles';
import { getLineCenter } from '@inkfold/core/typesetting/text/createLine';

import { findEmojiPath } from '../text/findEmojiPath';
import { formatColor, formatNumber } from '../text/pdfSyntax';
import { shapeText, sumWidths, type ShapedSegment } from '../text/shapeText';
import type { TextWriter } from '../text/TextWriter';
import { wrapNativeText } from '../text/wrapNativeText';
import type { PaperDocument } from './PaperDocument';
import type { PagePhotos, PhotoSource } from './PhotoLoader';

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };
/** From the middle of a line box down to the baseline, in em. */
const BASELINE_OFFSET = 0.32;
/** A fallback run that is wider than its estimate takes this much from the spaces around it, then shrinks. */
const MAX_OVERHANG_EM = 0.15;
const PLACEHOLDER_ICON = { size: 24, data: 'M2 4H22V20H2ZM2 17L8 10L13 15L16 12L22 18' };

/** Draws laid-out pages into a PDFKit document. It makes no layout decisions. */
export class PagePainter {
  constructor(
    private readonly document: PaperDocument,
    private readonly textWriter: TextWriter,
    private readonly palette: Palette,
  ) {}

  drawPage(page: Page, photos: PagePhotos): void {
    this.document.addPage({ size: [page.width, page.height], margin: 0 });
    for (const element of page.elements) {
      if (element.kind !== 'line') this.textWriter.endText();
      switch (element.kind) {
        case 'line':
          if (element.isUpsideDown) this.drawUpsideDownLine(element);
          else this.drawLine(element);
          break;
        case 'nativeText':
          this.drawNativeText(element);
          break;
        case 'photo':
          if (element.isRound) this.drawPortrait(element, photos.get(element) ?? null);
          else this.drawPhoto(element, photos.get(element) ?? null);
          break;
        case 'rect':
          this.fillRect(element, this.palette[element.color]);
          break;
        case 'path':
          this.drawPath(element);
          break;
      }
    }
    this.textWriter.endText();
    this.document.endPage();
  }

  private drawLine(line: LineElement): void {
    for (const run of line.runs) this.drawRun(line, run);
  }

  private drawUpsideDownLine(line: LineElement): void {
    const { x, y } = getLineCenter(line);
    this.textWriter.endText();
    this.document.save().rotate(180, { origin: [x, y] });
    this.drawLine(line);
    this.textWriter.endText();
    this.document.restore();
  }

  private drawRun(line: LineElement, run: TextRun): void {
    if (run.kind === 'text') return this.textWriter.writeRun(line, run, this.palette[line.color]);
    const { baseline, fontSize } = line;
    const x = line.x + run.x;
    const { text } = run;
    const path = run.kind === 'emoji' ? findEmojiPath(text) : null;
    if (path) {
      const emoji = { kind: 'emoji', text, path, width: run.width / fontSize } as const;
      return this.drawSegments([emoji], x, baseline, fontSize, line.color);
    }

    const segments = shapeText(text, run.fontId, 'ltr', { language: line.language });
    const width = sumWidths(segments);
    const fittedFontSize = Math.min(fontSize, (run.width + MAX_OVERHANG_EM * fontSize) / width);
    const left = x + (run.width - width * fittedFontSize) / 2;
    this.drawSegments(segments, left, baseline, fittedFontSize, line.color);
  }

  /** Draws `segments` side by side, starting at `x`. */
  private drawSegments(
    segments: readonly ShapedSegment[],
    x: number,
    baseline: number,
    fontSize: number,
    defaultColor: ColorRole,
  ): void {
    let left = x;
    for (const segment of segments) {
      if (segment.kind === 'emoji') {
        const color = this.palette[defaultColor];
        this.textWriter.writeEmoji(segment, left, baseline, { fontSize, color });
      } else {
        const color = this.palette[segment.color ?? defaultColor];
        this.textWriter.writeGlyphs(segment, left, baseline, { fontSize, color });
      }
      left += segment.width * fontSize;
    }
  }

  private drawNativeText(element: NativeTextElement): void {
    const { lines, fontSize, lineHeight } = wrapNativeText(element);
    lines.forEach((segments, lineIndex) => {
      const slack = element.width - sumWidths(segments) * fontSize;
      const x = element.x + slack * ALIGNMENT_FACTORS[element.align];
      const baseline = element.y + (lineIndex + 0.5) * lineHeight + BASELINE_OFFSET * fontSize;
      this.drawSegments(segments, x, baseline, fontSize, element.color);
    });
  }

  private drawPhoto(element: PhotoElement, source: PhotoSource | null): void {
    if (source === null) return this.drawPlaceholder(element);
    const { x, y, crop } = element;
    const width = element.width / crop.width;
    const height = element.height / crop.height;
    this.document.save().rect(x, y, element.width, element.height).clip();
    this.document.image(source, x - crop.x * width, y - crop.y * height, { width, height });
    this.document.restore();
  }

  private drawPortrait({ x, y, width }: PhotoElement, source: PhotoSource | null): void {
    if (source === null) return;
    const radius = width / 2;
    this.document
      .save()
      .circle(x + radius, y + radius, radius)
      .clip();
    this.document.image(source, x, y, { width, height: width });
    this.document.restore();
  }

  private drawPlaceholder(rect: Rect): void {
    const size = Math.min(rect.width, rect.height) / 4;
    this.fillRect(rect, this.palette.tint);
    this.drawPath({
      x: rect.x + (rect.width - size) / 2,
      y: rect.y + (rect.height - size) / 2,
      data: PLACEHOLDER_ICON.data,
      scale: size / PLACEHOLDER_ICON.size,
      fill: null,
      stroke: 'rule',
      strokeWidth: 1,
    });
  }

  private fillRect({ x, y, width, height }: Rect, color: string): void {
    const operands = `${formatNumber(x)} ${formatNumber(y)} ${formatNumber(width)} ${formatNumber(height)}`;
    this.document.addContent(`${formatColor(color)} rg ${operands} re f`);
  }

  private drawPath(path: Omit<PathElement, 'kind' | 'width' | 'height'>): void {
    const { document, palette } = this;
    document.save().translate(path.x, path.y).scale(path.scale);
    if (path.fill) document.fillColor(palette[path.fill]);
    if (path.stroke) {
      document.lineWidth(path.strokeWidth).lineCap('round').lineJoin('round');
      document.strokeColor(palette[path.stroke]);
    }
    if (path.fill && path.stroke) document.path(path.data).fillAndStroke();
    else if (path.fill) document.path(path.data).fill();
    else if (path.stroke) document.path(path.data).stroke();
    document.restore();
  }
}
