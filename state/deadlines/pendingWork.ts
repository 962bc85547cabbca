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

/** Calls `listener` on each change of a draft or of the outbox. */
export function watchPendingWork({ drafts, outbox }: Session, listener: () => void): Unsubscribe {
  const stopFunctions = [drafts.store.state.subscribe(listener), outbox.store.subscribe(listener)];
  return () => stopFunctions.forEach((stop) => stop());
}
