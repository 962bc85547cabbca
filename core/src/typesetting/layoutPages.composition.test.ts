import {
  createFullIssue,
  createPhoto,
  createSection,
  createTypicalIssue,
  SHORT_STORIES,
} from '../../../test/support/createFullIssue';
import { generateUntidyIssue } from '../../../test/support/generateUntidyIssue';
import { getPageText, listLineTexts } from '../../../test/support/inspectPages';
import {
  A4,
  createPost,
  findParagraph,
  layoutWeek,
  PHONE,
  SMALL_PHONE,
} from '../../../test/support/layoutWeek';
import { findPageByAnchor } from './findPage';
import { layoutAllPages } from './layoutPages';

const TWO_COLUMN_SCREEN = { ...PHONE, width: 560 };

/** Returns a number that increases down a page and from page to page. */
function getAnchorPosition(pages, anchorId) {
  const page = findPageByAnchor(pages, anchorId);
  return page.number * page.height + page.anchors.find(({ id }) => id === anchorId).y;
}

function listIndexTitles([page]) {
  return page.regions.filter(({ target }) => target.kind === 'link').map(({ label }) => label);
}

describe('phone pages', () => {
  it.each([PHONE, SMALL_PHONE, TWO_COLUMN_SCREEN])(
    'hold no half-width box alone at $width',
    (geometry) => {
      const rightEdges = layoutAllPages(createFullIssue(), { geometry }).map((page) =>
        Math.max(...[...page.paragraphs, ...page.regions].map(({ x, width }) => x + width)),
      );
      expect(Math.min(...rightEdges)).toBeGreaterThan(0.8 * geometry.width);
    },
  );

  it.each([PHONE, SMALL_PHONE])('continue no caption on another page at $width', (geometry) => {
    const posts = [1200, 1600, 900, 1600].map((height, index) =>
      createPost(`post${index}`, {
        body: 'so we went up the hill on saturday and it rained the whole time but nobody cared at all',
        photos: [createPhoto(`photo${index}`, 1200, height)],
      }),
    );
    expect(listLineTexts(layoutWeek(posts, geometry)).join()).not.toMatch(/continued/i);
  });

  it.each([PHONE, SMALL_PHONE])('end with no section heading at $width', (geometry) => {
    const pages = ['a', 'b', 'c', 'd'].flatMap((seed) =>
      layoutAllPages(generateUntidyIssue(seed, 20), { geometry }),
    );
    const endsWithHeading = ({ anchors, paragraphs, regions }) =>
      anchors.length > 0 && ![...paragraphs, ...regions].some(({ y }) => y >= anchors.at(-1).y - 1);
    expect(pages.filter(endsWithHeading)).toEqual([]);
  });
});

describe('the index', () => {
  it('lists the fixtures, but neither the stories that follow the lead nor other boxes', () => {
    expect(listIndexTitles(layoutAllPages(createTypicalIssue(), { geometry: PHONE }))).toEqual([
      'Fixtures',
      'Puzzles',
    ]);
  });

  it.each([A4, PHONE])('cuts no title in $medium', (geometry) => {
    const sections = ['Under Twelves Indoor Winter Training Wednesdays', 'Veterans'].map(
      (name, index) => createSection('named', SHORT_STORIES.slice(2 * index, 2 * index + 2), name),
    );
    const [page] = layoutAllPages(createTypicalIssue({ sections }), { geometry });
    expect(listLineTexts([page]).filter((text) => text.endsWith('…'))).toEqual([]);
  });

  it('is absent from a short printed issue', () => {
    expect(listIndexTitles(layoutAllPages(createTypicalIssue(), { geometry: A4 }))).toEqual([]);
  });
});

describe('the masthead', () => {
  function getMastheadText(fields) {
    const [{ paragraphs }] = layoutAllPages(createTypicalIssue(fields), { geometry: A4 });
    return paragraphs.filter(({ y }) => y < 100).map(({ text }) => text);
  }

  it("names this week's birthday instead of a distant holiday", () => {
    expect(getMastheadText({}).slice(-3)).toEqual([
      'Birthday',
      'Grandma Ruth',
      'Tuesday, 12 January',
    ]);
  });

  it('counts down to the holiday in a week without a birthday', () => {
    expect(getMastheadText({ calendar: [] })).toContain('77 days');
  });
});

describe('a removed lead', () => {
  const content = createTypicalIssue({ lead: createPost('gone', { isRemoved: true }) });
  const pages = layoutAllPages(content, { geometry: A4 });

  it('gives way to the next story', () => {
    expect(pages[0].anchors.find(({ kind }) => kind === 'story').id).toBe('maze');
  });

  it('leaves a note of one line', () => {
    expect(findParagraph(pages, 'gone/removed/0').height).toBeLessThan(15);
  });

  it('is not counted', () => {
    expect(listLineTexts([pages[0]])).toContain('4 STORIES');
  });
});

describe('hearts', () => {
  it.each([
    ['en', 1, ['Lena'], 'A heart from Lena'],
    ['en', 3, ['Lena', 'Tom', 'Ruth'], 'Hearts from Lena, Tom and Ruth'],
    ['en', 10, [...'ABCDEFGHIJ'], 'Hearts from A, B, C, D, E, F, G, H and 2 others'],
    ['en', 2, [], 'Hearts from 2 readers'],
    ['de', 2, ['Lena'], 'Herzen von Lena und einer weiteren Person'],
  ])('prints, in %s, %d from %j as "%s"', (language, heartCount, names, expectedText) => {
    const hearts = names.map((authorName) => ({ authorId: authorName, authorName }));
    const group = { postId: 'snow', headline: 'First Snow', heartCount, hearts, letters: [] };
    const content = createTypicalIssue({ language, letterGroups: [group] });
    expect(getPageText(layoutAllPages(content, { geometry: A4 }))).toContain(expectedText);
  });
});

describe("a team's section", () => {
  const sections = [createSection('named', SHORT_STORIES, 'Juniors')];

  it.each([A4, PHONE])('holds no box for the whole circle in $medium', (geometry) => {
    const pages = layoutAllPages(createFullIssue({ sections }), { geometry, style: 'sport' });
    const start = getAnchorPosition(pages, 'section/0');
    const end = getAnchorPosition(pages, 'circle');
    const idsBetween = pages
      .flatMap((page) => page.anchors)
      .filter(({ id, kind }) => kind === 'section' && getAnchorPosition(pages, id) > start)
      .filter(({ id }) => getAnchorPosition(pages, id) < end);
    expect(idsBetween).toEqual([]);
  });
});

describe('a page of very large text', () => {
  it('has no drop cap', () => {
    const geometry = { ...PHONE, width: 744, height: 300, textScale: 4 };
    const pages = layoutAllPages(createTypicalIssue(), { geometry });
    expect(listLineTexts(pages).filter((text) => text === 'A')).toEqual([]);
  });
});

describe('a short paragraph', () => {
  it('stays in one column', () => {
    const body = 'The men came on Monday and left on Thursday. '.repeat(3);
    const pages = layoutWeek([
      createPost('roof', { headline: 'Roof', body: `${body}\n\n${body}\n\n${body}\n\n${body}` }),
    ]);
    const ids = pages[0].paragraphs.map(({ passageId }) => passageId);
    expect(ids).toEqual([...new Set(ids)]);
  });
});
