import { listStories, type IssueContent } from '@inkfold/core/issue/IssueContent';
import type { Photo } from '@inkfold/core/primitives';

/** Returns the photos of the story that prints `photo`, or `photo` alone. */
export function getTappedPhotos(content: IssueContent, photo: Photo) {
  const isTapped = ({ key }: Photo) => key === photo.key;
  const photos = listStories(content).find((story) => story.photos.some(isTapped))?.photos ?? [
    photo,
  ];
  return { photos, initialIndex: photos.findIndex(isTapped) };
}
