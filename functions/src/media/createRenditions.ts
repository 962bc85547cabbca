import { RENDITION_SIZES, type RenditionSize } from '@inkfold/core/contracts/media';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import sharp, { type ResizeOptions } from 'sharp';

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
function detectImageFormat(bytes: Buffer): string | null {
  const header = bytes.toString('latin1', 0, HEADER_LENGTH);
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(header))?.[0] ?? null;
}

export interface Renditions {
  /** Pixel size of the largest rendition. */
  width: number;
  height: number;
  /** In ascending order of `size`. */
  files: { size: RenditionSize; bytes: Buffer }[];
}

const SUPPORTED_FORMATS = ['JPEG', 'PNG', 'WebP', 'GIF'];
const MAX_SIZE = Math.max(...RENDITION_SIZES);
/** In pixels. It fills the app's largest avatar at three pixels a point. */
const PORTRAIT_SIZE = 400;
const JPEG_QUALITY = 80;
const RESIZE_OPTIONS = { fit: 'inside', withoutEnlargement: true } as const;

// Every upload is decoded once, so the operation cache would only retain memory.
sharp.cache(false);

function throwUnreadableError(): never {
  throw new AppError('photoUnreadable', 'bytes are not a complete, decodable image');
}

function assertFormatSupported(bytes: Buffer): void {
  const format = detectImageFormat(bytes) ?? throwUnreadableError();
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new AppError('photoFormatUnsupported', `format ${format} is not supported`, { format });
  }
}

async function assertBelowPixelLimit(bytes: Buffer): Promise<void> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  if (width * height > LIMITS.uploadPixels) {
    throw new AppError(
      'photoTooLarge',
      `${width}x${height} exceeds ${LIMITS.uploadPixels} pixels`,
      {
        limit: LIMITS.uploadPixels,
      },
    );
  }
}

/** Returns upright sRGB JPEG files without metadata. Transparency is flattened onto white. */
async function encodeRenditions(bytes: Buffer, resize: ResizeOptions): Promise<Renditions> {
  assertFormatSupported(bytes);
  await assertBelowPixelLimit(bytes);
  // The default `failOn` level, `warning`, would refuse the harmless defects of many camera files.
  const { data, info } = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(resize)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError);
  const { width, height, channels } = info;
  const files = await Promise.all(
    RENDITION_SIZES.map(async (size) => ({
      size,
      bytes: await sharp(data, { raw: { width, height, channels } })
        .resize(size, size, RESIZE_OPTIONS)
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer(),
    })),
  );
  return { width, height, files };
}

export function createRenditions(bytes: Buffer): Promise<Renditions> {
  return encodeRenditions(bytes, { width: MAX_SIZE, height: MAX_SIZE, ...RESIZE_OPTIONS });
}

/** Keeps only a square. Of an image that is not square, it takes the part that most likely has the face. */
export function createPortraitRenditions(bytes: Buffer): Promise<Renditions> {
  const size = { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE };
  return encodeRenditions(bytes, { ...size, fit: 'cover', position: 'attention' });
}
