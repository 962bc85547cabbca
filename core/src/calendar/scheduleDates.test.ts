import { getPrintIssue, planIssues } from './IssuePlan';
import {
  findNextOccurrence,
  getNextPrintedDates,
  listDelayedOccurrences,
  listDueOccurrences,
} from './scheduleDates';

const TODAY = '2027-03-03';

function createPlan(startDate, date, followingDate, number = 10) {
  return { startDate, openIssue: { number, date }, followingDate, intervalDayCount: 7 };
}

const PLAN = createPlan('2027-02-28', '2027-03-07', '2027-03-14');
const NEXT_PLAN = createPlan('2027-03-07', '2027-03-14', '2027-03-21', 11);

function createDate(fields) {
  return { source: 'event', id: 'a', authorId: 'ben', kind: 'event', title: 'Picnic', ...fields };
}

function createBirthday(title, fields = {}) {
  return createDate({ id: title, kind: 'birthday', title, date: '1980-03-09', ...fields });
}

function createCalendar(dates, plan = PLAN, printedDates = {}) {
  return { dates, plan, printedDates };
}

/** Returns the calendar of No. 11 with `dates`, after No. 10 has printed from `earlierDates`. */
function createNextCalendar(earlierDates, dates, plan = NEXT_PLAN) {
  return createCalendar(dates, plan, getNextPrintedDates(createCalendar(earlierDates)));
}

function listDueTitles(calendar) {
  return listDueOccurrences(calendar).map(({ circleDates }) => circleDates[0].title);
}

function listDueDates(calendar) {
  return listDueOccurrences(calendar).map(({ date }) => date);
}

describe('planIssues', () => {
  const circle = {
    publishWeekday: 0,
    publishHour: 9,
    intervalWeekCount: 1,
    pausedUntil: null,
    timeZone: 'Europe/Berlin',
    latestIssue: null,
    createdAt: Date.parse('2027-03-01T23:30:00Z'),
  };
  const publishAt = Date.parse('2027-03-07T08:00:00Z');

  it("starts on the local day of the circle's creation before the first issue", () => {
    expect(planIssues(circle, { publishAt }, circle.createdAt)).toEqual(
      createPlan('2027-03-02', '2027-03-07', '2027-03-14', 1),
    );
  });

  it('keeps the stored date of a due issue in another time zone', () => {
    const movedCircle = { ...circle, timeZone: 'Pacific/Honolulu' };

    const plan = planIssues(movedCircle, { publishAt, date: '2027-03-07' }, publishAt);

    expect(plan.openIssue.date).toBe('2027-03-07');
  });
});

it.each([
  ['2027-04-03', 10, '2027-03-07'],
  ['2027-04-04', 11, '2027-04-04'],
  ['2027-05-01', 11, '2027-04-04'],
  ['2027-05-02', 12, '2027-05-02'],
])(
  'with intervalDayCount 28, getPrintIssue assigns %s to No. %d of %s',
  (date, number, issueDate) => {
    const plan = { ...createPlan('2027-02-07', '2027-03-07', '2027-04-04'), intervalDayCount: 28 };

    expect(getPrintIssue(plan, date)).toEqual({ number, date: issueDate });
  },
);

it.each([
  ['2027-03-06', 10, '2027-03-07'],
  ['2027-03-07', 10, '2027-03-07'],
  ['2027-03-13', 10, '2027-03-07'],
  ['2027-03-14', 11, '2027-03-14'],
  ['2028-03-11', 62, '2028-03-05'],
])('getPrintIssue assigns %s to No. %d of %s', (date, number, issueDate) => {
  expect(getPrintIssue(PLAN, date)).toEqual({ number, date: issueDate });
});

describe('listDueOccurrences', () => {
  it.each(['event', 'birthday'])('does not repeat a printed %s', (kind) => {
    const dates = [createDate({ kind, date: '2027-03-12' })];
    const earlierPlan = createPlan('2027-03-07', '2027-03-10', '2027-03-17', 11);

    expect(listDueDates(createNextCalendar(dates, dates, earlierPlan))).toEqual([]);
  });

  it('prints an event afterwards if its issue has moved past it', () => {
    const laterPlan = createPlan('2027-02-28', '2027-03-10', '2027-03-17');
    const calendar = createCalendar([createDate({ date: '2027-03-08' })], laterPlan);

    expect(listDueOccurrences(calendar)).toMatchObject([{ date: '2027-03-08', status: 'late' }]);
  });

  it.each([
    ['1980-03-16', '2027-03-16'],
    ['1980-03-11', '2027-03-11'],
  ])('prints a printed birthday again after its correction to %s', (date, expectedDate) => {
    const calendar = createNextCalendar([createBirthday('Ida')], [createBirthday('Ida', { date })]);

    expect(listDueDates(calendar)).toEqual([expectedDate]);
  });

  it.each([{ title: 'Ida Lee' }, { date: '1604-03-09' }, { authorId: 'deleted' }])(
    'does not repeat a printed birthday after the change %j',
    (fields) => {
      const calendar = createNextCalendar([createBirthday('Ida')], [createBirthday('Ida', fields)]);

      expect(listDueDates(calendar)).toEqual([]);
    },
  );
});

