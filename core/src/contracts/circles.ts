import { z } from 'zod/v4';

import {
  circleKindSchema,
  circleSchema,
  intervalWeekCountSchema,
  locationSchema,
} from '../documents/circle';
import { LIMITS } from '../limits';
import {
  createLineSchema,
  dateSchema,
  hexColorSchema,
  idSchema,
  languageSchema,
  paperStyleIdSchema,
} from '../primitives';
import { isValidTimeZone } from '../time/zonedTime';
import type { Contract } from './Contract';

export const MAX_COUNTRY_COUNT = 5;

/** A client-chosen id, such as a UUID. It has no underscore, which separates the parts of a membership id. */
export const newIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);
export const circleNameSchema = createLineSchema(LIMITS.circleNameLength);
export const teamNameSchema = createLineSchema(LIMITS.teamNameLength);
/** 0 is Sunday. */
export const publishWeekdaySchema = z.int().min(0).max(6);
export const publishHourSchema = z.int().min(0).max(23);
export const timeZoneSchema = z.string().max(64, { abort: true }).refine(isValidTimeZone);
export const countriesSchema = z
  .array(
    z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/),
  )
  .overwrite((countries) => [...new Set(countries)])
  .max(MAX_COUNTRY_COUNT);

/** The fields of the Create circle form. */
export const circleFieldsSchema = z.object({
  name: circleNameSchema,
  kind: circleKindSchema,
  publishWeekday: publishWeekdaySchema,
  publishHour: publishHourSchema,
  timeZone: timeZoneSchema,
  style: paperStyleIdSchema,
  language: languageSchema,
  countries: countriesSchema,
});

/**
 * Repeating the call with the same `circleId` creates one circle. Until someone joins or an issue
 * is due, it has the fields of the highest `attemptNumber`. Errors: circleLimit, planRequired.
 */
export const createCircleContract = {
  name: 'createCircle',
  request: circleFieldsSchema.extend({
    circleId: newIdSchema,
    attemptNumber: z.int().min(0).default(0),
  }),
  response: z.object({ circleId: idSchema, publishAt: z.number() }),
} satisfies Contract;

/**
 * Changes the given fields; omit the others. `publishAt` is the open issue's time after the change.
 * Errors: editorRequired, planRequired, notFound (logo), invalidInput (pausedUntil).
 */
export const updateCircleContract = {
  name: 'updateCircle',
  request: circleFieldsSchema
    .omit({ kind: true })
    .extend({
      intervalWeekCount: intervalWeekCountSchema,
      /** At most `getMaxPauseDate`. Null ends a pause. */
      pausedUntil: dateSchema.nullable(),
      /** Dismisses the suggestion of a slower rhythm. */
      rhythmSuggestion: z.literal('closed'),
      location: locationSchema.nullable(),
      /** The key of a photo uploaded for this circle without a post. Clubs and companies only. */
      logoKey: idSchema.nullable(),
      /** Clubs and companies only. Null restores the style's colour. */
      accentColor: hexColorSchema.nullable(),
      isCrosswordDisabled: z.boolean(),
      isSudokuDisabled: z.boolean(),
      isQuizDisabled: z.boolean(),
      canMembersInvite: z.boolean(),
      inviteValidityDays: circleSchema.shape.inviteValidityDays,
    })
    .partial()
    .extend({ circleId: idSchema }),
  response: z.object({ publishAt: z.number().nullable() }),
} satisfies Contract;

/** Only the role `editor` can delete a circle. */
export const deleteCircleContract = {
  name: 'deleteCircle',
  request: z.object({ circleId: idSchema }),
  response: z.object({}),
} satisfies Contract;

/** Clubs and companies only. Repeating the call with the same `teamId` creates one team. Errors: teamLimit, teamNameTaken. */
export const createTeamContract = {
  name: 'createTeam',
  request: z.object({ circleId: idSchema, teamId: newIdSchema, name: teamNameSchema }),
  response: z.object({}),
} satisfies Contract;

/** Errors: teamNameTaken. */
export const renameTeamContract = {
  name: 'renameTeam',
  request: z.object({ circleId: idSchema, teamId: idSchema, name: teamNameSchema }),
  response: z.object({}),
} satisfies Contract;

/** The team's members stay in the circle, without a team. */
export const deleteTeamContract = {
  name: 'deleteTeam',
  request: z.object({ circleId: idSchema, teamId: idSchema }),
  response: z.object({}),
} satisfies Contract;
