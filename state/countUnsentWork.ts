import type { Session } from './Session';

/** Returns the number of writes that exist only on this phone, and that a sign-out would delete. */
export function countUnsentWork({ outbox }: Session): number {
  return outbox.store.getState().entries.filter(({ status }) => status !== 'sent').length;
}
