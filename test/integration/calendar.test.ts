import { getCalendarContract, updateEventContract } from '@inkfold/core/contracts/calendar';
import { updateCircleContract } from '@inkfold/core/contracts/circles';
import { leaveCircleContract, removeMemberContract } from '@inkfold/core/contracts/members';
import {
  deleteAccountContract,
  removeEventContract,
  removeItemContract,
} from '@inkfold/core/contracts/removal';
import { DAY_MS, HOUR_MS } from '@inkfold/core/time/durations';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { publishOpenIssue, readContent, readData, writeEvent } from '../support/publication';
import { findStoredText } from '../support/storedState';

// No. 1 appears on Sunday, 2027-01-10.

let backend, circleId, editorId, issueId, memberId, publishAt;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId, issueId, publishAt } = await createTestCircle(backend));
  memberId = await createTestMember(backend, circleId);
});

const EVENT = { kind: 'event', title: 'Fair', date: '2027-01-15' };
const BIRTHDAY = { kind: 'birthday', title: 'Mia', date: '2020-01-12' };

const call = (contract, userId, fields) => backend.call(contract, userId, { circleId, ...fields });
const addEvent = (fields) =>
  writeEvent(backend, { id: 'event', circleId, createdBy: memberId, ...fields });
const updateEvent = (fields) =>
  call(updateEventContract, editorId, { eventId: 'event', ...fields });
const formatCalendar = ({ calendar }) => calendar.map(({ title, date }) => `${title} ${date}`);
const publishCalendar = async () => formatCalendar(await publishOpenIssue(backend, circleId));
const readFirstCalendar = async () => formatCalendar(await readContent(backend, issueId));

function setProfileBirthday(birthday) {
  return backend.services.firestore.doc(`users/${memberId}`).update({ birthday });
}

function submitEventPost(eventTime) {
  const fields = { id: 'post', kind: 'event', headline: 'Boat Fair', eventTime };
  return createTestPost(backend, circleId, memberId, fields);
}

async function deleteAccount(request) {
  await backend.call(deleteAccountContract, memberId, request);
  await backend.runTasks();
}

it.each([
  ['has left', () => call(leaveCircleContract, memberId)],
  ['was removed', () => call(removeMemberContract, editorId, { memberId })],
  ['has left it to the circle with their account', () => deleteAccount({ keepsEvents: true })],
])('prints a birthday whose creator %s', async (_title, endMembership) => {
  await addEvent(BIRTHDAY);
  await endMembership();

  expect(await publishCalendar()).toEqual(['Mia 2027-01-12']);
});

it('prints a birthday once that is both in a profile and an event', async () => {
  await setProfileBirthday('1980-01-12');
  await addEvent({ ...BIRTHDAY, title: 'ben' });

  expect(await publishCalendar()).toEqual(['Ben 2027-01-12']);
});

describe('account deletion', () => {
  beforeEach(async () => {
    await addEvent(BIRTHDAY);
    await setProfileBirthday('1980-01-13');
    await publishCalendar();
  });

  it('removes the printed events by default', async () => {
    await deleteAccount({});

    expect(await findStoredText(backend, 'Mia')).toEqual([]);
  });

  it("keeps the printed events with keepsEvents, but not the profile's birthday", async () => {
    await deleteAccount({ keepsEvents: true });

    expect(await readFirstCalendar()).toEqual(['Mia 2027-01-12']);
  });

  it('leaves no link between a kept event and the user', async () => {
    await deleteAccount({ keepsEvents: true });

    const stored = [await readData(backend, 'events/event'), await readContent(backend, issueId)];
    expect(JSON.stringify(stored)).not.toContain(memberId);
  });

  it('does not print a kept event a second time', async () => {
    await deleteAccount({ keepsEvents: true });

    expect(await publishCalendar()).toEqual([]);
  });

  it('lets an editor remove a kept event from its issue', async () => {
    await deleteAccount({ keepsEvents: true });

    await call(removeEventContract, editorId, { eventId: 'event' });

    expect(await readFirstCalendar()).toEqual([]);
  });
});

