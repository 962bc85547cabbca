import { createPhoto } from '../../../../test/support/createFullIssue';
import {
  createBackIssue,
  createLetterGroup,
  createMessage,
  createYear,
} from '../../../../test/support/createYear';
import { listElements } from '../../../../test/support/inspectPages';
import { createPost } from '../../../../test/support/layoutWeek';
import { createMatch } from '../../../../test/support/matches';
import { resolvePageReferences } from '../layoutPages';
import { layoutYearbook } from './layoutYearbook';

const REPORT = createMatch('report', {
  opponent: 'SpVgg Unterschleißheim-Lohhof II',
  headline: 'A Win in the Snow',
  body: 'Thanks to all who drove.',
  photos: [createPhoto('goal', 1500, 1000)],
});
const LETTER_GROUP = createLetterGroup('report', [createMessage('letter', 'Ben')]);

function layoutYear(issues, paperSize) {
  return resolvePageReferences([
    ...layoutYearbook(createYear(issues, { style: 'largePrint' }), paperSize),
  ]);
}

function findPageIndex(pages, passageId) {
  return pages.findIndex(({ paragraphs }) =>
    paragraphs.some((paragraph) => paragraph.passageId.startsWith(passageId)),
  );
}

it("keeps a letter's label on the page of the letter", () => {
  const pages = layoutYear(
    [
      createBackIssue('2026-01-04', [], { lead: REPORT }),
      createBackIssue('2026-01-11', [], { letterGroups: [LETTER_GROUP] }),
    ],
    'a4',
  );

  const labelPage = pages[findPageIndex(pages, 'letter/label')];
  expect(labelPage.paragraphs.map(({ text }) => text).join()).toContain('Text of letter');
});

it('leaves room for the chart under all ten figures', () => {
  const weeklyQuestion = { authorId: '', text: 'Why?', answers: [createMessage('answer', 'Ben')] };
  const recipe = createPost('cake', { kind: 'recipe', body: 'Bake.' });
  const letterGroups = [{ ...LETTER_GROUP, heartCount: 1 }];

  const pages = layoutYear(
    [
      createBackIssue('2026-01-04', [REPORT, recipe]),
      createBackIssue('2026-01-11', [], { letterGroups, weeklyQuestion }),
    ],
    'letter',
  );

  const bar = listElements([pages.at(-2)], 'rect').findLast(({ color }) => color === 'band');
  expect(bar.height).toBeGreaterThan(50);
});
