import { z } from 'zod/v4';

import { LIMITS } from '../limits';
import { idSchema, photoSchema, textSchema } from '../primitives';
import { MINUTE_MS } from '../time/durations';
import type { Contract } from './Contract';

/** The long edge, in pixels, of each stored rendition, in ascending order. */
export const RENDITION_SIZES = [520, 1040, 1600] as const;
export const renditionSizeSchema = z.literal(RENDITION_SIZES);
export type RenditionSize = z.infer<typeof renditionSizeSchema>;

export const MAX_MEDIA_KEY_COUNT = 50;

/** The number of panels that each paid post kind takes. */
export const PANEL_COUNTS = { cartoon: { min: 1, max: 1 }, comic: { min: 2, max: 4 } } as const;

/** Idempotent by `key`: a retry returns the photo that the first call stored. */
export const uploadPhotoContract = {
  name: 'uploadPhoto',
  request: z.object({
    circleId: idSchema,
    /** The post need not exist yet. Null for a logo or cover photo, which only editors upload. */
    postId: idSchema.nullable(),
    /** A random id that the client generates. */
    key: idSchema,
    base64: z.string(),
  }),
  response: photoSchema,
  timeoutMs: 2 * MINUTE_MS,
} satisfies Contract;

/** `unavailable` covers a key that is unknown, removed, or not visible to the caller. */
export const mediaUrlSchema = z.discriminatedUnion('status', [
  z.object({ key: idSchema, status: z.literal('available'), url: z.string() }),
  z.object({ key: idSchema, status: z.enum(['expired', 'unavailable']) }),
]);
export type MediaUrl = z.infer<typeof mediaUrlSchema>;

/** Returns one entry a key, in request order. The keys may belong to different circles. */
export const getMediaUrlsContract = {
  name: 'getMediaUrls',
  request: z.object({
    keys: z.array(idSchema).min(1).max(MAX_MEDIA_KEY_COUNT),
    size: renditionSizeSchema,
  }),
  response: z.object({ photos: z.array(mediaUrlSchema) }),
} satisfies Contract;

export const MAX_REPLACED_POST_COUNT = 20;

/** Idempotent by `postId`. Upload each panel with that `postId` first. */
export const submitCartoonContract = {
  name: 'submitCartoon',
  request: z
    .object({
      circleId: idSchema,
      postId: idSchema,
      kind: z.enum(['cartoon', 'comic']),
      headline: textSchema.max(LIMITS.headlineLength),
      /** The caption. Speech bubbles are part of the panels. */
      body: textSchema.max(LIMITS.bodyLength),
      photoKeys: z.array(idSchema),
      /** The `postId` of each earlier version whose call got no response. Deleted unless published. */
      replacedPostIds: z.array(idSchema).max(MAX_REPLACED_POST_COUNT).default([]),
    })
    .refine(
      ({ kind, photoKeys }) =>
        photoKeys.length >= PANEL_COUNTS[kind].min && photoKeys.length <= PANEL_COUNTS[kind].max,
      { path: ['photoKeys'] },
    ),
  response: z.object({ postId: idSchema }),
} satisfies Contract;
