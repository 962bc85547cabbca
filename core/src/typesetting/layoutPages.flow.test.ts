import { getLineText, listElements, listLineTexts } from '../../../test/support/inspectPages';
import { readDeclaration } from '../../../test/support/udhr';
import { createIssueContent, createStory } from '../issue/createIssueContent';
import { layoutAllPages } from './layoutPages';

const PRINT = { medium: 'print', paperSize: 'a4' };
const SMALL_PHONE = { medium: 'screen', width: 320, height: 460, textScale: 1, pixelRatio: 2 };

function layoutStory(fields, geometry, style = 'classic') {
  const lead = createStory({ id: 'post', authorName: 'Anna', headline: 'News', ...fields });
  const content = createIssueContent({
    title: 'Home',
    date: '2027-01-10',
    language: 'en',
    style,
    lead,
  });
  return layoutAllPages(content, { geometry });
}

describe('a right-to-left story', () => {
  const STORY = {
    headline: 'أخبار العائلة',
    body: readDeclaration('arb').slice(0, 8).join('\n\n'),
  };

  it('runs through its columns from right to left', () => {
    const [{ paragraphs }] = layoutStory(STORY, PRINT);

    const body = paragraphs.filter(({ passageId }) => passageId.startsWith('post/body'));
    expect(body[0].x).toBeGreaterThan(body.at(-1).x);
  });

  it('has its byline at the right', () => {
    const pages = layoutStory(STORY, PRINT);

    const byline = listElements(pages, 'line').find((line) => getLineText(line) === 'By Anna');
    expect(byline.x).toBeGreaterThan(pages[0].width / 2);
  });
});

describe.each(['classic', 'largePrint'])('a table over several phone pages in %s', (style) => {
  const names = Array.from({ length: 40 }, (_, index) => `Team ${index + 1}`);
  const body = ['Club\tPts', ...names.map((name) => `${name}\t3`)].join('\n');
  const listTeams = (pages) => listLineTexts(pages).filter((text) => text.startsWith('Team'));

  it('prints each row once and in order', () => {
    expect(listTeams(layoutStory({ body }, SMALL_PHONE, style))).toEqual(names);
  });

  it('has its header on each page', () => {
    const pages = layoutStory({ body }, SMALL_PHONE, style).filter(
      (page) => listTeams([page]).length > 0,
    );

    const headerCounts = pages.map(
      (page) => listLineTexts([page]).filter((text) => /^club$/i.test(text)).length,
    );
    expect(new Set(headerCounts)).toEqual(new Set([1]));
  });
});

it('ends no phone page in the middle of a word', () => {
  const body = readDeclaration('deu_1996').slice(0, 40).join(' ');

  const pages = layoutStory({ body }, SMALL_PHONE);

  const lastLines = pages.map((page) =>
    listElements([page], 'line').findLast((line) => line.fontSize === 15),
  );
  expect(lastLines.map(getLineText).filter((text) => text.endsWith('-'))).toEqual([]);
});
