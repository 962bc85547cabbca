import type { TextLanguage } from './detectLanguage';

type QuotePair = readonly [opening: string, closing: string];
interface QuoteMarks {
  double: QuotePair;
  single: QuotePair;
}

const ENGLISH_MARKS: QuoteMarks = { double: ['“', '”'], single: ['‘', '’'] };
const ANGLE_MARKS: QuoteMarks = { double: ['«', '»'], single: ['‘', '’'] };
const QUOTE_MARKS: Partial<Record<TextLanguage, QuoteMarks>> = {
  de: { double: ['„', '“'], single: ['‚', '‘'] },
  pl: { double: ['„', '”'], single: ['‚', '’'] },
  sv: { double: ['”', '”'], single: ['’', '’'] },
  fr: ANGLE_MARKS,
  es: ANGLE_MARKS,
  it: ANGLE_MARKS,
};

const APOSTROPHE = '’';
const BEFORE_OPENING = /^$|[ ([{/–—:"'„“‘‚-]/;
const LETTER = /\p{L}/u;
const DIGIT = /\d/;
/** A word whose first letters are left out: `'80s`, `rock 'n' roll`, `so 'ne Sache`. */
const ELISION = /^(?:\d\d(?!\d)|(?:n|ne|nen|nem|ner|s|em|til|tis|twas|cause|bout)(?!\p{L}))/iu;

function isOpeningPosition(text: string, index: number): boolean {
  return BEFORE_OPENING.test(text.charAt(index - 1)) && /[^ ,;:!?)]/.test(text.charAt(index + 1));
}

function curlDoubleQuotes(text: string, [opening, closing]: QuotePair): string {
  let isOpen = false;
  return text.replace(/["„“”]/g, (mark, index: number) => {
    if (mark !== '"') {
      isOpen = mark !== '”' && isOpeningPosition(text, index);
      return mark;
    }
    const before = text.charAt(index - 1);
    const isAfterSpace = before === ' ' || before === '';
    if (isOpeningPosition(text, index) && (isAfterSpace || !isOpen)) {
      isOpen = true;
      return opening;
    }
    if (!isOpen && (DIGIT.test(before) || isAfterSpace)) return mark;
    // In `"a 55" screen"` the quotation closes at the next mark, so this one means inches.
    const nextIndex = DIGIT.test(before) ? text.indexOf('"', index + 1) : -1;
    const isNextClosing = nextIndex > 0 && /[^ \d(:]/.test(text.charAt(nextIndex - 1));
    if (isNextClosing) return mark;
    isOpen = false;
    return closing;
  });
}

function curlSingleQuotes(text: string, [opening, closing]: QuotePair): string {
  let isOpen = false;
  return text.replace(/['´`]/g, (mark, index: number) => {
    const before = text.charAt(index - 1);
    const after = text.charAt(index + 1);
    if (LETTER.test(before) && LETTER.test(after)) return APOSTROPHE;
    if (mark !== "'") return mark;
    if (DIGIT.test(before) && LETTER.test(after)) return APOSTROPHE;
    if (DIGIT.test(before) && (!isOpen || DIGIT.test(after))) return mark;
    if (!isOpen && isOpeningPosition(text, index)) {
      isOpen = !ELISION.test(text.slice(index + 1, index + 8));
      return isOpen ? opening : APOSTROPHE;
    }
    const replacement = isOpen ? closing : APOSTROPHE;
    isOpen = false;
    return replacement;
  });
}

/** Replaces straight quotes one for one, so offsets stay valid. Feet and inch marks stay straight. */
export function curlQuotes(text: string, language: TextLanguage): string {
  const marks = QUOTE_MARKS[language] ?? ENGLISH_MARKS;
  return curlSingleQuotes(curlDoubleQuotes(text, marks.double), marks.single);
}

/** Replaces typed dashes and ellipses. A hyphen between numbers, as in a score or a time, stays. */
export function replaceDashes(text: string, language: TextLanguage): string {
  const closedDash = language === 'en' ? '—' : '–';
  return text
    .replace(/\.{3,}/g, (dots) => (dots.length === 3 ? '…' : dots))
    .replace(/-+/g, (hyphens, index: number, line: string) => {
      const before = line.slice(Math.max(index - 2, 0), index);
      const after = line.slice(index + hyphens.length, index + hyphens.length + 2);
      if (hyphens.length > 3 || (/\d ?$/.test(before) && /^ ?\d/.test(after))) return hyphens;
      if (before.endsWith(' ') && after.startsWith(' ')) return '–';
      const isBetweenWords = /\p{L}$/u.test(before) && /^\p{L}/u.test(after);
      return hyphens.length > 1 && isBetweenWords ? closedDash : hyphens;
    });
}
