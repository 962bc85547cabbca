import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Story } from '../../issue/IssueContent';
import { getPaperText, type PaperText } from '../../paperText/getPaperText';
import { formatMatchSentence, formatMatchTitle, formatScore } from '../../paperText/matchFormats';
import {
  findMatchResult,
  getResultKey,
  isBareResult,
  type MatchResult,
} from '../../posts/matchResult';
import type { Language } from '../../primitives';
import type { Passage } from '../text/Passage';
import type { Article, TableBlock, TextBlock } from './Article';
import { cleanText, createArticle, createBlocks, createPassage } from './createArticle';

interface ResultEntry {
  story: Story;
  result: MatchResult;
}

/** A single match prints as a scoreboard alone. */
const MIN_RESULT_COUNT = 2;

function listEntries(stories: readonly Story[]): ResultEntry[] {
  return stories.flatMap((story) => {
    const result = findMatchResult(story);
    return result ? { story, result } : [];
  });
}

/** Teams are in the order of their names, with U9 before U10, and matches without a team are last. */
function sortByTeam(entries: ResultEntry[], language: Language): ResultEntry[] {
  const collator = new Intl.Collator(language, { numeric: true });
  return [...entries].sort(
    ({ result: { own: first } }, { result: { own: second } }) =>
      Number(first.name === '') - Number(second.name === '') ||
      collator.compare(first.name, second.name),
  );
}

/** Of equal results from several posts, a bare one stays, because only its row can open it. */
function omitDuplicates(entries: ResultEntry[]): ResultEntry[] {
  const bareFirst = sortBy(entries, [({ story }) => Number(!isBareResult(story))]);
  const kept = new Set(uniqBy(bareFirst, ({ result }) => getResultKey(result)));
  return entries.filter((entry) => kept.has(entry));
}

/** The opponent's cell speaks the row, because the team's can be empty. */
function createCells({ story, result }: ResultEntry, teamName: string, text: PaperText) {
  const id = `${story.id}/result`;
  const { opponent, venue } = result;
  const opponentText = [opponent.name || text.match.opponent, venue ? text.venueMarks[venue] : ''];
  const speech = cleanText(formatMatchSentence(result, text));
  const score = createPassage(`${id}/score`, formatScore(result, text), '');
  const boldScore: Passage | null = score && {
    ...score,
    spans: [{ start: 0, end: score.text.length, isBold: true }],
  };
  return [
    createPassage(`${id}/team`, teamName, ''),
    createPassage(`${id}/opponent`, opponentText.join(' '), speech),
    boldScore,
  ];
}

/** A team is named in its first row only. Without any team, that column is omitted. */
function createResultsTable(entries: ResultEntry[], text: PaperText): TableBlock {
  const teamNames = entries.map(({ result }) => result.own.name);
  const firstColumnIndex = teamNames.some(Boolean) ? 0 : 1;
  const rows = entries.map((entry, index) => {
    const isFirstOfTeam = teamNames[index] !== teamNames[index - 1];
    const teamName = isFirstOfTeam ? entry.result.own.name || text.match.ownTeam : '';
    return createCells(entry, teamName, text).slice(firstColumnIndex);
  });
  return {
    kind: 'table',
    rows,
    alignments: (['left', 'left', 'right'] as const).slice(firstColumnIndex),
    hasHeader: false,
    rowTargets: entries.map(({ story }) => ({ kind: 'post', postId: story.id })),
  };
}

/** A story with an article of its own has the note there. */
function createRowCorrectionBlocks(rowOnlyStories: readonly Story[], text: PaperText): TextBlock[] {
  return listEntries(rowOnlyStories.filter(({ correctedAt }) => correctedAt)).flatMap(
    ({ story, result }) =>
      createBlocks(
        `${story.id}/corrected`,
        'footnote',
        `${text.corrected}: ${formatMatchTitle(result, text)}`,
      ),
  );
}

/**
 * Returns the results of `stories` by team, or null if there are too few. `rowOnlyStories` are
 * those that have no article of their own.
 */
export function createResultsArticle(
  stories: readonly Story[],
  rowOnlyStories: readonly Story[],
  language: Language,
): Article | null {
  const text = getPaperText(language);
  const entries = listEntries(stories);
  if (entries.length < MIN_RESULT_COUNT) return null;
  const table = createResultsTable(sortByTeam(omitDuplicates(entries), language), text);
  return {
    ...createArticle(`results/${entries[0]?.story.id}`, 'table', {
      tone: 'neutral',
      headline: text.match.results,
      blocks: [table, ...createRowCorrectionBlocks(rowOnlyStories, text)],
    }),
    posts: listEntries(rowOnlyStories).map(({ story: { id, authorId }, result }) => ({
      id,
      authorId,
      title: formatMatchTitle(result, text),
    })),
  };
}
