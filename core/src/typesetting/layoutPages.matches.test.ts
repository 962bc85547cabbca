import { createPhoto } from '../../../test/support/createFullIssue';
import {
  findElementsOutside,
  findOverlaps,
  listElements,
} from '../../../test/support/inspectPages';
import {
  A4,
  createPost,
  createWeek,
  findParagraph,
  layoutWeek,
  PHONE,
  SMALL_PHONE,
} from '../../../test/support/layoutWeek';
import { createMatch } from '../../../test/support/matches';
import { composePersonalIssue } from '../editions/composePersonalIssue';
import { LIMITS } from '../limits';
import { paperStyleIdSchema } from '../primitives';
import { listUtterances } from '../readAloud/listUtterances';
import { hideItems } from '../removal/hideItems';
import { listSections } from './articles/listSections';
import { layoutAllPages } from './layoutPages';

const LEAD = createPost('lead', { headline: 'New Nets', body: 'They arrived on Friday.' });
const REPORT = createMatch('report', {
  headline: 'Hat-trick for Ollie',
  body: 'Two down at half-time.',
  photos: [createPhoto('goal')],
});
const LADIES = createMatch('ladies', {
  teamName: 'Ladies',
  opponent: 'Oadby',
  venue: 'away',
  ownScore: '0',
  opponentScore: '2',
});

function listArticles(content) {
  return listSections(content).flatMap((section) => [...section.listArticles()]);
}

function listResultRows(content) {
  const article = listArticles(content).find(({ id }) => id.startsWith('results/'));
  return article?.blocks[0].rows.map((cells) => cells.map((cell) => cell?.text ?? ''));
}

describe('the scoreboard', () => {
  it('stands between the kicker and the photo, with the headline below', () => {
    const pages = layoutWeek([REPORT], A4, { style: 'sport' });

    const tops = [
      findParagraph(pages, 'report/kicker').y,
      findParagraph(pages, 'report/scoreboard/0/name').y,
      listElements(pages, 'photo')[0].y,
      findParagraph(pages, 'report/headline').y,
    ];

    expect(tops).toEqual([...tops].sort((first, second) => first - second));
  });

  it('names the home side first', () => {
    const { paragraphs } = layoutWeek([LADIES], PHONE)[0];

    const texts = paragraphs.filter(({ passageId }) => passageId.includes('scoreboard'));

    expect(texts.map(({ text }) => text)).toEqual(['Oadby', '2', 'Ladies', '0']);
  });

  it('puts a score that only one side has on the line of that side', () => {
    const pages = layoutWeek([{ ...LADIES, ownScore: '6-4 6-2', opponentScore: '' }], PHONE);

    const opponent = findParagraph(pages, 'ladies/scoreboard/0/name');

    expect(findParagraph(pages, 'ladies/scoreboard/1/score').y).toBeGreaterThan(
      opponent.y + opponent.height,
    );
  });

  it('is read aloud as one sentence', () => {
    const utterances = listUtterances(createWeek([REPORT]));

    expect(utterances.slice(1, 4).map(({ text }) => text)).toEqual([
      'Home match',
      'Under 12s played Barrow Town at home, and the score was 5 to 4.',
      'Hat-trick for Ollie',
    ]);
  });
});