describe('duplicates', () => {
  const profile = createBirthday('Zoë', { source: 'profile', date: '1604-03-09' });

  it.each([
    ['zoe', ['Zoë']],
    ['Grandma Zoë', ['Grandma Zoë']],
    ['Zoë & Tom', ['Zoë & Tom']],
    ['Zoë’s dog', ['Zoë’s dog', 'Zoë']],
    ['Tom', ['Zoë', 'Tom']],
  ])('prints the birthday "%s" beside the profile "Zoë" as %j', (title, expectedTitles) => {
    expect(listDueTitles(createCalendar([createBirthday(title), profile]))).toEqual(expectedTitles);
  });

  it('prints two members with the same name and birthday', () => {
    expect(listDueTitles(createCalendar([profile, { ...profile, id: 'other' }]))).toHaveLength(2);
  });

  it.each([
    ['training', ['Training']],
    ['Training U12', ['Training U12', 'Training']],
  ])('prints the post "%s" beside the event "Training" as %j', (title, expectedTitles) => {
    const event = createDate({ title: 'Training', date: '2027-03-09' });
    const calendar = createCalendar([event, { ...event, source: 'post', title }]);

    expect(listDueTitles(calendar)).toEqual(expectedTitles);
  });

  it('does not print a duplicate that is added after the original has printed', () => {
    const calendar = createNextCalendar([profile], [profile, createBirthday('Grandma Zoë')]);

    expect(listDueTitles(calendar)).toEqual([]);
  });

  it('does not print a duplicate after the printed original is gone', () => {
    const duplicate = createBirthday('Zoe');

    expect(listDueTitles(createNextCalendar([profile, duplicate], [duplicate]))).toEqual([]);
  });
});

describe('getNextPrintedDates', () => {
  it("drops the days before the issue's date", () => {
    const dates = [createDate({ date: '2027-03-09' })];

    expect(getNextPrintedDates(createNextCalendar(dates, dates))).toEqual({});
  });

  it('keeps the number of an earlier issue for a day that is still ahead', () => {
    const dates = [createDate({ date: '2027-03-12' })];
    const earlierPlan = createPlan('2027-03-07', '2027-03-10', '2027-03-17', 11);

    expect(getNextPrintedDates(createNextCalendar(dates, dates, earlierPlan))).toEqual({
      '2027-03-12_event_a': 10,
    });
  });
});

describe('findNextOccurrence', () => {
  it.each([
    ['event', '2027-03-05', { status: 'late', issueNumber: 10, issueDate: '2027-03-07' }],
    ['event', '2027-03-07', { status: 'inTime', issueNumber: 10, issueDate: '2027-03-07' }],
    ['event', '2031-01-01', { status: 'inTime', issueDate: '2030-12-29' }],
    ['birthday', '1938-03-01', { status: 'late', date: '2027-03-01' }],
    ['birthday', '1938-02-27', { status: 'inTime', date: '2028-02-27', issueNumber: 61 }],
  ])('returns for a new %s on %s the occurrence %j', (kind, date, expected) => {
    const occurrence = findNextOccurrence(createCalendar([]), createDate({ kind, date }), TODAY);

    expect(occurrence).toMatchObject(expected);
  });

  it('returns null for an event before the latest issue', () => {
    const event = createDate({ date: '2027-02-27' });

    expect(findNextOccurrence(createCalendar([]), event, TODAY)).toBeNull();
  });

  it.each([
    ['2027-03-09', { status: 'printed', issueNumber: 10 }],
    ['2027-03-10', { status: 'inTime', date: '2028-03-09' }],
  ])('returns on %s for a printed birthday the occurrence %j', (today, expected) => {
    const birthday = createBirthday('Ida');
    const calendar = createNextCalendar([birthday], [birthday]);

    expect(findNextOccurrence(calendar, birthday, today)).toMatchObject(expected);
  });
});

it('listDelayedOccurrences returns the days between the old and the new issue date', () => {
  const days = ['2027-03-06', '2027-03-07', '2027-03-09', '2027-03-10'];
  const calendar = createCalendar(days.map((date) => createDate({ id: date, date })));
  const laterPlan = createPlan('2027-02-28', '2027-03-10', '2027-03-17');

  expect(listDelayedOccurrences(calendar, laterPlan).map(({ date }) => date)).toEqual([
    '2027-03-07',
    '2027-03-09',
  ]);
});
