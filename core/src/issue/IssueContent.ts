import { z } from 'zod';

import { circleKindSchema, occasionSchema } from '../documents/circle';
import { eventKindSchema } from '../documents/event';
import { postKindSchema } from '../documents/post';
import { dateSchema, languageSchema, paperStyleIdSchema, photoSchema } from '../primitives';
import { crosswordSchema, quizSchema, sudokuSchema } from '../puzzles/puzzleSchemas';

/** A member's item. When `isRemoved`, its texts and `authorId` are empty and it prints as "removed". */
const authoredSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  isRemoved: z.boolean(),
});

/** A published post; `id` is the post's. The text fields mean what they mean in `PostContent`. */
export const storySchema = authoredSchema.extend({
  kind: postKindSchema,
  headline: z.string(),
  body: z.string(),
  photos: z.array(photoSchema),
  bylineName: z.string(),
  teamName: z.string(),
  ingredients: z.string(),
  recipientName: z.string(),
  eventTime: z.string(),
  /** The recipe, photo or applause of the week. */
  isFeatured: z.boolean(),
});
export type Story = z.infer<typeof storySchema>;

/** Kind `named` is a team, a circle in My Paper or a month in a yearbook; only it has a `name`. */
export const sectionSchema = z.object({
  kind: z.enum([
    'stories',
    'named',
    'projects',
    'applause',
    'recipes',
    'photos',
    'events',
    'cartoons',
    'wishes',
    'memories',
  ]),
  name: z.string(),
  stories: z.array(storySchema),
});
export type Section = z.infer<typeof sectionSchema>;

/** A letter or an answer; `id` is its document's. */
export const messageSchema = authoredSchema.extend({ text: z.string() });
export type Message = z.infer<typeof messageSchema>;

/** An earlier post that this issue quotes. */
const quotedPostSchema = z.object({
  postId: z.string(),
  authorId: z.string(),
  headline: z.string(),
  isRemoved: z.boolean(),
});

export const letterGroupSchema = quotedPostSchema.extend({
  heartCount: z.number(),
  letters: z.array(messageSchema),
});
export type LetterGroup = z.infer<typeof letterGroupSchema>;

/** A new question for the board or the boss, or an earlier one repeated above its answers. */
export const leadershipQuestionSchema = messageSchema.extend({
  audience: z.enum(['board', 'boss']),
  answers: z.array(messageSchema),
});
export type LeadershipQuestion = z.infer<typeof leadershipQuestionSchema>;

export const calendarEntrySchema = z.object({
  id: z.string(),
  /** The member whose birthday it is, or who created the event. */
  authorId: z.string(),
  kind: eventKindSchema,
  title: z.string(),
  date: dateSchema,
  /** Completed years of an anniversary; null for other kinds. */
  yearCount: z.number().nullable(),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

/** Temperatures are in degrees Celsius. */
export const weatherSchema = z.object({
  high: z.number(),
  low: z.number(),
  condition: z.enum(['clear', 'partlyCloudy', 'cloudy', 'rain', 'snow', 'storm', 'fog']),
});
export type Weather = z.infer<typeof weatherSchema>;

/** Times are `HH:mm` in the circle's zone; null during polar day or night. */
export const almanacSchema = z.object({
  sunrise: z.string().nullable(),
  sunset: z.string().nullable(),
  moonPhase: z.enum([
    'new',
    'waxingCrescent',
    'firstQuarter',
    'waxingGibbous',
    'full',
    'waningGibbous',
    'lastQuarter',
    'waningCrescent',
  ]),
});
export type Almanac = z.infer<typeof almanacSchema>;

export const recallSchema = quotedPostSchema.extend({
  issueNumber: z.number(),
  date: dateSchema,
  authorName: z.string(),
  excerpt: z.string(),
  photo: photoSchema.nullable(),
});
export type Recall = z.infer<typeof recallSchema>;

/** Everything that an issue prints: the output of composition and the input of typesetting. */
export const issueContentSchema = z.object({
  schemaVersion: z.literal(1),
  edition: z.enum(['weekly', 'special', 'personal', 'yearbook']),
  title: z.string(),
  /** Null in My Paper and in a yearbook. */
  number: z.number().nullable(),
  /** The publication date in the circle's time zone. */
  date: dateSchema,
  language: languageSchema,
  circleKind: circleKindSchema,
  style: paperStyleIdSchema,
  logo: photoSchema.nullable(),
  keepsake: z
    .object({
      occasion: occasionSchema,
      honoree: z.string(),
      dedication: z.string(),
      coverPhoto: photoSchema.nullable(),
    })
    .nullable(),
  /** Not repeated in `sections`. Null in a quiet week and in a special edition. */
  lead: storySchema.nullable(),
  sections: z.array(sectionSchema),
  letterGroups: z.array(letterGroupSchema),
  /** `authorId` is empty for a question from the bank. */
  weeklyQuestion: z
    .object({ authorId: z.string(), text: z.string(), answers: z.array(messageSchema) })
    .nullable(),
  leadershipQuestions: z.array(leadershipQuestionSchema),
  poll: z
    .object({
      question: z.string(),
      options: z.array(z.object({ text: z.string(), voteCount: z.number() })),
    })
    .nullable(),
  calendar: z.array(calendarEntrySchema),
  holiday: z
    .object({
      name: z.string(),
      date: dateSchema,
      dayCount: z.number(),
      /** The event that a member entered. Absent for a public holiday. */
      event: calendarEntrySchema.pick({ id: true, authorId: true }).optional(),
    })
    .nullable(),
  weather: weatherSchema.nullable(),
  almanac: almanacSchema.nullable(),
  recall: recallSchema.nullable(),
  crossword: crosswordSchema.nullable(),
  /** The previous issue's crossword, printed solved. */
  previousCrossword: crosswordSchema.nullable(),
  sudoku: sudokuSchema.nullable(),
  quiz: quizSchema.nullable(),
});
export type IssueContent = z.infer<typeof issueContentSchema>;

/** Returns the lead and then every section's stories, in reading order. */
export function listStories(content: IssueContent): Story[] {
  const sectionStories = content.sections.flatMap((section) => section.stories);
  return content.lead ? [content.lead, ...sectionStories] : sectionStories;
}
