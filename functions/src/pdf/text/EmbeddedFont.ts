import type { Font, Glyph } from 'fontkit';

import { createFontProgram, type FontProgram } from './createFontProgram';

/** PDF measures glyphs in thousandths of an em. */
export const GLYPH_UNITS_PER_EM = 1000;

const SYMBOLIC_FONT_FLAG = 4;
const MAX_CMAP_BLOCK_LENGTH = 100;

function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

/** Returns big-endian UTF-16 in hexadecimal. */
export function formatUtf16(text: string): string {
  return Buffer.from(text, 'utf16le').swap16().toString('hex');
}

/**
 * A TrueType subset in one document (ISO 32000-1, 9.7). PDFKit's `text` shapes and measures each
 * line again, several times; this class lets the renderer write glyphs that are already positioned.
 */
export class EmbeddedFont {
  readonly reference: PDFKit.PDFKitReference;
  /** Converts font units to glyph units. */
  readonly scale: number;
  /**
   * Character codes, in insertion order. Several Arabic letters share one outline, so a code stands
   * for a fontkit `Glyph`, which is an outline together with the characters that produced it.
   */
  private readonly codes = new Map<Glyph, number>();

  constructor(
    private readonly document: PDFKit.PDFDocument,
    readonly font: Font,
    readonly resourceName: string,
  ) {
    this.reference = document.ref({});
    this.scale = GLYPH_UNITS_PER_EM / font.unitsPerEm;
    this.encodeGlyph(font.getGlyph(0));
  }

  /** Marks `glyph` as used, and returns its two-byte character code, escaped for a literal string. */
  encodeGlyph(glyph: Glyph): string {
    const code = this.codes.get(glyph) ?? this.codes.size;
    this.codes.set(glyph, code);
    return String.fromCharCode(code >> 8, code & 0xff)
      .replace(/[()\\]/g, '\\$&')
      .replaceAll('\r', '\\r');
  }

  /** Writes the font objects. Call it once, after the last page. */
  embed(): void {
    const glyphs = [...this.codes.keys()];
    const glyphIds = glyphs.map(({ id }) => id);
    const program = createFontProgram(this.font, glyphIds);
    const { name } = program;
    const subsetIds = glyphIds.map((id) => formatCode(program.subsetIds.get(id) ?? 0));
    const descendantFont = this.writeObject({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      // PDFKit writes a primitive string as a name, and a String object as a string.
      CIDSystemInfo: { Registry: Object('Adobe'), Ordering: Object('Identity'), Supplement: 0 },
      FontDescriptor: this.writeDescriptor(program),
      W: [0, glyphs.map((glyph) => glyph.advanceWidth * this.scale)],
      CIDToGIDMap: this.writeObject({}, Buffer.from(subsetIds.join(''), 'hex')),
    });
    Object.assign(this.reference.data, {
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: name,
      Encoding: 'Identity-H',
      DescendantFonts: [descendantFont],
      ToUnicode: this.writeObject({}, this.createUnicodeMap()),
    });
    this.reference.end(undefined);
  }

  private writeObject(dictionary: object, stream?: Uint8Array | string): PDFKit.PDFKitReference {
    const reference = this.document.ref(dictionary);
    reference.end(stream);
    return reference;
  }

  private writeDescriptor({
    name,
    deflatedBytes,
    byteLength,
  }: FontProgram): PDFKit.PDFKitReference {
    const { bbox, ascent, descent, capHeight, italicAngle } = this.font;
    return this.writeObject({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: SYMBOLIC_FONT_FLAG,
      FontBBox: [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY].map((value) => value * this.scale),
      ItalicAngle: italicAngle,
      Ascent: ascent * this.scale,
      Descent: descent * this.scale,
      CapHeight: capHeight * this.scale,
      StemV: 0,
      FontFile2: this.writeObject({ Length1: byteLength, Filter: 'FlateDecode' }, deflatedBytes),
    });
  }

  /** Returns the CMap that makes the text selectable and searchable. */
  private createUnicodeMap(): string {
    const entries = [...this.codes].flatMap(([{ codePoints }, code]) =>
      codePoints.length === 0
        ? []
        : `<${formatCode(code)}> <${formatUtf16(String.fromCodePoint(...codePoints))}>`,
    );
    const blocks: string[] = [];
    for (let index = 0; index < entries.length; index += MAX_CMAP_BLOCK_LENGTH) {
      const block = entries.slice(index, index + MAX_CMAP_BLOCK_LENGTH);
      blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
    }
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000> <ffff> endcodespacerange',
      ...blocks,
      'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }
}
