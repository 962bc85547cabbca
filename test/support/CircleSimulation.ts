import { getDateInYear, isYearlyKind, omitYear } from '@inkfold/core/calendar/yearlyDates';
import { updateEventContract } from '@inkfold/core/contracts/calendar';
import { joinCircleContract, regenerateInviteContract } from '@inkfold/core/contracts/invites';
import { leaveCircleContract, removeMemberContract } from '@inkfold/core/contracts/members';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { createRandom } from '@inkfold/core/random';
import { HOUR_MS, MINUTE_MS } from '@inkfold/core/time/durations';
import { addDays } from '@inkfold/core/time/zonedTime';
import { remove } from 'es-toolkit';

import { createTestPost, createTestUser } from './documents';
import { writeEvent } from './publication';
import { RecordedCircle } from './RecordedCircle';
import { pickRhythmChange, pickTimeChange } from './scheduleChanges';

const MAX_MEMBER_COUNT = 10;
const EVENT_KINDS = ['event', 'event', 'holiday', 'birthday', 'birthday', 'anniversary'];

const SCHEDULE_ACTIONS = ['moveSchedule', 'changeRhythm'];
/** An action that is listed twice is twice as likely. */
const ACTIONS = [
  'joinCircle',
  'joinCircle',
  'leaveCircle',
  'removeMember',
  'addDate',
  'addDate',
  'addDate',
  'correctDate',
  'correctDate',
  'submitStory',
  'submitStory',
  'submitEventPost',
  ...SCHEDULE_ACTIONS,
];

/** Members who use one circle at random. */
export class CircleSimulation extends RecordedCircle {
  actionCounts = {};
  memberIds = [];
  eventIds = [];
  nextId = 1;

  constructor(backend, circleIds, seed) {
    super(backend, circleIds);
    this.getRandom = createRandom(seed);
  }

  /** Keeps the schedule `fields` until `endTime`. */
  async runWithSchedule(fields, endTime) {
    await this.updateSchedule(fields);
    await this.runUntil(
      endTime,
      ACTIONS.filter((action) => !SCHEDULE_ACTIONS.includes(action)),
    );
  }

  async runUntil(endTime, actions = ACTIONS) {
    while (this.backend.now < endTime) {
      const { publishAt } = this.circle.openIssue;
      const nextTime = this.backend.now + this.pickInteger(1, 60) * HOUR_MS;
      // The last action before each publication falls between the cutoff and the task.
      this.backend.now = Math.min(nextTime, publishAt + MINUTE_MS);
      await this[this.pickItem(actions)]();
      if (this.backend.now > publishAt) await this.publishIssue();
    }
  }

  pickInteger(minimum, maximum) {
    return minimum + Math.floor(this.getRandom() * (maximum - minimum + 1));
  }

  pickItem(items) {
    return items[this.pickInteger(0, items.length - 1)];
  }

  pickAuthorId() {
    return this.pickItem([this.editorId, ...this.memberIds]);
  }

  /** Most dates fall in the next two weeks, where the choice of issue is hardest. */
  pickDate(kind) {
    const dayCount = this.pickInteger(0, this.pickItem([14, 14, 90]));
    if (!isYearlyKind(kind)) return addDays(this.today, dayCount);
    const date = addDays(this.today, dayCount - 3);
    return this.pickItem([getDateInYear(date, 1980), omitYear(date)]);
  }

  countAction(name) {
    this.actionCounts[name] = (this.actionCounts[name] ?? 0) + 1;
  }

  async joinCircle() {
    if (this.memberIds.length === MAX_MEMBER_COUNT) return;
    const id = `member-${this.nextId++}`;
    const birthday = this.pickDate('birthday');
    await createTestUser(this.backend, { id, displayName: id, birthday });
    const { code } = await this.call(regenerateInviteContract, this.editorId);
    await this.backend.call(joinCircleContract, id, { code });
    this.memberIds.push(id);
    const calendar = await this.readCalendar();
    this.model.recordDate(
      calendar,
      calendar.dates.find((date) => date.id === id),
      this.today,
    );
    this.countAction('joinCircle');
  }

  /** A former member's unprinted posts and own birthday do not print. Their events do. */
  async endMembership(actionName, performAction) {
    const memberId = this.pickItem(this.memberIds);
    if (!memberId) return;
    await performAction(memberId);
    const { plan } = this;
    remove(this.memberIds, (id) => id === memberId);
    remove(
      this.posts,
      (post) => post.authorId === memberId && post.issueNumber >= plan.openIssue.number,
    );
    this.model.removeUnprintedEntries(memberId, plan);
    this.countAction(actionName);
  }

  leaveCircle() {
    return this.endMembership('leaveCircle', (memberId) =>
      this.call(leaveCircleContract, memberId),
    );
  }

  removeMember() {
    return this.endMembership('removeMember', (memberId) =>
      this.call(removeMemberContract, this.editorId, { memberId }),
    );
  }

  /** Returns false for a date that the form refuses. */
  recordFormAnswer(calendar, circleDate) {
    if (!isYearlyKind(circleDate.kind) && circleDate.date < calendar.plan.startDate) return false;
    this.model.recordDate(calendar, circleDate, this.today);
    return true;
  }

  writeOwnEvent({ id, authorId, kind, title, date }) {
    return writeEvent(this.backend, {
      id,
      circleId: this.circleId,
      createdBy: authorId,
      kind,
      title,
      date,
    });
  }

  async addDate() {
    const id = `event-${this.nextId++}`;
    const kind = this.pickItem(EVENT_KINDS);
    const circleDate = {
      source: 'event',
      id,
      authorId: this.pickAuthorId(),
      kind,
      title: id,
      date: this.pickDate(kind),
    };
    if (!this.recordFormAnswer(await this.readCalendar(), circleDate)) return;
    await this.writeOwnEvent(circleDate);
    this.eventIds.push(id);
    this.countAction('addDate');
  }

  /** Corrects one of the latest events, which may just have printed. The editor does so for a former member. */
  async correctDate() {
    const calendar = await this.readCalendar();
    const eventId = this.pickItem(this.eventIds.slice(-6));
    const event = calendar.dates.find(({ id }) => id === eventId);
    if (!event) return;
    const circleDate = { ...event, date: this.pickDate(event.kind) };
    if (!this.recordFormAnswer(calendar, circleDate)) return;
    if (this.memberIds.includes(event.authorId)) {
      await this.writeOwnEvent(circleDate);
    } else {
      await this.call(updateEventContract, this.editorId, { ...circleDate, eventId });
    }
    this.countAction('correctDate');
  }

  async submitPost(fields) {
    const id = `post-${this.nextId++}`;
    const authorId = this.pickAuthorId();
    await createTestPost(this.backend, this.circleId, authorId, {
      id,
      headline: `News ${id}`,
      ...fields,
    });
    const { number } = getTargetIssue(this.circle, this.backend.now);
    this.posts.push({ id, authorId, issueNumber: number, eventDate: fields.eventTime });
  }

  async submitStory() {
    await this.submitPost({});
    this.countAction('submitStory');
  }

  async submitEventPost() {
    await this.submitPost({ kind: 'event', eventTime: this.pickDate('event') });
    this.countAction('submitEventPost');
  }

  moveSchedule() {
    return this.applyScheduleChange(pickTimeChange(this));
  }

  changeRhythm() {
    return this.applyScheduleChange(pickRhythmChange(this));
  }

  applyScheduleChange({ actionName, fields }) {
    this.countAction(actionName);
    return this.updateSchedule(fields);
  }
}
