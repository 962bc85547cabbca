import { range } from 'es-toolkit/math/range';

import weeklyIssueV1 from '../../../../test/samples/v1/weeklyIssue.json';
import { generatePuzzleWeek } from '../../../../test/support/generatePuzzleWeek';
import {
  findElementsOutside,
  findOverlaps,
  getLineText,
} from '../../../../test/support/inspectPages';
import { composeIssue } from '../../composition/composeIssue';
import { issueContentSchema } from '../../issue/IssueContent';
import { paperStyleIdSchema } from '../../primitives';
import { layoutAllPages } from '../layoutPages';

const PUZZLE_FIELDS = ['crossword', 'sudoku', 'quiz', 'previousCrossword'];
const PUZZLE_PASSAGE = /^(?:crossword|sudoku|quiz|solution)\//;
const REGULAR_STYLES = paperStyleIdSchema.options.filter((style) => style !== 'largePrint');

/** The bits of `mask` select the puzzles. */
function createIssue(seed, language, mask = 15) {
  const content = composeIssue(generatePuzzleWeek(seed, language));
  const omittedFields = PUZZLE_FIELDS.filter((_field, index) => !(mask & (1 << index)));
  return {
    ...content,
    sections: [],
    previousCrossword: content.crossword,
    ...Object.fromEntries(omittedFields.map((field) => [field, null])),
  };
}

function layoutPrint(content, style, paperSize = 'letter') {
  return layoutAllPages(content, { geometry: { medium: 'print', paperSize }, style });
}

function findPages(pages, pattern) {
  return pages.filter((page) => page.paragraphs.some(({ passageId }) => pattern.test(passageId)));
}

function listLines(pages) {
  return pages.flatMap((page) => page.elements).filter(({ kind }) => kind === 'line');
}

describe.each(['en', 'de'])('the printed puzzles of seeded issues in %s', (language) => {
  const masks = [...Array(15).keys()].map((index) => index + 1);
  const samples = masks.map((mask) => {
    const content = createIssue(mask, language, mask);
    const pages = layoutPrint(content, REGULAR_STYLES[mask % REGULAR_STYLES.length]);
    return { content, pages, largePages: layoutPrint(content, 'largePrint') };
  });
  const layouts = samples.flatMap(({ content, pages, largePages }) => [
    { content, pages },
    { content, pages: largePages },
  ]);

  it('share one page, in any combination', () => {
    expect(samples.map(({ pages }) => findPages(pages, PUZZLE_PASSAGE).length)).toEqual(
      masks.map(() => 1),
    );
  });

  it('have the grid and all its clues on one page, also in Large Print', () => {
    for (const { pages } of layouts.filter(({ content }) => content.crossword)) {
      expect(findPages(pages, /^crossword\//)).toHaveLength(1);
    }
  });

  it('give each clue its length', () => {
    for (const { content, pages } of layouts.filter(({ content }) => content.crossword)) {
      expect(pages.flatMap((page) => page.paragraphs.map(({ text }) => text))).toEqual(
        expect.arrayContaining(
          content.crossword.clues.map(({ text, answer }) => `${text}\u00a0(${answer.length})`),
        ),
      );
    }
  });

  it('split no question, and keep its options on its page', () => {
    for (const { content, pages } of layouts.filter(({ content }) => content.quiz)) {
      content.quiz.questions.forEach(({ text, options }, index) => {
        const pattern = new RegExp(`^quiz/${index}/`);
        const [{ paragraphs }] = findPages(pages, pattern);
        const questionParagraphs = paragraphs.filter(({ passageId }) => pattern.test(passageId));
        expect(questionParagraphs.map((paragraph) => paragraph.text)).toEqual([text, ...options]);
      });
    }
  });

  it('have the answers to the quiz upside down', () => {
    for (const { content, pages } of layouts.filter(({ content }) => content.quiz)) {
      const answers = content.quiz.questions.map(
        ({ answerIndex }, index) => `${index + 1} ${'ABC'[answerIndex]}`,
      );
      const answerLines = listLines(pages).filter((line) =>
        getLineText(line).includes(answers.join(', ')),
      );
      expect(answerLines.map((line) => line.isUpsideDown)).toEqual([true]);
    }
  });

  it('have no overlap and nothing outside the page', () => {
    const puzzlePages = layouts.flatMap(({ pages }) => findPages(pages, PUZZLE_PASSAGE));
    expect(
      puzzlePages.flatMap((page) => [...findOverlaps(page), ...findElementsOutside(page)]),
    ).toEqual([]);
  });

  it('have letters and digits of at least 18 points in a Large Print grid', () => {
    const pages = layoutPrint(createIssue(0, language, 0b1010), 'largePrint');
    const cellLines = listLines(findPages(pages, /^solution\//)).filter((line) =>
      /^[A-Z]$/.test(getLineText(line)),
    );
    expect(Math.min(...cellLines.map((line) => line.fontSize))).toBeGreaterThanOrEqual(18);
  });
});

it.each(REGULAR_STYLES)('prints the puzzles of a version 1 issue on one page in %s', (style) => {
  const pages = layoutPrint(issueContentSchema.parse(weeklyIssueV1), style, 'a4');
  expect(findPages(pages, PUZZLE_PASSAGE)).toHaveLength(1);
});

it.each([
  ['classic', 1],
  ['largePrint', 2],
])('opens every game from one phone page in %s at textScale %s', (style, textScale) => {
  const geometry = { medium: 'screen', width: 320, height: 420, textScale, pixelRatio: 2 };

  const pages = findPages(
    layoutAllPages(createIssue(0, 'de'), { geometry, style }),
    PUZZLE_PASSAGE,
  );

  expect(pages.map(({ regions }) => regions.map(({ target }) => target.puzzle))).toEqual([
    ['crossword', 'sudoku', 'quiz', 'solution'],
  ]);
});

describe('the puzzle cards on a phone', () => {
  const geometry = { medium: 'screen', width: 320, height: 500, textScale: 1, pixelRatio: 2 };
  const holiday = { name: 'Easter', date: '2027-03-28', dayCount: 77 };

  /** The lead has from 5 to 300 words, so that it ends at every height of its last page. */
  function layoutIssues() {
    const content = { ...createIssue(0, 'en'), holiday };
    return range(5, 300, 5).map((wordCount) => {
      const lead = { ...content.lead, body: 'We had cake in town. '.repeat(wordCount / 5) };
      return layoutAllPages({ ...content, lead }, { geometry });
    });
  }

  function hasOnlyCountdown({ paragraphs }) {
    return paragraphs.every(({ passageId }) => passageId.startsWith('holiday/'));
  }

  it('leave no page to a countdown alone', () => {
    expect(layoutIssues().flat().filter(hasOnlyCountdown)).toEqual([]);
  });

  it('are each at least 44 points high', () => {
    const heights = layoutIssues()
      .flat()
      .flatMap(({ regions }) => regions.filter(({ target }) => target.kind === 'puzzle'))
      .map(({ height }) => height);

    expect(Math.min(...heights)).toBeGreaterThanOrEqual(44);
  });

  it('overlap nothing', () => {
    expect(layoutIssues().flat().flatMap(findOverlaps)).toEqual([]);
  });
});
