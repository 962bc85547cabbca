import { getPaperSize } from '@inkfold/core/getPaperSize';
import type { Language, PaperSize } from '@inkfold/core/primitives';
import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** The first of the phone's languages that the app speaks. */
  language: Language;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  timeZone: string;
  uses24HourClock: boolean | null;
  paperSize: PaperSize;
}

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  const language = locales
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'en' || code === 'de');
  const regionCode = locales[0].regionCode;
  return {
    language: language ?? 'en',
    regionCode,
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock,
    paperSize: getPaperSize(regionCode),
  };
}
