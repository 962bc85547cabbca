import type { DecodedSubset, FontSubset } from './FontSubset';

/** PDFKit converts an array item by item, but writes an object of an unknown type by its `toString`. */
function createNumberArray(numbers: number[]): object {
  const syntax = `[${numbers.join(' ')}]`;
  return { [Symbol.toStringTag]: 'NumberArray', toString: () => syntax };
}

export function decodeSubset(subset: FontSubset): DecodedSubset {
  return {
    name: subset.name,
    metrics: subset.metrics,
    widths: createNumberArray(subset.widths),
    program: Buffer.from(subset.program, 'base64'),
    programLength: subset.programLength,
    glyphIdMap: Buffer.from(subset.glyphIdMap, 'hex'),
    unicodeMap: Buffer.from(subset.unicodeMap, 'base64'),
  };
}
