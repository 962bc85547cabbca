import { findPageIndex } from './findPageIndex';

function createLayout(isComplete) {
  const pages = [0, 10, 20].map((offset, index) => ({
    number: index + 1,
    anchors: [],
    paragraphs: [{ passageId: 'body', offset, text: 'x'.repeat(10) }],
  }));
  return { content: {}, options: {}, pages, isComplete };
}

describe('findPageIndex', () => {
  it.each([
    ['the page that holds the text', false, { passageId: 'body', offset: 25 }, 1, 2],
    [
      'undefined until the text is laid out',
      false,
      { passageId: 'later', offset: 0 },
      1,
      undefined,
    ],
    ['pageIndex if the text was removed', true, { passageId: 'removed', offset: 0 }, 1, 1],
    ['the last page if pageIndex no longer exists', true, null, 9, 2],
    ['undefined until pageIndex is laid out', false, null, 9, undefined],
  ])('returns %s', (_title, isComplete, text, pageIndex, expectedIndex) => {
    expect(findPageIndex(createLayout(isComplete), { text, pageIndex })).toBe(expectedIndex);
  });
});
