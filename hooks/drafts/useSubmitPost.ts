import type { Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';

import { useSession } from '@/context/SessionContext';

import { useAction, type Action } from '../data/useAction';

/** Submits a draft that has passed validation, unless its special edition has closed. */
export function useSubmitPost(draftId: string, circle: Circle): Action<[]> {
  const { drafts } = useSession();
  return useAction(async () => {
    if (!getTargetIssue(circle, Date.now())) {
      throw new AppError('issueClosed', `circleId ${circle.id} is past its cutoff`);
    }
    await drafts.submitDraft(draftId);
  });
}
