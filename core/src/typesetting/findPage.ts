import type { Page, TextPosition } from './Page';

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
