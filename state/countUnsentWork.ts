import type { Session } from './Session';

/** Returns the number of drafts and writes that exist only on this phone, and that a sign-out would delete. */
export function countUnsentWork({ drafts, outbox }: Session): number {
  const unsentEntries = outbox.store.getState().entries.filter(({ status }) => status !== 'sent');
  return drafts.countUnsentDrafts() + unsentEntries.length;
}
