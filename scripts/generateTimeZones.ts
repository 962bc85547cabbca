import { readFileSync, writeFileSync } from 'node:fs';

import { languageSchema } from '@inkfold/core/primitives';
import rawZones from '@vvo/tzdb/raw-time-zones.json';
import { sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { foldText } from '../locales/foldText';
import { ENGLISH_CITY_NAMES, GERMAN_CITY_NAMES, ZONE_ALIASES } from './timeZoneAliases';

// The two data packages have 2 MB. The app bundles only the search terms that are selected here.
const OUTPUT_PATH = 'locales/generated/timeZones.json';
const CITIES_PATH = 'node_modules/city-timezones/data/cityMap.json';

const MIN_POPULATION = 400_000;
/** Where the app's languages are spoken, users search for smaller cities too. */
const MIN_HOME_POPULATION = 75_000;
const HOME_COUNTRIES = ['AT', 'AU', 'CA', 'CH', 'DE', 'GB', 'IE', 'NZ', 'US'];
const COUNTRIES_WITH_STATE_NAMES = ['AU', 'CA', 'US'];

const citySchema = z.object({
  city: z.string(),
  pop: z.number(),
  iso2: z.coerce.string(),
  iso3: z.string(),
  province: z.string(),
  timezone: z.string().nullable(),
});
type City = z.infer<typeof citySchema>;
type RawZone = (typeof rawZones)[number];

const allCities = z.array(citySchema).parse(JSON.parse(readFileSync(CITIES_PATH, 'utf8')));

function isLargeCity({ city, pop, iso2 }: City): boolean {
  const minPopulation = HOME_COUNTRIES.includes(iso2) ? MIN_HOME_POPULATION : MIN_POPULATION;
  return pop >= minPopulation || city in GERMAN_CITY_NAMES;
}

function getZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns the inhabitants in thousands by name, for the zone's cities and states. */
function getPopulations(zone: RawZone, cities: City[]): Record<string, number> {
  const states = COUNTRIES_WITH_STATE_NAMES.includes(zone.countryCode)
    ? [...new Set(cities.map(({ province }) => province))]
    : [];
  const entries = [
    ...cities.filter(isLargeCity).map(({ city, pop }) => ({ name: city, pop })),
    ...states.map((name) => ({
      name,
      pop: sumBy(cities, ({ province, pop }) => (province === name ? pop : 0)),
    })),
    ...[getZoneName(zone.name), ...zone.mainCities].map((name) => ({
      name,
      pop: cities.find(({ city }) => foldText(city) === foldText(name))?.pop ?? MIN_HOME_POPULATION,
    })),
  ]
    .flatMap(({ name, pop }) =>
      [name, GERMAN_CITY_NAMES[name], ENGLISH_CITY_NAMES[name]].flatMap((spelling) =>
        spelling ? [{ name: spelling.replace(/\s+/g, ' '), pop }] : [],
      ),
    )
    .sort((first, second) => second.pop - first.pop);
  return Object.fromEntries(
    uniqBy(entries, ({ name }) => foldText(name)).map(({ name, pop }) => [
      name,
      Math.round(pop / 1000),
    ]),
  );
}

function getCountryNames(code: string): Record<string, string | undefined> {
  return Object.fromEntries(
    languageSchema.options.map((language) => [
      language,
      new Intl.DisplayNames(language, { type: 'region' }).of(code),
    ]),
  );
}

function listAliases(timeZone: string): string[] {
  return ZONE_ALIASES[timeZone]?.split(', ') ?? [];
}

function createZone(zone: RawZone) {
  const cities = allCities.filter(
    ({ timezone, iso2 }) => iso2 === zone.countryCode && zone.group.includes(timezone ?? ''),
  );
  const codes = [zone.countryCode, cities[0]?.iso3, zone.abbreviation, zone.dstAbbreviation];
  return {
    population: sumBy(cities, ({ pop }) => pop),
    id: zone.name,
    country: getCountryNames(zone.countryCode),
    aliases: listAliases(zone.name),
    codes: [...new Set(codes.filter((code) => code && /^[A-Za-z]+$/.test(code)))],
    offsetMinutes: zone.rawOffsetInMinutes,
    places: getPopulations(zone, cities),
  };
}

const utcZone = {
  id: 'UTC',
  country: { en: 'Coordinated Universal Time', de: 'Koordinierte Weltzeit' },
  aliases: listAliases('UTC'),
  codes: ['GMT'],
  offsetMinutes: 0,
  places: {},
};
const zones = rawZones
  .map(createZone)
  .sort((first, second) => second.population - first.population)
  .map(({ population: _population, ...zone }) => zone);
const lines = [...zones, utcZone].map((zone) => JSON.stringify(zone));
writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
