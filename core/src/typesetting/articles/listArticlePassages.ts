import type { Passage } from '../text/Passage';
import { listBlockPassages, type Article } from './Article';

/** Returns every passage of `article`, in reading order. */
export function listArticlePassages(article: Article): Passage[] {
  const { kicker, headline, byline, figure, blocks } = article;
  const captions = figure?.kind === 'comic' ? figure.captions : [];
  return [kicker, headline, byline, ...captions, ...blocks.flatMap(listBlockPassages)].filter(
    (passage) => passage !== null,
  );
}
