const HEADER_LENGTH = 16;

const SIGNATURES: Record<string, RegExp> = {
  JPEG: /^\xff\xd8\xff/,
  PNG: /^\x89PNG/,
  WebP: /^RIFF.{4}WEBP/s,
  GIF: /^GIF8/,
  HEIC: /^.{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/s,
  AVIF: /^.{4}ftypavi[fs]/s,
  TIFF: /^(II\*\0|MM\0\*)/,
  BMP: /^BM/,
  PDF: /^%PDF/,
  SVG: /^\s*<(\?xml|svg)/,
};

/** Returns the name of the format that the leading bytes indicate, or null if there is none. */
export function detectImageFormat(bytes: Buffer): string | null {
  const header = bytes.toString('latin1', 0, HEADER_LENGTH);
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(header))?.[0] ?? null;
}
