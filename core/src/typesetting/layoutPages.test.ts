import {
  createFullIssue,
  createMessage,
  createPhoto,
  createSection,
  createTypicalIssue,
  LEAD_STORY,
  SHORT_STORIES,
} from '../../../test/support/createFullIssue';
import { generateIssue } from '../../../test/support/generateIssue';
import {
  getLineText,
  getPageText,
  listElements,
  listLineTexts,
} from '../../../test/support/inspectPages';
import { listTargets } from '../../../test/support/layoutWeek';
import { createStory } from '../issue/createIssueContent';
import { paperStyleIdSchema } from '../primitives';
import { findPageByAnchor, findPageByPosition } from './findPage';
import { layoutClipping } from './layoutClipping';
import { layoutAllPages, layoutPages } from './layoutPages';

const PRINT = { medium: 'print', paperSize: 'a4' };
const PHONE = { medium: 'screen', width: 390, height: 640, textScale: 1, pixelRatio: 3 };

function countLeadColumns(pages) {
  const paragraphs = pages.flatMap((page) => page.paragraphs);
  const bodyParagraphs = paragraphs.filter(({ passageId }) => passageId.startsWith('cat/body'));
  return new Set(bodyParagraphs.map(({ x }) => x)).size;
}

describe.each(paperStyleIdSchema.options)('the %s style', (style) => {
  it.each([PRINT, PHONE])('lays out every part of an issue in $medium', (geometry) => {
    const text = getPageText(layoutAllPages(createFullIssue(), { geometry, style })).replace(
      /\n/g,
      ' ',
    );
    const expectedTexts = [
      'Lily, sent in by Ben',
      'This post was removed.',
      'Recipe of the week',
      '175 g flour',
      'Photo of the week',
      'Project update · Workshop',
      'For Amira',
      'Saturday, 23 January, 15:00',
      'A memory from Walter',
      'Cartoon of the week',
      'Stand back.',
      'On “The Shed”',
      'Hearts from Lena and Tom',
      'Slightly burnt toast.',
      'Asked by Priya',
      'The mountains',
      'Grandma Ruth',
      '77 days',
      'Bright spells',
      'Sunrise at 08:12',
      'Sledge Meets Hedge',
      'Crossword',
      'Sudoku',
      'Quiz',
      'Last issue’s solution',
    ];
    expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
  });
});

describe('geometry', () => {
  it.each([
    ['one column at the default size', {}, 'classic', 1],
    ['one column at a small size', { width: 430, textScale: 0.9 }, 'classic', 1],
    ['two columns when each holds 32 characters', { width: 520 }, 'classic', 2],
    ['one column in Large Print', {}, 'largePrint', 1],
  ])('gives a phone %s', (_description, fields, style, expectedCount) => {
    const pages = layoutAllPages(createTypicalIssue(), {
      geometry: { ...PHONE, ...fields },
      style,
    });
    expect(countLeadColumns(pages)).toBe(expectedCount);
  });

  it('prints Large Print in one column', () => {
    expect(
      countLeadColumns(
        layoutAllPages(createTypicalIssue(), { geometry: PRINT, style: 'largePrint' }),
      ),
    ).toBe(1);
  });

  it('uses whole-pixel font sizes on a screen', () => {
    const geometry = { ...PHONE, textScale: 1.13, pixelRatio: 2.625 };
    const pixelSizes = listElements(layoutAllPages(createFullIssue(), { geometry }), 'line').map(
      (line) => line.fontSize * 2.625,
    );
    expect(pixelSizes.filter((size) => Math.abs(size - Math.round(size)) > 1e-6)).toEqual([]);
  });

  it('prints on US Letter', () => {
    const [page] = layoutPages(createTypicalIssue(), {
      geometry: { ...PRINT, paperSize: 'letter' },
    });
    expect(page).toMatchObject({ width: 612, height: 792 });
  });

  it('rejects a screen without area', () => {
    expect(() =>
      layoutAllPages(createTypicalIssue(), { geometry: { ...PHONE, width: 0 } }),
    ).toThrow('geometry must give a positive bodySize');
  });

  it('finds a reading position again at another text size', () => {
    const pages = layoutAllPages(createTypicalIssue(), { geometry: { ...PHONE, textScale: 2 } });
    const position = { passageId: 'cat/body/0', offset: LEAD_STORY.body.indexOf('October') };
    expect(getPageText([findPageByPosition(pages, position)])).toContain('Oc');
  });
});

