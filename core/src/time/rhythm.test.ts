import { getNextQuietState, isPaused } from './rhythm';

function publishIssues(storyCounts, fields = {}) {
  return storyCounts.reduce(
    (circle, storyCount) => ({ ...circle, ...getNextQuietState(circle, storyCount) }),
    { intervalWeekCount: 1, ...fields },
  );
}

it.each([
  [[0, 0], undefined],
  [[0, 0, 1, 0], undefined],
  [[0, 0, 0], 'open'],
  [[0, 0, 0, 0], 'open'],
  [[0, 0, 0, 2], 'closed'],
  [[0, 0, 0, 2, 0, 0, 0], 'closed'],
])('after issues with %j stories, rhythmSuggestion is %s', (storyCounts, expectedState) => {
  expect(publishIssues(storyCounts).rhythmSuggestion).toBe(expectedState);
});

it('suggests nothing at the longest interval', () => {
  expect(publishIssues([0, 0, 0], { intervalWeekCount: 4 }).rhythmSuggestion).toBeUndefined();
});

it.each([
  ['2027-02-28T22:59Z', true],
  ['2027-02-28T23:00Z', false],
])('a pause until 1 March in Berlin is active at %s: %s', (now, expectedResult) => {
  const schedule = { pausedUntil: '2027-03-01', timeZone: 'Europe/Berlin' };

  expect(isPaused(schedule, Date.parse(now))).toBe(expectedResult);
});
