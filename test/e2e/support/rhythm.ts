import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';

import { createTestMember } from '../../support/documents';
import { getButton, openTab, publishIssue } from './actions';
import { createWeeklyCircle } from './schedule';

export function getDateFromToday(dayCount) {
  return addDays(getLocalTime(Date.now(), 'Europe/Berlin').date, dayCount);
}

/** Creates a circle with `memberCount` members besides its editor. It publishes on today's weekday. */
export async function createCircleWithMembers(backend, memberCount) {
  const publishWeekday = getLocalTime(Date.now(), 'Europe/Berlin').weekday;
  const circle = await createWeeklyCircle(backend, { publishWeekday });
  const memberIds = [];
  while (memberIds.length < memberCount) {
    memberIds.push(await createTestMember(backend, circle.circleId));
  }
  return { ...circle, memberIds };
}

export async function publishQuietIssues(backend, circleId, issueCount) {
  for (let index = 0; index < issueCount; index++) await publishIssue(backend, circleId);
}

export async function openNewsroom(openApp, userId) {
  const page = await openApp(userId);
  await openTab(page, 'Newsroom');
  return page;
}

export async function openSchedule(page) {
  await getButton(page, 'Paper settings').click();
  await getButton(page, /^Schedule and breaks/).click();
}

export async function selectInterval(page, label) {
  await getButton(page, /^How often/).click();
  await page.getByRole('radio', { name: label }).click();
}

export function getPauseSwitch(page) {
  return page.getByRole('switch', { name: 'Take a break' });
}

export async function pickPauseDate(page, date) {
  await getButton(page, /^No issue before/).click();
  await page.getByTestId('date-time-picker').fill(date);
  await getButton(page, 'Done').click();
}
