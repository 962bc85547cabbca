import type { PostFields } from '../documents/post';
import { DEATH_PHRASES, HARMLESS_PHRASES, ILLNESS_PHRASES, SOMBER_PHRASES } from './seriousPhrases';

/** A post has `photoCaptions`, and a published story has `captions`. */
type PostText = Pick<PostFields, 'headline' | 'body'> & {
  captions?: readonly string[];
  photoCaptions?: readonly string[];
};

/** Matches whole words of text that `foldText` has prepared. */
function createPattern(expressions: string[], flags = ''): RegExp {
  return new RegExp(`\\b(?:${expressions.join('|')})\\b`, flags);
}

const NON_ASCII = /[^\n -~]/;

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
  const lowerCaseText = NON_ASCII.test(text) ? foldLetters(text) : text.toLowerCase();
  return lowerCaseText.replace(/[’`´]/g, "'").replace(/[\s*_>]{2,}|[^\S ]|[*_>]/g, ' ');
}

const HARMLESS = createPattern(HARMLESS_PHRASES, 'g');
const DEATH = createPattern(DEATH_PHRASES);
const ILLNESS = createPattern(ILLNESS_PHRASES);
const SOMBER = createPattern(SOMBER_PHRASES);
const MOURNING_SIGN = /💔|🖤|🕯|🕊|⚰|🪦|†/u;

function getCheckedText({
  headline,
  body,
  photoCaptions = [],
  captions = photoCaptions,
}: PostText) {
  return foldText([headline, body, ...captions].join('. ')).replace(HARMLESS, '-');
}

/** A word check in English and German. It can be wrong, so it never changes a post's kind. */
export function detectSeriousNews(post: PostText): 'death' | 'illness' | null {
  const text = getCheckedText(post);
  if (DEATH.test(text)) return 'death';
  return ILLNESS.test(text) ? 'illness' : null;
}

/**
 * Such a post stays out of puzzles, cartoon suggestions and playful copy. A miss hurts more than a
 * false match there, so vaguer words count than in `detectSeriousNews`.
 */
export function isSensitivePost(post: PostText & Pick<PostFields, 'kind'>): boolean {
  if (post.kind === 'serious') return true;
  const text = getCheckedText(post);
  return [DEATH, ILLNESS, SOMBER, MOURNING_SIGN].some((pattern) => pattern.test(text));
}
