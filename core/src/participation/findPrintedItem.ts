import type { IssueContent } from '../issue/IssueContent';
import { listIssueItems, type PrintedItem } from '../issue/walkIssueContent';

export type { PrintedItem };
export type ItemReference = Pick<PrintedItem, 'type' | 'id'>;

/** Returns null if `content` does not print the item, or prints it as removed. */
export function findPrintedItem(
  content: IssueContent,
  { type, id }: ItemReference,
): PrintedItem | null {
  const items = listIssueItems(content).flatMap((item) => item.printedItem ?? []);
  return items.find((item) => item.type === type && item.id === id && !item.isRemoved) ?? null;
}
