import { getVenueName } from '../../fixtures/getVenueName';
import type { FixtureEntry, IssueContent } from '../../issue/IssueContent';
import type { PaperText } from '../../paperText/getPaperText';
import type { Passage } from '../text/Passage';
import type { Article, TableBlock, TableGrid } from './Article';
import { cleanText, createArticle, createPassage } from './createArticle';

interface GridOptions {
  /** If false, the team leads the opponent's cell. */
  hasTeamColumn: boolean;
  isLargePrint: boolean;
}

const FIXTURES_ID = 'fixtures';

function formatTitle({ title, homeOrAway }: FixtureEntry, text: PaperText): string {
  if (homeOrAway === null) return title;
  if (homeOrAway === 'unknown') return text.formatOpponent(title);
  return `${title} ${text.venueMarks[homeOrAway]}`;
}

/** Returns a row as one sentence, without the abbreviations of its cells. */
function getRowSpeech(fixture: FixtureEntry, text: PaperText): string {
  const { date, time, teamName, title, homeOrAway, location } = fixture;
  const subject = homeOrAway ? text.spokenOpponents[homeOrAway](title) : title;
  const details = [teamName, subject, getVenueName(location)].filter(Boolean).join(', ');
  return cleanText(`${text.formatEventTime(time ? `${date}T${time}` : date)}: ${details}.`);
}

/** The team is bold. The location is in italics, which Large Print does not have. */
function createSubjectCell(
  id: string,
  fixture: FixtureEntry,
  text: PaperText,
  { hasTeamColumn, isLargePrint }: GridOptions,
): Passage | null {
  const teamName = hasTeamColumn ? '' : cleanText(fixture.teamName);
  const location = cleanText(getVenueName(fixture.location));
  const subject = [formatTitle(fixture, text), location].filter(Boolean).join(', ');
  const passage = createPassage(id, teamName ? `${teamName} ${subject}` : subject, '');
  if (!passage) return null;
  const end = passage.text.length;
  const spans = [
    { start: 0, end: teamName.length, isBold: true },
    ...(isLargePrint ? [] : [{ start: end - location.length, end, isItalic: true }]),
  ].filter((span) => span.start < span.end);
  return spans.length > 0 ? { ...passage, spans } : passage;
}

function createGrid(fixtures: FixtureEntry[], text: PaperText, options: GridOptions): TableGrid {
  const { hasTeamColumn } = options;
  const rows = fixtures.map((fixture, index): (Passage | null)[] => {
    const id = `${FIXTURES_ID}/${index}`;
    const dayAndTime = [text.formatShortDay(fixture.date), fixture.time].filter(Boolean).join(', ');
    return [
      createPassage(`${id}/date`, dayAndTime, getRowSpeech(fixture, text)),
      ...(hasTeamColumn ? [createPassage(`${id}/team`, fixture.teamName, '')] : []),
      createSubjectCell(`${id}/title`, fixture, text, options),
    ];
  });
  return { rows, alignments: hasTeamColumn ? ['left', 'left', 'left'] : ['left', 'left'] };
}

/** Returns null without fixtures. */
export function createFixturesArticle(
  { fixtures, style }: IssueContent,
  text: PaperText,
): Article | null {
  if (fixtures.length === 0) return null;
  const isLargePrint = style === 'largePrint';
  const hasTeamColumn = !isLargePrint && fixtures.some(({ teamName }) => teamName !== '');
  const table: TableBlock = {
    kind: 'table',
    ...createGrid(fixtures, text, { hasTeamColumn, isLargePrint }),
    narrowGrid: hasTeamColumn
      ? createGrid(fixtures, text, { hasTeamColumn: false, isLargePrint })
      : undefined,
    rowTargets: fixtures.map(({ id }) => ({ kind: 'event', eventId: id })),
    hasHeader: false,
  };
  return createArticle(FIXTURES_ID, 'table', {
    tone: 'neutral',
    headline: text.sections.fixtures,
    blocks: [table],
  });
}
