import type { Circle } from '@inkfold/core/documents/circle';

/** `contentRevision` counts publications and removals, so this changes with removals only. */
export function getRemovalCount({ contentRevision, latestIssue }: Circle): number {
  return contentRevision - (latestIssue?.number ?? 0);
}
