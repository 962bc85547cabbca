import type { Page, PageParagraph, Rect, TapRegion } from '@inkfold/core/typesetting/Page';

function precedesRegion(paragraph: Rect, region: Rect): boolean {
  const isInSameColumn =
    paragraph.x < region.x + region.width && region.x < paragraph.x + paragraph.width;
  return isInSameColumn && paragraph.y < region.y + region.height;
}

/** Returns a page's paragraphs in reading order, with each region after the text that it belongs to. */
export function listReadingOrder({
  paragraphs,
  regions,
}: Pick<Page, 'paragraphs' | 'regions'>): (PageParagraph | TapRegion)[] {
  const precedingParagraphs = regions.map((region) =>
    paragraphs.findLast((paragraph) => precedesRegion(paragraph, region)),
  );
  const listRegionsAfter = (paragraph: PageParagraph | undefined) =>
    regions.filter((_, index) => precedingParagraphs[index] === paragraph);
  return [
    ...listRegionsAfter(undefined),
    ...paragraphs.flatMap((paragraph) => [paragraph, ...listRegionsAfter(paragraph)]),
  ];
}
