import { isNumericScore, type MatchResult, type MatchSide } from '../posts/matchResult';
import type { PaperText } from './getPaperText';

function hasNumericScores({ own, opponent }: MatchResult): boolean {
  return isNumericScore(own.score) && isNumericScore(opponent.score);
}

function joinWords(...words: string[]): string {
  return words.filter(Boolean).join(' ');
}

function getNamedSides({ own, opponent }: MatchResult, text: PaperText): [MatchSide, MatchSide] {
  return [
    { ...own, name: own.name || text.match.ownTeam },
    { ...opponent, name: opponent.name || text.match.opponent },
  ];
}

/** Returns both sides with a name each, in the order of a scoreboard: the home side first. */
export function getScoreboardSides(result: MatchResult, text: PaperText): [MatchSide, MatchSide] {
  const [own, opponent] = getNamedSides(result, text);
  return result.venue === 'away' ? [opponent, own] : [own, opponent];
}

/** Returns the club's score first, as in `5–4` or `187/6 – 150`. A dash precedes the opponent's. */
export function formatScore(result: MatchResult, text: PaperText): string {
  const { own, opponent } = result;
  if (hasNumericScores(result)) return `${own.score}${text.match.separator}${opponent.score}`;
  return joinWords(own.score, opponent.score && '–', opponent.score);
}

/** Returns `Juniors 5–4 Barrow Town`, or `5–4 against Barrow Town` without a team. */
export function formatMatchTitle(result: MatchResult, text: PaperText): string {
  const [first, second] = getScoreboardSides(result, text);
  if (result.own.name === '') {
    const [, opponent] = getNamedSides(result, text);
    return result.opponent.score && !result.own.score
      ? joinWords(opponent.name, opponent.score)
      : text.match.formatAgainst(formatScore(result, text), opponent.name);
  }
  return hasNumericScores(result)
    ? `${first.name} ${first.score}${text.match.separator}${second.score} ${second.name}`
    : joinWords(first.name, first.score, '–', second.name, second.score);
}

/** A voice would read the dash of a set as "minus", and run the sets together. `12:30` may be a time. */
function getSpokenScore(score: string, text: PaperText): string {
  return score
    .replace(/\bw[/.]o\b\.?/gi, text.match.walkover)
    .replace(/(\d[-–:]\d+) (?=\d)/g, '$1, ')
    .replace(/\b(\d{1,2})(?:[-–]|:(?=\d\b))(\d{1,2})\b/g, `$1 ${text.match.spokenSeparator} $2`)
    .replace(/\b(\d{2,3})\/(\d|10)\b/g, `$1 ${text.match.spokenWicketSeparator} $2`);
}

/** Returns the result as one sentence for read-aloud. */
export function formatMatchSentence(result: MatchResult, text: PaperText): string {
  const sides = getNamedSides(result, text);
  const [own, opponent] = sides;
  const score = hasNumericScores(result)
    ? `${own.score} ${text.match.spokenSeparator} ${opponent.score}`
    : sides
        .filter((side) => side.score !== '')
        .map((side) => `${side.name} ${getSpokenScore(side.score, text)}`)
        .join(', ');
  return text.match.formatSentence(own.name, opponent.name, result.venue ?? 'neutral', score);
}
