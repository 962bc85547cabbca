import weeklyIssue from '../../../test/samples/v1/weeklyIssue.json';
import { issueContentSchema } from '../issue/IssueContent';
import { layoutAllPages } from './layoutPages';
import { PAPER_STYLES } from './paperStyles';
import { scalePrintPage } from './scalePrintPage';

const PIXEL_RATIO = 2.625;

it.each(Object.keys(PAPER_STYLES))('gives each line in %s a whole-pixel font size', (style) => {
  const content = issueContentSchema.parse(weeklyIssue);
  const pages = layoutAllPages(content, { geometry: { medium: 'print', paperSize: 'a4' }, style });
  const pixelSizes = pages
    .flatMap((page) => scalePrintPage(page, PIXEL_RATIO).elements)
    .filter(({ kind }) => kind === 'line')
    .map(({ fontSize }) => Number((fontSize * PIXEL_RATIO).toFixed(6)));
  expect(pixelSizes.length).toBeGreaterThan(20);
  expect(pixelSizes.filter((size) => !Number.isInteger(size))).toEqual([]);
});
