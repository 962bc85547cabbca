import { findLateEventIssue } from './findLateEventIssue';

const PUBLISH_AT = Date.parse('2027-03-07T08:00:00Z');
const CIRCLE = {
  publishWeekday: 0,
  publishHour: 9,
  intervalWeekCount: 1,
  pausedUntil: null,
  timeZone: 'Europe/Berlin',
  latestIssue: { number: 9 },
  openIssue: { id: 'open', publishAt: PUBLISH_AT },
};

it.each([
  ['2027-03-06T18:00', PUBLISH_AT, 10],
  ['2027-03-07', PUBLISH_AT, undefined],
  ['2027-03-13', PUBLISH_AT + 1, 11],
  ['2027-03-14', PUBLISH_AT + 1, undefined],
  ['', PUBLISH_AT, undefined],
])('returns for eventTime "%s" and submittedAt %d issue %s', (eventTime, submittedAt, number) => {
  expect(findLateEventIssue(CIRCLE, eventTime, submittedAt)?.number).toBe(number);
});