describe('the results box', () => {
  it('lists the lead with the other matches', () => {
    expect(listResultRows(createWeek([REPORT, LADIES]))).toEqual([
      ['Ladies', 'Oadby (A)', '0–2'],
      ['Under 12s', 'Barrow Town (H)', '5–4'],
    ]);
  });

  it('names each team once, in numeric order, with matches without a team last', () => {
    const matches = ['', 'U10', 'U9', 'U10'].map((teamName, index) =>
      createMatch(`match${index}`, { teamName, ownScore: `${index}` }),
    );

    const rows = listResultRows(createWeek([LEAD, ...matches]));

    expect(rows.map(([team, , score]) => [team, score])).toEqual([
      ['U9', '2–4'],
      ['U10', '1–4'],
      ['', '3–4'],
      ['Our team', '0–4'],
    ]);
  });

  it('has no team column in a club without teams', () => {
    const matches = [REPORT, LADIES].map((match) => ({ ...match, teamName: '' }));

    expect(listResultRows(createWeek(matches))).toEqual([
      ['Barrow Town (H)', '5–4'],
      ['Oadby (A)', '0–2'],
    ]);
  });

  it('lists a result that two members sent once', () => {
    const duplicate = createMatch('duplicate', { opponent: 'barrow town' });

    expect(listResultRows(createWeek([REPORT, duplicate, LADIES]))).toHaveLength(2);
  });

  it('is the only article of a bare result', () => {
    const articles = listArticles(createWeek([LEAD, REPORT, LADIES]));

    expect(articles.map(({ id }) => id)).toEqual(['lead', 'results/report', 'report']);
  });

  it('is absent for a single match, which keeps its scoreboard', () => {
    const articles = listArticles(createWeek([LEAD, LADIES]));

    expect(articles.map(({ id }) => id)).toEqual(['lead', 'ladies']);
  });

  it("is followed by the fixtures, before the teams' sections", () => {
    const teamStory = createPost('team', { ...LEAD, id: 'team', teamName: 'Ladies' });
    const fixture = {
      id: 'event',
      date: '2027-01-16',
      time: '',
      teamName: '',
      title: 'Oadby',
      homeOrAway: 'home',
      location: '',
    };
    const content = createWeek([REPORT, teamStory, LADIES], { fixtures: [fixture] });

    expect(listArticles(content).map(({ id }) => id)).toEqual([
      'report',
      'results/report',
      'fixtures',
      'team',
    ]);
  });

  it('omits a hidden match', () => {
    const third = createMatch('third', { teamName: 'Veterans' });
    const content = createWeek([REPORT, LADIES, third]);

    const rows = listResultRows(hideItems(content, [{ type: 'post', id: 'ladies' }]));

    expect(rows.map(([team]) => team)).toEqual(['Under 12s', 'Veterans']);
  });

  it("prints under its circle's name in My Paper", () => {
    const content = composePersonalIssue([createWeek([LEAD, REPORT, LADIES])], 'en');

    expect(listResultRows(content)).toHaveLength(2);
  });

  it('opens a post from a row of at least 44 points', () => {
    const regions = layoutWeek([REPORT, LADIES], PHONE).flatMap((page) => page.regions);

    const region = regions.find(({ target }) => target.postId === 'ladies');

    expect(region.height).toBeGreaterThanOrEqual(44);
  });

  it('names the team in each row where rows wrap, since a page may hold only one', () => {
    const stories = [createMatch('first'), createMatch('second', { opponent: 'Shepshed' })];

    const pages = layoutWeek([LEAD, ...stories], SMALL_PHONE, { style: 'largePrint' });

    expect(findParagraph(pages, 'second/result/opponent').text).toBe('Under 12s Shepshed (H)');
  });

  it('is read aloud as a sentence a row', () => {
    const utterances = listUtterances(createWeek([REPORT, LADIES]));

    const texts = utterances.filter(({ articleId }) => articleId === 'results/report');

    expect(texts.map(({ text }) => text)).toEqual([
      'Results',
      'Ladies played Oadby away, and the score was 0 to 2.',
      'Under 12s played Barrow Town at home, and the score was 5 to 4.',
    ]);
  });
});

describe.each(paperStyleIdSchema.options)('matches with the longest texts in %s', (style) => {
  const LONGEST_FIELDS = {
    teamName: 'W'.repeat(LIMITS.teamNameLength),
    opponent: 'Turn- und Sportgemeinschaft Mönchengladbach-Rheindahlen 1910 e.V. Alte Herren II',
    ownScore: '6-4 3-6 7-6 (12-10) 4-6 70-68',
    opponentScore: '8'.repeat(LIMITS.scoreLength),
  };
  const stories = [
    { ...REPORT, ...LONGEST_FIELDS },
    { ...REPORT, id: 'foreign', photos: [], opponent: 'النادي الأهلي ⚽', ownScore: '三' },
    { ...REPORT, id: 'short', photos: [] },
    LADIES,
  ];

  it.each([
    ['A4', A4],
    ['a phone', PHONE],
    ['a small phone with the largest text', { ...SMALL_PHONE, textScale: 4 }],
  ])('stay on the page without overlaps on %s', (_name, geometry) => {
    const pages = layoutAllPages(createWeek(stories, { style }), { geometry });

    expect([...pages.flatMap(findOverlaps), ...pages.flatMap(findElementsOutside)]).toEqual([]);
  });
});
