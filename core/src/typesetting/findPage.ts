import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ItemReference } from '../participation/findPrintedItem';
import type { Page, TapTarget, TextPosition } from './Page';

/** Returns the page that holds `position`, or undefined if none of `pages` does. */
export function findPageByPosition(
  pages: readonly Page[],
  position: TextPosition,
): Page | undefined {
  return pages.find((page) =>
    page.paragraphs.some(
      ({ passageId, offset, text }) =>
        passageId === position.passageId && position.offset < offset + text.length,
    ),
  );
}

export function findPageByAnchor(pages: readonly Page[], anchorId: string): Page | undefined {
  return pages.find((page) => page.anchors.some((anchor) => anchor.id === anchorId));
}

/** Returns the post, message or fixture that `target` belongs to, or null for a photo, a link or a puzzle. */
export function getTargetItem(target: TapTarget): ItemReference | null {
  switch (target.kind) {
    case 'post':
    case 'heart':
      return { type: 'post', id: target.postId };
    case 'letter':
      return { type: 'letter', id: target.letterId };
    case 'answer':
      return { type: 'answer', id: target.answerId };
    case 'question':
      return { type: 'question', id: target.questionId };
    case 'event':
      return { type: 'event', id: target.eventId };
    default:
      return null;
  }
}

/** Returns the page on which a post or a message starts. */
export function findPageByItem(
  pages: readonly Page[],
  { type, id }: ItemReference,
): Page | undefined {
  if (type === 'post') return findPageByAnchor(pages, id);
  return pages.find((page) =>
    page.regions.some(({ target }) => isEqual(getTargetItem(target), { type, id })),
  );
}
