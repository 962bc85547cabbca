import type { Passage } from '../text/Passage';
import { listBlockPassages, type Article } from './Article';

/** Returns every passage of `article`, in reading order. */
export function listArticlePassages(article: Article): Passage[] {
  const { kicker, greeting, headline, byline, figure, blocks } = article;
  const captions = figure?.kind === 'comic' || figure?.kind === 'photos' ? figure.captions : [];
  const scoreboard = article.scoreboard?.flatMap(({ name, score }) => [name, score]) ?? [];
  const bodyPassages = blocks.flatMap(listBlockPassages);
  return [
    kicker,
    ...scoreboard,
    greeting,
    headline,
    byline,
    ...(captions ?? []),
    ...bodyPassages,
  ].filter((passage) => passage !== null);
}
