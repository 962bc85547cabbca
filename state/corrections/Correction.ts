import { postChangeSchema, type PostChange } from '@inkfold/core/corrections/PostChange';
import { parseJson } from '@inkfold/core/parseJson';
import { kindFieldsSchema, listKindTexts } from '@inkfold/core/posts/kindFields';
import { z } from 'zod/v4';

/** What an author has changed in a printed story. `postId` is the first post of a picture story. */
export const correctionSchema = z.object({
  circleId: z.string(),
  issueId: z.string(),
  postId: z.string(),
  changes: z.array(postChangeSchema),
});
export type Correction = z.infer<typeof correctionSchema>;
export type CorrectionTarget = Omit<Correction, 'changes'>;

/** The unsent text of a correction form is the correction as JSON. */
export function parseCorrection(text: string | undefined): Correction | undefined {
  return text === undefined ? undefined : correctionSchema.safeParse(parseJson(text)).data;
}

function listTypedTexts({ fields, captions }: PostChange): string[] {
  const { headline = '', body = '', bylineName = '' } = fields;
  const kindTexts = listKindTexts(kindFieldsSchema.parse(fields));
  return [headline, ...kindTexts, body, bylineName, ...Object.values(captions)];
}

/** Returns the changed texts, to show and to copy. */
export function getCorrectionText({ changes }: Correction): string {
  return changes
    .flatMap(listTypedTexts)
    .filter((text) => text.trim() !== '')
    .join('\n\n');
}

export function getCorrectionPath(postId: string): string {
  return `correctPost/post/${postId}`;
}
