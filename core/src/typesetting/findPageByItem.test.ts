import { createFullIssue } from '../../../test/support/createFullIssue';
import { listSearchDocuments } from '../search/SearchDocument';
import { findPageByItem } from './findPage';
import { layoutAllPages } from './layoutPages';

const CONTENT = createFullIssue();
const PAGES = layoutAllPages(CONTENT, {
  geometry: { medium: 'screen', width: 390, height: 640, textScale: 1, pixelRatio: 3 },
});
const DOCUMENTS = listSearchDocuments({ id: 'issue', publishAt: 0 }, CONTENT);

describe('findPageByItem', () => {
  it('finds a page for every item that a search can return', () => {
    expect(DOCUMENTS.filter((item) => !findPageByItem(PAGES, item))).toEqual([]);
  });

  it.each(['letter', 'answer', 'question'])('returns the page with the text of a %s', (type) => {
    const item = DOCUMENTS.findLast((document) => document.type === type);

    const { paragraphs } = findPageByItem(PAGES, item);

    expect(paragraphs.map(({ text }) => text).join(' ')).toContain(item.text.slice(0, 10));
  });
});
