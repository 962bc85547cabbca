import type { Circle } from '../documents/circle';
import type { IssueContent } from '../issue/IssueContent';
import type { PaperStyleId } from '../primitives';
import { arePhotosExpired, getEntitlements } from './entitlements';

/** What the circle's current style and plan change in a published issue, on screen and in its PDF. */
export interface IssueAppearance {
  style: PaperStyleId;
  /** With `recent`, the issue's own photos print, but not the one that it recalls from a year ago. */
  photoScope: 'all' | 'recent' | 'none';
}

/** An issue keeps the style it was published in, except that Large Print applies at once. */
export function getIssueAppearance(
  circle: Pick<Circle, 'style' | 'planTier' | 'isSpecialEdition'>,
  issue: { style: PaperStyleId; publishAt: number },
  now: number,
): IssueAppearance {
  const style = circle.style === 'largePrint' ? circle.style : issue.style;
  if (getEntitlements(circle).photoRetentionDays === null) return { style, photoScope: 'all' };
  return { style, photoScope: arePhotosExpired(circle, issue.publishAt, now) ? 'none' : 'recent' };
}

/** Stories keep their photos under scope `none`, because the layout marks where they expired. */
export function applyAppearance(
  content: IssueContent,
  { style, photoScope }: IssueAppearance,
): IssueContent {
  const recall =
    photoScope === 'all' ? content.recall : content.recall && { ...content.recall, photo: null };
  return { ...content, style, recall };
}
