import { range } from 'es-toolkit';

import { toCircleDate } from './CircleDate';
import { findSurplusDates } from './findSurplusDates';

const START_DATE = '2027-01-10';

function createDates(count, fields) {
  const event = { createdBy: 'ben', kind: 'event', title: 'Fair', date: '2027-02-01' };
  return range(count).map((index) => toCircleDate({ ...event, id: `${index}`, ...fields }, 'club'));
}

function listSurplusIds(...dateLists) {
  return [...findSurplusDates(dateLists.flat(), START_DATE)].map(({ id }) => id);
}

it('returns the most distant of 1,001 dates by one member', () => {
  expect(
    listSurplusIds(createDates(1, { id: 'last', date: '2027-03-01' }), createDates(1000)),
  ).toEqual(['last']);
});

it('orders a yearly date by its next day', () => {
  const passed = createDates(1, { id: 'passed', kind: 'birthday', date: '1950-01-09' });
  const upcoming = createDates(1, { id: 'upcoming', kind: 'birthday', date: '2020-01-11' });

  expect(listSurplusIds(passed, upcoming, createDates(999))).toEqual(['passed']);
});

it('does not count events that have ended', () => {
  expect(listSurplusIds(createDates(1000, { date: '2027-01-09' }), createDates(1))).toEqual([]);
});

it('allows 100 weekly events by one member', () => {
  const fields = { date: '2026-01-01', repeatsUntil: '2028-01-01' };

  expect(listSurplusIds(createDates(101, fields))).toHaveLength(1);
});

it('keeps the only date of a member when others fill the limit of the circle', () => {
  const floods = ['a', 'b', 'c', 'd'].map((createdBy) => createDates(1000, { createdBy }));

  expect(listSurplusIds(...floods, createDates(1, { id: 'only', date: '2027-12-01' }))).toEqual([
    '999',
  ]);
});
