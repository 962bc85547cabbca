import { groupItems } from '@inkfold/core/composition/groupItems';
import type { PhotoRecord } from '@inkfold/core/documents/photoRecord';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import type { ExportText } from '../exportTexts';
import type { PathRegistry } from '../PathRegistry';
import type { CircleData } from './readAccountData';

export interface ExportedPhoto {
  key: string;
  path: string;
  caption: string;
  width: number;
  height: number;
  modifiedAt: number;
}

interface PhotoLabel extends Pick<ExportedPhoto, 'caption' | 'modifiedAt'> {
  name: string;
  isNumbered?: boolean;
}

/**
 * Gives each post its photos, and each photo its path. A post's `photoKeys` can name any
 * upload, so only the user's own uploads for that post count.
 */
export function addPhotoPaths(
  { photos: records, ...circle }: CircleData,
  paths: PathRegistry,
  text: ExportText,
) {
  const directory = paths.addPath(text.files.photos, circle.name);
  const recordsByKey = new Map(records.map((record) => [record.id, record]));

  function createPhoto(
    { id: key, width, height }: PhotoRecord,
    { name, caption, modifiedAt, isNumbered }: PhotoLabel,
  ): ExportedPhoto {
    const { date } = getLocalTime(modifiedAt, circle.timeZone);
    const path = paths.addPath(directory, `${date} ${name}`, '.jpg', { isNumbered });
    return { key, path, caption, width, height, modifiedAt };
  }

  const postsBySeriesId = groupItems(circle.posts, ({ id, seriesId }) => seriesId ?? id);
  const posts = circle.posts.map(({ photoKeys, photoCaptions, ...post }) => {
    const series = postsBySeriesId.get(post.seriesId ?? post.id) ?? [];
    const name = series.map((part) => getPostTitle(part, circle.language)).find(Boolean) ?? '';
    const isNumbered = series.length > 1 || photoKeys.length > 1;
    const modifiedAt = post.publishedAt ?? post.updatedAt;
    const photos = photoKeys.flatMap((key, index) => {
      const record = recordsByKey.get(key);
      const caption = photoCaptions[index] ?? '';
      return record?.postId === post.id
        ? [createPhoto(record, { name, caption, modifiedAt, isNumbered })]
        : [];
    });
    return { ...post, photos };
  });
  // A replaced portrait keeps its record until a task has erased it.
  const otherPhotos = records
    .filter(({ id, postId, isPortrait }) =>
      isPortrait ? id === circle.membership?.portrait?.key : postId === null,
    )
    .map((record) => {
      const name = record.isPortrait ? text.portrait : '';
      return createPhoto(record, { name, caption: name, modifiedAt: record.createdAt });
    });
  return { ...circle, posts, otherPhotos };
}

export type ExportedCircle = ReturnType<typeof addPhotoPaths>;
export type ExportedPost = ExportedCircle['posts'][number];

export function listPhotos({ posts, otherPhotos }: ExportedCircle): ExportedPhoto[] {
  return [...posts.flatMap(({ photos }) => photos), ...otherPhotos];
}
