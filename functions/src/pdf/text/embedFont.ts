import type { FontResource } from './FontSubset';

const SYMBOLIC_FONT_FLAG = 4;
/** PDFKit writes a primitive string as a name, and a String object as a string. */
const IDENTITY_SYSTEM = { Registry: Object('Adobe'), Ordering: Object('Identity'), Supplement: 0 };

/** Writes the objects of `font`. Call it once, after the last page. */
export function embedFont(document: PDFKit.PDFDocument, font: FontResource): void {
  function writeObject(dictionary: object, stream?: Buffer): PDFKit.PDFKitReference {
    const reference = document.ref(dictionary);
    reference.end(stream);
    return reference;
  }

  function writeDeflatedStream(base64: string, dictionary = {}): PDFKit.PDFKitReference {
    return writeObject({ Filter: 'FlateDecode', ...dictionary }, Buffer.from(base64, 'base64'));
  }

  const subset = font.getSubset();
  const descriptor = writeObject({
    Type: 'FontDescriptor',
    FontName: subset.name,
    Flags: SYMBOLIC_FONT_FLAG,
    StemV: 0,
    FontFile2: writeDeflatedStream(subset.program, { Length1: subset.programLength }),
    ...subset.metrics,
  });
  const descendantFont = writeObject({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: subset.name,
    CIDSystemInfo: IDENTITY_SYSTEM,
    FontDescriptor: descriptor,
    W: [0, subset.widths],
    CIDToGIDMap: writeObject({}, Buffer.from(subset.glyphIdMap, 'hex')),
  });
  Object.assign(font.reference.data, {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: subset.name,
    Encoding: 'Identity-H',
    DescendantFonts: [descendantFont],
    ToUnicode: writeDeflatedStream(subset.unicodeMap),
  });
  font.reference.end(undefined);
}
