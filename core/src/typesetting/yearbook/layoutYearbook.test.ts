import fc from 'fast-check';

import { createPhoto } from '../../../../test/support/createFullIssue';
import {
  createBackIssue,
  createLetterGroup,
  createMessage,
  createYear,
} from '../../../../test/support/createYear';
import { generateUntidyIssue } from '../../../../test/support/generateUntidyIssue';
import {
  findElementsOutside,
  findOverlaps,
  getPageText,
  listElements,
  listLineTexts,
} from '../../../../test/support/inspectPages';
import { createPost, findParagraph } from '../../../../test/support/layoutWeek';
import { listStories } from '../../issue/IssueContent';
import { paperStyleIdSchema } from '../../primitives';
import { addDays } from '../../time/zonedTime';
import { findPageByAnchor } from '../findPage';
import { resolvePageReferences } from '../layoutPages';
import { BookPages } from './BookPages';
import { BINDING_WIDTH, layoutYearbook } from './layoutYearbook';

const LONG_BODY = 'The men came on Monday and drank forty cups of tea before they left. '.repeat(
  40,
);
const ROOF = createPost('roof', { headline: 'New Roof', body: LONG_BODY });

function layoutYear(issues, circle = {}, paperSize = 'a4') {
  return resolvePageReferences([...layoutYearbook(createYear(issues, circle), paperSize)]);
}

function findPageOfPassage(pages, idPrefix) {
  return pages.find(({ paragraphs }) =>
    paragraphs.some(({ passageId }) => passageId.startsWith(idPrefix)),
  );
}

function listChapterTitles(pages) {
  return pages.flatMap(({ anchors }) =>
    anchors.filter(({ kind }) => kind === 'section').map(({ title }) => title),
  );
}

describe('layoutYearbook', () => {
  it('has contents, the months with stories, recipes, questions, an index and the numbers', () => {
    const weeklyQuestion = { authorId: '', text: 'Why?', answers: [createMessage('a', 'Ben')] };
    const pages = layoutYear([
      createBackIssue('2026-01-04', [ROOF, createPost('cake', { kind: 'recipe', body: 'Bake.' })]),
      createBackIssue('2026-02-01', [], { weeklyQuestion }),
      createBackIssue('2026-03-01', [createPost('deer', { body: 'A deer ate the tulips.' })]),
    ]);

    expect(listChapterTitles(pages)).toEqual([
      'Contents',
      'January',
      'March',
      'Recipes',
      'Questions and answers',
      'Index of people',
      'The year in numbers',
    ]);
  });

  it("prints a chapter's page number in the contents", () => {
    const pages = layoutYear([
      createBackIssue('2026-01-04', [ROOF]),
      createBackIssue('2026-05-03', [{ ...ROOF, id: 'later' }]),
    ]);

    const expectedNumber = findPageByAnchor(pages, 'month/2026-05').number;
    expect(listLineTexts([pages[2]])).toContain(String(expectedNumber));
  });

  it('names no sad news in the contents', () => {
    const story = createPost('sad', { headline: 'Uncle Peter Has Died', body: 'He was 79.' });

    const pages = layoutYear([createBackIssue('2026-01-04', [story])]);

    expect(listLineTexts([pages[2]]).join()).not.toContain('Peter');
  });

  it("dates a story by its issue's publication", () => {
    const pages = layoutYear([createBackIssue('2026-01-04', [ROOF])]);

    expect(findParagraph(pages, 'roof/kicker').text).toBe('4 January');
  });

  it.each([
    ['a story', { headline: 'New Roof', body: 'It is red, and it keeps the rain out.' }],
    ['a brief', { body: 'Boiler broke again.' }],
    ['serious news', { kind: 'serious', body: 'Uncle Peter died on Tuesday.' }],
    ['a recipe', { kind: 'recipe', headline: 'Plum Cake', body: 'Bake it.' }],
  ])('prints a later letter on the page of %s', (_name, fields) => {
    const letterGroups = [createLetterGroup('post', [createMessage('letter', 'Ben')])];
    const pages = layoutYear([
      createBackIssue('2026-01-04', [ROOF, createPost('post', fields)]),
      createBackIssue('2026-06-07', [{ ...ROOF, id: 'later' }], { letterGroups }),
    ]);

    expect(findPageOfPassage(pages, 'letter/').number).toBe(findPageByAnchor(pages, 'post').number);
  });

  it("collects each issue's results under its date", () => {
    const results = ['Barrow', 'Melton'].map((opponent) =>
      createPost(opponent, { kind: 'match', opponent, ownScore: '2', opponentScore: '1' }),
    );

    const text = getPageText(layoutYear([createBackIssue('2026-01-04', [ROOF, ...results])]));

    expect(text).toContain('4 January · Results\nBarrow\n2–1\nMelton');
  });

  it('prints a letter to a hidden post without saying that it is hidden', () => {
    const hiddenPost = { headline: '', isRemoved: true, isHidden: true };
    const letterGroups = [createLetterGroup('gone', [createMessage('letter', 'Ben')], hiddenPost)];

    const text = getPageText(layoutYear([createBackIssue('2026-01-04', [ROOF], { letterGroups })]));

    expect(text).toContain('An earlier post\nText of letter');
  });

  it("lists the pages of a person's stories and letters in the index", () => {
    const letterGroups = [createLetterGroup('roof', [createMessage('letter', 'Ben')])];
    const bensStory = { ...ROOF, id: 'shed', authorId: 'ben', authorName: 'Ben' };
    const pages = layoutYear([
      createBackIssue('2026-01-04', [ROOF]),
      createBackIssue('2026-03-01', [{ ...ROOF, id: 'fence' }], { letterGroups }),
      createBackIssue('2026-06-07', [bensStory]),
    ]);

    const expectedPages = [findPageOfPassage(pages, 'letter/'), findPageByAnchor(pages, 'shed')];
    expect(getPageText(pages)).toContain(
      `Ben\n${expectedPages.map((page) => page.number).join(', ')}`,
    );
  });

  it('continues a long index on further pages', () => {
    const answers = Array.from({ length: 300 }, (_, index) =>
      createMessage(`answer${index}`, `Member ${index}`),
    );
    const weeklyQuestion = { authorId: '', text: 'Why?', answers };

    const pages = layoutYear([createBackIssue('2026-01-04', [ROOF], { weeklyQuestion })]);

    const names = pages
      .flatMap(({ paragraphs }) => paragraphs)
      .filter(({ passageId }) => /^people\/.*\/name$/.test(passageId));
    expect(names).toHaveLength(301);
    expect(pages.flatMap(findElementsOutside)).toEqual([]);
  });

  it('puts different photos on the two covers', () => {
    const stories = Array.from({ length: 20 }, (_, index) =>
      createPost(`post${index}`, { photos: [createPhoto(`photo${index}`, 1600, 1200)] }),
    );

    const pages = layoutYear([createBackIssue('2026-01-04', stories)]);

    const [frontKeys, backKeys] = [pages[0], pages.at(-1)].map((page) =>
      listElements([page], 'photo').map(({ photo }) => photo.key),
    );
    expect([frontKeys.length > 0, backKeys.length > 0]).toEqual([true, true]);
    expect(backKeys.filter((key) => frontKeys.includes(key))).toEqual([]);
  });

  it('moves the page numbers of the contents with the binding margin', () => {
    const { elements } = layoutYear([createBackIssue('2026-01-04', [ROOF])])[2];

    const numberLine = elements.at(-1);
    const rule = elements.findLast(({ kind }) => kind === 'rect');
    expect(numberLine.x + numberLine.width).toBeCloseTo(rule.x + rule.width);
  });

  it('yields the first pages before it lays out the later chapters', () => {
    const issues = ['2026-01-04', '2026-02-01'].map((date) =>
      createBackIssue(date, [{ ...ROOF, id: date }]),
    );
    const openChapter = jest.spyOn(BookPages.prototype, 'openChapter');

    layoutYearbook(createYear(issues), 'a4').next();

    expect(openChapter).toHaveBeenCalledTimes(1);
    openChapter.mockRestore();
  });

  it('has the wider margin at the binding', () => {
    const pages = layoutYear([createBackIssue('2026-01-04', [ROOF])]);

    const [oddMargin, evenMargin] = [pages[2], pages[3]].map((page) =>
      Math.min(...page.elements.map(({ x }) => x)),
    );
    expect(oddMargin - evenMargin).toBeCloseTo(BINDING_WIDTH);
  });
});

