import { MINUTE_MS } from '@inkfold/core/time/durations';

import type { Services } from '@/services/Services';

import { getUserId, loadLanguage } from '../session/headlessState';
import type { Session } from '../session/Session';
import type { SessionCache } from '../session/SessionCache';
import { listDeadlineWarnings } from './listDeadlineWarnings';
import { hasPendingWork, watchPendingWork } from './pendingWork';

/** Both systems end a task after some minutes. The next run resumes at the first missing photo. */
export const BACKGROUND_TIMEOUT_MS = 2 * MINUTE_MS;

async function syncUntilSent(session: Session): Promise<void> {
  const stopSync = session.sync.start();
  await new Promise<void>((resolve) => {
    const timer = setTimeout(endWait, BACKGROUND_TIMEOUT_MS);
    const stopWatching = watchPendingWork(session, () => {
      if (!hasPendingWork(session)) endWait();
    });
    function endWait() {
      clearTimeout(timer);
      stopWatching();
      resolve();
    }
  });
  stopSync();
}

/** The background task: sends the drafts and the outbox, and cancels the warnings of what has arrived. */
export async function sendInBackground(services: Services, sessions: SessionCache): Promise<void> {
  const { auth, backgroundTask, notifications } = services;
  const userId = await getUserId(auth);
  if (userId === null) return backgroundTask.setEnabled(false);
  const session = await sessions.getSession(userId);
  if (hasPendingWork(session)) await syncUntilSent(session);

  const device = { ...services.getDeviceLocale(), language: await loadLanguage(services) };
  if ((await getUserId(auth)) !== userId) return;
  await notifications.setScheduled(listDeadlineWarnings(session, device));
  await backgroundTask.setEnabled(hasPendingWork(session));
}
