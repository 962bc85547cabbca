/** File systems allow 255 bytes; a character takes up to four. */
const MAX_CHARACTER_COUNT = 50;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Returns a name of letters, digits and hyphens, for example `Home-Times-12.pdf`. */
export function createFileName(title: string, suffix: string | number, extension = 'pdf'): string {
  const safeTitle = (title.normalize('NFC').match(WORD) ?? []).join(' ');
  const words = [...safeTitle].slice(0, MAX_CHARACTER_COUNT).join('').trim() || 'Inkfold';
  return `${words} ${suffix}.${extension}`.replaceAll(' ', '-');
}
