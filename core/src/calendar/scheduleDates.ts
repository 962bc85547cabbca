import { sortBy } from 'es-toolkit/array/sortBy';
import { z } from 'zod/v4';

import { groupItems } from '../composition/groupItems';
import { addDays } from '../time/zonedTime';
import type { CircleDate } from './CircleDate';
import { findSurplusDates } from './findSurplusDates';
import { groupDuplicates, type DuplicateGroup } from './groupDuplicates';
import { getPlannedIssue, getPrintIssue, type IssuePlan, type PlannedIssue } from './IssuePlan';
import { getRepetitionEnd, listOccurrenceDates, type DateRange } from './listOccurrenceDates';
import { getDateInYear, getYear } from './yearlyDates';

/** Longer than a UUID. Clients choose ids of up to 200 characters, which could fill the history document. */
const MAX_KEY_ID_LENGTH = 40;

/** By `getOccurrenceKey`, the number of the issue that printed the occurrence. */
export const printedDatesSchema = z.record(z.string(), z.number());
export type PrintedDates = z.infer<typeof printedDatesSchema>;

export interface Calendar {
  dates: CircleDate[];
  plan: IssuePlan;
  printedDates: PrintedDates;
}

/** `late` means that the issue comes out after the day. */
export type PrintStatus =
  | { status: 'printed'; issueNumber: number }
  | { status: 'inTime' | 'late'; issueNumber: number; issueDate: string };

/** One entry in the paper: a day, the dates that name it, and the issue that prints it. */
export type Occurrence = PrintStatus & { date: string; circleDates: DuplicateGroup };

type DateId = Pick<CircleDate, 'source' | 'id'>;

export function isSameCircleDate(first: DateId, second: DateId): boolean {
  return first.source === second.source && first.id === second.id;
}

/** The key has the day, so a date that is corrected after it has printed prints again. */
export function getOccurrenceKey({ source, id }: DateId, date: string): string {
  return `${date}_${source}_${id.slice(-MAX_KEY_ID_LENGTH)}`;
}

/** The fixtures box covers the days of two issues, so a fixture first prints one issue earlier. */
function getFirstFixtureIssue(plan: IssuePlan, date: string): PlannedIssue {
  return getPrintIssue(plan, addDays(getPrintIssue(plan, date).date, -1));
}

/** A fixture or a weekly event is not mentioned after its day. */
function isMissed({ status, circleDates: [circleDate] }: Occurrence): boolean {
  return status === 'late' && (circleDate.isFixture || getRepetitionEnd(circleDate) !== null);
}

function getPrintStatus(calendar: Calendar, group: DuplicateGroup, date: string): PrintStatus {
  const printedNumber = group
    .map((circleDate) => calendar.printedDates[getOccurrenceKey(circleDate, date)])
    .find((issueNumber) => issueNumber !== undefined);
  if (printedNumber !== undefined) return { status: 'printed', issueNumber: printedNumber };
  const issue = (group[0].isFixture ? getFirstFixtureIssue : getPrintIssue)(calendar.plan, date);
  const status = issue.date <= date ? 'inTime' : 'late';
  return { status, issueNumber: issue.number, issueDate: issue.date };
}

/**
 * Decides which issue prints each occurrence in `dateRange`, and returns them by day. Publication
 * and every screen that names an issue for a date use this function.
 */
export function scheduleDates(calendar: Calendar, dateRange: DateRange): Occurrence[] {
  const surplusDates = findSurplusDates(calendar.dates, calendar.plan.startDate);
  const entries = calendar.dates
    .filter((circleDate) => !surplusDates.has(circleDate))
    .flatMap((circleDate) =>
      listOccurrenceDates(circleDate, dateRange).map((date) => ({ date, circleDate })),
    );
  const entriesByDate = groupItems(sortBy(entries, ['date']), ({ date }) => date);
  const occurrences = [...entriesByDate].flatMap(([date, dayEntries]) =>
    groupDuplicates(dayEntries.map(({ circleDate }) => circleDate)).map((circleDates) => ({
      ...getPrintStatus(calendar, circleDates, date),
      date,
      circleDates,
    })),
  );
  return occurrences.filter((occurrence) => !isMissed(occurrence));
}

/** Returns the occurrences that the open issue prints in its dates box. */
export function listDueOccurrences(calendar: Calendar): Occurrence[] {
  const { startDate, followingDate, openIssue } = calendar.plan;
  return scheduleDates(calendar, { startDate, endDate: followingDate }).filter(
    ({ issueNumber, circleDates }) => issueNumber === openIssue.number && !circleDates[0].isFixture,
  );
}

/** Returns the fixtures from the open issue's day until the day before the second issue after it. */
export function listDueFixtures(calendar: Calendar): Occurrence[] {
  const { plan } = calendar;
  const endDate = addDays(getPlannedIssue(plan, 2).date, -1);
  return scheduleDates(calendar, { startDate: plan.openIssue.date, endDate }).filter(
    ({ circleDates }) => circleDates[0].isFixture,
  );
}

/** Returns `printedDates` after the open issue, without the days before it and without deleted dates. */
export function getNextPrintedDates(calendar: Calendar): PrintedDates {
  const { number, date: startDate } = calendar.plan.openIssue;
  const endDate = getDateInYear(startDate, getYear(startDate) + 1);
  return Object.fromEntries(
    scheduleDates(calendar, { startDate, endDate })
      .filter(({ issueNumber }) => issueNumber <= number)
      .flatMap(({ circleDates, date, issueNumber }) =>
        circleDates.map((circleDate) => [getOccurrenceKey(circleDate, date), issueNumber]),
      ),
  );
}

function listDatesAfterSave(calendar: Calendar, circleDate: CircleDate): CircleDate[] {
  return [...calendar.dates.filter((other) => !isSameCircleDate(other, circleDate)), circleDate];
}

/** Returns whether `circleDate` exceeds a limit on dates once it is saved. */
export function isSurplusDate(calendar: Calendar, circleDate: CircleDate): boolean {
  const dates = listDatesAfterSave(calendar, circleDate);
  return findSurplusDates(dates, calendar.plan.startDate).has(circleDate);
}

/**
 * Returns the first occurrence that `circleDate` has once it is saved, apart from one that has both
 * printed and passed. Returns null if there is none.
 */
export function findNextOccurrence(
  calendar: Calendar,
  circleDate: CircleDate,
  today: string,
): Occurrence | null {
  const isOwnDate = (other: CircleDate) => isSameCircleDate(other, circleDate);
  const dates = listDatesAfterSave(calendar, circleDate);
  const endYear = Math.max(getYear(today) + 1, getYear(circleDate.date));
  const dateRange = { startDate: calendar.plan.startDate, endDate: `${endYear}-12-31` };
  for (const date of listOccurrenceDates(circleDate, dateRange)) {
    const occurrence = scheduleDates(
      { ...calendar, dates },
      { startDate: date, endDate: date },
    ).find(({ circleDates }) => circleDates.some(isOwnDate));
    if (occurrence && (occurrence.status !== 'printed' || date >= today)) return occurrence;
  }
  return null;
}

/** Returns the occurrences that would print in time, but only after their day with `nextPlan`. */
export function listDelayedOccurrences(calendar: Calendar, nextPlan: IssuePlan): Occurrence[] {
  const dateRange = { startDate: calendar.plan.openIssue.date, endDate: nextPlan.openIssue.date };
  return scheduleDates({ ...calendar, plan: nextPlan }, dateRange).filter(
    ({ status }) => status === 'late',
  );
}
