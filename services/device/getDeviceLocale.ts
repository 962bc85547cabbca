import { getPaperSize } from '@inkfold/core/getPaperSize';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../Services';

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
