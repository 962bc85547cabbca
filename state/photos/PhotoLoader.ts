import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { Photo } from '@inkfold/core/primitives';

/**
 * Resolves to a URI or a bundled asset, or to null if the photo no longer exists. A rejection is
 * retried when the connection returns.
 */
export type PhotoLoader = (photo: Photo, size: RenditionSize) => Promise<string | number | null>;
