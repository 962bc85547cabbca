import { composeTestIssue } from '../../../test/support/compositionInput';
import { getSourceAuthorIds } from '../issue/getSourceAuthorIds';
import { redactIssueContent } from '../removal/redactIssueContent';

const EASTER = { name: 'Easter Sunday', date: '2027-03-28', dayCount: 21 };

/** Composes the issue of 2027-03-07. */
function composeWithEvent(fields = {}, holiday = EASTER) {
  const event = {
    id: 'event',
    createdBy: 'ben',
    kind: 'holiday',
    title: 'Spring break',
    date: '2027-03-20',
    ...fields,
  };
  return composeTestIssue({ events: [event], supplements: { holiday } });
}

it.each([EASTER, null])(
  "counts down to a member's holiday when the public one is %j",
  (holiday) => {
    expect(composeWithEvent({}, holiday).holiday).toMatchObject({
      name: 'Spring break',
      date: '2027-03-20',
      dayCount: 13,
    });
  },
);

it.each([
  ['is later', { date: '2027-03-29' }],
  ['has passed', { date: '2027-03-06' }],
  ['has another kind', { kind: 'event' }],
])('keeps the public holiday when the event %s', (_title, fields) => {
  expect(composeWithEvent(fields).holiday).toEqual(EASTER);
});

it("counts down to a former member's holiday", () => {
  expect(composeWithEvent({ createdBy: 'dora' }).holiday.name).toBe('Spring break');
});

it("lists the event's creator as a source author", () => {
  expect(getSourceAuthorIds(composeWithEvent())).toEqual(['ben']);
});

it.each([
  { type: 'event', id: 'event' },
  { type: 'author', id: 'ben' },
])('drops the countdown when %j is removed', (target) => {
  expect(redactIssueContent(composeWithEvent(), [target]).holiday).toBeNull();
});
