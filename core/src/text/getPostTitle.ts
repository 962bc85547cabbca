import { LIMITS } from '../limits';
import { getPaperText } from '../paperText/getPaperText';
import { formatMatchTitle } from '../paperText/matchFormats';
import { findMatchResult, type MatchFields } from '../posts/matchResult';
import type { Language } from '../primitives';
import { getGreetingLength } from './getGreetingLength';
import { isMeaningfulTitle } from './isMeaningfulTitle';
import { getMailSubject, isMailHeader } from './mailLines';
import type { ProseText } from './ProseBlock';
import { capitalizeRichText, sliceRichText } from './RichText';
import { removeFinalMark, splitPost, type PostText } from './splitPost';
import { splitSentences } from './splitSentences';
import { truncateText } from './truncateText';
import { LEADING_WORDS } from './words';

const MAX_SHORTENED_LENGTH = 60;

/** Returns the sentences of `block` between its greeting and its first link. */
function listCandidates(block: ProseText): string[] {
  if (isMailHeader(block.text)) return [getMailSubject(block.text)];
  const linkIndex = block.spans.find(({ url }) => url)?.start;
  const { text } = sliceRichText(block, getGreetingLength(block.text), linkIndex);
  const sentences = splitSentences(text).map((sentence) => sentence.text);
  const isCutOff = linkIndex !== undefined && !/[.!?:]$/.test(text);
  return sentences.map((sentence, index) =>
    isCutOff && index === sentences.length - 1 ? `${sentence}…` : sentence,
  );
}

/** Shortens a long sentence, and leaves no `and` or `the` before the ellipsis. */
function shortenSentence(sentence: string): string {
  const title = sentence.replace(/[,;]$/, '');
  const shortTitle =
    title.length > LIMITS.headlineLength ? truncateText(title, MAX_SHORTENED_LENGTH) : title;
  if (!shortTitle.endsWith('…')) return shortTitle;
  const words = shortTitle.slice(0, -1).split(' ');
  while (words.length > 1 && LEADING_WORDS.has(words.at(-1)?.toLowerCase() ?? '')) words.pop();
  return `${words.join(' ').replace(/[,:;]$/, '')}…`;
}

/**
 * Returns the short title that names a post outside its own module: its headline, or else its result
 * or the first sentence that says something. Returns '' if there is none, as for a photo with the
 * text `more`.
 */
export function getPostTitle(post: PostText & MatchFields, paperLanguage: Language): string {
  const result = post.headline.trim() === '' && findMatchResult(post);
  if (result) return formatMatchTitle(result, getPaperText(paperLanguage));
  const { headline, blocks } = splitPost(post, paperLanguage);
  // Back issues quote a post by a stored title alone, which may be `more` or `Capt`.
  if (headline && (blocks.length > 0 || isMeaningfulTitle(headline.text))) return headline.text;
  const sentence = blocks
    .flatMap((block) => (block.kind === 'table' ? [] : listCandidates(block)))
    .find(isMeaningfulTitle);
  if (!sentence) return '';
  return shortenSentence(capitalizeRichText(removeFinalMark({ text: sentence, spans: [] })).text);
}
