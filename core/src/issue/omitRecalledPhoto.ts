import type { IssueContent } from './IssueContent';

/** A photo recalled from a year ago has expired wherever photos are not permanent. */
export function omitRecalledPhoto(content: IssueContent): IssueContent {
  return { ...content, recall: content.recall && { ...content.recall, photo: null } };
}
