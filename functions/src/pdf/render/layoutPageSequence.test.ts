import { layoutAllPages, layoutPages } from '@inkfold/core/typesetting/layoutPages';

import { generateIssue } from '../../../../test/support/generateIssue';
import { layoutPageSequence } from './layoutPageSequence';

const CONTENT = generateIssue({ seed: 'sequence', postCount: 15 });
const OPTIONS = { geometry: { medium: 'print', paperSize: 'a4' } };

it.each([0, 2, 100])('yields the pages of layoutAllPages with %d retained pages', (pageCount) => {
  const expectedPages = layoutAllPages(CONTENT, OPTIONS);

  const sequence = layoutPageSequence(() => layoutPages(CONTENT, OPTIONS), pageCount);

  expect(sequence).toHaveLength(expectedPages.length);
  expect([...sequence]).toEqual(expectedPages);
});

it('does not retain a page beyond maxRetainedPageCount', () => {
  const sequence = layoutPageSequence(() => layoutPages(CONTENT, OPTIONS), 2);

  expect([...sequence].at(-1)).not.toBe([...sequence].at(-1));
});
