import type { PostContent } from '../documents/post';
import { splitSentences } from '../splitSentences';
import { normalizeLine, normalizeText } from './normalizeText';
import { truncateText } from './truncateText';

const MAX_PROPOSAL_LENGTH = 60;

/** Returns the first sentence of `body`, shortened and without its full stop; '' for a blank body. */
export function proposeHeadline(body: string): string {
  const [firstLine = ''] = normalizeText(body).split('\n', 1);
  const sentence = splitSentences(firstLine)[0]?.text ?? '';
  return truncateText(sentence.replace(/([^.])[.,:;]$/, '$1'), MAX_PROPOSAL_LENGTH);
}

export function getPrintedHeadline(post: Pick<PostContent, 'headline' | 'body'>): string {
  return normalizeLine(post.headline) || proposeHeadline(post.body);
}
