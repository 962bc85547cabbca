import { createIssueContent, createStory } from '../issue/createIssueContent';
import { listSections as listArticleSections } from '../typesetting/articles/listSections';
import { composePersonalIssue } from './composePersonalIssue';

function createIssue(title, date, stories, fields = {}) {
  const [lead = null, ...others] = stories.map(createStory);
  const sections = [{ kind: 'stories', name: '', stories: others }];
  return createIssueContent({
    title,
    date,
    language: 'en',
    style: 'sport',
    lead,
    sections,
    ...fields,
  });
}

function listSections({ sections }) {
  return sections.map(({ name, stories }) => [name, stories.map(({ id }) => id)]);
}

const FAMILY = createIssue('Home Times', '2027-01-10', [{ id: 'a' }, { id: 'b' }]);
const CLUB = createIssue('Club News', '2027-01-08', [{ id: 'c' }, { id: 'd' }]);

describe('composePersonalIssue', () => {
  it('returns null without issues', () => {
    expect(composePersonalIssue([], 'en')).toBeNull();
  });

  it("has the reader's language and the newest date", () => {
    expect(composePersonalIssue([CLUB, FAMILY], 'de')).toMatchObject({
      edition: 'personal',
      title: 'Meine Zeitung',
      language: 'de',
      date: '2027-01-10',
    });
  });

  it('has one section a circle, newest first, without the lead', () => {
    expect(listSections(composePersonalIssue([CLUB, FAMILY], 'en'))).toEqual([
      ['Home Times', ['b']],
      ['Club News', ['c', 'd']],
    ]);
  });

  it('leads with a story that has a photo, and names its circle', () => {
    const photos = [{ key: 'key', width: 4, height: 3 }];
    const club = createIssue('Club News', '2027-01-08', [{ id: 'c', photos }]);

    expect(composePersonalIssue([FAMILY, club], 'en').lead).toMatchObject({
      id: 'c',
      teamName: 'Club News',
    });
  });

  it('omits removed stories and the section that they leave empty', () => {
    const club = createIssue('Club News', '2027-01-11', [{ id: 'c', isRemoved: true }]);

    expect(listSections(composePersonalIssue([FAMILY, club], 'en'))).toEqual([
      ['Home Times', ['b']],
    ]);
  });

  it('prints the birthday of a member of two circles once', () => {
    const birthday = { kind: 'birthday', authorId: 'anna', date: '2027-01-12' };
    const issues = [FAMILY, CLUB].map((issue) => ({
      ...issue,
      calendar: [{ ...birthday, id: issue.title }],
    }));

    expect(composePersonalIssue(issues, 'en').calendar).toHaveLength(1);
  });

  it('prints each of several birthdays that one member entered', () => {
    const birthday = { kind: 'birthday', authorId: 'anna', date: '2027-01-12' };
    const calendar = [
      { ...birthday, id: 'anna', title: 'Anna' },
      { ...birthday, id: 'event1', title: 'Mia' },
      { ...birthday, id: 'event2', title: 'Leo' },
    ];

    const content = composePersonalIssue([{ ...FAMILY, calendar }], 'en');

    expect(content.calendar.map(({ title }) => title)).toEqual(['Anna', 'Mia', 'Leo']);
  });

  it('prints the birthday of a member with a different name in each circle once', () => {
    const birthday = { id: 'anna', kind: 'birthday', authorId: 'anna', date: '2027-01-12' };
    const issues = [
      { ...FAMILY, calendar: [{ ...birthday, title: 'Mum' }] },
      { ...CLUB, calendar: [{ ...birthday, title: 'Anna' }] },
    ];

    expect(composePersonalIssue(issues, 'en').calendar).toHaveLength(1);
  });
});

describe('the sections of My Paper', () => {
  function getArticleIdsByTitle(issues) {
    const sections = listArticleSections(composePersonalIssue(issues, 'en'));
    return Object.fromEntries(
      sections.map((section) => [section.title, [...section.listArticles()].map(({ id }) => id)]),
    );
  }

  it("print a letter under its own circle's name", () => {
    const letters = [{ id: 'letter', authorName: 'Ben', text: 'Lovely' }];
    const letterGroups = [{ postId: 'old', headline: 'Snow', heartCount: 0, hearts: [], letters }];

    expect(getArticleIdsByTitle([{ ...FAMILY, letterGroups }, CLUB])).toEqual({
      'Front page': ['a'],
      'Home Times': ['b', 'letters/old'],
      'Club News': ['c', 'd'],
    });
  });

  it("print an anniversary under its own circle's name", () => {
    const calendar = [{ id: 'event', kind: 'anniversary', title: 'Wedding', date: '2027-01-12' }];

    expect(getArticleIdsByTitle([{ ...FAMILY, calendar }, CLUB])).toEqual({
      'Front page': ['a'],
      'Home Times': ['b', 'calendar/anniversaries'],
      'Club News': ['c', 'd'],
    });
  });

  it('name each circle in a quiet week', () => {
    const issues = [
      createIssue('Home Times', '2027-01-10', []),
      createIssue('Club News', '2027-01-08', []),
    ];

    expect(getArticleIdsByTitle(issues)).toEqual({
      'Front page': ['quietWeek'],
      'Home Times': ['section/0/quiet'],
      'Club News': ['section/1/quiet'],
    });
  });
});
