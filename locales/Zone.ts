import type { Language } from '@inkfold/core/primitives';

/** A time zone in the generated table, which would be a quarter larger with property names. */
export type ZoneRow = [
  id: string,
  englishCountry: string,
  germanCountry: string,
  aliases: string[],
  codes: string[],
  offsetMinutes: number,
  places: Zone['places'],
];

export interface Zone {
  id: string;
  country: Record<Language, string>;
  aliases: string[];
  /** The country's ISO codes and the zone's abbreviations. */
  codes: string[];
  offsetMinutes: number;
  /** The inhabitants of cities and states, in thousands. */
  places: Partial<Record<string, number>>;
}

export function createZone([id, en, de, aliases, codes, offsetMinutes, places]: ZoneRow): Zone {
  return { id, country: { en, de }, aliases, codes, offsetMinutes, places };
}
