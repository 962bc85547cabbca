import { AppError } from '@inkfold/core/errors';
import type { Story } from '@inkfold/core/issue/IssueContent';
import { layoutClippingImage } from '@inkfold/core/typesetting/layoutClippingImage';
import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import type { RefObject } from 'react';
import { PixelRatio } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { LARGEST_RENDITION_SIZE } from '@/state/photos/PhotoCache';
import { decodeBase64 } from '@/state/reader/decodeBase64';
import { omitMissingPhotos } from '@/state/reader/omitMissingPhotos';
import type { PageCapture } from '@/state/reader/PageCapture';
import type { Paper } from '@/state/reader/Paper';

import { useToastAction } from '../data/useAction';

const CLIPPING_FILE_NAME = 'Inkfold.jpg';

/** Returns a function that shares one story as a picture. */
export function useClippingShare(
  { content, hasExpiredPhotos, loadPhoto }: Paper,
  stage: RefObject<PageCapture | null>,
): (story: Story) => void {
  const { fileSharing } = useServices();
  const share = useToastAction(async (story: Story) => {
    const options = { pixelRatio: PixelRatio.get(), hasExpiredPhotos };
    const { pages, missingPhotoCount } = await omitMissingPhotos(
      [layoutClippingImage(content, story, options)],
      loadPhoto,
      LARGEST_RENDITION_SIZE,
    );
    const [page] = pages;
    if (!page || missingPhotoCount > 0) {
      throw new AppError('offline', `Loading ${missingPhotoCount} photos of the clipping failed`);
    }
    const base64 = await stage.current?.capturePage(
      page,
      getPalette(content.style, 'light', content.accentColor),
      LARGEST_RENDITION_SIZE,
    );
    if (!base64) return;
    // Written as an export, so that a sign-out deletes it.
    const bytes = decodeBase64(base64);
    await fileSharing.shareFile(await fileSharing.writeFile(bytes, CLIPPING_FILE_NAME), 'jpeg');
  });
  return (story) => void share.run(story);
}
