/** PDF measures glyphs in thousandths of an em. */
export const GLYPH_UNITS_PER_EM = 1000;

/** A TrueType subset, ready to embed (ISO 32000-1, 9.7). */
export interface FontSubset {
  /** Starts with six capitals that distinguish it from other subsets of the font. */
  name: string;
  /** Entries of the font descriptor. */
  metrics: {
    FontBBox: number[];
    ItalicAngle: number;
    Ascent: number;
    Descent: number;
    CapHeight: number;
  };
  /** What each character code stands for: one character, a ligature's letters, or nothing. */
  texts: string[];
  /** By character code, in glyph units. */
  widths: number[];
  /** Deflated, in base64. */
  program: string;
  /** In bytes, before compression. */
  programLength: number;
  /** Maps character codes to the glyph ids of `program`. In hexadecimal. */
  glyphIdMap: string;
  /** The CMap that makes the text selectable and searchable. Deflated, in base64. */
  unicodeMap: string;
}

/** A subset's parts as PDFKit writes them. */
export interface DecodedSubset extends Pick<FontSubset, 'name' | 'metrics' | 'programLength'> {
  widths: object;
  program: Buffer;
  glyphIdMap: Buffer;
  unicodeMap: Buffer;
}

/** A font that a page's text operators can select. */
export interface FontResource {
  resourceName: string;
  reference: PDFKit.PDFKitReference;
  /** Called once, after the last page. */
  getSubset(): DecodedSubset;
}
