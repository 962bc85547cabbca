import type { FixtureEntry, IssueContent } from '../../issue/IssueContent';
import type { PaperText } from '../../paperText/getPaperText';
import type { Passage } from '../text/Passage';
import type { Article } from './Article';
import { cleanText, createArticle, createPassage } from './createArticle';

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
  const details = [teamName, subject, location].filter(Boolean).join(', ');
  return cleanText(`${text.formatEventTime(time ? `${date}T${time}` : date)}: ${details}.`);
}

/** Large Print has no room for a column of teams, and no italics, so a bold team leads the cell. */
function createSubjectCell(
  id: string,
  fixture: FixtureEntry,
  text: PaperText,
  isLargePrint: boolean,
): Passage | null {
  const teamName = isLargePrint ? cleanText(fixture.teamName) : '';
  const location = cleanText(fixture.location);
  const subject = [formatTitle(fixture, text), location].filter(Boolean).join(', ');
  const passage = createPassage(id, teamName ? `${teamName} ${subject}` : subject, '');
  if (!passage) return null;
  const end = passage.text.length;
  const span = isLargePrint
    ? { start: 0, end: teamName.length, isBold: true }
    : { start: end - location.length, end, isItalic: true };
  return span.start < span.end ? { ...passage, spans: [span] } : passage;
}

/** Returns null without fixtures. */
export function createFixturesArticle(
  { fixtures, style }: IssueContent,
  text: PaperText,
): Article | null {
  if (fixtures.length === 0) return null;
  const isLargePrint = style === 'largePrint';
  const hasTeamColumn = !isLargePrint && fixtures.some(({ teamName }) => teamName !== '');
  const rows = fixtures.map((fixture, index): (Passage | null)[] => {
    const id = `${FIXTURES_ID}/${index}`;
    const dayAndTime = [text.formatShortDay(fixture.date), fixture.time].filter(Boolean).join(', ');
    return [
      createPassage(`${id}/date`, dayAndTime, getRowSpeech(fixture, text)),
      ...(hasTeamColumn ? [createPassage(`${id}/team`, fixture.teamName, '')] : []),
      createSubjectCell(`${id}/title`, fixture, text, isLargePrint),
    ];
  });
  const alignments = hasTeamColumn
    ? (['left', 'left', 'left'] as const)
    : (['left', 'left'] as const);
  const rowTargets = fixtures.map(({ id }) => ({ kind: 'event', eventId: id }) as const);
  return createArticle(FIXTURES_ID, 'table', {
    tone: 'neutral',
    headline: text.sections.fixtures,
    blocks: [{ kind: 'table', rows, rowTargets, alignments, hasHeader: false }],
  });
}
