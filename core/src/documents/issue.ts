import { z } from 'zod/v4';

import {
  dateSchema,
  idSchema,
  instantSchema,
  languageSchema,
  paperStyleIdSchema,
  photoSchema,
} from '../primitives';

/** What a miniature front page and the widget draw. `headline` is null in a quiet week. */
export const coverSchema = z.object({
  title: z.string(),
  date: dateSchema,
  /** Absent in an issue that was published weekly. */
  intervalWeekCount: z.number().optional(),
  language: languageSchema.catch('en'),
  style: paperStyleIdSchema.catch('classic'),
  accentColor: z.string().optional(),
  /** The post that `headline` and `photo` come from, if any. */
  postId: z.string().nullable().default(null),
  /** The author of that post. A cover from release 1.0 lacks it. */
  authorId: z.string().optional(),
  headline: z.string().nullable(),
  photo: photoSchema.nullable(),
  /** `serious` if the post is of that kind; `quiet` if any post of the issue matches the word check. */
  tone: z.enum(['regular', 'quiet', 'serious']).catch('regular'),
});
export type Cover = z.infer<typeof coverSchema>;

/** `issues/{id}`. Only the server writes it. */
export const issueSchema = z.object({
  id: idSchema,
  circleId: idSchema,
  status: z.enum(['open', 'published']),
  /** Null while open. */
  number: z.number().nullable(),
  /** The cutoff. */
  publishAt: instantSchema,
  /** Set when the publication task starts; from then on the schedule cannot move this issue. */
  claimedAt: instantSchema.nullable(),
  questionId: idSchema.nullable(),
  pollId: idSchema.nullable(),
  /** Ids in `issues/{id}/parts`, in order. */
  partIds: z.array(z.string()),
  /** 0 while open, 1 at publication, incremented by each removal or correction. */
  revision: z.number(),
  cover: coverSchema.nullable(),
  sourceAuthorIds: z.array(idSchema),
  /** True from publication until the push is sent and the PDF is enqueued. */
  isAnnouncementPending: z.boolean().default(false),
  /** True from a new revision until the superseded parts and PDFs are deleted. */
  isCleanupPending: z.boolean().default(false),
  /** Incremented by each batch of a publication, so that each one changes the update time. */
  batchCount: z.number().default(0),
  /** The last reminder run, stored in epoch milliseconds. It applies while `publishAt` is unchanged. */
  reminderCheck: z
    .object({ publishAt: z.number(), nextAt: z.number(), checkedAt: z.number() })
    .optional(),
  createdAt: instantSchema,
});
export type Issue = z.infer<typeof issueSchema>;

/** `issues/{id}/parts/{partId}`: an immutable slice of the issue's serialized `IssueContent`. */
export const issuePartSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  schemaVersion: z.number(),
  json: z.string(),
});
