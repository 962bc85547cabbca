import { debounce } from 'es-toolkit/function/debounce';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { LocalNotification } from '@/services/Notifications';
import { listDeadlineWarnings } from '@/state/deadlines/listDeadlineWarnings';
import { hasPendingWork, watchPendingWork } from '@/state/deadlines/pendingWork';

import { useLanguage } from '../ui/useLanguage';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the update out of each keystroke. */
const UPDATE_DELAY_MS = 500;

function reportFailure(error: unknown): void {
  console.warn('Scheduling for unsent work failed', error);
}

/** While something is unsent, keeps the background task enabled and a notification scheduled before its cutoff. */
export function useDeadlineWarnings(): void {
  const { backgroundTask, getDeviceLocale, notifications } = useServices();
  const session = useSession();
  const language = useLanguage();
  // iOS refuses to schedule without the permission, so a grant schedules everything again.
  const { permission } = useNotificationPermission();

  useEffect(() => {
    let scheduled: LocalNotification[] | undefined;
    function updateSchedule() {
      const warnings = listDeadlineWarnings(session, { ...getDeviceLocale(), language });
      if (!isEqual(warnings, scheduled)) notifications.setScheduled(warnings).catch(reportFailure);
      scheduled = warnings;
      backgroundTask.setEnabled(hasPendingWork(session)).catch(reportFailure);
    }
    const requestUpdate = debounce(updateSchedule, UPDATE_DELAY_MS);
    const stopWatchingWork = watchPendingWork(session, requestUpdate);
    const stopWatchingCircles = session.snapshots.store.subscribe(requestUpdate);
    // Timers stop in the background.
    const subscription = AppState.addEventListener('change', updateSchedule);
    requestUpdate();
    return () => {
      requestUpdate.cancel();
      stopWatchingWork();
      stopWatchingCircles();
      subscription.remove();
    };
  }, [backgroundTask, getDeviceLocale, notifications, session, language, permission]);
}
