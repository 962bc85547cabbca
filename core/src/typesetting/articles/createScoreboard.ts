import type { PaperText } from '../../paperText/getPaperText';
import { formatMatchSentence, getScoreboardSides } from '../../paperText/matchFormats';
import type { MatchResult, MatchSide } from '../../posts/matchResult';
import type { Scoreboard, ScoreboardSide } from './Article';
import { cleanText, createPassage } from './createArticle';

function createSide(id: string, { name, score }: MatchSide, speech: string): ScoreboardSide {
  return {
    name: { id: `${id}/name`, text: cleanText(name) || '…', speech },
    score: createPassage(`${id}/score`, score, ''),
  };
}

/** The first name speaks the whole result, and the other passages are silent. */
export function createScoreboard(postId: string, result: MatchResult, text: PaperText): Scoreboard {
  const [first, second] = getScoreboardSides(result, text);
  return [
    createSide(`${postId}/scoreboard/0`, first, cleanText(formatMatchSentence(result, text))),
    createSide(`${postId}/scoreboard/1`, second, ''),
  ];
}
