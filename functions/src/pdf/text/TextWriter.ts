import type { FontId } from '@inkfold/core/typesetting/fonts';
import type { TextRun } from '@inkfold/core/typesetting/Page';
import type { Font } from 'fontkit';

import { EmbeddedFont, formatUtf16 } from './EmbeddedFont';
import { openPaperFont } from './fontFiles';
import { RunEncoder } from './RunEncoder';
import type { GlyphSegment } from './shapeText';

export interface TextStyle {
  fontSize: number;
  /** `#RRGGBB` */
  color: string;
}

/** As in `LineElement`. */
export interface TextSpacing {
  tracking: number;
  wordSpacing: number;
  scaleX: number;
}

/** How far an emoji reaches above the baseline, in em. */
const EMOJI_ASCENT = 0.86;
/** Shaping reorders or splits the letters of these South Asian scripts, so copied text needs the original. */
const REORDERING_SCRIPT = /[\u0900-\u109f\u1780-\u17ff\ua980-\ua9df]/;

function formatNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function formatColor(color: string): string {
  const rgb = Number.parseInt(color.slice(1), 16);
  return [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff]
    .map((value) => formatNumber(value / 255))
    .join(' ');
}

/** PDFKit's y axis points down, so the text matrix flips the glyphs upright. */
function formatTextMatrix(x: number, baseline: number, scaleX = 1): string {
  return `${Math.round(scaleX * 1e4) / 1e4} 0 0 -1 ${formatNumber(x)} ${formatNumber(baseline)} Tm`;
}

/** Writes text operators (ISO 32000-1, 9.4) to the current page of a document. */
export class TextWriter {
  private readonly embeddedFonts = new Map<Font, EmbeddedFont>();
  private readonly runEncoders = new Map<FontId, RunEncoder>();
  /** Consecutive lines share one text object, so the font and colour are set only on a change. */
  private operators = '';
  private textState: (TextStyle & { font: EmbeddedFont }) | null = null;

  constructor(private readonly document: PDFKit.PDFDocument) {}

  /** Writes a run of kind `text`. Tracking turns ligatures off. */
  writeRun({ text, fontId }: TextRun, x: number, baseline: number, style: TextStyle & TextSpacing) {
    const { fontSize, tracking, wordSpacing, scaleX } = style;
    const encoder =
      this.runEncoders.get(fontId) ??
      new RunEncoder(this.getEmbeddedFont(openPaperFont(fontId)), fontId);
    this.runEncoders.set(fontId, encoder);
    const operand = encoder.encodeText(text, wordSpacing / fontSize, tracking === 0);
    const body = `${formatTextMatrix(x, baseline, scaleX)} ${operand} TJ`;
    this.addOperators(encoder.embeddedFont, style, tracking, body);
  }

  /** Positions each glyph by itself, because marks have offsets in both directions. */
  writeGlyphs({ text, font, run }: GlyphSegment, x: number, baseline: number, style: TextStyle) {
    const embeddedFont = this.getEmbeddedFont(font);
    const scale = style.fontSize / font.unitsPerEm;
    const operators: string[] = [];
    let left = x;
    for (const [index, { xAdvance, xOffset, yOffset }] of run.positions.entries()) {
      const glyph = run.glyphs[index] ?? font.getGlyph(0);
      const matrix = formatTextMatrix(left + xOffset * scale, baseline);
      operators.push(
        `${matrix} ${formatNumber(yOffset * scale)} Ts (${embeddedFont.encodeGlyph(glyph)}) Tj`,
      );
      left += xAdvance * scale;
    }
    const body = `${operators.join(' ')} 0 Ts`;
    const span = `/Span << /ActualText <feff${formatUtf16(text)}> >> BDC ${body} EMC`;
    this.addOperators(embeddedFont, style, 0, REORDERING_SCRIPT.test(text) ? span : body);
  }

  writeEmoji(filePath: string, centerX: number, baseline: number, fontSize: number): void {
    this.flush();
    const top = baseline - EMOJI_ASCENT * fontSize;
    this.document.image(filePath, centerX - fontSize / 2, top, { width: fontSize });
  }

  /** Writes the pending text. Call it before drawing anything else, and at the end of a page. */
  flush(): void {
    if (this.textState === null) return;
    this.document.addContent(Buffer.from(`BT\n${this.operators}ET\n`, 'latin1'));
    this.operators = '';
    this.textState = null;
  }

  /** Writes the subsets of the fonts in use. Call it once, after the last page. */
  embedFonts(): void {
    for (const embeddedFont of this.embeddedFonts.values()) embeddedFont.embed();
  }

  private getEmbeddedFont(font: Font): EmbeddedFont {
    const embeddedFont =
      this.embeddedFonts.get(font) ??
      new EmbeddedFont(this.document, font, `T${this.embeddedFonts.size}`);
    this.embeddedFonts.set(font, embeddedFont);
    return embeddedFont;
  }

  private addOperators(font: EmbeddedFont, style: TextStyle, tracking: number, body: string) {
    const { fontSize, color } = style;
    const state = this.textState;
    if (state?.font !== font || state.fontSize !== fontSize || state.color !== color) {
      this.textState = { font, fontSize, color };
      this.document.page.fonts[font.resourceName] = font.reference;
      this.operators += `${formatColor(color)} rg /${font.resourceName} ${formatNumber(fontSize)} Tf\n`;
    }
    this.operators += `${formatNumber(tracking)} Tc ${body}\n`;
  }
}
