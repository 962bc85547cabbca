import { createInput, createMembers } from '../../../test/support/compositionInput';
import { addDays } from '../time/zonedTime';
import { composeCalendar } from './composeCalendar';
import { composeIssue } from './composeIssue';
import { getNextHistory } from './getNextHistory';
import { createEmptyHistory } from './PublicationHistory';

/** Returns the dates printed for a birthday by issues on all of `issueDates` but the last. */
function listPrintedDates(birthday, issueDates) {
  const members = createMembers({ ben: { birthday } });
  let history = createEmptyHistory();
  return issueDates.slice(0, -1).flatMap((date, index) => {
    const startDate = issueDates[index - 1] ?? date;
    const calendarRange = { startDate, endDate: addDays(issueDates[index + 1], -1) };
    const input = createInput({ members, history, date, calendarRange });
    const content = composeIssue(input);
    history = getNextHistory(input, content);
    return content.calendar.map((entry) => entry.date);
  });
}

function composeEvent(fields) {
  const event = { id: 'event', createdBy: 'ben', kind: 'event', title: 'Picnic', ...fields };
  return composeCalendar(createInput({ date: '2027-03-07', events: [event] }));
}

it.each([
  ['1996-02-29', ['2027-02-21', '2027-02-28', '2027-03-07', '2027-03-14'], '2027-02-28'],
  ['1996-02-29', ['2028-02-20', '2028-02-27', '2028-03-05', '2028-03-12'], '2028-02-29'],
  ['1938-01-01', ['2027-12-19', '2027-12-26', '2028-01-02', '2028-01-09'], '2028-01-01'],
  ['1938-12-31', ['2027-12-19', '2027-12-26', '2028-01-02', '2028-01-09'], '2027-12-31'],
  ['1980-03-07', ['2027-02-28', '2027-03-07', '2027-03-14', '2027-03-21'], '2027-03-07'],
])('prints the birthday %s once in the issues of %j, as %s', (birthday, issueDates, expected) => {
  expect(listPrintedDates(birthday, issueDates)).toEqual([expected]);
});

it('prints a birthday that was entered after the previous issue', () => {
  const input = createInput({
    members: createMembers({ ben: { birthday: '1980-03-03' } }),
    calendarRange: { startDate: '2027-02-28', endDate: '2027-03-13' },
  });

  expect(composeCalendar(input)).toEqual([
    {
      id: 'ben',
      authorId: 'ben',
      kind: 'birthday',
      title: 'Ben',
      date: '2027-03-03',
      yearCount: null,
    },
  ]);
});

it.each([
  ['anniversary', '2002-03-10', 25],
  ['workAnniversary', '2026-03-10', 1],
  ['anniversary', '2027-03-10', null],
  ['birthday', '2020-03-10', null],
  ['event', '2027-03-10', null],
])('prints the %s of %s with yearCount %s', (kind, date, yearCount) => {
  expect(composeEvent({ kind, date })).toMatchObject([{ kind, date: '2027-03-10', yearCount }]);
});

it.each([
  ['a past event', { date: '2027-03-06' }],
  ['an event on the day of the next issue', { date: '2027-03-14' }],
  ["last year's one-off event", { date: '2026-03-10' }],
  ['an anniversary that starts next year', { kind: 'anniversary', date: '2028-03-10' }],
  ['an invalid date', { kind: 'birthday', date: '2000-02-31' }],
  ['a blank title', { date: '2027-03-10', title: ' \n' }],
  ["a former member's event", { date: '2027-03-10', createdBy: 'former' }],
])('omits %s', (_title, fields) => {
  expect(composeEvent(fields)).toEqual([]);
});
