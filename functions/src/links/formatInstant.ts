import type { Language } from '@inkfold/core/primitives';

const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

/** The time names its zone, because the reader may be in another one. */
export function formatInstant(instant: number, timeZone: string, language: Language) {
  const formatWith = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone }).format(instant);
  return {
    // The day stays on the line of its month.
    date: formatWith({ dateStyle: 'full' }).replace(/(\d\.?) /, '$1\u00a0'),
    time: formatWith({ hour: 'numeric', minute: '2-digit', timeZoneName: 'short' }),
  };
}
