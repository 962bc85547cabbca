import { fetchWeather } from './fetchWeather';
import { findNextHoliday } from './findNextHoliday';
import { getAlmanac } from './getAlmanac';

const BERLIN = { lat: 52.5, lon: 13.4 };

describe('findNextHoliday', () => {
  it.each([
    [['DE'], 'de', '2027-03-21', { name: 'Karfreitag', date: '2027-03-26', dayCount: 5 }],
    [['DE'], 'en', '2027-03-28', { name: 'Easter Sunday', date: '2027-03-28', dayCount: 0 }],
    [['GB'], 'de', '2027-12-27', { name: 'Neujahr', date: '2028-01-01', dayCount: 5 }],
    [
      ['DE', 'US'],
      'de',
      '2027-06-27',
      { name: 'Unabhängigkeitstag', date: '2027-07-04', dayCount: 7 },
    ],
    [['GR'], 'de', '2027-10-24', { name: 'Ohi Day', date: '2027-10-28', dayCount: 4 }],
    [['GB'], 'en', '2027-08-22', { name: 'Summer bank holiday', date: '2027-08-30', dayCount: 8 }],
    [['CA'], 'en', '2027-10-03', { name: 'Thanksgiving', date: '2027-10-11', dayCount: 8 }],
    [['US'], 'en', '2027-08-29', { name: 'Labor Day', date: '2027-09-06', dayCount: 8 }],
    [['CA'], 'en', '2027-08-29', { name: 'Labour Day', date: '2027-09-06', dayCount: 8 }],
    [['XX'], 'en', '2027-03-21', null],
    [[], 'en', '2027-03-21', null],
  ])('returns for %j in %s on %s the holiday %j', async (countries, language, date, expected) => {
    expect(await findNextHoliday({ countries, language }, date)).toEqual(expected);
  });
});

describe('getAlmanac', () => {
  it('returns local times and the full moon for Berlin at midsummer', () => {
    expect(getAlmanac(BERLIN, '2027-06-19', 'Europe/Berlin')).toEqual({
      sunrise: expect.stringMatching(/^04:4[2-4]$/),
      sunset: expect.stringMatching(/^21:3[1-3]$/),
      moonPhase: 'full',
    });
  });

  it('returns null times during the polar night', () => {
    expect(getAlmanac({ lat: 78.2, lon: 15.6 }, '2027-01-07', 'Europe/Oslo')).toEqual({
      sunrise: null,
      sunset: null,
      moonPhase: 'new',
    });
  });
});

describe('fetchWeather', () => {
  afterEach(() => jest.useRealTimers());

  it('rejects when the source does not respond within the timeout', async () => {
    jest.useFakeTimers();

    const result = fetchWeather({ getForecast: () => new Promise(() => {}) }, BERLIN, '2027-01-10');
    jest.advanceTimersByTime(5000);

    await expect(result).rejects.toThrow('getForecast exceeded 5000 ms');
  });

  it('rejects an invalid forecast', async () => {
    const source = { getForecast: async () => ({ high: NaN, low: 0, condition: 'rain' }) };

    await expect(fetchWeather(source, BERLIN, '2027-01-10')).rejects.toThrow('high');
  });
});
