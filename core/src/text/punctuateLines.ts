import type { TextLanguage } from './detectLanguage';
import { parseLine } from './parseLine';

/** Applies `parseLine` to each line of `text`, for output that keeps line breaks and has no spans. */
export function punctuateLines(text: string, language: TextLanguage): string {
  return text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => parseLine(line, language).text)
    .join('\n');
}
