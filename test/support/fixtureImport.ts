import { readFixtureList } from '@inkfold/core/fixtures/readFixtureList';
import { NO_CHOICES, resolveFixtures } from '@inkfold/core/fixtures/resolveFixtures';

const TEAMS = [
  { id: 'first', name: 'First XI' },
  { id: 'ladies', name: 'Ladies' },
];

/** Returns what the preview shows for `text` in a club in Berlin, or `{ errorCode }`. */
export function previewImport(text, { today = '2027-01-07', ...choices } = {}) {
  const context = { today, timeZone: 'Europe/Berlin', teamNames: TEAMS.map(({ name }) => name) };
  const result = readFixtureList(text, context);
  return result.list ? resolveFixtures(result.list, TEAMS, { ...NO_CHOICES, ...choices }) : result;
}

/** Each of `events` is a list of content lines. */
export function createCalendarFile(...events) {
  const lines = events.flatMap((eventLines) => ['BEGIN:VEVENT', ...eventLines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}
