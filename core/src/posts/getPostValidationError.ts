import { normalizeLine } from '../composition/normalizeText';
import { postContentSchema, type PostContent } from '../documents/post';
import { KIND_FIELDS, listKindTexts } from './kindFields';
import { clearUnusedFields, listKindFields, POST_KINDS } from './postKinds';

/** Returns whether the post has neither a photo nor printable text. */
export function isPostBlank(content: PostContent): boolean {
  const texts = [content.headline, content.body, ...listKindTexts(content)];
  return content.photoKeys.length === 0 && normalizeLine(texts.join('')) === '';
}

/** Returns why the post cannot be submitted, or null if it can. */
export function getPostValidationError(input: PostContent) {
  const content = clearUnusedFields(input);
  const { kind, photoKeys } = content;
  if (!postContentSchema.safeParse(content).success) return 'tooLong';
  if (POST_KINDS[kind].isPhotoRequired && photoKeys.length === 0) return 'photoMissing';
  if (isPostBlank(content)) return 'empty';
  const missingField = listKindFields(kind).find(
    (name) => KIND_FIELDS[name].missingError && normalizeLine(content[name]) === '',
  );
  return missingField ? KIND_FIELDS[missingField].missingError : null;
}
