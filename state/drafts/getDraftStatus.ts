import { isDraftSynced, type Draft } from './Draft';
import type { DraftActivity } from './DraftStore';

export type DraftStatus =
  | 'unsaved'
  | 'refused'
  | 'held'
  | 'waiting'
  | 'retrying'
  | 'sending'
  | 'submitted'
  | 'withdrawing'
  | 'localDraft'
  | 'syncedDraft';

export function getDraftStatus(
  draft: Draft,
  { saveError, syncError }: DraftActivity,
  isOnline: boolean,
): DraftStatus {
  if (isDraftSynced(draft)) return draft.intent === 'submit' ? 'submitted' : 'syncedDraft';
  if (saveError) return 'unsaved';
  if (draft.refusal) return 'refused';
  if (draft.intent === 'hold') return 'held';
  if (draft.intent !== 'submit') return draft.base.isSubmitted ? 'withdrawing' : 'localDraft';
  if (!isOnline) return 'waiting';
  return syncError ? 'retrying' : 'sending';
}
