import { getNextPublishTime } from './schedule';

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
