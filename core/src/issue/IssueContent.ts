import { partition } from 'es-toolkit/array/partition';
import { z } from 'zod/v4';

import { circleKindSchema, occasionSchema } from '../documents/circle';
import { eventKindSchema, homeOrAwaySchema } from '../documents/event';
import { kindFieldsSchema } from '../posts/kindFields';
import { sectionKindSchema, storedPostKindSchema } from '../posts/postKinds';
import {
  dateSchema,
  hexColorSchema,
  languageSchema,
  paperStyleIdSchema,
  photoSchema,
} from '../primitives';
import {
  crosswordOmissionSchema,
  crosswordSchema,
  quizSchema,
  sudokuSchema,
} from '../puzzles/puzzleSchemas';

/** Raise it only for content that an earlier release would misread. See docs/extending.md. */
export const ISSUE_SCHEMA_VERSION = 1;

/** A member's item. When `isRemoved`, its texts and `authorId` are empty and it prints as "removed". */
const authoredSchema = z.object({
  id: z.string(),
  authorId: z.string().default(''),
  authorName: z.string().default(''),
  isRemoved: z.boolean().default(false),
  /** The author's portrait at publication. Absent once it is replaced or deleted. */
  portrait: photoSchema.optional(),
  /** Set beside `isRemoved` by `hideItems`, in one reader's copy. It is never stored. */
  isHidden: z.boolean().optional(),
});

/** Only in My Paper: the index in `sections` of the circle that printed the entry. */
const sectionIndexSchema = z.number().optional();

/** A published post; `id` is the post's. The text fields mean what they mean in `PostContent`. */
export const storySchema = authoredSchema.extend({
  ...kindFieldsSchema.shape,
  kind: storedPostKindSchema,
  headline: z.string().default(''),
  body: z.string().default(''),
  photos: z.array(photoSchema).default([]),
  /** In the order of `photos`. A missing entry is an empty caption. */
  captions: z.array(z.string()).default([]),
  /** The id of the first story of a picture story that spans several posts; otherwise empty. */
  seriesId: z.string().default(''),
  bylineName: z.string().default(''),
  teamName: z.string().default(''),
  /** The recipe, photo or applause of the week. */
  isFeatured: z.boolean().default(false),
  /** Epoch milliseconds of the latest correction. Of a picture story, only the first part has it. */
  correctedAt: z.number().optional(),
});
export type Story = z.infer<typeof storySchema>;

/** Only kind `named` has a `name`. */
export const sectionSchema = z.object({
  kind: sectionKindSchema.catch('stories'),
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
  isHidden: authoredSchema.shape.isHidden,
});

export const letterGroupSchema = quotedPostSchema.extend({
  heartCount: z.number(),
  /** Who sent the hearts. Fewer than `heartCount` in a back issue and after an account's deletion. */
  hearts: z.array(authoredSchema.pick({ authorId: true, authorName: true })).default([]),
  letters: z.array(messageSchema),
  sectionIndex: sectionIndexSchema,
});
export type LetterGroup = z.infer<typeof letterGroupSchema>;

/** `authorId` is empty for a question from the bank. */
const weeklyQuestionSchema = z.object({
  authorId: z.string(),
  text: z.string(),
  isHidden: authoredSchema.shape.isHidden,
  answers: z.array(messageSchema),
});
export type WeeklyQuestion = z.infer<typeof weeklyQuestionSchema>;

/** A new question for the board or the boss, or an earlier one repeated above its answers. */
export const leadershipQuestionSchema = messageSchema.extend({
  audience: z.enum(['board', 'boss']),
  answers: z.array(messageSchema),
});
export type LeadershipQuestion = z.infer<typeof leadershipQuestionSchema>;

