import { foldText } from './foldText';

/** Returns whether `text` contains each word of `search`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const foldedText = foldText(text);
  return foldText(search)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
