import type { FontId } from '@inkfold/core/typesetting/fonts';
import { measureText } from '@inkfold/core/typesetting/text/measureText';
import { memoize } from 'es-toolkit';

import type { TextRange } from './alphabets';
import type { ContentStream } from './ContentStream';
import { LIGATURES } from './findGlyph';
import { GLYPH_UNITS_PER_EM } from './FontSubset';
import { formatLiteralCode } from './pdfSyntax';

export interface SubsetGlyph {
  code: number;
  /** In glyph units. */
  width: number;
}

/** `text` is one character or a ligature's letters. */
type FindSubsetGlyph = (text: string) => SubsetGlyph | null;

interface KernedGlyph {
  text: string;
  width: number;
  literalCode: string;
  /** `literalCode` followed by its kerning, by the next character's code. */
  encodings: Map<number, string>;
}

const SPACE_CODE = 0x20;
const F_CODE = 0x66;
/** Stands for the next character at the end of a run. */
const END_CODE = 0;
const MISSING_GLYPH: SubsetGlyph = { code: 0, width: 0 };

function createKernedGlyph(text: string, { code, width }: SubsetGlyph): KernedGlyph {
  return { text, width, literalCode: formatLiteralCode(code), encodings: new Map() };
}

/** Interrupts a literal string in the operand of `TJ`, and moves the next glyph to the left. */
function formatOffset(glyphUnits: number): string {
  const offset = Math.round(glyphUnits);
  return offset === 0 ? '' : `)${offset}(`;
}

/**
 * Encodes text in a paper font as the operand of `TJ`. PDFKit's `text` would shape and measure each
 * line again. Here kerning comes from the engine's tables, so a run is exactly as wide as the engine
 * measured it.
 */
export class RunEncoder {
  /** By character code. */
  private readonly glyphs = new Map<number, KernedGlyph>();
  private readonly getLigature = memoize((letters: string) => {
    const glyph = this.findSubsetGlyph(letters);
    return glyph && createKernedGlyph(letters, glyph);
  });

  constructor(
    private readonly fontId: FontId,
    private readonly findSubsetGlyph: FindSubsetGlyph,
  ) {}

  /** Writes `TJ` for the characters of `text` from `start` to `end`, kerned against the next one. */
  writeText(
    content: ContentStream,
    text: string,
    { start, end }: TextRange,
    wordSpacingEm: number,
    hasLigatures: boolean,
  ): void {
    const spaceOffset = formatOffset(-wordSpacingEm * GLYPH_UNITS_PER_EM);
    content.write('[(');
    for (let index = start; index < end;) {
      const code = text.charCodeAt(index);
      const ligature = hasLigatures && code === F_CODE ? this.findLigature(text, index) : null;
      const glyph = ligature ?? this.glyphs.get(code) ?? this.loadCharacter(code);
      index += glyph.text.length;
      const nextCode = index < text.length ? text.charCodeAt(index) : END_CODE;
      content.write(glyph.encodings.get(nextCode) ?? this.encodeGlyph(glyph, nextCode));
      if (code === SPACE_CODE) content.write(spaceOffset);
    }
    content.write(')]TJ\n');
  }

  /** Returns the code of one character, escaped for a literal string. */
  getLiteralCode(character: string): string {
    return formatLiteralCode((this.findSubsetGlyph(character) ?? MISSING_GLYPH).code);
  }

  private findLigature(text: string, index: number): KernedGlyph | null {
    const letters = text.slice(index, index + 2);
    return LIGATURES.has(letters) ? this.getLigature(letters) : null;
  }

  private loadCharacter(code: number): KernedGlyph {
    const text = String.fromCharCode(code);
    const glyph = createKernedGlyph(text, this.findSubsetGlyph(text) ?? MISSING_GLYPH);
    this.glyphs.set(code, glyph);
    return glyph;
  }

  private encodeGlyph(glyph: KernedGlyph, nextCode: number): string {
    const nextCharacter = nextCode === END_CODE ? '' : String.fromCharCode(nextCode);
    const advance = this.getWidth(glyph.text + nextCharacter) - this.getWidth(nextCharacter);
    const encoding = glyph.literalCode + formatOffset(glyph.width - advance);
    glyph.encodings.set(nextCode, encoding);
    return encoding;
  }

  private getWidth(text: string): number {
    return (measureText(text, this.fontId) ?? 0) * GLYPH_UNITS_PER_EM;
  }
}
