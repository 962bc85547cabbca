import { z } from 'zod/v4';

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

/** Both sides' points, as in `2-1` or `3:0`. `187-6` is an innings, and `12:30` may be a time. */
const SCORE_PAIR = /^(\d{1,2}) ?(?:[-–]|:(?= ?\d$)) ?(\d{1,2})$/;

export function isMatchField(name: KindField): name is MatchFieldName {
  return listKindFields('match').includes(name);
}

/** Returns whether `score` is one number, such as `3`, `2.5` or `4½`. */
export function isNumericScore(score: string): boolean {
  return /^(?:\d+(?:[.,]\d+)?|\d* ?½)$/.test(score);
}

/** Returns the own and the opponent's score. A `SCORE_PAIR` alone in `ownScore` holds both. */
function getScores({ ownScore = '', opponentScore = '' }: MatchFields): [string, string] {
  const scores: [string, string] = [normalizeLine(ownScore), normalizeLine(opponentScore)];
  const [, first, second] = SCORE_PAIR.exec(scores[0]) ?? [];
  return first && second && scores[1] === '' ? [first, second] : scores;
}

/** Returns null for other kinds, for a removed match and for the later parts of a picture story. */
export function findMatchResult(fields: MatchFields): MatchResult | null {
  if (fields.kind !== 'match') return null;
  const [ownScore, opponentScore] = getScores(fields);
  const own = { name: normalizeLine(fields.teamName ?? ''), score: ownScore };
  const opponent = { name: normalizeLine(fields.opponent ?? ''), score: opponentScore };
  if (!own.score && !opponent.score && !opponent.name) return null;
  return { own, opponent, venue: venueSchema.safeParse(fields.venue).data ?? null };
}

/** Equal for the same result from several posts. */
export function getResultKey(result: MatchResult): string {
  return JSON.stringify(result).toLowerCase();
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
