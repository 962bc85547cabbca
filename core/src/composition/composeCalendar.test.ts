import {
  composeTestIssue,
  createInput,
  createMembers,
  createPost,
} from '../../../test/support/compositionInput';
import { redactIssueContent } from '../removal/redactIssueContent';
import { composeIssue } from './composeIssue';
import { getNextHistory } from './getNextHistory';
import { createEmptyHistory } from './PublicationHistory';

/** Returns the dates printed for a birthday by issues on all of `issueDates` but the last. */
function listPrintedDates(birthday, issueDates) {
  const members = createMembers({ ben: { birthday } });
  let history = createEmptyHistory();
  return issueDates.slice(0, -1).flatMap((date, index) => {
    const startDate = issueDates[index - 1] ?? date;
    const number = index + 1;
    const issuePlan = {
      startDate,
      openIssue: { number, date },
      followingDate: issueDates[number],
      intervalDayCount: 7,
    };
    const input = createInput({ members, history, number, date, issuePlan });
    const content = composeIssue(input);
    history = getNextHistory(input, content);
    return content.calendar.map((entry) => entry.date);
  });
}

function composeEvent(fields) {
  const event = { id: 'event', createdBy: 'ben', kind: 'event', title: 'Picnic', ...fields };
  return composeTestIssue({ events: [event] }).calendar;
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
    issuePlan: { ...createInput().issuePlan, startDate: '2027-02-28' },
  });

  expect(composeIssue(input).calendar).toEqual([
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
  ['anniversary', '1604-03-10', null],
  ['birthday', '2020-03-10', null],
  ['event', '2027-03-10', null],
])('prints the %s of %s with yearCount %s', (kind, date, yearCount) => {
  expect(composeEvent({ kind, date })).toMatchObject([{ kind, date: '2027-03-10', yearCount }]);
});

it.each([
  ['an event before the previous issue', { date: '2027-03-06' }],
  ['an event on the day of the next issue', { date: '2027-03-14' }],
  ["last year's one-off event", { date: '2026-03-10' }],
  ['an anniversary that starts next year', { kind: 'anniversary', date: '2028-03-10' }],
  ['an invalid date', { kind: 'birthday', date: '2000-02-31' }],
  ['a blank title', { date: '2027-03-10', title: ' \n' }],
])('omits %s', (_title, fields) => {
  expect(composeEvent(fields)).toEqual([]);
});

it("prints a former member's event", () => {
  expect(composeEvent({ date: '2027-03-10', createdBy: 'former' })).toHaveLength(1);
});

describe('an Event post', () => {
  const createEventPost = (eventTime) =>
    createPost('fair', { kind: 'event', headline: 'Boat Fair', eventTime });

  it.each(['posts', 'eventPosts'])('in %s is listed in the week of the event', (field) => {
    const content = composeTestIssue({ [field]: [createEventPost('2027-03-10T15:00')] });

    expect(content.calendar).toMatchObject([
      { id: 'fair', kind: 'event', title: 'Boat Fair', date: '2027-03-10' },
    ]);
  });

  it.each(['2027-03-06', '2027-03-14'])('for %s is not listed in its own issue', (eventTime) => {
    const issuePlan = { ...createInput().issuePlan, startDate: '2027-02-28' };

    expect(composeTestIssue({ posts: [createEventPost(eventTime)], issuePlan }).calendar).toEqual(
      [],
    );
  });

  it('leaves the calendar when the post is removed', () => {
    const content = composeTestIssue({ eventPosts: [createEventPost('2027-03-10')] });

    expect(redactIssueContent(content, [{ type: 'post', id: 'fair' }]).calendar).toEqual([]);
  });
});

describe('removal', () => {
  it("keeps a member's birthday when an event with the member's id is removed", () => {
    const members = createMembers({ ben: { birthday: '1980-03-08' } });

    const redacted = redactIssueContent(composeTestIssue({ members }), [
      { type: 'event', id: 'ben' },
    ]);

    expect(redacted.calendar).toMatchObject([{ title: 'Ben' }]);
  });

  it('keeps only the events of an author who has left them to the circle', () => {
    const event = {
      id: 'fair',
      createdBy: 'ben',
      kind: 'holiday',
      title: 'Fair',
      date: '2027-03-10',
    };
    const content = composeTestIssue({
      members: createMembers({ ben: { birthday: '1980-03-08' } }),
      events: [event],
      eventPosts: [createPost('post', { kind: 'event', eventTime: '2027-03-11' })],
    });

    const redacted = redactIssueContent(content, [
      { type: 'author', id: 'ben', keepsEvents: true },
    ]);

    expect(redacted).toMatchObject({
      calendar: [{ title: 'Fair', authorId: 'deleted' }],
      holiday: { name: 'Fair', event: { authorId: 'deleted' } },
    });
  });
});
