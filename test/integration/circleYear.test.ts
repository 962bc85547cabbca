import { listStories } from '@inkfold/core/issue/IssueContent';
import { HOUR_MS, WEEK_MS } from '@inkfold/core/time/durations';
import { countDays } from '@inkfold/core/time/zonedTime';
import { windowed } from 'es-toolkit';

import { CircleSimulation } from '../support/CircleSimulation';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle } from '../support/documents';

const WEEK_COUNT = 60;
/** Set `CIRCLE_YEAR_SEED` to simulate another year. */
const SEED = process.env.CIRCLE_YEAR_SEED ?? 'circleYear';

let simulation;
let contents;

beforeAll(async () => {
  const backend = await createTestBackend();
  simulation = new CircleSimulation(backend, await createTestCircle(backend), SEED);
  await simulation.runUntil(backend.now + WEEK_COUNT * WEEK_MS);
  contents = simulation.issues.map(({ content }) => content);
}, 240_000);

function isPublished({ issueNumber }) {
  return issueNumber <= contents.length;
}

function listPrintedEntries() {
  return contents.flatMap(({ calendar, number, date: issueDate }) =>
    calendar.map(({ title, date }) => ({
      title,
      date,
      issueNumber: number,
      isLate: date < issueDate,
    })),
  );
}

function formatEntries(entries) {
  return entries
    .map(({ title, date, issueNumber }) => `${title} on ${date} in No. ${issueNumber}`)
    .sort();
}

it('performs every action', () => {
  expect(Object.keys(simulation.actionCounts).sort()).toEqual([
    'addDate',
    'correctDate',
    'joinCircle',
    'leaveCircle',
    'moveSchedule',
    'moveScheduleWhileDue',
    'removeMember',
    'submitEventPost',
    'submitStory',
  ]);
});

it('prints every post once, in the issue that the app named', () => {
  const printedPosts = contents.flatMap((content) =>
    listStories(content).map(({ id }) => `${id} in No. ${content.number}`),
  );
  const expectedPosts = simulation.posts
    .filter(isPublished)
    .map(({ id, issueNumber }) => `${id} in No. ${issueNumber}`);

  expect(printedPosts.sort()).toEqual(expectedPosts.sort());
});

it('prints every date once for each occurrence, in the issue that the form named', () => {
  const expectedEntries = simulation.model.entries.filter(isPublished);

  expect(formatEntries(listPrintedEntries())).toEqual(formatEntries(expectedEntries));
});

it('prints a date after its day only if the app said so', () => {
  const lateEntries = formatEntries(listPrintedEntries().filter(({ isLate }) => isLate));
  const announcedEntries = formatEntries(simulation.model.entries.filter(({ isLate }) => isLate));

  expect(lateEntries.filter((entry) => !announcedEntries.includes(entry))).toEqual([]);
});

// After a schedule change, the next issue is at most 60 hours and a week away.
it('prints no date more than 10 days ahead', () => {
  const dayCounts = contents.flatMap((content) =>
    content.calendar.map(({ date }) => countDays(content.date, date)),
  );

  expect(Math.max(...dayCounts)).toBeLessThanOrEqual(10);
});

it('publishes each issue at the time and with the date that the app named', () => {
  const { issues } = simulation;

  expect(issues.map(({ publishAt, content }) => [publishAt, content.date])).toEqual(
    issues.map(({ namedPublishAt, namedDate }) => [namedPublishAt, namedDate]),
  );
});

it('keeps issues more than 60 hours apart', () => {
  const gaps = windowed(simulation.issues, 2).map(
    ([first, second]) => second.publishAt - first.publishAt,
  );

  expect(Math.min(...gaps)).toBeGreaterThan(60 * HOUR_MS);
});
