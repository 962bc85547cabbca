import {
  EMPTY_POST_CONTENT,
  postContentSchema,
  postFieldsSchema,
  type PostContent,
} from '@inkfold/core/documents/post';
import { listKindTexts } from '@inkfold/core/posts/kindFields';
import type { JoinedPost } from '@inkfold/core/posts/postSeries';
import { isSensitivePost } from '@inkfold/core/posts/seriousNews';
import { omit } from 'es-toolkit/object/omit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v4';

import { addDefaults, type StoredFormat } from '../storage/StoredFormat';
import { writeErrorSchema } from '../sync/WriteError';

/** Without length limits: text over a limit is kept on the phone until its author shortens it. */
export const draftFieldsSchema = postFieldsSchema;
export type DraftFields = z.infer<typeof draftFieldsSchema>;

const draftPhotoSchema = z.object({
  /** Names the file on the phone. It is also the key of the first upload. */
  id: z.string(),
  /** The upload's key. The server binds a key to one post, so a move to another needs a new key. */
  key: z.string(),
  status: z.enum(['waiting', 'uploaded', 'refused']),
  caption: z.string().optional(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

/** What the author has written. */
const draftVersionSchema = z.object({
  fields: draftFieldsSchema,
  photos: z.array(draftPhotoSchema),
  /** The ids of the further posts of a picture story, one for each six photos after the first six. */
  continuationIds: z.array(z.string()),
});
export type DraftVersion = z.infer<typeof draftVersionSchema>;

/** Null leaves the post's content as it is. */
const storedContentSchema = addDefaults(postContentSchema, EMPTY_POST_CONTENT).nullable();

const postWriteSchema = z.object({
  id: z.string(),
  status: z.enum(['draft', 'submitted', 'deleted']),
  content: storedContentSchema,
  continuations: z.array(z.object({ id: z.string(), content: storedContentSchema })).default([]),
});
export type PostWrite = z.infer<typeof postWriteSchema>;

/** What the server has confirmed about a post. */
const postBaseSchema = z.object({
  /** 0 before the first write. */
  revision: z.number(),
  isSubmitted: z.boolean(),
  submittedAt: z.number().nullable(),
  continuations: z.array(z.object({ id: z.string(), revision: z.number() })),
  /** The issue whose publication has locked the post. */
  issueId: z.string().nullable(),
  isDeleted: z.boolean(),
  /** True from when the listener shows that the post has changed until the phone has read it. */
  isStale: z.boolean(),
});
export type PostBase = z.infer<typeof postBaseSchema>;

const articleTextSchema = z.object({ headline: z.string(), body: z.string() });

/** The phone's copy of one of the user's unpublished posts or picture stories. */
const draftSchema = draftVersionSchema.extend({
  /** Stable on this phone, whereas a fork changes `postId`. */
  id: z.string(),
  postId: z.string(),
  circleId: z.string(),
  /** The post's target state on the server. `hold` sends nothing until the author confirms the edit. */
  intent: z.enum(['draft', 'submit', 'hold', 'delete']),
  /** The server's version that this one descends from. */
  base: postBaseSchema,
  /** True if there is a change that no write includes yet. */
  isDirty: z.boolean(),
  /** Stored before it is sent, and resent unchanged until its outcome is known. */
  pendingWrite: postWriteSchema.nullable(),
  refusal: writeErrorSchema.nullable(),
  /** During `hold`, the version last submitted. `syncedRevision` is null if it had not arrived. */
  submittedVersion: draftVersionSchema.extend({ syncedRevision: z.number().nullable() }).nullable(),
  /** Why this version is not the post that its author submitted. Kept until the author decides. */
  forkReason: z.enum(['conflict', 'published', 'withdrawn']).nullable(),
  /** The post from which this draft was forked. */
  origin: z.object({ postId: z.string(), base: postBaseSchema }).nullable(),
  /** The author's notes and the AI draft that replaced them. Kept until the next submission. */
  aiUndo: z.object({ notes: articleTextSchema, accepted: articleTextSchema }).nullable(),
  createdAt: z.number(),
});
export type Draft = z.infer<typeof draftSchema>;

export const UNWRITTEN_BASE: PostBase = {
  revision: 0,
  isSubmitted: false,
  submittedAt: null,
  continuations: [],
  issueId: null,
  isDeleted: false,
  isStale: false,
};

export const BLANK_DRAFT: Draft = {
  id: '',
  postId: '',
  circleId: '',
  fields: draftFieldsSchema.parse({ ...EMPTY_POST_CONTENT, kind: 'story' }),
  photos: [],
  continuationIds: [],
  intent: 'draft',
  base: UNWRITTEN_BASE,
  isDirty: false,
  pendingWrite: null,
  refusal: null,
  submittedVersion: null,
  forkReason: null,
  origin: null,
  aiUndo: null,
  createdAt: 0,
};

/** A field that a stored draft lacks comes from `BLANK_DRAFT`. */
export const DRAFT_FORMAT: StoredFormat<Draft> = {
  schema: addDefaults(draftSchema, omit(BLANK_DRAFT, ['id', 'postId', 'circleId'])),
};

export function createDraft(id: string, circleId: string, fields: Partial<DraftFields>): Draft {
  const createdAt = Date.now();
  return {
    ...BLANK_DRAFT,
    id,
    postId: randomUUID(),
    circleId,
    fields: { ...BLANK_DRAFT.fields, writtenAt: createdAt, ...fields },
    createdAt,
  };
}

/** `post` is null if the server has erased it, as it does with a deleted circle. */
export function getBase(post: JoinedPost | null): PostBase {
  if (!post) return { ...UNWRITTEN_BASE, isDeleted: true };
  const { revision, status, submittedAt, continuations, issueId } = post;
  const isDeleted = status === 'deleted';
  const isSubmitted = !isDeleted && status !== 'draft';
  return { revision, isSubmitted, submittedAt, continuations, issueId, isDeleted, isStale: false };
}

/** Returns the synced copy of `post`. It keeps the identity and the photo files of `previous`. */
export function createDraftFromPost(post: JoinedPost, previous?: Draft): Draft {
  const base = getBase(post);
  const { forkReason, origin, aiUndo } = previous && !base.isSubmitted ? previous : BLANK_DRAFT;
  return {
    ...BLANK_DRAFT,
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
    continuationIds: post.continuations.map(({ id }) => id),
    intent: base.isSubmitted ? 'submit' : 'draft',
    base,
    forkReason,
    origin,
    aiUndo,
    createdAt: previous?.createdAt ?? post.createdAt,
  };
}

/** Holds all photos of a picture story. `splitSeries` divides it into posts. */
export function getDraftContent({ fields, photos }: DraftVersion): PostContent {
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

export function hasStoredPost({ base }: Draft): boolean {
  return base.revision > 0 && !base.isDeleted;
}

/** Returns whether the post is known to be printed or deleted, so that the listener omits it. */
export function isPostFinal({ issueId, isDeleted }: PostBase): boolean {
  return issueId !== null || isDeleted;
}

/** Returns whether the next write takes the post out of the issue, which needs neither its text nor its photos. */
export function isRemovalDue({ intent, base }: Draft): boolean {
  return intent === 'delete' || (intent === 'draft' && base.isSubmitted);
}

/** Returns whether the post was printed although its author had deleted or withdrawn it. */
export function isRemovalLate({ intent, base }: Draft): boolean {
  return intent === 'delete' && base.issueId !== null;
}

/** Returns everything that the author typed, for the clipboard and the word check. */
export function getDraftText({ fields, photos }: DraftVersion): string {
  const { headline, body, bylineName } = fields;
  const captions = photos.map(({ caption }) => caption);
  return [headline, ...listKindTexts(fields), body, ...captions, bylineName]
    .filter(Boolean)
    .join('\n\n');
}

/** Captions count for the word check, like the body. */
export function isDraftSensitive(draft: DraftVersion): boolean {
  return isSensitivePost({ kind: draft.fields.kind, headline: '', body: getDraftText(draft) });
}
