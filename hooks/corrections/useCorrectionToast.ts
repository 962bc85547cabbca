import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import type { OutboxEntry } from '@/state/outbox/OutboxEntry';
import { showToast } from '@/state/ui/toastStore';

function listCorrectionPaths(entries: OutboxEntry[], status: OutboxEntry['status']): string[] {
  return entries
    .filter((entry) => entry.operation.type === 'correct' && entry.status === status)
    .map(({ path }) => path);
}

/** Shows a toast when the server confirms a correction, which can be long after its form has closed. */
export function useCorrectionToast(): void {
  const { t } = useTranslation();
  const { outbox } = useSession();
  useEffect(
    () =>
      outbox.store.subscribe((state, previousState) => {
        const waitingPaths = listCorrectionPaths(previousState.entries, 'waiting');
        const sentPaths = listCorrectionPaths(state.entries, 'sent');
        if (sentPaths.some((path) => waitingPaths.includes(path))) showToast(t('corrections.done'));
      }),
    [outbox, t],
  );
}
