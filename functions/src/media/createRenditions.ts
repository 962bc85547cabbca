import { RENDITION_SIZES, type RenditionSize } from '@inkfold/core/contracts/media';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import sharp from 'sharp';

import { detectImageFormat } from './detectImageFormat';

export interface Renditions {
  /** Pixel size of the largest rendition. */
  width: number;
  height: number;
  /** In ascending order of `size`. */
  files: { size: RenditionSize; bytes: Buffer }[];
}

const SUPPORTED_FORMATS = ['JPEG', 'PNG', 'WebP', 'GIF'];
const MAX_SIZE = Math.max(...RENDITION_SIZES);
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
export async function createRenditions(bytes: Buffer): Promise<Renditions> {
  assertFormatSupported(bytes);
  await assertBelowPixelLimit(bytes);
  // The default `failOn` level, `warning`, would refuse the harmless defects of many camera files.
  const { data, info } = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(MAX_SIZE, MAX_SIZE, RESIZE_OPTIONS)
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
