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

  const { name, metrics, widths, program, programLength, glyphIdMap, unicodeMap } =
    font.getSubset();
  const descriptor = writeObject({
    Type: 'FontDescriptor',
    FontName: name,
    Flags: SYMBOLIC_FONT_FLAG,
    StemV: 0,
    FontFile2: writeObject({ Filter: 'FlateDecode', Length1: programLength }, program),
    ...metrics,
  });
  const descendantFont = writeObject({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    CIDSystemInfo: IDENTITY_SYSTEM,
    FontDescriptor: descriptor,
    W: [0, widths],
    CIDToGIDMap: writeObject({}, glyphIdMap),
  });
  Object.assign(font.reference.data, {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'Identity-H',
    DescendantFonts: [descendantFont],
    ToUnicode: writeObject({ Filter: 'FlateDecode' }, unicodeMap),
  });
  font.reference.end(undefined);
}
