import { getPrintIssue } from '@inkfold/core/calendar/IssuePlan';
import { findNextOccurrence } from '@inkfold/core/calendar/scheduleDates';
import { getDateInYear, getYear, isYearlyKind } from '@inkfold/core/calendar/yearlyDates';
import { remove } from 'es-toolkit';

/** Records what the app tells members about their dates. Each date has a unique `title`. */
export class ModelCalendar {
  /** `{ title, date, issueNumber, isLate }` for each occurrence, as the app last named it. */
  entries = [];

  /** Records the form's answer for `circleDate`, and for a yearly one the following two years. */
  recordDate(calendar, circleDate, today) {
    const { title, kind } = circleDate;
    this.removeUnprintedEntries(title, calendar.plan);
    const { date, status, issueNumber } = findNextOccurrence(calendar, circleDate, today);
    // A false claim that the day has printed adds an entry that no issue matches.
    const isRecorded = this.entries.some((entry) => entry.title === title && entry.date === date);
    if (status !== 'printed' || !isRecorded) {
      this.entries.push({ title, date, issueNumber, isLate: status === 'late' });
    }
    for (const yearCount of isYearlyKind(kind) ? [1, 2] : []) {
      this.addEntry(
        title,
        getDateInYear(circleDate.date, getYear(date) + yearCount),
        calendar.plan,
      );
    }
  }

  addEntry(title, date, plan) {
    this.entries.push({
      title,
      date,
      issueNumber: getPrintIssue(plan, date).number,
      isLate: false,
    });
  }

  removeUnprintedEntries(title, plan) {
    remove(
      this.entries,
      (entry) => entry.title === title && entry.issueNumber >= plan.openIssue.number,
    );
  }

  /** A schedule change renames the issues, but adds and removes no entry. The screen lists `delayedOccurrences`. */
  recordScheduleChange(plan, delayedOccurrences) {
    const delayedTitles = delayedOccurrences.map(({ circleDates }) => circleDates[0].title);
    for (const entry of this.entries) {
      if (entry.issueNumber < plan.openIssue.number) continue;
      entry.issueNumber = getPrintIssue(plan, entry.date).number;
      entry.isLate ||= delayedTitles.includes(entry.title);
    }
  }
}
