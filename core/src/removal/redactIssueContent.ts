import type { IssueContent } from '../issue/IssueContent';
import { walkIssueContent } from '../issue/walkIssueContent';
import type { RedactionTarget } from './RedactionTarget';

/** Returns `content` without the text, names and photos of `targets`. */
export function redactIssueContent(
  content: IssueContent,
  targets: readonly RedactionTarget[],
): IssueContent {
  const targetKeys = new Set(targets.map(({ type, id }) => `${type}:${id}`));
  return walkIssueContent(content, ({ type, id, authorId }) => {
    if (targetKeys.has(`author:${authorId}`)) return 'anonymize';
    return targetKeys.has(`${type}:${id}`) ? 'remove' : 'keep';
  });
}
