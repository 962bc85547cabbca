import { createFormatter } from './createFormatter';
import { i18n } from './i18n';

const SUNDAY_MORNING = Date.parse('2027-01-10T08:00:00Z');

function createFormatterIn(timeZone) {
  return createFormatter(i18n.t, {
    language: 'en',
    regionCode: 'GB',
    timeZone,
    uses24HourClock: true,
  });
}

it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'formats a calendar date unchanged in %s',
  (timeZone) => {
    expect(createFormatterIn(timeZone).formatDayMonth('1938-07-04')).toBe('4 July');
  },
);

it.each([
  ['Europe/Vienna', 'Sunday, 09:00'],
  ['America/New_York', 'Sunday, 03:00 (Berlin: Sunday, 09:00)'],
])('formats a Berlin publication time in %s as %s', (timeZone, expectedText) => {
  expect(createFormatterIn(timeZone).formatPublishTime(SUNDAY_MORNING, 'Europe/Berlin')).toBe(
    expectedText,
  );
});

it.each([
  ['Europe/Vienna', /^Sunday,? 17 January, 09:00$/],
  ['America/New_York', /^Sunday,? 17 January, 03:00 \(Berlin: Sunday, 09:00\)$/],
])('adds the date to a publication time more than a week away in %s', (timeZone, expectedText) => {
  const publishAt = Date.parse('2027-01-17T08:00:00Z');

  expect(createFormatterIn(timeZone).formatPublishTime(publishAt, 'Europe/Berlin')).toMatch(
    expectedText,
  );
});

it.each([
  [1, '1 min'],
  [3_599_000, '1 h 0 min'],
  [90_000_000, '1 day 1 h'],
  [223_200_000, '2 days 14 h'],
])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
  expect(createFormatterIn('UTC').formatDuration(durationMs)).toBe(expectedText);
});

it("formats the time of a circle whose zone name the phone's database lacks", () => {
  const { DateTimeFormat } = Intl;
  const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });

  const text = createFormatterIn('Europe/Berlin').formatPublishTime(SUNDAY_MORNING, 'Europe/Kyiv');
  spy.mockRestore();

  expect(text).toContain('Sunday, 10:00');
});

describe('on an engine that ignores hourCycle beside timeStyle', () => {
  const { DateTimeFormat } = Intl;
  beforeEach(() => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, {
          ...options,
          ...(options.timeStyle && { hourCycle: undefined }),
        }),
    );
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['US', true, /^18:05$/],
    ['GB', false, /^6:05\spm$/],
  ])('in %s, follows uses24HourClock %s', (regionCode, uses24HourClock, expectedText) => {
    const device = { language: 'en', regionCode, timeZone: 'UTC', uses24HourClock };
    expect(createFormatter(i18n.t, device).formatClockTime(18, 5)).toMatch(expectedText);
  });
});

describe('with a shared cache of formats', () => {
  function formatMonthIn(language, formats) {
    const device = { language, regionCode: null, timeZone: 'UTC', uses24HourClock: true };
    return createFormatter(i18n.t, device, formats).formatMonth('2027-03-01');
  }

  it("reuses another formatter's Intl.DateTimeFormat", () => {
    const formats = new Map();
    formatMonthIn('en', formats);
    const spy = jest.spyOn(Intl, 'DateTimeFormat');

    formatMonthIn('en', formats);

    const constructionCount = spy.mock.calls.length;
    spy.mockRestore();
    expect(constructionCount).toBe(0);
  });

  it('keeps the languages apart', () => {
    const formats = new Map();

    const months = ['en', 'de'].map((language) => formatMonthIn(language, formats));

    expect(months).toEqual(['March 2027', 'März 2027']);
  });
});
