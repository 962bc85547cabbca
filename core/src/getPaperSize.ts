import type { PaperSize } from './primitives';

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'PR', 'VE'];

/** `countryCode` is ISO 3166-1 alpha-2. Without one, the size is A4. */
export function getPaperSize(countryCode: string | null | undefined): PaperSize {
  return LETTER_COUNTRIES.includes(countryCode ?? '') ? 'letter' : 'a4';
}
