import type { Session } from './Session';

/** Returns the number of drafts, texts and writes that exist only on this phone, and that a sign-out would delete. */
export function countUnsentWork({ drafts, outbox, unsentTexts }: Session): number {
  const entries = outbox.store.getState().entries.filter(({ status }) => status !== 'sent');
  const texts = Object.values(unsentTexts.getState()).filter((text) => text.trim() !== '');
  return drafts.countUnsentDrafts() + entries.length + texts.length;
}