describe('page layout', () => {
  it('reads no late story for the first page', () => {
    const content = generateIssue({ seed: 'lazy', postCount: 100 });
    const getBody = jest.fn(() => 'Text');
    Object.defineProperty(content.sections[0].stories[50], 'body', { get: getBody });
    layoutPages(content, { geometry: PHONE }).next();
    expect(getBody).not.toHaveBeenCalled();
  });

  it('prints the page number of each index entry', () => {
    const pages = layoutAllPages(createFullIssue(), { geometry: PRINT });
    const links = pages[0].regions.filter(({ target }) => target.kind === 'link');
    const numberLines = listElements([pages[0]], 'line').slice(-links.length);
    expect(numberLines.map(getLineText)).toEqual(
      links.map(({ target }) => String(findPageByAnchor(pages, target.anchorId).number)),
    );
  });

  it('links the two parts of a split story', () => {
    expect(listLineTexts(layoutAllPages(createTypicalIssue(), { geometry: PHONE }))).toEqual(
      expect.arrayContaining(['CONTINUED ON PAGE 2', 'Continued from page 1']),
    );
  });

  it.each([PRINT, PHONE])('ends no page with a headline alone in $medium', (geometry) => {
    const pages = layoutAllPages(generateIssue({ seed: 'headlines', postCount: 60 }), { geometry });
    expect(pages.filter((page) => page.paragraphs.at(-1)?.isHeading)).toEqual([]);
  });

  it.each([PRINT, PHONE])('lays out all of 500 answers in $medium', (geometry) => {
    const answers = Array.from({ length: 500 }, (_, index) =>
      createMessage(`answer${index}`, 'Ben', 'Toast.'),
    );
    const content = createTypicalIssue({ weeklyQuestion: { authorId: '', text: 'Why?', answers } });
    expect(
      listLineTexts(layoutAllPages(content, { geometry })).filter((text) => text === 'Toast.'),
    ).toHaveLength(500);
  });

  it.each([PRINT, PHONE])('lays out posts without any text in $medium', (geometry) => {
    const stories = [
      createStory({ id: 'empty' }),
      createStory({ id: 'mute', photos: [createPhoto('mute')] }),
    ];
    const content = createTypicalIssue({
      lead: createStory({ id: 'blank' }),
      sections: [createSection('stories', stories)],
    });
    expect(listElements(layoutAllPages(content, { geometry }), 'photo')).toHaveLength(1);
  });

  it('prints no empty section', () => {
    const content = createTypicalIssue({ sections: [createSection('named', [], 'Juniors')] });
    expect(listLineTexts(layoutAllPages(content, { geometry: PRINT }))).not.toContain('Juniors');
  });

  it('gives a week without posts a front-page story', () => {
    const [page] = layoutPages(createTypicalIssue({ lead: null, sections: [] }), {
      geometry: PRINT,
    });
    expect(getPageText([page])).toContain('A Quiet Week, Sources Confirm');
  });

  it('dates a German issue in German', () => {
    const [page] = layoutPages(createTypicalIssue({ language: 'de' }), { geometry: PRINT });
    expect(listLineTexts([page])).toContain('SONNTAG, 10. JANUAR 2027');
  });
});

describe('options and regions', () => {
  it('has a tap region for each kind of item', () => {
    expect(listTargets(layoutAllPages(createFullIssue(), { geometry: PHONE }))).toEqual(
      expect.arrayContaining([
        { kind: 'post', postId: 'cat' },
        { kind: 'heart', postId: 'cat' },
        { kind: 'photo', photo: createPhoto('cat'), postId: 'cat' },
        { kind: 'letter', letterId: 'letter1' },
        { kind: 'answer', answerId: 'answer1' },
        { kind: 'question', questionId: 'question1' },
        { kind: 'puzzle', puzzle: 'sudoku' },
        { kind: 'link', anchorId: 'puzzles' },
      ]),
    );
  });

  it('keeps only the logo when photos have expired', () => {
    const content = createFullIssue({ logo: createPhoto('logo') });
    const pages = layoutAllPages(content, { geometry: PRINT, hasExpiredPhotos: true });
    expect(listElements(pages, 'photo').map(({ photo }) => photo.key)).toEqual(['logo']);
  });

  it('marks a weekly question whose text was removed', () => {
    const content = createTypicalIssue();
    content.weeklyQuestion.text = '';
    expect(getPageText(layoutAllPages(content, { geometry: PRINT }))).toContain(
      'This question was removed.',
    );
  });
});

describe('editions', () => {
  it('opens a special edition with its dedication', () => {
    const keepsake = {
      occasion: 'birthday',
      honoree: 'Ruth',
      dedication: 'For our mother.',
      coverPhoto: createPhoto('cover'),
    };
    const [page] = layoutPages(createTypicalIssue({ edition: 'special', keepsake, lead: null }), {
      geometry: PRINT,
    });
    expect(getPageText([page])).toContain('Birthday wishes and memories for Ruth\nFor our mother.');
  });

  it('prints a dedication with typographic quotes and dashes', () => {
    const keepsake = {
      occasion: 'farewell',
      honoree: 'Henrik',
      dedication: 'To "the boss" - from us',
      coverPhoto: null,
    };
    const [page] = layoutPages(createTypicalIssue({ edition: 'special', keepsake, lead: null }), {
      geometry: PRINT,
    });
    expect(getPageText([page])).toContain('To “the boss” – from us');
  });
});

describe('layoutClipping', () => {
  const options = { width: 390, pixelRatio: 3 };

  it('lays out a whole story on one page', () => {
    const page = layoutClipping(
      createTypicalIssue(),
      [{ ...LEAD_STORY, body: `${'Word '.repeat(598)}End` }],
      options,
    );
    expect(getPageText([page])).toMatch(/End$/);
  });

  it('ends the page just below the story', () => {
    const page = layoutClipping(createTypicalIssue(), [SHORT_STORIES[2]], options);
    const { y, height } = page.paragraphs.at(-1);
    expect(page.height - y - height).toBeLessThan(20);
  });
});
