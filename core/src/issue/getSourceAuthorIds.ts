import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import type { IssueContent } from './IssueContent';
import { listIssueItems } from './walkIssueContent';

/** Returns the sorted ids of all users whose text, name or photo `content` prints or quotes. */
export function getSourceAuthorIds(content: IssueContent): string[] {
  return compact(uniq(listIssueItems(content).map((item) => item.authorId))).sort();
}
