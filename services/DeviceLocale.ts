import type { Language, PaperSize } from '@inkfold/core/primitives';

export interface DeviceLocale {
  /** The first of the phone's languages that the app speaks. */
  language: Language;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  timeZone: string;
  uses24HourClock: boolean | null;
  paperSize: PaperSize;
}
