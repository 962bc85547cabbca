import {
  EMPTY_POST_CONTENT,
  postContentSchema,
  postFieldsSchema,
  type Post,
  type PostContent,
} from '@inkfold/core/documents/post';
import { listKindTexts } from '@inkfold/core/posts/kindFields';
import { omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { addDefaults, type StoredFormat } from '../storage/StoredFormat';
import { writeErrorSchema } from '../sync/WriteError';

/** Without length limits: text over a limit is kept on the phone until its author shortens it. */
export const draftFieldsSchema = postFieldsSchema;
export type DraftFields = z.infer<typeof draftFieldsSchema>;

const draftPhotoSchema = z.object({
  /** Names the file on the phone. It is also the key of the first upload. */
  id: z.string(),
  /** The upload's key. The server binds a key to one post, so a fork gets new keys. */
  key: z.string(),
  status: z.enum(['waiting', 'uploaded', 'refused']),
  caption: z.string().optional(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

const postWriteSchema = z.object({
  id: z.string(),
  status: z.enum(['draft', 'submitted', 'deleted']),
  content: addDefaults(postContentSchema, EMPTY_POST_CONTENT),
});
export type PostWrite = z.infer<typeof postWriteSchema>;

/** The phone's copy of one of the user's unpublished posts. */
const draftSchema = z.object({
  /** Stable on this phone, whereas a fork changes `postId`. */
  id: z.string(),
  postId: z.string(),
  circleId: z.string(),
  fields: draftFieldsSchema,
  photos: z.array(draftPhotoSchema),
  /** The post's target state on the server. `hold` sends nothing, so that an incomplete edit is never printed. */
  intent: z.enum(['draft', 'submit', 'hold', 'delete']),
  /** The server's version that this one descends from. `revision` is 0 before the first write. */
  base: z.object({
    revision: z.number(),
    isSubmitted: z.boolean(),
    submittedAt: z.number().nullable(),
  }),
  /** True if there is a change that no write includes yet. */
  isDirty: z.boolean(),
  /** Stored before it is sent, and resent unchanged until its outcome is known. */
  pendingWrite: postWriteSchema.nullable(),
  refusal: writeErrorSchema.nullable(),
  /** Why this draft became a separate post. Shown until the author dismisses it or submits. */
  forkReason: z.enum(['conflict', 'published']).nullable(),
  createdAt: z.number(),
});
export type Draft = z.infer<typeof draftSchema>;

export const UNWRITTEN_BASE: Draft['base'] = { revision: 0, isSubmitted: false, submittedAt: null };

export const BLANK_DRAFT: Draft = {
  id: '',
  postId: '',
  circleId: '',
  fields: draftFieldsSchema.parse({ ...EMPTY_POST_CONTENT, kind: 'story' }),
  photos: [],
  intent: 'draft',
  base: UNWRITTEN_BASE,
  isDirty: false,
  pendingWrite: null,
  refusal: null,
  forkReason: null,
  createdAt: 0,
};

/** A field that a stored draft lacks comes from `BLANK_DRAFT`. */
export const DRAFT_FORMAT: StoredFormat<Draft> = {
  schema: addDefaults(draftSchema, omit(BLANK_DRAFT, ['id', 'postId', 'circleId'])),
};

export function createDraft(id: string, circleId: string, fields: Partial<DraftFields>): Draft {
  return {
    ...BLANK_DRAFT,
    id,
    postId: randomUUID(),
    circleId,
    fields: { ...BLANK_DRAFT.fields, ...fields },
    createdAt: Date.now(),
  };
}

export function getBase({ revision, status, submittedAt }: Post): Draft['base'] {
  return { revision, isSubmitted: status === 'submitted', submittedAt };
}

/** Returns the synced copy of `post`. It keeps the identity and the photo files of `previous`. */
export function createDraftFromPost(post: Post, previous?: Draft): Draft {
  return {
    id: previous?.id ?? randomUUID(),
    postId: post.id,
    circleId: post.circleId,
    fields: draftFieldsSchema.parse(post),
    photos: post.photoKeys.map((key, index) => ({
      id: previous?.photos.find((photo) => photo.key === key)?.id ?? key,
      key,
      status: 'uploaded',
      caption: post.photoCaptions[index],
    })),
    intent: post.status === 'submitted' ? 'submit' : 'draft',
    base: getBase(post),
    isDirty: false,
    pendingWrite: null,
    refusal: null,
    forkReason: previous?.forkReason ?? null,
    createdAt: previous?.createdAt ?? post.createdAt,
  };
}

export function getDraftContent({ fields, photos }: Draft): PostContent {
  return {
    ...fields,
    photoKeys: photos.map(({ key }) => key),
    photoCaptions: photos.map(({ caption }) => caption ?? ''),
  };
}

/** Returns whether the draft has no unsent change and no pending write. */
export function isDraftSynced({ isDirty, pendingWrite }: Draft): boolean {
  return !isDirty && pendingWrite === null;
}

export function isDraftSubmitted({ intent }: Draft): boolean {
  return intent === 'submit' || intent === 'hold';
}

/** Returns everything that the author typed, for the clipboard. */
export function getDraftText({ fields }: Draft): string {
  const { headline, body, bylineName } = fields;
  return [headline, ...listKindTexts(fields), body, bylineName].filter(Boolean).join('\n\n');
}
