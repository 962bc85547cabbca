import { composeTestIssue, createInput, createPost } from '../../../test/support/compositionInput';
import { DELETED_USER_ID } from '../documents/user';
import { composePersonalIssue } from '../editions/composePersonalIssue';
import { redactIssueContent } from '../removal/redactIssueContent';
import { composeIssue } from './composeIssue';
import { getNextHistory } from './getNextHistory';

// The issue comes out on Sunday, 2027-03-07. The next two follow on the 14th and the 21st.
const CLUB = {
  circle: { kind: 'club' },
  teams: [
    { id: 'first', name: 'First XI' },
    { id: 'ladies', name: 'Ladies' },
  ],
};
const EVENT = { id: 'event', createdBy: 'ben', kind: 'event', title: 'Quiz', date: '2027-03-13' };
const MATCH = { ...EVENT, id: 'match', title: 'Coalville', teamId: 'first', homeOrAway: 'home' };

const composeClubIssue = (...events) => composeTestIssue({ ...CLUB, events });
const listDates = (entries) => entries.map(({ date }) => date);

describe('the fixtures box', () => {
  it('holds a match with its details', () => {
    expect(composeClubIssue({ ...MATCH, time: '14:00', location: 'Mill Lane' }).fixtures).toEqual([
      {
        id: 'match',
        authorId: 'ben',
        title: 'Coalville',
        date: '2027-03-13',
        time: '14:00',
        location: 'Mill Lane',
        teamName: 'First XI',
        homeOrAway: 'home',
      },
    ]);
  });

  it.each([
    ['2027-03-06', 0],
    ['2027-03-07', 1],
    ['2027-03-20', 1],
    ['2027-03-21', 0],
  ])('holds a match on %s %d times', (date, expectedCount) => {
    expect(composeClubIssue({ ...MATCH, date }).fixtures).toHaveLength(expectedCount);
  });

  it('covers eight weeks if the paper comes out every four weeks', () => {
    const issuePlan = {
      ...createInput().issuePlan,
      followingDate: '2027-04-04',
      intervalDayCount: 28,
    };
    const events = [{ ...MATCH, repeatsUntil: '2027-12-31' }];

    const { fixtures } = composeTestIssue({ ...CLUB, issuePlan, events });

    expect(listDates(fixtures).at(-1)).toBe('2027-05-01');
  });

  it('repeats a match that the previous issue printed', () => {
    const input = createInput({ ...CLUB, events: [{ ...MATCH, date: '2027-03-20' }] });
    const history = getNextHistory(input, composeIssue(input));

    const { fixtures } = composeTestIssue({
      ...CLUB,
      events: input.events,
      history,
      number: 11,
      date: '2027-03-14',
    });

    expect(listDates(fixtures)).toEqual(['2027-03-20']);
  });

  it('orders the fixtures of one day by time', () => {
    const { fixtures } = composeClubIssue(
      { ...MATCH, time: '14:00' },
      { ...MATCH, id: 'other', teamId: 'ladies', time: '10:30' },
    );

    expect(fixtures.map(({ teamName }) => teamName)).toEqual(['Ladies', 'First XI']);
  });

  it('holds a match that two members entered once', () => {
    const { fixtures } = composeClubIssue(MATCH, { ...MATCH, id: 'other', time: '14:00' });

    expect(fixtures).toMatchObject([{ time: '14:00' }]);
  });

  it('prints the match of a deleted team without a team name', () => {
    expect(composeClubIssue({ ...MATCH, teamId: 'deleted' }).fixtures).toMatchObject([
      { teamName: '' },
    ]);
  });

  it('loses a match that is removed', () => {
    const content = redactIssueContent(composeClubIssue(MATCH), [{ type: 'event', id: 'match' }]);

    expect(content.fixtures).toEqual([]);
  });

  it('keeps the matches that a deleted account leaves to the circle, without their creator', () => {
    const target = { type: 'author', id: 'ben', keepsEvents: true };

    const content = redactIssueContent(composeClubIssue(MATCH), [target]);

    expect(content.fixtures).toMatchObject([{ authorId: DELETED_USER_ID }]);
  });

  it("is part of the club's section in My Paper", () => {
    const content = composePersonalIssue([composeClubIssue(MATCH)], 'en');

    expect(content.fixtures).toMatchObject([{ id: 'match', sectionIndex: 0 }]);
  });
});

describe('the dates box', () => {
  it('holds no fixture', () => {
    expect(composeClubIssue(MATCH).calendar).toEqual([]);
  });

  it('holds no Event post that repeats a fixture', () => {
    const post = createPost('post', { kind: 'event', headline: 'Quiz', eventTime: '2027-03-13' });
    const events = [{ ...EVENT, teamId: 'first' }];

    expect(composeTestIssue({ ...CLUB, events, posts: [post] }).calendar).toEqual([]);
  });

  it("holds a club's event without a team, with its time and location", () => {
    const { calendar } = composeClubIssue({ ...EVENT, time: '19:30', location: 'Clubhouse' });

    expect(calendar).toMatchObject([{ title: 'Quiz', time: '19:30', location: 'Clubhouse' }]);
  });

  it("holds a team's event in a company", () => {
    const events = [{ ...EVENT, teamId: 'first' }];

    const { calendar } = composeTestIssue({ ...CLUB, circle: { kind: 'company' }, events });

    expect(calendar).toMatchObject([{ teamName: 'First XI' }]);
  });

  it('holds two events with the same title at different times', () => {
    const { calendar } = composeClubIssue(
      { ...EVENT, time: '19:00' },
      { ...EVENT, id: 'other', time: '17:00' },
    );

    expect(calendar.map(({ time }) => time)).toEqual(['17:00', '19:00']);
  });

  it.each([
    ['2027-01-05', '2027-03-09', ['2027-03-09']],
    ['2027-01-05', '2027-03-08', []],
    ['2027-03-16', '2027-06-01', []],
    ['2027-03-09', '2027-01-01', ['2027-03-09']],
  ])('holds a weekly event from %s until %s on %j', (date, repeatsUntil, expectedDates) => {
    expect(listDates(composeClubIssue({ ...EVENT, date, repeatsUntil }).calendar)).toEqual(
      expectedDates,
    );
  });

  it('holds no past occurrence of a weekly event', () => {
    const issuePlan = { ...createInput().issuePlan, startDate: '2027-02-07' };
    const events = [{ ...EVENT, date: '2027-02-09', repeatsUntil: '2027-06-01' }];

    expect(listDates(composeTestIssue({ issuePlan, events }).calendar)).toEqual(['2027-03-09']);
  });

  it('ignores the details of a birthday', () => {
    const birthday = { ...MATCH, kind: 'birthday', date: '2020-03-09', repeatsUntil: '2027-06-01' };

    expect(listDates(composeClubIssue(birthday).calendar)).toEqual(['2027-03-09']);
  });
});
