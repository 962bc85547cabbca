import { listEventDates } from '@inkfold/core/calendar/CircleDate';
import { planIssues } from '@inkfold/core/calendar/IssuePlan';
import { listDelayedOccurrences } from '@inkfold/core/calendar/scheduleDates';
import { getCalendarContract } from '@inkfold/core/contracts/calendar';
import { updateCircleContract } from '@inkfold/core/contracts/circles';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { getMovedPublishTime, isSameSchedule, SCHEDULE_FIELDS } from '@inkfold/core/time/schedule';
import { getLocalTime } from '@inkfold/core/time/zonedTime';
import { pick } from 'es-toolkit';

import { listDocuments } from '../../functions/src/database/documents';
import { publishIssue } from '../../functions/src/publication/publishIssue';
import { ModelCalendar } from './ModelCalendar';
import { readCircle, readContent } from './publication';

/** Schedules and publishes one circle. It records what the app names, and what the issues print. */
export class RecordedCircle {
  /** `{ id, authorId, issueNumber, eventDate }` for each post, with the issue that the app named. */
  posts = [];
  model = new ModelCalendar();
  /** `{ content, publishAt, followingDate, namedPublishAt, namedDate, schedule }` for each published issue. */
  issues = [];

  constructor(backend, { circleId, editorId }) {
    Object.assign(this, { backend, circleId, editorId });
  }

  async start() {
    await this.refreshCircle();
    this.nameOpenIssue(this.circle.openIssue.publishAt, this.circle);
  }

  /** The members' phones are in Berlin, whatever the circle's zone is. */
  get today() {
    return getLocalTime(this.backend.now, 'Europe/Berlin').date;
  }

  get plan() {
    return planIssues(this.circle, this.circle.openIssue, this.backend.now);
  }

  call(contract, userId, fields = {}) {
    return this.backend.call(contract, userId, { circleId: this.circleId, ...fields });
  }

  async refreshCircle() {
    this.circle = await readCircle(this.backend, this.circleId);
  }

  /** Reads the calendar as the app does. */
  async readCalendar() {
    const { events } = this.backend.services.db;
    const storedEvents = await listDocuments(events.where('circleId', '==', this.circleId));
    const { dates, printedDates } = await this.call(getCalendarContract, this.editorId);
    return {
      dates: [...dates, ...listEventDates(storedEvents, 'family')],
      plan: this.plan,
      printedDates,
    };
  }

  nameOpenIssue(publishAt, schedule) {
    this.namedIssue = {
      schedule: pick(schedule, SCHEDULE_FIELDS),
      namedPublishAt: publishAt,
      namedDate: getLocalTime(publishAt, schedule.timeZone).date,
    };
  }

  async updateSchedule(fields) {
    const { now } = this.backend;
    const schedule = { ...pick(this.circle, SCHEDULE_FIELDS), ...fields };
    if (isSameSchedule(schedule, this.circle)) return;
    const calendar = await this.readCalendar();
    const { publishAt } = this.circle.openIssue;
    if (publishAt > now) {
      this.nameOpenIssue(getMovedPublishTime(schedule, this.circle, publishAt, now), schedule);
    }
    await this.call(updateCircleContract, this.editorId, fields);
    await this.refreshCircle();
    this.model.recordScheduleChange(this.plan, listDelayedOccurrences(calendar, this.plan));
  }

  async publishIssue() {
    const { plan } = this;
    const { id, publishAt } = this.circle.openIssue;
    // An Event post enters the calendar when it is printed, unless its day has passed by then.
    for (const post of this.posts) {
      if (post.issueNumber === plan.openIssue.number && post.eventDate >= plan.openIssue.date) {
        this.model.addEntry(`News ${post.id}`, post.eventDate, plan);
      }
    }
    const followingIssue = getTargetIssue(this.circle, this.backend.now);
    await publishIssue(this.backend.services, id);
    this.issues.push({
      content: await readContent(this.backend, id),
      publishAt,
      followingDate: getLocalTime(followingIssue.publishAt, this.circle.timeZone).date,
      ...this.namedIssue,
    });
    await this.refreshCircle();
    this.nameOpenIssue(followingIssue.publishAt, this.circle);
  }
}
