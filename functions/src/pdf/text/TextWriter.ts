import type { FontId } from '@inkfold/core/typesetting/fonts';
import type { LineElement, TextRun } from '@inkfold/core/typesetting/Page';
import { measureRuns } from '@inkfold/core/typesetting/text/splitRuns';

import { splitByAlphabet } from './alphabets';
import type { ContentStream } from './ContentStream';
import type { DocumentFonts } from './DocumentFonts';
import type { FontResource } from './FontSubset';
import { formatColor, formatLiteralCode, formatNumber, formatUtf16 } from './pdfSyntax';
import type { EmojiSegment, GlyphSegment } from './shapeText';

interface TextStyle {
  fontSize: number;
  /** `#RRGGBB` */
  color: string;
}

interface TextState extends TextStyle {
  font: FontResource;
  tracking: number;
}

/** How far an emoji reaches above the baseline, in em. */
const EMOJI_ASCENT = 0.86;
/** The font of the space that carries an emoji's text. Most papers embed it anyway. */
const EMOJI_TEXT_FONT_ID: FontId = 'SourceSerif4_400Regular';
/** Shaping reorders or splits the letters of these South Asian scripts, so copied text needs the original. */
const REORDERING_SCRIPT = /[\u0900-\u109f\u1780-\u17ff\ua980-\ua9df]/;

/** PDFKit's y axis points down, so the text matrix flips the glyphs upright. */
function formatTextMatrix(x: number, baseline: number, scaleX = 1): string {
  return `${Math.round(scaleX * 1e4) / 1e4} 0 0 -1 ${formatNumber(x)} ${formatNumber(baseline)} Tm `;
}

/** Makes `text` what a viewer copies and searches for the glyphs of `operators`. */
function addActualText(operators: string, text: string): string {
  return `/Span << /ActualText <feff${formatUtf16(text)}> >> BDC ${operators} EMC`;
}

/** Writes text operators (ISO 32000-1, 9.4) to the current page of a document. */
export class TextWriter {
  private isInTextObject = false;
  /** Consecutive lines share one text object, so its state is set only on a change. */
  private textState: TextState | null = null;

  constructor(
    private readonly document: PDFKit.PDFDocument & { content: ContentStream },
    private readonly fonts: DocumentFonts,
  ) {}

  /** Writes a run of kind `text`. Tracking turns ligatures off. */
  writeRun(line: LineElement, { text, fontId, x }: TextRun, color: string): void {
    const { document } = this;
    const { fontSize, tracking, wordSpacing } = line;
    this.beginText();
    document.content.write(formatTextMatrix(line.x + x, line.baseline, line.scaleX));
    for (const range of splitByAlphabet(text)) {
      const { resource, encoder } = this.fonts.getRunFont(fontId, range.alphabetName);
      this.setTextState({ font: resource, fontSize, color, tracking });
      encoder.writeText(document.content, text, range, wordSpacing / fontSize, tracking === 0);
    }
  }

  /** Positions each glyph by itself, because marks have offsets in both directions. */
  writeGlyphs({ text, font, run }: GlyphSegment, x: number, baseline: number, style: TextStyle) {
    const { resource, builder } = this.fonts.getCustomFont(font);
    const scale = style.fontSize / font.unitsPerEm;
    const operators: string[] = [];
    let left = x;
    for (const [index, { xAdvance, xOffset, yOffset }] of run.positions.entries()) {
      const code = formatLiteralCode(builder.addGlyph(run.glyphs[index] ?? font.getGlyph(0)));
      const matrix = formatTextMatrix(left + xOffset * scale, baseline);
      operators.push(`${matrix}${formatNumber(yOffset * scale)} Ts (${code}) Tj`);
      left += xAdvance * scale;
    }
    const body = `${operators.join(' ')} 0 Ts`;
    this.beginText();
    this.setTextState({
      font: resource,
      fontSize: style.fontSize,
      color: style.color,
      tracking: 0,
    });
    this.document.addContent(REORDERING_SCRIPT.test(text) ? addActualText(body, text) : body);
  }

  /** Draws the image over a space of its width, because viewers take text only from glyphs. */
  writeEmoji({ text, path, width }: EmojiSegment, x: number, baseline: number, style: TextStyle) {
    const { fontSize, color } = style;
    const { resource, encoder } = this.fonts.getRunFont(EMOJI_TEXT_FONT_ID, 'latin');
    const matrix = formatTextMatrix(x, baseline, width / measureRuns(' ', EMOJI_TEXT_FONT_ID));
    this.beginText();
    this.setTextState({ font: resource, fontSize, color, tracking: 0 });
    this.document.addContent(addActualText(`${matrix}(${encoder.getLiteralCode(' ')}) Tj`, text));
    this.endText();
    const left = x + ((width - 1) * fontSize) / 2;
    this.document.image(path, left, baseline - EMOJI_ASCENT * fontSize, { width: fontSize });
  }

  /** Ends the open text object. Call it before drawing anything else, and at the end of a page. */
  endText(): void {
    if (!this.isInTextObject) return;
    this.document.addContent('ET');
    this.isInTextObject = false;
    this.textState = null;
  }

  private beginText(): void {
    if (this.isInTextObject) return;
    this.document.addContent('BT');
    this.isInTextObject = true;
  }

  private setTextState(state: TextState): void {
    const { document, textState: previous } = this;
    const { font, fontSize, color, tracking } = state;
    if (previous?.color !== color) document.addContent(`${formatColor(color)} rg`);
    if (previous?.tracking !== tracking) document.addContent(`${formatNumber(tracking)} Tc`);
    if (previous?.font !== font || previous.fontSize !== fontSize) {
      document.page.fonts[font.resourceName] = font.reference;
      document.addContent(`/${font.resourceName} ${formatNumber(fontSize)} Tf`);
    }
    this.textState = state;
  }
}
