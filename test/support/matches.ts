import { createStory } from '@inkfold/core/issue/createIssueContent';
import type { Story } from '@inkfold/core/issue/IssueContent';

export const MATCH_FIELDS = {
  kind: 'match',
  headline: '',
  body: '',
  opponent: 'Barrow Town',
  venue: 'home',
  ownScore: '5',
  opponentScore: '4',
} as const;

/** Returns a bare result, unless `fields` adds a report or a photo. */
export function createMatch(id: string, fields: Partial<Story> = {}): Story {
  return createStory({ id, authorName: 'Bob', teamName: 'Under 12s', ...MATCH_FIELDS, ...fields });
}
