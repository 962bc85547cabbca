import { toCircleDate } from './CircleDate';
import { findNextOccurrence } from './scheduleDates';

const PLAN = {
  startDate: '2027-01-10',
  openIssue: { number: 13, date: '2027-01-17' },
  followingDate: '2027-01-24',
  intervalDayCount: 7,
};

function findOccurrence(fields) {
  const event = { id: 'event', createdBy: 'ben', kind: 'event', title: 'Oadby', ...fields };
  const calendar = { dates: [], plan: PLAN, printedDates: {} };
  return findNextOccurrence(calendar, toCircleDate(event, 'club'), '2027-01-11');
}

it.each([
  ['2027-01-17', 13],
  ['2027-01-30', 13],
  ['2027-01-31', 14],
])('first prints a fixture on %s in issue %d', (date, issueNumber) => {
  expect(findOccurrence({ date, homeOrAway: 'home' })).toMatchObject({ issueNumber });
});

it('finds no issue for a fixture before the open issue', () => {
  expect(findOccurrence({ date: '2027-01-16', homeOrAway: 'home' })).toBeNull();
});

it('skips the occurrences of a weekly event that are before the open issue', () => {
  expect(findOccurrence({ date: '2027-01-12', repeatsUntil: '2027-06-01' })).toMatchObject({
    date: '2027-01-19',
    status: 'inTime',
  });
});
