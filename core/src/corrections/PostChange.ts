import { z } from 'zod/v4';

import { getCaption, type PostContent } from '../documents/post';
import { TEXT_FIELD_NAMES } from '../posts/getPostValidationError';
import { idSchema, textSchema } from '../primitives';

/** New texts for one post, without length limits. A text that it omits stays as it is. */
export const postChangeSchema = z.object({
  postId: idSchema,
  fields: z.partialRecord(z.enum(TEXT_FIELD_NAMES), textSchema),
  /** By photo key. */
  captions: z.record(idSchema, textSchema),
});
export type PostChange = z.infer<typeof postChangeSchema>;

/** Merges the entries of `changes` for `postId`. A later entry wins. */
export function getPostChange(changes: readonly PostChange[], postId: string): PostChange {
  const postChanges = changes.filter((change) => change.postId === postId);
  return {
    postId,
    fields: Object.assign({}, ...postChanges.map(({ fields }) => fields)),
    captions: Object.assign({}, ...postChanges.map(({ captions }) => captions)),
  };
}

/** Returns `changes` with `change` merged into the entry of its post. */
export function addPostChange(changes: readonly PostChange[], change: PostChange): PostChange[] {
  return [
    ...changes.filter(({ postId }) => postId !== change.postId),
    getPostChange([...changes, change], change.postId),
  ];
}

/** The result has one caption for each photo. */
export function applyPostChanges<Content extends PostContent & { id: string }>(
  content: Content,
  changes: readonly PostChange[],
): Content {
  const { fields, captions } = getPostChange(changes, content.id);
  const photoCaptions = content.photoKeys.map((key) =>
    Object.hasOwn(captions, key) ? (captions[key] ?? '') : getCaption(content, key),
  );
  return { ...content, ...fields, photoCaptions };
}
