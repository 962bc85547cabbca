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
import type { Article, TableBlock, TableGrid, TextBlock } from './Article';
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

/** The opponent's cell speaks the row, because the team's can be empty. `teamName` precedes it in bold. */
function createOpponentCell(
  { story, result }: ResultEntry,
  teamName: string,
  text: PaperText,
): Passage | null {
  const { opponent, venue } = result;
  const parts = [
    teamName,
    opponent.name || text.match.opponent,
    venue ? text.venueMarks[venue] : '',
  ];
  const speech = cleanText(formatMatchSentence(result, text));
  const cell = createPassage(`${story.id}/result/opponent`, parts.join(' '), speech);
  const end = cleanText(teamName).length;
  return cell && end > 0 ? { ...cell, spans: [{ start: 0, end, isBold: true }] } : cell;
}

function createScoreCell({ story, result }: ResultEntry, text: PaperText): Passage | null {
  const cell = createPassage(`${story.id}/result/score`, formatScore(result, text), '');
  return cell && { ...cell, spans: [{ start: 0, end: cell.text.length, isBold: true }] };
}

/** A team is named in its first row only. */
function createThreeColumnGrid(
  entries: ResultEntry[],
  teamNames: string[],
  text: PaperText,
): TableGrid {
  const rows = entries.map((entry, index) => {
    const teamName = teamNames[index] === teamNames[index - 1] ? '' : (teamNames[index] ?? '');
    return [
      createPassage(`${entry.story.id}/result/team`, teamName, ''),
      createOpponentCell(entry, '', text),
      createScoreCell(entry, text),
    ];
  });
  return { rows, alignments: ['left', 'left', 'right'] };
}

/** Each row names its team, because a narrow page may hold only one row. */
function createTwoColumnGrid(
  entries: ResultEntry[],
  teamNames: string[],
  text: PaperText,
): TableGrid {
  const rows = entries.map((entry, index) => [
    createOpponentCell(entry, teamNames[index] ?? '', text),
    createScoreCell(entry, text),
  ]);
  return { rows, alignments: ['left', 'right'] };
}

function createResultsTable(entries: ResultEntry[], text: PaperText): TableBlock {
  const hasTeams = entries.some(({ result }) => result.own.name !== '');
  const teamNames = entries.map(({ result }) =>
    hasTeams ? result.own.name || text.match.ownTeam : '',
  );
  const narrowGrid = createTwoColumnGrid(entries, teamNames, text);
  return {
    kind: 'table',
    ...(hasTeams ? createThreeColumnGrid(entries, teamNames, text) : narrowGrid),
    narrowGrid,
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