describe('updateEvent', () => {
  it('keeps the creator', async () => {
    await addEvent(EVENT);

    await updateEvent(BIRTHDAY);

    expect(await readData(backend, 'events/event')).toMatchObject({
      ...BIRTHDAY,
      createdBy: memberId,
    });
  });

  it('makes a printed birthday print again on its corrected day', async () => {
    await addEvent(BIRTHDAY);
    await publishCalendar();

    await updateEvent({ ...BIRTHDAY, date: '2020-01-21' });

    expect(await publishCalendar()).toEqual(['Mia 2027-01-21']);
  });

  it.each([
    ['a birthday in the future', { ...BIRTHDAY, date: '2027-01-06' }, 'invalidInput'],
    ['a work anniversary in a family', { ...BIRTHDAY, kind: 'workAnniversary' }, 'invalidInput'],
    ['a missing event', { ...EVENT, eventId: 'missing' }, 'notFound'],
  ])('rejects %s', async (_title, fields, code) => {
    await addEvent(EVENT);

    await expect(updateEvent(fields)).rejects.toMatchObject({ code });
  });

  it("rejects another circle's event", async () => {
    await addEvent({ ...EVENT, circleId: 'other' });

    await expect(updateEvent(EVENT)).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('removeEvent', () => {
  beforeEach(async () => {
    await addEvent(EVENT);
    await publishCalendar();
  });

  it("removes the creator's own event from its issue", async () => {
    await call(removeEventContract, memberId, { eventId: 'event' });

    expect(await readFirstCalendar()).toEqual([]);
  });

  it.each([
    ['an editor', () => editorId, []],
    ['another member', () => createTestMember(backend, circleId), ['Fair 2027-01-15']],
  ])('by %s, after only the document was deleted', async (_title, getUserId, expectedCalendar) => {
    await backend.services.firestore.doc('events/event').delete();

    await call(removeEventContract, await getUserId(), { eventId: 'event' });

    expect(await readFirstCalendar()).toEqual(expectedCalendar);
  });
});

describe('a schedule change', () => {
  async function moveSchedule(delayMs, schedule) {
    backend.now = publishAt + delayMs;
    await call(updateCircleContract, editorId, schedule);
  }

  it('does not repeat an event in an earlier issue', async () => {
    await addEvent(EVENT);
    await publishCalendar();

    await moveSchedule(HOUR_MS, { publishWeekday: 3 });

    expect(await publishOpenIssue(backend, circleId)).toMatchObject({
      date: '2027-01-13',
      calendar: [],
    });
  });

  it('does not lose an event before a later issue', async () => {
    await addEvent({ ...EVENT, date: '2027-01-18' });
    await publishCalendar();

    await moveSchedule(4 * DAY_MS, { publishWeekday: 3 });

    expect(await publishCalendar()).toEqual(['Fair 2027-01-18']);
  });

  it('publishes no second issue on the same day', async () => {
    await publishCalendar();

    await moveSchedule(HOUR_MS, { publishHour: 18 });

    expect((await publishOpenIssue(backend, circleId)).date).toBe('2027-01-17');
  });

  it('keeps the date of an issue that is due', async () => {
    await moveSchedule(0, { timeZone: 'Pacific/Honolulu' });

    expect((await publishOpenIssue(backend, circleId)).date).toBe('2027-01-10');
  });
});

describe('an Event post', () => {
  it('is listed in the issue before the event', async () => {
    await submitEventPost('2027-01-20T15:00');

    expect([await publishCalendar(), await publishCalendar()]).toEqual([
      [],
      ['Boat Fair 2027-01-20'],
    ]);
  });

  it('leaves a later calendar when it is removed', async () => {
    await submitEventPost('2027-01-20');
    await publishCalendar();
    await publishCalendar();

    await call(removeItemContract, editorId, { targetType: 'post', targetId: 'post' });

    expect(await findStoredText(backend, 'Boat Fair')).toEqual([]);
  });
});

describe('getCalendar', () => {
  it("returns a member's birthday without the year", async () => {
    await setProfileBirthday('1980-07-04');

    const { dates } = await call(getCalendarContract, editorId);

    expect(dates).toMatchObject([{ source: 'profile', title: 'Ben', date: '1604-07-04' }]);
  });

  it('omits an Event post that is not published', async () => {
    await submitEventPost('2027-01-20');

    expect((await call(getCalendarContract, editorId)).dates).toEqual([]);
  });
});

describe('a history of release 1.0', () => {
  beforeEach(async () => {
    await setProfileBirthday('1980-01-14');
    await addEvent(EVENT);
    await addEvent({ ...BIRTHDAY, id: 'birthday' });
    await publishCalendar();
    await backend.services.firestore
      .doc(`publicationHistories/${circleId}`)
      .set({ circleId, calendarYears: { [memberId]: 2027, [`${memberId}_birthday`]: 2027 } });
  });

  it('repeats nothing', async () => {
    expect([await publishCalendar(), await publishCalendar()]).toEqual([[], []]);
  });

  it('prints a birthday that was corrected after it printed', async () => {
    await updateEvent({ ...BIRTHDAY, eventId: 'birthday', date: '2020-01-21' });

    expect(await publishCalendar()).toEqual(['Mia 2027-01-21']);
  });

  it('prints a date that the latest issue omitted', async () => {
    await addEvent({ ...BIRTHDAY, id: 'omitted', title: 'Ida' });

    expect(await publishCalendar()).toEqual(['Ida 2027-01-12']);
  });

  it('tells the app what is printed', async () => {
    const { printedDates } = await call(getCalendarContract, memberId);

    expect(printedDates).toMatchObject({ '2027-01-15_event_event': 1 });
  });
});
