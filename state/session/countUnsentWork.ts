import { countUnsentForms } from '../participation/unsentTextStore';
import type { Session } from './Session';

/** Counts the drafts, texts and writes that exist only on this phone, and that a sign-out would delete. */
export function countUnsentWork({ cartoons, drafts, outbox, unsentTexts }: Session): number {
  const entries = outbox.store.getState().entries.filter(({ status }) => status !== 'sent');
  return (
    drafts.countUnsentDrafts() +
    entries.length +
    countUnsentForms(unsentTexts) +
    cartoons.listUnfinishedCircleIds().length
  );
}
