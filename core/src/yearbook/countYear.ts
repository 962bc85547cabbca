import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Story } from '../issue/IssueContent';
import { findMatchResult, getResultKey } from '../posts/matchResult';
import { listCreditedPeople } from './listCreditedPeople';
import { listAnswers, listIssueStories, listLetters, type Yearbook } from './Yearbook';

const MONTH_COUNT = 12;

export type YearCounts = ReturnType<typeof countYear>;

/** The posts of one picture story count as one story. */
export function countStories(stories: readonly Story[]): number {
  return new Set(stories.map(({ id, seriesId }) => seriesId || id)).size;
}

export function countPhotos(stories: readonly Story[]): number {
  return sumBy(stories, ({ photos }) => photos.length);
}

/** As in the results box, a result that several of one issue's `stories` hold counts once. */
function countMatches(stories: readonly Story[]): number {
  return new Set(stories.flatMap((story) => findMatchResult(story) ?? []).map(getResultKey)).size;
}

function countWords(texts: string[]): number {
  return sumBy(texts, (text) => text.match(/\S*[\p{L}\p{N}]\S*/gu)?.length ?? 0);
}

/** Returns the figures of the closing page, in its order. Recipes are not counted as stories. */
export function countYear(yearbook: Yearbook) {
  const { issues, responsesByPostId } = yearbook;
  const stories = issues.flatMap(listIssueStories);
  const letters = listLetters(yearbook);
  const answers = issues.flatMap(listAnswers);
  return {
    issues: issues.length,
    stories: countStories(issues.flatMap((issue) => issue.stories)),
    matches: sumBy(issues, (issue) => countMatches(issue.stories)),
    photos: countPhotos(stories),
    people: listCreditedPeople(yearbook).length,
    words: countWords([
      ...stories.flatMap(({ headline, body, captions }) => [headline, body, ...captions]),
      ...[...letters, ...answers].map(({ text }) => text),
    ]),
    hearts: sumBy([...responsesByPostId.values()], ({ heartCount }) => heartCount),
    letters: letters.length,
    answers: answers.length,
    recipes: countStories(issues.flatMap(({ recipes }) => recipes)),
  };
}

/** Index 0 is January. */
export function countStoriesByMonth({ issues }: Yearbook): number[] {
  return range(MONTH_COUNT).map((monthIndex) =>
    countStories(
      issues
        .filter(({ content }) => new Date(content.date).getUTCMonth() === monthIndex)
        .flatMap(({ stories }) => stories),
    ),
  );
}
