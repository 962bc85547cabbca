import { listStories } from '@inkfold/core/issue/IssueContent';
import { HOUR_MS, WEEK_MS } from '@inkfold/core/time/durations';
import { countDays, getLocalTime } from '@inkfold/core/time/zonedTime';
import { windowed } from 'es-toolkit';

import { CircleSimulation } from '../support/CircleSimulation';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle } from '../support/documents';

const WEEK_COUNT = 72;
const BERLIN_SUNDAY = { publishWeekday: 0, publishHour: 9, timeZone: 'Europe/Berlin' };
/** Set `CIRCLE_YEAR_SEED` to simulate another year. */
const SEED = process.env.CIRCLE_YEAR_SEED ?? 'circleYear';

let simulation;
let contents;

beforeAll(async () => {
  const backend = await createTestBackend();
  simulation = new CircleSimulation(backend, await createTestCircle(backend), SEED);
  const endTime = backend.now + WEEK_COUNT * WEEK_MS;
  await simulation.start();
  // The clocks in Berlin change on 2027-03-28 and 2027-10-31.
  await simulation.runUntil(Date.parse('2027-02-15'));
  const fortnightly = { ...BERLIN_SUNDAY, intervalWeekCount: 2, pausedUntil: null };
  await simulation.runWithSchedule(fortnightly, Date.parse('2027-04-19'));
  await simulation.runUntil(Date.parse('2027-10-10'));
  const paused = { ...BERLIN_SUNDAY, intervalWeekCount: 4, pausedUntil: '2027-11-10' };
  await simulation.runWithSchedule(paused, Date.parse('2027-12-13'));
  await simulation.runUntil(endTime);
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
    'changeInterval',
    'correctDate',
    'endPause',
    'joinCircle',
    'leaveCircle',
    'moveSchedule',
    'moveScheduleWhileDue',
    'removeMember',
    'startPause',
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

it('prints no date that the following issue can print in time', () => {
  const earlyDates = simulation.issues.flatMap(({ content, followingDate }) =>
    content.calendar.filter(({ date }) => date >= followingDate),
  );

  expect(earlyDates).toEqual([]);
});

it('publishes at every interval', () => {
  const weekCounts = new Set(contents.map(({ intervalWeekCount }) => intervalWeekCount));

  expect([...weekCounts].sort()).toEqual([1, 2, 4]);
});

it('publishes on the weekday and at the hour of the schedule, across clock changes', () => {
  const { issues } = simulation;

  expect(
    issues.map(({ publishAt, schedule }) => getLocalTime(publishAt, schedule.timeZone)),
  ).toMatchObject(
    issues.map(({ schedule }) => ({
      weekday: schedule.publishWeekday,
      hour: schedule.publishHour,
    })),
  );
});

it('publishes nothing during a pause', () => {
  const pausedIssues = simulation.issues.filter(
    ({ content, schedule }) => content.date < (schedule.pausedUntil ?? ''),
  );

  expect(pausedIssues).toEqual([]);
});

it('keeps a two-week interval across the spring clock change', () => {
  const dates = contents
    .map(({ date }) => date)
    .filter((date) => date >= '2027-03-08' && date <= '2027-04-18');

  expect(windowed(dates, 2).map(([first, second]) => countDays(first, second))).toEqual([14, 14]);
});

it('resumes at 09:00 after a pause across the autumn clock change', () => {
  const times = simulation.issues
    .map(({ publishAt }) => new Date(publishAt).toISOString())
    .filter((time) => time >= '2027-10-14' && time < '2027-12-13');

  expect(times).toEqual(['2027-11-14T08:00:00.000Z', '2027-12-12T08:00:00.000Z']);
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