export const calendarEntrySchema = z.object({
  id: z.string(),
  /** The member whose birthday it is, or who created the event or the post. */
  authorId: z.string(),
  kind: eventKindSchema.catch('event'),
  title: z.string(),
  date: dateSchema,
  /** Completed years of an anniversary; null for other kinds. */
  yearCount: z.number().nullable(),
  sectionIndex: sectionIndexSchema,
  /** True if `id` is that of an Event post. */
  isPost: z.boolean().optional(),
  /** `HH:mm`. This and the next two are absent if the event has none. */
  time: z.string().optional(),
  location: z.string().optional(),
  teamName: z.string().optional(),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

/** One row of the fixtures box. `id` is the event's, so the rows of a weekly event share it. */
const fixtureEntrySchema = calendarEntrySchema
  .pick({ id: true, authorId: true, title: true, date: true, sectionIndex: true })
  .extend({
    time: z.string(),
    location: z.string(),
    teamName: z.string(),
    /** If set, `title` is the opponent. */
    homeOrAway: homeOrAwaySchema.nullable().catch('unknown'),
  });
export type FixtureEntry = z.infer<typeof fixtureEntrySchema>;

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

/**
 * Everything that an issue prints: the output of composition and the input of typesetting.
 * `default` covers content from an earlier release, and `catch` a value from a later one.
 */
export const issueContentSchema = z.object({
  schemaVersion: z.literal(ISSUE_SCHEMA_VERSION).default(ISSUE_SCHEMA_VERSION),
  edition: z.enum(['weekly', 'special', 'personal', 'yearbook']).default('weekly'),
  title: z.string(),
  /** Null in My Paper and in a yearbook. */
  number: z.number().nullable().default(null),
  /** The publication date in the circle's time zone. */
  date: dateSchema,
  /** The circle's interval at publication. It decides whether the fixed texts speak of a week. */
  intervalWeekCount: z.number().default(1),
  language: languageSchema.catch('en'),
  circleKind: circleKindSchema.catch('family'),
  style: paperStyleIdSchema.catch('classic'),
  logo: photoSchema.nullable().default(null),
  /** As the editor chose it. `getPalette` adjusts it for contrast. */
  accentColor: hexColorSchema.nullable().catch(null),
  keepsake: z
    .object({
      occasion: occasionSchema,
      honoree: z.string(),
      dedication: z.string(),
      coverPhoto: photoSchema.nullable(),
    })
    .nullable()
    .default(null),
  /** Not repeated in `sections`. Null in a quiet week and in a special edition. */
  lead: storySchema.nullable().default(null),
  sections: z.array(sectionSchema).default([]),
  letterGroups: z.array(letterGroupSchema).default([]),
  weeklyQuestion: weeklyQuestionSchema.nullable().default(null),
  /** Answered questions of the week that were replaced when their author's account was deleted. */
  extraQuestions: z.array(weeklyQuestionSchema).default([]),
  leadershipQuestions: z.array(leadershipQuestionSchema).default([]),
  poll: z
    .object({
      question: z.string(),
      options: z.array(z.object({ text: z.string(), voteCount: z.number() })),
    })
    .nullable()
    .default(null),
  calendar: z.array(calendarEntrySchema).default([]),
  fixtures: z.array(fixtureEntrySchema).default([]),
  holiday: z
    .object({
      name: z.string(),
      date: dateSchema,
      dayCount: z.number(),
      /** The event that a member entered. Absent for a public holiday. */
      event: calendarEntrySchema.pick({ id: true, authorId: true }).optional(),
    })
    .nullable()
    .default(null),
  weather: weatherSchema.nullable().catch(null),
  almanac: almanacSchema.nullable().default(null),
  recall: recallSchema.nullable().default(null),
  crossword: crosswordSchema.nullable().default(null),
  /** Null if there is a crossword, and in content from before the reason was stored. */
  crosswordOmission: crosswordOmissionSchema.nullable().catch(null),
  /** The previous issue's crossword, printed solved. */
  previousCrossword: crosswordSchema.nullable().default(null),
  sudoku: sudokuSchema.nullable().default(null),
  quiz: quizSchema.nullable().default(null),
});
export type IssueContent = z.infer<typeof issueContentSchema>;

/** Returns the serious news, the lead and then the other sections' stories, in reading order. */
export function listStories({ lead, sections }: IssueContent): Story[] {
  const [seriousSections, otherSections] = partition(sections, ({ kind }) => kind === 'serious');
  return [
    ...seriousSections.flatMap((section) => section.stories),
    ...(lead ? [lead] : []),
    ...otherSections.flatMap((section) => section.stories),
  ];
}
