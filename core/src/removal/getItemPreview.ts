import { listStories, type IssueContent } from '../issue/IssueContent';
import { findPrintedItem, type ItemReference } from '../participation/findPrintedItem';
import { getPaperText } from '../paperText/getPaperText';
import { formatMatchTitle } from '../paperText/matchFormats';
import { KIND_FIELD_NAMES } from '../posts/kindFields';
import { findMatchResult } from '../posts/matchResult';
import type { Photo } from '../primitives';
import { listSeriesPostIds } from './hideItems';

interface ItemPreview {
  heading: string;
  photos: Photo[];
  text: string;
  authorName: string;
}

/** Returns everything that a removal of the item takes out of `content`, or null if it is removed. */
export function getItemPreview(
  content: IssueContent,
  reference: ItemReference,
): ItemPreview | null {
  const item = findPrintedItem(content, reference);
  if (!item) return null;
  const { authorName } = item;
  if (item.type !== 'post')
    return { heading: item.heading, photos: [], text: item.text, authorName };

  const postIds = listSeriesPostIds(content, item.id);
  const stories = listStories(content).filter(({ id }) => postIds.includes(id));
  const result = findMatchResult(item);
  const texts = [
    ...(result
      ? [formatMatchTitle(result, getPaperText(content.language))]
      : KIND_FIELD_NAMES.map((name) => item[name])),
    ...stories.flatMap(({ body, captions }) => [body, ...captions]),
  ];
  return {
    heading: item.headline,
    photos: stories.flatMap(({ photos }) => photos),
    text: texts.filter(Boolean).join('\n\n'),
    authorName,
  };
}
