import type { Issue } from '../documents/issue';
import type { IssueContent, Story } from '../issue/IssueContent';
import { listIssueItems, type PrintedItem } from '../issue/walkIssueContent';
import { getPaperText } from '../paperText/getPaperText';
import { formatMatchTitle } from '../paperText/matchFormats';
import type { ItemReference } from '../participation/findPrintedItem';
import { listKindTexts } from '../posts/kindFields';
import { findMatchResult } from '../posts/matchResult';
import type { PostKind } from '../posts/postKinds';
import type { Language, Photo } from '../primitives';

export type SearchKind = PostKind | Exclude<PrintedItem['type'], 'post'>;

/** One story, letter, answer or question, with what a search matches and a result shows. */
export interface SearchDocument extends ItemReference {
  issue: Pick<Issue, 'id' | 'publishAt'> & Pick<IssueContent, 'number' | 'date'>;
  kind: SearchKind;
  authorId: string;
  authorName: string;
  portrait?: Photo;
  /** The person for whom the author wrote. */
  bylineName: string;
  headline: string;
  /** The headline or the question that a message responds to. */
  subject: string;
  text: string;
  teamName: string;
  photoKey: string | null;
}

/** A match's result reads as one line, `Juniors 5–4 Barrow`, which replaces a missing headline. */
function getStoryTexts(story: Story, language: Language): { headline: string; text: string } {
  const { headline, body, captions } = story;
  const result = findMatchResult(story);
  const resultLine = result && formatMatchTitle(result, getPaperText(language));
  const lines = resultLine ? [headline && resultLine, body] : [body, ...listKindTexts(story)];
  return {
    headline: headline || (resultLine ?? ''),
    text: [...lines, ...captions].filter(Boolean).join('\n'),
  };
}

const BLANK_FIELDS = { bylineName: '', teamName: '', headline: '', subject: '', photoKey: null };

function createDocument(
  item: PrintedItem,
  issue: SearchDocument['issue'],
  language: Language,
): SearchDocument {
  const { type, id, authorId, authorName, portrait } = item;
  const common = { ...BLANK_FIELDS, type, id, issue, authorId, authorName, portrait };
  if (item.type !== 'post') {
    return { ...common, kind: item.type, subject: item.heading, text: item.text };
  }
  const { kind, bylineName, teamName, photos } = item;
  const photoKey = photos[0]?.key ?? null;
  return { ...common, ...getStoryTexts(item, language), kind, bylineName, teamName, photoKey };
}

/** Lists the items that `content` prints, without the fixtures and the removed ones. Apply `hideItems` first. */
export function listSearchDocuments(
  { id, publishAt }: Pick<Issue, 'id' | 'publishAt'>,
  content: IssueContent,
): SearchDocument[] {
  const issue = { id, publishAt, number: content.number, date: content.date };
  return listIssueItems(content).flatMap(({ printedItem }) =>
    printedItem && !printedItem.isRemoved && printedItem.type !== 'event'
      ? createDocument(printedItem, issue, content.language)
      : [],
  );
}
