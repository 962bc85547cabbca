import { z } from 'zod';

import { normalizeLine } from '../composition/normalizeText';
import type { Story } from '../issue/IssueContent';
import type { KindField } from './kindFields';
import { listKindFields, type POST_KINDS } from './postKinds';

export const venueSchema = z.enum(['home', 'away']);
export type Venue = z.infer<typeof venueSchema>;

export type MatchFieldName = (typeof POST_KINDS.match.fields)[number];

/** A draft or a post has no `teamName`, and a quoted headline has none of these. */
export type MatchFields = Partial<Pick<Story, 'kind' | 'teamName' | MatchFieldName>>;

/** Either value can be empty. */
export interface MatchSide {
  name: string;
  score: string;
}

/** Names no winner: scores are free text, and in some sports the lower number wins. */
export interface MatchResult {
  own: MatchSide;
  opponent: MatchSide;
  venue: Venue | null;
}

export function isMatchField(name: KindField): name is MatchFieldName {
  return listKindFields('match').includes(name);
}

/** Returns whether `score` is one number, such as `3`, `2.5` or `4½`. */
export function isNumericScore(score: string): boolean {
  return /^(?:\d+(?:[.,]\d+)?|\d* ?½)$/.test(score);
}

function createSide(name = '', score = ''): MatchSide {
  return { name: normalizeLine(name), score: normalizeLine(score) };
}

/** Returns null for other kinds, for a removed match and for the later parts of a picture story. */
export function findMatchResult(fields: MatchFields): MatchResult | null {
  if (fields.kind !== 'match') return null;
  const own = createSide(fields.teamName, fields.ownScore);
  const opponent = createSide(fields.opponent, fields.opponentScore);
  if (!own.score && !opponent.score && !opponent.name) return null;
  return { own, opponent, venue: venueSchema.safeParse(fields.venue).data ?? null };
}

/** Returns whether one side's score can state the whole result, as `w/o` or `6-4 6-2` does. */
export function hasTextScore(fields: MatchFields): boolean {
  return [fields.ownScore, fields.opponentScore]
    .map((score = '') => normalizeLine(score))
    .some((score) => score !== '' && !isNumericScore(score));
}

/** Returns whether `story` is a match without a report or a photo. */
export function isBareResult(story: Story): boolean {
  if (!findMatchResult(story)) return false;
  return !story.headline && !story.body && story.photos.length === 0;
}
