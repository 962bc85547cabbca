import { find } from 'linkifyjs';

import type { TextSpan } from './RichText';

const MAX_LINK_LENGTH = 2048;
const POSSIBLE_LINK = /[\p{L}\p{N}]\.\p{L}{2}|:\/\//u;
const SAFE_PROTOCOL = /^(?:https?:\/\/|mailto:)/i;
/** `home.It was` is a missing space, so a bare domain needs a path or a common ending in lower case. */
const INTENDED_LINK =
  /^(?:https?:|[Ww]{3}\.)|@|\.[a-z]{2,}\/|\.(?:com|org|net|edu|gov|info|io|eu|uk|ie|de|ch|nl|fr|ca|au|nz)$/;
const TRAILING_MARKS = '*"\'’”“»«….,!?';

/** Returns the length of `link` without the quotes and emphasis markers that close after it. */
function getLinkLength(link: string, isInItalics: boolean): number {
  const marks = isInItalics ? `${TRAILING_MARKS}_` : TRAILING_MARKS;
  let length = link.length;
  while (length > 0 && marks.includes(link.charAt(length - 1))) length--;
  return length;
}

/** Returns the web and email addresses in `line`, in order. */
export function findLinks(line: string): TextSpan[] {
  if (!POSSIBLE_LINK.test(line)) return [];
  const italicsIndex = line.search(/(?:^| )_/);
  return [...line.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
    if (word.length > MAX_LINK_LENGTH || !POSSIBLE_LINK.test(word)) return [];
    const prefixLength = word.search(/[^*_'"]/);
    const isInItalics = italicsIndex >= 0 && italicsIndex <= index;
    const candidate = word.slice(prefixLength, getLinkLength(word, isInItalics));
    const offset = index + prefixLength;
    return find(candidate, { defaultProtocol: 'https' })
      .filter(({ value, href }) => INTENDED_LINK.test(value) && SAFE_PROTOCOL.test(href))
      .map(({ start, end, href }) => ({ start: offset + start, end: offset + end, url: href }));
  });
}