describe('layoutYearbook, for any untidy year and style', () => {
  function generateYear(seed, issueCount, postCount) {
    let previousStories = [];
    return Array.from({ length: issueCount }, (_, index) => {
      const json = JSON.stringify(generateUntidyIssue(`${seed}/${index}`, postCount));
      const letterGroups = previousStories
        .filter((_story, storyIndex) => storyIndex % 2 === 0)
        .map(({ id }) => createLetterGroup(id, [createMessage(`letter-${id}`, 'Ben')]));
      const date = addDays('2026-01-04', 21 * index);
      const issue = {
        ...JSON.parse(json.replaceAll('"post', `"i${index}post`)),
        date,
        letterGroups,
      };
      previousStories = listStories(issue);
      return issue;
    });
  }

  const years = fc
    .sample(
      fc.record({
        seed: fc.nat(),
        issueCount: fc.integer({ min: 1, max: 6 }),
        postCount: fc.integer({ min: 1, max: 6 }),
        style: fc.constantFrom(...paperStyleIdSchema.options),
        language: fc.constantFrom('en', 'de'),
        paperSize: fc.constantFrom('a4', 'letter'),
      }),
      { seed: 1, numRuns: 24 },
    )
    .map(({ seed, issueCount, postCount, paperSize, ...circle }) => {
      const issues = generateYear(seed, issueCount, postCount);
      return { issues, pages: layoutYear(issues, circle, paperSize) };
    });

  it('has a page count that is divisible by four', () => {
    expect(years.filter(({ pages }) => pages.length % 4 !== 0)).toEqual([]);
  });

  it('places each story once', () => {
    for (const { issues, pages } of years) {
      const anchors = pages.flatMap((page) => page.anchors).filter(({ kind }) => kind === 'story');
      const expectedIds = issues.flatMap(listStories).map(({ id }) => id);
      expect(anchors.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    }
  });

  it('places each letter', () => {
    for (const { issues, pages } of years) {
      const letters = issues.flatMap(({ letterGroups }) =>
        letterGroups.flatMap((group) => group.letters),
      );
      expect(letters.filter(({ id }) => !findPageOfPassage(pages, `${id}/`))).toEqual([]);
    }
  });

  it('lets no text or photo overlap another', () => {
    expect(years.flatMap(({ pages }) => pages.flatMap(findOverlaps))).toEqual([]);
  });

  it('keeps every element on its page', () => {
    expect(years.flatMap(({ pages }) => pages.flatMap(findElementsOutside))).toEqual([]);
  });

  it('crops at most 10% of a photo', () => {
    const crops = years.flatMap(({ pages }) =>
      listElements(pages, 'photo').map(({ crop }) => crop),
    );
    expect(crops.filter(({ width, height }) => width * height < 0.9)).toEqual([]);
  });
});
