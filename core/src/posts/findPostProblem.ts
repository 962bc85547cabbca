import { normalizeLine } from '../composition/normalizeText';
import { postContentSchema, type PostContent } from '../documents/post';
import { clearUnusedFields } from './postKinds';

export type PostProblem =
  'empty' | 'tooLong' | 'photoMissing' | 'recipientMissing' | 'eventDateMissing';

/** Returns whether the post has neither a photo nor printable text. */
export function isPostBlank(content: PostContent): boolean {
  const { headline, body, ingredients, recipientName, photoKeys } = content;
  return (
    photoKeys.length === 0 && normalizeLine(headline + body + ingredients + recipientName) === ''
  );
}

/** Returns why the post cannot be submitted, or null if it can. */
export function findPostProblem(input: PostContent): PostProblem | null {
  const content = clearUnusedFields(input);
  if (!postContentSchema.safeParse(content).success) return 'tooLong';
  if (content.kind === 'photo' && content.photoKeys.length === 0) return 'photoMissing';
  if (isPostBlank(content)) return 'empty';
  if (content.kind === 'applause' && normalizeLine(content.recipientName) === '') {
    return 'recipientMissing';
  }
  if (content.kind === 'event' && content.eventTime === '') return 'eventDateMissing';
  return null;
}
