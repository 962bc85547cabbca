import type { IssueContent } from '../../issue/IssueContent';
import { getPaperText } from '../../paperText/getPaperText';
import type { Passage } from '../text/Passage';
import { cleanText } from './createArticle';

/** Returns the issue's number, or the name of an edition that has none. */
export function getEditionLabel({ edition, number, language }: IssueContent): string {
  const text = getPaperText(language);
  if (edition !== 'weekly') return text.editions[edition];
  return number === null ? '' : text.formatIssueNumber(number);
}

export function getPrintedTitle({ title }: IssueContent): string {
  return cleanText(title) || '…';
}

/** The masthead's title. Read-aloud adds the number and the date. */
export function getTitlePassage(content: IssueContent): Passage {
  const title = getPrintedTitle(content);
  const date = getPaperText(content.language).formatLongDate(content.date);
  const parts = [title, getEditionLabel(content), date];
  return { id: 'masthead/title', text: title, speech: parts.filter(Boolean).join(', ') };
}
