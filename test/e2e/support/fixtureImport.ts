import { createTeamContract } from '@inkfold/core/contracts/circles';
import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';

import { getButton } from './actions';
import { createCircleWithStories, openDates } from './participation';

export function getDateInDays(dayCount) {
  return addDays(getLocalTime(Date.now(), 'Europe/Berlin').date, dayCount);
}

/** Creates a club with the teams First XI and Ladies. */
export async function createClubWithTeams(backend, stories = [], circleFields = {}) {
  const club = await createCircleWithStories(backend, stories, { kind: 'club', ...circleFields });
  const { circleId, editorId } = club;
  const teamIds = [];
  for (const name of ['First XI', 'Ladies']) {
    const teamId = `${circleId}-${teamIds.length}`;
    await backend.call(createTeamContract, editorId, { circleId, teamId, name });
    teamIds.push(teamId);
  }
  return { ...club, teamIds };
}

export async function openImport(page) {
  await openDates(page);
  await getButton(page, /^Import fixtures/).click();
}

export async function previewRows(page, rows) {
  await page.getByRole('textbox', { name: /correct the rows/ }).fill(rows.join('\n'));
  await getButton(page, 'Show preview').click();
}

export async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a file/).click();
  await (await fileChooser).setFiles(file);
}

export function chooseCalendarFile(page, text) {
  return chooseFile(page, {
    name: 'league.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(text),
  });
}

/** Returns the content lines of an all-day event. */
export function createMatchLines(uid, summary, date) {
  return [`UID:${uid}`, `SUMMARY:${summary}`, `DTSTART;VALUE=DATE:${date.replaceAll('-', '')}`];
}

export async function pickDateTime(page, rowName, value) {
  await getButton(page, rowName).click();
  await page.getByTestId('date-time-picker').fill(value);
  await getButton(page, 'Done').click();
  await getButton(page, 'Done').waitFor({ state: 'hidden' });
}
