import type { Issue } from '../documents/issue';
import type { IssueContent } from '../issue/IssueContent';
import { listIssueItems, type PrintedItem } from '../issue/walkIssueContent';
import type { ItemReference } from '../participation/findPrintedItem';
import { listKindTexts } from '../posts/kindFields';
import type { PostKind } from '../posts/postKinds';

export type SearchKind = PostKind | Exclude<PrintedItem['type'], 'post'>;

/** One story, letter, answer or question, with what a search matches and a result shows. */
export interface SearchDocument extends ItemReference {
  issue: Pick<Issue, 'id' | 'publishAt'> & Pick<IssueContent, 'number' | 'date'>;
  kind: SearchKind;
  authorId: string;
  authorName: string;
  /** The person for whom the author wrote. */
  bylineName: string;
  headline: string;
  /** The headline or the question that a message responds to. */
  subject: string;
  text: string;
  photoKey: string | null;
}

function createDocument(item: PrintedItem, issue: SearchDocument['issue']): SearchDocument {
  const { type, id, authorId, authorName } = item;
  const common = { type, id, issue, authorId, authorName };
  if (item.type !== 'post') {
    const { type: kind, heading: subject, text } = item;
    return { ...common, kind, bylineName: '', headline: '', subject, text, photoKey: null };
  }
  const { kind, bylineName, headline, body, captions, photos } = item;
  const text = [body, ...listKindTexts(item), ...captions].filter(Boolean).join('\n');
  const photoKey = photos[0]?.key ?? null;
  return { ...common, kind, bylineName, headline, subject: '', text, photoKey };
}

/** Lists the items that `content` prints, without the removed ones. Apply `hideItems` first. */
export function listSearchDocuments(
  { id, publishAt }: Pick<Issue, 'id' | 'publishAt'>,
  content: IssueContent,
): SearchDocument[] {
  const issue = { id, publishAt, number: content.number, date: content.date };
  return listIssueItems(content).flatMap(({ printedItem }) =>
    printedItem && !printedItem.isRemoved ? createDocument(printedItem, issue) : [],
  );
}
