import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Shortens `line` to `maxLength` UTF-16 units including an ellipsis, between words if possible. */
export function truncateText(line: string, maxLength: number): string {
  if (line.length <= maxLength) return line;
  let prefix = '';
  for (const grapheme of splitGraphemes(line)) {
    if (prefix.length + grapheme.length >= maxLength) break;
    prefix += grapheme;
  }
  const spaceIndex = line.lastIndexOf(' ', prefix.length);
  const words = spaceIndex > maxLength / 2 ? prefix.slice(0, spaceIndex) : prefix;
  return `${words.replace(/[ ,;:.–—-]+$/, '')}…`;
}
