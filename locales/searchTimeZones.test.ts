import { isValidTimeZone } from '@inkfold/core/time/zonedTime';

import { searchTimeZones } from './searchTimeZones';

function listZones(search) {
  return searchTimeZones(search, 'Europe/Zurich', 'en').map(({ timeZone }) => timeZone);
}

const SEARCHES_BY_ZONE = {
  UTC: ['UTC', 'utc ', 'Weltzeit'],
  'America/New_York': [
    'Boston',
    'USA',
    'U.S.',
    'Vereinigte Staaten',
    'EST',
    'Miami',
    'Florida',
    'Detroit',
    'Washington DC',
    'Washington',
    'Portland, Maine',
    'new york',
    'America/New_York',
  ],
  'America/Chicago': ['Texas', 'Houston', 'CST', 'Saint Louis', 'Birmingham USA', 'Nashville'],
  'America/Los_Angeles': ['Seattle', 'seat', 'Portland', 'PST', 'LA', 'Kalifornien', 'Las Vegas'],
  'America/Toronto': ['Canada', 'Kanada', 'Montreal', 'London, Ontario'],
  'America/Vancouver': ['Vancouver'],
  'America/Sao_Paulo': ['Brazil', 'Brasilien', 'Rio', 'São Paulo'],
  'America/Mexico_City': ['Mexico', 'Mexiko', 'Guadalajara'],
  'Europe/London': ['Edinburgh', 'UK', 'GMT', 'Schottland', 'Birmingham', 'Cambridge', 'London'],
  'Europe/Dublin': ['Ireland', 'Irland', 'Cork'],
  'Europe/Berlin': [
    'Frankfurt',
    'Frankfurt am Main',
    'München',
    'Muenchen',
    'Munich',
    'Köln',
    'Nuremberg',
    'Deutschland',
    'MEZ',
    'CET',
    'Gießen',
  ],
  'Europe/Vienna': ['Wien', 'Österreich', 'Oesterreich', 'Salzburg', 'Austria'],
  'Europe/Zurich': ['Zürich', 'Genf', 'Schweiz', 'Basel', 'Bern', 'CH'],
  'Europe/Rome': ['Rom', 'Mailand', 'Italien', 'Venice', 'Florenz'],
  'Europe/Madrid': ['Barcelona', 'Spain', 'Mallorca', 'Sevilla'],
  'Europe/Paris': ['Paris', 'Frankreich', 'Straßburg', 'Lyon'],
  'Europe/Copenhagen': ['Kopenhagen', 'Copenhagen', 'Dänemark'],
  'Europe/Warsaw': ['Krakau', 'Lodz', 'Polen'],
  'Europe/Kyiv': ['Kiew', 'Kiev', 'Ukraine'],
  'Europe/Moscow': ['Russia', 'Moskau', 'Sankt Petersburg'],
  'Africa/Johannesburg': ['Kapstadt', 'Südafrika'],
  'Asia/Kolkata': ['India', 'IST', 'Mumbai', 'Neu-Delhi', 'UTC+5:30', 'GMT +05:30'],
  'Asia/Shanghai': ['China', 'Peking', 'Shenzhen'],
  'Asia/Tokyo': ['Japan', 'Osaka', 'Tokio', 'JST'],
  'Australia/Sydney': ['Australia', 'Melbourne', 'AEST'],
  'Australia/Perth': ['Perth'],
  'Pacific/Auckland': ['Neuseeland', 'NZ', 'Wellington'],
  'Pacific/Honolulu': ['Hawaii'],
};

it.each(
  Object.entries(SEARCHES_BY_ZONE).flatMap(([zone, searches]) =>
    searches.map((search) => [search, zone]),
  ),
)('finds for %j first %s', (search, expectedZone) => {
  expect(listZones(search)[0]).toBe(expectedZone);
});

it('lists the zones of a country by population', () => {
  expect(listZones('USA').slice(0, 3)).toEqual([
    'America/New_York',
    'America/Chicago',
    'America/Los_Angeles',
  ]);
});

it('names the matched city and the country in the given language', () => {
  expect(searchTimeZones('Bost', 'UTC', 'de')[0]).toEqual({
    timeZone: 'America/New_York',
    country: 'Vereinigte Staaten',
    placeName: 'Boston',
  });
});

it('finds nothing for an unknown place', () => {
  expect(listZones('Xanadu')).toEqual([]);
});

it('offers only zones that the server accepts', () => {
  expect(listZones('').filter((timeZone) => !isValidTimeZone(timeZone))).toEqual([]);
});
