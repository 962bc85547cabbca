import type { Circle } from '@inkfold/core/documents/circle';

export interface CircleRevision extends Pick<Circle, 'id' | 'contentRevision'> {
  latestIssue: { number: number } | null;
}

/** `contentRevision` counts publications and removals, so this changes with removals only. */
export function getRemovalCount({ contentRevision, latestIssue }: CircleRevision): number {
  return contentRevision - (latestIssue?.number ?? 0);
}
