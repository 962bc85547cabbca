import type { IssueContent } from '../issue/IssueContent';
import { getTitlePassage } from '../typesetting/articles/getTitlePassage';
import { listArticlePassages } from '../typesetting/articles/listArticlePassages';
import { listSections } from '../typesetting/articles/listSections';
import type { TextPosition } from '../typesetting/Page';
import type { Passage } from '../typesetting/text/Passage';
import { splitSpeech } from './splitSpeech';

/** One sentence to speak, and where it starts in the laid-out pages. */
export interface Utterance extends TextPosition {
  text: string;
  /** Shared by all sentences of one story or box, so that a player can skip it. */
  articleId: string;
}

function splitPassage({ id, text, speech }: Passage, articleId: string): Utterance[] {
  return splitSpeech(speech ?? text).map((sentence) => ({
    text: sentence.text,
    articleId,
    passageId: id,
    offset: speech === undefined ? sentence.offset : 0,
  }));
}

/** Returns the whole issue in reading order, without the answers to its puzzles. */
export function listUtterances(content: IssueContent): Utterance[] {
  const utterances = splitPassage(getTitlePassage(content), 'masthead');
  for (const section of listSections(content)) {
    const sectionUtterances = [...section.listArticles()].flatMap((article) =>
      listArticlePassages(article).flatMap((passage) => splitPassage(passage, article.id)),
    );
    const [first] = sectionUtterances;
    if (first && section.placement !== 'news' && section.placement !== 'floating') {
      utterances.push({ ...first, text: section.title });
    }
    for (const utterance of sectionUtterances) utterances.push(utterance);
  }
  return utterances;
}
