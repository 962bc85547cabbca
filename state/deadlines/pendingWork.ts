import type { Unsubscribe } from '@/services/Unsubscribe';

import { needsSync } from '../drafts/syncDraft';
import type { Session } from '../session/Session';

/** Returns whether the phone has something to send that needs no decision by its author. */
export function hasPendingWork({ drafts, outbox }: Session): boolean {
  return (
    drafts.store.listDrafts().some(needsSync) ||
    outbox.store.getState().entries.some(({ status }) => status === 'waiting')
  );
}

/** Calls `listener` on each change of a draft, a cartoon, a form's input or the outbox. */
export function watchPendingWork(session: Session, listener: () => void): Unsubscribe {
  const { cartoons, drafts, outbox, unsentTexts } = session;
  const stores = [cartoons, drafts.store.state, outbox.store, unsentTexts];
  const stopFunctions = stores.map((store) => store.subscribe(listener));
  return () => stopFunctions.forEach((stop) => stop());
}
