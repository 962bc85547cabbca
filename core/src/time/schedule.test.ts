import { getFollowingPublishTime, getMovedPublishTime, getNextPublishTime } from './schedule';

describe('getNextPublishTime', () => {
  it.each([
    ['Europe/Berlin', 9, '2027-03-15T00:00:00Z', '2027-03-21T08:00:00.000Z'],
    ['Europe/Berlin', 9, '2027-03-21T08:00:00Z', '2027-03-28T07:00:00.000Z'],
    ['Europe/Berlin', 2, '2027-03-22T00:00:00Z', '2027-03-28T01:00:00.000Z'],
    ['Europe/Berlin', 2, '2027-10-25T00:00:00Z', '2027-10-31T00:00:00.000Z'],
    ['Europe/Berlin', 2, '2027-10-31T00:00:00Z', '2027-11-07T01:00:00.000Z'],
    ['Pacific/Auckland', 9, '2027-01-09T12:00:00Z', '2027-01-09T20:00:00.000Z'],
    ['Asia/Kathmandu', 9, '2027-01-09T12:00:00Z', '2027-01-10T03:15:00.000Z'],
  ])(
    'schedules Sunday in %s at hour %i after %s for %s',
    (timeZone, publishHour, after, expected) => {
      const publishTime = getNextPublishTime(
        { publishWeekday: 0, publishHour, timeZone },
        Date.parse(after),
      );

      expect(new Date(publishTime).toISOString()).toBe(expected);
    },
  );
});

const SUNDAY_MORNING = {
  publishWeekday: 0,
  publishHour: 9,
  timeZone: 'Europe/Berlin',
  intervalWeekCount: 1,
  pausedUntil: null,
};

describe('getFollowingPublishTime', () => {
  const publishAt = Date.parse('2027-01-10T08:00Z');

  it.each([
    ['an unchanged schedule', {}, '2027-01-10T08:00Z', '2027-01-17T08:00Z'],
    ['a later hour', { publishHour: 18 }, '2027-01-10T08:00Z', '2027-01-17T17:00Z'],
    ['a day three days later', { publishWeekday: 3 }, '2027-01-10T08:05Z', '2027-01-13T08:00Z'],
    [
      'an outage that ends hours before the next time',
      {},
      '2027-01-17T05:00Z',
      '2027-01-24T08:00Z',
    ],
  ])('keeps issues apart after %s', (_title, fields, now, expectedTime) => {
    const schedule = { ...SUNDAY_MORNING, ...fields };

    expect(getFollowingPublishTime(schedule, publishAt, Date.parse(now))).toBe(
      Date.parse(expectedTime),
    );
  });
});

describe('getMovedPublishTime', () => {
  const circle = { latestIssue: { publishAt: Date.parse('2027-01-10T08:00Z') } };
  const publishAt = Date.parse('2027-01-17T08:00Z');

  it.each([
    [{ publishHour: 18 }, '2027-01-10T10:00Z', '2027-01-17T17:00Z'],
    [{ timeZone: 'America/Los_Angeles' }, '2027-01-10T10:00Z', '2027-01-17T17:00Z'],
    [{ publishWeekday: 2 }, '2027-01-10T10:00Z', '2027-01-19T08:00Z'],
    [{ publishWeekday: 3 }, '2027-01-10T10:00Z', '2027-01-13T08:00Z'],
    [{ publishWeekday: 4 }, '2027-01-14T07:30Z', '2027-01-21T08:00Z'],
    [{ publishHour: 10 }, '2027-01-17T07:30Z', '2027-01-17T09:00Z'],
    [{ timeZone: 'Europe/Paris' }, '2027-01-17T07:30Z', '2027-01-17T08:00Z'],
  ])('returns for the change %j at %s the time %s', (fields, now, expectedTime) => {
    const schedule = { ...SUNDAY_MORNING, ...fields };

    expect(getMovedPublishTime(schedule, circle, publishAt, Date.parse(now))).toBe(
      Date.parse(expectedTime),
    );
  });
});

describe('an interval and a pause', () => {
  it.each([
    [{ intervalWeekCount: 2 }, '2027-01-10T08:00Z', '2027-01-24T08:00Z'],
    [{ intervalWeekCount: 4 }, '2027-01-10T08:00Z', '2027-02-07T08:00Z'],
    [{ intervalWeekCount: 2 }, '2027-03-21T08:00Z', '2027-04-04T07:00Z'],
    [{ intervalWeekCount: 4 }, '2027-10-17T07:00Z', '2027-11-14T08:00Z'],
    [{ pausedUntil: '2027-03-28' }, '2027-01-10T08:00Z', '2027-03-28T07:00Z'],
    [{ pausedUntil: '2027-02-01' }, '2027-01-10T08:00Z', '2027-02-07T08:00Z'],
    [{ pausedUntil: '2027-01-31', publishHour: 0 }, '2027-01-09T23:00Z', '2027-01-30T23:00Z'],
    [{ pausedUntil: '2026-12-01' }, '2027-01-10T08:00Z', '2027-01-17T08:00Z'],
  ])('with %j, the issue of %s is followed on %s', (fields, time, expectedTime) => {
    const publishAt = Date.parse(time);

    expect(getFollowingPublishTime({ ...SUNDAY_MORNING, ...fields }, publishAt, publishAt)).toBe(
      Date.parse(expectedTime),
    );
  });

  const circle = { latestIssue: { publishAt: Date.parse('2027-01-10T08:00Z') } };

  it.each([
    [
      'counts a longer interval from the latest issue',
      { intervalWeekCount: 4 },
      '2027-01-17T08:00Z',
      '2027-01-16T12:00Z',
      '2027-02-07T08:00Z',
    ],
    [
      'keeps the week when only the hour changes',
      { intervalWeekCount: 2, publishHour: 18 },
      '2027-01-24T08:00Z',
      '2027-01-11T12:00Z',
      '2027-01-24T17:00Z',
    ],
    [
      'takes the next Sunday after a return to weekly',
      {},
      '2027-02-07T08:00Z',
      '2027-01-20T12:00Z',
      '2027-01-24T08:00Z',
    ],
    [
      'keeps a pause when the weekday changes',
      { pausedUntil: '2027-03-01', publishWeekday: 3 },
      '2027-03-07T08:00Z',
      '2027-01-20T12:00Z',
      '2027-03-03T08:00Z',
    ],
    [
      'gives a day of notice when a pause ends early',
      {},
      '2027-03-07T08:00Z',
      '2027-01-30T12:00Z',
      '2027-02-07T08:00Z',
    ],
  ])('%s', (_title, fields, publishAt, now, expectedTime) => {
    const schedule = { ...SUNDAY_MORNING, ...fields };

    expect(getMovedPublishTime(schedule, circle, Date.parse(publishAt), Date.parse(now))).toBe(
      Date.parse(expectedTime),
    );
  });

  it('does not delay the first issue by the interval', () => {
    const schedule = { ...SUNDAY_MORNING, intervalWeekCount: 4 };
    const publishAt = Date.parse('2027-01-17T08:00Z');

    expect(
      getMovedPublishTime(schedule, { latestIssue: null }, publishAt, Date.parse('2027-01-12')),
    ).toBe(publishAt);
  });
});
