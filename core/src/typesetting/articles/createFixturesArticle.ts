import type { FixtureEntry, IssueContent } from '../../issue/IssueContent';
import type { PaperText } from '../../paperText/getPaperText';
import { appendSignature, type Passage } from '../text/Passage';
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

/** Returns null without fixtures. The team column is omitted if no fixture has a team. */
export function createFixturesArticle({ fixtures }: IssueContent, text: PaperText): Article | null {
  if (fixtures.length === 0) return null;
  const hasTeams = fixtures.some(({ teamName }) => teamName !== '');
  const rows = fixtures.map((fixture, index): (Passage | null)[] => {
    const id = `${FIXTURES_ID}/${index}`;
    const dayAndTime = [text.formatShortDay(fixture.date), fixture.time].filter(Boolean).join(', ');
    const title = createPassage(`${id}/title`, formatTitle(fixture, text), '');
    return [
      createPassage(`${id}/date`, dayAndTime, getRowSpeech(fixture, text)),
      ...(hasTeams ? [createPassage(`${id}/team`, fixture.teamName, '')] : []),
      title && appendSignature(title, cleanText(fixture.location)),
    ];
  });
  const alignments = hasTeams ? (['left', 'left', 'left'] as const) : (['left', 'left'] as const);
  return createArticle(FIXTURES_ID, 'table', {
    tone: 'neutral',
    headline: text.sections.fixtures,
    blocks: [{ kind: 'table', rows, alignments, hasHeader: false }],
  });
}
