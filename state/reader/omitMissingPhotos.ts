import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { Page, PageElement } from '@inkfold/core/typesetting/Page';

import { PAGE_RENDITION_SIZE } from '../photos/PhotoCache';
import type { PhotoLoader } from '../photos/PhotoLoader';

interface CapturablePages {
  pages: Page[];
  /** The photos that failed to load. One that no longer exists is omitted, but not counted. */
  missingPhotoCount: number;
}

/** Loads the photos of `pages`, and drops those that a capture would show as broken images. */
export async function omitMissingPhotos(
  pages: Page[],
  loadPhoto: PhotoLoader,
  photoSize: RenditionSize = PAGE_RENDITION_SIZE,
): Promise<CapturablePages> {
  const photos = pages
    .flatMap(({ elements }) => elements)
    .flatMap((element) => (element.kind === 'photo' ? [element.photo] : []));
  const loadedKeys = new Set<string>();
  const failedKeys = new Set<string>();
  await Promise.all(
    photos.map((photo) =>
      loadPhoto(photo, photoSize).then(
        (source) => source !== null && loadedKeys.add(photo.key),
        () => failedKeys.add(photo.key),
      ),
    ),
  );
  const isDrawable = (element: PageElement) =>
    element.kind !== 'photo' || loadedKeys.has(element.photo.key);
  return {
    pages: pages.map((page) => ({ ...page, elements: page.elements.filter(isDrawable) })),
    missingPhotoCount: failedKeys.size,
  };
}
