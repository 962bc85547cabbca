import { URL_SCHEME } from '../appIdentity';

export const INVITE_CODE_LENGTH = 8;

/** No vowels, so that a code spells no word, and no letter that looks like a digit. */
export const INVITE_CODE_ALPHABET = '23456789CDFHJKMNPQRTVWXY';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const SEPARATOR = '[\\s._\\u2010-\\u2015\\u2212-]';
const ANY_GROUP = `[A-Z0-9]{${GROUP_LENGTH}}`;
const ALPHABET_GROUP = `[${INVITE_CODE_ALPHABET}]{${GROUP_LENGTH}}`;

const SEPARATORS = new RegExp(SEPARATOR, 'g');
const WHOLE_CODE = new RegExp(`^${ANY_GROUP}${ANY_GROUP}$`);
const CODE_IN_LINK = new RegExp(`/JOIN/(${ANY_GROUP})-?(${ANY_GROUP})(?![A-Z0-9])`);
const CODE_IN_TEXT = new RegExp(`\\b(${ALPHABET_GROUP})${SEPARATOR}?(${ALPHABET_GROUP})\\b`, 'g');

/**
 * Returns the canonical code (`K7QM4XTD`) from a typed code, a link or a whole pasted invitation,
 * or null if `input` holds none.
 */
export function parseInviteCode(input: string): string | null {
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toUpperCase();
  const compactText = text.replace(SEPARATORS, '');
  if (WHOLE_CODE.test(compactText)) return compactText;

  // An invitation names the paper before the code, and a name such as "2026-2027" also matches.
  const match = CODE_IN_LINK.exec(text) ?? [...text.matchAll(CODE_IN_TEXT)].pop();
  return match ? `${match[1]}${match[2]}` : null;
}

/** Returns `K7QM-4XTD` for `K7QM4XTD`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Returns the universal link, which opens the app if it is installed and the landing page if not. */
export function getInviteLink(origin: string, code: string): string {
  return `${origin}/join/${code}`;
}

/** Returns the custom-scheme link, which works only where the app is installed. */
export function getInviteAppLink(code: string): string {
  return `${URL_SCHEME}://join/${code}`;
}
