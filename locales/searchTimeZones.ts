import type { Language } from '@inkfold/core/primitives';
import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { once } from 'es-toolkit/function/once';

import { foldText } from './foldText';
import { ZONE_ROWS } from './generated/timeZones';
import { createZone, type Zone } from './Zone';

interface Term {
  key: string;
  /** Orders the zones that match equally well. */
  weight: number;
  /** Set for a city or a state. */
  placeName?: string;
}

export interface TimeZoneMatch {
  timeZone: string;
  country: string;
  /** The city or state that the search matched. */
  placeName?: string;
}

/** The most populous first, which decides between equal terms. */
const ZONES = ZONE_ROWS.map(createZone);

// A country outweighs any city, so that "Georgia" or "Mex" finds the country first.
const CODE_WEIGHT = 0;
const COUNTRY_WEIGHT = 100_000;
const ALIAS_WEIGHT = 200_000;

/** Makes `München` equal to `Muenchen`, `St. Gallen` to `Sankt Gallen`, and `GMT +01:00` to `UTC+1`. */
function getSearchKey(text: string): string {
  return foldText(text)
    .replace(/^\s*(?:utc|gmt)\s*([+-])\s*0?(\d+)(?::00)?/, (_, sign: string, hours: string) =>
      [sign === '+' ? 'utcplus' : 'utcminus', hours].join(''),
    )
    .replace(/([aou])e/g, '$1')
    .replace(/\b(saint|sankt|st\.)\s*/g, 'st ')
    .replace(/[.'’]/g, '')
    .replace(/[\s,()/_-]+/g, ' ')
    .trim();
}

function formatOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

function listTerms({ id, country, aliases, codes, offsetMinutes, places }: Zone): Term[] {
  const createTerms = (names: string[], weight: number) =>
    names.map((name) => ({ key: getSearchKey(name), weight }));
  return [
    ...createTerms(aliases, ALIAS_WEIGHT),
    ...createTerms(Object.values(country), COUNTRY_WEIGHT),
    ...createTerms([...codes, id, formatOffset(offsetMinutes)], CODE_WEIGHT),
    ...Object.entries(places).map(([placeName, weight = 0]) => ({
      key: getSearchKey(placeName),
      weight,
      placeName,
    })),
  ];
}

const getIndex = once(() => ZONES.map((zone) => ({ zone, terms: listTerms(zone) })));

function hasWordPrefix(key: string, prefix: string): boolean {
  return ` ${key}`.includes(` ${prefix}`);
}

/** Returns how well `term` matches: 0 is best, and `Infinity` is not at all. */
function getRank({ key, placeName }: Term, zoneTerms: Term[], searchKey: string): number {
  if (key === searchKey) return 0;
  if (key.startsWith(searchKey)) return 1;
  if (hasWordPrefix(key, searchKey)) return 2;
  if (!placeName || !searchKey.startsWith(`${key} `)) return Infinity;
  // The rest may say which place is meant, as in "Portland, Maine", or not, as in "Frankfurt am Main".
  const qualifier = searchKey.slice(key.length + 1);
  return zoneTerms.some((term) => hasWordPrefix(term.key, qualifier)) ? 3 : 4;
}

function listDefaultZones(currentZone: string): Zone[] {
  const [region] = currentZone.split('/');
  return sortBy(ZONES, [({ id }) => (id.startsWith(`${region}/`) ? 0 : 1)]);
}

/**
 * Returns the zones that match a city, state, country, abbreviation or offset in either language,
 * the best first. An empty `search` lists all, those in the region of `currentZone` first.
 */
export function searchTimeZones(
  search: string,
  currentZone: string,
  language: Language,
): TimeZoneMatch[] {
  const createMatch = (zone: Zone) => ({ timeZone: zone.id, country: zone.country[language] });
  const searchKey = getSearchKey(search);
  if (searchKey === '') return listDefaultZones(currentZone).map(createMatch);

  const matches = getIndex().flatMap(({ zone, terms }) => {
    const scoredTerms = terms.map((term) => ({
      ...term,
      cost: getRank(term, terms, searchKey) - term.weight / (ALIAS_WEIGHT + 1),
    }));
    const best = minBy(scoredTerms, ({ cost }) => cost);
    return best && best.cost < Infinity ? [{ zone, ...best }] : [];
  });
  return sortBy(matches, ['cost']).map(({ zone, placeName }) => ({
    ...createMatch(zone),
    placeName,
  }));
}
