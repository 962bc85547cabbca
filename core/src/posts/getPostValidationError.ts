import { normalizeLine } from '../composition/normalizeText';
import { postContentSchema, type PostContent } from '../documents/post';
import { LIMITS } from '../limits';
import { KIND_FIELD_NAMES, KIND_FIELDS, listKindTexts, type KindField } from './kindFields';
import { hasTextScore } from './matchResult';
import { clearUnusedFields, listKindFields, POST_KINDS } from './postKinds';

export const TEXT_FIELD_NAMES = ['headline', ...KIND_FIELD_NAMES, 'body', 'bylineName'] as const;
export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** Returns whether the post has neither a photo nor printable text. */
export function isPostBlank(content: PostContent): boolean {
  const texts = [content.headline, content.body, ...listKindTexts(content)];
  return content.photoKeys.length === 0 && normalizeLine(texts.join('')) === '';
}

/** Returns the first text that exceeds its limit, in the order of the composer. */
export function findTooLongField(input: PostContent): TextFieldName | 'photoCaptions' | undefined {
  const content = clearUnusedFields(input);
  const { shape } = postContentSchema;
  const fieldName = TEXT_FIELD_NAMES.find((name) => !shape[name].safeParse(content[name]).success);
  const hasLongCaption = content.photoCaptions.some(({ length }) => length > LIMITS.captionLength);
  return fieldName ?? (hasLongCaption ? 'photoCaptions' : undefined);
}

function isFieldRequired(name: KindField, content: PostContent): boolean {
  const { missingError } = KIND_FIELDS[name];
  return missingError === 'scoreMissing' ? !hasTextScore(content) : missingError !== null;
}

/** Returns the first field of the post's kind that is required and empty. */
export function findMissingField(content: PostContent): KindField | undefined {
  return listKindFields(content.kind).find(
    (name) => isFieldRequired(name, content) && normalizeLine(content[name]) === '',
  );
}

/** Returns why the post or picture story cannot be submitted, or null if it can. */
export function getPostValidationError(input: PostContent) {
  const content = clearUnusedFields(input);
  const { kind, photoKeys } = content;
  if (findTooLongField(content)) return 'tooLong';
  if (POST_KINDS[kind].isPhotoRequired && photoKeys.length === 0) return 'photoMissing';
  if (!POST_KINDS[kind].isTextOptional && isPostBlank(content)) return 'empty';
  const missingField = findMissingField(content);
  return missingField ? KIND_FIELDS[missingField].missingError : null;
}
