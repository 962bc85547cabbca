import { BoundedCache } from '../BoundedCache';
import type { PostFields } from '../documents/post';
import { DEATH_PHRASES, HARMLESS_PHRASES, ILLNESS_PHRASES, SOMBER_PHRASES } from './seriousPhrases';

/** A post has `photoCaptions`, and a published story has `captions`. */
type PostText = Pick<PostFields, 'headline' | 'body'> & {
  captions?: readonly string[];
  photoCaptions?: readonly string[];
};

/**
 * Matches whole words of text that `foldText` has prepared. No phrase starts with a space, so the
 * lookahead spares trying them all at the end of each word.
 */
function createPattern(expressions: string[], flags = ''): RegExp {
  return new RegExp(`\\b(?! )(?:${expressions.join('|')})\\b`, flags);
}

/** Any character but ASCII, and the dashes and quotation marks that `foldLetters` leaves unchanged. */
const NEEDS_FOLDING = /[^\n -~\u2010\u2012-\u2015\u2018-\u201f]/;

function foldLetters(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => ({ ä: 'ae', ö: 'oe', ü: 'ue' })[letter] ?? 'ss')
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u00ad]/g, '');
}

/** Makes Latin letters ASCII, so that `\b` works and "Begräbnis" equals "Begraebnis". */
function foldText(text: string): string {
  const lowerCaseText = NEEDS_FOLDING.test(text) ? foldLetters(text) : text.toLowerCase();
  return lowerCaseText.replace(/[’`´]/g, "'").replace(/[\s*_>]{2,}|[^\S ]|[*_>]/g, ' ');
}

const HARMLESS = createPattern(HARMLESS_PHRASES, 'g');
const DEATH = createPattern(DEATH_PHRASES);
const ILLNESS = createPattern(ILLNESS_PHRASES);
const SOMBER = createPattern(SOMBER_PHRASES);
const MOURNING_SIGN = /💔|🖤|🕯|🕊|⚰|🪦|†/u;

/** From the gravest to the vaguest. */
const LEVEL_PATTERNS = [
  { level: 'death', pattern: DEATH },
  { level: 'illness', pattern: ILLNESS },
  { level: 'somber', pattern: SOMBER },
  { level: 'somber', pattern: MOURNING_SIGN },
] as const;

type SeriousLevel = (typeof LEVEL_PATTERNS)[number]['level'];

const MAX_CACHED_POST_COUNT = 200;
/** A composition checks a post several times, and so does each new layout on a phone. */
const levelsByText = new BoundedCache<string, SeriousLevel | null>(MAX_CACHED_POST_COUNT);

function findLevel(text: string): SeriousLevel | null {
  return LEVEL_PATTERNS.find(({ pattern }) => pattern.test(text))?.level ?? null;
}

/** Most posts have no serious word, and need no search for the harmless phrases. */
function checkText(typedText: string): SeriousLevel | null {
  const text = foldText(typedText);
  const level = findLevel(text);
  const checkedText = level ? text.replace(HARMLESS, '-') : text;
  return checkedText === text ? level : findLevel(checkedText);
}

export function detectSeriousLevel({
  headline,
  body,
  photoCaptions = [],
  captions = photoCaptions,
}: PostText): SeriousLevel | null {
  return levelsByText.getValue([headline, body, ...captions].join('. '), checkText);
}

/** A word check in English and German. It can be wrong, so it never changes a post's kind. */
export function detectSeriousNews(post: PostText): 'death' | 'illness' | null {
  const level = detectSeriousLevel(post);
  return level === 'somber' ? null : level;
}

/**
 * Such a post stays out of puzzles, cartoon suggestions and playful copy. A miss hurts more than a
 * false match there, so vaguer words count than in `detectSeriousNews`.
 */
export function isSensitivePost(post: PostText & Pick<PostFields, 'kind'>): boolean {
  return post.kind === 'serious' || detectSeriousLevel(post) !== null;
}
