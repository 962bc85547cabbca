import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';
import { range } from 'es-toolkit/math/range';

import type { Article, Block, PhotoSet } from '../articles/Article';
import { createArticle } from '../articles/createArticle';
import type { LayoutContext } from '../LayoutContext';
import { ArticleParts } from '../modules/ArticleParts';

/** One figure holds more photos only on a wide page, and without captions. */
const MAX_GROUP_SIZE = 3;

/** Returns the indexes from `start` to `end` in groups of two or three, the smaller group first. */
function listPhotoGroups(start: number, end: number, maxSize: number): number[][] {
  const count = end - start;
  if (count <= maxSize || maxSize === 1) return chunk(range(start, end), maxSize);
  const middle = start + Math.floor(count / 2);
  return [range(start, middle), range(middle, end)];
}

function needsGroups(
  context: LayoutContext,
  article: Article,
  photoSet: PhotoSet,
  isLead: boolean,
) {
  const hasCaptions = photoSet.captions?.some(Boolean) ?? false;
  if (article.sequence) return true;
  // Two photos in one figure are of equal size, which is too small for the lead on a phone.
  const isLeadPair = isLead && photoSet.photos.length === 2;
  if (photoSet.photos.length <= MAX_GROUP_SIZE)
    return (hasCaptions || isLeadPair) && !context.isWide;
  return hasCaptions || !context.isWide || (isLead && article.variant !== 'story');
}

/** Keeps the main photo with the text, and moves the others into articles that follow it. */
function splitPhotos(context: LayoutContext, article: Article, isLead: boolean): Article[] {
  const { figure } = article;
  if (figure?.kind !== 'photos' || figure.isDrawing || figure.photos.length === 1) return [article];
  if (!needsGroups(context, article, figure, isLead)) return [article];
  const { photos, captions = [] } = figure;
  const maxSize = !context.isWide && captions.some(Boolean) ? 1 : MAX_GROUP_SIZE;
  const hasMainPhoto = article.sequence !== 'next';
  const groups = hasMainPhoto
    ? [[0], ...listPhotoGroups(1, photos.length, maxSize)]
    : listPhotoGroups(0, photos.length, maxSize);
  return groups.map((indexes, groupIndex): Article => {
    const groupFigure = {
      ...figure,
      photos: indexes.flatMap((index) => photos[index] ?? []),
      captions: indexes.map((index) => captions[index] ?? null),
      isSecondary: groupIndex > 0 || !hasMainPhoto,
      isMirrored: groupIndex % 2 === 1,
    };
    if (groupIndex === 0) {
      return { ...article, figure: groupFigure, sequence: article.sequence ?? 'first' };
    }
    const fields = { tone: article.tone, figure: groupFigure };
    return {
      ...createArticle(`${article.id}/photos/${groupIndex}`, 'series', fields),
      sequence: 'next',
      posts: article.posts,
    };
  });
}

/** Captions that do not fit under their photos or panels, as in very large text, join the body. */
function applyCaptionFallback(context: LayoutContext, article: Article): Article {
  const { figure } = article;
  if (figure?.kind !== 'comic' && figure?.kind !== 'photos') return article;
  const captions = compact(figure.captions ?? []);
  if (figure.kind === 'photos' && captions.length === 0) return article;
  const parts = new ArticleParts(context, article, false);
  if (parts.getFigures(context.frame.width - 2 * parts.padding.x).length > 0) return article;
  const captionBlocks = captions.map((passage): Block => ({ kind: 'text', role: 'body', passage }));
  const isDrawing = figure.kind === 'comic' || figure.isDrawing;
  return {
    ...article,
    variant: article.variant === 'series' ? 'picture' : article.variant,
    figure: { kind: 'photos', photos: figure.photos, postId: figure.postId, isDrawing },
    blocks: [...captionBlocks, ...article.blocks],
  };
}

/** Returns `article` as one or more articles whose figures fit a page of `context`. */
export function listLayoutArticles(
  context: LayoutContext,
  article: Article,
  isLead: boolean,
): Article[] {
  return splitPhotos(context, article, isLead).map((part) => applyCaptionFallback(context, part));
}
